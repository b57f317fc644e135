import type { ActionTable } from './actionContract';

export const settlementActions = {} as const satisfies ActionTable;
