import type { ExpoConfig } from 'expo/config';

import permissionStrings from './assets/permission-strings.json';

const APP_ID = 'app.breakline';

/** `colors.background`. Expo loads this file without the `~/` path, so it cannot import the theme. */
const BACKGROUND_COLOR = '#0f1f27';

/** The reasons that React Native, Expo and the recorder's free-space check have for these APIs. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

const config: ExpoConfig = {
  name: 'Breakline',
  slug: 'breakline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: permissionStrings,
  ios: {
    bundleIdentifier: APP_ID,
    // The AR view assumes a portrait window, which iPad multitasking does not keep.
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: permissionStrings.en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        // Drops ML Kit, provided that package.json has expo-camera built from source.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: permissionStrings.en.ios.NSPhotoLibraryAddUsageDescription,
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(permissionStrings) }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 190, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-status-bar', { style: 'light' }],
    ['./plugins/withAsyncStorageSize.ts', { sizeMb: 256 }],
    './plugins/withOfflineRelease.ts',
    './plugins/withoutDeviceTransfer.ts',
  ],
};

export default config;
