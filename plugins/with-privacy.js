const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Only the release build loses the network, since a debug build reaches Metro over it. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
</manifest>
`;

const EXCLUDE_EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

/** From Android 12, a transfer to a new phone ignores `allowBackup` and goes by these rules. */
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

const SOURCE_FILES = {
  'release/AndroidManifest.xml': RELEASE_MANIFEST,
  'main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withSourceFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [name, text] of Object.entries(SOURCE_FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        await fs.mkdir(path.dirname(file), { recursive: true });
        await fs.writeFile(file, text);
      }
      return mod;
    },
  ]);
}

/**
 * Takes the network away from Android's release build, and keeps the app's data out of backups and transfers.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPrivacy(config) {
  return withAndroidManifest(withSourceFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};
