import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { documentIdSchema } from '../documents';
import { deliveryDraftSchema, refundReasonSchema } from '../orderInputs';

const orderInput = z.object({ orderId: documentIdSchema });
const entitlementInput = z.object({ entitlementId: documentIdSchema });

export const orderActions = {
  /** For the seller of a `paid` commission. */
  markOrderDelivered: {
    access: 'user',
    input: orderInput.extend(deliveryDraftSchema.shape),
    output: noOutput,
  },
  /** Idempotent. For the seller. `slotId` is a future slot of the same product that is not full. */
  moveBooking: {
    access: 'user',
    input: orderInput.extend({ slotId: documentIdSchema }),
    output: noOutput,
  },
  /**
   * Idempotent. For the seller and staff. Also declines a commission and cancels a booking.
   * Reconciliation finishes a refund that is still `pending`.
   */
  refundOrder: {
    access: 'user',
    input: orderInput,
    output: z.object({ status: z.enum(['pending', 'completed']) }),
  },
  /**
   * For the buyer. Changes nothing while a request is open. With `entitlementId`, the request is
   * for the current order, which for a membership is that of its last paid month.
   */
  requestRefund: {
    access: 'user',
    input: z.union([entitlementInput, orderInput]).and(z.object({ reason: refundReasonSchema })),
    output: noOutput,
  },
  /** Idempotent. For the seller and staff. Closes the open request without a refund. */
  closeRefundRequest: { access: 'user', input: orderInput, output: noOutput },
  /** Idempotent. For a member who reads posts. `signDownloadUrl` records the opening of a file. */
  recordOpening: { access: 'user', input: entitlementInput, output: noOutput },
} as const satisfies ActionTable;
