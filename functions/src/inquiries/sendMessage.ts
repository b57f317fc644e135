import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';

import { appendMessage } from './appendMessage';
import { assertThreadAccess } from './assertThreadAccess';
import type { UserContext } from '../context';
import { verifyFiles } from '../products/verifyFiles';
import { consumeRateLimit } from '../storefront/consumeRateLimit';

export async function sendMessage(
  context: UserContext,
  { inquiryId, messageId, text, imageKey }: ActionInput<'sendMessage'>,
): Promise<void> {
  const { firestore, userId } = context;
  await assertThreadAccess(context, inquiryId);
  if (!(await consumeRateLimit(context, `messages:${userId}`, limits.maxMessagesPerMinute))) {
    throw new ActionError('rate-limited', `User ${userId} exceeded maxMessagesPerMinute.`);
  }

  const result = await firestore.runTransaction(async (transaction) => {
    const files = imageKey === null ? [] : [{ storageKey: imageKey }];
    const [image] = await verifyFiles(context, transaction, ['message'], files);
    const message = { inquiryId, messageId, senderId: userId, text, image };
    return appendMessage(context, transaction, message);
  });
  if (result === 'inquiry-blocked' || result === 'inquiry-closed') {
    throw new ActionError(result, `Inquiry ${inquiryId} refused message ${messageId}: ${result}.`);
  }
}
