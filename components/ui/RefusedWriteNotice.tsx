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
  /** Called after the write is discarded. */
  onDiscarded?: () => void;
  /** Replaces Retry where the same write would be refused again. */
  retryAction?: { label: string; onPress: () => void };
}

/** Shows why the server refused the queued write of `resource`, with Retry and Discard. */
export function RefusedWriteNotice(props: RefusedWriteNoticeProps) {
  const { resource, discardLabel, onDiscarded, retryAction } = props;
  const { translate } = useTranslation();
  const { writeQueue } = useSession();
  const { status, errorCode } = useWriteStatus(resource);
  if (status !== 'refused' || !errorCode) return null;

  return (
    <Notice
      tone="danger"
      message={translate('common.notSaved', { reason: translate(`errors.${errorCode}`) })}
    >
      <View className="w-full flex-row flex-wrap justify-end gap-2">
        <Button
          isCompact
          variant="on-tint"
          label={discardLabel ?? translate('common.discard')}
          onPress={() => {
            writeQueue.discard(resource);
            onDiscarded?.();
          }}
        />
        <Button
          isCompact
          variant="on-tint"
          label={retryAction?.label ?? translate('common.retry')}
          onPress={retryAction?.onPress ?? (() => writeQueue.retry(resource))}
        />
      </View>
    </Notice>
  );
}
