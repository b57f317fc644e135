/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { PublishedProduct } from '@/domain/product';

import { ProductPrice } from '../components/ProductPrice';
import { useRedemption } from '../discounts/discountOffers';

/** The form with the slots or the questions, which the bar's button submits from outside it. */
export const BUY_FORM_ID = 'buy-form';

interface BuyBarProps {
  product: PublishedProduct;
  label: string;
  /** Makes the action a link, for a page that has no form to submit. */
  href?: string;
  isDisabled?: boolean;
}

export function BuyBar({ product, label, href, isDisabled }: BuyBarProps) {
  const redemption = useRedemption(product);
  return (
    <aside class="stack buy-bar">
      <p>
        <ProductPrice type={product.type} priceKrw={product.priceKrw} redemption={redemption} />
      </p>
      {href ? (
        <a class="button" href={href} rel="nofollow">
          {label}
        </a>
      ) : (
        <button class="button" form={BUY_FORM_ID} disabled={isDisabled}>
          {label}
        </button>
      )}
    </aside>
  );
}
