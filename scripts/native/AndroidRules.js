const {XML} = require('expo/config-plugins');
const {APP_NAME, broken, textFonts} = require('./Rule');

const MAIN = 'android/app/src/main';
const neededPermissions = ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'];
const allowedPermissions = [...neededPermissions, 'VIBRATE'];
const bundled = [
  ...textFonts.map((font) => `assets/fonts/${font}.ttf`),
  'assets/fonts/Roboto-LICENSE.txt',
  'res/raw/timer_tone.wav',
  'res/drawable-xxxhdpi/notification_icon.png',
  'res/mipmap-anydpi-v26/ic_launcher.xml',
];

const parseManifest = async (text) => (await XML.parseXMLAsync(text)).manifest;

// Follows Android's manifest merger, given the manifests from the lowest rank to the highest.
function mergedPermissions(manifests) {
  const merged = new Set();
  for (const {$} of manifests.flatMap((manifest) => manifest['uses-permission'] ?? [])) {
    const name = $['android:name'].replace('android.permission.', '');
    merged[$['tools:node'] === 'remove' ? 'delete' : 'add'](name);
  }
  return merged;
}

/** The rules that android/ breaks. `files` maps paths to bytes; `libraryManifests` are the linked libraries' texts. */
async function androidProblems(files, libraryManifests) {
  const text = (name) => files.get(name)?.toString() ?? '';
  const manifestOf = (type) => parseManifest(text(`android/app/src/${type}/AndroidManifest.xml`) || '<manifest/>');
  const [main, release, debug] = await Promise.all(['main', 'release', 'debug'].map(manifestOf));
  const libraries = await Promise.all(libraryManifests.map(parseManifest));
  const permissions = mergedPermissions([...libraries, main, release]);
  const [application] = main.application;
  const activity = application.activity.find(({$}) => $['android:name'] === '.MainActivity').$;
  const activitySource = text([...files.keys()].find((name) => name.endsWith('/MainActivity.kt')));
  const extraction = text(`${MAIN}/res/${application.$['android:dataExtractionRules']?.slice(1)}.xml`);
  const excludes = (section) =>
    ['root', 'file', 'database', 'sharedpref'].every((domain) =>
      extraction.match(`<${section}>[^]*</${section}>`)?.[0].includes(`<exclude domain="${domain}" path="."`),
    );
  const gradle = text('android/app/build.gradle');
  const releaseBuild = gradle.match(/buildTypes \{[^]*?\brelease \{([^]*?)\n {8}\}/)[1];

  return [
    ...[...permissions]
      .filter((name) => !allowedPermissions.includes(name))
      .map((name) => `A release does not ask for ${name}`),
    ...neededPermissions.filter((name) => !permissions.has(name)).map((name) => `A release asks for ${name}`),
    ...bundled.filter((name) => !files.has(`${MAIN}/${name}`)).map((name) => `${name} is bundled`),
    ...broken({
      'A debug build can reach Metro': mergedPermissions([main, debug]).has('INTERNET'),
      'Backup is off': application.$['android:allowBackup'] === 'false',
      'Records stay out of cloud backup': excludes('cloud-backup'),
      'Records stay out of device transfer': excludes('device-transfer'),
      'A release is not signed with the debug key': !/signingConfig.*debug/.test(releaseBuild),
      "Play's install referrer is left out": gradle.includes("exclude group: 'com.android.installreferrer'"),
      "Notifee's Maven folder is listed": text('android/gradle.properties').includes(
        '@notifee/react-native/android/libs',
      ),
      'Gradle has 1 GB of metaspace':
        text('android/gradle.properties').match(/^org.*MaxMetaspaceSize=(\d+)m/m)?.[1] >= 1024,
      'The app has its name': text(`${MAIN}/res/values/strings.xml`).includes(`"app_name">${APP_NAME}<`),
      'The theme is light': /"AppTheme" parent="[\w.]*\.Light\./.test(text(`${MAIN}/res/values/styles.xml`)),
      'Every orientation is allowed': (activity['android:screenOrientation'] ?? 'unspecified') === 'unspecified',
      'The keyboard resizes the window': activity['android:windowSoftInputMode'] === 'adjustResize',
      'The root component is "main"': activitySource.includes('getMainComponentName(): String = "main"'),
      'The screens fragment factory is set': activitySource.includes('= RNScreensFragmentFactory()'),
    }),
  ].map((rule) => `Android: ${rule}`);
}

module.exports = {androidProblems};
