import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/contexts/services';
import { useEpubViewer } from '@/hooks/webviews/useEpubViewer';

import { ChapterToolbar } from './ChapterToolbar';
import { ContentsSheet } from './ContentsSheet';
import { ShareFileButton } from './FileActions';
import { TextSizeToolbar } from './TextSizeToolbar';
import { UnreadableFile } from './UnreadableFile';
import { ViewerHeader } from './ViewerHeader';
import type { ViewerProps } from './ViewerProps';
import { SkeletonBlock, SkeletonGroup } from '../ui/SkeletonBlock';

function ChapterSkeleton() {
  return (
    <View className="absolute inset-0 bg-card">
      <SkeletonGroup>
        <SkeletonBlock className="my-4 h-6 w-2/3 rounded-full" />
        {Array.from({ length: 10 }, (_, index) => (
          <SkeletonBlock
            key={index}
            className={`h-3.5 rounded-full ${index % 5 === 4 ? 'mb-4 w-1/2' : ''}`}
          />
        ))}
      </SkeletonGroup>
    </View>
  );
}

export function EpubReader(props: ViewerProps) {
  const { file, uri } = props;
  const { WebViewHost } = useServices();
  const { entries, location, failure, hostProps, ...viewer } = useEpubViewer(
    uri,
    file.bytes,
    props,
  );
  const [panel, setPanel] = useState<'contents' | 'text-size' | null>(null);
  const closePanel = () => setPanel(null);
  if (failure) return <UnreadableFile {...props} cause={failure} />;

  return (
    <>
      <ViewerHeader {...props} actions={<ShareFileButton file={file} uri={uri} />} />
      <View className="flex-1 bg-card">
        <WebViewHost {...hostProps} document="epub-viewer" accessibilityLabel={file.fileName} />
        {!location && <ChapterSkeleton />}
      </View>
      {panel === 'text-size' && <TextSizeToolbar onClose={closePanel} />}
      {panel !== 'text-size' && (
        <ChapterToolbar
          location={location}
          entries={entries}
          onGoToChapter={viewer.goToChapter}
          onOpenTextSize={() => setPanel('text-size')}
          onOpenContents={() => setPanel('contents')}
        />
      )}
      {panel === 'contents' && (
        <ContentsSheet
          entries={entries}
          currentIndex={location?.entryIndex ?? -1}
          onSelect={viewer.goToEntry}
          onClose={closePanel}
        />
      )}
    </>
  );
}
