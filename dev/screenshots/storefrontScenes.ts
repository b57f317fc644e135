import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import type { createStorefrontProducts } from './createStorefrontProducts';
import { SEED_PASSWORD } from '../seed/accounts';

interface StorefrontTools extends Awaited<ReturnType<typeof createStorefrontProducts>> {
  page: Page;
  openPath: (urlPath: string) => Promise<unknown>;
  capture: (name: string) => Promise<void>;
}

function openProduct(
  { openPath, seller, productIds }: StorefrontTools,
  name: keyof typeof productIds,
  query = '',
) {
  return openPath(`/${seller.handle}/p/${productIds[name]}${query}`);
}

async function submitForm(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(fields)) await page.fill(`[name=${name}]`, value);
  await page.locator('form button.button').first().click();
}

async function pressBuyButton(page: Page): Promise<void> {
  await page.locator('.buy-bar .button').click();
}

async function capturePayment({ page, capture }: StorefrontTools, name: string): Promise<void> {
  await capture(`checkout-${name}`);
  await pressBuyButton(page);
  await capture(`test-payment-${name}`);
  await page.locator('[value=approve]').click();
  await capture(`receipt-${name}`);
}

async function captureSignUp(tools: StorefrontTools): Promise<void> {
  const { page, capture } = tools;
  await openProduct(tools, 'pdf');
  await pressBuyButton(page);
  await capture('sign-in');
  const email = `visitor.${randomUUID().slice(0, 6)}@example.com`;
  await submitForm(page, { email, password: 'wrong-password' });
  await capture('sign-in-refused');
  await page.locator('a[href*="sign-up"]').click();
  await capture('sign-up');
  await page.getByRole('checkbox').check();
  await submitForm(page, { displayName: ' ', email: 'alex@example', password: 'short' });
  await capture('sign-up-invalid');
  await submitForm(page, { displayName: 'Alex Moon', email, password: SEED_PASSWORD });
  await capturePayment(tools, 'pdf');
}

async function captureMembership(tools: StorefrontTools): Promise<void> {
  await openProduct(tools, 'membership');
  await pressBuyButton(tools.page);
  await capturePayment(tools, 'membership');
}

async function captureBooking(tools: StorefrontTools): Promise<void> {
  const { page, capture } = tools;
  const openSlot = page.locator('[name=slot]:enabled').first();
  await openProduct(tools, 'booking');
  await openSlot.check();
  await pressBuyButton(page);
  await capturePayment(tools, 'booking');
  await openProduct(tools, 'booking');
  await openSlot.check();
  await capture('product-booking-chosen');
  await openProduct(tools, 'booking', '?date=2099-01-01');
  await capture('product-booking-empty');
}

async function captureCommission(tools: StorefrontTools): Promise<void> {
  const { page, capture } = tools;
  const fields = page.locator('textarea');
  await openProduct(tools, 'commission');
  await fields.nth(0).fill('Moon River, in the key of C.\n느린 왈츠로 부탁드려요.');
  await fields.nth(1).fill(' ');
  await pressBuyButton(page);
  await capture('brief-invalid-answer');
  await fields.nth(1).fill('Gymnopédie No. 1');
  await fields.nth(2).fill('Our tenth anniversary');
  // The page now has a question that the product does not.
  const lastQuestionId = page.locator('[name="questionId[]"]').last();
  await lastQuestionId.evaluate((input) => input.setAttribute('value', 'removed'));
  await pressBuyButton(page);
  await capture('brief-questions-changed');
  await pressBuyButton(page);
  await capturePayment(tools, 'commission');
}

async function capturePublicPages(tools: StorefrontTools): Promise<void> {
  const { seller, productIds, openPath, capture } = tools;
  await openPath(`/${seller.handle}/seller`);
  await capture('seller-details');
  for (const [name, productId] of Object.entries(productIds)) {
    await openPath(`/${seller.handle}/p/${productId}`);
    await capture(`product-${name}`);
  }
}

/** One visit, in this order: the scenes after the sign-up use its session. */
export const storefrontScenes = [
  capturePublicPages,
  captureSignUp,
  captureMembership,
  captureBooking,
  captureCommission,
];
