import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useFileDownload } from '@/hooks/viewer/useFileDownload';

import { DownloadProgress } from './DownloadProgress';
import { EpubReader } from './EpubReader';
import { ImageViewer } from './ImageViewer';
import { NotDownloadedState } from './NotDownloadedState';
import { PdfReader } from './PdfReader';
import { PdfSkeleton } from './PdfSkeleton';
import { ViewerHeader } from './ViewerHeader';
import type { FileScreenProps } from './ViewerProps';
import { StoredVideo } from '../lecture/StoredVideo';
import { FailedState } from '../ui/FailedState';
import { Screen } from '../ui/Screen';

function DownloadStatus({ progress, error, retry }: ReturnType<typeof useFileDownload>) {
  const isOnline = useIsOnline();

  if (error && !isOnline) return <NotDownloadedState onRetry={retry} />;
  if (error) return <FailedState error={error} onRetry={retry} />;
  return progress ? <DownloadProgress {...progress} /> : <PdfSkeleton />;
}

function DownloadedDocument(props: FileScreenProps) {
  const { file } = props;
  const download = useFileDownload(file);
  const [retryCount, setRetryCount] = useState(0);

  if (download.uri === undefined) {
    return (
      <>
        <ViewerHeader {...props} />
        <DownloadStatus {...download} />
      </>
    );
  }
  const viewerProps = {
    ...props,
    file: { ...file, bytes: download.bytes },
    uri: download.uri,
    onRetry: () => setRetryCount(retryCount + 1),
  };
  if (file.contentType === 'application/pdf')
    return <PdfReader key={retryCount} {...viewerProps} />;
  if (file.contentType === 'application/epub+zip')
    return <EpubReader key={retryCount} {...viewerProps} />;
  return <ImageViewer key={retryCount} {...viewerProps} />;
}

/** A whole screen that plays a video, or downloads any other file once and opens it in its viewer. */
export function FileScreen(props: FileScreenProps) {
  const { file } = props;

  return (
    <Screen key={file.storageKey}>
      {file.contentType.startsWith('video/') ? (
        <>
          <ViewerHeader {...props} />
          <StoredVideo file={file} />
        </>
      ) : (
        <DownloadedDocument {...props} />
      )}
    </Screen>
  );
}
