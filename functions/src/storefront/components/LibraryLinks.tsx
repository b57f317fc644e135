/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Child } from 'hono/jsx';

import { StoreLinks } from './StoreLinks';
import { useStorefront } from '../StorefrontEnv';

interface LibraryLinksProps {
  /** Opens this purchase instead of the Library. */
  entitlementId?: string;
  /** Further actions, which precede the store links. */
  children?: Child;
}

export function LibraryLinks({ entitlementId, children }: LibraryLinksProps) {
  const { text } = useStorefront();
  return (
    <>
      {entitlementId ? (
        <a class="button" href={`madang://purchases/${entitlementId}`}>
          {text.actions.openPurchase}
        </a>
      ) : (
        <a class="button" href="madang://library">
          {text.actions.openLibrary}
        </a>
      )}
      {children}
      <StoreLinks />
    </>
  );
}
