import { useEffect, useEffectEvent, useRef } from 'react';
import { toast } from 'sonner-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { useOptionalSession } from '@/contexts/session';
import { getErrorCode } from '@/domain/errors';
import { isAccountDeleted } from '@/services/account/accountApi';
import { getAccountDirectory } from '@/services/FileStorage';

/**
 * Firebase ends the session of a deleted account as it does after a password change, which keeps
 * the unsent writes. When a session ends, this asks which it was, and removes a deleted account's data.
 */
export function useDeletedAccountCleanup(): void {
  const { crashReporter, filePicker, fileStorage, pushService, storefrontUrl } = useServices();
  const { translate } = useTranslation();
  const userId = useOptionalSession()?.userId;
  const previousUserId = useRef(userId);

  async function removeDataIfDeleted(endedUserId: string) {
    if (!(await isAccountDeleted(storefrontUrl, endedUserId))) return;
    await fileStorage.removeDirectory(getAccountDirectory(endedUserId));
    filePicker.removePickedFiles();
    await pushService.clearNotifications();
    toast.success(translate('accountDeletion.deleted'));
  }

  const handleSessionEnd = useEffectEvent((endedUserId: string) => {
    removeDataIfDeleted(endedUserId).catch((error: unknown) => {
      if (getErrorCode(error) !== 'unreachable') crashReporter.reportError(error);
    });
  });

  useEffect(() => {
    if (previousUserId.current && !userId) handleSessionEnd(previousUserId.current);
    previousUserId.current = userId;
  }, [userId]);
}
