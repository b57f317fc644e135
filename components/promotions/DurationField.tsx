import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { limits } from '@/domain/limits';
import { promotionDayCountSchema } from '@/domain/promotion';

import { Card } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Icon } from '../ui/Icon';
import { LiveText } from '../ui/LiveText';
import { ScalePressable } from '../ui/ScalePressable';

const PRESET_DAY_COUNTS = [3, 7, 14, limits.maxPromotionDayCount];

const STEPS = {
  shorten: { icon: 'remove', dayCountChange: -1 },
  extend: { icon: 'add', dayCountChange: 1 },
} as const;

interface DurationFieldProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

function StepButton(props: DurationFieldProps & { step: keyof typeof STEPS }) {
  const { translate } = useTranslation();
  const { icon, dayCountChange } = STEPS[props.step];
  const nextDayCount = props.dayCount + dayCountChange;
  const isAllowed = promotionDayCountSchema.safeParse(nextDayCount).success;

  return (
    <ScalePressable
      aria-label={translate(`promotions.${props.step}`)}
      disabled={!isAllowed}
      onPress={() => props.onChange(nextDayCount)}
      className={`size-12 items-center justify-center rounded-full ${isAllowed ? 'bg-accent-tint' : 'bg-control'}`}
    >
      <Icon name={icon} size={24} color={isAllowed ? 'accent' : 'secondary'} />
    </ScalePressable>
  );
}

export function DurationField({ dayCount, onChange }: DurationFieldProps) {
  const { translate } = useTranslation();
  const formatDayCount = (count: number) => translate('promotions.dayCount', { count });

  return (
    <Card className="gap-4">
      <ChoiceChips
        label={translate('promotions.duration')}
        role="radio"
        values={PRESET_DAY_COUNTS}
        selectedValues={[dayCount]}
        getLabel={formatDayCount}
        onPress={onChange}
      />
      <View className="flex-row items-center gap-3">
        <StepButton step="shorten" dayCount={dayCount} onChange={onChange} />
        <LiveText variant="display" className="flex-1 text-center">
          {formatDayCount(dayCount)}
        </LiveText>
        <StepButton step="extend" dayCount={dayCount} onChange={onChange} />
      </View>
    </Card>
  );
}
