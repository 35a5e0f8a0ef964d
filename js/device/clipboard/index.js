import {setStringAsync} from 'expo-clipboard';

/** Puts plain text on the clipboard. Rejects if it is not there. */
export async function copyText(text) {
  if (!(await setStringAsync(text))) {
    throw new Error('The clipboard refused the text.');
  }
}
