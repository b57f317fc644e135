import { useLocalSearchParams } from 'expo-router';

import { FileQueryScreen } from '@/components/viewer/FileQueryScreen';
import { useTranslation } from '@/contexts/language';
import { getUploadId, type StoredFile } from '@/domain/files';
import { usePostBody } from '@/hooks/posts/usePosts';
import { useReviewedProduct } from '@/hooks/review/useReviewQueue';

/** `assetId` is the file's upload id. With `postId`, the file is an attachment of that post. */
type SearchParams = { productId: string; assetId: string; postId?: string };

function findFile(files: StoredFile[] | undefined, uploadId: string) {
  return files?.find(({ storageKey }) => getUploadId(storageKey) === uploadId);
}

function ReviewedAttachment({ productId, assetId, postId }: Required<SearchParams>) {
  const { translate } = useTranslation();
  const product = useReviewedProduct(productId).data;
  const bodyQuery = usePostBody(productId, postId);

  return (
    <FileQueryScreen
      query={bodyQuery}
      fallbackTitle={translate('review.files')}
      file={findFile(bodyQuery.data?.attachments, assetId)}
      subtitle={product?.title}
    />
  );
}

function ReviewedAsset({ productId, assetId }: SearchParams) {
  const { translate } = useTranslation();
  const productQuery = useReviewedProduct(productId);

  return (
    <FileQueryScreen
      query={productQuery}
      fallbackTitle={translate('review.files')}
      file={findFile(productQuery.data?.assets, assetId)}
      subtitle={productQuery.data?.title}
    />
  );
}

export default function ReviewedFileScreen() {
  const { postId, ...params } = useLocalSearchParams<SearchParams>();
  return postId ? (
    <ReviewedAttachment {...params} postId={postId} />
  ) : (
    <ReviewedAsset {...params} />
  );
}
