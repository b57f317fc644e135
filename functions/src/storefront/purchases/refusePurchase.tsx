/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Selection } from '@/domain/order';
import type { PublishedPage } from '@/domain/publishedPage';

import { AccountCard } from './AccountCard';
import { getCheckoutPath } from '../createStorefrontUrls';
import { type NoticeName, notices } from '../notices/notices';
import { renderNotice } from '../notices/renderNotice';
import { getRequestUrls, type RequestContext } from '../StorefrontEnv';

/** Another account may be able to make the purchase that these notices refuse. */
const ACCOUNT_NOTICES: NoticeName[] = ['already-owned', 'own-product', 'account-unavailable'];

interface RefusedPurchase {
  productId: string;
  sellerPage: PublishedPage | undefined;
  selection: Selection;
  email: string | undefined;
}

function getRetryUrl(c: RequestContext, name: NoticeName, purchase: RefusedPurchase) {
  const { productId, sellerPage, selection } = purchase;
  const urls = getRequestUrls(c);
  const { action } = notices[name];
  if (action === 'chooseTime') return sellerPage && urls.getSlotsUrl(sellerPage.handle, productId);
  if (action === 'editBrief') return urls.getBriefUrl(productId);
  return urls.getCheckoutUrl(productId, selection);
}

/** Renders the notice `name`, with a next step that keeps the buyer's selection and code. */
export function refusePurchase(c: RequestContext, name: NoticeName, purchase: RefusedPurchase) {
  const { productId, sellerPage, selection, email } = purchase;
  return renderNotice(c, name, {
    sellerPage,
    retryUrl: getRetryUrl(c, name, purchase),
    details: email !== undefined && ACCOUNT_NOTICES.includes(name) && (
      <AccountCard
        email={email}
        returnPath={getCheckoutPath(productId, selection, c.var.discountCode)}
      />
    ),
  });
}
