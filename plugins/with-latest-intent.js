const { withMainActivity } = require('expo/config-plugins');

// "Open with" reads the activity's intent at launch. A restored activity is handed the intent that first started it,
// which would bring back the plain original of a document that has since been protected or deleted.
const FORGET_OLD_FILE = `val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null
    `;

// React Native drops an intent that arrives before the app's code listens.
const KEEP_NEW_FILE = `override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }

  `;

function insertBefore(source, anchor, addition) {
  if (!source.includes(anchor)) throw new Error(`MainActivity no longer has "${anchor}".`);
  return source.includes(addition) ? source : source.replace(anchor, addition + anchor);
}

function editActivity(config) {
  const forgetting = insertBefore(config.modResults.contents, 'super.onCreate(null)', FORGET_OLD_FILE);
  config.modResults.contents = insertBefore(forgetting, 'override fun onCreate', KEEP_NEW_FILE);
  return config;
}

module.exports = (config) => withMainActivity(config, editActivity);
