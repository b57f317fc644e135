import type { Firestore } from 'firebase/firestore';

export function createReportsRepository(firestore: Firestore) {
  return { firestore };
}
