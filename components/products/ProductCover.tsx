import { placeholderGradient } from '@/domain/pageThemes';
import type { ProductType } from '@/domain/product';
import { radii } from '@/theme/tokens';

import { Icon, type IconName } from '../ui/Icon';
import { PlaceholderTile } from '../ui/PlaceholderTile';
import { StoredImage } from '../ui/StoredImage';

const TYPE_ICONS: Record<ProductType, IconName> = {
  lecture: 'play-circle-outline',
  pdf: 'document-text-outline',
  sheet_music: 'musical-notes-outline',
  ebook: 'book-outline',
  membership: 'people-outline',
  booking: 'calendar-outline',
  commission: 'brush-outline',
};

interface ProductCoverProps {
  type: ProductType;
  coverKey: string | null;
  /** The side of a square thumbnail, or `wide` for the full width of the parent. */
  size: number | 'wide';
}

export function ProductCover({ type, coverKey, size }: ProductCoverProps) {
  const isWide = size === 'wide';
  const shape = isWide
    ? { aspectRatio: 16 / 10, borderRadius: radii.card }
    : { width: size, height: size, borderRadius: radii.tile };

  return (
    <PlaceholderTile shape={shape}>
      <Icon
        name={TYPE_ICONS[type]}
        size={isWide ? 56 : size * 0.42}
        style={{ color: placeholderGradient.content }}
      />
      {coverKey && <StoredImage storageKey={coverKey} width={isWide ? 1200 : 288} />}
    </PlaceholderTile>
  );
}
