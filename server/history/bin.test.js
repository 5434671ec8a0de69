import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eq} from 'drizzle-orm';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startBusiness, titlesOf} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {onwards, withFourRents} from '../../dev/testing/fourRents.js';
import {reminderSubjectsTo} from '../../dev/testing/reminders.js';
import {binnedRows, changeLog} from './tables.js';

const server = await startEmptiedServer();

async function startWithBinnedLicence(prepare) {
  const business = await startWithAssignedLicence(server);
  const {owner, licence} = business;
  const path = `/documents/${licence.id}`;
  const prepared = await prepare?.({...business, path});
  await owner.delete(path);
  return {
    ...business,
    path,
    prepared,
    restore: () => owner.post(`${path}/restore`),
  };
}

test('the bin has one item for each deletion', async () => {
  const {owner, april} = await withFourRents(server);
  await owner.delete(onwards(april));

  assert.deepEqual(titlesOf(await owner.get('/bin')), ['Office rent']);
});

test('a deleted and restored company is as it was', async () => {
  const {owner, company, licence, edit, renew, addExpense} =
    await startWithAssignedLicence(server);
  const branch = await owner.post('/branches', {
    companyId: company.id,
    name: 'Dock',
  });
  const other = await owner.post('/companies', {name: 'Northline'});
  const fileKey = await owner.upload('%PDF-1.7', 'licence.pdf');
  await edit({branchId: branch.id, addFileKeys: [fileKey], renewalCost: '500'});
  await owner.post('/messages', {threadId: licence.id, text: 'In hand'});
  await server.sweepAt(REMINDER_MORNING);
  const {id} = await renew();
  await addExpense({recurrence: 'monthly', documentId: id});
  await addExpense({companyId: other.id, documentId: id});
  const paths = [
    '/companies',
    '/branches',
    '/expenses',
    '/threads',
    '/plan',
    `/files/${fileKey}`,
    `/messages?threadId=${id}`,
    `/documents/${id}/versions`,
    `/documents/${id}/reminders`,
    `/documents/${licence.id}/reminders`,
  ];
  const everything = () => Promise.all(paths.map(path => owner.get(path)));
  const before = await everything();

  await owner.delete(`/companies/${company.id}?confirmName=Harbor Foods`);
  await owner.post(`/companies/${company.id}/restore`);

  assert.deepEqual(await everything(), before);
});

test('a company is restored only within the plan’s limit', async () => {
  const {owner, company} = await startBusiness(server, {planId: 'free'});
  await owner.delete(`/companies/${company.id}`);
  await owner.post('/companies', {name: 'Northline'});

  await assert.rejects(owner.post(`/companies/${company.id}/restore`), {
    code: 'plan_limit',
  });
});

test('a reminder that fell due in the bin goes once after the restore', async () => {
  const {member, restore} = await startWithBinnedLicence();
  await server.sweepAt('2025-03-15T06:00Z');
  await restore();
  await server.sweep();
  await server.sweep();

  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Trade licence expires in 5 days',
  ]);
});

test('a restore does not bring a link back', async () => {
  const {prepared: link, restore} = await startWithBinnedLicence(
    ({owner, path}) => owner.post(`${path}/links`),
  );
  await restore();

  assert.equal((await fetch(link.url)).status, 404);
});

test('the files of a document restored on its last day are kept for good', async () => {
  const {owner, prepared, restore} = await startWithBinnedLicence(
    async business =>
      business.edit({
        addFileKeys: [await business.owner.upload('%PDF-1.7', 'licence.pdf')],
      }),
  );
  await server.cleanUpAt('2025-03-02T09:00Z');
  await server.cleanUpAt('2025-03-31T08:00Z');
  await restore();
  await server.cleanUpAt('2025-06-01T09:00Z');

  assert.equal(
    String(await owner.get(`/files/${prepared.fileKeys[0]}`)),
    '%PDF-1.7',
  );
});

test('after 30 days nothing of a deletion is left', async () => {
  await startWithBinnedLicence();
  await server.cleanUpAt('2025-03-31T09:00Z');

  assert.equal(await server.services.db.$count(binnedRows), 0);
});

test('deleting for good erases the values in history, and keeps the id', async () => {
  const {owner, licence} = await startWithBinnedLicence(({edit}) =>
    edit({notes: 'Secret'}),
  );
  await owner.delete(`/bin/${licence.id}`);

  const log = await server.services.db
    .select()
    .from(changeLog)
    .where(eq(changeLog.recordId, licence.id));

  assert.deepEqual(
    log.map(({changes}) => changes),
    [[], [], []],
  );
});

test('a document whose category and person have gone is restored under Other, as nobody’s', async () => {
  const {owner, member, licence, restore} = await startWithBinnedLicence();
  await owner.delete(`/categories/${licence.categoryId}`);
  await owner.delete(`/members/${member.uid}`);

  const {categoryId, responsibleUid} = await restore();

  assert.deepEqual(
    [(await owner.get(`/categories/${categoryId}`)).name, responsibleUid],
    ['Other', null],
  );
});

test('a document whose company is in the bin asks for that first', async () => {
  const {owner, company, restore} = await startWithBinnedLicence();
  await owner.delete(`/companies/${company.id}`);

  await assert.rejects(restore(), {code: 'company_deleted'});
});

test('restoring "all future ones" gives their series its old end', async () => {
  const {owner, column, april} = await withFourRents(server);
  await owner.delete(onwards(april));
  await owner.post(`${april}/restore`);

  assert.deepEqual(await column('recurrenceEnd'), Array(4).fill('2025-06-30'));
});
