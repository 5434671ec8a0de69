import {orderBy, sumBy} from 'es-toolkit';
import {ApiError} from '../api/client';
import {oldestBeyond} from './diskCache';
import {openScopedCache} from './scopedStorage';

const MEGABYTE = 1024 * 1024;

/** The key, among the kept values, of how many megabytes the files may take. */
export const ROOM_FOR_FILES = 'room for files';
export const USUAL_ROOM_MB = 500;

const fileKeyIn = name => name.split('.', 2).join('.');

/** The server's files that are on this phone, up to a size. */
export async function openDownloads(services) {
  const {device, person, client, closing} = services;
  const room = () =>
    (services.kept.get(ROOM_FOR_FILES) ?? USUAL_ROOM_MB) * MEGABYTE;
  const storage = openScopedCache(services, 'downloads');
  const kept = new Map(await storage.readAll());
  const arriving = new Map();
  let heldKeys = [];
  let ranks = new Map();

  const pathOf = name => `downloads/${person.scope}/${name}`;

  async function remove(names) {
    for (const name of names) {
      kept.delete(name);
      await device.files.remove(pathOf(name));
      await storage.remove([name]);
    }
  }

  /** The least wanted go first, and of those the one that was opened longest ago. */
  function makeRoom(newcomer) {
    const going = [...kept].filter(
      ([name]) => !heldKeys.includes(fileKeyIn(name)),
    );
    const sizes = orderBy(
      going,
      [
        ([name]) => name === newcomer,
        ([name]) => ranks.get(fileKeyIn(name)) ?? ranks.size,
        ([, file]) => file.usedAt,
      ],
      ['asc', 'desc', 'asc'],
    ).map(([name, {size}]) => [name, size]);
    return remove(oldestBeyond(room(), sizes));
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
    await makeRoom(name);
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

    /** The `held` files never make room, and the `wanted` ones do so last to first. */
    prefer({held, wanted}) {
      heldKeys = held;
      ranks = new Map(wanted.map((key, rank) => [key, rank]));
      return makeRoom();
    },

    room,
    sizeOf: ({name}) => kept.get(name)?.size ?? 0,
    usedMegabytes: () =>
      Math.ceil(sumBy([...kept.values()], ({size}) => size) / MEGABYTE),

    removeAllBut: fileKeys =>
      remove([...kept.keys()].filter(name => !fileKeys.has(fileKeyIn(name)))),

    /** A file that this phone uploaded need not be downloaded again. */
    async adopt(uri, name) {
      await admit(name, await device.files.keep({uri}, pathOf(name)));
    },
  };
}
