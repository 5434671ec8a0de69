import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {setPlan} from '../../dev/people.js';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {reminderSubjectsTo} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer({now: '2025-03-01T09:00Z'});

const PDF = Buffer.from('%PDF-1.7\n');

async function readOnlyFlagsOf(person, list) {
  const {items} = await person.get(list);
  return items.map(({readOnly}) => readOnly);
}

const FREE_LIMITS = {
  companies: {limit: 1, status: 403, bodyFor: () => ({name: 'Another'})},
  branches: {
    limit: 1,
    status: 403,
    bodyFor: ({company}) => ({name: 'Quay', companyId: company.id}),
  },
  members: {
    limit: 2,
    status: 403,
    bodyFor: ({index}) => ({email: `p${index}@harbor.example`, role: 'member'}),
  },
  scans: {limit: 10, status: 429, bodyFor: ({fileKey}) => ({fileKey})},
};

for (const [thing, {limit, status, bodyFor}] of Object.entries(FREE_LIMITS)) {
  test(`20 racing creates on the Free plan leave ${thing} at ${limit}`, async () => {
    const {owner, company} = await startBusiness(server, {planId: 'free'});
    const fileKey = await owner.upload(PDF, 'licence.pdf');
    if (thing === 'companies') {
      await owner.delete(`/companies/${company.id}`);
    }
    const answers = await Promise.all(
      Array.from({length: 20}, (_, index) =>
        owner.call('POST', `/${thing}`, bodyFor({company, fileKey, index})),
      ),
    );

    const refusals = answers
      .filter(answer => answer.status !== 201)
      .map(answer => `${answer.status} ${answer.body.error.code}`);
    assert.equal((await owner.get('/plan')).usage[thing], limit);
    assert.deepEqual([...new Set(refusals)], [`${status} plan_limit`]);
  });
}

test('a second company on the Free plan is refused with the reason', async () => {
  const {owner} = await startBusiness(server, {planId: 'free'});
  await assert.rejects(
    owner.post('/companies', {name: 'Harbor Cafés'}),
    /Your plan includes 1 company/,
  );
  assert.equal((await owner.get('/companies')).items.length, 1);
});

test("the plan shows the workspace's own usage against each of the four limits", async () => {
  await startBusiness(server);
  const {owner} = await startBusiness(server, {planId: 'pro'});
  assert.deepEqual(await owner.get('/plan'), {
    planId: 'pro',
    limits: {
      maxCompanies: 5,
      maxBranches: 20,
      maxMembers: 15,
      aiScansPerMonth: 200,
    },
    usage: {companies: 1, branches: 0, members: 1, scans: 0},
    endsAt: null,
    ownerNames: ['Olivia Hart'],
  });
});

test('the plan tells a member which Owners to ask', async () => {
  const {owner, addPerson} = await startBusiness(server);
  await addPerson('owner', 'Omar Said');
  await owner.post('/members', {email: 'new@harbor.example', role: 'owner'});
  const {ownerNames} = await (await addPerson('member')).get('/plan');
  assert.deepEqual(ownerNames, ['Olivia Hart', 'Omar Said']);
});

/** A business on the Free plan, with a lease under a second company. */
async function startDowngraded() {
  const business = await startBusiness(server);
  const {id, owner, addDocument} = business;
  const second = await owner.post('/companies', {name: 'Harbor Cafés'});
  const lease = await addDocument({
    title: 'Lease',
    companyId: second.id,
    expiryDate: '2025-03-08',
  });
  await setPlan(server, id, 'free');
  return {...business, leasePath: `/documents/${lease.id}`};
}

test('a downgrade leaves the oldest company writable and the rest read-only', async () => {
  const {owner} = await startDowngraded();
  assert.deepEqual(await readOnlyFlagsOf(owner, '/companies'), [false, true]);
});

test('a document under a read-only company refuses an edit and says why', async () => {
  const {owner, leasePath} = await startDowngraded();
  await assert.rejects(
    owner.patch(leasePath, {notes: 'Call'}),
    /read_only.*Harbor Cafés is over the plan’s limit/,
  );
});

test('a read-only document can still be read and deleted', async () => {
  const {owner, leasePath} = await startDowngraded();
  assert.equal((await owner.get(leasePath)).title, 'Lease');
  assert.equal((await owner.call('DELETE', leasePath)).status, 204);
});

test('a read-only document still gets its reminders', async () => {
  const {owner} = await startDowngraded();
  await server.sweep();
  assert.deepEqual(reminderSubjectsTo(server, owner), [
    'Lease expires in 7 days',
  ]);
});

test('an upgrade makes everything writable again', async () => {
  const {id, owner} = await startDowngraded();
  await setPlan(server, id, 'pro');
  assert.deepEqual(await readOnlyFlagsOf(owner, '/companies'), [false, false]);
});

test('deleting a company gives its place to the next oldest', async () => {
  const {owner, company} = await startDowngraded();
  await owner.delete(`/companies/${company.id}`);
  assert.deepEqual(await readOnlyFlagsOf(owner, '/companies'), [false]);
});

test('the branch that stays writable is the oldest of a writable company', async () => {
  const {id, owner, company} = await startBusiness(server);
  const second = await owner.post('/companies', {name: 'Harbor Cafés'});
  for (const companyId of [second.id, company.id, company.id]) {
    await owner.post('/branches', {name: randomUUID(), companyId});
  }
  await setPlan(server, id, 'free');
  assert.deepEqual(await readOnlyFlagsOf(owner, '/branches'), [
    true,
    false,
    true,
  ]);
});

test('a member over the limit reads, and is told why they cannot write', async () => {
  const {id, addPerson, documentWith} = await startBusiness(server);
  const earlier = await addPerson('manager');
  const later = await addPerson('manager');
  await setPlan(server, id, 'free');

  await earlier.post('/documents', documentWith());
  await assert.rejects(
    later.post('/documents', documentWith()),
    /member_read_only/,
  );
  assert.equal((await later.get('/documents')).items.length, 1);
});

test('every Owner stays writable, however late they joined', async () => {
  const {id, owner, addPerson} = await startBusiness(server);
  for (const role of ['manager', 'owner', 'owner']) {
    await addPerson(role);
  }
  await setPlan(server, id, 'free');
  assert.deepEqual(await readOnlyFlagsOf(owner, '/members'), [
    false,
    true,
    false,
    false,
  ]);
});

test('an invitation that runs out leaves nobody read-only for its sake', async () => {
  const {id, owner, addPerson} = await startBusiness(server);
  await owner.post('/members', {email: 'new@harbor.example', role: 'member'});
  const manager = await addPerson('manager');
  await setPlan(server, id, 'free');
  await server.sweepAt('2025-04-01T09:00Z');
  assert.equal((await manager.get('/me')).member.readOnly, false);
});
