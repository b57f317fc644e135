import { createTranslator } from '@/i18n/createTranslator';
import { callAction } from '@/tests/support/server/callAction';
import {
  askQuestion,
  getPageTarget,
  getProductTarget,
  reportInquiry,
  takeDownContent,
} from '@/tests/support/server/moderationFactories';
import { createImageContent, uploadFile } from '@/tests/support/server/uploadFactories';

import { createCase, REASON } from './moderationCase';
import { accounts } from '../../seed/accounts';
import type { Scene } from '../Scene';
import { signInToSell } from '../sceneAccounts';

function createStaffScene(suffix: string, appearance: Partial<Scene> = {}): Scene {
  const translate = createTranslator(appearance.language ?? 'en');
  return {
    ...appearance,
    name: `moderation-staff${suffix}`,
    login: accounts.staff,
    async run({ page, capture, press, fill, waitForText }) {
      const { context, seller, buyer, product, inquiryId } = await createCase();
      const image = {
        purpose: 'message',
        fileName: 'a.jpg',
        content: await createImageContent(),
      } as const;
      const { storageKey: imageKey } = await uploadFile(context, buyer, image);
      await askQuestion(context, buyer, product, { text: '', imageKey });
      const details = `${seller.handle} asked me to pay by bank transfer.`;
      await reportInquiry(context, buyer, inquiryId, { details });

      await press(new RegExp(translate('common.sellTab')), 'tab');
      await press(new RegExp(translate('staff.title')));
      await waitForText(translate('staff.queueWaiting'));
      await capture(`moderation-hub${suffix}`);
      await press(new RegExp(`\\d.*${translate('staff.reports')}`));
      await waitForText(details);
      await capture(`moderation-reports${suffix}`);
      await press(new RegExp(details));
      await waitForText('Is there an easier version?');
      await capture(`moderation-report${suffix}`);
      await page.getByText(translate('staff.openPage')).scrollIntoViewIfNeeded();
      await capture(`moderation-report-end${suffix}`);
      await press(translate('staff.dismiss'));
      await capture(`moderation-dismiss${suffix}`);
      await press(translate('common.cancel'));
      await press(translate('staff.takeDown'));
      await fill(translate('staff.reason'), REASON);
      await capture(`moderation-takedown${suffix}`);
      await press(translate('staff.productConfirmation'));
      await waitForText(translate('staff.oldestFirst'));
      await press(translate('staff.dismissed'), 'tab');
      await capture(`moderation-reports-filtered${suffix}`);
      await press(translate('common.back'));

      await press(new RegExp(translate('staff.takedownsDetail')));
      await waitForText(seller.handle);
      await capture(`moderation-takedowns${suffix}`);
      await press(translate('staff.takeDownByAddress'));
      await fill(translate('staff.address'), 'nobody.here');
      await press(translate('staff.find'));
      await waitForText(translate('errors.address-unknown'));
      await capture(`moderation-address${suffix}`);
      await press(translate('common.cancel'));
      await page
        .getByRole('button', { name: translate('staff.restore'), exact: true })
        .first()
        .click();
      await capture(`moderation-restore${suffix}`);
      await press(translate('common.cancel'));
      await press(translate('common.back'));

      await press(new RegExp(translate('staff.membersDetail')));
      await press(translate('staff.addMember'));
      await fill(translate('staff.email'), buyer.email);
      await capture(`moderation-add-member${suffix}`);
      await press(translate('staff.confirmAdd'));
      await waitForText('Jiwoo Han');
      await capture(`moderation-members${suffix}`);
      await callAction(context, accounts.staff, 'removeStaffMember', { email: buyer.email });
      await callAction(context, accounts.staff, 'restoreContent', {
        target: getProductTarget(product),
      });
    },
  };
}

export const moderationScenes: Scene[] = [
  createStaffScene(''),
  createStaffScene('-dark-korean-320', { colorScheme: 'dark', language: 'ko', width: 320 }),
  {
    name: 'moderation-creator',
    async run(tools) {
      const { capture, press, waitForText } = tools;
      const { context, seller, product } = await createCase();
      await takeDownContent(context, getProductTarget(product), REASON);
      await takeDownContent(
        context,
        getPageTarget(product),
        'Buyers were asked to pay outside Madang.',
      );

      await signInToSell(tools, seller);
      await waitForText('Madang took your page down');
      await capture('moderation-creator-sell');
      await press('Edit page');
      await waitForText(product.title);
      await capture('moderation-creator-editor');
      await press('Back');
      await press(/^Products/);
      await waitForText(REASON);
      await capture('moderation-creator-products');
      await press(new RegExp(product.title));
      await capture('moderation-creator-product');
    },
  },
  {
    name: 'moderation-report-sheet',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      const { buyer, inquiryId } = await createCase();
      await signInToSell(tools, buyer);
      await page.goto(new URL(`/inquiries/${inquiryId}`, page.url()).href);
      await waitForText('Is there an easier version?');
      await press('Conversation options');
      await press(/^Report/);
      await press('Send report');
      await capture('moderation-report-sheet');
    },
  },
];
