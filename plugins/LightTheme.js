const {AndroidConfig, withAndroidStyles, withMainActivity} = require('expo/config-plugins');
const {beforeActivityCreation, replaceOnce, withFiles, withText} = require('./Editing');

const appItems = {
  colorAccent: '@color/colorPrimary',
  'android:windowLightStatusBar': 'true',
  'android:forceDarkAllowed': 'false',
};
const templateLogos = [
  'drawable/ic_launcher_background.xml',
  ...['m', 'h', 'xh', 'xxh', 'xxxh'].map((density) => `drawable-${density}dpi/splashscreen_logo.png`),
];

function lightenStyles(mod) {
  const assign = (parent, name, value) =>
    AndroidConfig.Styles.assignStylesValue(mod.modResults, {add: true, parent: {name: parent}, name, value});
  Object.entries(appItems).forEach(([name, value]) => assign('AppTheme', name, value));
  assign('Theme.App.SplashScreen', 'android:windowBackground', '@color/splashscreen_background');
  const appTheme = AndroidConfig.Styles.getStyleParent(mod.modResults, {name: 'AppTheme'});
  appTheme.$.parent = replaceOnce(appTheme.$.parent, 'DayNight', 'Light');
  return mod;
}

/**
 * Keeps Android light whatever the system's setting, and has it start on plain white instead of the
 * template's logo.
 */
module.exports = function withLightTheme(config) {
  config = withAndroidStyles(config, lightenStyles);
  config = withFiles(config, 'android', () =>
    Object.fromEntries(templateLogos.map((name) => [`app/src/main/res/${name}`, null])),
  );
  return withText(
    config,
    withMainActivity,
    beforeActivityCreation(
      'androidx.appcompat.app.AppCompatDelegate',
      'AppCompatDelegate.setDefaultNightMode(AppCompatDelegate.MODE_NIGHT_NO)',
    ),
  );
};
