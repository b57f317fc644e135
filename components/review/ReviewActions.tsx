import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { Product } from '@/domain/product';
import { useReviewDecision } from '@/hooks/review/useReviewDecision';

import { RejectSheet } from './RejectSheet';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { Notice } from '../ui/Notice';

interface ReviewActionsProps {
  product: Product;
  isCompact?: boolean;
  onDecided?: () => void;
  /** Called when the reviewer asks to see a product that has changed. */
  onReviewAgain?: () => void;
}

export function ReviewActions(props: ReviewActionsProps) {
  const { product, isCompact = false, onDecided, onReviewAgain } = props;
  const { translate } = useTranslation();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const { decision, hasChanged, acknowledgeChange } = useReviewDecision(product);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [reason, setReason] = useState('');
  const isDeciding = decision.isPending || decision.isSuccess;
  const isApproval = decision.variables?.outcome === 'approved';

  function approveProduct() {
    decision.mutate({ outcome: 'approved' }, { onSuccess: onDecided });
  }

  function reviewAgain() {
    setIsSheetOpen(false);
    acknowledgeChange();
    onReviewAgain?.();
  }

  if (product.ownerId === userId) {
    return <Notice tone="info" message={translate('errors.own-product')} />;
  }
  if (product.status !== 'in_review' && !isDeciding) {
    return <Notice tone="info" message={translate('review.decided')} />;
  }
  if (hasChanged && !isDeciding) {
    return (
      <Notice tone="warning" icon="refresh-circle" message={translate('review.changed')}>
        <Button
          isCompact
          variant="on-tint"
          label={translate('review.reviewAgain')}
          onPress={reviewAgain}
        />
      </Notice>
    );
  }
  return (
    <>
      {isApproval && <FailureNotice error={decision.error} onRetry={approveProduct} />}
      <View className="flex-row gap-3">
        <Button
          isCompact={isCompact}
          variant="danger"
          label={translate('review.reject')}
          isDisabled={!isOnline || isDeciding}
          onPress={() => setIsSheetOpen(true)}
          className="flex-1"
        />
        <Button
          isCompact={isCompact}
          label={translate('review.approve')}
          isBusy={isDeciding && isApproval}
          isDisabled={!isOnline || (isDeciding && !isApproval)}
          onPress={approveProduct}
          className="flex-1"
        />
      </View>
      {isSheetOpen && !decision.isSuccess && (
        <RejectSheet
          productTitle={product.title}
          initialReason={reason}
          isBusy={isDeciding}
          error={isApproval ? null : decision.error}
          onChangeReason={setReason}
          onReject={(text) =>
            decision.mutate({ outcome: 'rejected', reason: text }, { onSuccess: onDecided })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
