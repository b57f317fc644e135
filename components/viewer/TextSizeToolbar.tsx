import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useTextScale } from '@/hooks/webviews/useTextScale';

import { ToolbarButton } from './ToolbarButton';
import { ViewerToolbar } from './ViewerToolbar';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { LiveText } from '../ui/LiveText';

/** A bar instead of a sheet, so that the text stays visible while its size changes. */
export function TextSizeToolbar({ onClose }: { onClose: () => void }) {
  const { translate } = useTranslation();
  const { textScale, smallerScale, largerScale, setTextScale } = useTextScale();

  return (
    <ViewerToolbar>
      <View className="flex-1 flex-row items-center gap-2 px-3">
        <AppText variant="label" numberOfLines={1} className="flex-1">
          {translate('reader.textSize')}
        </AppText>
        <View className="flex-row items-center rounded-tile bg-control">
          <ToolbarButton
            icon="remove"
            label={translate('reader.smallerText')}
            isDisabled={smallerScale === undefined}
            onPress={() => setTextScale(smallerScale ?? textScale)}
          />
          <LiveText variant="label" maxFontSizeMultiplier={1.3} className="min-w-10 text-center">
            {`${Math.round(textScale * 100)}%`}
          </LiveText>
          <ToolbarButton
            icon="add"
            label={translate('reader.largerText')}
            isDisabled={largerScale === undefined}
            onPress={() => setTextScale(largerScale ?? textScale)}
          />
        </View>
        <Button isCompact label={translate('common.done')} onPress={onClose} />
      </View>
    </ViewerToolbar>
  );
}
