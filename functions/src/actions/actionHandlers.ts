import type { ActionInput, ActionName, ActionOutput } from '@/domain/actions';

import { accountHandlers } from '../accounts/accountHandlers';
import type { UserContext } from '../context';
import { orderHandlers } from '../orders/orderHandlers';
import { settlementHandlers } from '../settlements/settlementHandlers';
import { billingHandlers } from '../billing/billingHandlers';
import { inquiryHandlers } from '../inquiries/inquiryHandlers';
import { moderationHandlers } from '../moderation/moderationHandlers';
import { insightHandlers } from '../insights/insightHandlers';
import { discountHandlers } from '../discounts/discountHandlers';
import { mediaHandlers } from '../media/mediaHandlers';
import { cancelMembership } from '../memberships/cancelMembership';
import { registerPushToken, unregisterPushToken } from '../notifications/pushTokens';
import { pageHandlers } from '../pages/pageHandlers';
import { productHandlers } from '../products/productHandlers';
import { promotionHandlers } from '../promotions/promotionHandlers';

type ActionHandler<Name extends ActionName> = (
  context: UserContext,
  input: ActionInput<Name>,
) => ActionOutput<Name> extends null ? Promise<void> : Promise<ActionOutput<Name>>;

export const actionHandlers: { [Name in ActionName]: ActionHandler<Name> } = {
  cancelMembership,
  registerPushToken,
  unregisterPushToken,
  ...accountHandlers,
  ...insightHandlers,
  ...discountHandlers,
  ...mediaHandlers,
  ...pageHandlers,
  ...productHandlers,
  ...promotionHandlers,
  ...moderationHandlers,
  ...inquiryHandlers,
  ...billingHandlers,
  ...settlementHandlers,
  ...orderHandlers,
};
