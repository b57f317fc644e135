import { deleteDoc, setDoc } from 'firebase/firestore';

import { deleteBlock, setBlock } from '../support/clientWrites';
import { createLinkBlock, createProductBlock } from '../support/documents';
import { type Actor, getDecision, getReference } from '../support/rulesEnvironment';

export function defineBlockTests(): void {
  describe.each<[Actor, string]>([
    ['seller', 'allowed'],
    ['stranger', 'denied'],
    ['staff', 'denied'],
    ['signedOut', 'denied'],
  ])("%s on the seller's page", (actor, decision) => {
    test(`adding a link block is ${decision}`, async () => {
      expect(await setBlock(actor, createLinkBlock())).toBe(decision);
    });

    test(`adding a product block is ${decision}`, async () => {
      expect(await setBlock(actor, createProductBlock())).toBe(decision);
    });

    test(`editing a block is ${decision}`, async () => {
      const block = createLinkBlock({ id: 'shop', visible: false });

      expect(await setBlock(actor, block, { blockId: 'shop' })).toBe(decision);
    });

    test(`deleting a block is ${decision}`, async () => {
      expect(await deleteBlock(actor)).toBe(decision);
    });
  });

  test.each(['', 'not a link'])('a link block stores the url %j as typed', async (url) => {
    expect(await setBlock('seller', createLinkBlock({ url }))).toBe('allowed');
  });

  test('a replayed deletion is allowed', async () => {
    expect(await deleteBlock('seller', { blockId: 'absent' })).toBe('allowed');
  });

  test.each([
    { id: 'other' },
    { pageId: 'stranger' },
    { kind: 'profile' },
    { position: 0.5 },
    { position: 2 ** 40 },
    { position: -(2 ** 40) },
    { visible: 'yes' },
    { label: null },
    { productId: 'etudes' },
  ])('a link block with %j is denied', async (overrides) => {
    expect(await setBlock('seller', createLinkBlock(overrides))).toBe('denied');
  });

  test.each([{ productId: '' }, { productId: 'a/b' }, { productId: '__a__' }, { priceKrw: 1 }])(
    'a product block with %j is denied',
    async (overrides) => {
      expect(await setBlock('seller', createProductBlock(overrides))).toBe('denied');
    },
  );

  test.each(Object.keys(createLinkBlock()))('a link block without %s is denied', async (field) => {
    const entries = Object.entries(createLinkBlock()).filter(([key]) => key !== field);

    expect(await setBlock('seller', Object.fromEntries(entries))).toBe('denied');
  });

  test('a block id with unsafe characters is denied', async () => {
    expect(await setBlock('seller', createLinkBlock({ id: 'a b' }), { blockId: 'a b' })).toBe(
      'denied',
    );
  });

  test('a write that does not update the page is denied', async () => {
    const reference = getReference('seller', 'pages/seller/blocks/block');

    expect(await getDecision(setDoc(reference, createLinkBlock()))).toBe('denied');
  });

  test('a deletion that does not update the page is denied', async () => {
    const reference = getReference('seller', 'pages/seller/blocks/shop');

    expect(await getDecision(deleteDoc(reference))).toBe('denied');
  });

  test('a deleted user cannot add a block', async () => {
    const pageId = 'deletedUser';

    expect(await setBlock('deletedUser', createLinkBlock({ pageId }), { pageId })).toBe('denied');
  });

  test('a deleted user cannot delete a block', async () => {
    expect(await deleteBlock('deletedUser', { pageId: 'deletedUser' })).toBe('denied');
  });
}
