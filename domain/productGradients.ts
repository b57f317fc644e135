import type { ProductType } from './product';

/** Behind the icon of a product without a cover. The icon has `placeholderGradient.content`. */
export const productGradients: Record<ProductType, readonly [string, string]> = {
  lecture: ['#E08A55', '#B4451F'],
  pdf: ['#4FA3E8', '#1D4ED8'],
  sheet_music: ['#9A94F5', '#4F46E5'],
  ebook: ['#E5A93A', '#B45309'],
  membership: ['#34B98A', '#047857'],
  booking: ['#EC7FB1', '#BE185D'],
  commission: ['#B983EA', '#7E22CE'],
};
