import { useState } from 'react';

import { ShareFileButton } from './FileActions';
import { UnreadableFile } from './UnreadableFile';
import { ViewerHeader } from './ViewerHeader';
import type { ViewerProps } from './ViewerProps';
import { ZoomableImage } from '../image-crop/ZoomableImage';

export function ImageViewer(props: ViewerProps) {
  const { file, uri } = props;
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <UnreadableFile {...props} cause="damaged" />;

  return (
    <>
      <ViewerHeader {...props} actions={<ShareFileButton file={file} uri={uri} />} />
      <ZoomableImage uri={uri} label={file.fileName} onError={() => setHasFailed(true)} />
    </>
  );
}
