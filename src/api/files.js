import {ApiError, fetchWholeList, withLanguage} from './client';

// On Android this limits the whole call. It lets 20 MB through at 35 KB a second.
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

// A download's body goes to disk, so its status is all that tells why it failed.
const CODES_BY_STATUS = {
  401: 'signed_out',
  404: 'not_found',
};

export function postFile(client, url, {part, name, onProgress}) {
  const data = new FormData();
  data.append('name', name);
  data.append('file', part);
  return client.request({
    method: 'POST',
    url,
    data,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({progress = 0}) => onProgress(progress),
  });
}

export async function downloadFile(device, {url, path, headers}) {
  const {status, type, size} = await device.files
    .download({
      url: device.serverUrl + url,
      path,
      headers: withLanguage(headers),
    })
    .catch(() => Promise.reject(new ApiError('offline')));
  if (status !== 200) {
    throw new ApiError(CODES_BY_STATUS[status] ?? 'unavailable');
  }
  if (type?.startsWith('text/html')) {
    // A Wi-Fi sign-in page has answered in the server's place.
    await device.files.remove(path);
    throw new ApiError('unavailable');
  }
  return {size};
}

export const fetchFileNames = (client, documentId) =>
  fetchWholeList(client, `/documents/${documentId}/files`);

// What can be downloaded: its address, and its name in the phone's cache.

export const originalOf = fileKey => ({
  url: `/files/${fileKey}`,
  name: fileKey,
});

export const thumbnailOf = fileKey => ({
  url: `/files/${fileKey}/thumbnail`,
  name: `${fileKey}.thumbnail.jpg`,
});

export const downloadScannedPage = (client, scanId, page, path) =>
  client.download({url: `/scans/${scanId}/pages/${page}`, path});

export const searchFiles = (client, q) => client.get('/search', {q});

export const startScan = (client, [fileKey, ...moreFileKeys], purpose) =>
  client.post('/scans', {fileKey, moreFileKeys, purpose});

export const fetchScan = (client, id) => client.get(`/scans/${id}`);
