import { screen } from '@testing-library/react-native';

import { getSettlementPeriod } from '@/domain/dates';

import { createTestPhone } from '../support/app/createTestPhone';
import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

/** Sells a lecture at ₩20,000, and refunds the order on the seller's phone. */
async function refundLecture() {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const lecture = await server.createProduct(seller, { type: 'lecture', title: 'Jazz piano' });
  const orderId = await server.purchaseProduct({ buyerId: buyer.userId, productId: lecture.id });
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: `/orders/${orderId}` });

  await pressControl('Refund');
  await pressControl('Refund ₩20,000');
  await screen.findByText('Refunded');
  return { seller, buyer, phone };
}

test("check 9: the buyer's Library no longer lists a refunded lecture", async () => {
  const { buyer } = await refundLecture();

  await createTestPhone().launchApp({ user: buyer, url: '/library' });

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  expect(screen.queryByText('Jazz piano')).not.toBeOnTheScreen();
});

test('check 9: the next settlement shows the refund amount', async () => {
  const { seller, phone } = await refundLecture();
  const period = getSettlementPeriod(new Date());

  await server.closeSettlement({ sellerId: seller.userId, period });
  await phone.launchApp({ url: '/settlements' });

  expect(await screen.findByRole('button', { name: 'Refunds' })).toHaveTextContent(
    /Refunds−₩20,000/,
  );
});
