import { View } from 'react-native';

import { useDownloadDetail } from '@/hooks/downloads/useDownloadDetail';
import { type DownloadFile, getDownloadTitle } from '@/services/downloads/Download';

import { DownloadButton } from './DownloadButton';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ScalePressable } from '../ui/ScalePressable';
import { FILE_ICONS } from '../uploads/fileIcons';

interface DownloadRowProps {
  file: DownloadFile;
  productId: string;
  onOpen?: () => void;
}

/** A purchased file with its size or download state, and the button for that state. */
export function DownloadRow({ file, productId, onOpen }: DownloadRowProps) {
  const { text, isFailure } = useDownloadDetail(file);
  const Body = onOpen ? ScalePressable : View;

  return (
    <View className="flex-row items-center gap-3">
      <Body onPress={onOpen} className="min-h-11 flex-1 flex-row items-center gap-3">
        <IconTile icon={FILE_ICONS[file.contentType]} tone={isFailure ? 'danger' : 'info'} />
        <View className="flex-1">
          <AppText variant="row" numberOfLines={2}>
            {getDownloadTitle(file)}
          </AppText>
          <AppText
            role={isFailure ? 'alert' : undefined}
            variant="detail"
            color={isFailure ? 'danger' : 'secondary'}
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {text}
          </AppText>
        </View>
      </Body>
      <DownloadButton key={file.storageKey} file={file} productId={productId} />
    </View>
  );
}
