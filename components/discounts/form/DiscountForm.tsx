import { useSelector } from '@tanstack/react-form';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { Discount } from '@/domain/discount';
import { discountCodeSchema } from '@/domain/discountInputs';
import { getErrorCode } from '@/domain/errors';
import { useDiscountSave } from '@/hooks/discounts/useDiscountSave';

import { DiscountExample } from './DiscountExample';
import { ExpiryField } from './ExpiryField';
import { ProductField } from './ProductField';
import { ReductionFields } from './ReductionFields';
import { useDiscountForm } from './useDiscountForm';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/FailureNotice';
import { LeaveConfirmation } from '../../ui/LeaveConfirmation';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { useLeaveAfterSave } from '../../ui/useLeaveAfterSave';

interface DiscountFormProps {
  discountId: string;
  /** `null` for a new discount. */
  discount: Discount | null;
  onSaved: () => void;
}

export function DiscountForm({ discountId, discount, onSaved }: DiscountFormProps) {
  const { translate, translateError } = useTranslation();
  const isOnline = useIsOnline();
  const save = useDiscountSave(discountId);
  const form = useDiscountForm(discount, save.mutate);
  const values = useSelector(form.store, (state) => state.values);
  const isValid = useSelector(form.store, (state) => state.isValid);
  const hasEdits = useSelector(form.store, (state) => !state.isDefaultValue);
  const submitForm = () => void form.handleSubmit();

  const isCodeRefusal = getErrorCode(save.error) === 'discount-code-taken';
  const isCodeTaken =
    isCodeRefusal && discountCodeSchema.safeParse(values.code).data === save.variables?.code;

  useLeaveAfterSave(save.isSuccess, translate('discounts.saved'), onSaved);

  const footer = (
    <>
      {(!isValid || isCodeTaken) && (
        <Notice tone="danger" message={translate('discounts.checkFields')} />
      )}
      {isValid && !isCodeRefusal && <FailureNotice error={save.error} onRetry={submitForm} />}
      <Button
        label={translate(discount ? 'common.save' : 'discounts.createCode')}
        isBusy={save.isPending || save.isSuccess}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </>
  );

  return (
    <>
      <ScrollContent footer={footer}>
        <form.AppField name="code">
          {(field) => (
            <field.TextField
              label={translate('discounts.code')}
              icon="pricetag-outline"
              placeholder={translate('discounts.codePlaceholder')}
              hint={translate(discount ? 'discounts.codeChangeHint' : 'discounts.codeHint')}
              error={isCodeTaken ? translateError(save.error) : undefined}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="productId">{() => <ProductField />}</form.AppField>
        <ReductionFields form={form} />
        <DiscountExample values={values} />
        <form.AppField name="maxUseCount">
          {(field) => (
            <field.TextField
              label={translate('discounts.useLimit')}
              placeholder={translate('discounts.noLimit')}
              hint={translate('discounts.useLimitHint')}
              inputMode="numeric"
            />
          )}
        </form.AppField>
        <form.AppField name="lastDate">{() => <ExpiryField />}</form.AppField>
      </ScrollContent>
      <LeaveConfirmation
        isRequired={hasEdits && !save.isSuccess}
        message={translate('discounts.leaveMessage')}
      />
    </>
  );
}
