import {fetchWholeList} from './client';

export const invite = (client, values) => client.post('/members', values);

export const changeMember = (client, uid, changes) =>
  client.patch(`/members/${uid}`, changes);

export const removeMember = (client, uid, successorUid) =>
  client.delete(`/members/${uid}`, {successorUid});

export const fetchResponsibilities = (client, uid) =>
  client.get(`/members/${uid}/responsibilities`);

export const fetchInvitations = client =>
  fetchWholeList(client, '/invitations');

export const acceptInvitation = (client, id) =>
  client.post(`/invitations/${id}/accept`);

export const deleteAccount = client => client.delete('/account');

export const declineInvitation = (client, id) =>
  client.post(`/invitations/${id}/decline`);

export const signOutEverywhere = client =>
  client.post('/auth/sign-out-everywhere');
