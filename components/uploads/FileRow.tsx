import { type PressableProps, View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { formatFileSize, type StoredFile } from '@/domain/files';
import { useUpload } from '@/hooks/media/useUpload';

import { FILE_ICONS } from './fileIcons';
import { useUploadAppearance } from './useUploadAppearance';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconRow } from '../ui/IconRow';
import { ProgressBar } from '../ui/ProgressBar';
import { ScalePressable } from '../ui/ScalePressable';

interface FileRowProps {
  file: StoredFile;
  /** Defaults to the file's name. */
  title?: string;
  /** Shown once the upload is complete. Defaults to the file's size. */
  detail?: string;
  /** Removing an unfinished upload deletes its local copy, so it cannot be undone. */
  onRemove: (removal: { canUndo: boolean }) => void;
  onPress?: () => void;
  /** Other gestures of a row that has `onPress`, such as a drag. */
  pressableProps?: Omit<PressableProps, 'style' | 'onPress'>;
}

export function FileRow(props: FileRowProps) {
  const { file, title = file.fileName, detail, onRemove, onPress, pressableProps } = props;
  const { translate } = useTranslation();
  const { uploadQueue } = useSession();
  const { storageKey, fileName } = file;
  const upload = useUpload(storageKey);
  const appearance = useUploadAppearance(upload);
  const isPending = upload !== undefined && upload.status !== 'failed';
  const uploadedText = translate('uploads.uploaded', { size: formatFileSize(file.bytes) });

  function removeFile() {
    uploadQueue.cancel(storageKey);
    onRemove({ canUndo: upload === undefined });
  }

  const summary = (
    <IconRow
      icon={appearance?.icon ?? FILE_ICONS[file.contentType]}
      tone={appearance?.tone ?? 'accent'}
      title={title}
      detail={appearance?.statusText ?? detail ?? uploadedText}
    />
  );

  return (
    <Card isDense className="gap-3">
      <View className="flex-row items-center gap-2">
        {onPress ? (
          <ScalePressable
            {...pressableProps}
            onPress={() => onPress()}
            className="min-h-11 flex-1 justify-center"
          >
            {summary}
          </ScalePressable>
        ) : (
          <View className="min-h-11 flex-1 justify-center">{summary}</View>
        )}
        <IconButton
          icon={isPending ? 'close' : 'trash-outline'}
          label={translate(isPending ? 'uploads.cancel' : 'uploads.remove', { fileName })}
          onPress={removeFile}
        />
      </View>
      {appearance?.fraction !== undefined && (
        <ProgressBar
          fraction={appearance.fraction}
          label={translate('uploads.uploading', { fileName })}
        />
      )}
      {appearance?.canRetry && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={translate('common.retry')}
          onPress={() => uploadQueue.retry(storageKey)}
        />
      )}
    </Card>
  );
}
