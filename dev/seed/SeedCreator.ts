import type { CardSize } from '@/domain/block';
import type { PageProfile } from '@/domain/page';
import type { ProductDraft } from '@/domain/productDraft';
import type { SellerDetails } from '@/domain/seller';
import type { WeeklySeries } from '@/domain/weeklySeries';

import type { SeedUser } from './accounts';
import type { SeedFile } from './files/seedFiles';

export type ReviewOutcome =
  { status: 'in_review' | 'approved' | 'hidden' } | { status: 'rejected'; reason: string };

interface SeedPost {
  title: string;
  bodyHtml: string;
  attachments: SeedFile[];
  daysAgo: number;
}

export interface SeedProduct
  extends
    Pick<ProductDraft, 'type' | 'title' | 'descriptionHtml' | 'priceKrw'>,
    Partial<Pick<ProductDraft, 'videoUrl' | 'questions' | 'meetingDetails' | 'isStampEnabled'>> {
  productId: string;
  coverSvg: string;
  assets?: SeedFile[];
  previews?: SeedFile[];
  /** The slots start tomorrow at the earliest, and have the ids `slot-0`, `slot-1` and so on. */
  slots?: WeeklySeries & { minutes: number; capacity: number };
  posts?: SeedPost[];
  cardSize?: CardSize;
  createdDaysAgo: number;
  outcome: ReviewOutcome | { status: 'draft' };
  /** An edit that follows the approval and the sales. */
  revision?: {
    changes: Partial<Pick<ProductDraft, 'title' | 'priceKrw'>>;
    addedAssets: SeedFile[];
    daysAgo: number;
    outcome: ReviewOutcome;
  };
}

export type SeedBlock =
  | SeedProduct
  | { kind: 'link'; label: string; url: string; startsInDays?: number }
  | { kind: 'text'; body: string }
  | { kind: 'divider' };

export interface SeedCreator {
  user: SeedUser;
  handle: string;
  profile: Omit<PageProfile, 'avatarKey'>;
  avatarSvg: string;
  sellerDetails: SellerDetails;
  /** In the order of the page. A draft has no block. */
  blocks: SeedBlock[];
}
