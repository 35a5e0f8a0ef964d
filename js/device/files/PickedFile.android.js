import {CachesDirectoryPath, readDir, stat, unlink} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy} from '@react-native-documents/picker';
import {pathOf, readBytes} from './Disk';

// The picker puts each copy in a cache folder named by a random UUID, and leaves the folder behind if the copy fails.
const COPY_FOLDER = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const EMPTY_FILE_ERROR = /^No data was copied/;

/** No type filter: Android greys out JSON files that a mail or chat app labelled as something else. */
export const pickOptions = {mode: 'import'};

/** Measures what the picker returned, by a copy only if its provider gave no size. Resolves `{size, read, release}`. */
export async function openPicked({uri, size}) {
  // Some providers report 0 for a size that they do not know.
  if (size > 0) {
    return {size, read: () => readBytes(uri), release: async () => {}};
  }
  const [copy] = await keepLocalCopy({files: [{uri, fileName: 'picked.json'}], destination: 'cachesDirectory'});
  if (copy.status === 'success') {
    const path = pathOf(copy.localUri);
    return {size: (await stat(path)).size, read: () => readBytes(path), release: clearPickedCopies};
  }
  await clearPickedCopies();
  if (EMPTY_FILE_ERROR.test(copy.copyError)) {
    return {size: 0, read: async () => new Uint8Array(), release: async () => {}};
  }
  throw new Error(copy.copyError);
}

/** Removes the picker's copies from the cache. */
export async function clearPickedCopies() {
  const items = await readDir(CachesDirectoryPath);
  const folders = items.filter((item) => item.isDirectory() && COPY_FOLDER.test(item.name));
  await Promise.allSettled(folders.map((folder) => unlink(folder.path)));
}
