// Firestore has no listener for counts, so they are repeated when the listed documents change.
import {
  getAggregateFromServer,
  getCountFromServer,
  limit,
  orderBy,
  type Query,
  query,
  sum,
  where,
} from 'firebase/firestore';

import { type InquiryRole, inquirySchema, unreadFields } from '@/domain/inquiry';
import { MAX_UNREAD_COUNT, receivedNotificationSchema } from '@/domain/notification';
import {
  type BadgeName,
  badgeNameSchema,
  filterByBadge,
  kindsByBadge,
  LISTED_INQUIRY_COUNT,
  LISTED_NOTIFICATION_COUNT,
  type NotificationSummary,
  sumUnreadMessages,
  type UnreadInquirySummary,
} from '@/domain/unreadSummary';

import type { LiveSource } from '../LiveSource';
import { mapSource } from './deriveSources';
import { watchQuery } from './watchSnapshots';

async function countNotifications(unreadQuery: Query, badge: BadgeName): Promise<number> {
  const kinds = kindsByBadge[badge];
  const filters = kinds ? [where('kind', 'in', kinds)] : [];
  const snapshot = await getCountFromServer(
    query(unreadQuery, ...filters, limit(MAX_UNREAD_COUNT)),
  );
  return snapshot.data().count;
}

export function watchNotificationSummary(unreadQuery: Query): LiveSource<NotificationSummary> {
  const listQuery = query(
    unreadQuery,
    orderBy('createdAt', 'desc'),
    limit(LISTED_NOTIFICATION_COUNT),
  );

  return mapSource(watchQuery(listQuery, receivedNotificationSchema), async (notifications) => {
    const unlistedCounts: NotificationSummary['unlistedCounts'] = {};
    if (notifications.length < LISTED_NOTIFICATION_COUNT) return { notifications, unlistedCounts };

    await Promise.all(
      badgeNameSchema.options.map(async (badge) => {
        const count = await countNotifications(unreadQuery, badge);
        unlistedCounts[badge] = Math.max(0, count - filterByBadge(notifications, badge).length);
      }),
    );
    return { notifications, unlistedCounts };
  });
}

export function watchInquirySummary(
  unreadQuery: Query,
  role: InquiryRole,
): LiveSource<UnreadInquirySummary> {
  const listQuery = query(unreadQuery, limit(LISTED_INQUIRY_COUNT));

  return mapSource(watchQuery(listQuery, inquirySchema), async (inquiries) => {
    if (inquiries.length < LISTED_INQUIRY_COUNT) return { inquiries, unlistedCount: 0 };

    const snapshot = await getAggregateFromServer(query(unreadQuery, limit(MAX_UNREAD_COUNT)), {
      messageCount: sum(unreadFields[role]),
    });
    const unlistedCount = snapshot.data().messageCount - sumUnreadMessages(inquiries, role);
    return { inquiries, unlistedCount: Math.max(0, unlistedCount) };
  });
}
