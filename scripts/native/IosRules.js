const plist = require('@expo/plist').default;
const {APP_NAME, broken, textFonts} = require('./Rule');

const APP = 'ios/CardiacArrestRecord';
const orientations = ['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight'];
const fontFiles = textFonts.map((font) => `${font}.ttf`);
const POSTSCRIPT_NAME = 6;
const WINDOWS_PLATFORM = 3;

const offsets = (first, count, step) => Array.from({length: count}, (_, index) => first + index * step);

// Reads the "name" table of a TrueType file.
function postScriptName(font) {
  const entry = offsets(12, font.readUInt16BE(4), 16).find((at) => font.toString('latin1', at, at + 4) === 'name');
  const table = font.subarray(font.readUInt32BE(entry + 8));
  const record = offsets(6, table.readUInt16BE(2), 12).find(
    (at) => table.readUInt16BE(at) === WINDOWS_PLATFORM && table.readUInt16BE(at + 6) === POSTSCRIPT_NAME,
  );
  const start = table.readUInt16BE(4) + table.readUInt16BE(record + 10);
  return new TextDecoder('utf-16be').decode(table.subarray(start, start + table.readUInt16BE(record + 8)));
}

/** Whether the app delegate's source sets an audio session that plays when silenced and stops no other app. */
const mixesAudio = (source) => /setCategory\(\.playback,.*\[\.mixWithOthers\]\)/.test(source);

/** The rules that ios/ breaks. `files` maps paths to bytes. */
function iosProblems(files) {
  const info = plist.parse(files.get(`${APP}/Info.plist`).toString());
  const project = files.get(`${APP}.xcodeproj/project.pbxproj`).toString();
  const phase = (name) => project.match(`Begin PBX${name}BuildPhase[^]*End PBX${name}BuildPhase`)[0];
  const turnsAllWays = (key) => orientations.every((way) => info[key]?.includes(`UIInterfaceOrientation${way}`));
  const hasName = (font) => files.has(`${APP}/${font}.ttf`) && postScriptName(files.get(`${APP}/${font}.ttf`)) === font;

  return [
    ...[...fontFiles, 'Roboto-LICENSE.txt', 'timer_tone.wav']
      .filter((name) => !files.has(`${APP}/${name}`) || !phase('Resources').includes(`${name} in Resources`))
      .map((name) => `${name} is bundled`),
    ...[...fontFiles, 'MaterialDesignIcons.ttf']
      .filter((name) => !info.UIAppFonts?.includes(name))
      .map((name) => `${name} is listed in UIAppFonts`),
    ...textFonts.filter((font) => !hasName(font)).map((font) => `${font}.ttf has that PostScript name`),
    ...broken({
      'The app has its name': info.CFBundleDisplayName === APP_NAME,
      'The app runs on iPad and iPhone': !/TARGETED_DEVICE_FAMILY = (?!"1,2")/.test(project),
      'Phones allow every orientation': turnsAllWays('UISupportedInterfaceOrientations'),
      'Tablets allow every orientation': turnsAllWays('UISupportedInterfaceOrientations~ipad'),
      'The interface is light': info.UIUserInterfaceStyle === 'Light',
      'Scenes are supported': Boolean(info.UIApplicationSceneManifest),
      'AVFoundation is linked': phase('Frameworks').includes('AVFoundation.framework in Frameworks'),
      "The tone mixes with other apps' sound": mixesAudio(files.get(`${APP}/AppDelegate.swift`).toString()),
      'Arbitrary loads are off': info.NSAppTransportSecurity?.NSAllowsArbitraryLoads !== true,
      'The reference to Photos is explained': Boolean(info.NSPhotoLibraryUsageDescription),
      'No other access is asked for': Object.keys(info).every(
        (key) => !key.endsWith('UsageDescription') || key === 'NSPhotoLibraryUsageDescription',
      ),
    }),
  ].map((rule) => `iOS: ${rule}`);
}

module.exports = {iosProblems, mixesAudio};
