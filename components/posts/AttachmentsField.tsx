import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { StoredFile } from '@/domain/files';
import type { FileImport } from '@/hooks/media/useFileImport';
import type { LocalFile } from '@/services/FilePicker';

import { useImagePicker } from '../image-crop/useImagePicker';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { useFormField } from '../ui/useAppForm';
import { FileRow } from '../uploads/FileRow';

export function AttachmentsField({ fileImport }: { fileImport: FileImport }) {
  const { translate, translateError } = useTranslation();
  const { filePicker } = useServices();
  const { pickImage } = useImagePicker();
  const { value: attachments, setValue, error } = useFormField<StoredFile[]>();
  const importError = fileImport.error
    ? translateError(fileImport.error)
    : fileImport.data?.join('\n');

  async function pickPicture(): Promise<LocalFile[]> {
    const image = await pickImage('preview');
    // An upload with the purpose `image` would be public.
    return image ? [{ ...image, purpose: 'file', fileName: 'picture.jpg' }] : [];
  }

  const sources = [
    { label: 'posts.addPicture', icon: 'image-outline', pickFiles: pickPicture },
    {
      label: 'posts.addVideo',
      icon: 'videocam-outline',
      pickFiles: () => filePicker.pickFiles('video'),
    },
    { label: 'posts.addFile', icon: 'attach', pickFiles: () => filePicker.pickFiles('file') },
  ] as const;

  return (
    <View className="gap-2">
      <AppText role="heading" variant="label" color="secondary">
        {translate('posts.attachments')}
      </AppText>
      {attachments.map((file) => (
        <FileRow
          key={file.storageKey}
          file={file}
          onRemove={() => setValue(attachments.filter((attachment) => attachment !== file))}
        />
      ))}
      <View className="flex-row flex-wrap gap-2">
        {sources.map(({ label, icon, pickFiles }) => (
          <Button
            key={label}
            isCompact
            variant="secondary"
            icon={icon}
            label={translate(label)}
            isDisabled={fileImport.isPending}
            onPress={() => fileImport.mutate(pickFiles)}
            className="grow"
          />
        ))}
      </View>
      <FieldMessage error={importError || error} hint={translate('posts.attachmentsHint')} />
    </View>
  );
}
