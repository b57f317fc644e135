import { randomUUID } from 'node:crypto';

import { purchaseInFakeStore } from '@/dev/fakes/billing/server/purchaseInFakeStore';
import { callAction } from '@/tests/support/server/callAction';
import { deleteAccount } from '@/tests/support/server/deletionFactories';
import { addTraffic } from '@/tests/support/server/insightFactories';
import {
  askQuestion,
  getProductTarget,
  reportInquiry,
  takeDownContent,
} from '@/tests/support/server/moderationFactories';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createProduct, editProduct, savePost } from '@/tests/support/server/productFactories';
import { addBlocks } from '@/tests/support/server/storedDocuments';
import { uploadFile, uploadImage } from '@/tests/support/server/uploadFactories';
import { createHandle, createSeller } from '@/tests/support/server/userFactories';

import { createMarket } from './createMarket';

/** A creator who has used every feature, bought from another, and has just been deleted. */
export async function createDeletedCreator() {
  const market = await createMarket();
  const { context, seller, buyer, sellProduct } = market;
  const otherSeller = await createSeller(context);
  const [sold, membership, joined, unsold, avatar] = await Promise.all([
    sellProduct(),
    sellProduct({ type: 'membership' }),
    sellProduct({ type: 'membership' }, otherSeller, seller),
    createProduct(context, seller, { type: 'booking' }),
    uploadImage(context, seller),
    purchaseInFakeStore(context, seller.userId, 'ad_credit_30000'),
    context.firestore.doc(`notificationPrefs/${seller.userId}`).set({ userId: seller.userId }),
  ]);
  const [revisedFile, postFile] = await Promise.all([
    uploadFile(context, seller),
    uploadFile(context, seller),
  ]);
  await editProduct(context, sold.product, { assets: [revisedFile] });
  await savePost(context, membership.product, { attachments: [postFile] });
  await takeDownContent(context, getProductTarget(unsold));
  await purchaseInFakeStore(context, seller.userId, 'basic_monthly');
  await callAction(context, seller, 'saveDiscount', {
    discountId: randomUUID(),
    draft: {
      kind: 'percent',
      value: 20,
      code: 'SPRING',
      productId: null,
      lastDate: null,
      maxUseCount: null,
    },
  });
  await addTraffic(context, seller.userId, { viewsByProduct: { [sold.product.id]: 3 } });
  await context.firestore.collection('stampedCopies').add({
    status: 'ready',
    buyerId: seller.userId,
    orderId: joined.orderId,
    objectKey: randomUUID(),
    requestedAt: new Date(),
  });
  await addBlocks(context, seller.userId, [{}]);
  await publishProfile(context, seller, { avatarKey: avatar.storageKey });
  await callAction(context, seller, 'startPromotion', {
    promotionId: randomUUID(),
    productId: sold.product.id,
    dayCount: 7,
  });
  const handle = createHandle();
  await callAction(context, seller, 'changeHandle', { handle });
  const inquiryId = await askQuestion(context, buyer, sold.product);
  await reportInquiry(context, buyer, inquiryId);
  await callAction(context, buyer, 'setUserBlocked', { inquiryId, isBlocked: true });
  await market.payOutSeller();

  await deleteAccount(context, seller);
  return {
    ...market,
    sold,
    membership,
    joined,
    unsold,
    avatar,
    revisedFile,
    postFile,
    handle,
    inquiryId,
  };
}
