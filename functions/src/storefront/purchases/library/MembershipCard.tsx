/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDate, formatSeoulDateTime } from '@/domain/dates';
import { getListPriceKrw } from '@/domain/discountRules';
import { getMembershipStatus } from '@/domain/membership';
import { formatKrw } from '@/domain/price';

import { MembershipBadge } from './MembershipBadge';
import type { PurchaseProps } from './PurchaseLayout';
import { getCancellationPath } from './purchasePaths';
import { useStorefront } from '../../StorefrontEnv';
import { type Fact, FactList } from '../FactList';

export function MembershipCard(props: PurchaseProps & { isForSale: boolean }) {
  const { entitlement, now, isForSale } = props;
  const { text, baseUrl, urls, language } = useStorefront();
  const { id, productId, createdAt, renewal, activeUntil } = entitlement;
  const status = getMembershipStatus(entitlement, now);

  const facts: Fact[] = [
    [text.purchases.monthlyPrice, formatKrw(getListPriceKrw(entitlement))],
    [text.purchases.joinedAt, formatSeoulDate(createdAt, language)],
  ];
  if (status === 'renewing' && renewal) {
    facts.push([text.checkout.nextCharge, formatSeoulDate(renewal.nextChargeAt, language)]);
  } else if (activeUntil) {
    const label = status === 'ended' ? text.purchases.endedAt : text.purchases.activeUntil;
    facts.push([label, `${formatSeoulDateTime(activeUntil, language)} KST`]);
  }

  return (
    <section class="card list">
      <div class="row">
        <h2 class="grow">{text.productTypes.membership}</h2>
        <MembershipBadge status={status} />
      </div>
      <p class="muted note">{text.purchases.statusNotes[status]}</p>
      <FactList facts={facts} />
      {(status === 'renewing' || status === 'retrying') && (
        <a class="button secondary" href={`${baseUrl}${getCancellationPath(id)}`}>
          {text.purchases.cancel}
        </a>
      )}
      {status === 'ended' && isForSale && (
        <a class="button secondary" href={urls.getCheckoutUrl(productId)}>
          {text.purchases.rejoin}
        </a>
      )}
    </section>
  );
}
