import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createTestPhone, type TestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

async function createPurchase() {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const product = await server.createProduct(seller, { title: 'Spring Etudes' });
  await server.purchaseProduct({ buyerId: buyer.userId, productId: product.id });
  return { seller, buyer, product };
}

async function launchLibrary() {
  const purchase = await createPurchase();
  const phone = createTestPhone();
  await phone.launchApp({ user: purchase.buyer });
  return { ...purchase, phone };
}

/** Opens the purchase, and waits until the app has told the viewer document to open its file. */
async function openPurchase({ webView }: TestPhone) {
  const messageCount = webView.getPostedMessages('pdf-viewer').length;
  await pressControl(/^Spring Etudes/);
  await waitFor(() =>
    expect(webView.getPostedMessages('pdf-viewer')[messageCount]).toMatchObject({ type: 'open' }),
  );
}

describe('the list', () => {
  test('is empty for a new account', async () => {
    await createTestPhone().launchApp({ user: await server.createUser() });

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('shows a new purchase under its type without a refresh', async () => {
    const { seller, buyer } = await launchLibrary();
    await screen.findByText('1 purchase');

    await act(async () => {
      const product = await server.createProduct(seller, { title: 'Autumn Waltz' });
      await server.purchaseProduct({ buyerId: buyer.userId, productId: product.id });
    });

    expect(await screen.findByRole('button', { name: /^Autumn Waltz/ })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'PDFs' })).toBeOnTheScreen();
  });

  test('shows a refresh until the server answers', async () => {
    await launchLibrary();
    await screen.findByText('1 purchase');
    const getControl = () => screen.UNSAFE_getByType(RefreshControl);

    fireEvent(getControl(), 'refresh');

    expect(getControl().props).toMatchObject({ refreshing: true });
    await waitFor(() => expect(getControl().props).toMatchObject({ refreshing: false }));
  });

  test('says that a search has no match', async () => {
    await launchLibrary();
    await pressControl('Search');

    await fillField('Title or creator', 'waltz');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('marks a purchase as Offline once it is downloaded', async () => {
    const { phone } = await launchLibrary();
    await screen.findByLabelText('Download Spring Etudes');
    await openPurchase(phone);

    await pressControl('Back');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('gives the document the requested bytes of the purchased file', async () => {
    const { phone } = await launchLibrary();
    await openPurchase(phone);

    phone.webView.sendMessage('pdf-viewer', { type: 'range-requested', offset: 1, length: 3 });

    const expectedMessage = { type: 'provide-range', base64: btoa('PDF') };
    await waitFor(() =>
      expect(phone.webView.getPostedMessages('pdf-viewer')).toContainEqual(expectedMessage),
    );
  });

  test('returns to the current page after the WebView restarts', async () => {
    const { phone } = await launchLibrary();
    await openPurchase(phone);
    phone.webView.sendMessage('pdf-viewer', { type: 'page-changed', pageNumber: 1, pageCount: 8 });
    phone.webView.sendMessage('pdf-viewer', { type: 'page-changed', pageNumber: 3, pageCount: 8 });
    await screen.findByText('3 / 8');

    phone.webView.sendMessage('pdf-viewer', { type: 'ready' });

    expect(phone.webView.getPostedMessages('pdf-viewer').at(-1)).toMatchObject({
      type: 'open',
      pageNumber: 3,
    });
  });

  test('passes a typed password to the document', async () => {
    const { phone } = await launchLibrary();
    await openPurchase(phone);
    phone.webView.sendMessage('pdf-viewer', { type: 'password-requested', isRetry: false });

    await fillField('PDF password', '아리랑');
    await pressControl('Open');

    expect(phone.webView.getPostedMessages('pdf-viewer').at(-1)).toEqual({
      type: 'submit-password',
      password: '아리랑',
    });
  });

  test('says that a damaged file cannot be opened', async () => {
    const { phone } = await launchLibrary();
    await openPurchase(phone);

    phone.webView.sendMessage('pdf-viewer', { type: 'failed', reason: 'Invalid PDF structure.' });

    expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
  });

  test('stays open when one page fails to render', async () => {
    const { phone } = await launchLibrary();
    await openPurchase(phone);

    phone.webView.sendMessage('pdf-viewer', { type: 'page-failed', reason: 'Bad page stream.' });

    expect(screen.queryByText("This file can't be opened")).not.toBeOnTheScreen();
  });

  test('stops reopening a file whose process is terminated repeatedly', async () => {
    const { phone } = await launchLibrary();
    await openPurchase(phone);

    for (let count = 0; count < 4; count++)
      phone.webView.sendMessage('pdf-viewer', { type: 'ready' });

    expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
  });

  test('offers Retry after a failed download', async () => {
    const { phone } = await launchLibrary();
    const downloadFile = jest.spyOn(phone.fileStorage, 'downloadFile');
    downloadFile.mockRejectedValue(new Error('The connection was lost.'));
    await pressControl(/^Spring Etudes/);
    await screen.findByText("Couldn't load this");
    downloadFile.mockRestore();

    await pressControl('Retry');

    expect(await screen.findByLabelText(/\.pdf$/)).toBeOnTheScreen();
  });

  test('lists the files once staff approve a version with a second file', async () => {
    const { seller, product } = await launchLibrary();
    await pressControl(/^Spring Etudes/);

    await act(async () => {
      const { assets } = await server.createProduct(seller, { status: 'draft' });
      const { revision } = await server.editProduct(product, {
        assets: [...product.assets, ...assets],
      });
      const staff = await server.createStaff();
      await server.callAction(server.context, staff, 'approveProduct', {
        productId: product.id,
        revision,
      });
    });

    expect(await screen.findByText('2 files')).toBeOnTheScreen();
  });

  test('says that a purchase is not downloaded when it is first opened offline', async () => {
    const { phone } = await launchLibrary();
    await screen.findByText('1 purchase');
    phone.setOnline(false);

    await pressControl(/^Spring Etudes/);

    expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
  });
});
