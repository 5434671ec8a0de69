export const fetchThreads = (client, params) => client.get('/threads', params);

export const fetchThread = (client, id) => client.get(`/threads/${id}`);

export const markThreadRead = (client, id, position) =>
  client.post(`/threads/${id}/read`, {position});

export const fetchMessages = (client, params) =>
  client.get('/messages', params);

export const fetchUnreadTotal = client => client.get('/messages/unread');
