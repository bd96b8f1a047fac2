const { withInfoPlist } = require('expo/config-plugins');
const withLaunchCode = require('./with-launch-code');

// With scenes, which Xcode 27 requires, Expo starts JavaScript when a window connects. A launch for a fix or
// a background task has no window, so it is started here. A window that comes later joins the same runtime.

const START_WITHOUT_WINDOW = `    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if self.window != nil { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }`;

// expo-task-manager declares this mode for every app, and App Review refuses one that is not used.
const withoutFetchMode = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

module.exports = (config) =>
  withoutFetchMode(withLaunchCode(config, { tag: 'convoy-background-launch', swift: START_WITHOUT_WINDOW }));
