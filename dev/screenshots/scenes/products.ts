import { productContentScenes } from './productContent';
import { scrollToText } from './productFormSteps';
import { productUploadScene } from './productUploads';
import { METRO_URL } from '../../addresses';
import { accounts } from '../../seed/accounts';
import type { Scene, SceneTools } from '../Scene';

async function openSeededProduct({ page }: SceneTools, path: string): Promise<void> {
  await page.goto(`${METRO_URL}/products/${path}`);
  await page.getByRole('heading').nth(1).waitFor();
}

/** The seeded products are past their first submission, so an edit stays in the browser context. */
export const productScenes: Scene[] = [
  productUploadScene,
  ...productContentScenes,
  {
    name: 'product-form-statuses',
    login: accounts.mira,
    async run(tools) {
      const { capture, fill, press } = tools;
      await openSeededProduct(tools, 'left-hand-voicings');
      await fill('Title', 'Left-hand voicings for jazz');
      await capture('product-form-approved');
      await openSeededProduct(tools, 'han-river-evening');
      await capture('product-form-revision');
      await press('Discard changes');
      await capture('product-form-discard-revision');
      await press('Cancel');
      await press('Files', 'tab');
      await capture('product-form-sheet-music');
      await openSeededProduct(tools, 'the-late-beginner');
      await capture('product-form-rejected');
      await press('Files', 'tab');
      await capture('product-form-ebook');
      await openSeededProduct(tools, 'private-lesson/slots');
      await capture('slots');
      await press(/Full/);
      await capture('slots-booked');
    },
  },
  {
    name: 'product-form-dark',
    login: accounts.mira,
    colorScheme: 'dark',
    width: 320,
    async run(tools) {
      const { page, capture, fill, press } = tools;
      await openSeededProduct(tools, 'left-hand-voicings');
      await fill('Price', '10000000');
      await scrollToText(page, 'Price');
      await capture('product-form-dark-320');
      await press('Lessons', 'tab');
      await capture('product-form-lessons-dark-320');
      await openSeededProduct(tools, 'private-lesson/slots');
      await capture('slots-dark-320');
      await openSeededProduct(tools, 'new');
      await press(/^PDF/);
      await press('Next');
      await capture('product-form-pdf-dark-320');
    },
  },
  {
    name: 'product-form-korean',
    login: accounts.hana,
    language: 'ko',
    width: 320,
    async run(tools) {
      const { page, capture, fill, press } = tools;
      await openSeededProduct(tools, 'new');
      await capture('product-form-type-korean-320');
      await press(/^예약/);
      await page.frameLocator('iframe').getByRole('textbox').waitFor();
      // Offline, the new product stays in this browser context.
      await page.context().setOffline(true);
      await fill('제목', '잠들기 전에 조용히 치기 좋은 달빛 자장가 피아노 일대일 레슨');
      await fill('가격', '10,000,000원');
      await capture('product-form-korean-320');
      await press('다음');
      await capture('product-form-booking-korean-320');
      await press(/^예약 시간/);
      await press('매주 반복');
      await press('수', 'checkbox');
      await capture('slots-series-korean-320');
      await press('4개 추가');
      await capture('slots-korean-320');
    },
  },
];
