import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatCommissionRate, getCommissionRate } from '@/domain/commission';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { HeadlineCard } from '../ui/HeadlineCard';
import { IconRow } from '../ui/IconRow';

const STEPS = [
  { name: 'handleStep', icon: 'at', tone: 'accent' },
  { name: 'productStep', icon: 'cube-outline', tone: 'info' },
  { name: 'shareStep', icon: 'paper-plane-outline', tone: 'warning' },
] as const;

export function StartSelling() {
  const { translate } = useTranslation();
  const rate = formatCommissionRate(getCommissionRate('free'));

  return (
    <>
      <HeadlineCard>
        <View className="gap-2 py-3">
          <AppText role="heading" variant="display" color="on-headline">
            {translate('sell.startTitle')}
          </AppText>
          <AppText color="on-headline-secondary">{translate('sell.startMessage')}</AppText>
        </View>
        <Button
          variant="on-headline"
          label={translate('sell.startSelling')}
          onPress={() => router.push('/handle')}
        />
      </HeadlineCard>
      <Card className="gap-4">
        {STEPS.map(({ name, icon, tone }) => (
          <IconRow
            key={name}
            icon={icon}
            tone={tone}
            title={translate(`sell.${name}`)}
            detail={translate(`sell.${name}Detail`, { rate })}
          />
        ))}
      </Card>
    </>
  );
}
