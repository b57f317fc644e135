import { openURL } from 'expo-linking';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { getContactUrl } from '@/domain/storefrontUrls';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

/** Tells the creator why staff took something down, what follows from it, and how to object. */
export function TakedownNotice({ kind, reason }: { kind: 'page' | 'product'; reason: string }) {
  const { translate } = useTranslation();
  const { storefrontUrl } = useServices();

  return (
    <View className="gap-2 rounded-input bg-danger-tint p-3">
      <View className="flex-row items-center gap-2">
        <Icon name="ban" size={18} color="danger" />
        <AppText role="alert" variant="strong" color="danger" className="flex-1">
          {translate(`moderation.${kind}TakenDown`)}
        </AppText>
      </View>
      <AppText selectable variant="label">
        {translate('moderation.takedownReason', { reason })}
      </AppText>
      <AppText variant="detail">{translate(`moderation.${kind}TakedownEffect`)}</AppText>
      <Button
        isCompact
        variant="on-tint"
        label={translate('moderation.contactMadang')}
        onPress={() => void openURL(getContactUrl(storefrontUrl))}
      />
    </View>
  );
}
