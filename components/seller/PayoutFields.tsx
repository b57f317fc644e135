import { useTranslation } from '@/contexts/language';

import { BankField } from './BankField';
import type { SellerForm } from './useSellerForm';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';

export function PayoutFields({ form }: { form: SellerForm }) {
  const { translate } = useTranslation();

  return (
    <>
      <SectionTitle title={translate('sellerDetails.payoutTitle')} />
      <Notice
        tone="neutral"
        icon="lock-closed"
        message={translate('sellerDetails.payoutPrivacy')}
      />
      <form.AppField name="payoutAccount.bankName">{() => <BankField />}</form.AppField>
      <form.AppField name="payoutAccount.accountNumber">
        {(field) => (
          <field.TextField
            label={translate('sellerDetails.accountNumber')}
            inputMode="numeric"
            autoComplete="off"
          />
        )}
      </form.AppField>
      <form.AppField name="payoutAccount.holderName">
        {(field) => (
          <field.TextField
            label={translate('sellerDetails.holderName')}
            hint={translate('sellerDetails.holderHint')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </form.AppField>
    </>
  );
}
