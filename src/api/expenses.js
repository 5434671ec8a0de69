export const fetchExpenses = (client, params) =>
  client.get('/expenses', params);

export const fetchExpenseTotals = (client, filters) =>
  client.get('/expenses/totals', filters);

export const fetchExpense = (client, id) => client.get(`/expenses/${id}`);
