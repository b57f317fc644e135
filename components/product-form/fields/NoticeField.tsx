import { useTranslation } from '@/contexts/language';
import { formatNotice } from '@/i18n/formatNotice';

import { ChoiceChips } from '../../ui/ChoiceChips';
import { useFormField } from '../../ui/useAppForm';

const NOTICE_CHOICES = [0, 1, 2, 6, 12, 24, 48, 168].map((hours) => hours * 60);

export function NoticeField() {
  const { translate } = useTranslation();
  const { value, setValue } = useFormField<number>();

  return (
    <ChoiceChips
      role="radio"
      label={translate('slots.notice')}
      hint={translate('slots.noticeHint')}
      values={NOTICE_CHOICES}
      selectedValues={[value]}
      getLabel={(minutes) => formatNotice(translate, minutes)}
      onPress={setValue}
    />
  );
}
