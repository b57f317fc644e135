import { Switch, View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';

import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  detail: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, detail, isOn, onChange }: SwitchRowProps) {
  const { colors } = useAppearance();

  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <AppText variant="row" aria-hidden>
          {label}
        </AppText>
        <AppText variant="detail" color="secondary">
          {detail}
        </AppText>
      </View>
      <Switch
        aria-label={label}
        hitSlop={12}
        trackColor={{ false: colors.secondary, true: colors.highlight }}
        thumbColor={colors['on-headline']}
        value={isOn}
        onValueChange={onChange}
      />
    </View>
  );
}
