/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Entitlement, Order } from '@/domain/order';

import { libraryStyles } from './libraryStyles';
import { Pager } from './Pager';
import { PURCHASES_PATH } from './purchasePaths';
import { PurchaseRow } from './PurchaseRow';
import type { ResultPage } from './readPage';
import { HtmlDocument } from '../../components/HtmlDocument';
import { IdentityLink } from '../../components/IdentityLink';
import { LibraryLinks } from '../../components/LibraryLinks';
import { StatusMessage } from '../../components/StatusMessage';
import { useStorefront } from '../../StorefrontEnv';
import { statusStyles } from '../../styles/statusStyles';
import { AccountCard } from '../AccountCard';
import { RefundList } from '../orders/RefundList';
import { purchaseStyles } from '../purchaseStyles';

interface PurchaseListPageProps {
  page: ResultPage<Entitlement>;
  refundedOrders: Order[];
  email: string;
  now: Date;
}

export function PurchaseListPage({ page, refundedOrders, email, now }: PurchaseListPageProps) {
  const { text, urls } = useStorefront();
  const isEmpty = page.isFirstPage && page.items.length === 0 && refundedOrders.length === 0;
  return (
    <HtmlDocument
      title={text.purchases.title}
      styles={[statusStyles, purchaseStyles, libraryStyles]}
    >
      <div class="stack">
        <form class="row spread" method="post" action={urls.getAccountUrl('sign-out', '/')}>
          <IdentityLink />
          <button class="text-button">{text.purchases.signOut}</button>
        </form>
        {isEmpty ? (
          <div class="empty">
            <StatusMessage
              icon="bag-handle-outline"
              title={text.purchases.emptyTitle}
              body={text.purchases.emptyBody}
            />
          </div>
        ) : (
          <h1>{text.purchases.title}</h1>
        )}
        <AccountCard email={email} returnPath={PURCHASES_PATH} />
        {!isEmpty && (
          <>
            {page.items.length > 0 && (
              <ul class="list">
                {page.items.map((entitlement) => (
                  <PurchaseRow entitlement={entitlement} now={now} />
                ))}
              </ul>
            )}
            <Pager path={PURCHASES_PATH} page={page} />
            <RefundList orders={refundedOrders} />
            <div class="list">
              <LibraryLinks />
            </div>
          </>
        )}
        <div class="centered">
          <a class="text-button detail" href={urls.accountDeletionUrl}>
            {text.deletion.link}
          </a>
        </div>
      </div>
    </HtmlDocument>
  );
}
