import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDay, formatSeoulTime } from '@/domain/dates';
import { productDraftSchema } from '@/domain/productDraft';

import { FieldMessage } from '../../ui/FieldMessage';
import { RefusedWriteNotice } from '../../ui/RefusedWriteNotice';
import { ScrollContent } from '../../ui/ScrollContent';
import { EarningsCard } from '../EarningsCard';
import { FieldAnchor } from '../FieldAnchor';
import { NoticeField } from '../fields/NoticeField';
import { LinkCard } from '../LinkCard';
import { useProductFormContext } from '../productFormContext';
import { ProductFormFooter } from '../ProductFormFooter';
import { StepIntro } from '../StepIntro';

export function BookingStep() {
  const { language, translate } = useTranslation();
  const { productId, form, submission } = useProductFormContext();

  function getSlotSummary(): string {
    const { slots } = submission;
    if (!slots) return translate('slots.summaryUnknown');
    if (!slots[0]) return translate('slots.noneYet');
    const { startsAt } = slots[0];
    const nextSlot = { day: formatSeoulDay(startsAt, language), time: formatSeoulTime(startsAt) };
    return translate('slots.summary', { count: slots.length, ...nextSlot });
  }

  return (
    <ScrollContent footer={<ProductFormFooter />}>
      <StepIntro title={translate('slots.stepTitle')} hint={translate('slots.stepHint')} />
      <RefusedWriteNotice resource={`slots/${productId}`} />
      <LinkCard
        icon="calendar-outline"
        title={translate('slots.title')}
        detail={getSlotSummary()}
        href={`/products/${productId}/slots`}
      />
      <FieldMessage error={submission.getError('slots')} />
      <View className="gap-5 pt-2">
        <form.AppField name="noticeMinutes">{() => <NoticeField />}</form.AppField>
        <FieldAnchor field="meetingDetails">
          <form.AppField
            name="meetingDetails"
            validators={{ onChange: productDraftSchema.shape.meetingDetails.unwrap() }}
          >
            {(field) => (
              <field.TextField
                multiline
                label={translate('productForm.meetingDetails')}
                placeholder={translate('slots.meetingPlaceholder')}
                hint={translate('slots.meetingHint')}
                error={submission.getError('meetingDetails')}
              />
            )}
          </form.AppField>
        </FieldAnchor>
        <EarningsCard />
      </View>
    </ScrollContent>
  );
}
