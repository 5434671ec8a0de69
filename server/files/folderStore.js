import {randomUUID} from 'node:crypto';
import {mkdir, open, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {placeOf} from './layout.js';

/** The file store, in a folder. */
export function createFolderStore(root) {
  const folderOf = key => path.join(root, placeOf(key));

  return {
    async write(key, part, content) {
      await mkdir(folderOf(key), {recursive: true, mode: 0o700});
      const draft = path.join(folderOf(key), `${randomUUID()}.draft`);
      try {
        await writeFile(draft, content, {flush: true});
        await rename(draft, path.join(folderOf(key), part));
      } finally {
        await rm(draft, {force: true});
      }
    },
    async read(key, part) {
      const file = await open(path.join(folderOf(key), part));
      return file.createReadStream();
    },
    remove: key => rm(folderOf(key), {recursive: true, force: true}),
  };
}
