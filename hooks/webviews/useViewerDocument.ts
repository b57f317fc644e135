import { useRef, useState } from 'react';

import { useServices } from '@/contexts/services';
import type { ProvideRangeCommand, ViewerEvent } from '@/domain/viewerMessages';
import { encodeBase64 } from '@/services/media/encodeBase64';

const RESTART_WINDOW_MS = 60_000;
const MAX_OPEN_COUNT = 3;

/** Handles the events that the viewer documents share, and answers their reads from `uri`. */
export function useViewerDocument(uri: string) {
  const { crashReporter, fileStorage } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const openTimesRef = useRef<number[]>([]);
  const replyQueueRef = useRef(Promise.resolve());

  function reportFailure(error: unknown) {
    crashReporter.reportError(error);
    setHasFailed(true);
  }

  /** A document is ready again each time the system terminates its process, as it does without memory. */
  function limitRestarts(openDocument: () => void) {
    const recentTimes = openTimesRef.current.filter(
      (time) => Date.now() - time < RESTART_WINDOW_MS,
    );
    openTimesRef.current = [...recentTimes, Date.now()];
    if (recentTimes.length < MAX_OPEN_COUNT) openDocument();
    else reportFailure(new Error(`The viewer was terminated ${recentTimes.length} times.`));
  }

  function handleEvent(
    event: ViewerEvent,
    reply: (command: ProvideRangeCommand) => void,
    openDocument: () => void,
  ) {
    switch (event.type) {
      case 'ready':
        limitRestarts(openDocument);
        break;
      case 'range-requested':
        replyQueueRef.current = replyQueueRef.current
          .then(() => fileStorage.readBytes(uri, event.offset, event.length))
          .then((bytes) => reply({ type: 'provide-range', base64: encodeBase64(bytes) }))
          .catch(reportFailure);
        break;
      case 'page-failed':
        crashReporter.reportError(new Error(`A page failed to render: ${event.reason}`));
        break;
      case 'failed':
        reportFailure(new Error(`The viewer failed: ${event.reason}`));
        break;
    }
  }

  return { hasFailed, handleEvent };
}
