import type { ActionTable } from './actionContract';

export const inquiryActions = {} as const satisfies ActionTable;
