import { Icon, type IconName } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An icon without a tile, for the bars of the viewers. */
export function ToolbarButton({ icon, label, isDisabled = false, onPress }: ToolbarButtonProps) {
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="size-11 items-center justify-center"
    >
      <Icon name={icon} size={22} style={{ opacity: isDisabled ? 0.3 : 1 }} />
    </ScalePressable>
  );
}
