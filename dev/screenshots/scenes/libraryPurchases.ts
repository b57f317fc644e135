import { getGracePeriodEnd } from '@/domain/membership';
import { createTranslator } from '@/i18n/createTranslator';

import { miraProducts } from '../../seed/miraProducts';
import type { Scene } from '../Scene';
import { scrollList, signInAsNewBuyer } from './librarySteps';

const DAY_MS = 86_400_000;
const { practiceClub, privateLesson, arrangement } = miraProducts;

function createPurchaseScene(suffix: string, appearance: Partial<Scene> = {}): Scene {
  const translate = createTranslator(appearance.language ?? 'en');
  return {
    ...appearance,
    name: `library-purchases${suffix}`,
    async run(tools) {
      const { page, press, waitForText } = tools;
      const capture = (name: string) => tools.capture(`library-${name}${suffix}`);
      const { membership } = await signInAsNewBuyer(tools, appearance.language);

      await press(new RegExp(`^${privateLesson.title}`));
      await capture('booking');
      await press(translate('common.back'));
      await scrollList(page, 2_000);
      await press(new RegExp(`^${arrangement.title}`));
      await capture('commission');
      await press(translate('common.back'));
      await scrollList(page, 2_000);
      await press(new RegExp(`^${practiceClub.title}`));
      await waitForText(/\.pdf$/);
      await capture('feed');
      await press(translate('purchase.cancel'));
      await capture('feed-cancel');
      await press(translate('purchase.keep'));

      const nextChargeAt = new Date(Date.now() - DAY_MS);
      const renewal = { nextChargeAt, priceKrw: 9_900, hasFailed: true };
      await membership.update({ renewal, activeUntil: getGracePeriodEnd(nextChargeAt) });
      await waitForText(translate('purchase.retrying'));
      await page.context().setOffline(true);
      await capture('feed-declined-offline');
      await page.context().setOffline(false);
      await membership.update({ activeUntil: nextChargeAt });
      await waitForText(translate('purchase.unconfirmedDetail'));
      await capture('feed-renewal-pending');
      await membership.update({ renewal: null, activeUntil: getGracePeriodEnd(nextChargeAt) });
      await waitForText(translate('purchase.cancelled'));
      await scrollList(page, 150);
      await capture('feed-cancelled');
      await scrollList(page, -2_000);
      await membership.update({ activeUntil: nextChargeAt });
      await waitForText(translate('purchase.locked'));
      await capture('feed-expired');
    },
  };
}

export const purchaseScenes = [
  createPurchaseScene(''),
  createPurchaseScene('-dark-korean-320', { colorScheme: 'dark', language: 'ko', width: 320 }),
];
