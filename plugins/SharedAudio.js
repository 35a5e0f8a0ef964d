const {IOSConfig, withAppDelegate, withXcodeProject} = require('expo/config-plugins');
const {replaceOnce, deriveIds, withText} = require('./Editing');

const mixWithOtherApps = (source) =>
  replaceOnce(
    replaceOnce(source, /^import React$/m, 'import AVFoundation\n$&'),
    /^( *)let delegate = ReactNativeDelegate\(\)/m,
    '$1try? AVAudioSession.sharedInstance().setCategory(.playback, mode: .default, options: [.mixWithOthers])\n\n$&',
  );

function linkAudio(mod) {
  const {modResults: project, modRequest} = mod;
  deriveIds(project, 'framework');
  IOSConfig.XcodeUtils.addFramework({
    project,
    projectName: modRequest.projectName,
    framework: 'AVFoundation.framework',
  });
  return mod;
}

/**
 * On iOS, has the tone play with the ringer silenced and leave other apps' sound playing, which react-native-sound
 * cannot ask for. Also links AVFoundation, which that library uses and does not declare.
 */
module.exports = function withSharedAudio(config) {
  return withXcodeProject(withText(config, withAppDelegate, mixWithOtherApps), linkAudio);
};
