import { useState } from 'react';

import { AddStaffSheet } from '@/components/moderation/AddStaffSheet';
import { StaffMemberRow } from '@/components/moderation/StaffMemberRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useTranslation } from '@/contexts/language';
import { useStaffMembers } from '@/hooks/moderation/useStaffMembers';

export default function StaffMembersScreen() {
  const { translate } = useTranslation();
  const membersQuery = useStaffMembers();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen>
      <ScreenHeader
        title={translate('staff.members')}
        offlineMessage={translate('staff.offline')}
        actions={
          <IconButton
            icon="person-add-outline"
            label={translate('staff.addMember')}
            onPress={() => setIsAdding(true)}
          />
        }
      />
      <QueryContent query={membersQuery}>
        {(members) => (
          <ScrollContent>
            {members.map((member) => (
              <StaffMemberRow key={member.id} member={member} />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
      {isAdding && <AddStaffSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
