import Constants from 'expo-constants';
import { View } from 'react-native';

import { PolicyLinks } from '@/components/auth/PolicyLinks';
import { AccountActions } from '@/components/settings/AccountActions';
import { CreatorSettings } from '@/components/settings/CreatorSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { StorageSettings } from '@/components/settings/StorageSettings';
import { AppText } from '@/components/ui/AppText';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useTranslation } from '@/contexts/language';
import { useUser } from '@/hooks/account/useUser';

export default function AccountSettingsScreen() {
  const { translate } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={translate('settings.title')} />
      <QueryContent query={useUser()}>
        {(user) => (
          <ScrollContent>
            <ProfileCard user={user} />
            <NotificationSettings />
            <CreatorSettings />
            <DisplaySettings />
            <StorageSettings />
            <AccountActions />
            <View className="mt-auto">
              <PolicyLinks />
              <AppText variant="caption" color="secondary" className="text-center">
                {translate('settings.version', { version: Constants.expoConfig?.version ?? '' })}
              </AppText>
            </View>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
