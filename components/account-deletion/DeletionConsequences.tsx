import { useTranslation } from '@/contexts/language';
import { type DeletionPreview, listConsequences } from '@/domain/accountDeletion';
import { limits } from '@/domain/limits';
import { formatKrw } from '@/domain/price';

import { WarningCard } from './WarningCard';
import { SettingsSection } from '../settings/SettingsSection';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';

export function DeletionConsequences({ preview }: { preview: DeletionPreview }) {
  const { translate } = useTranslation();
  const { hasRenewingSubscription, adCreditKrw } = preview;

  return (
    <>
      {(hasRenewingSubscription || adCreditKrw > 0) && (
        <SettingsSection title={translate('accountDeletion.warnings')}>
          {hasRenewingSubscription && (
            <WarningCard
              href="/plan"
              icon="repeat-outline"
              title={translate('accountDeletion.subscriptionTitle')}
              detail={translate('accountDeletion.subscriptionDetail')}
            />
          )}
          {adCreditKrw > 0 && (
            <WarningCard
              href="/ad-credit"
              icon="megaphone-outline"
              title={translate('accountDeletion.adCreditTitle', { amount: formatKrw(adCreditKrw) })}
              detail={translate('accountDeletion.adCreditDetail')}
            />
          )}
        </SettingsSection>
      )}
      <SettingsSection title={translate('accountDeletion.consequences')}>
        <Card className="gap-4">
          {listConsequences(preview).map(({ key, icon }) => (
            <IconRow
              key={key}
              icon={icon}
              tone={key === 'records' ? 'neutral' : 'danger'}
              title={translate(`accountDeletion.${key}Title`)}
              detail={translate(`accountDeletion.${key}Detail`, {
                dayCount: limits.handleRedirectDays,
              })}
            />
          ))}
        </Card>
      </SettingsSection>
    </>
  );
}
