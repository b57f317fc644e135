import { useKeepAwake } from 'expo-keep-awake';
import { useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/contexts/language';
import { useAndroidBack } from '@/hooks/editor/useAndroidBack';

import { PageIndicator, type PageIndicatorProps } from './PageIndicator';
import { ToolbarButton } from './ToolbarButton';
import { AppText } from '../ui/AppText';

/** While it is mounted, the screen stays on and a swipe does not leave it. */
export function PageTurnControls({
  onClose,
  ...pageProps
}: PageIndicatorProps & { onClose: () => void }) {
  const { pageNumber, pageCount, onGoToPage } = pageProps;
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [firstPageNumber] = useState(pageNumber);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAndroidBack(true, onClose);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <View className="px-2" style={{ paddingBottom: insets.bottom }}>
      <StatusBar hidden />
      {/* It keeps its space, so that the page does not move when the hint disappears. */}
      <AppText
        variant="caption"
        color="secondary"
        className="pt-1 text-center"
        style={{ opacity: pageNumber === firstPageNumber ? 1 : 0 }}
      >
        {translate('viewer.pageTurnHint')}
      </AppText>
      <View className="flex-row items-center">
        <ToolbarButton icon="close" label={translate('viewer.endPageTurn')} onPress={onClose} />
        <View className="mr-12 flex-1 flex-row items-center justify-center">
          <ToolbarButton
            icon="chevron-back"
            label={translate('viewer.previousPage')}
            isDisabled={pageNumber === 1}
            onPress={() => onGoToPage(pageNumber - 1)}
          />
          <PageIndicator {...pageProps} />
          <ToolbarButton
            icon="chevron-forward"
            label={translate('viewer.nextPage')}
            isDisabled={pageNumber === pageCount}
            onPress={() => onGoToPage(pageNumber + 1)}
          />
        </View>
      </View>
    </View>
  );
}
