import {ApiError} from '../api/client';
import {oldestBeyond} from './diskCache';
import {openScopedCache} from './scopedStorage';

export const MAX_DOWNLOADED_BYTES = 200 * 1024 * 1024;

const fileKeyIn = name => name.split('.', 2).join('.');

/** The server's files that are on this phone, up to a size. */
export async function openDownloads(services) {
  const {device, person, client, closing} = services;
  const storage = openScopedCache(services, 'downloads');
  const kept = new Map(await storage.readAll());
  const arriving = new Map();
  let heldKeys = [];

  const pathOf = name => `downloads/${person.scope}/${name}`;

  async function remove(names) {
    for (const name of names) {
      kept.delete(name);
      await device.files.remove(pathOf(name));
      await storage.remove([name]);
    }
  }

  function makeRoom() {
    const sizes = [...kept]
      .filter(([name]) => !heldKeys.includes(fileKeyIn(name)))
      .sort(([, one], [, other]) => one.usedAt - other.usedAt)
      .map(([name, {size}]) => [name, size]);
    return remove(oldestBeyond(MAX_DOWNLOADED_BYTES, sizes));
  }

  function markUsed(name, {size}) {
    kept.set(name, {size, usedAt: Date.now()});
    return storage.write([[name, kept.get(name)]]);
  }

  async function admit(name, file) {
    if (closing.aborted) {
      // It has arrived after a sign-out, which has already cleared the others.
      await device.files.remove(pathOf(name));
      throw new ApiError('signed_out');
    }
    await markUsed(name, file);
    await makeRoom();
  }

  async function obtain({url, name}) {
    const path = pathOf(name);
    const file = kept.get(name);
    if (file && (await device.files.uriOf(path))) {
      markUsed(name, file);
    } else {
      await admit(name, await client.download({url, path}));
    }
    return path;
  }

  return {
    /** The path of a file on this phone, downloading it if it is not here. */
    fetch(source) {
      if (!arriving.has(source.name)) {
        const forget = () => arriving.delete(source.name);
        arriving.set(source.name, obtain(source).finally(forget));
      }
      return arriving.get(source.name);
    },

    /** These files, and no others, never make room. */
    hold(fileKeys) {
      heldKeys = fileKeys;
    },

    removeAllBut: fileKeys =>
      remove([...kept.keys()].filter(name => !fileKeys.has(fileKeyIn(name)))),

    /** A file that this phone uploaded need not be downloaded again. */
    async adopt(uri, name) {
      await admit(name, await device.files.keep({uri}, pathOf(name)));
    },
  };
}
