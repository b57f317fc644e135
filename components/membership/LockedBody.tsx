import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SkeletonBlock } from '../ui/SkeletonBlock';

/** A lock over fading lines, which stand for the text. The text itself is never on the screen. */
export function LockedBody() {
  const { translate } = useTranslation();

  return (
    <View className="items-center gap-1.5 pt-4">
      <View className="absolute inset-x-0 top-0.5 gap-2.5">
        <SkeletonBlock className="h-2.5 rounded-full" />
        <SkeletonBlock className="h-2.5 w-11/12 rounded-full opacity-60" />
        <SkeletonBlock className="h-2.5 w-3/4 rounded-full opacity-30" />
      </View>
      <View className="size-12 items-center justify-center rounded-full border-4 border-card bg-accent-tint">
        <Icon name="lock-closed" size={18} color="accent" />
      </View>
      <AppText variant="label" color="secondary" className="text-center">
        {translate('purchase.locked')}
      </AppText>
    </View>
  );
}
