import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { formatFileSize } from '@/domain/files';
import { type Download, sumStoredBytes } from '@/services/downloads/Download';

import { ConfirmationDialog } from '../ui/ConfirmationDialog';

interface RemoveDownloadsDialogProps {
  downloads: Download[];
  onClose: () => void;
}

export function RemoveDownloadsDialog({ downloads, onClose }: RemoveDownloadsDialogProps) {
  const { translate } = useTranslation();
  const { downloadManager } = useSession();

  function removeDownloads() {
    void impactAsync(ImpactFeedbackStyle.Medium);
    downloadManager.remove(downloads.map(({ file }) => file.storageKey));
    onClose();
  }

  return (
    <ConfirmationDialog
      title={translate('downloads.removeTitle', { count: downloads.length })}
      message={translate('downloads.removeMessage', {
        size: formatFileSize(sumStoredBytes(downloads)),
      })}
      confirmLabel={translate('downloads.remove')}
      onConfirm={removeDownloads}
      onCancel={onClose}
    />
  );
}
