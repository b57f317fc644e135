/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { ContactPage } from './ContactPage';
import { redirectToPromotedProduct, takeFeaturedListings } from './featured/featuredRequests';
import { HomePage } from './home/HomePage';
import { PolicyPage } from './PolicyPage';
import { logoSvg } from '../components/logoUrl';
import { allowPublicCaching } from '../middleware';
import type { RequestContext, StorefrontEnv } from '../StorefrontEnv';

const FILE_HEADERS = { 'Cache-Control': 'public, max-age=86400' };

/** Below `/-/`, crawlers may fetch only these. */
const CRAWLABLE_PATHS = ['terms', 'privacy', 'contact', 'logo.png', 'media/'];

function sendRobotsFile(c: RequestContext) {
  const { pathname } = new URL(`${c.var.server.storefront.baseUrl}/-/`);
  const allowRules = CRAWLABLE_PATHS.map((path) => `Allow: ${pathname}${path}\n`).join('');
  return c.text(`User-agent: *\n${allowRules}Disallow: ${pathname}\n`, 200, FILE_HEADERS);
}

/** Link previews and `/favicon.ico` do not accept SVG. Both accept PNG. */
async function sendLogoImage(c: RequestContext, width: number) {
  const { default: sharp } = await import('sharp');
  const png = await sharp(Buffer.from(logoSvg)).resize(width).png().toBuffer();
  return c.body(new Uint8Array(png), 200, {
    ...FILE_HEADERS,
    'Content-Type': 'image/png',
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
}

/** It sets no `reusableUntil`, because each response has its own Featured order and counts views. */
async function renderHomePage(c: RequestContext) {
  return c.render(<HomePage featuredListings={await takeFeaturedListings(c)} />);
}

export const platformRoutes = new Hono<StorefrontEnv>()
  .get('/', allowPublicCaching, renderHomePage)
  .get('/-/featured/:promotionId', redirectToPromotedProduct)
  .get('/-/terms', allowPublicCaching, (c) => c.render(<PolicyPage policy="terms" />))
  .get('/-/privacy', allowPublicCaching, (c) => c.render(<PolicyPage policy="privacy" />))
  .get('/-/contact', allowPublicCaching, (c) => c.render(<ContactPage />))
  .get('/-/logo.png', (c) => sendLogoImage(c, 600))
  .get('/favicon.ico', (c) => sendLogoImage(c, 48))
  .get('/robots.txt', sendRobotsFile);
