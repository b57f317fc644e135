/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getSeoulIsoDate } from '@/domain/dates';

import type { SlotPage } from './slotPage';
import type { Listing } from '../catalog/createCatalog';
import { HiddenDiscountCode } from '../discounts/HiddenDiscountCode';
import { useStorefront } from '../StorefrontEnv';

export function SlotPager({ product, sellerPage, slotPage }: Listing & { slotPage: SlotPage }) {
  const { text, urls } = useStorefront();
  const { fromDate, nextDate, now } = slotPage;
  const earliestUrl = urls.getSlotsUrl(sellerPage.handle, product.id);
  return (
    <nav class="list pager" aria-label={text.slots.title}>
      <div class="row">
        {fromDate && (
          <a class="button secondary grow" href={earliestUrl}>
            {text.slots.earliest}
          </a>
        )}
        {nextDate && (
          <a
            class="button secondary grow"
            href={urls.getSlotsUrl(sellerPage.handle, product.id, nextDate)}
            rel="nofollow"
          >
            {text.slots.later}
          </a>
        )}
      </div>
      <form class="row" action={earliestUrl}>
        <div class="field grow">
          <label for="date">{text.slots.date}</label>
          <input
            id="date"
            name="date"
            type="date"
            value={fromDate}
            min={getSeoulIsoDate(now)}
            required
          />
        </div>
        <HiddenDiscountCode />
        <button class="button secondary">{text.slots.showDate}</button>
      </form>
    </nav>
  );
}
