import type { LinkBlock } from '@/domain/block';
import { productDraftSchema } from '@/domain/productDraft';
import { mergeWrites } from '@/services/write-queue/mergeWrites';

const block: LinkBlock = {
  id: 'shop',
  pageId: 'mira',
  kind: 'link',
  position: 0,
  visible: true,
  startsAt: null,
  endsAt: null,
  label: '',
  url: '',
};
const labelEdit = { type: 'updateBlock', blockId: 'shop', changes: { label: 'Shop' } } as const;

test('an edit of a new block is part of its creation', () => {
  expect(mergeWrites({ type: 'saveBlock', block }, labelEdit)).toEqual({
    type: 'saveBlock',
    block: { ...block, label: 'Shop' },
  });
});

test('edits of different fields of a block are one edit', () => {
  expect(mergeWrites({ ...labelEdit, changes: { position: 5 } }, labelEdit)).toEqual({
    ...labelEdit,
    changes: { position: 5, label: 'Shop' },
  });
});

test('edits of different social links are merged by platform', () => {
  const write = { type: 'updatePage' } as const;

  expect(
    mergeWrites(
      { ...write, changes: { socialLinks: { instagram: 'mira', x: 'mi' } } },
      { ...write, changes: { socialLinks: { x: 'mira' } } },
    ),
  ).toEqual({ ...write, changes: { socialLinks: { instagram: 'mira', x: 'mira' } } });
});

test('an edit does not cancel the deletion of its block', () => {
  expect(mergeWrites({ type: 'deleteBlock', blockId: 'shop' }, labelEdit).type).toBe('deleteBlock');
});

test("changes to a product's slots are merged by slot", () => {
  const slot = { startsAt: new Date('2027-02-01'), minutes: 50, capacity: 1 };
  const write = { type: 'changeSlots', productId: 'lesson' } as const;

  expect(
    mergeWrites({ ...write, changes: { a: slot, b: slot } }, { ...write, changes: { b: null } }),
  ).toEqual({ ...write, changes: { a: slot, b: null } });
});

test("a product's later save keeps the expected state of the earlier one", () => {
  const content = { type: 'pdf', descriptionHtml: '', priceKrw: null, coverKey: null, assets: [] };
  const createDraft = (title: string) => productDraftSchema.parse({ ...content, title });
  const write = { type: 'saveProduct', productId: 'etudes' } as const;

  expect(
    mergeWrites(
      { ...write, draft: createDraft('Etu'), expectedState: 'draft' },
      { ...write, draft: createDraft('Etudes'), expectedState: 'new' },
    ),
  ).toMatchObject({ draft: { title: 'Etudes' }, expectedState: 'draft' });
});
