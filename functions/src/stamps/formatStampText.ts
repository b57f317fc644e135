import type { Language } from '@/domain/language';

import { truncateText } from '../truncateText';

export interface StampContent {
  buyerName: string;
  orderId: string;
  language: Language;
}

/** With this many Hangul syllables, the line still fits an A4 page at its full size. */
const MAX_NAME_LENGTH = 40;
const MISSING_LETTER = '□';

const LABELS: Record<Language, { buyer: string; order: string }> = {
  en: { buyer: 'Purchased by', order: 'Order' },
  ko: { buyer: '구매자', order: '주문 번호' },
};

/** Falls back to the base letter, such as `M` for `𝓜`. A symbol without a glyph is omitted. */
function toDrawableText(character: string, fontCodePoints: Set<number>): string {
  const baseText = character.normalize('NFKD').replace(/\p{M}/gu, '');
  const drawableText = [character, baseText].find((text) =>
    Array.from(text).every((item) => fontCodePoints.has(item.codePointAt(0) ?? 0)),
  );
  return drawableText ?? (/[\p{L}\p{N}]/u.test(character) ? MISSING_LETTER : '');
}

function formatName(buyerName: string, fontCodePoints: Set<number>): string {
  const visibleName = buyerName
    .normalize('NFC')
    .replace(/[\s\p{Cc}]/gu, ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  const name = Array.from(visibleName, (character) => toDrawableText(character, fontCodePoints))
    .join('')
    .replace(/ +/g, ' ')
    .trim();
  return name.length > MAX_NAME_LENGTH ? `${truncateText(name, MAX_NAME_LENGTH)}…` : name;
}

/** Returns one line that has only characters of `fontCodePoints`. */
export function formatStampText(
  { buyerName, orderId, language }: StampContent,
  fontCodePoints: Set<number>,
): string {
  const labels = LABELS[language];
  const name = formatName(buyerName, fontCodePoints);
  const orderText = `${labels.order} ${orderId}`;
  return name === '' ? orderText : `${labels.buyer} ${name} · ${orderText}`;
}
