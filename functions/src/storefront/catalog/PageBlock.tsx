/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getLinkIconName } from '@/domain/linkIcons';
import type { PublishedBlock } from '@/domain/publishedPage';

import { getTextLanguage } from './getTextLanguage';
import { Icon } from '../components/Icon';
import { ProductImage } from '../components/ProductImage';
import { ProductPrice } from '../components/ProductPrice';
import { ProductSummary } from '../components/ProductSummary';
import { useRedemption } from '../discounts/discountOffers';
import { useStorefront } from '../StorefrontEnv';

interface PageBlockProps<Kind = PublishedBlock['kind']> {
  block: Extract<PublishedBlock, { kind: Kind }>;
  handle: string;
  isBelowFold: boolean;
}

function ProductCard({ block, handle, isBelowFold }: PageBlockProps<'product'>) {
  const { text, urls } = useStorefront();
  const { productType: type, title, priceKrw, coverKey, lessonCount } = block;
  const typeName = text.productTypes[type];
  const detail =
    lessonCount > 0 ? `${typeName} · ${text.product.lessonCount(lessonCount)}` : typeName;
  const productUrl = urls.getProductUrl(handle, block.productId);
  const redemption = useRedemption({ id: block.productId, priceKrw });
  if (block.cardSize === 'compact') {
    return (
      <a class="card row block" href={productUrl} data-block={block.id}>
        <ProductSummary
          {...block}
          type={type}
          redemption={redemption}
          detail={detail}
          isBelowFold={isBelowFold}
        />
      </a>
    );
  }
  return (
    <a class="card large-card block" href={productUrl} data-block={block.id}>
      <ProductImage type={type} coverKey={coverKey} variant="cover" isBelowFold={isBelowFold} />
      <div class="row">
        <div class="grow">
          <p class="detail">{detail}</p>
          <p class="strong" lang={getTextLanguage(title)}>
            {title}
          </p>
        </div>
        <p class="price">
          <ProductPrice type={type} priceKrw={priceKrw} redemption={redemption} />
        </p>
      </div>
    </a>
  );
}

export function PageBlock({ block, ...cardProps }: PageBlockProps) {
  switch (block.kind) {
    case 'link':
      return (
        <a class="card row block" href={block.url} rel="nofollow ugc" data-block={block.id}>
          <span class="tile">
            <Icon name={getLinkIconName(block.url)} />
          </span>
          <span class="strong grow" lang={getTextLanguage(block.label)}>
            {block.label}
          </span>
          <Icon name="chevron-forward" size={16} />
        </a>
      );
    case 'product':
      return <ProductCard block={block} {...cardProps} />;
    case 'text':
      return (
        <p class="text" lang={getTextLanguage(block.body)}>
          {block.body}
        </p>
      );
    case 'divider':
      return <hr />;
  }
}
