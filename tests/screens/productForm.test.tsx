import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/app/interactions';
import {
  expectStoredProduct,
  launchNewProductForm,
  launchProductForm,
  pickPdf,
} from '../support/app/productScreens';

describe('a new product', () => {
  test('is submitted with its text, price and uploaded file', async () => {
    const { seller, phone } = await launchNewProductForm();
    await fillField('Title', 'Night Pieces');
    phone.webView.sendMessage('rich-text-editor', { type: 'html-changed', html: '<p>Six.</p>' });
    await fillField('Price', '15000');
    await pickPdf(phone, 'night.pdf');

    await pressControl('Submit for review');

    await screen.findByRole('heading', { name: 'Products' });
    await expectStoredProduct(seller, {
      status: 'in_review',
      title: 'Night Pieces',
      descriptionHtml: '<p>Six.</p>',
      priceKrw: 15_000,
      assets: [{ fileName: 'night.pdf' }],
    });
  });

  test('lists what is missing when it is submitted', async () => {
    await launchNewProductForm();

    await pressControl('Submit for review');

    expect(await screen.findByText('Add a title.')).toBeOnTheScreen();
    expect(screen.getByText('Add a price.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one file.')).toBeOnTheScreen();
  });

  test('can be saved as an incomplete draft after a refused submission', async () => {
    const { seller } = await launchNewProductForm();
    await fillField('Title', 'Night Pieces');
    await pressControl('Submit for review');
    await screen.findByText('Add a price.');

    await pressControl('Save draft');

    await expectStoredProduct(seller, { status: 'draft', title: 'Night Pieces', priceKrw: null });
  });
});

describe('the price', () => {
  test('typed with a separator and a unit shows what the creator receives', async () => {
    await launchNewProductForm();

    await fillField('Price', '15,000원');

    expect(await screen.findByLabelText('You receive, ₩13,500')).toBeOnTheScreen();
  });

  test.each([
    ['15.5', 'Use whole won, without a decimal point.'],
    ['999', 'Set a price from ₩1,000 to ₩10,000,000.'],
  ])('%s is refused with its cause', async (price, expectedMessage) => {
    await launchNewProductForm();
    await fillField('Price', price);

    await pressControl('Save draft');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('can be corrected after it was refused', async () => {
    const { seller } = await launchNewProductForm();
    await fillField('Price', '999');
    await pressControl('Save draft');
    await screen.findByText('Please check: Price');

    await fillField('Price', '9990');
    await pressControl('Save draft');

    await expectStoredProduct(seller, { priceKrw: 9_990 });
  });
});

describe('submitting', () => {
  test('is disabled offline, with the reason', async () => {
    const { phone } = await launchProductForm({ status: 'draft' });

    phone.setOnline(false);

    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
    expect(screen.getByText('Submitting needs a connection.')).toBeOnTheScreen();
  });

  test('can be retried after the server was unreachable', async () => {
    const { seller, phone } = await launchProductForm({ status: 'draft' });
    phone.setServerReachable(false);
    await pressControl('Submit for review');
    await screen.findByRole('button', { name: 'Retry' });

    phone.setServerReachable(true);
    await pressControl('Retry');

    await expectStoredProduct(seller, { status: 'in_review' });
  });

  test('asks for permission to send alerts', async () => {
    const { phone } = await launchProductForm({ status: 'draft' });
    const requestPermission = jest.spyOn(phone.pushService, 'requestPermission');

    await pressControl('Submit for review');
    await screen.findByText('Submitted for review');

    await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
  });
});
