import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {PNG} from 'pngjs';
import {androidProblems} from '../../scripts/native/AndroidRules';
import {codegenProblems} from '../../scripts/native/Codegen';
import {driftedFiles} from '../../scripts/native/Drift';
import {iosProblems} from '../../scripts/native/IosRules';
import {linkingProblems} from '../../scripts/native/Linking';
import {readProjects} from '../../scripts/native/Projects';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const PLIST = 'ios/CardiacArrestRecord/Info.plist';
const committed = readProjects();

const library = (permission) =>
  `<manifest><uses-permission android:name="android.permission.${permission}"/></manifest>`;
const libraries = ['INTERNET', 'WRITE_EXTERNAL_STORAGE'].map(library);
const problemsIn = async (files) => [...(await androidProblems(files, libraries)), ...iosProblems(files)];
const changed = (name, bytes) => new Map(committed).set(name, bytes);

test('the committed projects keep every rule', async () => {
  expect(await problemsIn(committed)).toEqual([]);
});

test.each([
  ['android/app/src/release/AndroidManifest.xml', ' tools:node="remove"', '', 'A release does not ask for INTERNET'],
  [MANIFEST, /.*WRITE_EXTERNAL_STORAGE.*/, '', 'A release does not ask for WRITE_EXTERNAL_STORAGE'],
  [MANIFEST, /.*SCHEDULE_EXACT_ALARM.*/, '', 'A release asks for SCHEDULE_EXACT_ALARM'],
  [MANIFEST, 'allowBackup="false"', 'allowBackup="true"', 'Backup is off'],
  [MANIFEST, '"unspecified"', '"portrait"', 'Every orientation is allowed'],
  ['android/app/src/main/res/xml/data_extraction_rules.xml', /device-transfer/g, 'other', 'out of device transfer'],
  ['android/app/build.gradle', "signingConfigs.findByName('release')", 'signingConfigs.debug', 'the debug key'],
  [PLIST, /<string>UIInterfaceOrientationLandscapeLeft<.string>/, '', 'Phones allow every orientation'],
  [PLIST, '<string>Roboto-Medium.ttf</string>', '', 'Roboto-Medium.ttf is listed'],
  [PLIST, '<dict>', '<dict><key>NSLocationWhenInUseUsageDescription</key><string/>', 'No other access'],
  ['ios/CardiacArrestRecord.xcodeproj/project.pbxproj', /.*timer_tone.*/g, '', 'timer_tone.wav is bundled'],
  ['ios/CardiacArrestRecord.xcodeproj/project.pbxproj', /.*AVFoundation.*/g, '', 'AVFoundation is linked'],
  ['ios/CardiacArrestRecord/AppDelegate.swift', '.mixWithOthers', '', 'The tone mixes'],
  ['android/gradle.properties', 'MetaspaceSize=2048m', 'MetaspaceSize=512m', '1 GB of metaspace'],
])('a change to %s (%s) is caught', async (name, from, to, rule) => {
  const files = changed(name, Buffer.from(committed.get(name).toString().replace(from, to)));
  expect(await problemsIn(files)).toEqual([expect.stringContaining(rule)]);
  expect(driftedFiles(files, committed)).toEqual([name]);
});

test('a font that iOS would know by another name is caught', () => {
  const fontFile = (weight) => `ios/CardiacArrestRecord/Roboto-${weight}.ttf`;
  expect(iosProblems(changed(fontFile('Medium'), committed.get(fontFile('Regular'))))).toEqual([
    'iOS: Roboto-Medium.ttf has that PostScript name',
  ]);
});

test("a library's new permission is caught", async () => {
  expect(await androidProblems(committed, [library('CAMERA')])).toEqual(['Android: A release does not ask for CAMERA']);
});

test('a library that is missing, or linked where it should not be, is caught', () => {
  const problems = linkingProblems('ios', ['react-native-share', 'expo']);
  expect(problems).toContain('react-native-share is not linked on ios');
  expect(problems).toContain('react-native-sound is linked on ios');
  expect(problems).not.toContain('expo is linked on ios');
});

describe('codegen', () => {
  const specTaking = (type) => `
    import type {TurboModule} from 'react-native';
    import {TurboModuleRegistry} from 'react-native';
    export interface Spec extends TurboModule { ring(times: ${type}): void; }
    export default TurboModuleRegistry.get<Spec>('Bell');`;
  let project;

  beforeEach(() => (project = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-test-'))));
  afterEach(() => fs.rmSync(project, {recursive: true}));

  test.each([
    ['passes a sound spec', specTaking('number'), []],
    ['refuses one that it cannot translate', specTaking('symbol'), [expect.stringMatching(/runs for android.*Bell/s)]],
    ['misses a library that ships none', '', ['Codegen finds the specs of bell on android']],
  ])('%s', (_, spec, problems) => {
    const bell = path.join(project, 'node_modules/bell');
    const codegenConfig = {name: 'BellSpec', type: 'modules', jsSrcsDir: '.'};
    fs.mkdirSync(bell, {recursive: true});
    fs.writeFileSync(path.join(project, 'package.json'), JSON.stringify({dependencies: {bell: '1.0.0'}}));
    fs.writeFileSync(path.join(bell, 'package.json'), JSON.stringify({name: 'bell', codegenConfig}));
    fs.writeFileSync(path.join(bell, 'NativeBell.js'), spec);
    expect(codegenProblems('android', {bell}, project)).toEqual(problems);
  });
});

test('drift is an added, missing or repainted file, and not a recompressed one', () => {
  const name = 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png';
  const image = PNG.sync.read(committed.get(name));
  expect(driftedFiles(changed(name, PNG.sync.write(image, {deflateLevel: 1})), committed)).toEqual([]);
  image.data[3] = 255;
  expect(driftedFiles(changed(name, PNG.sync.write(image)), committed)).toEqual([name]);
  const extra = changed('ios/Extra.swift', Buffer.from(''));
  expect(driftedFiles(extra, committed)).toEqual(['ios/Extra.swift']);
  expect(driftedFiles(committed, extra)).toEqual(['ios/Extra.swift']);
});
