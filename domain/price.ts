import * as z from 'zod';

import { limits } from './limits';
import { failWith } from './validation';

const krwFormat = new Intl.NumberFormat('en-US');

export function formatKrw(amountKrw: number): string {
  return `${amountKrw < 0 ? '−' : ''}₩${krwFormat.format(Math.abs(amountKrw))}`;
}

export const priceKrwSchema = z
  .number(failWith('price-out-of-range'))
  .min(limits.minPriceKrw, failWith('price-out-of-range'))
  .max(limits.maxPriceKrw, failWith('price-out-of-range'))
  .int(failWith('price-not-whole'));

/** Korean Windows fonts draw the backslash as the won sign, so copied prices can contain it. */
const CURRENCY_AND_SPACE_PATTERN = /[₩\\원\s]|krw|won/gi;

/** A comma before only one or two final digits is a decimal comma, or a missing digit. */
const DECIMAL_PATTERN = /\d\.\d|,\d{1,2}$/;

/** Converts an amount as typed, such as `15,000원`, to whole won. */
export const krwInputSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((input) => input.replace(CURRENCY_AND_SPACE_PATTERN, ''))
  .min(1, failWith('price-required'))
  .refine((input) => !DECIMAL_PATTERN.test(input), failWith('price-not-whole'))
  .regex(/^\d[\d,]*$/, failWith('price-not-a-number'))
  .transform((input) => Number(input.replaceAll(',', '')));

export const priceInputSchema = krwInputSchema.pipe(priceKrwSchema);
