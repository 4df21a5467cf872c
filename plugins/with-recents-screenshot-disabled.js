const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const DISABLE_SCREENSHOT_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }`;

/** Android can capture the Recents screenshot before JavaScript has covered a sensitive leaf. */
module.exports = function withRecentsScreenshotDisabled(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: DISABLE_SCREENSHOT_SOURCE,
      tag: 'recents-screenshot-disabled',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
};
