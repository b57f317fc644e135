/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPageTitle } from '@/domain/page';
import { type PublishedPage } from '@/domain/publishedPage';
import { getPolicyUrl } from '@/domain/storefrontUrls';

import { useStorefront } from '../StorefrontEnv';

export function PageFooter({ sellerPage }: { sellerPage?: PublishedPage }) {
  const { text, baseUrl, urls } = useStorefront();
  return (
    <footer>
      {sellerPage && (
        <>
          <p>{text.footer.seller(getPageTitle(sellerPage))}</p>
          <p>{text.footer.intermediary}</p>
        </>
      )}
      <a href={urls.homeUrl}>Madang</a>
      <a href={getPolicyUrl(baseUrl, 'terms')}>{text.footer.terms}</a>
      <a href={getPolicyUrl(baseUrl, 'privacy')}>{text.footer.privacy}</a>
    </footer>
  );
}
