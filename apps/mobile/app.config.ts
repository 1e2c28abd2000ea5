import type { ExpoConfig } from 'expo/config';

const cobalt = '#1238C4';
const appId = process.env.TIPTRACK_APP_ID ?? 'com.example.tiptrack';

// A store build with no server would install and never sign in.
if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of your Tiptrack server.');
}

export default {
  name: 'Tiptrack',
  slug: 'tiptrack',
  version: '0.1.0',
  scheme: 'tiptrack',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    es: { ios: { NSFaceIDUsageDescription: 'Tiptrack usa Face ID para abrir la app y confirmar pagos.' } },
  },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    // A backup would carry the saved figures off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: cobalt,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    // One bundle, so that a screen that was never opened still opens offline.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: 'Tiptrack uses Face ID to unlock the app and confirm payouts.' }],
    ['expo-notifications', { icon: './assets/notification.png', color: cobalt, defaultChannel: 'default' }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: cobalt, dark: { backgroundColor: '#16298A' } },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
} satisfies ExpoConfig;
