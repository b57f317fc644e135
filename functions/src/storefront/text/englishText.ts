import { formatKrw } from '@/domain/price';
import type { ProductType } from '@/domain/product';
import { socialPlatformNames } from '@/domain/socialPlatformNames';

import { englishAccountText } from './englishAccountText';
import { englishHomeText } from './englishHomeText';
import { englishMessageText } from './englishMessageText';
import { englishNotices } from './englishNotices';
import { englishPolicies } from './englishPolicies';
import { englishPurchaseText } from './englishPurchaseText';

export const englishText = {
  ...englishAccountText,
  ...englishMessageText,
  ...englishPurchaseText,
  notices: englishNotices,
  policies: englishPolicies,
  productTypes: {
    lecture: 'Lecture',
    pdf: 'PDF',
    sheet_music: 'Sheet music',
    ebook: 'E-book',
    membership: 'Membership',
    booking: 'Booking',
    commission: 'Commission',
  },
  formatProductPrice: (type: ProductType, priceKrw: number) =>
    type === 'membership' ? `${formatKrw(priceKrw)} / month` : formatKrw(priceKrw),
  footer: {
    seller: (sellerName: string) => `${sellerName} is the seller of these products.`,
    owner: (ownerName: string) => `${ownerName} is the seller of anything offered here.`,
    sellerDetails: 'Seller details',
    home: 'Madang',
    intermediary: 'Madang acts only as an intermediary.',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  home: englishHomeText,
  page: {
    description: (title: string) => `Links and products from ${title}.`,
    empty: 'Nothing here yet. Come back soon.',
    socialLinks: 'Social links',
    socialPlatforms: socialPlatformNames.en,
  },
};
