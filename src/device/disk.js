import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Turns a path that the app stores into today's absolute location. */
export function locate(path) {
  const isTemporary = path.split('/')[0] === 'exports';
  const root = isTemporary ? TemporaryDirectoryPath : DocumentDirectoryPath;
  return `${root.replace(/\/$/, '')}/${path}`;
}

export const toFileUri = location =>
  `file://${location.split('/').map(encodeURIComponent).join('/')}`;

/** react-native-fs reads content:// URIs, but doesn't decode file:// ones. */
export const fromUri = uri =>
  uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;

export async function removeIfThere(location) {
  if (await exists(location)) {
    await unlink(location);
  }
}

/** Makes the folder, and clears the place: iOS won't write over a file. */
export async function makeRoomAt(location) {
  const folder = location.slice(0, location.lastIndexOf('/'));
  await mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
  await removeIfThere(location);
}
