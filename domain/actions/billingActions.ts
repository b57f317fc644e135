import type { ActionTable } from './actionContract';

export const billingActions = {} as const satisfies ActionTable;
