import {createStore} from 'zustand';
import {fetchVersions} from '../api/documents';
import {originalOf, thumbnailOf} from '../api/files';
import {oldestBeyond} from './diskCache';
import {openShelf} from './shelf';

export const MOST_DOWNLOADED_BYTES = 200 * 1024 * 1024;

/** Opened files, kept up to a size, and the documents pinned to this phone. */
export async function openDownloads({device, person, client, records}) {
  const {cache} = device.storage;
  const fileShelf = openShelf(cache, person.scope, 'downloads');
  const pinShelf = openShelf(cache, person.scope, 'pins');
  const kept = new Map(await fileShelf.readAll());
  const arriving = new Map();
  // The newest known version of each pinned document, by its lasting id.
  const pins = new Map(await pinShelf.readAll());
  const store = createStore(() => ({pinnedIds: [...pins.keys()]}));
  const {byId} = records.store.getState();
  records.update({seen: [...pins.values()].filter(({id}) => !byId.has(id))});

  const pathOf = name => `downloads/${person.scope}/${name}`;

  async function makeRoom() {
    const pinnedKeys = [...pins.values()].flatMap(({fileKeys}) => fileKeys);
    const sizes = [...kept]
      .filter(([name]) => !pinnedKeys.some(key => name.startsWith(key)))
      .sort(([, one], [, other]) => one.usedAt - other.usedAt)
      .map(([name, {size}]) => [name, size]);
    for (const name of oldestBeyond(MOST_DOWNLOADED_BYTES, sizes)) {
      kept.delete(name);
      await device.files.remove(pathOf(name));
      await fileShelf.remove([name]);
    }
  }

  async function markUsed(name, {size}) {
    kept.set(name, {size, usedAt: Date.now()});
    await fileShelf.write([[name, kept.get(name)]]);
    await makeRoom();
  }

  async function obtain({url, name}) {
    const path = pathOf(name);
    const isHere = kept.has(name) && (await device.files.uriOf(path));
    await markUsed(
      name,
      isHere ? kept.get(name) : await client.download({url, path}),
    );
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

  async function pin(document) {
    for (const key of document.fileKeys) {
      await fetch(originalOf(key));
      // A file that has no thumbnail is shown as itself.
      await fetch(thumbnailOf(key)).catch(() => {});
    }
    pins.set(document.lastingId, document);
    await pinShelf.write([[document.lastingId, document]]);
    store.setState({pinnedIds: [...pins.keys()]});
  }

  async function unpin({lastingId}) {
    pins.delete(lastingId);
    await pinShelf.remove([lastingId]);
    store.setState({pinnedIds: [...pins.keys()]});
  }

  async function pinNewestVersion({id}) {
    const [newest] = await fetchVersions(client, id);
    const document = {...newest, kind: 'document'};
    if (!records.store.getState().byId.has(document.id)) {
      records.update({seen: [document]});
    }
    await pin(document);
  }

  return {
    store,
    fetch,
    pin: pinNewestVersion,
    unpin,
    /** A file that this phone uploaded need not be downloaded again. */
    async adopt(uri, name) {
      await markUsed(name, await device.files.keep({uri}, pathOf(name)));
    },
    async followRenewals() {
      for (const document of [...pins.values()]) {
        // On any other failure the pin stays, and the next sync tries again.
        await pinNewestVersion(document).catch(
          error => error.status === 404 && unpin(document),
        );
      }
    },
  };
}
