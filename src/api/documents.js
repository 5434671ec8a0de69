import {fetchWholeList} from './client';

export const fetchLinks = (client, id) =>
  fetchWholeList(client, `/documents/${id}/links`);

export const createLink = (client, id, days) =>
  client.post(`/documents/${id}/links`, {days});

export const revokeLink = (client, id) => client.delete(`/links/${id}`);

export const undoRenewal = (client, id) =>
  client.post(`/documents/${id}/undo-renewal`);
