/** Returns at most `maxLength` UTF-16 code units of `text`, without splitting a character. */
export function truncateText(text: string, maxLength: number): string {
  const firstExcludedSegment = new Intl.Segmenter().segment(text).containing(maxLength);
  return text.slice(0, firstExcludedSegment?.index);
}
