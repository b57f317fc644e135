/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulTime, formatSeoulTimeRange, formatSeoulWeekday } from '@/domain/dates';
import type { Slot } from '@/domain/slot';

import { BUY_FORM_ID } from './BuyBar';
import { getCommonMinutes, isSlotOpen, type SlotPage } from './slotPage';
import { SlotPager } from './SlotPager';
import type { Listing } from '../catalog/createCatalog';
import { Icon } from '../components/Icon';
import { HiddenDiscountCode } from '../discounts/HiddenDiscountCode';
import { formatSlotParameter } from '../purchases/slotParameter';
import { useStorefront } from '../StorefrontEnv';

function SlotOption({
  slot,
  isOpen,
  showsEnd,
}: {
  slot: Slot;
  isOpen: boolean;
  showsEnd: boolean;
}) {
  const { text } = useStorefront();
  const { id, startsAt, minutes, capacity, booked } = slot;
  return (
    <label class="slot">
      <input
        type="radio"
        name="slot"
        value={formatSlotParameter(id, slot)}
        required
        disabled={!isOpen}
      />
      <span>
        <b>{showsEnd ? formatSeoulTimeRange(startsAt, minutes) : formatSeoulTime(startsAt)}</b>{' '}
        {isOpen ? text.slots.remaining(capacity - booked) : text.slots.unavailable}
      </span>
    </label>
  );
}

export function SlotPicker({ product, sellerPage, slotPage }: Listing & { slotPage: SlotPage }) {
  const { text, urls, language } = useStorefront();
  const { days, fromDate, nextDate, now } = slotPage;
  const showsEnd = getCommonMinutes(slotPage) === undefined;
  return (
    <section id="slots" class="list">
      <div class="heading">
        <h2>{text.slots.title}</h2>
        <p class="detail">{text.slots.timeZone} (UTC+9)</p>
      </div>
      {days.length === 0 && (
        <div class="card centered">
          <span class="tile">
            <Icon name="calendar-outline" />
          </span>
          <p class="strong">{fromDate ? text.slots.emptyFromDate : text.slots.emptyTitle}</p>
          <p class="detail">{text.slots.emptyBody}</p>
        </div>
      )}
      <form id={BUY_FORM_ID} class="days" action={urls.getCheckoutUrl(product.id)}>
        {days.map(({ date, slots }) => (
          <fieldset>
            <legend>{formatSeoulWeekday(date, language, now)}</legend>
            <div class={showsEnd ? 'slots wide' : 'slots'}>
              {slots.map((slot) => (
                <SlotOption
                  slot={slot}
                  isOpen={isSlotOpen(slot, product, now)}
                  showsEnd={showsEnd}
                />
              ))}
            </div>
          </fieldset>
        ))}
        <HiddenDiscountCode />
      </form>
      {(fromDate ?? nextDate) && (
        <SlotPager product={product} sellerPage={sellerPage} slotPage={slotPage} />
      )}
    </section>
  );
}
