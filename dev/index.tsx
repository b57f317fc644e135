import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import type { AppServices } from '@/services/AppServices';
import { createDevicePersistence } from '@/services/firebase/createDevicePersistence';

import { getFakesUrl, LOOPBACK_HOST } from './addresses';
import { createDevServices } from './app/createDevServices';
import { createEmulatorClient } from './app/createEmulatorClient';
import { FakeStoreModal } from './app/FakeStoreModal';
import { phoneServices } from './app/phoneServices';
import { previewServices } from './app/preview/previewServices';
import { registerPreviewFonts } from './app/preview/registerPreviewFonts';
import { registerTextAreaSizing } from './app/preview/registerTextAreaSizing';
import { createFakePushService } from './fakes/push/createFakePushService';
import { readPreviewPermission } from './fakes/push/readPreviewPermission';

const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

function setUpPhone(): AppServices {
  return createDevServices(
    host,
    createEmulatorClient(host, createDevicePersistence()),
    phoneServices,
  );
}

function setUpPreview(): AppServices {
  registerPreviewFonts();
  registerTextAreaSizing();
  const client = createEmulatorClient(host, browserLocalPersistence);
  return {
    ...createDevServices(host, client, previewServices),
    pushService: createFakePushService({
      fakesUrl: getFakesUrl(host),
      permission: readPreviewPermission(),
    }),
  };
}

const services = Platform.OS === 'web' ? setUpPreview() : setUpPhone();

registerRootComponent(function DevApp() {
  return (
    <>
      <AppRoot services={services} />
      <FakeStoreModal />
    </>
  );
});
