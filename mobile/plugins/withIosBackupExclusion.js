const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_STATEMENT = 'let delegate = ReactNativeDelegate()';
const EXCLUSION_STATEMENTS = `var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/**
 * Keeps the document directory, which holds the company's data and files, out of the user's iCloud
 * backup. Neither Info.plist nor expo-file-system has a setting for it.
 */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = insertExclusion(delegateConfig.modResults.contents);
    return delegateConfig;
  });
};

function insertExclusion(source) {
  if (source.includes(EXCLUSION_STATEMENTS)) return source;
  if (!source.includes(LAUNCH_STATEMENT))
    throw new Error(`AppDelegate.swift does not contain "${LAUNCH_STATEMENT}"`);
  return source.replace(LAUNCH_STATEMENT, `${EXCLUSION_STATEMENTS}\n\n    ${LAUNCH_STATEMENT}`);
}
