import { act, screen, waitFor } from '@testing-library/react-native';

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

  test('that was approved returns to review with a new title', async () => {
    const { seller } = await launchProductForm({ status: 'approved' });

    await fillField('Title', 'Summer Etudes');
    await pressControl('Save changes');

    await expectStoredProduct(seller, { status: 'in_review', title: 'Summer Etudes' });
  });

  test('cannot be saved without a file', async () => {
    await launchProductForm({ status: 'approved' });

    await pressControl('Remove score.pdf');
    await pressControl('Save changes');

    expect(await screen.findByText('Please check: Files')).toBeOnTheScreen();
  });

  test.each([
    ['approved', 'Hide', 'hidden'],
    ['hidden', 'Show', 'approved'],
  ] as const)('that is %s changes its visibility with %s', async (status, label, expected) => {
    const { seller } = await launchProductForm({ status });

    await pressControl(label);

    await expectStoredProduct(seller, { status: expected });
  });
});

test('a change on the server updates only the fields that were not edited', async () => {
  const { product } = await launchProductForm({ status: 'draft' });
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

describe('leaving', () => {
  test('an unchanged form asks nothing', async () => {
    await launchProductForm({ status: 'draft' });

    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Products' })).toBeOnTheScreen();
  });

  test('with unsaved input can be cancelled, which keeps the input', async () => {
    await launchProductForm({ status: 'draft' });
    await fillField('Title', 'Typed here');

    await pressControl('Back');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed here');
  });

  test('with unsaved input discards it once confirmed', async () => {
    await launchProductForm({ status: 'draft' });
    await fillField('Title', 'Typed here');

    await pressControl('Back');
    await pressControl('Discard and leave');

    expect(await screen.findByRole('button', { name: /Spring Etudes/ })).toBeOnTheScreen();
  });
});
