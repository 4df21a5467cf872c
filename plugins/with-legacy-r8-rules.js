const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DISABLED_PROPERTIES = [
  // @rnmapbox/maps 10.3.5 references proguard-android.txt, which fails Gradle's configuration phase.
  'android.r8.proguardAndroidTxt.disallowed',
  // ML Kit's keep rules omit the constructors that it calls by reflection.
  'android.r8.strictFullModeForKeepRules',
];

/** Restores two defaults that Android Gradle plugin 9 changed. */
module.exports = function withLegacyR8Rules(config) {
  return withGradleProperties(config, (mod) => {
    for (const name of DISABLED_PROPERTIES) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, name, 'false');
    }
    return mod;
  });
};
