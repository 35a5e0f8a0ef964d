import {nativeError} from './Answers';

// Spaces in the paths show up any URI that is not encoded or decoded.
const homes = {ios: '/var/mobile/App Data', android: '/data/user/0/App Data'};

/**
 * The native side of react-native-fs over a Map from path to Buffer. Like it, this takes paths literally and
 * writes only into a folder that exists. `reads` lists what was read, and `full` fails every write.
 */
export function createDisk(os) {
  const home = homes[os];
  const constants = {
    CachesDirectoryPath: `${home}/Caches`,
    DocumentDirectoryPath: `${home}/Documents`,
    ...(os === 'ios' && {LibraryDirectoryPath: `${home}/Library`}),
    FileTypeDirectory: 'directory',
    FileTypeRegular: 'file',
  };
  const disk = {
    cache: constants.CachesDirectoryPath,
    files: new Map(),
    folders: new Set([constants.CachesDirectoryPath, constants.DocumentDirectoryPath]),
    leftOutOfBackup: [],
    locked: new Set(),
    reads: [],
    full: false,
    cached: () => [...disk.files.keys(), ...disk.folders].filter((path) => path.startsWith(`${disk.cache}/`)),
  };
  const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
  const exists = (path) => disk.files.has(path) || disk.folders.has(path);
  const need = (holds, code) => {
    if (!holds) {
      throw nativeError(code);
    }
  };
  const bytesAt = (path) => {
    need(disk.files.has(path), 'ENOENT');
    need(!disk.locked.has(path), 'EACCES');
    return disk.files.get(path);
  };

  disk.native = {
    getConstants: () => constants,
    exists: async (path) => exists(path),
    async mkdir(path, options) {
      need(!disk.full, 'ENOSPC');
      for (let folder = path; folder; folder = parentOf(folder)) {
        disk.folders.add(folder);
      }
      if (os === 'ios' && options.NSURLIsExcludedFromBackupKey) {
        disk.leftOutOfBackup.push(path);
      }
    },
    readDir: async (folder) =>
      [...disk.files.keys(), ...disk.folders]
        .filter((path) => parentOf(path) === folder)
        .map((path) => ({
          path,
          name: path.slice(folder.length + 1),
          type: disk.files.has(path) ? 'file' : 'directory',
        })),
    async readFile(path) {
      disk.reads.push(path);
      return bytesAt(path).toString('base64');
    },
    async stat(path) {
      need(!path.startsWith('content:'), 'ENOENT');
      return {size: bytesAt(path).length, type: 'file'};
    },
    async unlink(target) {
      need(exists(target), 'ENOENT');
      for (const paths of [disk.files, disk.folders]) {
        [...paths.keys()].filter((path) => `${path}/`.startsWith(`${target}/`)).forEach((path) => paths.delete(path));
      }
    },
    async writeFile(path, base64) {
      need(!disk.full, 'ENOSPC');
      need(disk.folders.has(parentOf(path)), 'ENOENT');
      disk.files.set(path, Buffer.from(base64, 'base64'));
    },
  };
  return disk;
}
