import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

export function IconButton({ icon, label, onPress, isDestructive = false }: IconButtonProps) {
  return (
    <ScalePressable
      aria-label={label}
      hitSlop={2}
      onPress={() => onPress()}
      className={`size-10 items-center justify-center rounded-tile ${isDestructive ? 'bg-danger-tint' : 'bg-control'}`}
    >
      <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />
    </ScalePressable>
  );
}
