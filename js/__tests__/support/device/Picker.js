import {randomUUID} from 'node:crypto';
import {nativeError} from './Answers';

const uriOf = (path) => `file://${encodeURI(path)}`;
const pathOf = (uri) => decodeURI(uri.slice('file://'.length));

/**
 * The native side of the document picker. `choose({name, content, size})` sets what the next pick returns, `size`
 * being what the provider claims; without it the user cancels. `originals` lists the user's files on the disk.
 */
export function createPicker(os, disk) {
  let choice;
  const picker = {
    copyCount: 0,
    copyError: null,
    originals: [],
    choose({name = 'record.json', content, size = Buffer.byteLength(content)}) {
      choice = {name, bytes: Buffer.from(content), size};
    },
  };

  function openOnIos({name, bytes}, {mode}) {
    // "import" hands over a copy that the system has made already; "open" unlocks the original.
    const path = `/private/${mode === 'import' ? 'tmp/Inbox' : 'Mobile Documents'}/${name ?? 'unnamed'}`;
    picker.copyCount += mode === 'import' ? 1 : 0;
    disk.files.set(path, bytes);
    disk.locked.delete(path);
    picker.originals.push(path);
    return uriOf(path);
  }

  function openOnAndroid({name, bytes}, {type}) {
    if (!type.includes('*/*')) {
      // The file is labelled application/octet-stream, so any filter greys it out.
      throw nativeError('OPERATION_CANCELED');
    }
    const uri = `content://documents/${encodeURIComponent(`primary:Download/${name}`)}`;
    disk.files.set(uri, bytes);
    picker.originals.push(uri);
    return uri;
  }

  picker.native = {
    async pick(options) {
      const chosen = choice;
      choice = undefined;
      if (!chosen) {
        throw nativeError('OPERATION_CANCELED');
      }
      const uri = (os === 'ios' ? openOnIos : openOnAndroid)(chosen, options);
      return [{uri, name: chosen.name, size: chosen.size, type: 'application/octet-stream'}];
    },
    // Resolves on failure too, leaving its folder behind. On iOS it moves the file.
    async keepLocalCopy({files: [{uri, fileName}]}) {
      const source = os === 'ios' ? pathOf(uri) : uri;
      const folder = `${disk.cache}/${randomUUID()}`;
      const bytes = disk.files.get(source);
      disk.folders.add(folder);
      picker.copyCount++;
      if (picker.copyError || (os === 'android' && bytes.length === 0)) {
        const copyError = picker.copyError ?? 'No data was copied to the destination file';
        return [{status: 'error', sourceUri: uri, copyError}];
      }
      disk.files.set(`${folder}/${fileName}`, bytes);
      if (os === 'ios') {
        disk.files.delete(source);
      }
      return [{status: 'success', sourceUri: uri, localUri: uriOf(`${folder}/${fileName}`)}];
    },
    async releaseSecureAccess(uris) {
      uris.forEach((uri) => disk.locked.add(pathOf(uri)));
    },
  };
  return picker;
}
