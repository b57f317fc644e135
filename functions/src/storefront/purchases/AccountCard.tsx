/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { useStorefront } from '../StorefrontEnv';

export function AccountCard({ email, returnPath }: { email: string; returnPath: string }) {
  const { text, urls } = useStorefront();
  return (
    <form class="card row" method="post" action={urls.getAccountUrl('sign-out', returnPath)}>
      <div class="grow">
        <p class="detail">{text.checkout.account}</p>
        <p class="strong email">{email}</p>
      </div>
      <button class="text-button" aria-label={text.checkout.changeAccount}>
        {text.checkout.change}
      </button>
    </form>
  );
}
