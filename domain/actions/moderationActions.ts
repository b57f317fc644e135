import type { ActionTable } from './actionContract';

export const moderationActions = {} as const satisfies ActionTable;
