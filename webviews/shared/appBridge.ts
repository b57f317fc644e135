declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

interface AppBridge<Command, Event> {
  postEvent: (event: Event) => void;
  /** Registers `listener`, then tells the app that the document accepts commands. */
  listenForCommands: (listener: (command: Command) => void) => void;
}

export function createAppBridge<Command, Event>(): AppBridge<Command, Event> {
  function postEvent(event: Event | { type: 'ready' }) {
    window.ReactNativeWebView.postMessage(JSON.stringify(event));
  }

  function listenForCommands(listener: (command: Command) => void) {
    // iOS dispatches on `window`. Android dispatches on `document`, without bubbling.
    window.addEventListener(
      'message',
      ({ data }: MessageEvent<string>) => listener(JSON.parse(data) as Command),
      { capture: true },
    );
    postEvent({ type: 'ready' });
  }

  return { postEvent, listenForCommands };
}
