/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Selection } from '@/domain/order';

import type { OfferQuote } from './discountOffers';
import { formStyles } from '../accounts/formStyles';
import { Icon } from '../components/Icon';
import { createStorefrontUrls } from '../createStorefrontUrls';
import { formatSlotParameter } from '../purchases/slotParameter';
import { useStorefront } from '../StorefrontEnv';

export const discountFieldStyles = `${formStyles}
.code summary{margin:-16px;padding:16px;cursor:pointer;list-style:none;border-radius:20px}
.code summary::-webkit-details-marker{display:none}
.code[open] summary>svg:last-child{transform:rotate(180deg)}
.code form{margin-top:16px}
.code .row{gap:8px}
.code input{text-transform:uppercase}
.code .button{min-height:52px;padding:10px 18px}`;

interface DiscountFieldProps {
  productId: string;
  selection: Selection;
  quote: OfferQuote | undefined;
  /** The code as the visitor typed it. */
  codeInput: string | undefined;
}

/** The applied code with a link that removes it, or a form that reloads checkout with a code. */
export function DiscountField({ productId, selection, quote, codeInput }: DiscountFieldProps) {
  const { text, baseUrl } = useStorefront();
  const urlWithoutCode = createStorefrontUrls(baseUrl).getCheckoutUrl(productId, selection);
  const { slotId, slotTime } = selection;
  if (quote?.refusal === null) {
    return (
      <section class="card row">
        <span class="tile">
          <Icon name="pricetag" />
        </span>
        <p class="strong grow" role="status">
          {text.discount.applied(quote.redemption.code)}
        </p>
        <a class="text-button" href={urlWithoutCode} aria-label={text.discount.removeCode}>
          {text.discount.remove}
        </a>
      </section>
    );
  }
  return (
    <details class="card code" open={quote !== undefined}>
      <summary class="row">
        <Icon name="pricetag-outline" size={20} />
        <span class="strong grow">{text.discount.label}</span>
        <Icon name="chevron-down" size={18} />
      </summary>
      <form class="group" action={urlWithoutCode}>
        {slotId && slotTime && (
          <input type="hidden" name="slot" value={formatSlotParameter(slotId, slotTime)} />
        )}
        <div class="row">
          <div class="field grow">
            <input
              name="code"
              value={codeInput}
              required
              autocomplete="off"
              autocapitalize="characters"
              spellcheck={false}
              aria-label={text.discount.label}
              aria-invalid={quote && 'true'}
              aria-describedby={quote && 'code-error'}
            />
          </div>
          <button class="button secondary">{text.discount.apply}</button>
        </div>
        {quote && (
          <p id="code-error" class="error" role="alert">
            {text.discount.refusals[quote.refusal]}
          </p>
        )}
      </form>
    </details>
  );
}
