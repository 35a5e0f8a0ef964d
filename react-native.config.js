// iOS exports through React Native's own Share, so this library and the Photos code in it stay out of that build.
module.exports = {dependencies: {'react-native-share': {platforms: {ios: null}}}};
