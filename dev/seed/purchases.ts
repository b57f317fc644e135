import { accounts, otherBuyers, type SeedUser } from './accounts';
import { hanaLullabies } from './creators';
import { miraProducts } from './miraProducts';
import type { SeedProduct } from './SeedCreator';

const { seoyeon, daniel, minjun, emma, yuna } = otherBuyers;
const { jazzPiano, fridayScores, seoulAfterDark, twoHands, firstSnow } = miraProducts;

export const purchases: [daysAgo: number, buyer: SeedUser, product: SeedProduct][] = [
  [38.3, emma, firstSnow],
  [34.1, seoyeon, jazzPiano],
  [27.4, daniel, jazzPiano],
  [23.2, accounts.buyer, jazzPiano],
  [19.05, minjun, fridayScores],
  [16.3, yuna, seoulAfterDark],
  [13.15, seoyeon, twoHands],
  [11.4, seoyeon, hanaLullabies],
  [9.25, emma, jazzPiano],
  [7.1, accounts.buyer, hanaLullabies],
  [6.35, daniel, fridayScores],
  [4.2, accounts.buyer, seoulAfterDark],
  [2.45, yuna, twoHands],
  [1.12, minjun, jazzPiano],
  [0.08, seoyeon, fridayScores],
];
