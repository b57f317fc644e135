import { formatKrw } from '@/domain/price';
import { socialPlatformNames } from '@/domain/socialPlatformNames';

import type { englishText } from './englishText';
import { koreanAccountText } from './koreanAccountText';
import { koreanHomeText } from './koreanHomeText';
import { koreanMessageText } from './koreanMessageText';
import { koreanNotices } from './koreanNotices';
import { koreanPolicies } from './koreanPolicies';
import { koreanPurchaseText } from './koreanPurchaseText';

export const koreanText: typeof englishText = {
  ...koreanAccountText,
  ...koreanMessageText,
  ...koreanPurchaseText,
  notices: koreanNotices,
  policies: koreanPolicies,
  productTypes: {
    lecture: '강의',
    pdf: 'PDF',
    sheet_music: '악보',
    ebook: '전자책',
    membership: '멤버십',
    booking: '예약',
    commission: '커미션',
  },
  formatProductPrice: (type, priceKrw) =>
    type === 'membership' ? `월 ${formatKrw(priceKrw)}` : formatKrw(priceKrw),
  footer: {
    seller: (sellerName) => `이 상품의 판매자는 ${sellerName}입니다.`,
    owner: (ownerName) => `이 페이지의 판매 주체는 ${ownerName}입니다.`,
    sellerDetails: '판매자 정보',
    home: '마당',
    intermediary: '마당은 통신판매중개자이며 거래 당사자가 아닙니다.',
    terms: '이용약관',
    privacy: '개인정보 처리방침',
  },
  home: koreanHomeText,
  page: {
    description: (title) => `${title}의 링크와 상품을 만나 보세요.`,
    empty: '아직 준비 중이에요. 곧 다시 들러 주세요.',
    socialLinks: 'SNS 링크',
    socialPlatforms: socialPlatformNames.ko,
  },
};
