import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { type DeletionPreview, listConsequences } from '@/domain/accountDeletion';
import { limits } from '@/domain/limits';
import { formatKrw } from '@/domain/price';

import { SettingsSection } from '../settings/SettingsSection';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { Notice } from '../ui/Notice';

export function DeletionConsequences({ preview }: { preview: DeletionPreview }) {
  const { translate } = useTranslation();
  const { hasRenewingSubscription, adCreditKrw } = preview;

  return (
    <>
      {hasRenewingSubscription && (
        <Notice
          tone="warning"
          icon="warning"
          message={translate('accountDeletion.subscriptionWarning')}
        >
          <Button
            isCompact
            variant="on-tint"
            label={translate('accountDeletion.openPlan')}
            onPress={() => router.push('/plan')}
          />
        </Notice>
      )}
      {adCreditKrw > 0 && (
        <Notice
          tone="warning"
          icon="warning"
          message={translate('accountDeletion.adCreditWarning', { amount: formatKrw(adCreditKrw) })}
        />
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
