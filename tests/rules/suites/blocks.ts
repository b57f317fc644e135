import { deleteDoc, setDoc } from 'firebase/firestore';

import { deleteBlock, setBlock } from '../support/clientWrites';
import {
  createDividerBlock,
  createLinkBlock,
  createProductBlock,
  createTextBlock,
} from '../support/documents';
import { type Actor, getDecision, getReference } from '../support/rulesEnvironment';

export function defineBlockTests(): void {
  describe.each<[Actor, string]>([
    ['seller', 'allowed'],
    ['stranger', 'denied'],
    ['staff', 'denied'],
    ['signedOut', 'denied'],
  ])("%s on the seller's page", (actor, decision) => {
    test.each([createLinkBlock(), createProductBlock(), createTextBlock(), createDividerBlock()])(
      `adding a $kind block is ${decision}`,
      async (block) => {
        expect(await setBlock(actor, block)).toBe(decision);
      },
    );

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

  test('a block can have a start and an end time', async () => {
    const schedule = { startsAt: new Date('2027-02-01'), endsAt: new Date('2027-03-01') };

    expect(await setBlock('seller', createLinkBlock(schedule))).toBe('allowed');
  });

  test('a product block can have a large card', async () => {
    expect(await setBlock('seller', createProductBlock({ cardSize: 'large' }))).toBe('allowed');
  });

  test.each([createTextBlock({ url: '' }), createDividerBlock({ body: '' })])(
    "a $kind block with another kind's field is denied",
    async (block) => {
      expect(await setBlock('seller', block)).toBe('denied');
    },
  );

  test('a replayed deletion is allowed', async () => {
    expect(await deleteBlock('seller', { blockId: 'absent' })).toBe('allowed');
  });

  test.each([
    { id: 'other' },
    { pageId: 'stranger' },
    { kind: 'profile' },
    { position: 0.5 },
    { position: 2 ** 52 },
    { position: -(2 ** 52) },
    { visible: 'yes' },
    { startsAt: '2027-01-01' },
    { endsAt: 0 },
    { cardSize: 'large' },
    { label: null },
    { productId: 'etudes' },
  ])('a link block with %j is denied', async (overrides) => {
    expect(await setBlock('seller', createLinkBlock(overrides))).toBe('denied');
  });

  test.each([
    { productId: '' },
    { productId: 'a/b' },
    { productId: '__a__' },
    { priceKrw: 1 },
    { cardSize: 'huge' },
  ])('a product block with %j is denied', async (overrides) => {
    expect(await setBlock('seller', createProductBlock(overrides))).toBe('denied');
  });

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
