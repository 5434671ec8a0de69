import {fetchWholeList} from './client';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export function uploadFile(client, {part, name, onProgress}) {
  const data = new FormData();
  data.append('name', name);
  data.append('file', part);
  return client.request({
    method: 'POST',
    url: '/files',
    data,
    // Without this, axios on a phone labels the form as URL-encoded.
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({progress = 0}) => onProgress(progress),
  });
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

export const scannedPage = (scanId, page) => ({
  url: `/scans/${scanId}/pages/${page}`,
  name: `${scanId}.${page}.jpg`,
});

export const startScan = (client, fileKey) => client.post('/scans', {fileKey});

export const fetchScan = (client, id) => client.get(`/scans/${id}`);
