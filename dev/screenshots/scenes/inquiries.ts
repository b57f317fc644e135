import { getInquiryId } from '@/domain/inquiry';
import { getCollections } from '@/functions/src/firestore/collections';
import { closeInquiries } from '@/functions/src/inquiries/closeInquiries';
import { callAction } from '@/tests/support/server/callAction';
import { createInquiryParties, sendMessage } from '@/tests/support/server/inquiryFactories';
import { uploadFile } from '@/tests/support/server/uploadFactories';
import { createUser } from '@/tests/support/server/userFactories';

import { accounts } from '../../seed/accounts';
import { portrait } from '../../seed/art/portrait';
import { renderJpeg } from '../../seed/art/svg';
import { createPreviewFile } from '../../seed/files/seedFiles';
import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

/** Creates a seller with two threads, of which Jiwoo's has an image, a link and two days. */
async function createConversation() {
  const context = createSceneContext();
  const parties = await createInquiryParties(context);
  const { seller, buyer, productId, inquiryId } = parties;
  const content = await createPreviewFile('Autumn waltz', 0).createContent();
  const image = await uploadFile(context, buyer, {
    purpose: 'message',
    fileName: 'a.png',
    content,
  });
  const otherBuyer = await createUser(context, { displayName: '김서연 (서연이네 피아노 교습소)' });

  context.clock.setCurrentTime(new Date(Date.now() - 24 * 60 * 60_000));
  const otherId = getInquiryId({ buyerId: otherBuyer.userId, sellerId: seller.userId, productId });
  await sendMessage(context, otherBuyer, otherId, { text: '학원 발표회에서 연주해도 될까요?' });
  const text = 'Is the left hand in bar 12 a tenth? I can’t reach it.';
  await sendMessage(context, buyer, inquiryId, { text, imageKey: image.storageKey });
  context.clock.setCurrentTime(new Date());
  await sendMessage(context, seller, inquiryId, { text: 'It is! See https://example.com/bar-12' });
  await sendMessage(context, buyer, inquiryId, { text: '감사합니다! 해볼게요.' });
  return { context, ...parties };
}

async function attachPhoto({ page, press }: SceneTools) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Attach a photo')]);
  const buffer = await renderJpeg(portrait);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove the photo' }).waitFor();
}

export const inquiryScenes: Scene[] = [
  {
    name: 'inquiries-seller',
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      const { context, seller, buyer, inquiryId } = await createConversation();
      await signInToSell(tools, seller);
      await waitForText('3 unread messages');
      await capture('sell-unread-inquiries');
      await press(/Inquiries.*unread/);
      await waitForText('Jiwoo');
      await capture('inquiries');
      await press(/Jiwoo.*Autumn waltz.*감사합니다/);
      await press('Open the photo');
      await capture('inquiry-photo');
      await press('Close');
      await capture('inquiry-thread');
      await press('Conversation options');
      await capture('inquiry-menu');
      await press(/Block/);
      await capture('inquiry-block');
      await press('Cancel');

      await page.context().setOffline(true);
      await fill('Write a reply', 'I’ll add an easier version tonight.');
      await press('Send');
      await capture('inquiry-offline');
      await attachPhoto(tools);
      await fill('Write a reply', 'This is how I hold my hand.\nKeep the wrist loose.');
      await capture('inquiry-draft');
      await press('Send');
      await callAction(context, buyer, 'setUserBlocked', { inquiryId, isBlocked: true });
      await page.context().setOffline(false);
      await waitForText(/Not sent/);
      await capture('inquiry-refused');
    },
  },
  {
    name: 'inquiries-korean-dark',
    language: 'ko',
    colorScheme: 'dark',
    width: 320,
    async run(tools) {
      const { capture, press, waitForText } = tools;
      const { context, seller, buyer } = await createConversation();
      await signInToSell(tools, seller, 'ko');
      await press(/문의.*안 읽은/);
      await waitForText('Jiwoo');
      await capture('inquiries-korean-dark-320');
      await press(/김서연/);
      await press('대화 옵션');
      await press(/차단/);
      await press('차단');
      await waitForText(/차단한 사용자/);
      await capture('inquiry-blocked-korean-dark-320');
      await press('뒤로');
      await press(/Jiwoo.*감사합니다/);
      await capture('inquiry-thread-korean-dark-320');
      await getCollections(context.firestore)
        .users.doc(buyer.userId)
        .update({ deletedAt: new Date() });
      await closeInquiries(context.firestore, buyer.userId);
      await waitForText(/답장할 수 없어요/);
      await capture('inquiry-closed-korean-dark-320');
    },
  },
  {
    name: 'inquiries-buyer',
    async run(tools) {
      const { capture, press, waitForText } = tools;
      const { buyer } = await createInquiryParties(createSceneContext());
      await signInToSell(tools, buyer);
      await press(/Library/, 'tab');
      await press(/My Inquiries/);
      await waitForText('No inquiries yet');
      await capture('my-inquiries-empty');
      await press('Open Library');
      await press(/^Autumn waltz/);
      await press('Contact creator');
      await waitForText('Start the conversation');
      await capture('inquiry-new');
    },
  },
  {
    name: 'inquiries-seeded',
    login: accounts.buyer,
    async run({ capture, press, waitForText }) {
      await waitForText(/purchases/);
      await capture('library-unread-inquiry');
      await press(/My Inquiries/);
      await waitForText(/I recorded that bar/);
      await capture('my-inquiries');
    },
  },
];
