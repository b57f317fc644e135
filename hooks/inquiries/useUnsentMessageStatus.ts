import { useIsOnline } from '@/contexts/connectivity';
import { useSession } from '@/contexts/session';
import type { Message } from '@/domain/inquiry';

import { useUnsentMessages } from './useUnsentMessages';
import { useUpload } from '../media/useUpload';
import { useWriteStatus } from '../queries/useQueuedWrites';

/** The status of a queued message, which follows that of the oldest one in its thread. */
export function useUnsentMessageStatus({ id, inquiryId }: Message) {
  const { writeQueue, uploadQueue } = useSession();
  const isOnline = useIsOnline();
  const resource = `messages/${inquiryId}` as const;
  const { status, errorCode } = useWriteStatus(resource);
  const oldestWrite = useUnsentMessages().find((write) => write.inquiryId === inquiryId);
  const imageKey = oldestWrite?.image?.storageKey;
  const upload = useUpload(imageKey);

  const isUploading = isOnline && upload !== undefined && upload.status !== 'failed';
  // The queue would wait forever for an upload that has stopped for any cause but the network.
  const uploadErrorCode = upload?.errorCode === 'unreachable' ? null : upload?.errorCode;
  const refusalCode = status === 'refused' ? errorCode : (uploadErrorCode ?? null);

  return {
    isSending: status === 'saving' || isUploading,
    refusalCode: oldestWrite?.messageId === id ? refusalCode : null,
    retryMessage: () => {
      if (imageKey) uploadQueue.retry(imageKey);
      writeQueue.retry(resource);
    },
    discardMessage: () => {
      writeQueue.discardFirst(resource);
      if (imageKey) uploadQueue.cancel(imageKey);
    },
  };
}
