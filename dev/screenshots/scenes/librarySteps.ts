import type { Page } from 'playwright-core';

import { getEntitlementId } from '@/domain/order';
import { getCollections } from '@/functions/src/firestore/collections';
import { createTranslator } from '@/i18n/createTranslator';
import { createUser } from '@/tests/support/server/userFactories';

import { METRO_URL } from '../../addresses';
import { accounts } from '../../seed/accounts';
import { miraProducts } from '../../seed/miraProducts';
import type { Scene, SceneTools } from '../Scene';
import { createSceneContext } from '../sceneAccounts';

export async function scrollList(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, distance);
}

export async function openLink(page: Page, entitlementId: string): Promise<void> {
  await page.goto(`${METRO_URL}/purchases/${entitlementId}`);
}

/** Gives a new account copies of the seeded buyer's entitlements, which adds no order to the seed. */
export async function signInAsNewBuyer(
  { fill, press }: SceneTools,
  language: Scene['language'] = 'en',
) {
  const context = createSceneContext();
  const { entitlements, users, publishedProducts } = getCollections(context.firestore);
  const buyer = await createUser(context);
  const [seededBuyer] = (await users.where('email', '==', accounts.buyer.email).get()).docs;
  const purchases = await entitlements.where('buyerId', '==', seededBuyer?.id ?? '').get();
  const getReference = (productId: string) =>
    entitlements.doc(getEntitlementId(buyer.userId, productId));

  for (const purchase of purchases.docs.map((document) => document.data())) {
    const reference = getReference(purchase.productId);
    await reference.set({ ...purchase, id: reference.id, buyerId: buyer.userId, progress: {} });
  }
  const { productId } = miraProducts.voicings;
  const lessons = (await publishedProducts.doc(productId).get()).data()?.assets ?? [];
  const positions = lessons
    .slice(0, 2)
    .map(({ id }, index) => [id, index === 0 ? 32 : 21] as const);
  await getReference(productId).update({ progress: Object.fromEntries(positions) });

  const translate = createTranslator(language);
  await fill(translate('auth.email'), buyer.email);
  await fill(translate('auth.password'), buyer.password);
  await press(translate('auth.signIn'));
  return { membership: getReference(miraProducts.practiceClub.productId) };
}
