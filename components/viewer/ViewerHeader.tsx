import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import type { FileScreenProps } from './ViewerProps';
import { ContactCreatorButton } from '../purchase/ContactCreatorButton';
import { ScreenHeader } from '../ui/ScreenHeader';

interface ViewerHeaderProps extends Pick<FileScreenProps, 'file' | 'subtitle' | 'entitlement'> {
  actions?: ReactNode;
}

export function ViewerHeader({ file, subtitle, entitlement, actions }: ViewerHeaderProps) {
  const { translate } = useTranslation();

  return (
    <ScreenHeader
      title={file.fileName}
      subtitle={subtitle}
      offlineMessage={translate('library.offlineMessage')}
      actions={
        <View className="flex-row gap-2">
          {actions}
          {entitlement && <ContactCreatorButton entitlement={entitlement} />}
        </View>
      }
    />
  );
}
