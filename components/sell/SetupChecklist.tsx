import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { SetupStep } from '@/hooks/insights/useSetupSteps';

import { SetupStepRow } from './SetupStepRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';

interface SetupChecklistProps {
  steps: SetupStep[];
  onShare: () => void;
  onDismiss: () => void;
}

export function SetupChecklist({ steps, onShare, onDismiss }: SetupChecklistProps) {
  const { translate } = useTranslation();
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const progressText = translate('sell.setupProgress', { doneCount, stepCount: steps.length });
  const stepActions: Record<SetupStep['name'], () => void> = {
    photo: () => router.push({ pathname: '/editor', params: { sheet: 'profile' } }),
    link: () => router.push({ pathname: '/editor', params: { sheet: 'add' } }),
    product: () => router.push('/products/new'),
    share: onShare,
  };

  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {translate('sell.setupTitle')}
          </AppText>
          <AppText variant="detail" color="secondary">
            {progressText}
          </AppText>
        </View>
        <IconButton icon="close" label={translate('sell.dismissSetup')} onPress={onDismiss} />
      </View>
      <ProgressBar fraction={doneCount / steps.length} label={progressText} />
      <View className="gap-2">
        {steps.map((step) => (
          <SetupStepRow key={step.name} step={step} onPress={stepActions[step.name]} />
        ))}
      </View>
    </Card>
  );
}
