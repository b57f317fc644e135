import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';

import type { ServerContext } from '../context';
import { cleanUpUpload, DAY_MS } from './cleanUpUpload';
import { getUploadCollection, type Upload } from './uploads';
import { getParsedCollection } from '../firestore/getParsedCollection';

const PAGE_SIZE = 50;
/** An upload that is still pending at its first check is abandoned. */
const FIRST_CHECK_AGE_MS = 7 * DAY_MS;

/** `jobs/cleanUpUploads`: every upload created before `checkedUntil` has had its first check. */
const cursorSchema = z.object({ checkedUntil: timestampSchema });

type UploadSnapshot = QueryDocumentSnapshot<Upload, Upload>;

async function* readPages(query: Query<Upload, Upload>): AsyncIterable<UploadSnapshot[]> {
  let { docs } = await query.limit(PAGE_SIZE).get();
  while (docs.length > 0) {
    yield docs;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(PAGE_SIZE).get());
  }
}

/** Checks each upload that is due or has never been checked. One failure does not stop the rest. */
export async function cleanUpUploads(context: ServerContext): Promise<void> {
  const { clock, firestore } = context;
  const uploads = getUploadCollection(firestore);
  const cursorReference = getParsedCollection(firestore, 'jobs', cursorSchema).doc(
    'cleanUpUploads',
  );
  const now = clock.getCurrentTime();
  const errors: Error[] = [];

  async function cleanUpPage(snapshots: UploadSnapshot[]) {
    await Promise.all(
      snapshots.map(({ id, ref }) =>
        cleanUpUpload(context, ref).catch((cause: unknown) =>
          errors.push(new Error(`The cleanup of upload ${id} failed.`, { cause })),
        ),
      ),
    );
  }

  const dueUploads = uploads.where('nextCheckAt', '<', now).orderBy('nextCheckAt');
  for await (const snapshots of readPages(dueUploads)) await cleanUpPage(snapshots);

  const earlierErrorCount = errors.length;
  const checkedUntil = (await cursorReference.get()).data()?.checkedUntil ?? new Date(0);
  const newUploads = uploads
    .where('createdAt', '>=', checkedUntil)
    .where('createdAt', '<', new Date(now.getTime() - FIRST_CHECK_AGE_MS))
    .orderBy('createdAt');
  for await (const snapshots of readPages(newUploads)) {
    await cleanUpPage(snapshots.filter((snapshot) => snapshot.data().nextCheckAt === null));
    const lastUpload = snapshots.at(-1)?.data();
    // The cursor stays before a failed upload, so that the next run finds it again.
    if (lastUpload && errors.length === earlierErrorCount) {
      await cursorReference.set({ checkedUntil: lastUpload.createdAt });
    }
  }

  if (errors.length > 0) {
    throw new AggregateError(errors, `The cleanup failed for ${errors.length} uploads.`);
  }
}
