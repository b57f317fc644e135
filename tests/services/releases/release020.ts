import * as previous from './release010';

// The documents and writes below have the fields that version 0.2.0 stored.
const { CREATED_AT } = previous;
const STARTS_AT = new Date('2027-02-01T01:00:00Z');
const file = { ...previous.file, contentType: 'application/pdf' };
const asset = { ...file, title: '', durationSec: null, isSample: false };
const addedDraftFields = {
  previewKeys: ['image/mira/preview'],
  videoUrl: 'https://youtu.be/etudes',
  questions: [{ id: 'song', prompt: 'Which song?', required: true }],
  noticeMinutes: 120,
  meetingDetails: '',
};
const addedContentFields = {
  ...addedDraftFields,
  assets: [{ ...asset, id: 'score', kind: 'file', position: 0 }],
};
const product = { ...previous.product, ...addedContentFields };
const publishedProduct = {
  ...previous.content,
  ...addedContentFields,
  isVisible: true,
  approvedAt: CREATED_AT,
};
const block = { ...previous.block, cardSize: 'compact', startsAt: STARTS_AT, endsAt: null };
const selection = {
  slotId: 'monday',
  slotTime: { startsAt: STARTS_AT, minutes: 60 },
  answers: [{ questionId: 'song', prompt: 'Which song?', text: 'Moon River' }],
};
const order = { ...previous.order, ...selection };
const entitlement = {
  ...previous.entitlement,
  ...selection,
  activeUntil: STARTS_AT,
  renewal: { nextChargeAt: STARTS_AT, priceKrw: 15_000, hasFailed: false },
  meetingDetails: 'https://meet.example.com/mira',
  progress: { score: 3 },
};
const user = {
  id: 'mira',
  email: 'mira@example.com',
  displayName: 'Mira',
  language: 'ko',
  roles: ['buyer', 'creator'],
  pushToken: null,
  pushPlatform: null,
  createdAt: CREATED_AT,
  deletedAt: null,
};
const plan = { userId: 'mira', tier: 'basic', period: 'yearly', renewsAt: STARTS_AT, source: 'x' };
const slotDraft = { startsAt: STARTS_AT, minutes: 60, capacity: 2 };
const slot = { ...slotDraft, id: 'monday', productId: 'etudes', ownerId: 'mira', booked: 1 };
const postIdentity = { id: 'welcome', productId: 'etudes', ownerId: 'mira' };
const post = { ...postIdentity, title: 'Welcome', attachmentCount: 1, publishedAt: CREATED_AT };
const postContent = { bodyHtml: '<p>Hello.</p>', attachments: [file] };
const postBody = {
  ...postIdentity,
  ...postContent,
  bodyMarkdown: 'Hello.',
  assetKeys: [file.storageKey],
};
const endedMembership = {
  id: 'jun_etudes_ended',
  recipientId: 'jun',
  kind: 'membership-ended',
  entitlementId: 'jun_etudes',
  productTitle: 'Etudes',
  isRead: false,
  createdAt: CREATED_AT,
};

export const queries: [unknown[], unknown][] = [
  [['user'], user],
  [['staff-claim'], true],
  [['plan'], plan],
  [['plan'], null],
  [['page'], { ...previous.page, socialLinks: { instagram: '@mira' } }],
  [['blocks'], [block]],
  [
    ['notifications', 'unread'],
    [previous.notification, endedMembership],
  ],
  [['products', 'list', 'approved'], { items: [product], hasMore: true }],
  [['products', 'detail', 'etudes'], product],
  [['products', 'review-queue'], { items: [product], hasMore: false }],
  [['products', 'counts'], { approvedCount: 1, inReviewCount: 0 }],
  [['published-products', 'etudes'], publishedProduct],
  [['slots', 'etudes'], [slot]],
  [['posts', 'etudes'], { items: [post], hasMore: false }],
  [['post-bodies', 'welcome'], postBody],
  [['seller-details'], { kind: 'individual' }],
  [['orders', 'list', 'latest'], { items: [order], hasMore: false }],
  [['orders', 'list', 'paid'], { items: [order], hasMore: false }],
  [['orders', 'detail', 'sale'], order],
  [['entitlements'], [entitlement]],
  [['reader-text-scale'], 1.25],
  [['playback-settings'], { rate: 1.5, isAutoplayOn: false }],
];

export const writes = [
  { type: 'saveProgress', entitlementId: 'jun_etudes', changes: { score: 3 } },
  { type: 'updateUser', changes: { displayName: 'Mira', language: 'ko' } },
  { type: 'updatePage', changes: { socialLinks: { instagram: '@mira' } } },
  { type: 'saveBlock', block },
  { type: 'updateBlock', blockId: 'etudes', changes: { visible: false, startsAt: STARTS_AT } },
  { type: 'deleteBlock', blockId: 'etudes' },
  {
    type: 'saveProduct',
    productId: 'etudes',
    draft: { ...previous.draft, ...addedDraftFields, assets: [asset] },
    expectedState: 'draft',
  },
  { type: 'changeSlots', productId: 'etudes', changes: { monday: slotDraft, tuesday: null } },
  {
    type: 'savePost',
    productId: 'etudes',
    postId: 'welcome',
    draft: { title: 'Welcome', ...postContent },
  },
  { type: 'deletePost', productId: 'etudes', postId: 'welcome' },
  { type: 'markNotificationsRead', notificationIds: ['sale_order-paid'] },
];
