/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import {
  blockerIcons,
  type DeletionPreview,
  getBlockerRoute,
  type OrderBlocker,
} from '@/domain/accountDeletion';

import { Icon, type IconName } from '../../components/Icon';
import { getReceiptPath } from '../../createStorefrontUrls';
import { getPurchasePath } from '../../purchases/library/purchasePaths';
import { useStorefront } from '../../StorefrontEnv';

const APP_SCHEME = 'madang:';

interface BlockerLinkProps {
  url: string;
  icon: IconName;
  title: string;
  detail: string;
}

/** A seller's screens exist only in the app. */
function getBlockerUrl(baseUrl: string, blocker: OrderBlocker): string {
  const { kind, role, orderId } = blocker;
  if (role === 'seller') return `${APP_SCHEME}/${getBlockerRoute(blocker)}`;
  const hasPurchasePage = kind === 'commission' || kind === 'booking';
  return `${baseUrl}${hasPurchasePage ? getPurchasePath(orderId) : getReceiptPath(orderId)}`;
}

function BlockerLink({ url, icon, title, detail }: BlockerLinkProps) {
  const { text } = useStorefront();
  return (
    <a class="card row blocker" href={url}>
      <span class="tile">
        <Icon name={icon} />
      </span>
      <div class="grow">
        <p class="strong">{title}</p>
        <p class="detail">{detail}</p>
        {url.startsWith(APP_SCHEME) && <p class="detail in-app">{text.deletion.opensInApp}</p>}
      </div>
      <Icon name="chevron-forward" size={16} />
    </a>
  );
}

export function BlockerList({
  pendingBalanceKrw,
  hasRenewingMembers,
  orderBlockers,
}: DeletionPreview) {
  const { text, baseUrl, urls } = useStorefront();
  const { blockedTitle, blockedBody, balanceTitle, balanceDetail, blockers } = text.deletion;
  return (
    <section class="list">
      <header>
        <h2>{blockedTitle}</h2>
        <p class="detail">{blockedBody}</p>
      </header>
      {pendingBalanceKrw > 0 && (
        <BlockerLink
          url={`${APP_SCHEME}//settlements`}
          icon="wallet-outline"
          title={balanceTitle(pendingBalanceKrw)}
          detail={balanceDetail}
        />
      )}
      {pendingBalanceKrw > 0 && hasRenewingMembers && (
        <BlockerLink
          url={`${APP_SCHEME}//settings/delete-account`}
          icon="people-outline"
          title={text.deletion.renewalsTitle}
          detail={text.deletion.renewalsDetail}
        />
      )}
      {orderBlockers.map((blocker) => (
        <BlockerLink
          url={getBlockerUrl(baseUrl, blocker)}
          icon={blockerIcons[blocker.kind]}
          title={blocker.productTitle}
          detail={blockers[blocker.role][blocker.kind]}
        />
      ))}
      <a class="button" href={urls.accountDeletionUrl}>
        {text.deletion.checkAgain}
      </a>
    </section>
  );
}
