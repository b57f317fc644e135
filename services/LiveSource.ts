import type { ActionError } from '@/domain/errors';

interface Observer<Value> {
  onValue: (value: Value) => void;
  onError: (error: ActionError) => void;
}

/** Starts a listener that reports only values confirmed by the server. Returns its unsubscribe function. */
export type LiveSource<Value> = (observer: Observer<Value>) => () => void;

export const PAGE_SIZE = 30;

export interface PagedList<Item> {
  items: Item[];
  hasMore: boolean;
}
