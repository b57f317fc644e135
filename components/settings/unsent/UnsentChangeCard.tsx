import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { UnsentChange } from '@/hooks/account/useUnsentChanges';
import { createCachedNames } from '@/services/account/createCachedNames';
import { getResource } from '@/services/write-queue/queuedWrites';

import { describeWrite } from './describeWrite';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';

interface UnsentChangeCardProps {
  change: UnsentChange;
  onDiscard: () => void;
}

export function UnsentChangeCard({ change, onDiscard }: UnsentChangeCardProps) {
  const { translate } = useTranslation();
  const { queryClient, writeQueue } = useSession();
  const isOnline = useIsOnline();
  const { write, errorCode, status } = change;
  const { icon, title, detail } = describeWrite(write, createCachedNames(queryClient), translate);

  function getCause(): string {
    if (status === 'held') return translate('settings.causeHeld');
    if (status === 'saving') return translate('settings.causeSending');
    if (status === 'refused' && errorCode) return translate(`errors.${errorCode}`);
    return translate(isOnline ? 'settings.causeDelayed' : 'settings.causeOffline');
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="neutral" />
        <View className="flex-1">
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="detail" color="secondary" numberOfLines={3}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      <Notice tone={status === 'refused' ? 'danger' : 'warning'} message={getCause()} />
      {status !== 'held' && (
        <View className="flex-row gap-2">
          <Button
            isCompact
            variant="secondary"
            className="flex-1"
            label={translate('common.discard')}
            isDisabled={status === 'saving'}
            onPress={onDiscard}
          />
          <Button
            isCompact
            className="flex-1"
            label={translate('common.retry')}
            isBusy={status === 'saving'}
            isDisabled={!isOnline}
            onPress={() => writeQueue.retry(getResource(write))}
          />
        </View>
      )}
    </Card>
  );
}
