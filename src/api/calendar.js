export const resetFeed = client => client.post('/calendar/feed');
