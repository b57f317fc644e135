import { type RefObject, useRef } from 'react';
import type * as z from 'zod';

import type { WebViewHandle } from '@/services/WebViewHost';

interface WebViewChannel<Command, Event> {
  /** For `WebViewHost`. */
  ref: RefObject<WebViewHandle | null>;
  postCommand: (command: Command) => void;
  parseEvent: (message: string) => Event;
}

/** Returns typed messaging with a WebView document. */
export function useWebViewChannel<Command, Event>(
  eventSchema: z.ZodType<Event>,
): WebViewChannel<Command, Event> {
  const ref = useRef<WebViewHandle>(null);

  function postCommand(command: Command) {
    ref.current?.postMessage(JSON.stringify(command));
  }

  return { ref, postCommand, parseEvent: (message) => eventSchema.parse(JSON.parse(message)) };
}
