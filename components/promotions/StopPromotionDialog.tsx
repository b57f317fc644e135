import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';
import {
  calculateReturn,
  countStartedDays,
  getPromotionEnd,
  type Promotion,
} from '@/domain/promotion';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';
import { usePromotionStop } from '@/hooks/promotions/usePromotionActions';

import { ActionDialog } from '../ui/ActionDialog';

interface StopPromotionDialogProps {
  promotion: Promotion;
  onClose: () => void;
}

export function StopPromotionDialog({ promotion, onClose }: StopPromotionDialogProps) {
  const { translate } = useTranslation();
  const stopPromotion = usePromotionStop(promotion.id);
  // The amount falls when the next day starts, which can happen while the dialog is open.
  const nextDayStart = getPromotionEnd(promotion.startsAt, countStartedDays(promotion, new Date()));
  const { unusedDayCount, returnedKrw } = calculateReturn(promotion, useCurrentTime(nextDayStart));
  const isLastDay = unusedDayCount === 0;

  return (
    <ActionDialog
      title={translate(isLastDay ? 'promotions.stopLastDayTitle' : 'promotions.stopTitle', {
        amount: formatKrw(returnedKrw),
      })}
      message={translate(isLastDay ? 'promotions.stopLastDayMessage' : 'promotions.stopMessage', {
        title: promotion.productTitle,
        count: unusedDayCount,
      })}
      confirmLabel={translate('promotions.stopConfirm')}
      dismissLabel={translate('promotions.keepRunning')}
      runAction={stopPromotion}
      onClose={onClose}
    />
  );
}
