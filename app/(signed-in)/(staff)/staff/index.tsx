import { QueueTiles } from '@/components/moderation/QueueTiles';
import { StaffLink } from '@/components/moderation/StaffLink';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useTranslation } from '@/contexts/language';

export default function StaffHubScreen() {
  const { translate } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={translate('staff.title')} offlineMessage={translate('staff.offline')} />
      <ScrollContent>
        <QueueTiles />
        <SectionTitle title={translate('staff.management')} />
        <StaffLink
          href="/takedowns"
          icon="ban-outline"
          tone="neutral"
          title={translate('staff.takedowns')}
          detail={translate('staff.takedownsDetail')}
        />
        <StaffLink
          href="/staff/members"
          icon="people-outline"
          tone="neutral"
          title={translate('staff.members')}
          detail={translate('staff.membersDetail')}
        />
      </ScrollContent>
    </Screen>
  );
}
