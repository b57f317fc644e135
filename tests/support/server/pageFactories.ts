import { FieldValue } from 'firebase-admin/firestore';

import type { PageProfile } from '@/domain/page';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';
import { republishPage } from '@/functions/src/pages/republishPage';

import { getPage } from './storedDocuments';

/** Saves `profile` as the editor does, does the trigger's work, and returns the published page. */
export async function publishProfile(
  context: ServerContext,
  { userId }: Caller,
  profile: Partial<PageProfile> = {},
) {
  const { pages, publishedPages } = getCollections(context.firestore);
  await pages.doc(userId).update({ ...profile, updatedAt: FieldValue.serverTimestamp() });
  await republishPage(context, userId);
  const { handle } = await getPage(context, userId);
  return (await publishedPages.doc(handle).get()).data()!;
}
