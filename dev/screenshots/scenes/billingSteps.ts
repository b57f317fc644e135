import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { appendAdCreditEntries } from '@/functions/src/billing/appendAdCreditEntries';
import { createTranslator } from '@/i18n/createTranslator';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

const DAY_MS = 86_400_000;

const LEDGER = [
  { reason: 'topup', deltaKrw: 50_000, productTitle: null, ageDays: 20 },
  { reason: 'spend', deltaKrw: -14_000, productTitle: 'Spring Etudes', ageDays: 12 },
  { reason: 'spend', deltaKrw: 4_000, productTitle: 'Spring Etudes', ageDays: 2 },
] as const;

interface SellerOptions {
  salesKrw?: number;
  hasLedger?: boolean;
  language?: Scene['language'];
}

/** Creates a Free-plan seller, and ends on the Sell tab. */
export async function signInAsNewSeller(tools: SceneTools, options: SellerOptions = {}) {
  const { salesKrw, hasLedger = false, language } = options;
  const context = createSceneContext();
  const { firestore } = context;
  const seller = await createSeller(context, { language });
  const { userId } = seller;

  if (salesKrw) {
    const product = await createProduct(context, seller, { priceKrw: salesKrw });
    const buyer = await createUser(context);
    await purchaseProduct(context, { buyerId: buyer.userId, productId: product.id });
  }
  for (const { ageDays, ...change } of hasLedger ? LEDGER : []) {
    const createdAt = new Date(Date.now() - ageDays * DAY_MS);
    const entry = { ...change, id: `${userId}_${ageDays}`, createdAt };
    await firestore.runTransaction((transaction) =>
      appendAdCreditEntries(firestore, transaction, userId, [entry]),
    );
  }
  await signInToSell(tools, seller, language);
}

export function openTile(
  { page }: SceneTools,
  group: 'plan' | 'adCredit' | 'orders' | 'settlements',
  language: Scene['language'] = 'en',
) {
  const title = createTranslator(language)(`${group}.title`);
  return page.getByRole('button').getByText(title, { exact: true }).click();
}

export function selectOption({ page }: SceneTools, name: RegExp) {
  return page.getByRole('radio', { name }).click();
}

/** Presses `buttonName`, then `choice` in the fake store's sheet, and waits for `expectedText`. */
export async function answerStore(
  { press, waitForText }: SceneTools,
  buttonName: RegExp,
  choice: string,
  expectedText: string | RegExp,
) {
  await press(buttonName);
  await press(choice);
  await waitForText(expectedText);
}
