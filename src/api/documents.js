import {fetchWholeList} from './client';

/** A document's links, or with no `id` the workspace's. */
export const fetchLinks = (client, id) =>
  fetchWholeList(client, id ? `/documents/${id}/links` : '/links');

export const createLink = (client, values) => client.post('/links', values);

export const revokeLink = (client, id) => client.delete(`/links/${id}`);

export const undoRenewal = (client, id) =>
  client.post(`/documents/${id}/undo-renewal`);
