/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPageTitle } from '@/domain/page';
import type { PublishedPage } from '@/domain/publishedPage';
import { getPageUrl } from '@/domain/storefrontUrls';

import { creatorPageStyles } from './creatorPageStyles';
import { PageBlock } from './PageBlock';
import { ProfileHeader } from './ProfileHeader';
import { HtmlDocument } from '../components/HtmlDocument';
import { Icon } from '../components/Icon';
import { PageDiscountBanner } from '../discounts/DiscountBanner';
import { useStorefront } from '../StorefrontEnv';

/** About as many blocks as a phone shows under the profile. Later images load on demand. */
const FIRST_VIEW_BLOCK_COUNT = 3;

/** Draws every block of `page`, so the caller removes those outside their start and end times. */
export function CreatorPage({ page }: { page: PublishedPage }) {
  const { text, baseUrl } = useStorefront();
  const title = getPageTitle(page);
  const products = page.blocks.filter((block) => block.kind === 'product');
  const preview = {
    url: getPageUrl(baseUrl, page.handle),
    description: page.bio.replace(/\s+/g, ' ') || text.page.description(title),
    imageKey: page.avatarKey ?? products.find(({ coverKey }) => coverKey)?.coverKey ?? null,
  };
  return (
    <HtmlDocument
      title={title}
      sellerPage={page}
      hasProducts={products.length > 0}
      preview={preview}
      styles={[creatorPageStyles]}
      hasBeacon
    >
      <div class="stack page">
        <ProfileHeader page={page} />
        <PageDiscountBanner />
        {page.blocks.length === 0 ? (
          <div class="empty centered muted">
            <span class="tile">
              <Icon name="sparkles-outline" />
            </span>
            <p>{text.page.empty}</p>
          </div>
        ) : (
          <ul class="list">
            {page.blocks.map((block, index) => (
              <li>
                <PageBlock
                  block={block}
                  handle={page.handle}
                  isBelowFold={index >= FIRST_VIEW_BLOCK_COUNT}
                />
              </li>
            ))}
          </ul>
        )}
      </div>
    </HtmlDocument>
  );
}
