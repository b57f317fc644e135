/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { BuyBar } from './BuyBar';
import { hasOpenSlot, type SlotPage } from './slotPage';
import type { Listing } from '../catalog/createCatalog';
import { useStorefront } from '../StorefrontEnv';

/** A page without an open slot links to another page, if there is one, which may have some. */
export function BookingBuyBar({ product, sellerPage, slotPage }: Listing & { slotPage: SlotPage }) {
  const { text, urls } = useStorefront();
  const { fromDate, nextDate } = slotPage;
  if (hasOpenSlot(slotPage, product)) return <BuyBar product={product} label={text.slots.book} />;
  if (!fromDate && !nextDate) {
    return <BuyBar product={product} label={text.slots.noneOpen} isDisabled />;
  }
  return (
    <BuyBar
      product={product}
      label={nextDate ? text.slots.later : text.slots.earliest}
      href={urls.getSlotsUrl(sellerPage.handle, product.id, nextDate)}
    />
  );
}
