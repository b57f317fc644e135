import { limits } from '@/domain/limits';
import { getEntitlementId } from '@/domain/order';
import { createTranslator } from '@/i18n/createTranslator';
import { createProduct } from '@/tests/support/server/productFactories';
import { PDF_CONTENT, uploadFile } from '@/tests/support/server/uploadFactories';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

import { scrollList } from './librarySteps';
import { METRO_URL } from '../../addresses';
import { purchaseProduct } from '../../fakes/payment/purchaseProduct';
import { createScorePdf } from '../../seed/score/createScorePdf';
import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

type Variant = Omit<Scene, 'run'>;

async function captureViewer(tools: SceneTools) {
  const context = createSceneContext();
  const seller = await createSeller(context);
  const buyer = await createUser(context, { displayName: '김서연' });
  const title = 'Seoul after dark';
  const content = await createScorePdf({ title, composer: 'Mira Han', pageCount: 4 });
  const { id: productId, assets } = await createProduct(context, seller, {
    title,
    isStampEnabled: true,
    assets: [await uploadFile(context, seller, { fileName: `${title}.pdf`, content })],
  });
  await purchaseProduct(context, { buyerId: buyer.userId, productId });
  await signInToSell(tools, buyer);

  const entitlementId = getEntitlementId(buyer.userId, productId);
  await tools.page.goto(`${METRO_URL}/purchases/${entitlementId}/files/${assets[0]?.id}`);
  await tools.page
    .frameLocator('iframe')
    .getByText(/김서연/)
    .first()
    .waitFor({ state: 'attached' });
  await tools.capture('stamp-viewer');
}

async function captureForm(tools: SceneTools, { name, language = 'en' }: Variant) {
  const { page, press, capture } = tools;
  const translate = createTranslator(language);
  const context = createSceneContext();
  const seller = await createSeller(context);
  const scan = Buffer.concat([PDF_CONTENT, Buffer.alloc(limits.maxStampedFileBytes * 1.25)]);
  const { id: productId } = await createProduct(context, seller, {
    assets: [
      await uploadFile(context, seller, { fileName: 'Spring etudes.pdf' }),
      await uploadFile(context, seller, { fileName: 'Manuscript.pdf', content: scan }),
    ],
  });
  await signInToSell(tools, seller, language);

  await page.goto(`${METRO_URL}/products/${productId}`);
  await press(translate('productForm.filesStep'), 'tab');
  await capture(`${name}-off`);
  await page.getByRole('switch', { name: translate('productForm.isStampEnabled') }).click();
  await scrollList(page, 1_000);
  await capture(`${name}-on`);
}

const formVariants: Variant[] = [
  { name: 'stamp-form-light' },
  { name: 'stamp-form-dark-korean-320', colorScheme: 'dark', language: 'ko', width: 320 },
];

export const stampScenes: Scene[] = [
  { name: 'stamp-viewer', run: captureViewer },
  ...formVariants.map((variant) => ({
    ...variant,
    run: (tools: SceneTools) => captureForm(tools, variant),
  })),
];
