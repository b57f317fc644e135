/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { ActionError } from '@/domain/errors';
import { getOrderEntitlementId } from '@/domain/order';
import { refundReasonSchema } from '@/domain/orderInputs';

import { syncBriefDraft } from './briefs/briefDrafts';
import { getPurchasePath } from './library/purchasePaths';
import { loadReceipt } from './loadReceipt';
import { ReceiptPage } from './ReceiptPage';
import { refusePurchase } from './refusePurchase';
import { runAction } from '../../actions/runAction';
import { createStorefrontUrls } from '../createStorefrontUrls';
import { protectLongForm } from '../middleware';
import { renderNotice } from '../notices/renderNotice';
import type { RequestContext, StorefrontEnv } from '../StorefrontEnv';

/** A browser submits each line break as CRLF, which the buyer typed as one character. */
async function readReason(c: RequestContext): Promise<string> {
  const { reason } = await c.req.parseBody();
  return typeof reason === 'string' ? reason.replaceAll('\r\n', '\n') : '';
}

export const receiptRoutes = new Hono<StorefrontEnv>()
  // Shows a checkout to its buyer: the receipt, the cause of its failure, or that it is open.
  .get('/:checkoutId', async (c) => {
    const { baseUrl } = c.var.server.storefront;
    const { response, receipt, order } = await loadReceipt(c, c.req.param('checkoutId'));
    if (response) return response;

    const { checkout, sellerPage, email } = receipt;
    if (checkout.productType === 'commission') await syncBriefDraft(c, checkout);
    if (order) return c.render(<ReceiptPage {...receipt} order={order} />);
    if (checkout.renewedPeriod) {
      return c.redirect(`${baseUrl}${getPurchasePath(getOrderEntitlementId(checkout))}`, 303);
    }
    if (checkout.failure) {
      const { productId, failure, redemption } = checkout;
      c.set('discountCode', redemption?.code);
      return refusePurchase(c, failure, { productId, sellerPage, selection: checkout, email });
    }
    const retryUrl = createStorefrontUrls(baseUrl).getPaymentReturnUrl(checkout.id);
    return renderNotice(c, 'processing', { sellerPage, retryUrl });
  })
  // Requests a refund.
  .post('/:checkoutId', protectLongForm, async (c) => {
    const { server } = c.var;
    const { response, receipt, order } = await loadReceipt(c, c.req.param('checkoutId'));
    if (response) return response;
    if (!order) return c.notFound();

    const reason = await readReason(c);
    if (!refundReasonSchema.safeParse(reason).success) {
      const error = reason.trim() === '' ? 'reasonRequired' : 'reasonTooLong';
      c.status(422);
      return c.render(<ReceiptPage {...receipt} order={order} invalidReason={{ reason, error }} />);
    }
    try {
      await runAction(
        server,
        { userId: order.buyerId, isStaff: false },
        { action: 'requestRefund', input: { orderId: order.id, reason } },
      );
    } catch (error) {
      // The order has been refunded since the form was shown, which its receipt says.
      if (!(error instanceof ActionError && error.code === 'order-not-open')) throw error;
    }
    return c.redirect(createStorefrontUrls(server.storefront.baseUrl).getReceiptUrl(order.id), 303);
  });
