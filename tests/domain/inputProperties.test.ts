import fc from 'fast-check';
import type * as z from 'zod';

import { displayNameSchema, emailSchema } from '@/domain/account';
import { actions } from '@/domain/actions';
import { discountCodeSchema } from '@/domain/discountInputs';
import { timestampSchema } from '@/domain/documents';
import { fileNameSchema } from '@/domain/files';
import { handleSchema } from '@/domain/handle';
import { messageTextSchema } from '@/domain/inquiry';
import { limits } from '@/domain/limits';
import { linkUrlSchema } from '@/domain/link';
import { refundReasonSchema } from '@/domain/orderInputs';
import { formatKrw, priceInputSchema } from '@/domain/price';
import { productDraftSchema } from '@/domain/productDraft';
import { sellerDetailsSchema } from '@/domain/seller';
import { getSocialUrlSchema } from '@/domain/socialLinks';

import { getParseResult } from './getParseResult';
import {
  convertToFullWidth,
  createEditedText,
  PROPERTY_PARAMETERS,
  typedText,
} from './inputArbitraries';

fc.configureGlobal(PROPERTY_PARAMETERS);

type TextCase = [name: string, schema: z.ZodType<string>, validText: string, maxLength: number];

const { identity, payoutAccount } = sellerDetailsSchema.shape;

/** These store a compatibility character, such as a full-width letter, as its plain form. */
const IDENTIFIER_CASES: TextCase[] = [
  ['handle', handleSchema, 'mira.piano', limits.maxHandleLength],
  ['email', emailSchema, 'mira@example.com', limits.maxEmailLength],
  ['discount code', discountCodeSchema, '봄SALE20', limits.maxDiscountCodeLength],
  ['phone number', identity.options[0].shape.phoneNumber, '010-1234-5678', 16],
  ['account number', payoutAccount.shape.accountNumber, '110-000-000000', 16],
  ['social link', getSocialUrlSchema('instagram'), '@mira', limits.maxLinkLength],
];

const PROSE_CASES: TextCase[] = [
  ['display name', displayNameSchema, '김미라', limits.maxDisplayNameLength],
  ['title', productDraftSchema.shape.title, '봄 연습곡', limits.maxTitleLength],
  ['message', messageTextSchema, '안녕하세요', limits.maxMessageLength],
  ['refund reason', refundReasonSchema, '잘못 샀어요', limits.maxReasonLength],
  ['file name', fileNameSchema, '악보.pdf', limits.maxFileNameLength],
];

describe.each<TextCase>([
  ...IDENTIFIER_CASES,
  ...PROSE_CASES,
  ['link', linkUrlSchema, 'example.com/shop', limits.maxLinkLength],
  ['contact link', linkUrlSchema, '010-1234-5678', limits.maxLinkLength],
])('the %s schema', (_name, schema, validText, maxLength) => {
  const text = fc.oneof(typedText, createEditedText(validText));
  const acceptedText = text.filter((input) => schema.safeParse(input).success);

  test('refuses a text only with a code that names the cause', () => {
    fc.assert(
      fc.property(text, (input) => {
        expect(getParseResult(schema, input)).not.toEqual({ code: 'invalid' });
      }),
    );
  });

  test('accepts its own output unchanged', () => {
    fc.assert(
      fc.property(acceptedText, (input) => {
        const output = schema.parse(input);
        expect(getParseResult(schema, output)).toBe(output);
      }),
    );
  });

  test('ignores surrounding white space', () => {
    fc.assert(
      fc.property(text, (input) => {
        expect(getParseResult(schema, `\u3000 ${input}\r\n`)).toEqual(
          getParseResult(schema, input),
        );
      }),
    );
  });

  test('never returns more than its maximum length', () => {
    const padding = fc.integer({ min: Math.max(0, maxLength - 40), max: maxLength + 1 });
    fc.assert(
      fc.property(acceptedText, padding, fc.constantFrom('a', '1'), (input, length, character) => {
        const output = schema.safeParse(input + character.repeat(length)).data ?? '';
        expect(output.length).toBeLessThanOrEqual(maxLength);
      }),
    );
  });
});

test.each([...IDENTIFIER_CASES, ...PROSE_CASES])(
  'the %s schema reads NFD like NFC',
  (_name, schema, validText) => {
    fc.assert(
      fc.property(createEditedText(validText), (input) => {
        const expected = getParseResult(schema, input.normalize('NFC'));
        expect(getParseResult(schema, input.normalize('NFD'))).toEqual(expected);
      }),
    );
  },
);

test.each(IDENTIFIER_CASES)(
  'the %s schema reads full-width characters like ASCII',
  (_name, schema, validText) => {
    fc.assert(
      fc.property(createEditedText(validText), (input) => {
        const expected = getParseResult(schema, input);
        expect(getParseResult(schema, convertToFullWidth(input))).toEqual(expected);
      }),
    );
  },
);

test('every price in range is read back from each way of writing it', () => {
  const priceKrw = fc.integer({ min: limits.minPriceKrw, max: limits.maxPriceKrw });
  const format = fc.constantFrom<(amountKrw: number) => string>(
    String,
    formatKrw,
    (amountKrw) => ` ${amountKrw.toLocaleString('en-US')} 원`,
    (amountKrw) => convertToFullWidth(amountKrw.toLocaleString('en-US')),
  );
  fc.assert(
    fc.property(priceKrw, format, (amountKrw, formatPrice) => {
      expect(priceInputSchema.parse(formatPrice(amountKrw))).toBe(amountKrw);
    }),
  );
});

test('an accepted price has exactly the digits that were typed', () => {
  const acceptedText = createEditedText('15,000').filter(
    (input) => priceInputSchema.safeParse(input).success,
  );
  fc.assert(
    fc.property(acceptedText, (input) => {
      const digits = input.normalize('NFKC').replace(/\D/g, '');
      expect(priceInputSchema.parse(input)).toBe(Number(digits));
    }),
  );
});

test('no input schema of an action throws on any JSON', () => {
  const key = fc.constantFrom('productId', 'draft', 'changes', 'startsAt', 'toDate', '__proto__');
  const json = fc.anything({ key, values: [typedText, fc.integer(), fc.constant(null)] });
  const schemas = [timestampSchema, ...Object.values(actions).map(({ input }) => input)];
  fc.assert(
    fc.property(json, (input) => {
      expect(() => schemas.map((schema) => schema.safeParse(input))).not.toThrow();
    }),
  );
});
