import {startBusiness, valuesOf} from './business.js';

/** Rent on the 10th of March, April, May and June. */
export async function withFourRents(server) {
  const business = await startBusiness(server);
  const {owner, addExpense} = business;
  await addExpense({recurrence: 'monthly', recurrenceEnd: '2025-06-30'});
  const column = async field => valuesOf(await owner.get('/expenses'), field);
  const days = async () => (await column('dueDate')).map(day => day.slice(5));
  const [march, april, may, june] = (await column('id')).map(
    id => `/expenses/${id}`,
  );
  return {...business, column, days, march, april, may, june};
}

export const onwards = path => `${path}?scope=future`;
