import { ActivityIndicator, View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

interface ShareActionProps {
  icon: IconName;
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

export function ShareAction({ icon, label, isBusy, onPress }: ShareActionProps) {
  const { colors } = useAppearance();

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5"
    >
      <View className="size-[52px] items-center justify-center rounded-button bg-control">
        {isBusy ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name={icon} size={22} />
        )}
      </View>
      <AppText variant="caption" maxFontSizeMultiplier={1.5} className="text-center">
        {label}
      </AppText>
    </ScalePressable>
  );
}
