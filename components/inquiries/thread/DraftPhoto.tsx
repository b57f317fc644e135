import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatFileSize, type StoredFile } from '@/domain/files';
import { useUpload } from '@/hooks/media/useUpload';
import { isPermanentFailure } from '@/services/media/queuedUploads';

import { MessagePhoto } from './MessagePhoto';
import { AppText } from '../../ui/AppText';
import { FieldMessage } from '../../ui/FieldMessage';
import { IconButton } from '../../ui/IconButton';

export function DraftPhoto({ image, onRemove }: { image: StoredFile; onRemove: () => void }) {
  const { translate } = useTranslation();
  const errorCode = useUpload(image.storageKey)?.errorCode;
  const isRefused = errorCode && isPermanentFailure(errorCode);

  return (
    <View className="flex-row items-center gap-3">
      <MessagePhoto isCompact storageKey={image.storageKey} bytes={image.bytes} />
      <View className="flex-1">
        <AppText variant="row">{translate('inquiries.photo')}</AppText>
        <FieldMessage
          error={isRefused ? translate(`errors.${errorCode}`) : undefined}
          hint={formatFileSize(image.bytes)}
        />
      </View>
      <IconButton icon="close" label={translate('inquiries.removePhoto')} onPress={onRemove} />
    </View>
  );
}
