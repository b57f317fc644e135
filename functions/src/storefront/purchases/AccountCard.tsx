/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { useStorefront } from '../StorefrontEnv';

export function AccountCard({ email, returnPath }: { email: string; returnPath: string }) {
  const { text, urls } = useStorefront();
  const [localPart, domain] = email.split('@');
  return (
    <form class="card row" method="post" action={urls.getAccountUrl('sign-out', returnPath)}>
      <div class="grow">
        <p class="detail">{text.checkout.account}</p>
        <p class="strong email">
          {localPart}
          <wbr />
          {domain && `@${domain}`}
        </p>
      </div>
      <button class="text-button" aria-label={text.checkout.changeAccount}>
        {text.checkout.change}
      </button>
    </form>
  );
}
