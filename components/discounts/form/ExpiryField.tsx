import dayjs from 'dayjs';

import { useTranslation } from '@/contexts/language';
import { getSeoulDayRange, getSeoulIsoDate } from '@/domain/dates';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';

import { Card } from '../../ui/Card';
import { DateTimeField } from '../../ui/DateTimeField';
import { SwitchRow } from '../../ui/SwitchRow';
import { useFormField } from '../../ui/useAppForm';

const DEFAULT_VALID_DAY_COUNT = 7;

export function ExpiryField() {
  const { translate } = useTranslation();
  const { value: lastDate, setValue } = useFormField<string | null>();
  const now = useCurrentTime();
  const defaultLastDate = getSeoulIsoDate(dayjs(now).add(DEFAULT_VALID_DAY_COUNT, 'day').toDate());

  return (
    <Card className="gap-3">
      <SwitchRow
        label={translate('discounts.hasExpiry')}
        detail={translate('discounts.hasExpiryDetail')}
        isOn={lastDate !== null}
        onChange={(isOn) => setValue(isOn ? defaultLastDate : null)}
      />
      {lastDate !== null && (
        <DateTimeField
          mode="date"
          label={translate('discounts.lastDate')}
          value={getSeoulDayRange(lastDate).start}
          minimumDate={getSeoulDayRange(getSeoulIsoDate(now)).start}
          onChange={(date) => setValue(getSeoulIsoDate(date))}
        />
      )}
    </Card>
  );
}
