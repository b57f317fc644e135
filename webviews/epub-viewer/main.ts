import type {
  EpubViewerCommand,
  EpubViewerEvent,
  ReaderAppearance,
} from '@/domain/epubViewerMessages';

import { BookView } from './BookView';
import { BookRefusedError, openArchive } from './openArchive';
import { openBook } from './openBook';
import { createAppBridge } from '../shared/appBridge';
import { AppFile } from '../shared/AppFile';

const { postEvent, listenForCommands } = createAppBridge<EpubViewerCommand, EpubViewerEvent>();

let file: AppFile | undefined;
let view: BookView | undefined;

function reportFailure(error: unknown): void {
  if (error instanceof BookRefusedError) postEvent({ type: 'refused', cause: error.cause });
  else postEvent({ type: 'failed', reason: String(error) });
}

function setAppearance(appearance: ReaderAppearance): void {
  const { classList, style } = document.documentElement;
  classList.toggle('reader-dark', appearance.isDark);
  style.setProperty('--reader-text-scale', String(appearance.textScale));
  style.setProperty('--reader-text-color', appearance.textColor);
  style.setProperty('--reader-accent-color', appearance.accentColor);
  style.setProperty('--reader-control-color', appearance.controlColor);
  view?.restorePosition();
}

async function openEpub(command: Extract<EpubViewerCommand, { type: 'open' }>): Promise<void> {
  file = new AppFile(command.totalBytes, postEvent);
  const book = await openBook(await openArchive(file));
  const entries = book.entries.map(({ title, depth }) => ({ title, depth }));
  postEvent({ type: 'contents-loaded', entries });
  view = new BookView(book, command.labels, postEvent);
  await view.goToPosition(command.position);
}

async function runCommand(command: EpubViewerCommand): Promise<void> {
  switch (command.type) {
    case 'open':
      await openEpub(command);
      break;
    case 'provide-range':
      file?.provideRange(command.base64);
      break;
    case 'set-appearance':
      setAppearance(command.appearance);
      break;
    case 'go-to-position':
      await view?.goToPosition(command.position);
      break;
    case 'go-to-chapter':
      await view?.goTo(command.chapterIndex);
      break;
    case 'go-to-entry':
      await view?.goToEntry(command.entryIndex);
      break;
  }
}

// CSS cannot divide by a length, so a fixed layout needs the viewport's width as a number.
new ResizeObserver(() => {
  const { style, clientWidth } = document.documentElement;
  style.setProperty('--reader-viewport-width', String(clientWidth));
}).observe(document.documentElement);

listenForCommands((command) => void runCommand(command).catch(reportFailure));
