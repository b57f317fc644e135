/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPageTitle } from '@/domain/page';
import { type PublishedPage } from '@/domain/publishedPage';

import { Avatar } from './Avatar';
import { logoUrl } from './logoUrl';
import { useStorefront } from '../StorefrontEnv';

/** Says whose page this is, and links to it: the seller's, or otherwise the platform's. */
export function IdentityLink({ sellerPage }: { sellerPage?: PublishedPage }) {
  const { urls } = useStorefront();
  return sellerPage ? (
    <a class="identity row" href={urls.getPageUrl(sellerPage.handle)}>
      <Avatar page={sellerPage} size="small" />
      {getPageTitle(sellerPage)}
    </a>
  ) : (
    <a class="identity row" href={urls.homeUrl}>
      <img src={logoUrl} width={36} height={36} alt="" />
      Madang
    </a>
  );
}
