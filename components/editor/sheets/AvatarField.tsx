import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { getPageTitle, type Page } from '@/domain/page';
import { usePageWrites } from '@/hooks/editor/usePageWrites';
import { useUpload } from '@/hooks/media/useUpload';

import { useImagePicker } from '../../image-crop/useImagePicker';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/FailureNotice';
import { FieldMessage } from '../../ui/FieldMessage';
import { IconButton } from '../../ui/IconButton';
import { UploadOverlay } from '../../uploads/UploadOverlay';
import { useUploadAppearance } from '../../uploads/useUploadAppearance';

export function AvatarField({ page }: { page: Page }) {
  const { avatarKey } = page;
  const { translate } = useTranslation();
  const { uploadQueue } = useSession();
  const { updateProfile } = usePageWrites();
  const { pickImage, cropDialog } = useImagePicker();
  const upload = useUploadAppearance(useUpload(avatarKey));

  function replaceAvatar(newKey: string | null) {
    updateProfile({ avatarKey: newKey });
    if (avatarKey) uploadQueue.cancel(avatarKey);
  }

  const photoChoice = useMutation({
    async mutationFn() {
      const image = await pickImage('avatar');
      if (!image) return;
      replaceAvatar((await uploadQueue.add(image)).storageKey);
      void notificationAsync(NotificationFeedbackType.Success);
    },
  });

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="overflow-hidden rounded-full">
          <Avatar name={getPageTitle(page)} size={44} avatarKey={avatarKey} />
          {avatarKey && <UploadOverlay storageKey={avatarKey} />}
        </View>
        <Button
          isCompact
          variant="secondary"
          icon="image-outline"
          label={translate(avatarKey ? 'editor.changePhoto' : 'editor.addPhoto')}
          isBusy={photoChoice.isPending}
          onPress={photoChoice.mutate}
          className="flex-1"
        />
        {avatarKey && (
          <IconButton
            isDestructive
            icon="trash-outline"
            label={translate('editor.removePhoto')}
            onPress={() => replaceAvatar(null)}
          />
        )}
      </View>
      <FieldMessage
        hint={upload?.statusText}
        error={upload?.tone === 'danger' ? upload.statusText : undefined}
      />
      <FailureNotice error={photoChoice.error} onRetry={photoChoice.mutate} />
      {cropDialog}
    </View>
  );
}
