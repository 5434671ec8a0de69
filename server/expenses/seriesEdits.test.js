import assert from 'node:assert/strict';
import {test} from 'node:test';
import problems from '@foredue/domain/locales/en';
import {uniq} from 'es-toolkit';
import {startBusiness} from '../../dev/testing/business.js';
import {onwards, withFourRents} from '../../dev/testing/fourRents.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

test('an edit to all future ones leaves earlier and paid ones alone', async () => {
  const {owner, column, april, may} = await withFourRents(server);
  await owner.patch(may, {status: 'paid'});

  await owner.patch(onwards(april), {amount: '120'});

  assert.deepEqual(await column('amount'), [
    '100.00',
    '120.00',
    '100.00',
    '120.00',
  ]);
});

test('an edit to all future ones keeps their other differences', async () => {
  const {owner, april, may} = await withFourRents(server);
  await owner.patch(may, {title: 'Rent and repairs'});

  await owner.patch(onwards(april), {amount: '120'});

  assert.equal((await owner.get(may)).title, 'Rent and repairs');
});

test('a value that this one already has is still carried to future ones', async () => {
  const {owner, may, june} = await withFourRents(server);
  await owner.patch(may, {amount: '120'});

  await owner.patch(onwards(may), {amount: '120'});

  assert.equal((await owner.get(june)).amount, '120.00');
});

test('paying one never pays the future ones', async () => {
  const {owner, may, june} = await withFourRents(server);

  await owner.patch(onwards(may), {status: 'paid'});

  assert.equal((await owner.get(june)).status, 'unpaid');
});

test('future ones count from a moved due date', async () => {
  const {owner, days, march} = await withFourRents(server);

  await owner.patch(onwards(march), {dueDate: '2025-03-31'});

  assert.deepEqual(await days(), ['03-31', '04-30', '05-31', '06-30']);
});

test('future ones cannot all be moved past the end of the series', async () => {
  const {owner, april} = await withFourRents(server);

  await assert.rejects(owner.patch(onwards(april), {dueDate: '2026-04-10'}), {
    fields: {recurrenceEnd: problems.endBeforeDue},
  });
});

test('future ones that move to another company leave their old branch', async () => {
  const {owner, company, april, may} = await withFourRents(server);
  const dock = await owner.post('/branches', {
    companyId: company.id,
    name: 'Dock',
  });
  const other = await owner.post('/companies', {name: 'Northline'});
  await owner.patch(may, {branchId: dock.id});

  await owner.patch(onwards(april), {companyId: other.id});

  const {companyId, branchId} = await owner.get(may);
  assert.deepEqual([companyId, branchId], [other.id, null]);
});

test('an earlier end removes the unpaid ones after it', async () => {
  const {owner, days, march, june} = await withFourRents(server);
  await owner.patch(june, {status: 'paid'});

  await owner.patch(onwards(march), {recurrenceEnd: '2025-04-10'});

  assert.deepEqual(await days(), ['03-10', '04-10', '06-10']);
});

test('an end moved out again fills the gaps around what was paid', async () => {
  const {owner, days, march, may} = await withFourRents(server);
  await owner.patch(may, {status: 'paid'});
  await owner.patch(onwards(march), {recurrenceEnd: '2025-03-31'});

  await owner.patch(onwards(march), {recurrenceEnd: '2025-07-31'});

  assert.deepEqual(await days(), ['03-10', '04-10', '05-10', '06-10', '07-10']);
});

test('deleting all future ones keeps those that are paid', async () => {
  const {owner, days, april, may} = await withFourRents(server);
  await owner.patch(may, {status: 'paid'});

  await owner.delete(onwards(april));

  assert.deepEqual(await days(), ['03-10', '05-10']);
});

test('a series that was cut short carries on after the ones that were deleted', async () => {
  const {owner, days, march, april} = await withFourRents(server);
  await owner.delete(onwards(april));

  await owner.patch(onwards(march), {recurrenceEnd: '2025-07-31'});

  assert.deepEqual(await days(), ['03-10', '07-10']);
});

test('an end set on a later paid one brings back none that were deleted', async () => {
  const {owner, days, april, june} = await withFourRents(server);
  await owner.patch(june, {status: 'paid'});
  await owner.delete(onwards(april));

  await owner.patch(onwards(june), {recurrenceEnd: '2025-06-20'});

  assert.deepEqual(await days(), ['03-10', '06-10']);
});

for (const month of ['march', 'april']) {
  test(`a series stopped in April and resumed through ${month} is one series again`, async () => {
    const rents = await withFourRents(server);
    await rents.owner.patch(onwards(rents.april), {recurrence: 'none'});

    await rents.owner.patch(onwards(rents[month]), {
      recurrence: 'monthly',
      recurrenceEnd: '2025-05-31',
    });

    assert.deepEqual(await rents.days(), ['03-10', '04-10', '05-10']);
    assert.equal(uniq(await rents.column('seriesId')).length, 1);
  });
}

test('an edit to all future ones from a paid one leaves that one alone', async () => {
  const {owner, column, may} = await withFourRents(server);
  await owner.patch(may, {status: 'paid'});

  await owner.patch(onwards(may), {amount: '120'});

  assert.deepEqual((await column('amount')).slice(2), ['100.00', '120.00']);
});

test('deleting all future ones from a paid one keeps that one', async () => {
  const {owner, days, april} = await withFourRents(server);
  await owner.patch(april, {status: 'paid'});

  await owner.delete(onwards(april));

  assert.deepEqual(await days(), ['03-10', '04-10']);
});

