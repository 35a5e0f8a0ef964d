import {readFile} from '@dr.pogodin/react-native-fs';

/** The path of a `file://` URI. The picker percent-encodes its URIs and the file library does not decode them. */
export const pathOf = (uri) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** The `file://` URI of a path. */
export const uriOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** A file's bytes, untouched: the library's "ascii" is one character a byte, while its "utf8" hides bad bytes. */
export async function readBytes(path) {
  const characters = await readFile(path, 'ascii');
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = characters.charCodeAt(index);
  }
  return bytes;
}
