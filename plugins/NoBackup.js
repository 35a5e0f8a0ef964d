const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');
const {withFiles} = require('./Editing');

const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
const excludeAll = (section) =>
  [`  <${section}>`, ...domains.map((domain) => `    <exclude domain="${domain}" path="." />`), `  </${section}>`].join(
    '\n',
  );

const rules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
${excludeAll('cloud-backup')}
${excludeAll('device-transfer')}
</data-extraction-rules>
`;

/** Keeps records out of Android's device transfer, which since Android 12 ignores `allowBackup`, and out of backups. */
module.exports = function withNoBackup(config) {
  config = withFiles(config, 'android', () => ({'app/src/main/res/xml/data_extraction_rules.xml': rules}));
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};
