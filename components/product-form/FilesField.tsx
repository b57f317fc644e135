import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { formatFileSize, type StoredFile } from '@/domain/files';
import { limits } from '@/domain/limits';
import type { FileUploads } from '@/hooks/media/useFileUploads';

import { AddButton } from '../ui/AddButton';
import { UploadRow } from './UploadRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { IconButton } from '../ui/IconButton';
import { IconRow } from '../ui/IconRow';
import { useFormField } from '../ui/useAppForm';
import { useUndoToast } from '../ui/useUndoToast';

interface FilesFieldProps {
  fileUploads: FileUploads;
  missingMessage?: string;
}

export function FilesField({ fileUploads, missingMessage }: FilesFieldProps) {
  const { translate, translateError } = useTranslation();
  const showUndoToast = useUndoToast();
  const { filePicker } = useServices();
  const { value: assets, setValue, error } = useFormField<StoredFile[]>();
  const uploads = fileUploads.uploads.filter(({ file }) => file.purpose === 'file');
  const picker = useMutation({
    mutationFn: async () => {
      const files = await filePicker.pickPdfFiles();
      const availableCount = limits.maxAssetCount - assets.length - uploads.length;
      files.slice(0, Math.max(availableCount, 0)).forEach(fileUploads.addFile);
      return { exceedsLimit: files.length > availableCount };
    },
  });

  function getErrorMessage() {
    if (picker.error) return translateError(picker.error);
    if (picker.data?.exceedsLimit) return translate('validation.too-many-files');
    return error ?? missingMessage;
  }

  function removeAsset(asset: StoredFile, index: number) {
    setValue(assets.filter((other) => other !== asset));
    showUndoToast(translate('productForm.fileRemoved'), () =>
      setValue((current) => [...current.slice(0, index), asset, ...current.slice(index)]),
    );
  }

  return (
    <View className="gap-3">
      <AppText variant="label" color="secondary" className="-mb-1">
        {translate('productForm.assets')}
      </AppText>
      {assets.map((asset, index) => (
        <Card key={asset.storageKey} isDense>
          <IconRow
            icon="document-text-outline"
            tone="accent"
            title={asset.fileName}
            detail={translate('productForm.uploaded', { size: formatFileSize(asset.bytes) })}
          >
            <IconButton
              icon="trash-outline"
              label={translate('productForm.removeFile', { fileName: asset.fileName })}
              onPress={() => removeAsset(asset, index)}
            />
          </IconRow>
        </Card>
      ))}
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} fileUploads={fileUploads} />
      ))}
      <AddButton
        label={translate('productForm.addFile')}
        isBusy={picker.isPending}
        hasError={missingMessage !== undefined}
        onPress={picker.mutate}
      />
      <FieldMessage
        error={getErrorMessage()}
        hint={translate('productForm.filesHint', { size: formatFileSize(limits.maxFileBytes) })}
      />
    </View>
  );
}
