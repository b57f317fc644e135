import type { ProductType } from '@/domain/product';

import { defineMessages } from '../defineMessages';

export const productTypes = defineMessages<ProductType>(
  {
    lecture: 'Lecture',
    pdf: 'PDF',
    sheet_music: 'Sheet music',
    ebook: 'E-book',
    membership: 'Membership',
    booking: 'Booking',
    commission: 'Custom commission',
  },
  {
    lecture: '강의',
    pdf: 'PDF',
    sheet_music: '악보',
    ebook: '전자책',
    membership: '멤버십',
    booking: '예약',
    commission: '커미션',
  },
);
