/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { documentIdSchema } from '@/domain/documents';
import { getOrderEntitlementId } from '@/domain/order';

import { AccountCard } from './AccountCard';
import { getCheckoutCollection } from '../../checkout/collections';
import { getCollections } from '../../firestore/collections';
import { readSession, redirectToSignIn } from '../accounts/sessions';
import { getReceiptPath } from '../createStorefrontUrls';
import { renderNotice } from '../notices/renderNotice';
import type { RequestContext } from '../StorefrontEnv';

/** Returns the visitor's checkout and its `order`, or the response that ends the request. */
export async function loadReceipt(c: RequestContext, checkoutId: string) {
  const { server, catalog } = c.var;
  if (!documentIdSchema.safeParse(checkoutId).success) return { response: await c.notFound() };
  const returnPath = getReceiptPath(checkoutId);
  const session = await readSession(c);
  if (!session) return { response: redirectToSignIn(c, returnPath) };

  const checkout = (await getCheckoutCollection(server.firestore).doc(checkoutId).get()).data();
  if (!checkout) return { response: await c.notFound() };
  // A bank's app can return the buyer to another browser, where a different account is signed in.
  if (checkout.buyerId !== session.userId) {
    const details = <AccountCard email={session.email} returnPath={returnPath} />;
    return { response: await renderNotice(c, 'other-account', { details }) };
  }

  const { orders, entitlements } = getCollections(server.firestore);
  const [sellerPage, order, entitlement] = await Promise.all([
    catalog.findSellerPage(checkout.sellerId),
    orders.doc(checkoutId).get(),
    entitlements.doc(getOrderEntitlementId(checkout)).get(),
  ]);
  return {
    receipt: { checkout, sellerPage, email: session.email, entitlement: entitlement.data() },
    order: order.data(),
  };
}
