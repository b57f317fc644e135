import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { useWriteStatus } from '@/hooks/queries/useQueuedWrites';
import type { Resource } from '@/services/write-queue/queuedWrites';

import { Button } from './Button';
import { Notice } from './Notice';

interface RefusedWriteNoticeProps {
  resource: Resource;
  /** Replaces "Discard" where that word would be ambiguous. */
  discardLabel?: string;
}

/** Shows why the server refused the queued write of `resource`, with Retry and Discard. */
export function RefusedWriteNotice({ resource, discardLabel }: RefusedWriteNoticeProps) {
  const { translate } = useTranslation();
  const { writeQueue } = useSession();
  const { status, errorCode } = useWriteStatus(resource);
  if (status !== 'refused' || !errorCode) return null;

  return (
    <Notice
      tone="danger"
      message={translate('common.notSaved', { reason: translate(`errors.${errorCode}`) })}
    >
      <View className="w-full flex-row justify-end gap-2">
        <Button
          isCompact
          variant="on-tint"
          label={discardLabel ?? translate('common.discard')}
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
