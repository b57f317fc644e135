import {
  collection,
  getCountFromServer,
  getDocsFromServer,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';

import { type Actor, listAllowedActors } from '../support/rulesEnvironment';

type QueryCase = [name: string, actors: Actor[], path: string, constraints: QueryConstraint[]];

const byOwner = where('ownerId', '==', 'seller');
const bySeller = where('sellerId', '==', 'seller');
const byBuyer = where('buyerId', '==', 'buyer');
const byRecipient = where('recipientId', '==', 'seller');
const inReview = where('status', '==', 'in_review');
const isDraft = where('status', '==', 'draft');
const isPaid = where('status', '==', 'paid');
const isUnread = where('isRead', '==', false);
const newestFirst = orderBy('createdAt', 'desc');

export function defineQueryTests(): void {
  test.each<QueryCase>([
    ["a seller's profile", ['seller'], 'users', [where('id', '==', 'seller')]],
    ["a seller's page", ['seller'], 'pages', [byOwner]],
    ["a page's blocks", ['seller'], 'pages/seller/blocks', [orderBy('position')]],
    ["a seller's products", ['seller'], 'products', [byOwner, newestFirst]],
    ["a seller's drafts", ['seller'], 'products', [byOwner, isDraft, newestFirst]],
    ['the review queue', ['staff'], 'products', [inReview, orderBy('submittedAt')]],
    ["a seller's orders", ['seller', 'staff'], 'orders', [bySeller, newestFirst]],
    ["a seller's paid orders", ['seller', 'staff'], 'orders', [bySeller, isPaid, newestFirst]],
    ["a buyer's entitlements", ['buyer'], 'entitlements', [byBuyer, newestFirst]],
    ['unread notifications', ['seller'], 'notifications', [byRecipient, isUnread]],
    ["a booking's slots", ['seller', 'staff'], 'products/lesson/slots', [orderBy('startsAt')]],
    ['post titles', ['seller', 'buyer', 'expiredMember', 'staff'], 'products/club/posts', []],
    ["a seller's settlements", ['seller', 'staff'], 'settlements', [bySeller]],
    ["a seller's settlement entries", ['seller', 'staff'], 'settlementEntries', [bySeller]],
    [
      "a seller's ad credit ledger",
      ['seller'],
      'adCreditLedger',
      [where('userId', '==', 'seller')],
    ],
    ["a seller's plan", ['seller'], 'plans', [where('userId', '==', 'seller')]],
    ["a seller's balance", ['seller'], 'adCreditBalances', [where('userId', '==', 'seller')]],
    ["a seller's inquiries", ['seller'], 'inquiries', [bySeller]],
    ["a buyer's inquiries", ['buyer'], 'inquiries', [byBuyer]],
    ["a thread's messages", ['seller', 'buyer'], 'inquiries/buyer_seller_etudes/messages', []],
    ["a seller's discount codes", ['seller'], 'discounts', [byOwner]],
    ["a seller's promotions", ['seller'], 'promotions', [byOwner]],
    ["a seller's approved copies", ['seller'], 'publishedProducts', [byOwner]],
    ['all orders', ['staff'], 'orders', []],
    ['all settlements', ['staff'], 'settlements', []],
    ['all reports', [], 'reports', []],
    ['the reports about others', ['staff'], 'reports', [where('reportedUserId', '!=', 'staff')]],
    ["all sellers' drafts", [], 'products', [isDraft]],
    ["a buyer's orders", ['staff'], 'orders', [byBuyer]],
    ["a seller's buyers", [], 'entitlements', [bySeller]],
  ])('%s can be listed only by %j', async (_name, expectedActors, path, constraints) => {
    const actors = await listAllowedActors((client) =>
      getDocsFromServer(query(collection(client, path), ...constraints)),
    );

    expect(actors).toEqual(expectedActors);
  });

  test.each<QueryCase>([
    ["a seller's products", ['seller'], 'products', [byOwner]],
    ["a seller's drafts", ['seller'], 'products', [byOwner, isDraft]],
    ['the review queue', ['staff'], 'products', [inReview]],
    ["a seller's orders", ['seller', 'staff'], 'orders', [bySeller]],
    ["a seller's paid orders", ['seller', 'staff'], 'orders', [bySeller, isPaid]],
  ])('%s can be counted only by %j', async (_name, expectedActors, path, constraints) => {
    const actors = await listAllowedActors((client) =>
      getCountFromServer(query(collection(client, path), ...constraints)),
    );

    expect(actors).toEqual(expectedActors);
  });

  test.each([
    'users',
    'handles',
    'plans',
    'pages',
    'products',
    'publishedProducts',
    'inquiries',
    'discounts',
    'promotions',
    'userBlocks',
    'adCreditLedger',
    'adCreditBalances',
    'notificationPrefs',
    'entitlements',
    'notifications',
    'sellerDetails',
    'products/club/postBodies',
  ])('nobody lists all %s', async (path) => {
    const actors = await listAllowedActors((client) => getDocsFromServer(collection(client, path)));

    expect(actors).toEqual([]);
  });
}
