import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import type { FileScreenProps } from './ViewerProps';
import { ScreenHeader } from '../ui/ScreenHeader';

interface ViewerHeaderProps extends Pick<FileScreenProps, 'file' | 'subtitle'> {
  actions?: ReactNode;
}

export function ViewerHeader({ file, subtitle, actions }: ViewerHeaderProps) {
  const { translate } = useTranslation();

  return (
    <ScreenHeader
      title={file.fileName}
      subtitle={subtitle}
      offlineMessage={translate('library.offlineMessage')}
      actions={actions && <View className="flex-row gap-2">{actions}</View>}
    />
  );
}
