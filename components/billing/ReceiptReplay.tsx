import { useReceiptReplay } from '@/hooks/billing/useReceiptReplay';

/** A component of its own, so that a delayed receipt does not re-render the navigator. */
export function ReceiptReplay() {
  useReceiptReplay();
  return null;
}
