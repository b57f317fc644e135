import { useTranslation } from '@/contexts/language';
import { formatSeoulTimeRange, formatSeoulWeekday } from '@/domain/dates';
import type { Product } from '@/domain/product';
import type { Slot } from '@/domain/slot';
import { useSlots } from '@/hooks/slots/useSlots';
import { formatNotice } from '@/i18n/formatNotice';

import { ExpandableRows } from './ExpandableRows';
import { LabeledValue } from './LabeledValue';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { InlineQueryContent } from '../ui/InlineQueryContent';
import { SectionTitle } from '../ui/SectionTitle';

function SlotRows({ slots }: { slots: Slot[] }) {
  const { language, translate } = useTranslation();
  if (slots.length === 0) return <AppText color="secondary">{translate('review.noSlots')}</AppText>;

  return (
    <ExpandableRows
      items={slots}
      renderRow={({ id, startsAt, minutes, booked, capacity }) => (
        <IconRow
          key={id}
          icon="calendar-outline"
          tone="info"
          title={formatSeoulWeekday(startsAt, language)}
          detail={`${formatSeoulTimeRange(startsAt, minutes)} · ${translate('slots.bookedCount', { booked, capacity })}`}
        />
      )}
    />
  );
}

export function BookingSection({ product }: { product: Product }) {
  const { translate } = useTranslation();
  const slotsQuery = useSlots(product.id, product.type);

  return (
    <>
      <SectionTitle title={translate('review.booking')} />
      <Card className="gap-3">
        <LabeledValue
          label={translate('slots.notice')}
          value={formatNotice(translate, product.noticeMinutes)}
        />
        <LabeledValue label={translate('review.meetingDetails')} value={product.meetingDetails} />
      </Card>
      <SectionTitle title={translate('review.slots')} />
      <Card className="gap-3">
        <InlineQueryContent query={slotsQuery}>
          {(slots) => <SlotRows slots={slots} />}
        </InlineQueryContent>
      </Card>
    </>
  );
}
