import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Message } from '@/domain/inquiry';
import { useUnsentMessageStatus } from '@/hooks/inquiries/useUnsentMessageStatus';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { StatusBadge } from '../../ui/StatusBadge';

/** Replaces the time below a message that the server does not have yet. */
export function UnsentMessageStatus({ message }: { message: Message }) {
  const { translate } = useTranslation();
  const { isSending, refusalCode, retryMessage, discardMessage } = useUnsentMessageStatus(message);

  if (refusalCode) {
    const reason = translate(`errors.${refusalCode}`);
    return (
      <View className="self-stretch">
        <Notice tone="danger" message={translate('inquiries.notSent', { reason })}>
          <View className="w-full flex-row flex-wrap justify-end gap-2">
            <Button
              isCompact
              variant="on-tint"
              label={translate('common.discard')}
              onPress={discardMessage}
            />
            <Button
              isCompact
              variant="on-tint"
              label={translate('common.retry')}
              onPress={retryMessage}
            />
          </View>
        </Notice>
      </View>
    );
  }
  if (!isSending) return <StatusBadge label={translate('common.unsent')} tone="warning" />;
  return (
    <AppText variant="caption" color="secondary" className="px-1">
      {translate('inquiries.sending')}
    </AppText>
  );
}
