import {copyFile} from '@dr.pogodin/react-native-fs';
import {v4 as uuid} from 'uuid';
import {locate, makeRoomAt, toFileUri} from './disk';

const MAX_NAME_BYTES = 255;

const countUtf8Bytes = text =>
  encodeURIComponent(text).replace(/%../g, '_').length;

function shortenToFit(name) {
  const extension = name.match(/\.\w{1,4}$/)?.[0] ?? '';
  const letters = [...name.slice(0, name.length - extension.length)];
  while (countUtf8Bytes(letters.join('') + extension) > MAX_NAME_BYTES) {
    letters.pop();
  }
  return letters.join('') + extension;
}

/**
 * Other apps see a file's name on disk, so they are handed a temporary copy
 * called `name`. Each has its own folder, since two may share a name.
 */
export async function makeNamedCopy({path, name}) {
  const copy = locate(
    `exports/${uuid()}/${shortenToFit(name.replaceAll('/', '-'))}`,
  );
  await makeRoomAt(copy);
  await copyFile(locate(path), copy);
  return toFileUri(copy);
}
