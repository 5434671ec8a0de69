export const fetchCalendar = (client, params) =>
  client.get('/calendar', params);

export const fetchCalendarItems = (client, params) =>
  client.get('/calendar/items', params);

export const fetchOverdueCounts = (client, params) =>
  client.get('/calendar/overdue', params);

export const resetFeed = client => client.post('/calendar/feed');
