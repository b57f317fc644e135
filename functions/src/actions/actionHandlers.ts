import type { ActionInput, ActionName, ActionOutput } from '@/domain/actions';

import { accountHandlers } from '../accounts/accountHandlers';
import { billingHandlers } from '../billing/billingHandlers';
import type { UserContext } from '../context';
import { discountHandlers } from '../discounts/discountHandlers';
import { inquiryHandlers } from '../inquiries/inquiryHandlers';
import { insightHandlers } from '../insights/insightHandlers';
import { mediaHandlers } from '../media/mediaHandlers';
import { cancelMembership } from '../memberships/cancelMembership';
import { moderationHandlers } from '../moderation/moderationHandlers';
import { registerPushToken, unregisterPushToken } from '../notifications/pushTokens';
import { orderHandlers } from '../orders/orderHandlers';
import { pageHandlers } from '../pages/pageHandlers';
import { productHandlers } from '../products/productHandlers';
import { promotionHandlers } from '../promotions/promotionHandlers';
import { settlementHandlers } from '../settlements/settlementHandlers';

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
