/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Firestore } from 'firebase-admin/firestore';
import { Hono } from 'hono';

import type { Entitlement } from '@/domain/order';

import { CancellationPage } from './CancellationPage';
import { downloadRoutes } from './downloadRoutes';
import { loadPurchase } from './loadPurchase';
import { PurchaseListPage } from './PurchaseListPage';
import { PurchasePage } from './PurchasePage';
import { getPurchasePath, PURCHASES_PATH } from './purchasePaths';
import { readPage } from './readPage';
import { runAction } from '../../../actions/runAction';
import { getCollections } from '../../../firestore/collections';
import { readSession, redirectToSignIn } from '../../accounts/sessions';
import { protectForm } from '../../middleware';
import type { RequestContext, StorefrontEnv } from '../../StorefrontEnv';

/** A membership has an order for each month, including those of an earlier membership. */
async function readOrders(firestore: Firestore, entitlement: Entitlement, cursor?: string) {
  const { orders } = getCollections(firestore);
  const { buyerId, productId, orderId } = entitlement;
  if (entitlement.productType === 'membership') {
    const query = orders.where('buyerId', '==', buyerId).where('productId', '==', productId);
    return readPage(query, cursor);
  }
  const order = (await orders.doc(orderId).get()).data();
  return { items: order ? [order] : [], isFirstPage: true, nextCursor: null };
}

async function listRefundedOrders(firestore: Firestore, buyerId: string) {
  const query = getCollections(firestore)
    .orders.where('buyerId', '==', buyerId)
    .where('refund.status', '==', 'completed');
  return (await readPage(query)).items;
}

function redirectToPurchase(c: RequestContext, { id }: Entitlement) {
  return c.redirect(`${c.var.server.storefront.baseUrl}${getPurchasePath(id)}`, 303);
}

export const purchaseRoutes = new Hono<StorefrontEnv>()
  .route('/downloads', downloadRoutes)
  .get('/', async (c) => {
    const { firestore, clock } = c.var.server;
    const session = await readSession(c);
    if (!session) return redirectToSignIn(c, PURCHASES_PATH);
    const query = getCollections(firestore).entitlements.where('buyerId', '==', session.userId);
    const page = await readPage(query, c.req.query('after'));
    const refundedOrders = page.isFirstPage
      ? await listRefundedOrders(firestore, session.userId)
      : [];
    return c.render(
      <PurchaseListPage
        page={page}
        refundedOrders={refundedOrders}
        email={session.email}
        now={clock.getCurrentTime()}
      />,
    );
  })
  .get('/:entitlementId', async (c) => {
    const { firestore } = c.var.server;
    const { response, purchase } = await loadPurchase(c, c.req.param('entitlementId'));
    if (response) return response;
    const [product, orders] = await Promise.all([
      getCollections(firestore).publishedProducts.doc(purchase.entitlement.productId).get(),
      readOrders(firestore, purchase.entitlement, c.req.query('after')),
    ]);
    return c.render(<PurchasePage {...purchase} product={product.data()} orders={orders} />);
  })
  .get('/:entitlementId/cancel', async (c) => {
    const { response, purchase } = await loadPurchase(c, c.req.param('entitlementId'));
    if (response) return response;
    const { renewal } = purchase.entitlement;
    if (!renewal) return redirectToPurchase(c, purchase.entitlement);
    return c.render(<CancellationPage {...purchase} paidUntil={renewal.nextChargeAt} />);
  })
  .post('/:entitlementId/cancel', protectForm, async (c) => {
    const { response, purchase } = await loadPurchase(c, c.req.param('entitlementId'));
    if (response) return response;
    const { buyerId, productId, productType } = purchase.entitlement;
    if (productType !== 'membership') return c.notFound();
    await runAction(
      c.var.server,
      { userId: buyerId, isStaff: false },
      { action: 'cancelMembership', input: { productId } },
    );
    return redirectToPurchase(c, purchase.entitlement);
  });
