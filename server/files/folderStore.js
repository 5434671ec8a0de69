import {createWriteStream} from 'node:fs';
import {mkdir, open, rm} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

/**
 * The file store. A key has parts: 'original', which is never changed, and
 * the pictures made from it.
 */
export function createFolderStore(root) {
  const folderOf = key => path.join(root, key.slice(0, 2), key);

  return {
    /** `content` is a stream or a list of buffers. It is on disk afterwards. */
    async write(key, part, content) {
      await mkdir(folderOf(key), {recursive: true, mode: 0o700});
      const target = path.join(folderOf(key), part);
      await pipeline(content, createWriteStream(target, {flush: true}));
    },
    async read(key, part) {
      const file = await open(path.join(folderOf(key), part));
      return file.createReadStream();
    },
    remove: key => rm(folderOf(key), {recursive: true, force: true}),
  };
}
