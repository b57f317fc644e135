import { useTranslation } from '@/contexts/language';
import { type FileUpload, isUploadResumable } from '@/hooks/media/fileUpload';
import type { FileUploads } from '@/hooks/media/useFileUploads';
import { formatTransferProgress } from '@/i18n/formatTransferProgress';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { IconButton } from '../ui/IconButton';
import { IconRow } from '../ui/IconRow';
import { ProgressBar } from '../ui/ProgressBar';

interface UploadRowProps {
  upload: FileUpload;
  fileUploads: FileUploads;
}

export function UploadRow({ upload, fileUploads }: UploadRowProps) {
  const { translate } = useTranslation();
  const { file, status, failure, transferredBytes, secondsLeft } = upload;
  const { fileName, bytes: totalBytes } = file;
  const isResumable = isUploadResumable(upload);
  const fraction = transferredBytes / totalBytes;
  const failureIcon = isResumable ? 'cloud-offline-outline' : 'alert-circle-outline';

  function getDetail(): string {
    switch (status) {
      case 'waiting':
        return translate('productForm.waiting');
      case 'sending':
        return formatTransferProgress(translate, { transferredBytes, totalBytes, secondsLeft });
      case 'failed':
        return isResumable
          ? translate('productForm.stopped', { percent: `${Math.floor(fraction * 100)}%` })
          : translate('productForm.notUploaded');
    }
  }

  return (
    <Card isDense className="gap-3">
      <IconRow
        icon={failure ? failureIcon : 'cloud-upload-outline'}
        tone={failure ? 'danger' : 'info'}
        title={fileName}
        detail={getDetail()}
      >
        <IconButton
          icon="close"
          label={translate(failure ? 'productForm.removeFile' : 'productForm.cancelUpload', {
            fileName,
          })}
          onPress={() => fileUploads.cancelUpload(upload)}
        />
      </IconRow>
      {status === 'sending' && (
        <ProgressBar fraction={fraction} label={translate('productForm.uploading', { fileName })} />
      )}
      {failure && !isResumable && <FieldMessage error={translate(failure)} />}
      {isResumable && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={translate('common.retry')}
          onPress={() => fileUploads.resumeUpload(upload)}
        />
      )}
    </Card>
  );
}
