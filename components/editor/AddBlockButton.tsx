import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { spacing } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

export const ADD_BUTTON_SIZE = 60;

export function AddBlockButton({ onPress }: { onPress: () => void }) {
  const { translate } = useTranslation();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();

  return (
    <ScalePressable
      aria-label={translate('editor.addBlock')}
      onPress={onPress}
      className="absolute right-5 items-center justify-center rounded-full bg-accent"
      style={{
        width: ADD_BUTTON_SIZE,
        height: ADD_BUTTON_SIZE,
        bottom: insets.bottom + spacing.cardGap,
        boxShadow: `0 8px 20px ${colors.shadow}`,
      }}
    >
      <Icon name="add" size={30} color="on-accent" />
    </ScalePressable>
  );
}
