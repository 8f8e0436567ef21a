const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const ADDITIONS = [
  {
    tag: 'incoming-intents-import',
    anchor: /^import android\.os\.Bundle/,
    offset: 0,
    newSrc: 'import android.content.Intent',
  },
  {
    tag: 'incoming-intents-launch',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    // Android hands the first intent over again when it restores the app, and that file has been dealt with.
    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      setIntent(Intent(Intent.ACTION_MAIN))
    }
    retypeSharedFile(intent)`,
  },
  {
    tag: 'incoming-intents-methods',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: Intent) {
    retypeSharedFile(intent)
    super.onNewIntent(intent)
  }

  // expo-sharing drops a file that is shared as text/plain, which is what some chat apps call an XER.
  private fun retypeSharedFile(intent: Intent) {
    if (intent.action == Intent.ACTION_SEND && intent.type == "text/plain" && intent.hasExtra(Intent.EXTRA_STREAM)) {
      intent.setType("application/octet-stream")
    }
  }
`,
  },
];

/**
 * Mends two things about Android's intents that JavaScript cannot see. Prebuild fails if the template loses an anchor.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIncomingIntents(config) {
  return withMainActivity(config, (mod) => {
    for (const addition of ADDITIONS) {
      const merged = CodeGenerator.mergeContents({ ...addition, src: mod.modResults.contents, comment: '//' });
      mod.modResults.contents = merged.contents;
    }
    return mod;
  });
};
