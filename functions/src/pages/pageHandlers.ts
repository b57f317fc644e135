import { claimHandle } from './claimHandle';

export const pageHandlers = { claimHandle };
