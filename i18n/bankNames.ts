import type { Language } from '@/domain/language';

/** Korea's retail banks, the most used first. */
export const bankNames: Record<Language, string>[] = [
  { en: 'KB Kookmin Bank', ko: 'KB국민은행' },
  { en: 'Shinhan Bank', ko: '신한은행' },
  { en: 'Woori Bank', ko: '우리은행' },
  { en: 'Hana Bank', ko: '하나은행' },
  { en: 'NH NongHyup Bank', ko: 'NH농협은행' },
  { en: 'IBK', ko: 'IBK기업은행' },
  { en: 'KakaoBank', ko: '카카오뱅크' },
  { en: 'Toss Bank', ko: '토스뱅크' },
  { en: 'Kbank', ko: '케이뱅크' },
  { en: 'SC Bank Korea', ko: 'SC제일은행' },
  { en: 'iM Bank', ko: 'iM뱅크' },
  { en: 'Busan Bank', ko: '부산은행' },
  { en: 'Kyongnam Bank', ko: '경남은행' },
  { en: 'Kwangju Bank', ko: '광주은행' },
  { en: 'Jeonbuk Bank', ko: '전북은행' },
  { en: 'Jeju Bank', ko: '제주은행' },
  { en: 'Suhyup Bank', ko: '수협은행' },
  { en: 'KDB', ko: 'KDB산업은행' },
  { en: 'Citibank Korea', ko: '한국씨티은행' },
  { en: 'Korea Post', ko: '우체국' },
  { en: 'MG Saemaul', ko: '새마을금고' },
  { en: 'Shinhyup', ko: '신협' },
];
