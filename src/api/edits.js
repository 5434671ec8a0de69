const CALLS = {
  create: ({kind}) => ({method: 'POST', url: `/${kind}s`}),
  change: ({kind, id}) => ({method: 'PATCH', url: `/${kind}s/${id}`}),
  changeMany: () => ({method: 'PATCH', url: '/documents'}),
  deleteMany: () => ({method: 'DELETE', url: '/documents'}),
  renew: ({id}) => ({method: 'POST', url: `/documents/${id}/renew`}),
  restore: ({kind, id}) => ({method: 'POST', url: `/${kind}s/${id}/restore`}),
  delete: ({kind, id}) => ({method: 'DELETE', url: `/${kind}s/${id}`}),
};

/** Sends a write to a document, expense or message. Safe to repeat. */
export const sendEdit = (client, edit) =>
  client.request({
    ...CALLS[edit.action](edit),
    data: edit.body,
    params: {scope: edit.scope},
    headers: {'Idempotency-Key': edit.key},
  });
