import { useRef } from 'react';
import type * as z from 'zod';

import type { WebViewHandle } from '@/services/WebViewHost';

/** Returns typed messaging with a WebView document, and the props that connect `WebViewHost`. */
export function useWebViewChannel<Command, Event>(
  eventSchema: z.ZodType<Event>,
  onEvent: (event: Event, postCommand: (command: Command) => void) => void,
) {
  const ref = useRef<WebViewHandle>(null);

  function postCommand(command: Command) {
    ref.current?.postMessage(JSON.stringify(command));
  }

  function onMessage(message: string) {
    onEvent(eventSchema.parse(JSON.parse(message)), postCommand);
  }

  return { postCommand, hostProps: { ref, onMessage } };
}
