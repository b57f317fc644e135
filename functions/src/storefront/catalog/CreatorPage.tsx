/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getLinkIconName } from '@/domain/linkIcons';
import { getPageTitle } from '@/domain/page';
import { type PublishedBlock, type PublishedPage } from '@/domain/publishedPage';
import { getPageUrl, getProductUrl } from '@/domain/storefrontUrls';

import { creatorPageStyles } from './creatorPageStyles';
import { Avatar } from '../components/Avatar';
import { HtmlDocument } from '../components/HtmlDocument';
import { Icon } from '../components/Icon';
import { ProductSummary } from '../components/ProductSummary';
import { useStorefront } from '../StorefrontEnv';

function BlockCard({ block, handle }: { block: PublishedBlock; handle: string }) {
  const { baseUrl } = useStorefront();
  switch (block.kind) {
    case 'link':
      return (
        <a class="card row block" href={block.url} rel="nofollow ugc">
          <span class="tile">
            <Icon name={getLinkIconName(block.url)} />
          </span>
          <span class="strong grow">{block.label}</span>
          <Icon name="chevron-forward" size={16} />
        </a>
      );
    case 'product':
      return (
        <a class="card row block" href={getProductUrl(baseUrl, handle, block.productId)}>
          <ProductSummary {...block} type={block.productType} />
        </a>
      );
  }
}

export function CreatorPage({ page }: { page: PublishedPage }) {
  const { text, baseUrl } = useStorefront();
  const title = getPageTitle(page);
  const preview = {
    url: getPageUrl(baseUrl, page.handle),
    description: page.bio || text.page.description(title),
    imageKey: page.avatarKey,
  };
  return (
    <HtmlDocument title={title} sellerPage={page} preview={preview} styles={[creatorPageStyles]}>
      <div class="stack">
        <header class="profile centered">
          <Avatar page={page} size="large" />
          <h1>{title}</h1>
          {page.bio && <p class="muted">{page.bio}</p>}
        </header>
        {page.blocks.length === 0 ? (
          <p class="card centered muted">{text.page.empty}</p>
        ) : (
          <ul class="list">
            {page.blocks.map((block) => (
              <li>
                <BlockCard block={block} handle={page.handle} />
              </li>
            ))}
          </ul>
        )}
      </div>
    </HtmlDocument>
  );
}
