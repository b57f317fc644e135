import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import { expectStoredProduct, launchProductForm } from '../support/app/productScreens';

describe('a reviewed product', () => {
  test('that was rejected returns to review with Resubmit', async () => {
    const { seller } = await launchProductForm({ status: 'rejected' });
    await screen.findByText('The reviewer wrote “Missing file”');

    await pressControl('Resubmit');

    await expectStoredProduct(seller, { status: 'in_review', rejectReason: null });
  });

  test('that was approved returns to review with a new title, as announced', async () => {
    const { seller } = await launchProductForm({ status: 'approved' });
    await fillField('Title', 'Summer Etudes');
    await screen.findByText('Saving sends these edits to review.');

    await pressControl('Save changes');

    await expectStoredProduct(seller, { status: 'in_review', title: 'Summer Etudes' });
  });

  test('stays approved when stamps are switched on', async () => {
    const { seller } = await launchProductForm({ status: 'approved' });
    await pressControl('Files', 'tab');
    fireEvent(await screen.findByRole('switch', { name: 'Stamp PDFs' }), 'valueChange', true);

    await pressControl('Save changes');

    await expectStoredProduct(seller, { status: 'approved', isStampEnabled: true });
  });

  test('cannot be saved without a file', async () => {
    await launchProductForm({ status: 'approved' });
    await pressControl('Files', 'tab');
    await pressControl('Remove score.pdf');

    await pressControl('Save changes');

    expect(await screen.findByRole('button', { name: /Add at least one file/ })).toBeOnTheScreen();
  });

  test('that is hidden goes on sale again with Show', async () => {
    const { seller } = await launchProductForm({ status: 'hidden' });

    await pressControl('Show');

    await expectStoredProduct(seller, { status: 'approved' });
  });

  test('returns to its approved version with Discard changes', async () => {
    const { seller, product } = await launchProductForm({ status: 'approved' });
    await act(() => server.editProduct(product, { title: 'Summer Etudes' }));
    await screen.findByText(/The approved version is still on sale/);

    await pressControl('Discard changes');
    await pressControl('Discard');

    expect(await screen.findByDisplayValue('Spring Etudes')).toBeOnTheScreen();
    await expectStoredProduct(seller, { status: 'approved', title: 'Spring Etudes' });
  });
});

describe('unsaved edits of an approved product', () => {
  test('are restored beside a field that changed on the server meanwhile', async () => {
    const { product, phone } = await launchProductForm({ status: 'approved' });
    await fillField('Title', 'Typed here');
    await pressControl('Back');
    await act(() => server.editProduct(product, { priceKrw: 7_000 }));

    await phone.launchApp({ url: `/products/${product.id}` });

    expect(await screen.findByDisplayValue('7,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed here');
  });

  test('are not sent when the creator leaves', async () => {
    const { phone } = await launchProductForm({ status: 'approved' });
    phone.setOnline(false);
    await fillField('Title', 'Typed here');

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /Spring Etudes/ })).toBeOnTheScreen();
    expect(screen.queryByText('Unsent')).not.toBeOnTheScreen();
  });

  test('are removed by Undo edits', async () => {
    await launchProductForm({ status: 'approved' });
    await fillField('Title', 'Typed here');

    await pressControl('Undo edits', 'link');
    await pressControl('Undo edits');

    expect(await screen.findByDisplayValue('Spring Etudes')).toBeOnTheScreen();
  });
});

test('a change on the server updates only the fields that were not edited', async () => {
  const { product } = await launchProductForm({ status: 'in_review' });
  await fillField('Title', 'Typed here');

  await act(() => server.editProduct(product, { title: 'Typed elsewhere', priceKrw: 7_000 }));

  expect(await screen.findByDisplayValue('7,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed here');
});

test('a description that changes on the server is reopened in the editor', async () => {
  const { product, phone } = await launchProductForm({ status: 'draft' });

  await act(() => server.editProduct(product, { descriptionHtml: '<p>Rewritten.</p>' }));

  await waitFor(() =>
    expect(phone.webView.getPostedMessages('rich-text-editor')).toContainEqual(
      expect.objectContaining({ type: 'open', html: '<p>Rewritten.</p>' }),
    ),
  );
});
