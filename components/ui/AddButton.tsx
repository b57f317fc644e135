import { ActivityIndicator } from 'react-native';

import { useAppearance } from '@/contexts/appearance';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

interface AddButtonProps {
  label: string;
  isBusy?: boolean;
  hasError?: boolean;
  onPress: () => void;
}

export function AddButton({ label, isBusy = false, hasError = false, onPress }: AddButtonProps) {
  const { colors } = useAppearance();

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-card border border-dashed px-4 py-2 ${hasError ? 'border-danger' : 'border-highlight'}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.accent} aria-hidden />
      ) : (
        <Icon name="add" color="accent" />
      )}
      <AppText variant="strong" color="accent" className="shrink">
        {label}
      </AppText>
    </ScalePressable>
  );
}
