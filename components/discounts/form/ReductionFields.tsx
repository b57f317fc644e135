import { useSelector } from '@tanstack/react-form';

import { useTranslation } from '@/contexts/language';

import type { DiscountFormApi } from './useDiscountForm';
import { AppText } from '../../ui/AppText';
import { ChoiceChips } from '../../ui/ChoiceChips';

const KINDS = ['percent', 'amount'] as const;

export function ReductionFields({ form }: { form: DiscountFormApi }) {
  const { translate } = useTranslation();
  const kind = useSelector(form.store, (state) => state.values.kind);
  const percentSign = (
    <AppText variant="row" color="secondary" aria-hidden>
      %
    </AppText>
  );

  return (
    <>
      <form.AppField name="kind">
        {(field) => (
          <ChoiceChips
            role="radio"
            label={translate('discounts.kind')}
            values={KINDS}
            selectedValues={[kind]}
            getLabel={(value) => translate(`discounts.${value}`)}
            onPress={field.handleChange}
          />
        )}
      </form.AppField>
      <form.AppField name="value">
        {(field) => (
          <field.TextField
            label={translate(`discounts.${kind}Value`)}
            inputMode="numeric"
            prefix={kind === 'amount' ? '₩' : undefined}
            trailing={kind === 'percent' && percentSign}
          />
        )}
      </form.AppField>
    </>
  );
}
