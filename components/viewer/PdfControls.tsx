import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';

import { PageIndicator, type PageIndicatorProps } from './PageIndicator';
import { ToolbarButton } from './ToolbarButton';

interface PdfControlsProps extends PageIndicatorProps, PropsWithChildren {
  onZoom: (direction: 'in' | 'out') => void;
  onStartPageTurn: () => void;
}

/** Floats over the bottom of a scrolling document. `children` go at the end of the row. */
export function PdfControls({ onZoom, onStartPageTurn, children, ...pageProps }: PdfControlsProps) {
  const { colors } = useAppearance();
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="absolute flex-row items-center self-center rounded-full border border-border bg-card pr-1"
      style={{ bottom: insets.bottom + 16, boxShadow: `0 6px 20px ${colors.shadow}` }}
    >
      <PageIndicator {...pageProps} />
      <View className="h-5 w-px bg-border" />
      <ToolbarButton
        icon="remove"
        label={translate('viewer.zoomOut')}
        onPress={() => onZoom('out')}
      />
      <ToolbarButton icon="add" label={translate('viewer.zoomIn')} onPress={() => onZoom('in')} />
      <View className="h-5 w-px bg-border" />
      <ToolbarButton
        icon="book-outline"
        label={translate('viewer.startPageTurn')}
        onPress={onStartPageTurn}
      />
      {children}
    </View>
  );
}
