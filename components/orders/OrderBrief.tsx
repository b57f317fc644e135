import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Answer } from '@/domain/brief';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function OrderBrief({ answers }: { answers: Answer[] }) {
  const { translate } = useTranslation();

  return (
    <Card className="gap-3">
      <AppText role="heading" variant="strong">
        {translate('orders.brief')}
      </AppText>
      {answers.map(({ questionId, prompt, text }) => (
        <View key={questionId} className="gap-0.5">
          <AppText variant="detail" color="secondary">
            {prompt}
          </AppText>
          <AppText selectable color={text ? 'primary' : 'secondary'}>
            {text || translate('orders.skippedAnswer')}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
