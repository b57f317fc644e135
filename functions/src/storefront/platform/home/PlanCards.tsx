/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { calculateCommission, formatCommissionRate } from '@/domain/commission';
import type { PlanTier } from '@/domain/plan';
import { formatKrw } from '@/domain/price';

import { useStorefront } from '../../StorefrontEnv';

const TIERS: PlanTier[] = ['free', 'basic', 'premium'];
const EXAMPLE_PRICE_KRW = 20_000;

export function PlanCards() {
  const { plans } = useStorefront().text.home;
  return (
    <ul class="columns">
      {TIERS.map((tier) => {
        const { commissionRate, netKrw } = calculateCommission(EXAMPLE_PRICE_KRW, tier);
        return (
          <li class="card list">
            <div>
              <h3>{plans.names[tier]}</h3>
              <p class="detail">{tier === 'free' ? plans.noFee : plans.subscription}</p>
            </div>
            <p class="muted">
              <strong class="rate">{formatCommissionRate(commissionRate)}</strong>{' '}
              {plans.commission}
            </p>
            <p class="row net">
              <span class="detail grow">{plans.example(formatKrw(EXAMPLE_PRICE_KRW))}</span>
              <span class="price">{formatKrw(netKrw)}</span>
            </p>
          </li>
        );
      })}
    </ul>
  );
}
