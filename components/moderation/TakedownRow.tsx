import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { formatSeoulDateTime } from '@/domain/dates';
import type { Takedown } from '@/domain/takedown';

import { SubjectRow } from './SubjectRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card, CardDivider } from '../ui/Card';
import { Notice } from '../ui/Notice';

export function TakedownRow({
  takedown,
  onRestore,
}: {
  takedown: Takedown;
  onRestore: () => void;
}) {
  const { language, translate } = useTranslation();
  const isOwn = useSession().userId === takedown.ownerId;
  const isOnline = useIsOnline();

  return (
    <Card className="gap-3">
      <SubjectRow subject={takedown} />
      <AppText selectable>{takedown.reason}</AppText>
      <CardDivider />
      <View className="flex-row items-center gap-3">
        <AppText variant="caption" color="secondary" className="flex-1">
          {formatSeoulDateTime(takedown.createdAt, language)}
        </AppText>
        <Button
          isCompact
          variant="secondary"
          icon="arrow-undo-outline"
          label={translate('staff.restore')}
          isDisabled={!isOnline || isOwn}
          onPress={onRestore}
        />
      </View>
      {isOwn && <Notice tone="info" message={translate('errors.own-case')} />}
    </Card>
  );
}
