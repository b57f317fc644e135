import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import {
  type BookLocation,
  type ContentsEntry,
  type EpubViewerCommand,
  type EpubViewerEvent,
  epubViewerEventSchema,
} from '@/domain/epubViewerMessages';

import { type ReadingPositionProps, useReadingPosition } from './useReadingPosition';
import { useTextScale } from './useTextScale';
import { useViewerDocument } from './useViewerDocument';
import { useWebViewChannel } from './useWebViewChannel';
import { useLinkOpener } from '../useLinkOpener';

/** Drives the EPUB viewer document, which shows the file at `uri`. */
export function useEpubViewer(
  uri: string,
  totalBytes: number,
  positionProps: ReadingPositionProps,
) {
  const { colors, colorScheme } = useAppearance();
  const { translate } = useTranslation();
  const textScale = useTextScale().textScale * useWindowDimensions().fontScale;
  const openLink = useLinkOpener();
  const [entries, setEntries] = useState<ContentsEntry[]>([]);
  const [location, setLocation] = useState<BookLocation | null>(null);
  const [refusal, setRefusal] = useState<'protected' | 'too-large' | null>(null);
  const { hasFailed, handleEvent } = useViewerDocument(uri);
  const { ref, postCommand, parseEvent } = useWebViewChannel<EpubViewerCommand, EpubViewerEvent>(
    epubViewerEventSchema,
  );
  const { startRestore, trackPosition } = useReadingPosition(positionProps, (position) =>
    postCommand({ type: 'go-to-position', position }),
  );

  function postAppearance() {
    const { primary: textColor, accent: accentColor, control: controlColor } = colors;
    const isDark = colorScheme === 'dark';
    const appearance = { isDark, textScale, textColor, accentColor, controlColor };
    postCommand({ type: 'set-appearance', appearance });
  }

  function openDocument() {
    const labels = {
      nextChapter: translate('reader.nextChapter'),
      chapterFailed: translate('reader.chapterFailed'),
    };
    postAppearance();
    postCommand({ type: 'open', totalBytes, position: startRestore(), labels });
  }

  function onMessage(message: string) {
    const event = parseEvent(message);
    switch (event.type) {
      case 'contents-loaded':
        setEntries(event.entries);
        break;
      case 'location-changed':
        setLocation(event.location);
        trackPosition(event.location.position);
        break;
      case 'link-pressed':
        openLink(event.url);
        break;
      case 'refused':
        setRefusal(event.cause);
        break;
      case 'ready':
      case 'range-requested':
      case 'page-failed':
      case 'failed':
        handleEvent(event, postCommand, openDocument);
    }
  }

  const updateAppearance = useEffectEvent(postAppearance);
  useEffect(() => updateAppearance(), [colorScheme, textScale]);

  return {
    entries,
    location,
    failure: refusal ?? (hasFailed ? ('damaged' as const) : null),
    hostProps: { ref, onMessage },
    goToChapter: (chapterIndex: number) => postCommand({ type: 'go-to-chapter', chapterIndex }),
    goToEntry: (entryIndex: number) => postCommand({ type: 'go-to-entry', entryIndex }),
  };
}
