import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { StaffMember } from '@/domain/staff';
import { useStaffChange } from '@/hooks/moderation/useStaffMembers';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { FailureNotice } from '../ui/FailureNotice';
import { IconButton } from '../ui/IconButton';
import { StatusBadge } from '../ui/StatusBadge';

export function StaffMemberRow({ member }: { member: StaffMember }) {
  const { translate } = useTranslation();
  const isSelf = useSession().userId === member.id;
  const isOnline = useIsOnline();
  const removal = useStaffChange('removeStaffMember');
  const [isConfirming, setIsConfirming] = useState(false);
  const { displayName: name, email } = member;
  const closeDialog = () => setIsConfirming(false);
  const removeMember = () => removal.mutate(email, { onSettled: closeDialog });

  return (
    <Card isDense className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={44} />
        <View className="flex-1">
          <AppText variant="row" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="detail" color="secondary">
            {email}
          </AppText>
        </View>
        {isSelf && <StatusBadge tone="accent" label={translate('staff.you')} />}
        {!isSelf && isOnline && (
          <IconButton
            isDestructive
            icon="person-remove-outline"
            label={translate('staff.removeMember', { name })}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      <FailureNotice error={removal.error} onRetry={removeMember} />
      {isConfirming && (
        <ConfirmationDialog
          title={translate('staff.removeTitle', { name })}
          message={translate('staff.removeMessage')}
          confirmLabel={translate('staff.confirmRemove')}
          isBusy={removal.isPending}
          onConfirm={removeMember}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}
