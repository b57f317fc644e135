import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { formatSeoulDateTime, formatSeoulTimeRange, formatSeoulWeekday } from '@/domain/dates';
import { getSlotEnd, isUpcoming } from '@/domain/library';
import type { Entitlement, SlotTime } from '@/domain/order';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';
import { toast } from '@/services/toast';

import { MeetingDetails } from './MeetingDetails';
import { PurchaseSummary } from './PurchaseSummary';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeadlineCard } from '../ui/HeadlineCard';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';

interface BookingDetailsProps {
  entitlement: Entitlement;
  slotTime: SlotTime;
}

export function BookingDetails({ entitlement, slotTime }: BookingDetailsProps) {
  const { language, translate } = useTranslation();
  const { calendar } = useServices();
  const { productTitle, sellerName, meetingDetails, previousSlotTime } = entitlement;
  const now = useCurrentTime();
  const hasEnded = !isUpcoming(entitlement, now);

  function addToCalendar() {
    const event = {
      title: `${productTitle} · ${sellerName}`,
      startDate: slotTime.startsAt,
      endDate: getSlotEnd(slotTime),
      notes: meetingDetails,
    };
    calendar.addEvent(event).catch(() => toast.error(translate('purchase.calendarFailed')));
  }

  return (
    <ScrollContent>
      {previousSlotTime && !hasEnded && (
        <Notice
          tone="warning"
          message={translate('purchase.bookingMoved', {
            seller: sellerName,
            time: formatSeoulDateTime(previousSlotTime.startsAt, language),
          })}
        />
      )}
      <HeadlineCard>
        <View>
          <AppText variant="label" color="on-headline-secondary">
            {translate(hasEnded ? 'purchase.bookingEnded' : 'purchase.bookingConfirmed')}
          </AppText>
          <AppText variant="heading" color="on-headline" className="mt-1">
            {formatSeoulWeekday(slotTime.startsAt, language, now)}
          </AppText>
          <AppText variant="display" color="on-headline">
            {formatSeoulTimeRange(slotTime.startsAt, slotTime.minutes)}
          </AppText>
          <AppText variant="detail" color="on-headline-secondary">
            {translate('common.koreaTime')}
          </AppText>
        </View>
        {!hasEnded && (
          <Button
            variant="on-headline"
            icon="calendar-outline"
            label={translate('purchase.addToCalendar')}
            onPress={addToCalendar}
          />
        )}
      </HeadlineCard>
      {meetingDetails !== '' && <MeetingDetails text={meetingDetails} />}
      <PurchaseSummary entitlement={entitlement} />
    </ScrollContent>
  );
}
