// The Cache API plays the phone's disk, so that files outlive a reload.
const openDisk = () => caches.open('files');
const addressOf = path => new URL(`/disk/${path}`, location.origin).href;

const objectUrls = new Map();

async function write(path, blob) {
  const disk = await openDisk();
  await disk.put(addressOf(path), new Response(blob));
  objectUrls.delete(addressOf(path));
}

async function read(path) {
  const disk = await openDisk();
  const response = await disk.match(addressOf(path));
  return response ? response.blob() : null;
}

export const files = {
  async keep(pickedFile, path) {
    const response = await fetch(pickedFile.uri);
    const blob = await response.blob();
    await write(path, blob);
    return {size: blob.size};
  },

  async download({url, headers, path}) {
    const response = await fetch(url, {headers, cache: 'no-store'});
    if (response.status !== 200) {
      return {status: response.status, size: 0};
    }
    const blob = await response.blob();
    await write(path, blob);
    return {status: 200, type: blob.type, size: blob.size};
  },

  async uriOf(path) {
    const blob = await read(path);
    if (!blob) {
      return null;
    }
    const address = addressOf(path);
    if (!objectUrls.has(address)) {
      objectUrls.set(address, URL.createObjectURL(blob));
    }
    return objectUrls.get(address);
  },

  async formPart({path, name, type}) {
    const blob = await read(path);
    if (!blob) {
      throw Object.assign(new Error(`There is no file at ${path}`), {
        code: 'file_missing',
      });
    }
    return new File([blob], name, {type});
  },

  clearTemporary: () => files.remove('exports'),

  async remove(path) {
    const disk = await openDisk();
    const target = addressOf(path).replace(/\/$/, '');
    for (const {url} of await disk.keys()) {
      if (url === target || url.startsWith(`${target}/`)) {
        await disk.delete(url);
        objectUrls.delete(url);
      }
    }
  },
};
