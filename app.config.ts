import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { FONT_FAMILY, palettes } from './theme/tokens';

const APPLICATION_ID = 'app.madang';

const fontDefinitions = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((style) => ({
  weight: parseInt(style),
  path: `node_modules/@expo-google-fonts/plus-jakarta-sans/${style}/PlusJakartaSans_${style}.ttf`,
}));

export default {
  name: 'Madang',
  slug: 'madang',
  scheme: 'madang',
  version: '0.3.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    infoPlist: {
      // "Save Image" in the system share sheet requires it.
      NSPhotoLibraryAddUsageDescription: 'Madang saves the images you choose to your photos.',
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would contain the session token and purchased files.
    allowBackup: false,
    // expo-calendar's plugin adds these, and the system's event editor needs neither.
    blockedPermissions: ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.accent,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    [
      'expo-build-properties',
      {
        android: {
          // Gradle resolves the path from android/app.
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    [
      'expo-calendar',
      {
        // Only iOS 16 asks. The other options remove the keys that later versions read.
        calendarPermission: 'Madang adds the bookings you choose to your calendar.',
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: fontDefinitions.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: FONT_FAMILY, fontDefinitions }] },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Madang uses the photos and videos you choose for your page and products.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.accent },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
    ['expo-video', { supportsPictureInPicture: true, supportsBackgroundPlayback: false }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;
