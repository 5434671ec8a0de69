import {postFile} from './files';

// Each of these reads the whole sheet, which takes a while for a large one.
const TIMEOUT_MS = 90_000;

const slowly = (client, method, url, data) =>
  client.request({method, url, data, timeout: TIMEOUT_MS});

export const startImport = (client, file) => postFile(client, '/imports', file);

export const fetchImports = (client, page) => client.get('/imports', page);

export const fetchImport = (client, id) => client.get(`/imports/${id}`);

export const fetchImportRows = (client, id, params) =>
  client.get(`/imports/${id}/rows`, params);

export const changeImport = (client, id, changes) =>
  slowly(client, 'PATCH', `/imports/${id}`, changes);

export const correctImportRow = (client, id, key, correction) =>
  slowly(client, 'PATCH', `/imports/${id}/rows/${key}`, correction);

export const commitImport = (client, id) =>
  client.post(`/imports/${id}/commit`);

export const undoImport = (client, id) =>
  slowly(client, 'DELETE', `/imports/${id}`);

export const downloadLeftOut = (client, id, path) =>
  client.download({url: `/imports/${id}/left-out`, path});
