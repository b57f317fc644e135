import type { Language } from '@/domain/language';

export const SEED_PASSWORD = 'madang-dev';

export interface SeedUser {
  userId: string;
  email: string;
  displayName: string;
  language: Language;
  isStaff: boolean;
}

function createUser(userId: string, displayName: string, language: Language = 'en'): SeedUser {
  return { userId, email: `${userId}@example.com`, displayName, language, isStaff: false };
}

function createLogin(user: SeedUser, summary: string) {
  return { ...user, password: SEED_PASSWORD, summary };
}

/** The test logins. */
export const accounts = {
  mira: createLogin(createUser('mira', 'Mira Han'), 'Creator with products and orders'),
  hana: createLogin(createUser('hana', '이하나', 'ko'), 'Creator in Korean, with a dark page'),
  buyer: createLogin(createUser('buyer', 'Jun Park'), 'Buyer with a purchase of every type'),
  staff: createLogin(
    { ...createUser('staff', 'Sora Kim'), isStaff: true },
    'Staff, with products to review',
  ),
};

/** They make the three months of sales in `salesHistory.ts`. */
export const pastBuyers = [
  createUser('jiho', '최지호', 'ko'),
  createUser('olivia', 'Olivia Reed'),
  createUser('haeun', '정하은', 'ko'),
  createUser('marco', 'Marco Silva'),
  createUser('doyun', '윤도윤', 'ko'),
  createUser('aiko', 'Aiko Tanaka'),
];

/** They exist to fill the order lists. */
export const otherBuyers = {
  seoyeon: createUser('seoyeon', '김서연', 'ko'),
  daniel: createUser('daniel', 'Daniel Cho'),
  minjun: createUser('minjun', '박민준', 'ko'),
  emma: createUser('emma', 'Emma Laurent'),
  yuna: createUser('yuna', 'Yuna Seo'),
};
