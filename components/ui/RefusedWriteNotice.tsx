import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { useWriteStatus } from '@/hooks/queries/useQueuedWrites';
import type { Resource } from '@/services/write-queue/queuedWrites';

import { Button } from './Button';
import { Notice } from './Notice';

/** Shows why the server refused the queued write of `resource`, with Retry and Discard. */
export function RefusedWriteNotice({ resource }: { resource: Resource }) {
  const { translate } = useTranslation();
  const { writeQueue } = useSession();
  const { status, errorCode } = useWriteStatus(resource);
  if (status !== 'refused' || !errorCode) return null;

  return (
    <Notice
      tone="danger"
      message={translate('common.notSaved', { reason: translate(`errors.${errorCode}`) })}
    >
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="on-tint"
          label={translate('common.discard')}
          onPress={() => writeQueue.discard(resource)}
        />
        <Button
          isCompact
          variant="on-tint"
          label={translate('common.retry')}
          onPress={() => writeQueue.retry(resource)}
        />
      </View>
    </Notice>
  );
}
