import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2 pt-2">
      <AppText role="heading" variant="label" color="secondary" className="px-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
