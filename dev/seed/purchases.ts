import { accounts, otherBuyers, type SeedUser } from './accounts';
import { hanaLullabies } from './creators';
import { miraProducts } from './miraProducts';
import type { SeedProduct } from './SeedCreator';
import type { PurchaseRequest } from '../fakes/payment/createPurchase';

const { seoyeon, daniel, minjun, emma, yuna } = otherBuyers;
const { jazzPiano, fridayScores, seoulAfterDark, twoHands, firstSnow } = miraProducts;
const { voicings, riverEvening, lateBeginner, practiceClub, privateLesson, arrangement } =
  miraProducts;

const ARRANGEMENT_ANSWERS = {
  song: 'Arirang, as a slow jazz ballad',
  level: 'Seoul after dark, with a few stops',
  occasion: "My mother's 60th birthday",
};

export const purchases: [
  daysAgo: number,
  buyer: SeedUser,
  product: SeedProduct,
  selection?: Pick<PurchaseRequest, 'slotId' | 'answers' | 'discountCode'>,
][] = [
  [38.3, emma, firstSnow],
  [34.1, seoyeon, jazzPiano],
  [27.4, daniel, jazzPiano],
  [23.2, accounts.buyer, jazzPiano],
  [21.3, accounts.buyer, voicings],
  [20.2, emma, practiceClub],
  [19.05, minjun, fridayScores],
  [16.3, yuna, seoulAfterDark, { discountCode: 'WELCOME20' }],
  [15.1, accounts.buyer, lateBeginner],
  [14.4, daniel, voicings],
  [13.15, seoyeon, twoHands],
  [11.4, seoyeon, hanaLullabies],
  [10.2, accounts.buyer, practiceClub],
  [9.25, emma, jazzPiano, { discountCode: 'JAZZ5000' }],
  [8.3, accounts.buyer, riverEvening],
  [7.1, accounts.buyer, hanaLullabies],
  [6.35, daniel, fridayScores],
  [5.4, accounts.buyer, arrangement, { answers: ARRANGEMENT_ANSWERS }],
  [4.6, accounts.buyer, privateLesson, { slotId: 'slot-1' }],
  [4.2, accounts.buyer, seoulAfterDark],
  [2.45, yuna, twoHands],
  [1.12, minjun, jazzPiano, { discountCode: 'JAZZ5000' }],
  [0.08, seoyeon, fridayScores],
];
