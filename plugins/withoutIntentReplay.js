const { withMainActivity } = require('expo/config-plugins');

const SUPER_CALL = '    super.onCreate(';

const INTENT_RESET = `    val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }
`;

/** Returns the Kotlin `source` of MainActivity with INTENT_RESET before its `super.onCreate`. */
function addIntentReset(source) {
  if (source.includes(INTENT_RESET)) return source;
  if (!source.includes(SUPER_CALL)) throw new Error('source must call super.onCreate');
  return source.replace(SUPER_CALL, INTENT_RESET + SUPER_CALL);
}

/**
 * Android recreates a killed activity with the intent that first started it, which JavaScript
 * cannot tell from a new hand-over. This drops that intent; a new one follows by `onNewIntent`.
 */
function withoutIntentReplay(config) {
  return withMainActivity(config, (modConfig) => ({
    ...modConfig,
    modResults: {
      ...modConfig.modResults,
      contents: addIntentReset(modConfig.modResults.contents),
    },
  }));
}

module.exports = withoutIntentReplay;
module.exports.addIntentReset = addIntentReset;
