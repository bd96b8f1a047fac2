const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

// expo-notifications brings Firebase Messaging and an install-referrer library. Convoy raises local
// notifications only, so neither may start, register or read an identifier.

const BLOCKED_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.gms.permission.AD_ID',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
const SWITCHED_OFF = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'google_analytics_adid_collection_enabled',
];
const REMOVED = {
  provider: 'com.google.firebase.provider.FirebaseInitProvider',
  receiver: 'com.google.firebase.iid.FirebaseInstanceIdReceiver',
  service: 'expo.modules.notifications.service.ExpoFirebaseMessagingService',
};

const withoutFirebase = (config) =>
  withAndroidManifest(config, (mod) => {
    const { Manifest } = AndroidConfig;
    const application = Manifest.getMainApplicationOrThrow(Manifest.ensureToolsAvailable(mod.modResults));
    for (const name of SWITCHED_OFF) Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    for (const [kind, name] of Object.entries(REMOVED)) {
      const others = (application[kind] ?? []).filter((entry) => entry.$['android:name'] !== name);
      application[kind] = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    }
    return mod;
  });

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withoutFirebase,
    withoutPushEntitlement,
    [AndroidConfig.Permissions.withBlockedPermissions, BLOCKED_PERMISSIONS],
  ]);
