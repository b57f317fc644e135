import { useTranslation } from '@/contexts/language';
import { formatSeoulWeekday } from '@/domain/dates';
import { limits } from '@/domain/limits';
import type { planSeries } from '@/hooks/slots/slotFormValues';

import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';

interface SeriesPreviewProps {
  plan: ReturnType<typeof planSeries>;
  /** How many upcoming slots the product already has. */
  slotCount: number;
  onConfirm: () => void;
}

/** Says what a weekly series would add, above the button that adds it. */
export function SeriesPreview({ plan, slotCount, onConfirm }: SeriesPreviewProps) {
  const { language, translate } = useTranslation();
  const formatDay = (date: Date) => formatSeoulWeekday(date, language, new Date());
  const { startTimes, skippedCount } = plan;
  const [first, last] = [startTimes[0], startTimes.at(-1)];
  const exceedsLimit = slotCount + startTimes.length > limits.maxFutureSlotCount;
  const sentences = [
    first &&
      last &&
      translate('slots.seriesRange', { first: formatDay(first), last: formatDay(last) }),
    skippedCount > 0 && translate('slots.seriesSkipped', { count: skippedCount }),
  ];

  return (
    <>
      <FieldMessage
        error={exceedsLimit ? translate('errors.too-many-slots') : undefined}
        hint={sentences.filter(Boolean).join(' ') || translate('slots.chooseWeekday')}
      />
      <Button
        label={translate('slots.addCount', { count: startTimes.length })}
        isDisabled={startTimes.length === 0 || exceedsLimit}
        onPress={onConfirm}
      />
    </>
  );
}
