import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { notificationPrefsSchema } from '@/domain/notificationCategories';

import { getParsedCollection } from '../firestore/getParsedCollection';

/** `postAnnouncements/{productId}_{postId}`: exists until every member has been notified. */
const postAnnouncementSchema = z.object({
  productId: z.string(),
  postId: z.string(),
  /** The cursor of the job, or `null` before its first page. */
  lastEntitlementId: z.string().nullable(),
});
export type PostAnnouncement = z.infer<typeof postAnnouncementSchema>;

export function getNotificationCollections(firestore: Firestore) {
  return {
    notificationPrefs: getParsedCollection(firestore, 'notificationPrefs', notificationPrefsSchema),
    postAnnouncements: getParsedCollection(firestore, 'postAnnouncements', postAnnouncementSchema),
  };
}
