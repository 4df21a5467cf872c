const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CLEAR_INTENT_SOURCE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent.setAction(android.content.Intent.ACTION_MAIN).setDataAndType(null, null)
    }`;

/** Android recreates an activity with its first intent, which would repeat a link or a share. */
module.exports = function withSingleUseLaunchIntent(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: CLEAR_INTENT_SOURCE,
      tag: 'single-use-launch-intent',
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
};
