import pLimit from 'p-limit';
import {createStore} from 'zustand';
import {ApiError} from '../api/client';
import {fetchVersions} from '../api/documents';
import {originalOf, thumbnailOf} from '../api/files';
import {oldestBeyond} from './diskCache';
import {openScopedCache} from './scopedStorage';

export const MAX_DOWNLOADED_BYTES = 200 * 1024 * 1024;

/** Opened files, kept up to a size, and the documents pinned to this phone. */
export async function openDownloads(services) {
  const {device, person, client, records, closing} = services;
  const fileStorage = openScopedCache(services, 'downloads');
  const pinStorage = openScopedCache(services, 'pins');
  const kept = new Map(await fileStorage.readAll());
  const arriving = new Map();
  // The newest known version of each pinned document, by its lasting id.
  const pins = new Map(await pinStorage.readAll());
  const store = createStore(() => ({pinnedIds: [...pins.keys()]}));
  const serially = pLimit(1);

  const {byId} = records.store.getState();
  records.update({seen: [...pins.values()].filter(({id}) => !byId.has(id))});

  const pathOf = name => `downloads/${person.scope}/${name}`;

  async function makeRoom() {
    const pinnedKeys = [...pins.values()].flatMap(({fileKeys}) => fileKeys);
    const sizes = [...kept]
      .filter(([name]) => !pinnedKeys.some(key => name.startsWith(key)))
      .sort(([, one], [, other]) => one.usedAt - other.usedAt)
      .map(([name, {size}]) => [name, size]);
    for (const name of oldestBeyond(MAX_DOWNLOADED_BYTES, sizes)) {
      kept.delete(name);
      await device.files.remove(pathOf(name));
      await fileStorage.remove([name]);
    }
  }

  function markUsed(name, {size}) {
    kept.set(name, {size, usedAt: Date.now()});
    return fileStorage.write([[name, kept.get(name)]]);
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

  /** The path of a file on this phone, downloading it if it is not here. */
  function fetch(source) {
    if (!arriving.has(source.name)) {
      const forget = () => arriving.delete(source.name);
      arriving.set(source.name, obtain(source).finally(forget));
    }
    return arriving.get(source.name);
  }

  /** Gives the document's newest version, once its files are on this phone. */
  async function bringNewestVersion({id}) {
    const versions = await fetchVersions(client.cancelledBy(closing), id);
    const seen = versions.map(version => ({...version, kind: 'document'}));
    records.update({seen});
    const [newest] = seen;
    for (const key of newest.fileKeys) {
      await fetch(originalOf(key));
      // A file that has no thumbnail is shown as itself.
      await fetch(thumbnailOf(key)).catch(() => {});
    }
    return newest;
  }

  async function setPin(document) {
    pins.set(document.lastingId, document);
    store.setState({pinnedIds: [...pins.keys()]});
    await pinStorage.write([[document.lastingId, document]]);
  }

  async function unpin({lastingId}) {
    pins.delete(lastingId);
    store.setState({pinnedIds: [...pins.keys()]});
    await pinStorage.remove([lastingId]);
  }

  async function followRenewals() {
    for (const document of pins.values()) {
      try {
        const newest = await bringNewestVersion(document);
        if (pins.has(document.lastingId)) {
          await setPin(newest);
        }
      } catch (error) {
        // On any other failure the pin stays, and the next sync tries again.
        if (error.status === 404) {
          records.update({gone: [document.id]});
          await unpin(document);
        }
      }
    }
  }

  return {
    store,
    fetch,
    pin: async document => setPin(await bringNewestVersion(document)),
    unpin,
    followRenewals: () => serially(followRenewals),
    /** A file that this phone uploaded need not be downloaded again. */
    async adopt(uri, name) {
      await admit(name, await device.files.keep({uri}, pathOf(name)));
    },
  };
}
