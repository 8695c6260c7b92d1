import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The development profile in eas.json sets APP_VARIANT, so that both builds fit on one phone.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentBuild ? 'app.secondlook.mobile.dev' : 'app.secondlook.mobile';

const STORAGE_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
/** Only a development build needs these, to reach Metro and to draw its overlays. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** `assetDirectory` is relative to the Expo project, which for `npm run dev` is dev/. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: isDevelopmentBuild ? 'Second Look Dev' : 'Second Look',
    slug: 'second-look',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      allowBackup: false,
      // Predictive back bypasses BackHandler, which sheets and the leave confirmation rely on.
      predictiveBackGestureEnabled: false,
      blockedPermissions: isDevelopmentBuild
        ? STORAGE_PERMISSIONS
        : [...STORAGE_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon-foreground.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: '#27402B',
      },
    },
    plugins: [
      // An app built with the iOS 27 SDK needs the scene life cycle. Expo SDK 58 includes it.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-navigation-bar', { enforceContrast: false }],
      ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 112,
          backgroundColor: '#F6F2E8',
          dark: { image: `${assetDirectory}/splash-icon.png`, backgroundColor: '#121712' },
        },
      ],
    ],
    experiments: { reactCompiler: true },
  };
}

export default createAppConfig('./assets');
