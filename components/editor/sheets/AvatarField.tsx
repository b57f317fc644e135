import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { getPageTitle, type Page } from '@/domain/page';
import type { AvatarUpload } from '@/hooks/editor/useAvatarUpload';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/FailureNotice';
import { FieldMessage } from '../../ui/FieldMessage';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';

export function AvatarField({ page, upload }: { page: Page; upload: AvatarUpload }) {
  const { translate } = useTranslation();
  const { updateProfile } = usePageWrites();
  const isOnline = useIsOnline();

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Avatar name={getPageTitle(page)} size={40} avatarKey={page.avatarKey} />
        <Button
          isCompact
          variant="secondary"
          icon="image-outline"
          label={translate(page.avatarKey ? 'editor.changePhoto' : 'editor.addPhoto')}
          isBusy={upload.isPending}
          isDisabled={!isOnline}
          onPress={upload.pickImage}
          className="flex-1"
        />
        {page.avatarKey && !upload.isPending && (
          <IconButton
            isDestructive
            icon="trash-outline"
            label={translate('editor.removePhoto')}
            onPress={() => updateProfile({ avatarKey: null })}
          />
        )}
      </View>
      {upload.uploadedFraction !== null && (
        <ProgressBar
          fraction={upload.uploadedFraction}
          label={translate('editor.uploadingPhoto')}
        />
      )}
      {!isOnline && <FieldMessage hint={translate('editor.photoNeedsConnection')} />}
      <FailureNotice error={upload.error} onRetry={upload.retry} />
    </View>
  );
}
