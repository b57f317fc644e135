import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { setUpTests } from 'react-native-reanimated';

import { network } from './nodeBridge';

// Only native modules are mocked here. The app's own services arrive through `AppServices`.

// Expo Router's test library would replace Reanimated with an incomplete mock.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 4_000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } =
    jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: (algorithm: string, text: string) =>
      Promise.resolve(createHash(algorithm).update(text).digest('hex')),
  };
});
jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

for (const [name, value] of Object.entries(network.globals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Firestore logs each failed connection, which the offline tests cause on purpose.
setLogLevel('silent');
setUpTests();
// The first call of an emulated function starts a process, which takes several seconds.
configure({ asyncUtilTimeout: 30_000 });

// Listeners update the screens at any time, as on a phone, so updates cannot be wrapped in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
