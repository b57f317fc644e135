import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/app/interactions';
import {
  expectStoredProduct,
  findProductRow,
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
    await pressControl('Next');
    await pickPdf(phone, 'night.pdf');

    await pressControl('Submit for review');

    await screen.findByRole('heading', { name: 'Products' });
    await expectStoredProduct(seller, {
      type: 'pdf',
      status: 'in_review',
      title: 'Night Pieces',
      descriptionHtml: '<p>Six.</p>',
      priceKrw: 15_000,
      assets: [{ fileName: 'night.pdf' }],
    });
  });

  test('lists what is missing, and each item opens its field', async () => {
    await launchNewProductForm();
    await pressControl('Next');
    await pressControl('Submit for review');
    await screen.findByRole('heading', { name: '3 things to fix first' });

    await pressControl(/Add a price/);

    expect(await screen.findByLabelText('Price')).toBeOnTheScreen();
    expect(screen.getByText('Add a price.')).toBeOnTheScreen();
  });

  test('can be saved as an incomplete draft after a refused submission', async () => {
    const { seller } = await launchNewProductForm();
    await fillField('Title', 'Night Pieces');
    await pressControl('Next');
    await pressControl('Submit for review');
    await pressControl(/Add a price/);

    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    await expectStoredProduct(seller, { status: 'draft', title: 'Night Pieces', priceKrw: null });
  });

  test('leaves nothing behind if only its type was chosen', async () => {
    const { seller, phone } = await launchNewProductForm();

    await pressControl('Back');
    await screen.findByText('Step 1 of 3 · Type');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Create product' })).toBeOnTheScreen();
    const draftFile = await phone.fileStorage.readText(`accounts/${seller.userId}/drafts.json`);
    expect(draftFile).not.toContain('product/');
  });

  test('survives an offline restart without a save, with its invalid price', async () => {
    const { phone } = await launchNewProductForm();
    await phone.waitUntilCached('["products","list",null]');
    phone.setOnline(false);
    await fillField('Title', 'Night Pieces');
    await fillField('Price', '15.5');

    await phone.launchApp({ url: '/products' });
    fireEvent.press(await findProductRow('Night Pieces'));

    expect(await screen.findByDisplayValue('15.5')).toBeOnTheScreen();
    expect(screen.getByText('Use whole won, without a decimal point.')).toBeOnTheScreen();
  });

  test('of type commission is saved with its questions', async () => {
    const { seller } = await launchNewProductForm('Custom commission');
    await pressControl('Next');
    await pressControl('Add a question');
    await fillField('Question', 'Which song?');
    fireEvent(screen.getByRole('switch', { name: 'Required' }), 'valueChange', false);
    await pressControl('Done');

    await pressControl('Save draft');

    await expectStoredProduct(seller, { questions: [{ prompt: 'Which song?', required: false }] });
  });

  test('is submitted on the return from the seller details that it asked for', async () => {
    const { seller } = await launchNewProductForm('Membership', { sellerDetails: null });
    await fillField('Title', 'Score Club');
    await fillField('Monthly price', '9900');
    await pressControl('Next');
    await pressControl('Submit for review');
    await fillField('Legal name', 'Yuri Choi');
    await fillField('Phone number', '01012345678');
    await fillField('Bank', 'Toss Bank');
    await fillField('Account number', '100012345678');
    await fillField('Account holder', 'Yuri Choi');

    await pressControl('Save');

    await expectStoredProduct(seller, { title: 'Score Club', status: 'in_review' });
  });
});

describe('the price', () => {
  test('typed with a separator and a unit shows what the creator receives', async () => {
    await launchNewProductForm();

    await fillField('Price', '15,000원');

    expect(await screen.findByLabelText('You receive, ₩13,500')).toBeOnTheScreen();
  });

  test('can be corrected after it was refused', async () => {
    const { seller } = await launchNewProductForm();
    await fillField('Price', '999');
    await pressControl('Save draft');
    await pressControl(/Set a price from ₩1,000 to ₩10,000,000/);

    await fillField('Price', '9990');
    await pressControl('Save draft');

    await expectStoredProduct(seller, { priceKrw: 9_990 });
  });
});

test('a change of type asks before it removes files that do not fit', async () => {
  const { seller } = await launchProductForm({ status: 'draft' });
  await pressControl('Type', 'tab');
  await pressControl(/^Lecture$/);

  await pressControl('Remove and change');

  await expectStoredProduct(seller, { type: 'lecture', title: 'Spring Etudes', assets: [] });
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
