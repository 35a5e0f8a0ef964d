const fs = require('node:fs');
const {IOSConfig, withInfoPlist, withXcodeProject} = require('expo/config-plugins');
const {deriveIds, withFiles} = require('./Editing');

// Android finds a font by its file's name, and iOS by its PostScript name. These are both.
const fonts = {
  'Roboto-Regular.ttf': '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
  'Roboto-Medium.ttf': '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf',
};
const fontsWithLicence = {...fonts, 'Roboto-LICENSE.txt': '@expo-google-fonts/roboto/LICENSE_FONT'};
const tone = {'timer_tone.wav': '../assets/timer_tone.wav'};
const notificationIcon = {'notification_icon.png': '../assets/icon-notification.png'};
const iosResources = {...fontsWithLicence, ...tone};

const copiesIn = (folder, sources) =>
  Object.fromEntries(
    Object.entries(sources).map(([name, source]) => [`${folder}/${name}`, fs.readFileSync(require.resolve(source))]),
  );

function listInXcode(mod) {
  const {modResults: project, modRequest} = mod;
  deriveIds(project, 'resource');
  for (const name of Object.keys(iosResources)) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: `${modRequest.projectName}/${name}`,
      groupName: modRequest.projectName,
      isBuildFile: true,
      project,
    });
  }
  return mod;
}

/** Bundles the fonts with their licence, the timer's tone and Android's notification icon. */
module.exports = function withBundledFiles(config) {
  config = withFiles(config, 'android', () => ({
    ...copiesIn('app/src/main/assets/fonts', fontsWithLicence),
    ...copiesIn('app/src/main/res/raw', tone),
    ...copiesIn('app/src/main/res/drawable-xxxhdpi', notificationIcon),
  }));
  config = withFiles(config, 'ios', ({projectName}) => copiesIn(projectName, iosResources));
  config = withXcodeProject(config, listInXcode);
  return withInfoPlist(config, (mod) => {
    mod.modResults.UIAppFonts = [...(mod.modResults.UIAppFonts ?? []), ...Object.keys(fonts)];
    return mod;
  });
};
