const COLLECTIONS = {
  document: 'documents',
  expense: 'expenses',
  company: 'companies',
};

export const fetchHistory = (client, {kind, id}, page) =>
  client.get(`/${COLLECTIONS[kind]}/${id}/history`, page);

export const fetchActivity = (client, page) => client.get('/history', page);

export const fetchBin = (client, page) => client.get('/bin', page);

export const restoreFromBin = (client, {kind, id}) =>
  client.post(`/${COLLECTIONS[kind]}/${id}/restore`);

export const deleteForGood = (client, {id}) => client.delete(`/bin/${id}`);

export const downloadExport = (client, path) =>
  client.download({url: '/export', path});
