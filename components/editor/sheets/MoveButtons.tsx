import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { Button } from '../../ui/Button';
import { useBlockActions } from '../useBlockActions';

export function MoveButtons({ index, blockCount }: { index: number; blockCount: number }) {
  const { translate } = useTranslation();
  const { moveBlock } = useBlockActions();
  const moves = [
    { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1 },
    { name: 'moveDown', icon: 'arrow-down', toIndex: index + 1 },
  ] as const;

  return (
    <View className="flex-row gap-2">
      {moves.map(({ name, icon, toIndex }) => (
        <Button
          key={name}
          isCompact
          variant="secondary"
          icon={icon}
          label={translate(`editor.${name}`)}
          isDisabled={toIndex < 0 || toIndex >= blockCount}
          onPress={() => moveBlock(index, toIndex)}
          className="flex-1"
        />
      ))}
    </View>
  );
}
