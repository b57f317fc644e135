import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

interface PdfControlsProps {
  pageNumber: number;
  pageCount: number;
  onZoom: (direction: 'in' | 'out') => void;
}

function ZoomButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <ScalePressable
      aria-label={label}
      onPress={onPress}
      className="h-11 w-12 items-center justify-center"
    >
      <Icon name={icon} size={22} />
    </ScalePressable>
  );
}

/** The page indicator and the zoom buttons, floating over the bottom of the document. */
export function PdfControls({ pageNumber, pageCount, onZoom }: PdfControlsProps) {
  const { colors } = useAppearance();
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="absolute flex-row items-center self-center rounded-full border border-border bg-card"
      style={{ bottom: insets.bottom + 16, boxShadow: `0 6px 20px ${colors.shadow}` }}
    >
      <AppText
        variant="label"
        aria-label={translate('viewer.pagePosition', { pageNumber, pageCount })}
        className="px-4"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {pageNumber} / {pageCount}
      </AppText>
      <View className="h-5 w-px bg-border" />
      <ZoomButton icon="remove" label={translate('viewer.zoomOut')} onPress={() => onZoom('out')} />
      <ZoomButton icon="add" label={translate('viewer.zoomIn')} onPress={() => onZoom('in')} />
    </View>
  );
}
