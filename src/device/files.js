import {
  copyFile,
  exists,
  moveFile,
  readDir,
  stat,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {v4 as uuid} from 'uuid';
import {fromUri, locate, makeRoomAt, removeIfThere, toFileUri} from './disk';
import {fetchToFile} from './fetchToFile';

async function keep(pickedFile, path) {
  const location = locate(path);
  await makeRoomAt(location);
  await copyFile(fromUri(pickedFile.uri), location);
  const {size} = await stat(location);
  return {size};
}

async function download({url, headers, path}) {
  // Received elsewhere first, so that half a file never passes for a whole one.
  const partial = locate(`exports/${uuid()}.part`);
  await makeRoomAt(partial);
  try {
    const {status, type} = await fetchToFile({url, headers, location: partial});
    if (status !== 200) {
      return {status, size: 0};
    }
    const location = locate(path);
    await makeRoomAt(location);
    await moveFile(partial, location);
    const {size} = await stat(location);
    return {status, type, size};
  } finally {
    await removeIfThere(partial);
  }
}

async function uriOf(path) {
  const location = locate(path);
  return (await exists(location)) ? toFileUri(location) : null;
}

async function formPart({path, name, type}) {
  const uri = await uriOf(path);
  if (!uri) {
    // React Native would call this a network error, which invites retries.
    throw Object.assign(new Error(`There is no file at ${path}`), {
      code: 'file_missing',
    });
  }
  return {uri, name, type};
}

const remove = path => removeIfThere(locate(path));

/** Exports are here, and so is all that the camera and the pickers have written. */
async function clearTemporary() {
  const entries = await readDir(TemporaryDirectoryPath);
  await Promise.allSettled(entries.map(entry => removeIfThere(entry.path)));
}

export const files = {keep, download, uriOf, formPart, remove, clearTemporary};
