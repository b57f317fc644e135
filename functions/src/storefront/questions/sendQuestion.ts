import { createHash } from 'node:crypto';

import { error as logError } from 'firebase-functions/logger';

import { getErrorCode } from '@/domain/errors';
import { getInquiryId } from '@/domain/inquiry';
import type { PublishedProduct } from '@/domain/product';

import { runAction } from '../../actions/runAction';
import type { ServerContext } from '../../context';
import type { SendFailure } from '../text/englishMessageText';

interface Question {
  buyerId: string;
  product: PublishedProduct;
  formId: string;
  text: string;
}

const REFUSAL_CODES = [
  'rate-limited',
  'account-deleted',
  'inquiry-blocked',
  'inquiry-closed',
] as const;

function getSendFailure(error: unknown): SendFailure {
  const refusalCode = REFUSAL_CODES.find((code) => code === getErrorCode(error));
  if (refusalCode) return refusalCode;
  logError('A question from the web was not sent.', error);
  return 'unexpected';
}

/** Returns why the question was not sent, or `null` once it is in the buyer's thread. */
export async function sendQuestion(
  server: ServerContext,
  { buyerId, product, formId, text }: Question,
): Promise<SendFailure | null> {
  if (product.ownerId === buyerId) return 'own-product';
  const input = {
    inquiryId: getInquiryId({ buyerId, sellerId: product.ownerId, productId: product.id }),
    // The same form with the same text is a double submission. With other text, it is a new message.
    messageId: createHash('sha256').update(`${formId}:${text}`).digest('hex'),
    text,
    imageKey: null,
  };
  try {
    await runAction(server, { userId: buyerId, isStaff: false }, { action: 'sendMessage', input });
    return null;
  } catch (error) {
    return getSendFailure(error);
  }
}
