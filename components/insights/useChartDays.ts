import { useTranslation } from '@/contexts/language';
import { getSeoulIsoDate } from '@/domain/dates';
import type { SalesTotals } from '@/domain/insights';
import { formatKrw } from '@/domain/price';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';
import type { Translate } from '@/i18n/createTranslator';
import { formatCount, formatIsoDay } from '@/i18n/formatInsights';

export interface ChartValue {
  value: number;
  /** `value` in words, such as "₩18,000 · 1 order". */
  valueText: string;
}

export interface ChartDay extends ChartValue {
  dateText: string;
}

export function getSalesValue(translate: Translate, day: SalesTotals): ChartValue {
  const orderText = formatCount(translate, 'orders', day.orderCount);
  return { value: day.netKrw, valueText: `${formatKrw(day.netKrw)} · ${orderText}` };
}

/** Cached figures can end before today, so the last day is not always "Today". */
export function useChartDays<Day extends { isoDate: string }>(
  days: Day[],
  getValue: (translate: Translate, day: Day) => ChartValue,
): ChartDay[] {
  const { language, translate } = useTranslation();
  const todayIsoDate = getSeoulIsoDate(useCurrentTime());

  return days.map((day) => ({
    ...getValue(translate, day),
    dateText:
      day.isoDate === todayIsoDate
        ? translate('insights.today')
        : formatIsoDay(day.isoDate, language),
  }));
}
