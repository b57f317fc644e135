import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import Svg from 'react-native-svg';

import { getStorefrontUrl, LOOPBACK_HOST } from '@/dev/addresses';
import type { FileSharer } from '@/services/FileSharer';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

describe('Share', () => {
  const PNG_CONTENT = new Uint8Array([0x89, 0x50, 0x4e, 0x47]);

  async function openShareSheet(
    phone = createTestPhone(),
    fileSharer: FileSharer = phone.fileSharer,
  ) {
    const seller = await server.createSeller();
    await phone.launchApp({ user: seller, url: '/sell', services: { fileSharer } });
    await pressControl('Share');
    // The export is native code, which Jest does not have.
    const card = await screen.findByRole('img', { name: /^QR code for/ });
    card.findByType(Svg).instance.toDataURL = (callback: (base64: string) => void) =>
      callback(Buffer.from(PNG_CONTENT).toString('base64'));
    return seller;
  }

  test('Copy puts the full address on the clipboard', async () => {
    const { handle } = await openShareSheet();

    await pressControl('Copy');

    await screen.findByRole('button', { name: 'Copied' });
    expect(setStringAsync).toHaveBeenCalledWith(`${getStorefrontUrl(LOOPBACK_HOST)}/${handle}`);
  });

  test('Save image saves the card as a PNG named after the handle', async () => {
    const phone = createTestPhone();
    const { handle } = await openShareSheet(phone);

    await pressControl('Save image');

    await screen.findByText('QR code saved');
    expect(phone.fileSharer.saveFile).toHaveBeenCalledWith({
      fileName: `${handle}-qr.png`,
      contentType: 'image/png',
      content: PNG_CONTENT,
    });
  });

  test('Save image opens the share sheet on a platform that saves from there', async () => {
    const phone = createTestPhone();
    await openShareSheet(phone, { ...phone.fileSharer, saveFile: null });

    await pressControl('Save image');

    await waitFor(() => expect(phone.fileSharer.shareFile).toHaveBeenCalledTimes(1));
  });

  test('a failed save is shown in the sheet', async () => {
    const phone = createTestPhone();
    phone.fileSharer.saveFile.mockRejectedValue(new Error('ENOSPC'));
    await openShareSheet(phone);

    await pressControl('Save image');

    expect(await screen.findByText(/Couldn't save the image/)).toBeOnTheScreen();
  });
});

describe('Change handle', () => {
  type Seller = Awaited<ReturnType<typeof server.createSeller>>;

  async function openChangeHandle(seller: Seller) {
    const phone = createTestPhone();
    await phone.launchApp({ user: seller, url: '/settings' });
    await pressControl(/Change handle/);
    await screen.findByText('This is your current handle');
    return phone;
  }

  function changeHandleOnServer(seller: Seller) {
    const handle = server.createHandle();
    return server.callAction(server.context, seller, 'changeHandle', { handle });
  }

  test('a confirmed change returns to Settings with the new handle', async () => {
    const handle = server.createHandle();
    await openChangeHandle(await server.createSeller());
    await fillField('Handle', handle);
    await pressControl('Change handle');
    await screen.findByText(/Printed QR codes and profile links .* stop working after 30 days/);

    await pressControl('Change it');

    expect(await screen.findByText(`@${handle}`)).toBeOnTheScreen();
  });

  test('the current handle in upper case is not a change', async () => {
    const seller = await server.createSeller();
    await openChangeHandle(seller);

    await fillField('Handle', seller.handle.toUpperCase());

    expect(screen.getByText('This is your current handle')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Change handle' })).toBeDisabled();
  });

  test("a creator's own former handle is available", async () => {
    const seller = await server.createSeller();
    await changeHandleOnServer(seller);
    await openChangeHandle(seller);

    await fillField('Handle', seller.handle);

    expect(await screen.findByText('Handle available')).toBeOnTheScreen();
  });

  test("another creator's former handle is unavailable while it redirects", async () => {
    const otherSeller = await server.createSeller();
    await changeHandleOnServer(otherSeller);
    await openChangeHandle(await server.createSeller());

    await fillField('Handle', otherSeller.handle);

    expect(await screen.findByText('Handle unavailable')).toBeOnTheScreen();
  });

  test('offline, the change is disabled with the reason', async () => {
    const phone = await openChangeHandle(await server.createSeller());
    await fillField('Handle', server.createHandle());
    await screen.findByText('Handle available');

    phone.setOnline(false);

    expect(await screen.findByText(/Connect to change your handle/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Change handle' })).toBeDisabled();
  });
});
