import {fetchWholeList} from './client';

export const fetchPapers = client => fetchWholeList(client, '/papers');

export const fetchPaperCount = async client =>
  (await client.get('/papers', {limit: 1})).total;

export const readPaperNow = (client, id) => client.post(`/papers/${id}/read`);

export const deletePaper = (client, id) => client.delete(`/papers/${id}`);

export const fetchForwarding = client => client.get('/forwarding');

export const resetForwarding = client => client.post('/forwarding');
