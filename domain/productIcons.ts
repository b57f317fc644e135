import type { ProductType } from './product';

/** The Ionicon that the app and the storefront draw for a product without a cover. */
export const productTypeIcons = {
  lecture: 'play-circle-outline',
  pdf: 'document-text-outline',
  sheet_music: 'musical-notes-outline',
  ebook: 'book-outline',
  membership: 'people-outline',
  booking: 'calendar-outline',
  commission: 'brush-outline',
} as const satisfies Record<ProductType, string>;
