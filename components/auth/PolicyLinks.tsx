import { openURL } from 'expo-linking';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { getPolicyUrl } from '@/domain/storefrontUrls';

import { TextLink } from '../ui/TextLink';

export function PolicyLinks() {
  const { translate } = useTranslation();
  const { storefrontUrl } = useServices();

  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      {(['terms', 'privacy'] as const).map((policy) => (
        <TextLink
          key={policy}
          isSmall
          label={translate(`auth.${policy}`)}
          onPress={() => void openURL(getPolicyUrl(storefrontUrl, policy))}
        />
      ))}
    </View>
  );
}
