import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

async function createThread() {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const product = await server.createProduct(seller, { type: 'membership', title: 'Club' });
  const inquiryId = await server.askQuestion(buyer, product, { text: 'Why pay by transfer?' });
  return { seller, buyer, product, inquiryId };
}

async function launchReport() {
  const { buyer, product, inquiryId } = await createThread();
  const reportId = await server.reportInquiry(buyer, inquiryId);
  await createTestPhone().launchApp({
    user: await server.createStaff(),
    url: `/reports/${reportId}`,
  });
  return { product };
}

async function launchReportSheet() {
  const { seller, buyer, inquiryId } = await createThread();
  await createTestPhone().launchApp({ user: buyer, url: `/inquiries/${inquiryId}` });
  await screen.findByText('Why pay by transfer?');
  await pressControl('Conversation options');
  await pressControl(/Report/);
  await fillField('Details', 'Asked for a transfer');
  return { seller };
}

test('a buyer reports a thread', async () => {
  const { seller } = await launchReportSheet();

  await userEvent.press(screen.getByRole('radio', { name: 'Scam or fraud' }));
  await pressControl('Send report');

  await screen.findByText(/Report sent/);
  expect(await server.listReports(seller.userId)).toMatchObject([
    { category: 'fraud', details: 'Asked for a transfer' },
  ]);
});

test('a press beside the sheet asks before it discards text', async () => {
  await launchReportSheet();

  await pressControl('Close');

  expect(await screen.findByText('Discard what you wrote?')).toBeOnTheScreen();
});

test('a report shows staff the messages of its thread', async () => {
  await launchReport();

  expect(await screen.findByText('Why pay by transfer?')).toBeOnTheScreen();
});

test('staff take down the product of a report', async () => {
  const { product } = await launchReport();

  await pressControl('Take down');
  await fillField('Reason', 'Payment outside Madang');
  await pressControl('Take down product');

  await screen.findByText('Taken down: Club');
  expect(await server.getProduct(product.id)).toMatchObject({
    takedownReason: 'Payment outside Madang',
  });
});

test('staff take down a page by its handle', async () => {
  const [seller, staff] = await Promise.all([server.createSeller(), server.createStaff()]);
  await createTestPhone().launchApp({ user: staff, url: '/takedowns' });

  await userEvent.press(
    (await screen.findAllByRole('button', { name: 'Take down by address' }))[0]!,
  );
  await fillField('Address', `@${seller.handle}`);
  await pressControl('Find');
  await fillField('Reason', 'Scam links');
  await pressControl('Take down page');

  await screen.findByText('Taken down: Mira Kim');
  expect(await server.getPage(seller.userId)).toMatchObject({ takedownReason: 'Scam links' });
});

test('a creator sees the reason of a takedown instead of Resubmit', async () => {
  const { seller, product } = await createThread();
  await server.takeDownContent({ ownerId: seller.userId, productId: product.id });

  await createTestPhone().launchApp({ user: seller, url: `/products/${product.id}` });

  expect(await screen.findByText('Reason: Copied score')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resubmit' })).not.toBeOnTheScreen();
});

test('the staff entry follows the role without a new sign-in', async () => {
  const [user, staff] = await Promise.all([server.createUser(), server.createStaff()]);
  const input = { email: user.email };
  await createTestPhone().launchApp({ user, url: '/sell' });
  await screen.findByRole('button', { name: 'Start selling' });

  await act(() => server.callAction(server.context, staff, 'addStaffMember', input));
  await screen.findByText('Staff tools');
  await act(() => server.callAction(server.context, staff, 'removeStaffMember', input));

  await waitFor(() => expect(screen.queryByText('Staff tools')).not.toBeOnTheScreen());
});
