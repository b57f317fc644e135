import { randomUUID } from 'node:crypto';

import type { ActionName } from '@/domain/actions';
import type { ProductType } from '@/domain/product';
import { runAction } from '@/functions/src/actions/runAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
const POST_DRAFT = { title: 'Welcome', bodyHtml: '<p>Hello.</p>', attachments: [] };

test.each<[ActionName, ProductType, object]>([
  ['discardRevision', 'membership', {}],
  ['duplicateProduct', 'membership', { copyId: randomUUID() }],
  ['deleteProduct', 'membership', {}],
  ['changeSlots', 'booking', { changes: { slot: null } }],
  ['savePost', 'membership', { postId: 'post', draft: POST_DRAFT }],
  ['deletePost', 'membership', { postId: 'post' }],
])("%s is refused for another seller's product, even to staff", async (action, type, fields) => {
  const { id: productId } = await createProduct(context, await createSeller(context), { type });
  const otherSeller = await createSeller(context, { isStaff: true });

  const result = runAction(context, otherSeller, { action, input: { productId, ...fields } });

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});
