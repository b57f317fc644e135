import { collection, doc, type Firestore, orderBy, query } from 'firebase/firestore';

import { postBodySchema, postSchema } from '@/domain/post';

import { watchDocument, watchPagedQuery } from './watchSnapshots';

export function createPostsRepository(firestore: Firestore) {
  return {
    watchPosts(productId: string, itemCount: number) {
      const posts = collection(firestore, 'products', productId, 'posts');
      return watchPagedQuery(query(posts, orderBy('publishedAt', 'desc')), postSchema, itemCount);
    },

    watchPostBody: (productId: string, postId: string) =>
      watchDocument(doc(firestore, 'products', productId, 'postBodies', postId), postBodySchema),
  };
}
