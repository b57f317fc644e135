const CREATED_AT = new Date('2027-01-01T00:00:00Z');

function createUser(id: string, overrides: object = {}) {
  return {
    id,
    email: `${id}@example.com`,
    displayName: id,
    language: 'en',
    roles: ['buyer'],
    pushToken: null,
    pushPlatform: null,
    createdAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
  };
}

function createPage(ownerId: string) {
  const profile = { title: ownerId, bio: '', avatarKey: null, theme: 'paper' };
  return { id: ownerId, ownerId, handle: ownerId, ...profile, updatedAt: CREATED_AT };
}

export function createLinkBlock(overrides: object = {}) {
  const link = { kind: 'link', label: 'Shop', url: 'example.com' };
  return { id: 'block', pageId: 'seller', position: 0, visible: true, ...link, ...overrides };
}

export function createProductBlock(overrides: object = {}) {
  const product = { kind: 'product', productId: 'etudes' };
  return { id: 'block', pageId: 'seller', position: 0, visible: true, ...product, ...overrides };
}

export function createTextBlock(overrides: object = {}) {
  const text = { kind: 'text', body: 'Lessons' };
  return { id: 'block', pageId: 'seller', position: 0, visible: true, ...text, ...overrides };
}

export function createDividerBlock(overrides: object = {}) {
  return {
    id: 'block',
    pageId: 'seller',
    position: 0,
    visible: true,
    kind: 'divider',
    ...overrides,
  };
}

const sale = { sellerId: 'seller', buyerId: 'buyer', productId: 'etudes', createdAt: CREATED_AT };

/** The documents that exist before each test, by path, with the fields that the rules read. */
export const initialDocuments = {
  'users/seller': createUser('seller', { roles: ['buyer', 'creator'] }),
  'users/buyer': createUser('buyer'),
  'users/stranger': createUser('stranger'),
  'users/staff': createUser('staff'),
  'users/staffWithoutClaim': createUser('staffWithoutClaim', { roles: ['buyer', 'staff'] }),
  'users/deletedUser': createUser('deletedUser', { deletedAt: CREATED_AT }),
  'handles/mira': { ownerId: 'seller' },
  'plans/seller': { userId: 'seller', tier: 'basic' },
  'pages/seller': createPage('seller'),
  'pages/seller/blocks/shop': createLinkBlock({ id: 'shop' }),
  'pages/deletedUser': createPage('deletedUser'),
  'pages/deletedUser/blocks/shop': createLinkBlock({ id: 'shop', pageId: 'deletedUser' }),
  'publishedPages/mira': { ownerId: 'seller' },
  'products/etudes': { ownerId: 'seller', status: 'in_review', createdAt: CREATED_AT },
  'publishedProducts/etudes': { ownerId: 'seller', priceKrw: 20_000 },
  'products/lesson': { ownerId: 'seller', status: 'approved' },
  'products/lesson/slots/monday': { startsAt: CREATED_AT, capacity: 1, booked: 1 },
  'publishedProducts/lesson': { ownerId: 'seller', meetingDetails: 'Room 2' },
  'products/club': { ownerId: 'seller', status: 'approved' },
  'products/club/posts/welcome': { title: 'Welcome', publishedAt: CREATED_AT },
  'products/club/postBodies/welcome': { bodyMarkdown: 'Hello' },
  'entitlements/buyer_club': { buyerId: 'buyer', activeUntil: new Date('2999-01-01T00:00:00Z') },
  'entitlements/expiredMember_club': { buyerId: 'expiredMember', activeUntil: new Date(0) },
  'memberships/buyer_club': { buyerId: 'buyer', billingKey: 'key' },
  'sellerDetails/seller': { payoutAccount: { accountNumber: '1234567890' } },
  'briefDrafts/portrait': { answers: [] },
  'orders/sale': { ...sale, status: 'paid' },
  'entitlements/buyer_etudes': sale,
  'notifications/sale': { recipientId: 'seller', isRead: false },
  'notifications/deletedUserSale': { recipientId: 'deletedUser', isRead: false },
  'adCreditLedger/topup': { userId: 'seller', deltaKrw: 10_000 },
  'settlements/january': { sellerId: 'seller', netKrw: 18_000 },
  'settlementEntries/sale': { sellerId: 'seller', netKrw: 18_000 },
  'discounts/spring': { ownerId: 'seller', useCount: 5 },
  'promotions/etudes': { ownerId: 'seller', endsAt: CREATED_AT },
  'payouts/january': { sellerId: 'seller', amountKrw: 18_000 },
  'adCreditBalances/seller': { balanceKrw: 10_000 },
  'notificationPrefs/seller': { userId: 'seller', orders: false },
  'inquiries/buyer_seller_etudes': { ...sale, unreadForSeller: 1 },
  'inquiries/buyer_seller_etudes/messages/first': { senderId: 'buyer', text: 'Hello' },
  'userBlocks/buyer_seller': { blockerIds: ['seller'] },
  'reports/spam': { reporterId: 'buyer', reportedUserId: 'seller', status: 'open' },
  'reports/aboutStaff': { reporterId: 'buyer', reportedUserId: 'staff', status: 'open' },
  'reportEvidence/aboutStaff': { messages: [] },
  'reportEvidence/spam': { messages: [] },
  'takedowns/etudes': { reason: 'Copyright' },
  'staffRevocations/revokedStaff': { revokedAt: CREATED_AT },
  'checkouts/sale': { ...sale, status: 'pending' },
  'purchaseReservations/buyer_etudes': { checkoutId: 'sale' },
  'uploads/seller:score': { ownerId: 'seller', status: 'pending' },
};
