import { limits } from '@/domain/limits';
import { formatKrw } from '@/domain/price';

export const englishDiscountText = {
  label: 'Discount code',
  apply: 'Apply',
  remove: 'Remove',
  removeCode: 'Remove the discount code',
  applied: (code: string) => `${code} applied`,
  notApplied: 'No discount applied',
  allProducts: (reduction: string) => `Up to ${reduction} off each product.`,
  oneProduct: (reduction: string) => `Up to ${reduction} off one product.`,
  saving: (amount: string) => `You save ${amount}.`,
  firstMonthSaving: (amount: string, price: string) =>
    `You save ${amount} on the first month. After that it’s ${price} a month.`,
  until: (date: string) => `Valid through ${date}, Korea time.`,
  firstMonth: (price: string) => `first month, then ${price}`,
  price: 'Price',
  code: (code: string) => `Code ${code}`,
  firstMonthCode: (code: string) => `Code ${code} (first month)`,
  amountPaid: 'Amount paid',
  renewal: (price: string) =>
    `The code covers only the first month. Your payment method is saved and then charged ${price} every month until you cancel.`,
  refusals: {
    unknown: 'This creator has no such code. Check the spelling.',
    expired: 'This code has expired.',
    'used-up': 'This code has been used up.',
    paused: 'The creator has paused this code.',
    'other-product': 'This code is for another product.',
    'minimum-price': `A code can’t take a price below ${formatKrw(limits.minPriceKrw)}.`,
    'rate-limited': 'Too many codes tried. Wait a minute, then try again.',
  },
};
