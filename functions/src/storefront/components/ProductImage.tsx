/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { ProductType } from '@/domain/product';
import { productTypeIcons } from '@/domain/productIcons';
import { getImageUrl, type ImageWidth } from '@/domain/storefrontUrls';

import { Icon } from './Icon';
import { useStorefront } from '../StorefrontEnv';

const variants = {
  // A 76 px square shows the middle of a 16:9 image that is 135 px wide.
  thumbnail: { widths: [288, 480], sizes: '135px', iconSize: 30 },
  'card-cover': { widths: [480, 800], sizes: '(min-width:640px) 344px,50vw', iconSize: 40 },
  cover: { widths: [480, 800, 1200], sizes: '(min-width:600px) 600px,100vw', iconSize: 64 },
} satisfies Record<string, { widths: ImageWidth[]; sizes: string; iconSize: number }>;

interface ProductImageProps {
  type: ProductType;
  coverKey: string | null;
  /** A square, or 16:9 at the width of the parent. The style of that name reserves its space. */
  variant: keyof typeof variants;
  isBelowFold?: boolean;
}

export function ProductImage({ type, coverKey, variant, isBelowFold }: ProductImageProps) {
  const { baseUrl } = useStorefront();
  const { widths, sizes, iconSize } = variants[variant];
  if (coverKey === null) {
    return (
      <span class={`${variant} placeholder`} data-type={type}>
        <Icon name={productTypeIcons[type]} size={iconSize} />
      </span>
    );
  }
  return (
    <img
      class={variant}
      srcset={widths.map((width) => `${getImageUrl(baseUrl, coverKey, width)} ${width}w`).join()}
      sizes={sizes}
      alt=""
      loading={isBelowFold ? 'lazy' : undefined}
    />
  );
}
