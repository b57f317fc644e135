import { randomUUID } from 'node:crypto';

import { getInquiryId } from '@/domain/inquiry';
import type { ServerContext } from '@/functions/src/context';

import { accounts, otherBuyers, type SeedUser } from './accounts';
import { hanaLullabies } from './creators';
import { createPreviewFile, type SeedFile } from './files/seedFiles';
import { miraProducts } from './miraProducts';
import { backdateContext, runActionAs } from './seedContext';
import type { SeedProduct } from './SeedCreator';
import { uploadFiles } from './uploadFile';

type SeedMessage = [daysAgo: number, sender: SeedUser, text: string, image?: SeedFile];

interface SeedInquiry {
  buyer: SeedUser;
  seller: SeedUser;
  product: SeedProduct;
  messages: SeedMessage[];
}

const { mira, hana, buyer } = accounts;
const { seoyeon, daniel, emma } = otherBuyers;
const scorePhoto: SeedFile = { ...createPreviewFile('Seoul after dark', 0), purpose: 'message' };

const inquiries: SeedInquiry[] = [
  {
    buyer,
    seller: mira,
    product: miraProducts.seoulAfterDark,
    messages: [
      [1.1, buyer, 'Is the left hand in bar 12 a tenth? I can’t reach it.', scorePhoto],
      [1.09, mira, 'It is! Roll it from the bottom, or leave out the top note.'],
      [0.03, buyer, '감사합니다! 해볼게요.'],
      [0.02, mira, 'I recorded that bar slowly for you: https://example.com/bar-12'],
    ],
  },
  {
    buyer,
    seller: hana,
    product: hanaLullabies,
    messages: [
      [6.2, buyer, '초보자도 칠 수 있는 곡이 몇 곡쯤 있을까요?'],
      [6.1, hana, '앞의 다섯 곡은 바이엘 정도면 충분해요.'],
      [6.05, buyer, '감사합니다. 첫 곡부터 해볼게요!'],
    ],
  },
  {
    buyer: seoyeon,
    seller: mira,
    product: miraProducts.fridayScores,
    messages: [
      [0.05, seoyeon, '악보 잘 받았어요!'],
      [0.04, seoyeon, '혹시 학원 발표회에서 연주해도 될까요?'],
    ],
  },
  {
    buyer: daniel,
    seller: mira,
    product: miraProducts.jazzPiano,
    messages: [
      [3.3, daniel, 'Which lesson covers the ii–V–I in minor keys?'],
      [3.2, mira, 'Lesson 4. Take it slowly, one key a day.'],
    ],
  },
  {
    buyer: emma,
    seller: mira,
    product: miraProducts.privateLesson,
    messages: [[1.4, emma, 'Could the lesson be in English? I’m in Lyon, so evenings work best.']],
  },
];

/** Each sender has read the thread before writing, so only the last messages are unread. */
async function seedInquiry(context: ServerContext, inquiry: SeedInquiry): Promise<void> {
  const inquiryId = getInquiryId({
    buyerId: inquiry.buyer.userId,
    sellerId: inquiry.seller.userId,
    productId: inquiry.product.productId,
  });

  for (const [index, [daysAgo, sender, text, image]] of inquiry.messages.entries()) {
    const pastContext = backdateContext(context, daysAgo);
    const seenCount = inquiry.messages.slice(0, index).filter(([, user]) => user !== sender).length;
    if (seenCount > 0) {
      await runActionAs(pastContext, sender, 'markInquiryRead', { inquiryId, seenCount });
    }
    const [file] = await uploadFiles(pastContext, sender, image && [image]);
    const message = {
      inquiryId,
      messageId: randomUUID(),
      text,
      imageKey: file?.storageKey ?? null,
    };
    await runActionAs(pastContext, sender, 'sendMessage', message);
  }
}

export async function seedInquiries(context: ServerContext): Promise<void> {
  await Promise.all(inquiries.map((inquiry) => seedInquiry(context, inquiry)));
}
