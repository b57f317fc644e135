import type { ActionName } from '@/domain/actions';
import type { ServerContext } from '@/functions/src/context';

import { createAccountCases } from './accountCases';
import type { ActionCases } from './ActionCase';
import { createParties } from './createParties';
import { createInquiryCases } from './inquiryCases';
import { createMarketingCases } from './marketingCases';
import { createMediaCases } from './mediaCases';
import { createModerationCases } from './moderationCases';
import { createOrderCases } from './orderCases';
import { createProductCases } from './productCases';
import { createSettlementCases } from './settlementCases';

/** The return type makes an action without a case a type error. */
export async function createActionCases(context: ServerContext): Promise<ActionCases<ActionName>> {
  const parties = await createParties(context);
  return {
    ...(await createAccountCases(context, parties)),
    ...(await createInquiryCases(context, parties)),
    ...(await createMarketingCases(context, parties)),
    ...(await createMediaCases(context, parties)),
    ...(await createModerationCases(context, parties)),
    ...(await createOrderCases(context, parties)),
    ...(await createProductCases(context, parties)),
    ...(await createSettlementCases(context, parties)),
  };
}
