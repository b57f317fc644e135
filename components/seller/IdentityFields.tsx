import { useSelector } from '@tanstack/react-form';

import { useTranslation } from '@/contexts/language';

import { SellerKindField } from './SellerKindField';
import type { SellerForm } from './useSellerForm';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import type { TextFieldProps } from '../ui/TextField';

const INPUT_PROPS = {
  legalName: { autoComplete: 'name', autoCapitalize: 'words' },
  businessName: { autoCapitalize: 'words' },
  representativeName: { autoComplete: 'name', autoCapitalize: 'words' },
  registrationNumber: { inputMode: 'numeric', placeholder: '123-45-67890' },
  mailOrderNumber: { placeholder: '2027-서울마포-0123' },
  address: { autoComplete: 'street-address' },
  phoneNumber: { inputMode: 'tel', autoComplete: 'tel', placeholder: '010-1234-5678' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none' },
} satisfies Record<string, Partial<TextFieldProps>>;

const FIELD_NAMES = {
  individual: ['legalName', 'phoneNumber'],
  business: [
    'businessName',
    'representativeName',
    'registrationNumber',
    'mailOrderNumber',
    'address',
    'phoneNumber',
    'email',
  ],
} as const;

export function IdentityFields({ form }: { form: SellerForm }) {
  const { translate } = useTranslation();
  const kind = useSelector(form.store, (state) => state.values.identity.kind);
  const isPublic = kind === 'business';

  return (
    <>
      <SectionTitle title={translate('sellerDetails.identityTitle')} />
      <form.AppField name="identity.kind">{() => <SellerKindField />}</form.AppField>
      <Notice
        tone={isPublic ? 'info' : 'neutral'}
        icon={isPublic ? 'globe-outline' : 'lock-closed'}
        message={translate(`sellerDetails.${kind}Privacy`)}
      />
      {FIELD_NAMES[kind].map((name) => (
        <form.AppField key={name} name={`identity.${name}`}>
          {(field) => (
            <field.TextField
              label={translate(`sellerDetails.${name}`)}
              autoCorrect={false}
              {...INPUT_PROPS[name]}
            />
          )}
        </form.AppField>
      ))}
    </>
  );
}
