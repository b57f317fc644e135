import type * as z from 'zod';

import { accountActions } from './accountActions';
import { billingActions } from './billingActions';
import { discountActions } from './discountActions';
import { inquiryActions } from './inquiryActions';
import { insightActions } from './insightActions';
import { mediaActions } from './mediaActions';
import { membershipActions } from './membershipActions';
import { moderationActions } from './moderationActions';
import { orderActions } from './orderActions';
import { pageActions } from './pageActions';
import { productActions } from './productActions';
import { promotionActions } from './promotionActions';
import { settlementActions } from './settlementActions';

export const FUNCTIONS_REGION = 'asia-northeast3';

/** The contract of the `dispatchAction` callable, which takes `{ action, input }`. */
export const actions = {
  ...accountActions,
  ...insightActions,
  ...discountActions,
  ...mediaActions,
  ...membershipActions,
  ...pageActions,
  ...productActions,
  ...promotionActions,
  ...moderationActions,
  ...inquiryActions,
  ...billingActions,
  ...settlementActions,
  ...orderActions,
};

export type ActionName = keyof typeof actions;
export type ActionInput<Name extends ActionName> = z.output<(typeof actions)[Name]['input']>;
export type ActionOutput<Name extends ActionName> = z.output<(typeof actions)[Name]['output']>;
