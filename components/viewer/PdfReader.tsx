import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/contexts/services';
import { usePdfViewer } from '@/hooks/webviews/usePdfViewer';

import { PrintButton, ShareFileButton } from './FileActions';
import { PageTurnControls } from './PageTurnControls';
import { PdfControls } from './PdfControls';
import { PdfPasswordForm } from './PdfPasswordForm';
import { PdfSkeleton } from './PdfSkeleton';
import { UnreadableFile } from './UnreadableFile';
import { ViewerHeader } from './ViewerHeader';
import type { ViewerProps } from './ViewerProps';

export function PdfReader(props: ViewerProps) {
  const { file, uri } = props;
  const { WebViewHost } = useServices();
  const insets = useSafeAreaInsets();
  const { state, hostProps, ...viewer } = usePdfViewer(uri, file.bytes, props);
  if (viewer.hasFailed) return <UnreadableFile {...props} cause="damaged" />;

  const isPageTurn = viewer.mode === 'page-turn' && state.status === 'open';

  function renderControls({ pageNumber, pageCount }: { pageNumber: number; pageCount: number }) {
    const pageProps = { pageNumber, pageCount, onGoToPage: viewer.goToPage };
    return isPageTurn ? (
      <PageTurnControls {...pageProps} onClose={() => viewer.changeMode('scroll')} />
    ) : (
      <PdfControls
        {...pageProps}
        onZoom={viewer.stepZoom}
        onStartPageTurn={() => viewer.changeMode('page-turn')}
      >
        <PrintButton file={file} uri={uri} hasPassword={viewer.hasPassword} />
      </PdfControls>
    );
  }

  return (
    <>
      {!isPageTurn && (
        <ViewerHeader {...props} actions={<ShareFileButton file={file} uri={uri} />} />
      )}
      <View className="flex-1 bg-border" style={{ paddingTop: isPageTurn ? insets.top : 0 }}>
        <View className="flex-1" aria-hidden={state.status === 'locked'}>
          <WebViewHost {...hostProps} document="pdf-viewer" accessibilityLabel={file.fileName} />
        </View>
        {state.status === 'open' ? (
          renderControls(state)
        ) : (
          <View className="absolute inset-0 bg-background">
            {state.status === 'locked' ? (
              <PdfPasswordForm
                isPasswordWrong={state.isPasswordWrong}
                onSubmit={viewer.submitPassword}
              />
            ) : (
              <PdfSkeleton />
            )}
          </View>
        )}
      </View>
    </>
  );
}
