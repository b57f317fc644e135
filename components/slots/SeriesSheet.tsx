import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Slot } from '@/domain/slot';
import {
  getSlotValues,
  planSeries,
  slotSizeSchema,
  suggestSlot,
} from '@/hooks/slots/slotFormValues';
import { useSlotWrites } from '@/hooks/slots/useSlotWrites';

import { SeriesPreview } from './SeriesPreview';
import { SlotSizeFields } from './SlotSizeFields';
import { WeekdayChips } from './WeekdayChips';
import { ChoiceChips } from '../ui/ChoiceChips';
import { DateTimeField } from '../ui/DateTimeField';
import { ModalSheet } from '../ui/ModalSheet';
import { useAppForm } from '../ui/useAppForm';

const WEEK_COUNTS = [4, 8, 12, 26];

interface SeriesSheetProps {
  productId: string;
  slots: Slot[];
  onClose: () => void;
}

export function SeriesSheet({ productId, slots, onClose }: SeriesSheetProps) {
  const { translate } = useTranslation();
  const { addSlots } = useSlotWrites(productId);
  const [openedAt] = useState(() => new Date());
  const form = useAppForm({
    defaultValues: {
      ...getSlotValues(suggestSlot(slots, openedAt)),
      weekdays: [] as number[],
      firstDay: openedAt,
      weekCount: 4,
    },
    onSubmit({ value }) {
      const { startTimes } = planSeries(value, slots, new Date());
      addSlots(startTimes.map((startsAt) => ({ startsAt, ...slotSizeSchema.parse(value) })));
      onClose();
    },
  });
  const values = useSelector(form.store, (state) => state.values);

  return (
    <ModalSheet
      title={translate('slots.addSeries')}
      message={translate('common.koreaTime')}
      onClose={onClose}
    >
      <WeekdayChips
        weekdays={values.weekdays}
        onChange={(weekdays) => form.setFieldValue('weekdays', weekdays)}
      />
      <View className="flex-row flex-wrap gap-3">
        <View className="grow basis-28">
          <DateTimeField
            mode="time"
            label={translate('slots.startTime')}
            value={values.startsAt}
            onChange={(startsAt) => form.setFieldValue('startsAt', startsAt)}
          />
        </View>
        <View className="grow basis-44">
          <DateTimeField
            mode="date"
            label={translate('slots.firstDay')}
            minimumDate={openedAt}
            value={values.firstDay}
            onChange={(firstDay) => form.setFieldValue('firstDay', firstDay)}
          />
        </View>
      </View>
      <SlotSizeFields
        form={form}
        fields={{ minutes: 'minutes', capacity: 'capacity' }}
        isLengthLocked={false}
      />
      <ChoiceChips
        role="radio"
        label={translate('slots.weekCount')}
        values={WEEK_COUNTS}
        selectedValues={[values.weekCount]}
        getLabel={(count) => translate('slots.weeks', { count })}
        onPress={(weekCount) => form.setFieldValue('weekCount', weekCount)}
      />
      <SeriesPreview
        plan={planSeries(values, slots, openedAt)}
        slotCount={slots.length}
        onConfirm={() => void form.handleSubmit()}
      />
    </ModalSheet>
  );
}
