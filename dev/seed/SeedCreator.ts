import type { PageProfile } from '@/domain/page';

import type { SeedUser } from './accounts';
import type { Score } from './score/createScorePdf';

export interface SeedProduct {
  productId: string;
  title: string;
  descriptionHtml: string;
  priceKrw: number;
  coverSvg: string;
  files: (Omit<Score, 'composer'> & { fileName: string })[];
  createdDaysAgo: number;
  outcome:
    | { status: 'draft' | 'in_review' | 'approved' | 'hidden' }
    | { status: 'rejected'; reason: string };
}

export interface SeedLink {
  label: string;
  url: string;
}

export interface SeedCreator {
  user: SeedUser;
  handle: string;
  profile: Omit<PageProfile, 'avatarKey'>;
  avatarSvg: string;
  composer: string;
  /** In the order of the page. */
  blocks: (SeedProduct | SeedLink)[];
}
