/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDateTime } from '@/domain/dates';

import { PurchaseLayout, type PurchaseProps } from './PurchaseLayout';
import { getCancellationPath, getPurchasePath } from './purchasePaths';
import { useStorefront } from '../../StorefrontEnv';

export function CancellationPage({ paidUntil, ...purchase }: PurchaseProps & { paidUntil: Date }) {
  const { text, baseUrl, language } = useStorefront();
  const { id } = purchase.entitlement;
  return (
    <PurchaseLayout {...purchase}>
      <section class="card">
        <h2>{text.cancellation.title}</h2>
        <ul class="terms note group">
          <li>{text.cancellation.noCharge}</li>
          <li>
            {paidUntil > purchase.now
              ? text.cancellation.accessUntil(formatSeoulDateTime(paidUntil, language))
              : text.cancellation.accessEndsNow}
          </li>
          <li>{text.cancellation.rejoin}</li>
        </ul>
      </section>
      <form class="list" method="post" action={`${baseUrl}${getCancellationPath(id)}`}>
        <button class="button destructive">{text.purchases.cancel}</button>
        <a class="button secondary" href={`${baseUrl}${getPurchasePath(id)}`}>
          {text.cancellation.keep}
        </a>
      </form>
    </PurchaseLayout>
  );
}
