import type { inquiryActions } from '@/domain/actions/inquiryActions';
import type { ServerContext } from '@/functions/src/context';
import { askQuestion } from '@/tests/support/server/moderationFactories';
import { createProduct } from '@/tests/support/server/productFactories';

import type { ActionCases, Refusal } from './ActionCase';
import type { Parties } from './createParties';

export async function createInquiryCases(
  context: ServerContext,
  { seller, stranger, buyer, staff }: Parties,
): Promise<ActionCases<keyof typeof inquiryActions | 'reportInquiry'>> {
  const product = await createProduct(context, seller, { type: 'commission' });
  const inquiryId = await askQuestion(context, buyer, product);
  const wrongUsers: Refusal = { callers: { stranger, staff }, code: 'forbidden' };

  return {
    sendMessage: {
      caller: buyer,
      input: { inquiryId, messageId: 'message', text: 'Hello', imageKey: null },
      wrongUsers,
    },
    markInquiryRead: { caller: seller, input: { inquiryId, seenCount: 1 }, wrongUsers },
    setUserBlocked: { caller: seller, input: { inquiryId, isBlocked: false }, wrongUsers },
    reportInquiry: {
      caller: buyer,
      input: { inquiryId, reportId: 'report', category: 'spam', details: 'Advertising' },
      wrongUsers,
    },
  };
}
