const { withAndroidManifest, withPlugins } = require('expo/config-plugins');

const MISSING_KEY =
  'Set GOOGLE_MAPS_ANDROID_KEY to a "Maps SDK for Android" key. Android draws the map with it, and the app ' +
  'would crash on its first map without one. See docs/phone-build.md.';

// The check runs only while the Android project is generated, so iOS, the web and `expo export` need no key.
module.exports = (config, { apiKey }) =>
  withAndroidManifest(
    withPlugins(config, [['react-native-maps', { androidGoogleMapsApiKey: apiKey }]]),
    (mod) => {
      if (!apiKey && !mod.modRequest.introspect) throw new Error(MISSING_KEY);
      return mod;
    },
  );
