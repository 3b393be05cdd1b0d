import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';

const APP_ID = 'app.cityaddressreport';
const APP_GROUP = `group.${APP_ID}`;
const BAND_COLOR = '#141416';

const WIDGET = {
  name: 'StarredPlaces',
  title: 'New at your places',
  description: 'New violations and service requests at the places you star.',
};

const iosWidgetOptions = {
  bundleIdentifier: `${APP_ID}.widget`,
  groupIdentifier: APP_GROUP,
  widgets: [
    {
      name: WIDGET.name,
      displayName: WIDGET.title,
      description: WIDGET.description,
      ios: { supportedFamilies: ['systemMedium'], contentMarginsDisabled: true },
    },
  ],
};

const androidWidgetOptions: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET.name,
      label: WIDGET.title,
      description: WIDGET.description,
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      previewImage: './assets/images/widget-preview.png',
    },
  ],
};

const shareExtensionOptions = {
  // Without its spaces this is the Xcode target's name, which must differ from the app target's.
  iosShareExtensionName: 'Address Report',
  iosShareExtensionBundleIdentifier: `${APP_ID}.share`,
  iosAppGroupIdentifier: APP_GROUP,
  iosActivationRules: {
    NSExtensionActivationSupportsText: true,
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    // Makes Safari supply the page's title and meta tags, so the app requests nothing.
    NSExtensionActivationSupportsWebPageWithMaxCount: 1,
  },
  // modules/device-integration receives Android shares: this library drops the title that browsers send.
  disableAndroid: true,
};

/** Permissions that the template or a library declares and the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_APP_BADGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'City Address Report',
  slug: 'city-address-report',
  version,
  scheme: 'cityaddress',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those of its app group.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    intentFilters: [{ action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: [{ scheme: 'geo' }] }],
  },
  // App Intents must compile in the app target: Xcode extracts no intent metadata from a pod.
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    // Mods run in reverse order, so the first plugin can remove what the others add.
    './plugins/with-privacy.ts',
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    '@maplibre/maplibre-react-native',
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#B3123A' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: BAND_COLOR,
        dark: { image: './assets/images/splash.png', backgroundColor: '#000000' },
      },
    ],
    ['expo-widgets', iosWidgetOptions],
    ['react-native-android-widget', androidWidgetOptions],
    // Listed before expo-widgets, it would write the app group twice.
    ['expo-share-intent', shareExtensionOptions],
    './plugins/with-app-actions.ts',
    './plugins/with-http-clients.ts',
  ],
};

export default config;
