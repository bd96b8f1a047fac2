const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// A release build on Android refuses http://, unless it is built for such a server.
// iOS always allows it on the local network, and nowhere else.
module.exports = (config, { allowed }) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = String(allowed);
    return mod;
  });
