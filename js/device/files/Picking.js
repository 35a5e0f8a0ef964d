import {errorCodes, pick} from '@react-native-documents/picker';
import {openPicked, pickOptions} from './PickedFile';

// The picker reports that it is in progress after a double tap, whose first half has opened it.
const nothingPicked = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/**
 * Opens the system's document picker, for a file of any type. Resolves null on cancel, else
 * `{name, size, read(), release()}`: `read` resolves the bytes, and `release` never rejects.
 */
export async function pickFile() {
  let picked;
  try {
    [picked] = await pick(pickOptions);
  } catch (error) {
    if (nothingPicked.includes(error?.code)) {
      return null;
    }
    throw error;
  }
  const {size, read, release} = await openPicked(picked);
  return {name: picked.name ?? '', size, read, release: () => release().catch(() => {})};
}
