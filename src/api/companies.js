const writesTo = url => ({
  create: (client, values) => client.post(url, values),
  change: (client, id, changes) => client.patch(`${url}/${id}`, changes),
});

export const companyCalls = writesTo('/companies');
export const branchCalls = writesTo('/branches');
export const categoryCalls = writesTo('/categories');

export const deleteCompany = (client, id, confirmName) =>
  client.delete(`/companies/${id}`, {confirmName});

export const deleteBranch = (client, id) => client.delete(`/branches/${id}`);

export const deleteCategory = (client, id) =>
  client.delete(`/categories/${id}`);
