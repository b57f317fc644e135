import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { act, cleanup, waitFor } from '@testing-library/react-native';
import { routingQueue } from 'expo-router/build/global-state/routingQueue';
import { renderRouter } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import { toast } from 'sonner-native';

import { AppProviders } from '@/components/shell/AppProviders';
import { getFakesUrl, LOOPBACK_HOST } from '@/dev/addresses';
import { createDevServices } from '@/dev/app/createDevServices';
import { createEmulatorClient } from '@/dev/app/createEmulatorClient';
import { fakeAppleSignIn } from '@/dev/app/fakeAppleSignIn';
import { createFakePushService } from '@/dev/fakes/push/createFakePushService';
import type { AppServices } from '@/services/AppServices';
import type { FirebaseClient } from '@/services/firebase/createFirebaseClient';

import { createFakeDateTimePicker } from './createFakeDateTimePicker';
import { createFakeFilePicker } from './createFakeFilePicker';
import { createFakeFileSharer } from './createFakeFileSharer';
import { createFakeImagePicker } from './createFakeImagePicker';
import { createFakeVideoPlayer } from './createFakeVideoPlayer';
import { createFakeWebView } from './createFakeWebView';
import { createMemoryFileStorage } from './createMemoryFileStorage';
import { createTestBilling } from './createTestBilling';
import { network } from './nodeBridge';

interface LaunchOptions {
  /** Signs in before the launch. Without it, the phone has the session of its last launch. */
  user?: { email: string; password: string };
  url?: string;
  services?: Partial<AppServices>;
}

/** Without a connection, no reply comes. */
const LISTENER_REMOVAL_TIMEOUT_MS = 500;

let runningClient: FirebaseClient | undefined;

/**
 * The emulator keeps the listeners of a closed connection, and reruns their queries at each commit.
 * A read follows their removals on the same stream, so its reply confirms them.
 */
async function waitUntilListenersRemoved({ firestore }: FirebaseClient): Promise<void> {
  const reply = getDocFromServer(doc(firestore, 'handles', 'unclaimed'));
  await Promise.race([Promise.allSettled([reply]), waitForTimeout(LISTENER_REMOVAL_TIMEOUT_MS)]);
}

async function quitApp(): Promise<void> {
  if (!runningClient) return;
  const client = runningClient;
  runningClient = undefined;
  cleanup();
  await waitUntilListenersRemoved(client);
  await deleteApp(client.app);
}

/** These libraries keep state in their modules, which on a phone ends with the process. */
function clearModuleState(): void {
  routingQueue.queue = [];
  toast.dismiss();
}

afterEach(async () => {
  await quitApp();
  network.setConnected(true);
});

/** A phone keeps its files and its session between launches. One app runs at a time. */
export function createTestPhone() {
  const fileStorage = createMemoryFileStorage();
  const filePicker = createFakeFilePicker(fileStorage);
  const fileSharer = createFakeFileSharer();
  const imagePicker = createFakeImagePicker(fileStorage);
  const dateTimePicker = createFakeDateTimePicker();
  const videoPlayer = createFakeVideoPlayer();
  const webView = createFakeWebView();
  const pushService = createFakePushService({ fakesUrl: getFakesUrl(LOOPBACK_HOST) });
  const billing = createTestBilling(getFakesUrl(LOOPBACK_HOST));
  const calendar = { addEvent: jest.fn(() => Promise.resolve()) };
  const reportError = jest.fn();
  const storedSession = new Map<string, string>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const persistence = getReactNativePersistence({
    getItem: (key) => Promise.resolve(storedSession.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void storedSession.set(key, value)),
    removeItem: (key) => Promise.resolve(void storedSession.delete(key)),
  });

  function subscribe(listener: (isOnline: boolean) => void) {
    connectivityListeners.add(listener);
    listener(isOnline);
    return () => connectivityListeners.delete(listener);
  }

  return {
    fileStorage,
    filePicker,
    fileSharer,
    imagePicker,
    dateTimePicker,
    videoPlayer,
    webView,
    calendar,
    pushService,
    billing,
    reportError,

    /** Kills the running app, if there is one, and starts a new instance. */
    async launchApp({ user, url = '/', services: overrides }: LaunchOptions = {}) {
      await quitApp();
      // xhr2 exposes a response only when it ends, so a streamed one would stall the listeners.
      const client = createEmulatorClient(LOOPBACK_HOST, persistence, {
        experimentalForceLongPolling: true,
      });
      const services: AppServices = {
        ...createDevServices(LOOPBACK_HOST, client, {
          appleSignIn: fakeAppleSignIn,
          calendar,
          connectivity: { subscribe },
          filePicker,
          fileSharer,
          imagePicker,
          dateTimePicker,
          fileStorage,
          createVideoPlayer: videoPlayer.createVideoPlayer,
          WebViewHost: webView.WebViewHost,
        }),
        pushService,
        billingService: billing.service,
        crashReporter: { reportError },
        ...overrides,
      };
      if (user) await services.backend.authService.signIn(user);

      clearModuleState();
      renderRouter('./app', {
        initialUrl: url,
        wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
      });
      jest.useRealTimers();
      runningClient = client;
    },

    /** The cache file is written at most once a second, so an offline restart waits for it. */
    async waitUntilCached(text: string) {
      await waitFor(async () => {
        const cachePath = fileStorage.listPaths().find((path) => path.endsWith('/cache.json'));
        expect(await fileStorage.readText(cachePath ?? '')).toContain(text);
      });
    },

    /** Airplane mode: requests fail, and the app is told. */
    setOnline(isNowOnline: boolean) {
      isOnline = isNowOnline;
      network.setConnected(isOnline);
      act(() => connectivityListeners.forEach((listener) => listener(isOnline)));
    },

    /** Holds each Auth and action request until the returned function is called. */
    stallRequests(): () => void {
      const heldRequests: (() => void)[] = [];
      const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (...request) => {
        await new Promise<void>((resolve) => heldRequests.push(resolve));
        return network.globals.fetch(...request);
      });
      return () => {
        fetchSpy.mockRestore();
        heldRequests.forEach((resume) => resume());
      };
    },

    /** A connection without internet: requests fail, and the app is not told. */
    setServerReachable: (isReachable: boolean) => network.setConnected(isReachable),
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
