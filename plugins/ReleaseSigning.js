const {withAppBuildGradle} = require('expo/config-plugins');
const {replaceOnce, withFiles, withText} = require('./Editing');

const signingConfigs = `    signingConfigs {
        if (project.findProperty('RELEASE_STORE_FILE')) {
            release {
                storeFile file(project.findProperty('RELEASE_STORE_FILE'))
                storePassword project.findProperty('RELEASE_STORE_PASSWORD')
                keyAlias project.findProperty('RELEASE_KEY_ALIAS')
                keyPassword project.findProperty('RELEASE_KEY_PASSWORD')
            }
        }
    }
`;

const releaseSigning = `$1// Unsigned unless the RELEASE_* properties name a key. See docs/building-native.md.
$1signingConfig = signingConfigs.findByName('release')`;

/**
 * Signs Android releases with the key that Gradle properties name, or not at all. The template's public debug key is
 * removed, so debug builds use the developer's own.
 */
module.exports = function withReleaseSigning(config) {
  config = withFiles(config, 'android', () => ({'app/debug.keystore': null}));
  return withText(config, withAppBuildGradle, (gradle) =>
    replaceOnce(
      replaceOnce(gradle, /^ {4}signingConfigs \{\n[^]*?^ {4}\}\n/m, signingConfigs),
      /^( *)\/\/ Caution!.*\n.*\n *signingConfig signingConfigs\.debug/m,
      releaseSigning,
    ),
  );
};
