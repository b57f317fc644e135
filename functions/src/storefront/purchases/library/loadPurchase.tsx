/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { documentIdSchema } from '@/domain/documents';

import { getPurchasePath } from './purchasePaths';
import { getCollections } from '../../../firestore/collections';
import { readSession, redirectToSignIn } from '../../accounts/sessions';
import { renderNotice } from '../../notices/renderNotice';
import type { RequestContext } from '../../StorefrontEnv';
import { AccountCard } from '../AccountCard';

/** Returns the visitor's purchase, or the response that ends the request. */
export async function loadPurchase(c: RequestContext, entitlementId: string) {
  const { server, catalog } = c.var;
  if (!documentIdSchema.safeParse(entitlementId).success) return { response: await c.notFound() };
  const returnPath = getPurchasePath(entitlementId);
  const session = await readSession(c);
  if (!session) return { response: redirectToSignIn(c, returnPath) };

  const { entitlements } = getCollections(server.firestore);
  const entitlement = (await entitlements.doc(entitlementId).get()).data();
  // One response for both causes, so that an id does not reveal what another account has bought.
  if (entitlement?.buyerId !== session.userId) {
    const details = <AccountCard email={session.email} returnPath={returnPath} />;
    return { response: await renderNotice(c, 'purchase-not-found', { details }) };
  }

  const sellerPage = await catalog.findSellerPage(entitlement.sellerId);
  return { purchase: { entitlement, sellerPage, now: server.clock.getCurrentTime() } };
}
