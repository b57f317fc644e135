// The documents and writes below have the fields that version 0.1.0 stored.
export const CREATED_AT = new Date('2027-01-10T00:00:00Z');
export const file = { storageKey: 'file/mira/score', fileName: 'Score.pdf', bytes: 900 };
export const draft = {
  type: 'pdf',
  title: 'Etudes',
  descriptionHtml: '',
  priceKrw: 15_000,
  coverKey: null,
};
export const block = {
  id: 'etudes',
  pageId: 'mira',
  position: 0,
  visible: true,
  kind: 'product',
  productId: 'etudes',
};
export const page = {
  id: 'mira',
  ownerId: 'mira',
  handle: 'mira',
  title: 'Mira',
  bio: '',
  avatarKey: null,
  theme: 'paper',
  updatedAt: CREATED_AT,
};
export const content = {
  ...draft,
  id: 'etudes',
  ownerId: 'mira',
  assets: [{ ...file, id: 'score', kind: 'file', position: 0 }],
  assetKeys: [file.storageKey],
  revision: 1,
};
export const product = {
  ...content,
  status: 'approved',
  reviewState: 'approved',
  rejectReason: null,
  isHidden: false,
  hasPublishedCopy: true,
  sellerHandle: 'mira',
  salesCount: 1,
  submittedAt: CREATED_AT,
  createdAt: CREATED_AT,
};
const sale = {
  productId: 'etudes',
  productType: 'pdf',
  productTitle: 'Etudes',
  coverKey: null,
  sellerId: 'mira',
  buyerId: 'jun',
  amountKrw: 15_000,
  createdAt: CREATED_AT,
};
export const order = {
  ...sale,
  id: 'sale',
  buyerName: 'Jun',
  commissionRate: 0.1,
  commissionKrw: 1_500,
  netKrw: 13_500,
  status: 'paid',
  settlementId: null,
};
export const entitlement = {
  ...sale,
  id: 'jun_etudes',
  orderId: 'sale',
  sellerName: 'Mira',
  activeUntil: null,
  progress: {},
};
export const notification = {
  id: 'sale_order-paid',
  recipientId: 'mira',
  kind: 'order-paid',
  orderId: 'sale',
  productTitle: 'Etudes',
  buyerName: 'Jun',
  amountKrw: 15_000,
  isRead: false,
  createdAt: CREATED_AT,
};

export const queries: [unknown[], unknown][] = [
  [['page'], page],
  [['blocks'], [block]],
  [['products', 'detail', 'etudes'], product],
  [['products', 'list', null], { items: [product], hasMore: false }],
  [['products', 'review-queue'], { items: [product], hasMore: false }],
  [['published-products', 'etudes'], { ...content, isVisible: true, approvedAt: CREATED_AT }],
  [['orders', 'list', 'latest'], { items: [order], hasMore: false }],
  [['orders', 'detail', 'sale'], order],
  [['entitlements'], [entitlement]],
  [['notifications', 'unread'], [notification]],
];

export const writes = [
  { type: 'updatePage', changes: { title: 'Mira' } },
  { type: 'saveBlock', block },
  { type: 'deleteBlock', blockId: 'etudes' },
  { type: 'saveProduct', productId: 'etudes', draft: { ...draft, assets: [file] } },
];
