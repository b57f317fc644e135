import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { FileUploads } from '@/hooks/media/useFileUploads';

import { AddButton } from '../ui/AddButton';
import { UploadRow } from './UploadRow';
import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { IconButton } from '../ui/IconButton';
import { useFormField } from '../ui/useAppForm';
import { useUndoToast } from '../ui/useUndoToast';

export function CoverField({ fileUploads }: { fileUploads: FileUploads }) {
  const { translate, translateError } = useTranslation();
  const showUndoToast = useUndoToast();
  const { filePicker } = useServices();
  const { value: coverKey, setValue } = useFormField<string | null>();
  const upload = fileUploads.uploads.find(({ file }) => file.purpose === 'image');
  const picker = useMutation({
    mutationFn: () => filePicker.pickImage('cover'),
    onSuccess: (file) => file && fileUploads.addFile(file),
  });

  function removeCover() {
    setValue(null);
    showUndoToast(translate('productForm.coverRemoved'), () => setValue(coverKey));
  }

  return (
    <View className="gap-2">
      <AppText variant="label" color="secondary">
        {translate('productForm.cover')}
      </AppText>
      {upload && <UploadRow upload={upload} fileUploads={fileUploads} />}
      {!upload && coverKey && (
        <Card isDense className="flex-row items-center gap-2">
          <ProductCover type="pdf" coverKey={coverKey} size={72} />
          <View className="flex-1 items-end">
            <Button
              isCompact
              variant="secondary"
              label={translate('productForm.changeCover')}
              isBusy={picker.isPending}
              onPress={picker.mutate}
            />
          </View>
          <IconButton
            icon="trash-outline"
            label={translate('productForm.removeCover')}
            onPress={removeCover}
          />
        </Card>
      )}
      {!upload && !coverKey && (
        <AddButton
          label={translate('productForm.addCover')}
          isBusy={picker.isPending}
          onPress={picker.mutate}
        />
      )}
      <FieldMessage error={picker.error ? translateError(picker.error) : undefined} />
    </View>
  );
}
