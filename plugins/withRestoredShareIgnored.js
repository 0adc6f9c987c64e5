const { CodeGenerator, withMainActivity } = require('expo/config-plugins')

const KOTLIN_SOURCE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (savedInstanceState != null || isFromRecents)) intent.setType(null)`

/**
 * Android passes the original intent again when it recreates an activity or reopens it from Recents, and
 * expo-share-intent treats every launch intent that has a MIME type as a new share. This plugin clears the type of a
 * repeated intent before the package reads it in super.onCreate.
 */
module.exports = function withRestoredShareIgnored(config) {
  return withMainActivity(config, activityConfig => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'pipkin-restored-share',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents
    return activityConfig
  })
}
