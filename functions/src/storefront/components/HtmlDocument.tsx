/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { raw } from 'hono/html';
import type { Child } from 'hono/jsx';

import type { PublishedPage } from '@/domain/publishedPage';
import { getImageUrl } from '@/domain/storefrontUrls';

import { logoUrl } from './logoUrl';
import { PageFooter } from './PageFooter';
import { useStorefront } from '../StorefrontEnv';
import { stylesheet } from '../styles/stylesheet';
import { storefrontThemes } from '../styles/themeStyles';

interface LinkPreview {
  url: string;
  description: string;
  imageKey: string | null;
}

interface HtmlDocumentProps {
  title: string;
  /** Supplies the theme and the intermediary notice. */
  sellerPage?: PublishedPage;
  /** A page without one is kept out of search engines. */
  preview?: LinkPreview;
  /** Pinned to the bottom of the viewport. */
  bottomBar?: Child;
  children: Child;
}

function PreviewTags({ title, url, description, imageKey }: LinkPreview & { title: string }) {
  const { baseUrl } = useStorefront();
  return (
    <>
      <link rel="canonical" href={url} />
      <meta name="description" content={description} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Madang" />
      <meta property="og:url" content={url} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      {imageKey && <meta property="og:image" content={getImageUrl(baseUrl, imageKey, 1200)} />}
      <meta name="twitter:card" content="summary" />
    </>
  );
}

export function HtmlDocument(props: HtmlDocumentProps) {
  const { title, sellerPage, preview, bottomBar, children } = props;
  const { language } = useStorefront();
  const themeName = sellerPage?.theme ?? 'platform';
  return (
    <html lang={language} data-theme={themeName}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="theme-color" content={storefrontThemes[themeName].background[0]} />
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
          <PageFooter sellerPage={sellerPage} />
          {bottomBar}
        </div>
      </body>
    </html>
  );
}
