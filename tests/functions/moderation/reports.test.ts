import type { Product } from '@/domain/product';
import type { Caller } from '@/functions/src/actions/runAction';
import { getModerationCollections } from '@/functions/src/moderation/collections';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  askQuestion,
  getProductTarget,
  listReports,
  reportInquiry,
} from '@/tests/support/server/moderationFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { createImageContent, uploadFile } from '@/tests/support/server/uploadFactories';
import {
  createSeller,
  createStaff,
  createUser,
  type TestSeller,
  type TestUser,
} from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;
let buyer: TestUser;
let staff: TestUser;
let product: Product;
let inquiryId: string;

beforeEach(async () => {
  context.clock.setCurrentTime(new Date('2027-01-10T03:00:00Z'));
  [seller, buyer, staff] = await Promise.all([
    createSeller(context),
    createUser(context),
    createStaff(context),
  ]);
  product = await createProduct(context, seller, { type: 'membership', title: 'Club' });
  inquiryId = await askQuestion(context, buyer, product);
});

async function sendImage(): Promise<string> {
  const image = {
    purpose: 'message',
    fileName: 'a.jpg',
    content: await createImageContent(),
  } as const;
  const { storageKey } = await uploadFile(context, buyer, image);
  await askQuestion(context, buyer, product, { imageKey: storageKey });
  return storageKey;
}

function takeDownProduct(caller: Caller, reportId: string) {
  const input = { target: getProductTarget(product), reason: 'Scam', reportId };
  return callAction(context, caller, 'takeDownContent', input);
}

describe('a report of a thread', () => {
  test('names the seller, their page and the product', async () => {
    await reportInquiry(context, buyer, inquiryId);

    expect(await listReports(context, seller.userId)).toMatchObject([
      {
        status: 'open',
        handle: seller.handle,
        product: { title: 'Club' },
        reporter: { name: 'Jun Park' },
      },
    ]);
  });

  test('names no product when it is about the buyer', async () => {
    await reportInquiry(context, seller, inquiryId);

    expect(await listReports(context, buyer.userId)).toMatchObject([
      { handle: null, product: null },
    ]);
  });

  test('copies the last 20 messages, oldest first', async () => {
    const texts = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
    for (const text of texts) await askQuestion(context, buyer, product, { text });

    const reportId = await reportInquiry(context, seller, inquiryId);

    const evidence = await getModerationCollections(context.firestore)
      .reportEvidence.doc(reportId)
      .get();
    expect(evidence.data()?.messages.map(({ text }) => text)).toEqual(texts);
  });

  test('is stored once when the call is repeated', async () => {
    const reportId = await reportInquiry(context, buyer, inquiryId);

    await reportInquiry(context, buyer, inquiryId, { reportId });

    expect(await listReports(context, seller.userId)).toHaveLength(1);
  });

  test('is refused from a third user', async () => {
    await expect(reportInquiry(context, staff, inquiryId)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('is refused after five in a minute', async () => {
    for (let count = 0; count < 5; count += 1) await reportInquiry(context, buyer, inquiryId);

    await expect(reportInquiry(context, buyer, inquiryId)).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });

  test('opens its images to staff', async () => {
    const imageKey = await sendImage();
    const reportId = await reportInquiry(context, seller, inquiryId);

    const { url } = await callAction(context, staff, 'signEvidenceImage', { reportId, imageKey });

    expect((await fetch(url)).status).toBe(200);
  });

  test('does not open its images to the staff member whom it reports', async () => {
    const imageKey = await sendImage();
    const reportId = await reportInquiry(context, buyer, inquiryId);

    await expect(
      callAction(context, { ...seller, isStaff: true }, 'signEvidenceImage', {
        reportId,
        imageKey,
      }),
    ).rejects.toMatchObject({ code: 'own-case' });
  });

  test('does not open an image that was sent after it', async () => {
    const reportId = await reportInquiry(context, seller, inquiryId);
    const imageKey = await sendImage();

    await expect(
      callAction(context, staff, 'signEvidenceImage', { reportId, imageKey }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('a decision', () => {
  let reportId: string;

  beforeEach(async () => {
    reportId = await reportInquiry(context, buyer, inquiryId);
  });

  test('records who dismissed the report', async () => {
    await callAction(context, staff, 'dismissReport', { reportId });

    expect(await listReports(context, seller.userId)).toMatchObject([
      { status: 'dismissed', decision: { staffId: staff.userId } },
    ]);
  });

  test('closes the report with a takedown', async () => {
    await takeDownProduct(staff, reportId);

    expect(await listReports(context, seller.userId)).toMatchObject([{ status: 'taken_down' }]);
  });

  test('is refused once another one has closed the report', async () => {
    await callAction(context, staff, 'dismissReport', { reportId });

    await expect(takeDownProduct(staff, reportId)).rejects.toMatchObject({ code: 'report-closed' });
  });

  test('is refused from the staff member whom the report is about', async () => {
    await expect(
      callAction(context, { ...seller, isStaff: true }, 'dismissReport', { reportId }),
    ).rejects.toMatchObject({ code: 'own-case' });
  });
});
