const { CodeGenerator, withAppDelegate, withEntitlementsPlist } = require('expo/config-plugins');

const EXCLUDE_FROM_BACKUP = `    for name in ["SQLite", "mmkv"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/**
 * Keeps the journal out of iCloud backups and drops the push entitlement. It stands before
 * expo-notifications in app.json, since the plugin listed first edits a file last.
 */
module.exports = function withPrivateIos(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAppDelegate(withoutPush, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      tag: 'exclude-journal-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};
