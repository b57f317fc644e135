import type { ProductContent } from '@/domain/productDraft';

/** The fields whose edits reach the approved copy only through a review. */
export function pickReviewedFields<Content extends ProductContent>(
  content: Content,
): Pick<Content, 'title' | 'priceKrw' | 'assets' | 'assetKeys'> {
  const { title, priceKrw, assets, assetKeys } = content;
  return { title, priceKrw, assets, assetKeys };
}

/** The fields whose edits reach the approved copy at once. */
export function pickLiveFields(content: ProductContent) {
  const { descriptionHtml, coverKey, previewKeys, videoUrl } = content;
  const { questions, noticeMinutes, meetingDetails, isStampEnabled } = content;
  return {
    descriptionHtml,
    coverKey,
    previewKeys,
    videoUrl,
    questions,
    noticeMinutes,
    meetingDetails,
    isStampEnabled,
  };
}
