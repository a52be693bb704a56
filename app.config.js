// Extends app.json. Only APP_VARIANT=development relaxes it, so the default is the release config.

const {
  DOCUMENT_INFO_PLIST,
  SEND_MIME_TYPES,
  VIEW_INTENT_FILTER,
} = require('./plugins/handOverTypes');

// Declared by Expo's project template or by a library, and never used by the app.
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// A development build needs these to reach Metro and to draw its debugging overlays.
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

// Notifee ships its core library inside its package. Gradle resolves the path from android/app.
const NOTIFEE_MAVEN_REPOSITORY = '../../node_modules/@notifee/react-native/android/libs';

module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...DOCUMENT_INFO_PLIST } },
  android: {
    ...config.android,
    intentFilters: [VIEW_INTENT_FILTER],
    allowBackup: false,
    blockedPermissions:
      process.env.APP_VARIANT === 'development'
        ? UNUSED_PERMISSIONS
        : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
  },
  plugins: [
    ...config.plugins,
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] },
        // The iOS 27 SDK requires the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: SEND_MIME_TYPES } }],
    './plugins/withoutIntentReplay',
    ['./plugins/withNotificationIcon', { iconPath: './assets/notification-icon.png' }],
    // A staged restore stores all the data twice, and the default limit is 6 MB.
    ['./plugins/withAsyncStorageSize', { megabytes: 20 }],
  ],
});
