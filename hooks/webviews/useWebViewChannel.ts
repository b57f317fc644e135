import { useRef } from 'react';
import type * as z from 'zod';

import type { WebViewHandle } from '@/services/WebViewHost';

/** Returns typed messaging with a WebView document. `createHostProps` connects `WebViewHost`. */
export function useWebViewChannel<Command, Event>(eventSchema: z.ZodType<Event>) {
  const ref = useRef<WebViewHandle>(null);

  return {
    postCommand(command: Command): void {
      ref.current?.postMessage(JSON.stringify(command));
    },
    createHostProps: (onEvent: (event: Event) => void) => ({
      ref,
      onMessage: (message: string) => onEvent(eventSchema.parse(JSON.parse(message))),
    }),
  };
}
