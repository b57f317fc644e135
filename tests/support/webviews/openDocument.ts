import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Browser } from 'playwright-core';

import { ROOT_DIRECTORY } from '@/scripts/paths';
import type { WebViewHostProps } from '@/services/WebViewHost';

import { removeRecentApis } from './removeRecentApis';

/** Opens a built document as a phone does: from a file, with the bridge, and with no network. */
export async function openDocument<Command, Event extends { type: string }>(
  browser: Browser,
  name: WebViewHostProps['document'],
  respond: (event: Event) => Command | undefined = () => undefined,
) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 700 },
    deviceScaleFactor: 3,
    isMobile: true,
    hasTouch: true,
    offline: true,
  });
  const events: Event[] = [];
  const emitter = new EventEmitter();

  async function postCommand(command: Command): Promise<void> {
    await page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(command),
    );
  }

  /** Returns the latest event of `type`, once there is one that `isExpected` accepts. */
  async function waitForEvent<Type extends Event['type']>(
    type: Type,
    isExpected: (event: Extract<Event, { type: Type }>) => boolean = () => true,
  ) {
    for (;;) {
      const event = events.findLast(
        (candidate): candidate is Extract<Event, { type: Type }> => candidate.type === type,
      );
      if (event && isExpected(event)) return event;
      await once(emitter, 'event');
    }
  }

  await page.exposeFunction('postToApp', async (message: string) => {
    const event: Event = JSON.parse(message);
    events.push(event);
    emitter.emit('event');
    const command = respond(event);
    if (command) await postCommand(command);
  });
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (data) => postToApp(data) }',
  );
  await removeRecentApis(page);
  await page.goto(pathToFileURL(path.join(ROOT_DIRECTORY, 'webviews/dist', `${name}.html`)).href);

  return { page, events, postCommand, waitForEvent };
}
