export const fetchReminders = (client, documentId) =>
  client.get(`/documents/${documentId}/reminders`);

export const fetchAttention = (client, params) =>
  client.get('/reminders/attention', params);

export const sendTestReminder = client => client.post('/reminders/test');

export const fetchNotifications = (client, params) =>
  client.get('/notifications', params);

export const markRead = (client, id) =>
  client.patch(`/notifications/${id}`, {read: true});

export const markAllRead = client => client.post('/notifications/read');
