/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { SentPage } from '../../components/SentPage';
import { useStorefront } from '../../StorefrontEnv';

export function AccountDeletedPage() {
  const { text, urls } = useStorefront();
  return (
    <SentPage title={text.deletion.deletedTitle} body={text.deletion.deletedBody}>
      <a class="button secondary" href={urls.homeUrl}>
        {text.deletion.home}
      </a>
    </SentPage>
  );
}
