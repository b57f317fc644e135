import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';

interface SheetRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress: () => void;
}

/** A setting and its current value, which leads to another sheet or screen. */
export function SheetRow({ icon, label, value, onPress }: SheetRowProps) {
  return (
    <ScalePressable onPress={onPress} className="-my-1 min-h-11 flex-row items-center gap-2.5">
      <Icon name={icon} color="secondary" />
      <AppText className="shrink">{label}</AppText>
      <AppText
        variant="detail"
        color="secondary"
        numberOfLines={1}
        ellipsizeMode="middle"
        className="flex-1 text-right"
      >
        {value}
      </AppText>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </ScalePressable>
  );
}
