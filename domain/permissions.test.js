import assert from 'node:assert/strict';
import {test} from 'node:test';
import {can, canSee} from './permissions.js';

const READING = ['seeAllItems', 'seeReports'];
const WRITING = ['editItems', 'writeChat'];
const LEADING = ['manageItems', 'manageDefaults', 'seeTeam', 'invite'];
const ACTIONS = [...READING, ...WRITING, ...LEADING, 'manageWorkspace'];

const actionsOf = member => ACTIONS.filter(action => can(member, action));

test('an Owner may do everything', () => {
  assert.deepEqual(actionsOf({role: 'owner'}), ACTIONS);
});

test('a Manager may do everything but manage the workspace', () => {
  assert.deepEqual(actionsOf({role: 'manager'}), [
    ...READING,
    ...WRITING,
    ...LEADING,
  ]);
});

test('a Member may only edit and chat', () => {
  assert.deepEqual(actionsOf({role: 'member'}), WRITING);
});

test('a Viewer may only read', () => {
  assert.deepEqual(actionsOf({role: 'viewer'}), READING);
});

test('a Manager who is over the limit may only read', () => {
  assert.deepEqual(actionsOf({role: 'manager', readOnly: true}), [
    ...READING,

    'seeTeam',
  ]);
});

test('a Member sees only what is assigned to them', () => {
  const sees = responsibleUid =>
    canSee({role: 'member', uid: 'mina'}, {responsibleUid});
  assert.deepEqual(['mina', 'marcus', null].map(sees), [true, false, false]);
});
