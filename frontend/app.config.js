const { version } = require('./package.json');

const NAVY = '#1e3e7b';

const appId = process.env.CONVOY_APP_ID || 'app.convoy';
const server = process.env.EXPO_PUBLIC_SERVER_URL ? new URL(process.env.EXPO_PUBLIC_SERVER_URL) : null;
// Both systems open web links in an app only for an HTTPS host named at build time.
const linkHost = server?.protocol === 'https:' ? server.hostname : null;

const WHY_LOCATION = 'Convoy records your drive and shows your car to the others on your trip.';
const WHY_ALWAYS = `${WHY_LOCATION} "Always" keeps that going while the phone is locked, and only during a drive. It uses more battery.`;

const inviteLinkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host: linkHost, pathPrefix: '/join/' }],
};

module.exports = {
  name: 'Convoy',
  slug: 'convoy',
  version,
  scheme: 'convoy',
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },

  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocalNetworkUsageDescription: 'Convoy connects to your server if it is on this network.' },
    privacyManifests: require('./plugins/privacy-manifest'),
  },

  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NAVY,
    },
    allowBackup: false,
    intentFilters: linkHost ? [inviteLinkFilter] : [],
    // expo-task-manager's persisted jobs crash without it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },

  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },

  plugins: [
    // First in the list runs last, so these can undo what the others add.
    './plugins/without-push-vendor',
    './plugins/without-drive-backup',
    './plugins/with-background-launch',
    // An app built with Xcode 27 stops at launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    ['./plugins/with-android-map', { apiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    ['./plugins/with-plain-http', { allowed: server?.protocol === 'http:' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY_LOCATION,
        locationAlwaysPermission: WHY_ALWAYS,
        locationAlwaysAndWhenInUsePermission: WHY_ALWAYS,
        motionUsagePermission: 'Convoy does not read motion data.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification.png',
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission:
          'Convoy sends your voice to your trip while you hold the talk button. Nothing is recorded.',
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        // The location service already keeps the app alive for as long as there is a channel to hear.
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
  ],
};
