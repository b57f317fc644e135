import { limits } from '@/domain/limits';
import { formatKrw } from '@/domain/price';

import type { englishDiscountText } from './englishDiscountText';

export const koreanDiscountText: typeof englishDiscountText = {
  label: '할인 코드',
  apply: '적용',
  remove: '취소',
  removeCode: '할인 코드 적용 취소',
  applied: (code) => `${code} 코드 적용됨`,
  notApplied: '할인이 적용되지 않았어요',
  allProducts: (reduction) => `상품마다 최대 ${reduction} 할인돼요.`,
  oneProduct: (reduction) => `상품 하나가 최대 ${reduction} 할인돼요.`,
  saving: (amount) => `${amount} 할인돼요.`,
  firstMonthSaving: (amount, price) =>
    `첫 달에 ${amount} 할인되고, 다음 달부터는 매달 ${price}이에요.`,
  until: (date) => `${date}까지(한국 시간) 쓸 수 있어요.`,
  firstMonth: (price) => `첫 달, 이후\u00a0월\u00a0${price}`,
  price: '정가',
  code: (code) => `${code} 코드`,
  firstMonthCode: (code) => `${code} 코드(첫 달)`,
  amountPaid: '결제 금액',
  renewal: (price) =>
    `할인은 첫 달에만 적용돼요. 결제 수단이 등록되고, 다음 달부터 해지할 때까지 매달 ${price}이 자동으로 결제돼요.`,
  refusals: {
    unknown: '찾을 수 없는 코드예요. 철자를 확인해 주세요.',
    expired: '기간이 끝난 코드예요.',
    'used-up': '모두 소진된 코드예요.',
    paused: '크리에이터가 잠시 중지한 코드예요.',
    'other-product': '다른 상품에 쓰는 코드예요.',
    'minimum-price': `${formatKrw(limits.minPriceKrw)}보다 낮게 할인할 수는 없어요.`,
    'rate-limited': '코드를 너무 많이 입력했어요. 1분 뒤에 다시 시도해 주세요.',
  },
};
