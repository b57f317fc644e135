import { useTranslation } from '@/contexts/language';

import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';

/** For content that is opened offline and is not on this device. */
export function NotDownloadedState({ onRetry }: { onRetry: () => void }) {
  const { translate } = useTranslation();

  return (
    <MessageState
      icon="cloud-offline-outline"
      tone="warning"
      title={translate('viewer.notDownloadedTitle')}
      message={translate('viewer.notDownloadedMessage')}
    >
      <Button icon="refresh" label={translate('common.retry')} onPress={onRetry} />
    </MessageState>
  );
}
