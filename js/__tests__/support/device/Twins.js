import {existsSync, readdirSync} from 'node:fs';
import {dirname, join} from 'node:path';

const folders = [
  join(__dirname, '../../../device'),
  join(dirname(require.resolve('@react-native-community/datetimepicker/package.json')), 'src'),
];

const twinsIn = (folder) =>
  readdirSync(folder, {recursive: true})
    .filter((name) => name.endsWith('.android.js'))
    .map((name) => join(folder, name));

const androidTwins = [
  ...folders.flatMap(twinsIn),
  require.resolve('react-native/Libraries/Utilities/BackHandler.android'),
];

/** Has imports find the `.android.js` twins, or stop doing so. Jest by itself resolves as iOS. */
export function resolveTwinsAs(os) {
  for (const twin of androidTwins) {
    const usual = ['.ios.js', '.js'].map((ending) => twin.replace('.android.js', ending)).find(existsSync);
    if (os === 'android') {
      jest.doMock(usual ?? twin.replace('.android.js', ''), () => jest.requireActual(twin), {virtual: !usual});
    } else if (usual) {
      jest.dontMock(usual);
    }
  }
}
