import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { getPageUrl } from '@/domain/storefrontUrls';

import { chooseFiles } from './productFormSteps';
import { getStorefrontUrl, LOOPBACK_HOST } from '../../addresses';
import { accounts } from '../../seed/accounts';
import { createScorePdf } from '../../seed/score/createScorePdf';
import type { Scene, SceneTools } from '../Scene';

const TITLE = 'Morning nocturne';

async function createPage({ fill, press, waitForText }: SceneTools, handle: string) {
  await press('Sell', 'tab');
  await press('Start selling');
  await fill('Handle', handle);
  await press('Save');
  await press('Add a block');
  await press(/^Link/);
  await fill('Label', 'Shop');
  await fill('Address', ' www.example.com/악보 ');
  await press('Done');
  await waitForText('Saved');
  await press('Back');
}

async function submitProduct(tools: SceneTools) {
  const { page, fill, press, waitForText } = tools;
  await press(/Products/);
  await press('Create product');
  await press(/^PDF/);
  await fill('Title', TITLE);
  await page.frameLocator('iframe').getByRole('textbox').fill('Three quiet pages for piano.');
  await fill('Price', '20,000원');
  const pdf = await createScorePdf({ title: TITLE, composer: 'Yuri Choi', pageCount: 3 });
  await press('Next');
  const file = { name: '녹턴.PDF', mimeType: 'application/pdf', buffer: Buffer.from(pdf) };
  await chooseFiles(tools, 'Add a file', [file]);
  await waitForText('녹턴.PDF');
  await press('Submit for review');
  await fill('Legal name', 'Yuri Choi');
  await fill('Phone number', '010-1234-5678');
  await fill('Bank', 'Toss Bank');
  await fill('Account number', '1000-1234-5678');
  await fill('Account holder', 'Yuri Choi');
  await press('Save');
  await waitForText('Submitted for review');
  await press('Back');
}

async function approveProduct({ page, press, waitForText }: SceneTools) {
  await press('Sell', 'tab');
  await press(/Staff tools/);
  await press(/Review Queue/);
  await press(new RegExp(TITLE));
  await page.frameLocator('iframe').getByText('Three quiet pages').waitFor();
  await press('Approve');
  await waitForText('Oldest first');
}

async function buyProduct(page: Page, handle: string, buyer: { email: string; password: string }) {
  const productLink = page.getByRole('link', { name: TITLE });
  // A change is public within 5 seconds.
  await page.waitForTimeout(5_000);
  await page.goto(getPageUrl(getStorefrontUrl(LOOPBACK_HOST), handle));
  await page.getByRole('link', { name: 'Shop' }).waitFor();
  await productLink.click();
  await page.getByRole('link', { name: 'Buy now' }).click();
  await page.getByRole('link', { name: 'Create an account' }).click();
  await page.getByLabel('Display name').fill('Jiwoo');
  await page.getByLabel('Email').fill(buyer.email);
  await page.getByLabel('Password').fill(buyer.password);
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('button', { name: 'Pay ₩20,000' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('heading', { name: 'Payment complete' }).waitFor();
}

/** The whole sale with a new creator and a new buyer, through the screens alone. */
export const firstSaleScene: Scene = {
  name: 'first-sale',
  login: 'new',
  async run(creator) {
    const handle = `yuri.${randomUUID().slice(0, 6)}`;
    const buyerLogin = { email: `${handle}.buyer@example.com`, password: randomUUID() };
    await createPage(creator, handle);
    await submitProduct(creator);

    const staff = await creator.openOtherPhone(accounts.staff);
    await approveProduct(staff);
    await staff.page.context().close();

    await buyProduct(await creator.page.context().newPage(), handle, buyerLogin);
    await creator.waitForText(`Jiwoo bought ${TITLE}`);
    await creator.capture('first-sale-notification');
    await creator.page.getByText(`Jiwoo bought ${TITLE}`).click();
    await creator.waitForText('₩18,000');
    await creator.capture('first-sale-order');

    const buyer = await creator.openOtherPhone(buyerLogin);
    await buyer.press(new RegExp(`^${TITLE}`));
    await buyer.page.frameLocator('iframe').locator('canvas').first().waitFor();
    await buyer.capture('first-sale-reading');
    await buyer.page.context().close();
  },
};
