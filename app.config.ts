import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';

const BRAND_COLOR = '#5A1FF0';
const cameraPermission = englishTexts.ios.NSCameraUsageDescription;
const microphonePermission = englishTexts.ios.NSMicrophoneUsageDescription;
const photosPermission = englishTexts.ios.NSPhotoLibraryUsageDescription;

const config: ExpoConfig = {
  name: 'Menpai',
  slug: 'menpai',
  scheme: 'menpai',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', 'zh-Hans': './assets/locales/zh-Hans.json' },
  ios: {
    bundleIdentifier: 'app.menpai.agent',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.menpai.agent',
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // Without it, Android 12 and later can delay an agenda reminder past its appointment.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.BLUETOOTH',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['zh-Hans', 'en'] }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-image',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    './scripts/withAsyncStorageSize.js',
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;
