import type { Firestore } from 'firebase/firestore';

export function createInquiriesRepository(firestore: Firestore) {
  return { firestore };
}
