const {withMainActivity} = require('expo/config-plugins');
const {beforeActivityCreation, withText} = require('./Editing');

/** Installs the fragment factory of react-native-screens, which stops a crash when Android restores the activity. */
module.exports = function withScreenRestoration(config) {
  return withText(
    config,
    withMainActivity,
    beforeActivityCreation(
      'com.swmansion.rnscreens.fragment.restoration.RNScreensFragmentFactory',
      'supportFragmentManager.fragmentFactory = RNScreensFragmentFactory()',
    ),
  );
};
