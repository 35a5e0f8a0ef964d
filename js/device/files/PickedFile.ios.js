import {stat} from '@dr.pogodin/react-native-fs';
import {releaseSecureAccess} from '@react-native-documents/picker';
import {pathOf, readBytes} from './Disk';

/**
 * The file is read where it lies, since the "import" mode copies it before telling its size.
 * `keepLocalCopy` must not be used with this mode: on iOS it moves the file, which here is the user's original.
 */
export const pickOptions = {mode: 'open'};

/** Measures what the picker returned. Resolves `{size, read, release}`. */
export async function openPicked({uri, size}) {
  const path = pathOf(uri);
  const release = () => releaseSecureAccess([uri]);
  try {
    return {size: size ?? (await stat(path)).size, read: () => readBytes(path), release};
  } catch (error) {
    await release();
    throw error;
  }
}

/** iOS makes no copies of picked files, so there are none to remove. */
export async function clearPickedCopies() {}
