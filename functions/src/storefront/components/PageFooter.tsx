/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPageTitle } from '@/domain/page';
import { type PublishedPage } from '@/domain/publishedPage';
import { getPolicyUrl, getSellerDetailsUrl } from '@/domain/storefrontUrls';

import { useStorefront } from '../StorefrontEnv';

export interface PageFooterProps {
  /** Supplies the theme and the intermediary notice. */
  sellerPage?: PublishedPage;
  /** `false` on a creator's page that offers nothing for sale, and so needs no seller details. */
  hasProducts?: boolean;
  /** Makes the Report link name this product instead of the page. */
  productId?: string;
}

export function PageFooter({ sellerPage, hasProducts = true, productId }: PageFooterProps) {
  const { text, baseUrl, urls } = useStorefront();
  const describeSeller = hasProducts ? text.footer.seller : text.footer.owner;
  return (
    <footer>
      {sellerPage && (
        <>
          <p>
            {describeSeller(getPageTitle(sellerPage))}{' '}
            {hasProducts && (
              <a href={getSellerDetailsUrl(baseUrl, sellerPage.handle)}>
                {text.footer.sellerDetails}
              </a>
            )}
          </p>
          <p>{text.footer.intermediary}</p>
        </>
      )}
      <a href={getPolicyUrl(baseUrl, 'terms')}>{text.footer.terms}</a>
      <a href={getPolicyUrl(baseUrl, 'privacy')}>{text.footer.privacy}</a>
      <a href={urls.contactUrl}>{text.policies.contact.title}</a>
      {sellerPage && (
        <a href={urls.getReportUrl(sellerPage.handle, productId)} rel="nofollow">
          {text.report.link}
        </a>
      )}
      <a href={urls.homeUrl}>{text.footer.home}</a>
    </footer>
  );
}
