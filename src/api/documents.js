import {fetchWholeList} from './client';

export const fetchDocuments = (client, params) =>
  client.get('/documents', params);

export const fetchDocumentCounts = (client, filters) =>
  client.get('/documents/counts', filters);

export const fetchDocument = (client, id) => client.get(`/documents/${id}`);

export const fetchVersions = (client, id) =>
  fetchWholeList(client, `/documents/${id}/versions`);

export const fetchLinks = (client, id) =>
  fetchWholeList(client, `/documents/${id}/links`);

export const createLink = (client, id, days) =>
  client.post(`/documents/${id}/links`, {days});

export const revokeLink = (client, id) => client.delete(`/links/${id}`);

export const fetchDashboard = client => client.get('/dashboard');

export const undoRenewal = (client, id) =>
  client.post(`/documents/${id}/undo-renewal`);
