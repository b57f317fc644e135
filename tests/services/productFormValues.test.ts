import { listFormProblems } from '@/hooks/products/listFormProblems';
import {
  convertValues,
  getFormValues,
  listInvalidFields,
  normalizeValues,
  type ProductValues,
  toProductDraft,
} from '@/hooks/products/productFormValues';

function createValues(overrides: Partial<ProductValues> = {}): ProductValues {
  return { ...getFormValues({ type: 'membership', title: 'Club', priceKrw: 9_900 }), ...overrides };
}

function createAsset(fileName: string, contentType: 'application/pdf' | 'image/png') {
  const file = { storageKey: 'file/owner/upload', fileName, contentType, bytes: 1 };
  return { ...file, title: '', durationSec: null, isSample: false };
}

test.each([
  [{ price: '15.5' }, 'price', 'price-not-whole'],
  [{ price: '999' }, 'price', 'price-out-of-range'],
  [{ title: 'a'.repeat(101) }, 'title', 'title-too-long'],
  [{ videoUrl: 'mailto:a@example.com' }, 'videoUrl', 'link-invalid'],
])('%j is invalid, with its cause', (overrides, field, code) => {
  expect(listInvalidFields(createValues(overrides))).toEqual([{ field, code }]);
});

test('an invalid field keeps its saved value, and the valid ones are saved', () => {
  const values = createValues({ title: 'a'.repeat(101), videoUrl: ' youtu.be/abc ' });

  const draft = toProductDraft(values, createValues());

  expect(draft).toMatchObject({ title: 'Club', videoUrl: 'https://youtu.be/abc' });
});

test('an invalid price is saved as no price, not as an earlier one', () => {
  const draft = toProductDraft(createValues({ price: '990000000' }), createValues());

  expect(draft.priceKrw).toBeNull();
});

test('values that save the same draft are equal once normalized', () => {
  const values = createValues({ title: ' Club ', price: '9900원' });

  expect(normalizeValues(values)).toEqual(createValues());
});

test('a change of type keeps the files that the new type accepts', () => {
  const assets = [
    createAsset('score.pdf', 'application/pdf'),
    createAsset('page.png', 'image/png'),
  ];

  const values = convertValues(createValues({ type: 'sheet_music', assets }), 'pdf');

  expect(values.assets).toMatchObject([{ fileName: 'score.pdf' }]);
});

describe('the problems of a form', () => {
  const incompleteBooking = createValues({ type: 'booking', title: '' });

  test.each([
    ['draft', []],
    ['update', ['title', 'meetingDetails']],
    ['submit', ['title', 'meetingDetails', 'slots']],
  ] as const)('for %s are %j', (intent, expectedFields) => {
    const problems = listFormProblems(intent, incompleteBooking, []);

    expect(problems.map(({ field }) => field)).toEqual(expectedFields);
  });

  test('name an invalid price once, not also as missing', () => {
    const problems = listFormProblems('submit', createValues({ price: '999' }), []);

    expect(problems).toEqual([{ field: 'price', messageKey: 'validation.price-out-of-range' }]);
  });
});
