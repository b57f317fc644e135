import type { ReaderLabels } from '@/domain/epubViewerMessages';

const FOOTER_CSS = `
  :host { all: initial !important; display: block !important; padding: 8px 24px 32px !important; }
  p, button { font: 600 1rem/1.4 system-ui, sans-serif; color: var(--reader-text-color); }
  p { margin: 30vh 0 24px; text-align: center; word-break: keep-all; }
  button { width: 100%; min-height: 52px; border: 0; border-radius: 15px; background: var(--reader-control-color); }
  button:active { opacity: 0.8; }
`;

/** Follows the body, in a shadow root that the book's CSS cannot reach. */
export function createChapterFooter(labels: ReaderLabels, onNextChapter: () => void) {
  const host = document.documentElement.appendChild(document.createElement('reader-footer'));
  const style = Object.assign(document.createElement('style'), { textContent: FOOTER_CSS });
  const message = Object.assign(document.createElement('p'), { textContent: labels.chapterFailed });
  const button = Object.assign(document.createElement('button'), {
    textContent: labels.nextChapter,
  });
  button.addEventListener('click', onNextChapter);
  host.attachShadow({ mode: 'open' }).append(style, message, button);

  return {
    setState({ hasFailed, hasNextChapter }: { hasFailed: boolean; hasNextChapter: boolean }) {
      message.hidden = !hasFailed;
      button.hidden = !hasNextChapter;
    },
  };
}
