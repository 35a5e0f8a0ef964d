import {CachesDirectoryPath, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {deliveryBy} from './Delivery';
import {uriOf} from './Disk';
import {mediaTypeOf} from './MediaType';
import {openShareSheet} from './ShareSheet';

const EXPORTS = `${CachesDirectoryPath}/exports`;

let exportCount = 0;

/**
 * Writes `[{name, text}]` to the cache and opens one share sheet for them all. Rejects if a write or the sheet fails,
 * and otherwise resolves `{handedOver}` without waiting for the user. That is a promise of false for a known dismissal
 * and of true for any other end, which does not prove that a copy exists. It never rejects, and may never settle.
 */
export async function deliverFiles(files) {
  // A folder for each export, because the receiving app may still be reading the previous one.
  const folder = `${EXPORTS}/${Date.now()}-${++exportCount}/cardiac-arrest-record`;
  await mkdir(folder);
  const uris = [];
  for (const {name, text} of files) {
    await writeFile(`${folder}/${name}`, text, 'utf8');
    uris.push(uriOf(`${folder}/${name}`));
  }
  return deliveryBy(openShareSheet({uris, folderUri: uriOf(folder), type: mediaTypeOf(files[0].name)}));
}

/** Removes every earlier export. Rejects if there is none. */
export const clearExports = () => unlink(EXPORTS);
