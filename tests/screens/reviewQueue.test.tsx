import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import {
  createPendingProduct,
  createSeller,
  expectStoredProduct,
} from '../support/app/productScreens';

async function launchQueue() {
  const [seller, staff] = await Promise.all([createSeller(), server.createStaff()]);
  const product = await createPendingProduct(seller);
  const phone = createTestPhone();
  await phone.launchApp({ user: staff, url: '/review' });
  const row = await screen.findByRole('button', { name: new RegExp(product.title) });
  return { seller, product, phone, row };
}

async function launchReview() {
  const queue = await launchQueue();
  await userEvent.press(queue.row);
  await screen.findByRole('heading', { name: queue.product.title });
  return queue;
}

describe('the queue', () => {
  test('is not shown to an account without the staff role', async () => {
    await createTestPhone().launchApp({ user: await server.createUser(), url: '/review' });

    expect(await screen.findByText("There's nothing here")).toBeOnTheScreen();
  });

  test('shows the seller, the price and the waiting time', async () => {
    const { seller, row } = await launchQueue();

    expect(row).toHaveTextContent(new RegExp(`@${seller.handle}.*New.*₩20,000.*Waiting \\d+ days`));
  });

  test('lists the oldest submission first', async () => {
    const seller = await createSeller();
    await createPendingProduct(seller, 1_000);
    const olderProduct = await createPendingProduct(seller, 0);

    await createTestPhone().launchApp({ user: await server.createStaff(), url: '/review' });

    const [firstRow] = await screen.findAllByRole('button', { name: new RegExp(seller.handle) });
    expect(firstRow).toHaveTextContent(new RegExp(olderProduct.title));
  });

  test('approves a product from its row', async () => {
    const { seller, row } = await launchQueue();
    const buttons = screen.getAllByRole('button');
    const [, , approveButton] = buttons.slice(buttons.indexOf(row));

    await userEvent.press(approveButton!);

    await expectStoredProduct(seller, { status: 'approved' });
  });
});

describe('a product under review', () => {
  test('leaves the queue once it is approved', async () => {
    const { product } = await launchReview();

    await pressControl('Approve');

    await screen.findByRole('heading', { name: 'Review Queue' });
    await waitFor(() => expect(screen.queryByText(product.title)).not.toBeOnTheScreen());
  });

  test('opens its file', async () => {
    const { phone } = await launchReview();

    await pressControl(/score\.pdf/);

    await waitFor(() =>
      expect(phone.webView.getPostedMessages('pdf-viewer')[0]).toMatchObject({ type: 'open' }),
    );
  });

  test('needs a reason to be rejected', async () => {
    await launchReview();
    await pressControl('Reject');

    await pressControl('Reject product');

    expect(await screen.findByText('Tell the creator what to fix.')).toBeOnTheScreen();
  });

  test('keeps a typed reason when the sheet is closed', async () => {
    await launchReview();
    await pressControl('Reject');
    await fillField('Reason', 'Page 3 is blank');

    await pressControl('Cancel');
    await pressControl('Reject');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Page 3 is blank');
  });

  test.each([{ priceKrw: 90_000 }, { descriptionHtml: '<p>Something else.</p>' }])(
    'cannot be approved unseen after the change %j',
    async (changes) => {
      const { product } = await launchReview();

      await act(() => server.editProduct(product, changes));

      expect(await screen.findByText(/has changed this product/)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
    },
  );

  test('can be approved in its new revision after Review again', async () => {
    const { seller, product } = await launchReview();
    await act(() => server.editProduct(product, { priceKrw: 90_000 }));

    await pressControl('Review again');
    await pressControl('Approve');

    await expectStoredProduct(seller, { status: 'approved', revision: 2 });
  });

  test('cannot be decided offline', async () => {
    const { phone } = await launchReview();

    phone.setOnline(false);

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
    expect(screen.getByText(/Approving and rejecting need a connection/)).toBeOnTheScreen();
  });

  test('cannot be decided by its owner', async () => {
    const seller = await createSeller({ isStaff: true });
    const product = await createPendingProduct(seller);

    await createTestPhone().launchApp({ user: seller, url: `/review/${product.id}` });

    expect(await screen.findByText(/Another staff member has to review/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
  });
});
