import type { Firestore } from 'firebase/firestore';

export function createSettlementsRepository(firestore: Firestore) {
  return { firestore };
}
