import { useTranslation } from '@/contexts/language';
import type { SellerDetails } from '@/domain/seller';
import { formatPhoneNumber, formatRegistrationNumber } from '@/domain/sellerFormats';
import { usePrivateSellerDetails } from '@/hooks/account/useSellerDetails';

import { LabeledValue } from './LabeledValue';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { InlineQueryContent } from '../ui/InlineQueryContent';
import { SectionTitle } from '../ui/SectionTitle';

function listIdentityFields(identity: SellerDetails['identity']) {
  const phoneField = ['phoneNumber', formatPhoneNumber(identity.phoneNumber)] as const;
  if (identity.kind === 'individual')
    return [['legalName', identity.legalName], phoneField] as const;
  return [
    ['businessName', identity.businessName],
    ['representativeName', identity.representativeName],
    ['registrationNumber', formatRegistrationNumber(identity.registrationNumber)],
    ['mailOrderNumber', identity.mailOrderNumber],
    ['address', identity.address],
    phoneField,
    ['email', identity.email],
  ] as const;
}

/** The seller's identity. A review does not need the payout account. */
export function SellerSection({ sellerId }: { sellerId: string }) {
  const { translate } = useTranslation();
  const detailsQuery = usePrivateSellerDetails(sellerId);

  return (
    <>
      <SectionTitle title={translate('review.seller')} />
      <Card className="gap-3">
        <InlineQueryContent query={detailsQuery}>
          {(details) =>
            details ? (
              <>
                <LabeledValue
                  label={translate('review.sellerKind')}
                  value={translate(`sellerDetails.${details.identity.kind}`)}
                />
                {listIdentityFields(details.identity).map(([name, value]) => (
                  <LabeledValue
                    key={name}
                    label={translate(`sellerDetails.${name}`)}
                    value={value}
                  />
                ))}
              </>
            ) : (
              <AppText color="secondary">{translate('review.noSellerDetails')}</AppText>
            )
          }
        </InlineQueryContent>
      </Card>
    </>
  );
}
