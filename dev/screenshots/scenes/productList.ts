import { callAction } from '@/tests/support/server/callAction';
import { createProduct, editProduct } from '@/tests/support/server/productFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { accounts } from '../../seed/accounts';
import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

const DRAFTS = [
  { type: 'commission', title: 'Your song, arranged', priceKrw: 120_000 },
  { type: 'booking', title: '1:1 online lesson', priceKrw: 55_000 },
  { type: 'ebook', title: '', priceKrw: null },
  { type: 'sheet_music', title: 'Autumn waltz', priceKrw: 4_500 },
  { type: 'lecture', title: 'Jazz piano from zero', priceKrw: 89_000 },
] as const;

async function openMenu({ page }: SceneTools, index: number, label = 'More actions') {
  await page.getByRole('button', { name: label }).nth(index).click();
}

export const productListScenes: Scene[] = [
  {
    name: 'catalog-list',
    login: accounts.mira,
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await press(/Sell/, 'tab');
      await press(/Products/);
      await waitForText(/sold$/);
      await capture('products');
      await press('Approved', 'tab');
      await openMenu(tools, 0);
      await capture('products-menu-approved');
      await page.keyboard.press('Escape');
      await page.context().setOffline(true);
      await press('Draft', 'tab');
      await capture('products-failed');
    },
  },
  {
    name: 'catalog-list-new-creator',
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      await signInToSell(tools, await createSeller(createSceneContext()));
      await press(/Products/);
      await waitForText('Nothing for sale yet');
      await capture('products-empty');
      await page.context().setOffline(true);
      await press('Create product');
      await press(/^Sheet music/);
      await fill('Title', 'Written on the train');
      await press('Save draft');
      await waitForText('0 sold');
      await capture('products-unsent');
      await openMenu(tools, 0);
      await capture('products-menu-offline');
    },
  },
  {
    name: 'catalog-list-types',
    async run(tools) {
      const { capture, press, waitForText } = tools;
      const context = createSceneContext();
      const seller = await createSeller(context);
      for (const draft of DRAFTS)
        await createProduct(context, seller, { ...draft, status: 'draft' });
      const club = await createProduct(context, seller, {
        type: 'membership',
        title: 'Score club',
      });
      await editProduct(context, club, { priceKrw: 9_900 });
      await signInToSell(tools, seller);
      await press(/Products/);
      await waitForText('still on sale');
      await capture('products-types');
      await openMenu(tools, 0);
      await capture('products-menu');
      await press(/^Delete/);
      await capture('products-delete');
      // Also removes the revision from the Review Queue.
      await press('Delete product');
      await waitForText('Product deleted');
    },
  },
  {
    name: 'catalog-list-deleted-elsewhere',
    width: 320,
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      const context = createSceneContext();
      const seller = await createSeller(context);
      const { id: productId } = await createProduct(context, seller, { status: 'draft' });
      await signInToSell(tools, seller);
      await press(/Products/);
      await press(/Spring Etudes/);
      await page.context().setOffline(true);
      await fill('Title', 'Spring Etudes, revised');
      await press('Back');
      await callAction(context, seller, 'deleteProduct', { productId });
      await page.context().setOffline(false);
      await waitForText('deleted on another device');
      await capture('products-deleted-elsewhere-320');
    },
  },
  {
    name: 'catalog-list-dark-korean',
    colorScheme: 'dark',
    language: 'ko',
    width: 320,
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      const context = createSceneContext();
      const seller = await createSeller(context, { language: 'ko' });
      await createProduct(context, seller, { title: '봄날의 연습곡', status: 'hidden' });
      await createProduct(context, seller, {
        type: 'ebook',
        title: '20분 연습법',
        status: 'rejected',
      });
      await createProduct(context, seller, {
        type: 'membership',
        title: '잠들기 전에 조용히 치기 좋은 달빛 자장가 피아노 악보를 매주 받는 모임',
        priceKrw: 10_000_000,
      });
      await signInToSell(tools, seller, 'ko');
      await press(/^상품/);
      await waitForText('20분 연습법');
      await capture('products-dark-korean-320');
      await openMenu(tools, 0, '더 보기');
      await capture('products-menu-dark-korean-320');
      await page.keyboard.press('Escape');
      await press('작성 중', 'tab');
      await waitForText('이 상태의 상품이 없어요');
      await capture('products-no-match-dark-korean-320');
    },
  },
];
