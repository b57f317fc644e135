import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { useIsStaff } from '@/hooks/account/useIsStaff';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';

/** Renders only for an account with the staff claim. */
export function StaffEntry() {
  const { translate } = useTranslation();
  if (!useIsStaff()) return null;

  return (
    <Card onPress={() => router.push('/review')}>
      <IconRow
        icon="shield-checkmark-outline"
        tone="info"
        title={translate('sell.reviewQueue')}
        detail={translate('sell.reviewQueueDetail')}
      >
        <Icon name="chevron-forward" size={18} color="secondary" />
      </IconRow>
    </Card>
  );
}
