const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const FILES = {
  // Only the release manifest, since debug builds load their code from Metro.
  'release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
  // SQLite and MMKV both keep their data in the "file" domain.
  'main/res/xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
`,
};

/** Takes the network away from the release, and keeps the journal out of Google's backups. */
module.exports = function withPrivateAndroid(config) {
  const withRules = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(withRules, [
    'android',
    async (mod) => {
      for (const [name, text] of Object.entries(FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, text);
      }
      return mod;
    },
  ]);
};
