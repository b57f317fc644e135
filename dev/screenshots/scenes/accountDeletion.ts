import type { Page } from 'playwright-core';

import { purchaseInFakeStore } from '@/dev/fakes/billing/server/purchaseInFakeStore';
import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { ACCOUNT_DELETION_PATH } from '@/domain/storefrontUrls';
import { createTranslator } from '@/i18n/createTranslator';
import { createProduct } from '@/tests/support/server/productFactories';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { createSeller, createUser, type TestUser } from '@/tests/support/server/userFactories';

import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

/** A creator with a plan and ad credit. A blocked one has also sold and bought. */
async function createCreator({ isBlocked }: { isBlocked: boolean }) {
  const context = createSceneContext();
  const creator = await createSeller(context, { email: `mira.${Date.now() % 1e6}@example.com` });
  await purchaseInFakeStore(context, creator.userId, 'basic_monthly');
  await purchaseInFakeStore(context, creator.userId, 'ad_credit_30000');
  if (!isBlocked) return creator;

  const [buyer, teacher] = await Promise.all([createUser(context), createSeller(context)]);
  const [commission, booking, membership] = await Promise.all([
    createProduct(context, creator, { type: 'commission', title: 'Your song, arranged for piano' }),
    createProduct(context, teacher, { type: 'booking', title: 'Watercolour lesson, 60 minutes' }),
    createProduct(context, creator, { type: 'membership' }),
  ]);
  const slotId = (await listSlots(context, booking.id))[0]?.id;
  const answers = { song: 'Moon River' };
  await purchaseProduct(context, { buyerId: buyer.userId, productId: commission.id, answers });
  await purchaseProduct(context, { buyerId: creator.userId, productId: booking.id, slotId });
  await purchaseProduct(context, { buyerId: buyer.userId, productId: membership.id });
  return creator;
}

async function openDeletion(tools: SceneTools, user: TestUser, language: Scene['language'] = 'en') {
  const translate = createTranslator(language);
  await signInToSell(tools, user, language);
  await tools.press(translate('settings.title'));
  await tools.press(new RegExp(translate('settings.deleteAccount')));
  await tools.waitForText(translate('accountDeletion.consequences'));
}

async function submitWebPassword(page: Page, password: string) {
  await page.fill('[name=password]', password);
  await Promise.all([page.waitForEvent('load'), page.press('[name=password]', 'Enter')]);
}

async function openWebDeletion({ page }: SceneTools, { email, password }: TestUser) {
  await page.goto(`${createSceneContext().storefront.baseUrl}${ACCOUNT_DELETION_PATH}`);
  await page.fill('[name=email]', email);
  await submitWebPassword(page, password);
}

export const accountDeletionScenes: Scene[] = [
  {
    name: 'deletion',
    run: async (tools) => {
      const { capture, fill, page, press, waitForText } = tools;
      const creator = await createCreator({ isBlocked: false });
      await openDeletion(tools, creator);
      await capture('deletion');
      await page.context().setOffline(true);
      await waitForText(/needs a connection/);
      await capture('deletion-offline');
      await page.context().setOffline(false);
      await press('Delete account');
      await fill('Password', 'wrong-password');
      await press('Delete permanently');
      await waitForText('Wrong password.');
      await capture('deletion-wrong-password');
      await fill('Password', creator.password);
      await press('Delete permanently');
      await waitForText('Your account has been deleted');
      await capture('deletion-done');
    },
  },
  {
    name: 'deletion-apple',
    colorScheme: 'dark',
    run: async ({ capture, press, waitForText }) => {
      await press('Sign in with Apple');
      await press('Settings');
      await press(/Delete account/);
      await waitForText('What happens');
      await capture('deletion-buyer-dark');
      await press('Delete account');
      await capture('deletion-apple');
    },
  },
  ...(['en', 'ko'] as const).map((language): Scene => ({
    name: `deletion-blocked-${language}`,
    language,
    ...(language === 'ko' && { colorScheme: 'dark', width: 320 }),
    run: async (tools) => {
      const creator = await createCreator({ isBlocked: true });
      await openDeletion(tools, creator, language);
      // The fake gateway delivers the pushes of the scene's sales as toasts.
      await tools.page.reload();
      await tools.waitForText(createTranslator(language)('accountDeletion.blockedTitle'));
      await tools.capture(`deletion-blocked-${language}`);
      await tools.press(createTranslator(language)('accountDeletion.stopRenewals'));
      await tools.capture(`deletion-stop-renewals-${language}`);
      await openWebDeletion(tools, creator);
      await tools.page.setViewportSize({ width: language === 'ko' ? 320 : 390, height: 1_500 });
      await tools.capture(`deletion-web-blocked-${language}`);
    },
  })),
  {
    name: 'deletion-web',
    run: async (tools) => {
      const { capture, page } = tools;
      const buyer = await createUser(createSceneContext(), {
        email: `jun.${Date.now() % 1e6}@example.com`,
      });
      await openWebDeletion(tools, buyer);
      await submitWebPassword(page, 'wrong-password');
      await capture('deletion-web-wrong-password');
      await submitWebPassword(page, buyer.password);
      await capture('deletion-web-done');
    },
  },
];
