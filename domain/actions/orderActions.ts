import type { ActionTable } from './actionContract';

export const orderActions = {} as const satisfies ActionTable;
