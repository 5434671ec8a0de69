import {fetchWholeList} from './client';

const saveIn = url => (client, id, values) =>
  id ? client.patch(`${url}/${id}`, values) : client.post(url, values);

export const saveCompany = saveIn('/companies');
export const saveBranch = saveIn('/branches');
export const saveCategory = saveIn('/categories');

export const deleteCompany = (client, id, confirmName) =>
  client.delete(`/companies/${id}`, {confirmName});

export const deleteBranch = (client, id) => client.delete(`/branches/${id}`);

export const deleteCategory = (client, id) =>
  client.delete(`/categories/${id}`);

export const fetchCompanyMembers = (client, id) =>
  fetchWholeList(client, `/companies/${id}/members`);
