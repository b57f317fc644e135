import type { Browser } from 'playwright-core';

import type {
  BookLocation,
  EpubViewerCommand,
  EpubViewerEvent,
  ReaderAppearance,
} from '@/domain/epubViewerMessages';
import { palettes } from '@/theme/tokens';

import { openViewer } from './openViewer';

const LABELS = { nextChapter: 'Next chapter', chapterFailed: 'This chapter is damaged.' };

type AppearanceOptions = Partial<Pick<ReaderAppearance, 'isDark' | 'textScale'>>;

export async function openEpubViewer(
  browser: Browser,
  epub: Buffer,
  { position = 0, ...appearanceOptions }: AppearanceOptions & { position?: number } = {},
) {
  const viewer = await openViewer<EpubViewerCommand, EpubViewerEvent>(browser, 'epub-viewer', epub);
  /** Also has the requests that the Content-Security-Policy or the absent network would stop. */
  const requestedUrls: string[] = [];
  viewer.page.on('request', (request) => {
    if (!/^(blob|data):/.test(request.url())) requestedUrls.push(request.url());
  });

  function setAppearance({ isDark = false, textScale = 1 }: AppearanceOptions) {
    const { primary, accent, control } = palettes[isDark ? 'dark' : 'light'];
    const colors = { textColor: primary, accentColor: accent, controlColor: control };
    return viewer.postCommand({
      type: 'set-appearance',
      appearance: { isDark, textScale, ...colors },
    });
  }

  async function waitForLocation(isExpected: (location: BookLocation) => boolean = () => true) {
    const event = await viewer.waitForEvent('location-changed', ({ location }) =>
      isExpected(location),
    );
    return event.location;
  }

  /** Returns the id of the first paragraph that has a visible line. */
  function getTopParagraphId() {
    return viewer.page.evaluate(
      () =>
        [...document.querySelectorAll('p')].find(
          (paragraph) => paragraph.getBoundingClientRect().bottom > 8,
        )?.id,
    );
  }

  await setAppearance(appearanceOptions);
  await viewer.postCommand({ type: 'open', totalBytes: epub.length, position, labels: LABELS });
  return { ...viewer, requestedUrls, setAppearance, waitForLocation, getTopParagraphId };
}
