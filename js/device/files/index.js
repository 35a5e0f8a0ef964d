import {clearExports} from './Exports';
import {clearPickedCopies} from './PickedFile';

export {deliverFiles} from './Exports';
export {pickFile} from './Picking';

/** Removes earlier exports and copies of picked files from the cache. Never rejects. */
export async function clearOldFiles() {
  await Promise.allSettled([clearExports(), clearPickedCopies()]);
}
