import {CachesDirectoryPath, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {settleWithin} from '../Patience';
import {uriOf} from './Disk';
import {openShareSheet} from './ShareSheet';

const EXPORTS = `${CachesDirectoryPath}/exports`;
// A sheet that cannot open says so at once. One that has opened may never answer.
const SHEET_REFUSAL_MS = 500;

let exportCount = 0;

/**
 * Writes `[{name, text}]` to the cache and opens one share sheet for them all. Resolves true once the sheet has
 * started, or false if it was dismissed at once. Rejects if a write or the sheet fails. `onDismissed` is called if the
 * sheet says later that it was dismissed.
 */
export async function deliverFiles(files, onDismissed) {
  // A folder for each export, because the receiving app may still be reading the previous one.
  const folder = `${EXPORTS}/${Date.now()}-${++exportCount}/cardiac-arrest-record`;
  await mkdir(folder);
  const uris = [];
  for (const {name, text} of files) {
    await writeFile(`${folder}/${name}`, text, 'utf8');
    uris.push(uriOf(`${folder}/${name}`));
  }
  const shared = openShareSheet(uris, uriOf(folder));
  const started = await settleWithin(shared, SHEET_REFUSAL_MS, true);
  shared.then(
    (done) => started && !done && onDismissed?.(),
    () => {},
  );
  return started;
}

/** Removes every earlier export. Rejects if there is none. */
export const clearExports = () => unlink(EXPORTS);
