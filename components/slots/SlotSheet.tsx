import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import { limits } from '@/domain/limits';
import { isSlotChangeAllowed, type Slot, type SlotDraft } from '@/domain/slot';
import {
  getSlotValues,
  hasSlotAt,
  slotSizeSchema,
  suggestSlot,
} from '@/hooks/slots/slotFormValues';
import { useSlotWrites } from '@/hooks/slots/useSlotWrites';

import { SlotSizeFields } from './SlotSizeFields';
import { Button } from '../ui/Button';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldMessage } from '../ui/FieldMessage';
import { ModalSheet } from '../ui/ModalSheet';
import { Notice } from '../ui/Notice';
import { useAppForm } from '../ui/useAppForm';

interface SlotSheetProps {
  productId: string;
  slots: Slot[];
  /** Without it, the sheet adds a slot. */
  slot?: Slot;
  onClose: () => void;
}

export function SlotSheet({ productId, slots, slot, onClose }: SlotSheetProps) {
  const { language, translate } = useTranslation();
  const { addSlots, changeSlots } = useSlotWrites(productId);
  const [openedAt] = useState(() => new Date());
  const [error, setError] = useState<string>();
  const isBooked = slot !== undefined && slot.booked > 0;

  function getRefusal(draft: SlotDraft): string | undefined {
    const otherSlots = slots.filter((other) => other !== slot);
    if (draft.startsAt <= new Date()) return translate('slots.past');
    if (hasSlotAt(otherSlots, draft.startsAt)) return translate('slots.duplicate');
    if (otherSlots.length >= limits.maxFutureSlotCount) return translate('errors.too-many-slots');
    if (slot && !isSlotChangeAllowed(slot, draft)) return translate('errors.slot-booked');
    return undefined;
  }

  const form = useAppForm({
    defaultValues: getSlotValues(slot ?? suggestSlot(slots, openedAt)),
    listeners: { onChange: () => setError(undefined) },
    onSubmit({ value }) {
      const draft = { startsAt: value.startsAt, ...slotSizeSchema.parse(value) };
      const refusal = getRefusal(draft);
      setError(refusal);
      if (refusal) return;
      if (slot) changeSlots({ [slot.id]: draft });
      else addSlots([draft]);
      onClose();
    },
  });

  return (
    <ModalSheet
      title={
        isBooked
          ? formatSeoulDateTime(slot.startsAt, language)
          : translate(slot ? 'slots.edit' : 'slots.add')
      }
      message={translate('common.koreaTime')}
      onClose={onClose}
    >
      {isBooked ? (
        <Notice tone="info" icon="lock-closed" message={translate('slots.bookedNote')} />
      ) : (
        <form.AppField name="startsAt">
          {(field) => (
            <DateTimeField
              mode="datetime"
              label={translate('slots.startsAt')}
              minimumDate={openedAt}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
      )}
      <SlotSizeFields
        form={form}
        fields={{ minutes: 'minutes', capacity: 'capacity' }}
        isLengthLocked={isBooked}
      />
      <FieldMessage error={error} />
      <Button label={translate('common.save')} onPress={() => void form.handleSubmit()} />
    </ModalSheet>
  );
}
