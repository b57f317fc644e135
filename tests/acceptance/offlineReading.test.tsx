import { screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

test('a downloaded PDF opens after a cold start in airplane mode', async () => {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const product = await server.createProduct(seller, { title: 'Spring Etudes' });
  await server.purchaseProduct({ buyerId: buyer.userId, productId: product.id });
  const phone = createTestPhone();
  await phone.launchApp({ user: buyer });
  await pressControl('Download Spring Etudes');
  await screen.findByText('Offline');
  await phone.waitUntilCached('assetKeys');
  phone.setOnline(false);
  await phone.launchApp();

  await pressControl(/^Spring Etudes/);

  // The WebView is a fake here. tests/browser checks the page that the document draws from a file.
  const { webView } = phone;
  await waitFor(() =>
    expect(webView.getPostedMessages('pdf-viewer')).toMatchObject([{ type: 'open' }]),
  );
  const { length } = server.PDF_CONTENT;
  webView.sendMessage('pdf-viewer', { type: 'range-requested', offset: 0, length });
  const expectedMessage = { type: 'provide-range', base64: server.PDF_CONTENT.toString('base64') };
  await waitFor(() =>
    expect(webView.getPostedMessages('pdf-viewer')).toContainEqual(expectedMessage),
  );
});
