import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { AppServices } from '@/services/AppServices';
import { createUnavailableBillingService } from '@/services/billing/createUnavailableBillingService';
import { createDeviceVideoPlayer } from '@/services/device/createDeviceVideoPlayer';
import { deviceAppleSignIn } from '@/services/device/deviceAppleSignIn';
import { deviceCalendar } from '@/services/device/deviceCalendar';
import { deviceConnectivity } from '@/services/device/deviceConnectivity';
import { deviceDateTimePicker } from '@/services/device/deviceDateTimePicker';
import { deviceFilePicker } from '@/services/device/deviceFilePicker';
import { deviceFileSharer } from '@/services/device/deviceFileSharer';
import { deviceFileStorage } from '@/services/device/deviceFileStorage';
import { deviceImagePicker } from '@/services/device/deviceImagePicker';
import { devicePushService } from '@/services/device/devicePushService';
import { DeviceWebViewHost } from '@/services/device/DeviceWebViewHost';
import { startBugsnag } from '@/services/device/startBugsnag';
import { createBackend } from '@/services/firebase/createBackend';
import { createDevicePersistence } from '@/services/firebase/createDevicePersistence';
import { createFirebaseClient } from '@/services/firebase/createFirebaseClient';
import { createMediaStore } from '@/services/media/createMediaStore';
import { readAppConfig } from '@/services/readAppConfig';

import { AppRoot } from './AppRoot';

// Expo inlines a variable only where the source names it in full.
const config = readAppConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_STOREFRONT_URL: process.env.EXPO_PUBLIC_STOREFRONT_URL,
  EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
});
const crashReporter = startBugsnag(config.bugsnagApiKey);
const backend = createBackend(
  createFirebaseClient(config.firebaseOptions, createDevicePersistence()),
);

const services: AppServices = {
  storefrontUrl: config.storefrontUrl,
  backend,
  mediaStore: createMediaStore({
    dispatchAction: backend.dispatchAction,
    fileStorage: deviceFileStorage,
  }),
  fileStorage: deviceFileStorage,
  filePicker: deviceFilePicker,
  fileSharer: deviceFileSharer,
  imagePicker: deviceImagePicker,
  dateTimePicker: deviceDateTimePicker,
  pushService: devicePushService,
  billingService: createUnavailableBillingService(
    Platform.OS === 'ios' ? 'app-store' : 'google-play',
  ),
  calendar: deviceCalendar,
  connectivity: deviceConnectivity,
  crashReporter,
  appleSignIn: deviceAppleSignIn,
  createVideoPlayer: createDeviceVideoPlayer,
  WebViewHost: DeviceWebViewHost,
};

registerRootComponent(function ReleaseApp() {
  return <AppRoot services={services} />;
});
