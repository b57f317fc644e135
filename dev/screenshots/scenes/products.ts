import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import { accounts } from '../../seed/accounts';
import type { Scene, SceneTools } from '../Scene';

const UPLOAD_BYTES_PER_SECOND = 3 * BYTES_PER_MEGABYTE;

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function pickFiles({ page, press }: SceneTools, megabytesByName: Record<string, number>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Add a PDF')]);
  await chooser.setFiles(
    Object.entries(megabytesByName).map(([name, megabytes]) => ({
      name,
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(megabytes * BYTES_PER_MEGABYTE, '%PDF-1.4\n'),
    })),
  );
}

async function openProducts({ press, waitForText }: SceneTools): Promise<void> {
  await press(/Sell/, 'tab');
  await press(/Products/);
  await waitForText('Autumn walk');
}

export const productScenes: Scene[] = [
  {
    name: 'products-new-creator',
    login: 'new',
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      await press('Sell', 'tab');
      await press('Start selling');
      await fill('Handle', `yuri.${randomUUID().slice(0, 6)}`);
      await waitForText('Handle available');
      await press('Save');
      await waitForText('Add your first link or product');
      await press('Back');
      await press(/Products/);
      await waitForText('Nothing for sale yet');
      await capture('products-empty');
      await press('Create product');
      await capture('product-form-new');
      await press('Submit for review');
      await capture('product-form-missing');

      await fill('Title', 'Night pieces');
      await fill('Price', '15,000');
      await pickFiles(tools, { 'Night pieces.pdf': 1 });
      await waitForText('Uploaded');
      const session = await page.context().newCDPSession(page);
      await session.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: UPLOAD_BYTES_PER_SECOND,
      });
      await pickFiles(tools, { 'Full score.pdf': 40, 'Fingering.docx': 1 });
      await waitForText(/ left$/);
      await scrollToText(page, 'Files');
      await capture('product-form-uploading');
      await session.detach();
      await page.context().setOffline(true);
      await waitForText('Nothing is lost');
      await press('Save draft');
      await scrollToText(page, 'Files');
      await capture('product-form-upload-stopped');
      await press('Back');
      await capture('product-form-leave');
      await press('Discard and leave');
      await capture('products-unsent');
    },
  },
  {
    name: 'products-statuses',
    login: accounts.mira,
    async run(tools) {
      const { page, capture, press } = tools;
      await openProducts(tools);
      await capture('products');
      await press('Resubmit');
      await capture('product-form-rejected');
      await scrollToText(page, 'Cover (optional)');
      await capture('product-form-files');
      await press('Back');
      await press(/Autumn walk/);
      await capture('product-form-in-review');
      await press('Back');
      await press(/Two hands/);
      await capture('product-form-approved');
      await press('Back');
      await page.context().setOffline(true);
      await press('Draft', 'tab');
      await capture('products-failed');
    },
  },
  {
    name: 'products-dark',
    login: accounts.mira,
    colorScheme: 'dark',
    width: 320,
    async run(tools) {
      await openProducts(tools);
      await tools.capture('products-dark-320');
      await tools.press(/Seaside bossa/);
      await tools.fill('Price', '10000000');
      await tools.capture('product-form-dark-320');
    },
  },
  {
    name: 'products-korean',
    login: accounts.hana,
    language: 'ko',
    width: 320,
    async run({ page, capture, fill, press, waitForText }) {
      await press(/판매/, 'tab');
      await press(/^상품/);
      await press('작성 중', 'tab');
      await waitForText('이 상태의 상품이 없어요');
      await capture('products-no-match-korean-320');
      await press('전체', 'tab');
      await press(/승인됨/);
      await capture('product-form-korean-320');
      // Offline, the change stays in this browser context.
      await page.context().setOffline(true);
      await fill('제목', '잠들기 전에 조용히 치기 좋은 달빛 자장가 피아노 악보집 전곡 개정판');
      await fill('가격', '10,000,000원');
      await press('변경 사항 저장');
      await capture('products-korean-320');
    },
  },
];
