import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { limits } from '@/domain/limits';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { launchEditor, launchEditorWithLinks, expectPublicPage } from '../support/app/launchEditor';
import { server } from '../support/app/nodeBridge';

afterEach(() => jest.restoreAllMocks());

test('an account without a page is offered Start selling', async () => {
  await createTestPhone().launchApp({ user: await server.createUser(), url: '/editor' });

  await screen.findByText("You don't have a page yet");
  expect(screen.getByRole('button', { name: 'Start selling' })).toBeOnTheScreen();
});

describe('a block', () => {
  test('is deleted on the server', async () => {
    const { seller } = await launchEditorWithLinks('Shop', 'Blog');
    await pressControl('Shop');

    await pressControl('Delete block');

    await screen.findByText('Saved');
    expect(await server.listBlocks(seller.userId)).toMatchObject([{ label: 'Blog' }]);
  });

  test('returns to its position on Undo', async () => {
    const { seller } = await launchEditorWithLinks('Shop', 'Blog');
    await pressControl('Shop');
    await pressControl('Delete block');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Shop' })).toBeOnTheScreen();
    await screen.findByText('Saved');
    expect(await server.listBlocks(seller.userId)).toMatchObject([
      { label: 'Shop' },
      { label: 'Blog' },
    ]);
  });

  test('that is hidden is marked, and absent from the public page', async () => {
    const { seller } = await launchEditorWithLinks('Shop', 'Blog');
    await pressControl('Shop');

    await pressControl('Hide from page');

    expect(screen.getByRole('button', { name: 'Shop' })).toHaveTextContent(/Hidden/);
    await expectPublicPage(seller, { presentText: 'Blog', absentText: 'Shop' });
  });

  test('cannot be added past the limit, which the message names', async () => {
    await launchEditorWithLinks(...Array<string>(limits.maxBlockCount).fill('Shop'));

    await pressControl('Add a block');

    expect(await screen.findByText(/up to 200 blocks/)).toBeOnTheScreen();
  });

  test("has its sheet closed by Android's back button", async () => {
    await launchEditorWithLinks('Shop');
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Shop');
    const handleBack = addListener.mock.lastCall![1] as () => boolean;

    act(() => void handleBack());

    expect(screen.queryByLabelText('Label')).not.toBeOnTheScreen();
  });
});

describe('a link', () => {
  test('with an invalid address shows the cause beside the field', async () => {
    await launchEditorWithLinks('Shop');
    await pressControl('Shop');

    await fillField('Address', 'javascript:alert(1)');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Only web, mailto: and tel: addresses can be linked.',
    );
  });

  test('with a half-typed address is marked, and absent from the public page', async () => {
    const { seller } = await launchEditorWithLinks('Shop', 'Blog');
    await pressControl('Shop');

    await fillField('Address', 'exam');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Shop' })).toHaveTextContent(/Check address/);
    await expectPublicPage(seller, { presentText: 'Blog', absentText: 'Shop' });
  });

  test('that is closed while empty is removed', async () => {
    const { seller } = await launchEditorWithLinks();
    await pressControl('Add a block');
    await pressControl('Link');

    await pressControl('Done');

    expect(screen.getByText('Add your first link or product')).toBeOnTheScreen();
    await screen.findByText('Saved');
    expect(await server.listBlocks(seller.userId)).toEqual([]);
  });
});

test('an empty text block is removed on leaving the screen', async () => {
  const { seller } = await launchEditorWithLinks();
  await pressControl('Add a block');
  await pressControl('Text');
  await waitFor(async () => expect(await server.listBlocks(seller.userId)).toHaveLength(1));

  await pressControl('Back');

  await waitFor(async () => expect(await server.listBlocks(seller.userId)).toEqual([]));
});

describe('a product', () => {
  async function launchWithProduct(status: 'draft' | 'in_review' | 'approved' | 'hidden') {
    const seller = await server.createSeller();
    const product = await server.createProduct(seller, { title: 'Spring Etudes', status });
    await launchEditor(seller);
    return { seller, product };
  }

  test.each(['in_review', 'hidden'] as const)('that is %s shows Not public yet', async (status) => {
    await launchWithProduct(status);

    const block = await screen.findByRole('button', { name: 'Spring Etudes' });

    expect(block).toHaveTextContent(/Not public yet/);
  });

  test('that is approved has no tag', async () => {
    await launchWithProduct('approved');

    const block = await screen.findByRole('button', { name: 'Spring Etudes' });

    expect(block).not.toHaveTextContent(/Not public yet/);
  });

  test('is added from the picker', async () => {
    const { seller, product } = await launchWithProduct('draft');
    await pressControl('Add a block');
    await pressControl('Product');

    await pressControl('Spring Etudes');

    await screen.findByText('Saved');
    expect(await server.listBlocks(seller.userId)).toMatchObject([{ productId: product.id }]);
  });

  test('that is already on the page is not added again', async () => {
    await launchWithProduct('approved');
    await pressControl('Add a block');
    await pressControl('Product');

    await pressControl('On your page');

    await screen.findByRole('button', { name: 'Edit product' });
    expect(screen.getAllByRole('button', { name: 'Spring Etudes' })).toHaveLength(1);
  });
});
