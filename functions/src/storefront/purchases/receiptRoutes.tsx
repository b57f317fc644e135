/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { documentIdSchema } from '@/domain/documents';
import { getOrderEntitlementId } from '@/domain/order';

import { AccountCard } from './AccountCard';
import { syncBriefDraft } from './briefs/briefDrafts';
import { getPurchasePath } from './library/purchasePaths';
import { ReceiptPage } from './ReceiptPage';
import { refusePurchase } from './refusePurchase';
import { getCheckoutCollection } from '../../checkout/collections';
import { getCollections } from '../../firestore/collections';
import { readSession, redirectToSignIn } from '../accounts/sessions';
import { createStorefrontUrls, getReceiptPath } from '../createStorefrontUrls';
import { renderNotice } from '../notices/renderNotice';
import type { StorefrontEnv } from '../StorefrontEnv';

/** Shows a checkout to its buyer: the receipt, the cause of its failure, or that it is open. */
export const receiptRoutes = new Hono<StorefrontEnv>().get('/:checkoutId', async (c) => {
  const { server, catalog } = c.var;
  const checkoutId = documentIdSchema.safeParse(c.req.param('checkoutId')).data;
  if (checkoutId === undefined) return c.notFound();
  const session = await readSession(c);
  if (!session) return redirectToSignIn(c, getReceiptPath(checkoutId));
  const checkout = (await getCheckoutCollection(server.firestore).doc(checkoutId).get()).data();
  if (!checkout) return c.notFound();
  // A bank's app can return the buyer to another browser, where a different account is signed in.
  if (checkout.buyerId !== session.userId) {
    const details = <AccountCard email={session.email} returnPath={getReceiptPath(checkoutId)} />;
    return renderNotice(c, 'other-account', { details });
  }

  const sellerPage = await catalog.findSellerPage(checkout.sellerId);
  if (checkout.productType === 'commission') await syncBriefDraft(c, checkout);
  if (checkout.paidAt) {
    const { entitlements } = getCollections(server.firestore);
    const entitlement = (await entitlements.doc(getOrderEntitlementId(checkout)).get()).data();
    return c.render(
      <ReceiptPage
        checkout={checkout}
        paidAt={checkout.paidAt}
        email={session.email}
        entitlement={entitlement}
        sellerPage={sellerPage}
      />,
    );
  }
  if (checkout.renewedPeriod) {
    const purchasePath = getPurchasePath(getOrderEntitlementId(checkout));
    return c.redirect(`${server.storefront.baseUrl}${purchasePath}`, 303);
  }
  if (checkout.failure) {
    return refusePurchase(c, checkout.failure, {
      productId: checkout.productId,
      sellerPage,
      selection: checkout,
      email: session.email,
    });
  }
  const retryUrl = createStorefrontUrls(server.storefront.baseUrl).getPaymentReturnUrl(checkoutId);
  return renderNotice(c, 'processing', { sellerPage, retryUrl });
});
