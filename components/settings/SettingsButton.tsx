import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';

import { IconButton } from '../ui/IconButton';

export function SettingsButton() {
  const { translate } = useTranslation();

  return (
    <IconButton
      icon="settings-outline"
      label={translate('settings.title')}
      onPress={() => router.push('/settings')}
    />
  );
}
