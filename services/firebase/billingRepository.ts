import type { Firestore } from 'firebase/firestore';

export function createBillingRepository(firestore: Firestore) {
  return { firestore };
}
