const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Every launch begins in the background state, so only a later check identifies a headless one.
// In a debug build, expo-dev-launcher selects the bundle and must create the host itself.
const START_HOST_SOURCE = `    #if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
    #endif`;

/**
 * Expo starts React Native when a scene connects. iOS connects none when it launches the app for a
 * geofence or a background task, so their handlers would not run. A later scene reuses this host.
 */
module.exports = function withHeadlessLaunch(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_HOST_SOURCE,
      tag: 'headless-launch',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
};
