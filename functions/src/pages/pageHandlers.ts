import { changeHandle } from './changeHandle';
import { claimHandle } from './claimHandle';

export const pageHandlers = { changeHandle, claimHandle };
