import { useTranslation } from '@/contexts/language';
import { hasAssets, type Product } from '@/domain/product';
import { isRichTextEmpty } from '@/domain/richText';

import { AssetSection } from './AssetSection';
import { BookingSection } from './BookingSection';
import { PostSection } from './PostSection';
import { PreviewSection } from './PreviewSection';
import { QuestionSection } from './QuestionSection';
import { SellerSection } from './SellerSection';
import { SubmissionSummary } from './SubmissionSummary';
import { ProductCover } from '../products/ProductCover';
import { RevisionChanges } from '../products/RevisionChanges';
import { RichTextView } from '../rich-text/RichTextView';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

/** Everything that a buyer of `product` would see and receive, and who sells it. */
export function ReviewDetails({ product }: { product: Product }) {
  const { translate } = useTranslation();
  const { type, descriptionHtml } = product;

  return (
    <>
      <ProductCover type={type} coverKey={product.coverKey} size="wide" />
      <SubmissionSummary isHeading product={product} />
      <RevisionChanges product={product} />
      {hasAssets(type) && <AssetSection product={product} />}
      {type === 'membership' && <PostSection productId={product.id} />}
      {type === 'booking' && <BookingSection product={product} />}
      {type === 'commission' && <QuestionSection questions={product.questions} />}
      <SectionTitle title={translate('review.description')} />
      <Card>
        {isRichTextEmpty(descriptionHtml) ? (
          <AppText color="secondary">{translate('review.noDescription')}</AppText>
        ) : (
          <RichTextView
            html={descriptionHtml}
            accessibilityLabel={translate('review.description')}
          />
        )}
      </Card>
      <PreviewSection product={product} />
      <SellerSection sellerId={product.ownerId} />
    </>
  );
}
