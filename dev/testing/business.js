import {randomUUID} from 'node:crypto';
import {addToTeam, foundWorkspace} from '../people.js';

const NAMES = {
  owner: 'Olivia Hart',
  manager: 'Marcus Bell',
  member: 'Mina Okafor',
  viewer: 'Victor Reyes',
};

/** A workspace of its own with one company, and short ways to fill it. */
export async function startBusiness(server, workspaceFields) {
  const addressFor = role =>
    `${role}.${randomUUID().slice(0, 8)}@harbor.example`;
  const owner = await foundWorkspace(server, {
    email: addressFor('owner'),
    displayName: NAMES.owner,
    planId: 'business',
    name: 'Harbor Group',
    currency: 'USD',
    timeZone: 'UTC',
    ...workspaceFields,
  });
  const company = await owner.post('/companies', {name: 'Harbor Foods'});
  const {items: categories} = await owner.get('/categories');
  const filed = preset => ({
    companyId: company.id,
    categoryId: categories.find(each => each.preset === preset).id,
  });

  const documentWith = fields => ({
    ...filed('licence'),
    title: 'Trade licence',
    ...fields,
  });
  const expenseWith = fields => ({
    ...filed('rent'),
    title: 'Office rent',
    amount: '100.00',
    dueDate: '2025-03-10',
    ...fields,
  });

  return {
    id: owner.workspaceId,
    owner,
    company,
    categories,
    documentWith,
    expenseWith,
    addDocument: fields => owner.post('/documents', documentWith(fields)),
    addExpense: fields => owner.post('/expenses', expenseWith(fields)),
    addPerson: (role, displayName = NAMES[role]) =>
      addToTeam(server, owner, {email: addressFor(role), role, displayName}),
  };
}

/** One field of each item on a page of a list. */
export const valuesOf = ({items}, field) => items.map(item => item[field]);

export const titlesOf = page => valuesOf(page, 'title');
