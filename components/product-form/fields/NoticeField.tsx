import { useTranslation } from '@/contexts/language';

import { ChoiceChips } from '../../ui/ChoiceChips';
import { useFormField } from '../../ui/useAppForm';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;
const NOTICE_CHOICES = [0, 1, 2, 6, 12, 24, 48, 168].map((hours) => hours * HOUR_MINUTES);

export function NoticeField() {
  const { translate } = useTranslation();
  const { value, setValue } = useFormField<number>();

  function formatNotice(minutes: number): string {
    if (minutes === 0) return translate('slots.noNotice');
    if (minutes < DAY_MINUTES) return translate('slots.hours', { count: minutes / HOUR_MINUTES });
    return translate('slots.days', { count: minutes / DAY_MINUTES });
  }

  return (
    <ChoiceChips
      role="radio"
      label={translate('slots.notice')}
      hint={translate('slots.noticeHint')}
      values={NOTICE_CHOICES}
      selectedValues={[value]}
      getLabel={formatNotice}
      onPress={setValue}
    />
  );
}
