import { type DocumentReference, limit, onSnapshot, type Query, query } from 'firebase/firestore';
import type * as z from 'zod';

import { ActionError } from '@/domain/errors';

import type { LiveSource, Observer, PagedList } from '../LiveSource';
import { convertFirebaseError } from './convertFirebaseError';

interface SnapshotReader<Value> {
  isFromCache: boolean;
  isEmpty: boolean;
  readValue: () => Value;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Firestore's cache is in memory and incomplete, so its results never replace stored data.
 * It reports an empty result from that cache only once it has failed to reach the server.
 */
function emitSnapshot<Value>(observer: Observer<Value>, snapshot: SnapshotReader<Value>): void {
  try {
    if (!snapshot.isFromCache) observer.onValue(snapshot.readValue());
    else if (snapshot.isEmpty) throw new ActionError('unreachable', 'Firestore is offline.');
  } catch (error) {
    observer.onError(convertFirebaseError(error));
  }
}

/** The value is `null` while the document does not exist. */
export function watchDocument<Model>(
  reference: DocumentReference,
  schema: z.ZodType<Model>,
): LiveSource<Model | null> {
  return (observer) =>
    onSnapshot(reference, LISTEN_OPTIONS, {
      next: (snapshot) =>
        emitSnapshot(observer, {
          isFromCache: snapshot.metadata.fromCache,
          isEmpty: !snapshot.exists(),
          readValue: () => (snapshot.exists() ? schema.parse(snapshot.data()) : null),
        }),
      error: (error) => observer.onError(convertFirebaseError(error)),
    });
}

export function watchQuery<Model>(source: Query, schema: z.ZodType<Model>): LiveSource<Model[]> {
  return (observer) =>
    onSnapshot(source, LISTEN_OPTIONS, {
      next: (snapshot) =>
        emitSnapshot(observer, {
          isFromCache: snapshot.metadata.fromCache,
          isEmpty: snapshot.empty,
          readValue: () => snapshot.docs.map((document) => schema.parse(document.data())),
        }),
      error: (error) => observer.onError(convertFirebaseError(error)),
    });
}

/** Watches the first `itemCount` results, and one more to learn whether the list continues. */
export function watchPagedQuery<Model>(
  source: Query,
  schema: z.ZodType<Model>,
  itemCount: number,
): LiveSource<PagedList<Model>> {
  const watchItems = watchQuery(query(source, limit(itemCount + 1)), schema);
  return ({ onValue, onError }) =>
    watchItems({
      onValue: (items) =>
        onValue({ items: items.slice(0, itemCount), hasMore: items.length > itemCount }),
      onError,
    });
}
