import { collection, doc, type Firestore, query, where } from 'firebase/firestore';

import { type User, userSchema } from '@/domain/account';
import { sellerDetailsSchema } from '@/domain/seller';

import { commitWrites } from './commitWrites';
import { watchDocument, watchFirstResult } from './watchSnapshots';

export function createUsersRepository(firestore: Firestore) {
  return {
    watchUser: (userId: string) =>
      watchFirstResult(
        query(collection(firestore, 'users'), where('id', '==', userId)),
        userSchema,
      ),

    watchSellerDetails: (userId: string) =>
      watchDocument(doc(firestore, 'sellerDetails', userId), sellerDetailsSchema),

    updateUser: (userId: string, changes: Partial<Pick<User, 'displayName' | 'language'>>) =>
      commitWrites(firestore, (transaction) => {
        transaction.update(doc(firestore, 'users', userId), changes);
      }),
  };
}
