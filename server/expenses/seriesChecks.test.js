import problems from '@foredue/domain/locales/en';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setPlan} from '../../dev/people.js';
import {onwards, withFourRents} from '../../dev/testing/fourRents.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

test('a later due day that would drop the last payment is refused', async () => {
  const {owner, march} = await withFourRents(server);
  await owner.patch(onwards(march), {recurrenceEnd: '2025-06-10'});

  await assert.rejects(owner.patch(onwards(march), {dueDate: '2025-03-15'}), {
    fields: {recurrenceEnd: problems.endDropsLast},
  });
});

test('future ones cannot be moved onto a month that is paid', async () => {
  const {owner, march, may} = await withFourRents(server);
  await owner.patch(may, {status: 'paid'});

  await assert.rejects(
    owner.patch(onwards(march), {dueDate: '2025-04-10', recurrenceEnd: null}),
    {fields: {dueDate: problems.laterOnePaid}},
  );
});

test('a member cannot add expenses by moving a whole series back', async () => {
  const {owner, addPerson, march} = await withFourRents(server);
  const member = await addPerson('member');
  await owner.patch(onwards(march), {responsibleUid: member.uid});

  await assert.rejects(member.patch(onwards(march), {dueDate: '2015-03-10'}), {
    code: 'forbidden',
  });
});

test('future ones under a read-only company cannot be changed through an earlier one', async () => {
  const {id, owner, march, may} = await withFourRents(server);
  const other = await owner.post('/companies', {name: 'Northline'});
  await owner.patch(onwards(may), {companyId: other.id});
  await setPlan(server, id, 'free');

  await assert.rejects(owner.patch(onwards(march), {amount: '1'}), {
    code: 'read_only',
  });
});

test('future ones cannot be moved into a month that the series already has', async () => {
  const {owner, april} = await withFourRents(server);

  await assert.rejects(owner.patch(onwards(april), {dueDate: '2025-03-28'}), {
    fields: {dueDate: problems.monthTaken},
  });
});
