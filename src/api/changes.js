export const fetchChanges = (client, after) => client.get('/changes', {after});
