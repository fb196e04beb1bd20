import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** A firm builds under its own identifier. */
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.repbook.advisor';

const BRAND_COLOR = '#2563EB';
const LIGHT_BACKGROUND = '#F8FAFC';
const DARK_BACKGROUND = '#09090B';

const FACE_ID_PURPOSE = 'Repbook uses Face ID to unlock your session.';

const COLLECTED_DATA_TYPES = [
  'PreciseLocation',
  'PhotosorVideos',
  'OtherFinancialInfo',
  'UserID',
  'DeviceID',
  'ProductInteraction',
  'CrashData',
];

/** The reasons that the bundled Expo and React Native modules declare in their own manifests. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  DiskSpace: ['85F4.1', 'E174.1'],
  SystemBootTime: ['35F9.1'],
};

/** Permissions that a library or the project template requests and Repbook does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Repbook',
  slug: 'repbook',
  scheme: 'repbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: type !== 'CrashData',
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${type}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-asset',
    'expo-font',
    'expo-status-bar',
    '@sentry/react-native/expo',
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PURPOSE }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
    [
      'expo-camera',
      {
        cameraPermission: 'Repbook uses the camera to photograph checks that you deposit.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Repbook records where a check was photographed. You can deposit without it.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand-mark.png',
        imageWidth: 96,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