test('another rhythm does not relabel the months before it', async () => {
  const {owner, column, april} = await withFourRents(server);

  await owner.patch(onwards(april), {recurrence: 'quarterly'});

  assert.deepEqual(await column('recurrence'), ['monthly', 'quarterly']);
});

test('an earlier due date does not bring back deleted future ones', async () => {
  const {owner, days, march, may} = await withFourRents(server);
  await owner.delete(onwards(may));

  await owner.patch(onwards(march), {dueDate: '2025-03-05'});

  assert.deepEqual(await days(), ['03-05', '04-05']);
});

test('another rhythm replaces the future ones', async () => {
  const {owner, days, march} = await withFourRents(server);

  await owner.patch(onwards(march), {recurrence: 'quarterly'});

  assert.deepEqual(await days(), ['03-10', '06-10']);
});

test('another rhythm does not ask again for a month that is paid', async () => {
  const {owner, column, march, june} = await withFourRents(server);
  await owner.patch(june, {status: 'paid'});

  await owner.patch(onwards(march), {recurrence: 'quarterly'});

  assert.deepEqual(await column('status'), ['unpaid', 'paid']);
});

test('a month that is paid is remembered through a second change of rhythm', async () => {
  const {owner, days, march, may} = await withFourRents(server);
  await owner.patch(may, {status: 'paid'});
  await owner.patch(onwards(march), {recurrence: 'quarterly'});

  await owner.patch(onwards(march), {recurrence: 'monthly'});

  assert.deepEqual(await days(), ['03-10', '04-10', '05-10', '06-10']);
});

test('an expense that stops recurring is the last of its series', async () => {
  const {owner, days, april} = await withFourRents(server);

  await owner.patch(onwards(april), {recurrence: 'none'});

  assert.deepEqual(await days(), ['03-10', '04-10']);
});

test('a single expense can be made to recur', async () => {
  const {owner, addExpense} = await startBusiness(server);
  const {id} = await addExpense();

  await owner.patch(`/expenses/${id}`, {recurrence: 'quarterly'});

  assert.equal((await owner.list('/expenses')).length, 4);
});

test('the rhythm cannot be changed for one instance alone', async () => {
  const {owner, april} = await withFourRents(server);

  await assert.rejects(owner.patch(april, {recurrence: 'yearly'}), {
    fields: {recurrence: problems.seriesOnly},
  });
});

test('a member may edit all future ones of a series that is theirs', async () => {
  const {owner, addPerson, may, june} = await withFourRents(server);
  const member = await addPerson('member');
  await owner.patch(onwards(may), {responsibleUid: member.uid});

  await member.patch(onwards(may), {amount: '120'});

  assert.equal((await owner.get(june)).amount, '120.00');
});

test('a member who has one instance cannot edit the rest, made or not', async () => {
  const {owner, addPerson, april, june} = await withFourRents(server);
  const member = await addPerson('member');

  for (const instance of [april, june]) {
    await owner.patch(instance, {responsibleUid: member.uid});

    await assert.rejects(member.patch(onwards(instance), {amount: '1'}), {
      status: 403,
    });
  }
});

test('a member cannot delete expenses by moving the end', async () => {
  const {owner, addPerson, march} = await withFourRents(server);
  const member = await addPerson('member');
  await owner.patch(onwards(march), {responsibleUid: member.uid});

  await assert.rejects(
    member.patch(onwards(march), {recurrenceEnd: '2025-03-31'}),
    {status: 403},
  );
});

test('a last instance that was put off past the end survives later edits', async () => {
  const {owner, days, march, june} = await withFourRents(server);
  await owner.patch(june, {dueDate: '2025-07-02'});

  await owner.patch(onwards(march), {title: 'Rent'});

  assert.deepEqual(await days(), ['03-10', '04-10', '05-10', '07-02']);
});

test('an end spares an instance due by then, whatever day later ones moved to', async () => {
  const {owner, days, march, june} = await withFourRents(server);
  await owner.patch(onwards(june), {dueDate: '2025-06-25'});

  await owner.patch(onwards(march), {recurrenceEnd: '2025-05-10'});

  assert.deepEqual(await days(), ['03-10', '04-10', '05-10']);
});

test('an instance that fits another rhythm keeps its own edits', async () => {
  const {owner, march, june} = await withFourRents(server);
  await owner.patch(june, {amount: '140'});

  await owner.patch(onwards(march), {recurrence: 'quarterly'});

  assert.equal((await owner.get(june)).amount, '140.00');
});

test('a deleted instance stays deleted when the end moves in and out again', async () => {
  const {owner, days, march, may} = await withFourRents(server);
  await owner.delete(may);

  await owner.patch(onwards(march), {recurrenceEnd: '2025-04-30'});
  await owner.patch(onwards(march), {recurrenceEnd: '2025-06-30'});

  assert.deepEqual(await days(), ['03-10', '04-10', '06-10']);
});

test('the instances that fit another rhythm show it', async () => {
  const {owner, column, march} = await withFourRents(server);

  await owner.patch(onwards(march), {recurrence: 'quarterly'});

  assert.deepEqual(await column('recurrence'), ['quarterly', 'quarterly']);
});

test('a stopped series resumes from the month to which its last one was moved', async () => {
  const {owner, days, april} = await withFourRents(server);
  await owner.patch(onwards(april), {recurrence: 'none'});
  await owner.patch(april, {dueDate: '2025-05-02'});

  await owner.patch(april, {
    recurrence: 'monthly',
    recurrenceEnd: '2025-06-30',
  });

  assert.deepEqual(await days(), ['03-10', '05-02', '06-02']);
});
