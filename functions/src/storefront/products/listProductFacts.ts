import type { PublishedProduct } from '@/domain/product';

import { getCommonMinutes, type SlotPage } from './slotPage';
import type { englishProductText } from '../text/englishProductText';

type ProductText = typeof englishProductText;

/** "1 hour 30 minutes", in the language of `text`. */
function formatMinutes(totalMinutes: number, text: ProductText): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return text.product.minutes(minutes);
  const hoursText = text.product.hours(hours);
  return minutes === 0 ? hoursText : `${hoursText} ${text.product.minutes(minutes)}`;
}

/** Returns what follows the type's name below the title. */
export function listProductFacts(
  { type, assets, questions }: PublishedProduct,
  slotPage: SlotPage | undefined,
  text: ProductText,
): string[] {
  switch (type) {
    case 'lecture': {
      const totalSeconds = assets.reduce((sum, { durationSec }) => sum + (durationSec ?? 0), 0);
      const totalMinutes = Math.max(1, Math.round(totalSeconds / 60));
      const lessonCount = text.product.lessonCount(assets.length);
      return totalSeconds > 0 ? [lessonCount, formatMinutes(totalMinutes, text)] : [lessonCount];
    }
    case 'membership':
      return [text.membership.billing];
    case 'booking': {
      const minutes = slotPage && getCommonMinutes(slotPage);
      return minutes ? [formatMinutes(minutes, text)] : [];
    }
    case 'commission':
      return [text.product.questionCount(questions.length)];
    case 'pdf':
    case 'sheet_music':
    case 'ebook':
      return [text.product.fileCount(assets.length)];
  }
}
