/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { useStorefront } from '../StorefrontEnv';

export function RefundLink() {
  const { text, urls } = useStorefront();
  return (
    <p class="centered">
      <a class="text-button" href={urls.contactUrl}>
        {text.actions.requestRefund}
      </a>
    </p>
  );
}
