import type { Page } from 'playwright-core';

import type { Language } from '@/domain/language';
import { getEntitlementId } from '@/domain/order';
import { callAction } from '@/tests/support/server/callAction';
import { createProduct, type SlotOverrides } from '@/tests/support/server/productFactories';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { uploadImage } from '@/tests/support/server/uploadFactories';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

import { purchaseProduct } from '../../fakes/payment/purchaseProduct';
import { renderJpeg } from '../../seed/art/svg';
import { miraProducts } from '../../seed/miraProducts';
import { createScorePdf } from '../../seed/score/createScorePdf';
import { backdateContext } from '../../seed/seedContext';
import type { SeedProduct } from '../../seed/SeedCreator';
import { createSceneContext } from '../sceneAccounts';

const SLOTS: SlotOverrides[] = [48, 49, 50, 72, 73, 120].map((hoursAhead) => ({
  hoursAhead,
  minutes: 50,
}));
const ANSWERS = { song: 'Arirang, as a slow ballad', notes: 'Two years of lessons, small hands' };
export const SHOP_TITLES = {
  commission: miraProducts.arrangement.title,
  booking: miraProducts.privateLesson.title,
  lecture: miraProducts.voicings.title,
  score: miraProducts.riverEvening.title,
};

/** The pushes about the shop's sales arrive after sign-in, and their toasts would cover the screen. */
export function blockPushMessages(page: Page) {
  return page.route('**/push/devices/**', (route) => route.abort());
}

export async function createArrangementFile() {
  const pdf = await createScorePdf({ title: 'Arirang', composer: 'Mira Han', pageCount: 3 });
  return { name: 'Arirang.pdf', mimeType: 'application/pdf', buffer: Buffer.from(pdf) };
}

/** A new seller, and a buyer of her commission, booking, lecture and score. */
export async function createOrderShop(language: Language) {
  const context = createSceneContext();
  const isKorean = language === 'ko';
  const seller = await createSeller(context, { displayName: 'Mira Han', language });
  const buyer = await createUser(context, { displayName: isKorean ? '박지우' : 'Jiwoo', language });

  async function sellProduct({ type, title, priceKrw, coverSvg }: SeedProduct, daysAgo: number) {
    const content = await renderJpeg(coverSvg);
    const coverKey = (await uploadImage(context, seller, { content })).storageKey;
    const draft = { type, title, coverKey, priceKrw: isKorean ? 10_000_000 : priceKrw };
    const { id: productId } = await createProduct(context, seller, { ...draft, slots: SLOTS });
    const slotIds = (await listSlots(context, productId)).map(({ id }) => id);
    const request = { buyerId: buyer.userId, productId, slotId: slotIds[0], answers: ANSWERS };
    const orderId = await purchaseProduct(backdateContext(context, daysAgo), request);
    return { orderId, productId, slotIds };
  }

  const commission = await sellProduct(miraProducts.arrangement, 0.1);
  const booking = await sellProduct(miraProducts.privateLesson, 0.2);
  const lecture = await sellProduct(miraProducts.voicings, 1.3);
  await sellProduct(miraProducts.riverEvening, 3.1);
  await callAction(context, buyer, 'requestRefund', {
    entitlementId: getEntitlementId(buyer.userId, lecture.productId),
    reason: isKorean
      ? '입문 강의인 줄 알고 잘못 구매했어요. 아직 보지 않았습니다.'
      : "I meant to buy the beginners' course. I haven't watched this one.",
  });
  return { context, seller, buyer, commission, booking, lecture };
}
