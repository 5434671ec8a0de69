import {fetchWholeList} from './client';

export const fetchWorkspaces = client => fetchWholeList(client, '/workspaces');

export const createWorkspace = (client, values) =>
  client.post('/workspaces', values);

export const changeWorkspace = (client, id, changes) =>
  client.patch(`/workspaces/${id}`, changes);

export const deleteWorkspace = (client, id, confirmName) =>
  client.delete(`/workspaces/${id}`, {confirmName});

export const fetchSelf = client => client.get('/me');

export const fetchPlan = client => client.get('/plan');

export const sendPurchase = (client, entitlement) =>
  client.post('/plan/purchases', entitlement);

export const fetchWorkspaceHolding = async (client, recordId) =>
  (await client.get('/workspaces', {holding: recordId})).items[0];
