import Constants from 'expo-constants';
import { View } from 'react-native';

import { PolicyLinks } from '@/components/auth/PolicyLinks';
import { CreatorSettings } from '@/components/settings/CreatorSettings';
import { DownloadSettings } from '@/components/settings/DownloadSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutButton } from '@/components/settings/SignOutButton';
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
            <CreatorSettings />
            <DownloadSettings />
            <SignOutButton />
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
