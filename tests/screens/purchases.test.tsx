import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getEntitlementId } from '@/domain/order';
import type { ProductType } from '@/domain/product';

import { createTestPhone, type TestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

async function createSale(type: ProductType = 'pdf') {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const product = await server.createProduct(seller, { type, title: 'Spring Etudes' });
  const entitlementId = getEntitlementId(buyer.userId, product.id);
  return {
    seller,
    buyer,
    product,
    url: `/purchases/${entitlementId}`,
    entitlement: server.collections.entitlements.doc(entitlementId),
    pay: (selection = {}) =>
      server.purchaseProduct({ buyerId: buyer.userId, productId: product.id, ...selection }),
  };
}

async function launchFeed() {
  const sale = await createSale('membership');
  const attachments = [await server.uploadFile(sale.seller, { fileName: 'drill.pdf' })];
  await server.savePost(sale.product, {
    title: 'Week one',
    bodyHtml: '<p>Slow down.</p>',
    attachments,
  });
  await sale.pay();
  const phone = createTestPhone();
  await phone.launchApp({ user: sale.buyer, url: sale.url });
  await screen.findByText('Slow down.');
  return { ...sale, phone };
}

function listDownloadPaths({ fileStorage }: TestPhone): string[] {
  return fileStorage.listPaths().filter((path) => path.includes('/downloads/'));
}

describe("the receipt's link", () => {
  test('leads through sign-in to the purchase after a cold start', async () => {
    const { buyer, url, pay } = await createSale('membership');
    await pay();
    await createTestPhone().launchApp({ url });

    await fillField('Email', buyer.email);
    await fillField('Password', buyer.password);
    await pressControl('Sign in');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  test('says after a sign-up that it is of another account', async () => {
    await createTestPhone().launchApp();
    await screen.findByLabelText('Email');

    act(() => router.navigate('/purchases/emma_etudes'));
    await screen.findByText('Sign in with the account you paid with.');
    await pressControl('Create an account', 'link');
    await fillField('Display name', 'Yuri');
    await fillField('Email', `${server.createHandle()}@example.com`);
    await fillField('Password', 'correct horse battery');
    await pressControl('I accept the Terms and the Privacy Policy', 'checkbox');
    await pressControl('Create account');

    expect(await screen.findByText('Bought with another account')).toBeOnTheScreen();
  });

  test('opens a purchase that arrives after the link', async () => {
    const { buyer, url, pay } = await createSale('membership');
    await createTestPhone().launchApp({ user: buyer, url });
    await screen.findByText("This isn't in your Library");

    await pay();

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });
});

test("a refunded purchase's download is deleted when the connection returns", async () => {
  const { buyer, entitlement, pay } = await createSale();
  await pay();
  const phone = createTestPhone();
  await phone.launchApp({ user: buyer });
  await pressControl('Download Spring Etudes');
  await screen.findByText('Offline');
  phone.setOnline(false);
  await entitlement.delete();
  expect(listDownloadPaths(phone)).toHaveLength(1);

  phone.setOnline(true);

  await waitFor(() => expect(listDownloadPaths(phone)).toEqual([]));
});

describe('a membership', () => {
  test('opens an attachment', async () => {
    const { phone } = await launchFeed();

    await pressControl(/^drill\.pdf/);

    await waitFor(() =>
      expect(phone.webView.getPostedMessages('pdf-viewer')).toMatchObject([{ type: 'open' }]),
    );
  });

  test('locks a cached body once it has expired, without a connection too', async () => {
    const { phone, entitlement } = await launchFeed();
    // The Admin SDK accepts only objects from outside Jest's sandbox, such as those that it returns.
    const { activeUntil } = (await entitlement.get()).data()!;
    activeUntil!.setTime(Date.now() + 2_000);
    await entitlement.update('renewal', null, 'activeUntil', activeUntil);
    await screen.findByText(/^(Cancelled|Expired)$/);

    phone.setOnline(false);

    expect(await screen.findByText('For current members')).toBeOnTheScreen();
    expect(screen.getByText('Week one')).toBeOnTheScreen();
    expect(screen.queryByText('Slow down.')).not.toBeOnTheScreen();
  });

  test('stays readable after its cancellation', async () => {
    await launchFeed();

    await pressControl('Cancel membership');
    await pressControl('Yes, cancel it');

    expect(await screen.findByText(/^You can read posts until/)).toBeOnTheScreen();
    expect(screen.getByText('Slow down.')).toBeOnTheScreen();
  });
});

test("a booking goes to the calendar with its slot's time and its meeting details", async () => {
  const { buyer, product, pay } = await createSale('booking');
  const [slot] = await server.listSlots(product.id);
  const orderId = await pay({ slotId: slot!.id });
  const phone = createTestPhone();
  await phone.launchApp({ user: buyer, url: `/purchases/${orderId}` });

  await pressControl('Add to calendar');

  expect(phone.calendar.addEvent).toHaveBeenCalledWith({
    title: expect.stringContaining('Spring Etudes'),
    startDate: new Date(slot!.startsAt.getTime()),
    endDate: new Date(slot!.startsAt.getTime() + 3_600_000),
    notes: 'https://meet.example.com/mira',
  });
});
