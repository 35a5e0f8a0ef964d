const {AndroidConfig, withAndroidManifest, withAppBuildGradle} = require('expo/config-plugins');
const {replaceOnce, withFiles, withText} = require('./Editing');

const INTERNET = 'android.permission.INTERNET';

// A build type's manifest outranks the main one and every library's.
const releaseManifest = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="${INTERNET}" tools:node="remove"/>
</manifest>
`;
const debugManifests = ['debug', 'debugOptimized'].map((type) => `app/src/${type}/AndroidManifest.xml`);
const allowMetro = (manifest) =>
  replaceOnce(manifest, /^ *<uses-permission/m, `    <uses-permission android:name="${INTERNET}"/>\n$&`);

const withoutReferrer = `
// react-native-device-info would ask Google Play who referred the install. It does without this library.
configurations.configureEach {
    exclude group: 'com.android.installreferrer'
}
`;

/** Leaves Android's INTERNET permission to debug builds, which need Metro, and drops Play's install referrer. */
module.exports = function withNoNetwork(config) {
  config = withAndroidManifest(config, (mod) => {
    AndroidConfig.Permissions.removePermissions(mod.modResults, [INTERNET]);
    return mod;
  });
  config = withFiles(config, 'android', ({read}) => ({
    'app/src/release/AndroidManifest.xml': releaseManifest,
    ...Object.fromEntries(debugManifests.map((name) => [name, allowMetro(read(name))])),
  }));
  return withText(config, withAppBuildGradle, (gradle) => gradle + withoutReferrer);
};
