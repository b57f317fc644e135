/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { raw } from 'hono/html';
import type { Child } from 'hono/jsx';
import { useRequestContext } from 'hono/jsx-renderer';

import { getImageUrl } from '@/domain/storefrontUrls';

import { logoUrl } from './logoUrl';
import { PageFooter, type PageFooterProps } from './PageFooter';
import { createContentSecurityPolicy, type EmbedSources } from '../createSecurityHeaders';
import { BEACON_PATH, beaconScript } from '../insights/beaconScript';
import { type StorefrontEnv, useStorefront } from '../StorefrontEnv';
import { baseStyles } from '../styles/baseStyles';
import { createThemeStyles, storefrontThemes } from '../styles/themeStyles';

interface LinkPreview {
  url: string;
  description: string;
  /** `null` shows the platform's logo. */
  imageKey: string | null;
}

interface HtmlDocumentProps extends PageFooterProps {
  title: string;
  /** A page without one is kept out of search engines. */
  preview?: LinkPreview;
  /** The page's own rules, which follow the theme and the base styles. */
  styles?: string[];
  embedSources?: EmbedSources;
  /** Pinned to the bottom of the viewport. */
  bottomBar?: Child;
  /** Counts the visit to `sellerPage`, the view of `productId`, and the taps on blocks. */
  hasBeacon?: boolean;
  children: Child;
}

function PreviewTags({ title, url, description, imageKey }: LinkPreview & { title: string }) {
  const { baseUrl, urls } = useStorefront();
  const imageUrl = imageKey ? getImageUrl(baseUrl, imageKey, 1200) : urls.logoImageUrl;
  return (
    <>
      <link rel="canonical" href={url} />
      <meta name="description" content={description} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Madang" />
      <meta property="og:url" content={url} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      <meta property="og:image" content={imageUrl} />
      <meta name="twitter:card" content="summary" />
    </>
  );
}

/** Also sets the response's Content-Security-Policy, which names the inline content by its hash. */
export function HtmlDocument(props: HtmlDocumentProps) {
  const { title, sellerPage, preview, styles = [], embedSources, bottomBar, children } = props;
  const c = useRequestContext<StorefrontEnv>();
  const { language, baseUrl } = useStorefront();
  const themeName = sellerPage?.theme ?? 'platform';
  const theme = storefrontThemes[themeName];
  const stylesheet = [createThemeStyles(theme), baseStyles, ...styles]
    .join('')
    .replaceAll('\n', '');
  const script = props.hasBeacon ? beaconScript : undefined;
  c.header(
    'Content-Security-Policy',
    createContentSecurityPolicy(c.var.server, { stylesheet, script }, embedSources),
  );
  return (
    <html lang={language} data-theme={themeName}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="theme-color" content={theme.background[0]} />
        <title>{title}</title>
        {preview ? (
          <PreviewTags title={title} {...preview} />
        ) : (
          <meta name="robots" content="noindex" />
        )}
        <link rel="icon" href={logoUrl} />
        <style>{raw(stylesheet)}</style>
      </head>
      <body>
        <div class="sheet">
          <main>{children}</main>
          <PageFooter
            sellerPage={sellerPage}
            hasProducts={props.hasProducts}
            productId={props.productId}
          />
          {bottomBar}
        </div>
        {script && (
          <script
            data-url={`${baseUrl}${BEACON_PATH}`}
            data-handle={sellerPage?.handle}
            data-product={props.productId}
          >
            {raw(script)}
          </script>
        )}
      </body>
    </html>
  );
}
