/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { useRequestContext } from 'hono/jsx-renderer';

import { formatSeoulDate, getSeoulDayRange } from '@/domain/dates';
import type { Discount } from '@/domain/discount';
import { formatReduction, getDiscountStatus } from '@/domain/discountRules';
import { formatKrw } from '@/domain/price';
import type { PublishedProduct } from '@/domain/product';

import { type OfferQuote, quoteOffer } from './discountOffers';
import { Icon, type IconName } from '../components/Icon';
import { type StorefrontEnv, useStorefront } from '../StorefrontEnv';

function Banner({ icon, title, details }: { icon: IconName; title: string; details: string[] }) {
  return (
    <div class="card row" role="status">
      <span class="tile">
        <Icon name={icon} />
      </span>
      <div class="grow">
        <p class="strong">{title}</p>
        <p class="detail">{details.join(' ')}</p>
      </div>
    </div>
  );
}

/** Does not repeat the code, because anyone can write a link with any text in it. */
function RefusalBanner({ refusal }: { refusal: NonNullable<OfferQuote['refusal']> }) {
  const { discount } = useStorefront().text;
  return (
    <Banner
      icon="information-circle-outline"
      title={discount.notApplied}
      details={[discount.refusals[refusal]]}
    />
  );
}

function AppliedBanner({ discount, details }: { discount: Discount; details: string[] }) {
  const { text, language } = useStorefront();
  const { code, lastDate } = discount;
  const lastDay = lastDate && formatSeoulDate(getSeoulDayRange(lastDate).start, language);
  return (
    <Banner
      icon="pricetag"
      title={text.discount.applied(code)}
      details={lastDay ? [...details, text.discount.until(lastDay)] : details}
    />
  );
}

/** Renders nothing for a request without a code. */
export function PageDiscountBanner() {
  const { discountOffer: offer, server } = useRequestContext<StorefrontEnv>().var;
  const { text } = useStorefront();
  if (!offer) return null;
  if (offer.refusal) return <RefusalBanner refusal={offer.refusal} />;

  const { discount } = offer;
  const status = getDiscountStatus(discount, server.clock.getCurrentTime());
  if (status !== 'active') return <RefusalBanner refusal={status} />;
  const describeOffer = text.discount[discount.productId === null ? 'allProducts' : 'oneProduct'];
  return <AppliedBanner discount={discount} details={[describeOffer(formatReduction(discount))]} />;
}

/** Renders nothing for a request without a code. */
export function ProductDiscountBanner({ product }: { product: PublishedProduct }) {
  const c = useRequestContext<StorefrontEnv>();
  const { text } = useStorefront();
  const offer = c.var.discountOffer;
  const quote = quoteOffer(c, product);
  if (quote?.refusal) return <RefusalBanner refusal={quote.refusal} />;
  if (!quote || offer?.refusal !== null) return null;

  const saving = formatKrw(quote.redemption.discountKrw);
  const detail =
    product.type === 'membership'
      ? text.discount.firstMonthSaving(saving, formatKrw(product.priceKrw))
      : text.discount.saving(saving);
  return <AppliedBanner discount={offer.discount} details={[detail]} />;
}
