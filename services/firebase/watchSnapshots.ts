import {
  type DocumentReference,
  type DocumentSnapshot,
  type QuerySnapshot,
  type SnapshotMetadata,
  limit,
  onSnapshot,
  type Query,
  query,
} from 'firebase/firestore';
import type * as z from 'zod';

import { ActionError } from '@/domain/errors';

import type { LiveSource, PagedList } from '../LiveSource';
import { convertFirebaseError } from './convertFirebaseError';

interface Snapshot {
  metadata: SnapshotMetadata;
}

interface SnapshotReader<Result, Value> {
  isEmpty: (snapshot: Result) => boolean;
  readValue: (snapshot: Result) => Value;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };
const SERVER_RESULT_TIMEOUT_MS = 10_000;

/**
 * Firestore's cache is in memory and incomplete, so its results never replace stored data. It
 * reports an empty result from that cache only once it has failed to reach the server. Any other
 * cached result is a failure only if no result from the server follows.
 */
function createLiveSource<Result extends Snapshot, Value>(
  listen: (onNext: (snapshot: Result) => void, onError: (error: unknown) => void) => () => void,
  { isEmpty, readValue }: SnapshotReader<Result, Value>,
): LiveSource<Value> {
  return (observer) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function reportError(error: unknown) {
      clearTimeout(timer);
      observer.onError(convertFirebaseError(error));
    }

    function reportOffline() {
      reportError(new ActionError('unreachable', 'Firestore is offline.'));
    }

    const unsubscribe = listen((snapshot) => {
      clearTimeout(timer);
      try {
        if (!snapshot.metadata.fromCache) observer.onValue(readValue(snapshot));
        else if (isEmpty(snapshot)) reportOffline();
        else timer = setTimeout(reportOffline, SERVER_RESULT_TIMEOUT_MS);
      } catch (error) {
        reportError(error);
      }
    }, reportError);

    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}

/** The value is `null` while the document does not exist. To await one, use `watchFirstResult`. */
export function watchDocument<Model>(reference: DocumentReference, schema: z.ZodType<Model>) {
  return createLiveSource<DocumentSnapshot, Model | null>(
    (onNext, onError) => onSnapshot(reference, LISTEN_OPTIONS, onNext, onError),
    {
      isEmpty: (snapshot) => !snapshot.exists(),
      readValue: (snapshot) => (snapshot.exists() ? schema.parse(snapshot.data()) : null),
    },
  );
}

export function watchQuery<Model>(source: Query, schema: z.ZodType<Model>) {
  return createLiveSource<QuerySnapshot, Model[]>(
    (onNext, onError) => onSnapshot(source, LISTEN_OPTIONS, onNext, onError),
    {
      isEmpty: (snapshot) => snapshot.empty,
      readValue: (snapshot) => snapshot.docs.map((document) => schema.parse(document.data())),
    },
  );
}

/**
 * Watches the one document that `source` selects, or `null`. Use it for a document whose creation
 * the app awaits. The SDK dates an absent `watchDocument` target with each snapshot's read time,
 * and during concurrent commits the emulator sends an earlier creation late, which the SDK then
 * discards as outdated. A query records no absence.
 */
export function watchFirstResult<Model>(source: Query, schema: z.ZodType<Model>) {
  return createLiveSource<QuerySnapshot, Model | null>(
    (onNext, onError) => onSnapshot(source, LISTEN_OPTIONS, onNext, onError),
    {
      isEmpty: (snapshot) => snapshot.empty,
      readValue: ({ docs: [document] }) => (document ? schema.parse(document.data()) : null),
    },
  );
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
