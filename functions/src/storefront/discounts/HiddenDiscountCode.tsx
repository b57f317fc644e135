/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { useStorefront } from '../StorefrontEnv';

/** A GET form replaces the query of its action, so it needs the code as a field. */
export function HiddenDiscountCode() {
  const { discountCode } = useStorefront();
  return discountCode ? <input type="hidden" name="code" value={discountCode} /> : null;
}
