import 'tsx/cjs';

import { blockedPermissions } from './prebuild/blockedPermissions';
import { permissionTexts } from './prebuild/permissionTexts';
import { privacyManifest } from './prebuild/privacyManifest';
import { withBackupExclusions } from './prebuild/withBackupExclusions';
import { FONT_FAMILY, palettes } from './theme/tokens';

const APPLICATION_ID = 'app.madang';

export const fontDefinitions = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map(
  (style) => ({
    weight: parseInt(style),
    path: `node_modules/@expo-google-fonts/plus-jakarta-sans/${style}/PlusJakartaSans_${style}.ttf`,
  }),
);

export default withBackupExclusions({
  name: 'Madang',
  slug: 'madang',
  scheme: 'madang',
  version: '0.3.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, ko: { ios: permissionTexts.ko } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: permissionTexts.en,
    privacyManifests: privacyManifest,
  },
  android: {
    package: APPLICATION_ID,
    // A backup would contain the session token and purchased files.
    allowBackup: false,
    blockedPermissions,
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
        calendarPermission: permissionTexts.en.NSCalendarsUsageDescription,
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
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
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
});
