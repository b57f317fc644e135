import { getUploadId, type StoredFile } from './files';
import { getMembershipStatus, type MembershipStatus } from './membership';
import type { Entitlement, SlotTime } from './order';
import type { Post } from './post';
import { type ProductType, productTypeSchema } from './product';

/** The key in a membership's `progress` of the newest seen post's time, in milliseconds. */
export const FEED_PROGRESS_KEY = 'feed';

export type LibrarySection = ProductType | 'upcoming';

/** `unconfirmed` is past `activeUntil`, while the server has reported neither a renewal nor an end. */
export type MemberStatus = MembershipStatus | 'unconfirmed';

export function getMemberStatus(entitlement: Entitlement, now: Date): MemberStatus {
  const status = getMembershipStatus(entitlement, now);
  return status === 'ended' && entitlement.renewal ? 'unconfirmed' : status;
}

export function getSlotEnd({ startsAt, minutes }: SlotTime): Date {
  return new Date(startsAt.getTime() + minutes * 60_000);
}

/** A booking stays upcoming until it ends, so that a late buyer still finds its link. */
export function isUpcoming({ slotTime }: Entitlement, now: Date): boolean {
  return slotTime !== null && getSlotEnd(slotTime) > now;
}

/** Returns each section that has a purchase, followed by its purchases. */
export function listLibraryItems(entitlements: Entitlement[], now: Date) {
  const getSection = (item: Entitlement) => (isUpcoming(item, now) ? 'upcoming' : item.productType);
  const getStartTime = ({ slotTime }: Entitlement) => slotTime?.startsAt.getTime() ?? 0;
  const sections: LibrarySection[] = ['upcoming', ...productTypeSchema.options];

  return sections.flatMap((section): (LibrarySection | Entitlement)[] => {
    const group = entitlements.filter((entitlement) => getSection(entitlement) === section);
    if (section === 'upcoming') group.sort((a, b) => getStartTime(a) - getStartTime(b));
    return group.length === 0 ? [] : [section, ...group];
  });
}

/** Returns the lecture that was watched last, on any device. */
export function findLastWatchedLecture(entitlements: Entitlement[]): Entitlement | undefined {
  const getSaveTime = ({ progress }: Entitlement) =>
    Math.max(
      0,
      ...Object.entries(progress).flatMap(([key, time]) => (key.endsWith(':savedAt') ? time : [])),
    );

  return entitlements
    .filter(
      ({ productType, progress }) => productType === 'lecture' && Object.keys(progress).length > 0,
    )
    .sort((a, b) => getSaveTime(b) - getSaveTime(a))[0];
}

/** A route names an attachment or a delivered file by its upload id. */
export function findFileByUploadId(files: StoredFile[] | undefined, uploadId: string) {
  return files?.find(({ storageKey }) => getUploadId(storageKey) === uploadId);
}

/** Posts from before the member joined are not new. */
export function isPostNew({ publishedAt }: Post, { createdAt, progress }: Entitlement): boolean {
  return publishedAt > createdAt && publishedAt.getTime() > (progress[FEED_PROGRESS_KEY] ?? 0);
}
