import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { SetupStep } from '@/hooks/insights/useSetupSteps';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ScalePressable } from '../ui/ScalePressable';

const STEP_ICONS: Record<SetupStep['name'], IconName> = {
  photo: 'camera-outline',
  link: 'link-outline',
  product: 'cube-outline',
  share: 'paper-plane-outline',
};

export function SetupStepRow({ step, onPress }: { step: SetupStep; onPress: () => void }) {
  const { translate } = useTranslation();
  const { name, isDone } = step;
  const title = translate(`sell.${name}Setup`);

  return (
    <ScalePressable
      aria-label={isDone ? translate('sell.setupDone', { step: title }) : title}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-3"
    >
      <IconTile
        icon={isDone ? 'checkmark' : STEP_ICONS[name]}
        tone={isDone ? 'accent' : 'neutral'}
      />
      <View className="flex-1">
        <AppText
          variant="row"
          color={isDone ? 'secondary' : 'primary'}
          style={{ textDecorationLine: isDone ? 'line-through' : 'none' }}
        >
          {title}
        </AppText>
        {!isDone && (
          <AppText variant="caption" color="secondary">
            {translate(`sell.${name}SetupDetail`)}
          </AppText>
        )}
      </View>
      {!isDone && <Icon name="chevron-forward" size={16} color="secondary" />}
    </ScalePressable>
  );
}
