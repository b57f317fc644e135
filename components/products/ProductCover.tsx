import { placeholderGradient } from '@/domain/pageThemes';
import type { ProductType } from '@/domain/product';
import { productGradients } from '@/domain/productGradients';
import { productTypeIcons } from '@/domain/productIcons';
import { radii } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { PlaceholderTile } from '../ui/PlaceholderTile';
import { StoredImage } from '../ui/StoredImage';

interface ProductCoverProps {
  type: ProductType;
  coverKey: string | null;
  /**
   * The side of a square thumbnail, which shows the centre of the cover. `wide` and `banner` show
   * all of it at the width of the parent, with round and with square corners.
   */
  size: number | 'wide' | 'banner';
}

export function ProductCover({ type, coverKey, size }: ProductCoverProps) {
  const isThumbnail = typeof size === 'number';
  const shape = isThumbnail
    ? { width: size, height: size, borderRadius: radii.tile }
    : { aspectRatio: 16 / 9, borderRadius: size === 'wide' ? radii.card : 0 };

  return (
    <PlaceholderTile shape={shape} colors={productGradients[type]}>
      <Icon
        name={productTypeIcons[type]}
        size={isThumbnail ? size * 0.42 : 56}
        style={{ color: placeholderGradient.content }}
      />
      {coverKey && <StoredImage storageKey={coverKey} width={isThumbnail ? 288 : 1200} />}
    </PlaceholderTile>
  );
}
