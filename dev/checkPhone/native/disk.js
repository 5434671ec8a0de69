import {posix} from 'node:path';

const FOLDERS = {
  DocumentDirectoryPath: '/app/documents',
  CachesDirectoryPath: '/app/caches',
  TemporaryDirectoryPath: '/app/tmp',
};
const FOLDER = {type: 'folder', size: 0};

const pathOf = uri =>
  uri.startsWith('file://') ? decodeURIComponent(new URL(uri).pathname) : uri;

/** The phone's files, in memory, and react-native-fs's module over them. */
export function createDisk() {
  const entries = new Map(Object.values(FOLDERS).map(path => [path, FOLDER]));

  function entryAt(path) {
    if (!entries.has(path)) {
      throw Object.assign(new Error(`There is nothing at ${path}`), {
        code: 'ENOENT',
      });
    }
    return entries.get(path);
  }

  function place(path, bytes) {
    entries.set(path, {type: 'file', size: bytes.length, bytes});
  }

  function write(path, bytes) {
    // A phone makes no folder by itself.
    entryAt(posix.dirname(path));
    place(path, bytes);
  }

  function describe(path) {
    const {type, size} = entryAt(path);
    return {path, name: posix.basename(path), type, size, ctime: 0, mtime: 0};
  }

  function makeFolder(path) {
    if (!entries.has(path)) {
      entries.set(path, FOLDER);
      makeFolder(posix.dirname(path));
    }
  }

  const pathsIn = folder =>
    [...entries.keys()].filter(path => posix.dirname(path) === folder);

  function remove(path) {
    entryAt(path);
    pathsIn(path).forEach(remove);
    entries.delete(path);
  }

  return {
    write,
    read: uri => entryAt(pathOf(uri)).bytes,
    /** Adds a file that is outside the app's own folders. */
    offer: (uri, bytes) => place(pathOf(uri), bytes),
    modules: {
      ReactNativeFs: {
        getConstants: () => ({
          ...FOLDERS,
          FileTypeRegular: 'file',
          FileTypeDirectory: 'folder',
        }),
        exists: async path => entries.has(path),
        stat: async path => describe(path),
        readDir: async folder => pathsIn(folder).map(describe),
        mkdir: async path => makeFolder(path),
        unlink: async path => remove(path),
        copyFile: async (from, to) => write(to, entryAt(from).bytes),
        async moveFile(from, to) {
          write(to, entryAt(from).bytes);
          remove(from);
        },
      },
    },
  };
}
