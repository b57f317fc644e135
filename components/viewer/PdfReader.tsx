import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { StoredFile } from '@/domain/files';
import { usePdfViewer } from '@/hooks/webviews/usePdfViewer';

import { PdfControls } from './PdfControls';
import { PdfPasswordForm } from './PdfPasswordForm';
import { PdfSkeleton } from './PdfSkeleton';
import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';

/** Shows `file`, whose copy on this device is at `uri`. */
export function PdfReader({ file, uri }: { file: StoredFile; uri: string }) {
  const { WebViewHost } = useServices();
  const { translate } = useTranslation();
  const { state, hostProps, stepZoom, submitPassword, reopenDocument } = usePdfViewer(
    uri,
    file.bytes,
  );

  if (state.status === 'failed') {
    return (
      <MessageState
        icon="alert-circle-outline"
        tone="danger"
        title={translate('viewer.damagedTitle')}
        message={translate('viewer.damagedMessage')}
      >
        <Button icon="refresh" label={translate('common.retry')} onPress={reopenDocument} />
      </MessageState>
    );
  }

  return (
    <View className="flex-1 bg-border">
      <View className="flex-1" aria-hidden={state.status === 'locked'}>
        <WebViewHost {...hostProps} document="pdf-viewer" accessibilityLabel={file.fileName} />
      </View>
      {state.status === 'open' ? (
        <PdfControls pageNumber={state.pageNumber} pageCount={state.pageCount} onZoom={stepZoom} />
      ) : (
        <View className="absolute inset-0 bg-background">
          {state.status === 'locked' ? (
            <PdfPasswordForm isPasswordWrong={state.isPasswordWrong} onSubmit={submitPassword} />
          ) : (
            <PdfSkeleton />
          )}
        </View>
      )}
    </View>
  );
}
