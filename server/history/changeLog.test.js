import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eq} from 'drizzle-orm';
import {difference, isEqual, keyBy} from 'es-toolkit';
import {setPlan} from '../../dev/people.js';
import {startBusiness} from '../../dev/testing/business.js';
import {OK, ROUTE_TABLE} from '../../dev/testing/routes/table.js';
import {send, startTeam} from '../../dev/testing/routes/team.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';
import {categories} from '../categories/tables.js';
import {branches, companies} from '../companies/tables.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {members} from '../members/tables.js';
import {changeLog} from './tables.js';

const server = await shareTestServer({readsFiles: true});

const LOGGED_TABLES = [
  documents,
  expenses,
  companies,
  branches,
  categories,
  members,
];

/** Every row of the workspace's logged tables by its id, and how long its log is. */
async function snapshotOf({id}) {
  const {db} = server.services;
  const rowsOf = table =>
    db.select().from(table).where(eq(table.workspaceId, id));
  const rows = (await Promise.all(LOGGED_TABLES.map(rowsOf))).flat();
  return {
    rows: keyBy(rows, row => row.id ?? row.uid),
    log: await rowsOf(changeLog).orderBy(changeLog.position),
  };
}

async function unloggedChangesOf(team, work) {
  const before = await snapshotOf(team);
  await work();
  const after = await snapshotOf(team);
  const changedIds = Object.keys({...before.rows, ...after.rows}).filter(
    id => !isEqual(before.rows[id], after.rows[id]),
  );
  return difference(
    changedIds,
    after.log.slice(before.log.length).map(({recordId}) => recordId),
  );
}

/** A team whose fresh records have others hanging on them, so that a write has side effects. */
async function startEntangledTeam() {
  const team = await startTeam(server);
  const {owner, fresh, addDocument, addExpense} = team;
  const entangle = (kind, fieldsOf) => {
    const make = fresh[kind];
    fresh[kind] = async () => {
      const record = await make();
      const {documentId, ...filing} = fieldsOf(record);
      const {id} = await addDocument(filing);
      await owner.post(`/documents/${id}/renew`, {expiryDate: '2026-03-20'});
      await addExpense({
        ...filing,
        documentId: documentId ?? id,
        recurrence: 'quarterly',
      });
      return record;
    };
  };
  entangle('document', ({id}) => ({documentId: id}));
  entangle('colleague', ({uid}) => ({responsibleUid: uid}));
  entangle('company', ({id}) => ({companyId: id}));
  fresh.expense = () =>
    addExpense({
      recurrence: 'quarterly',
      responsibleUid: team.callers.member.uid,
    });
  return team;
}

const sharedTeam = await startEntangledTeam();

// Deleting a workspace takes its log too.
const writing = ROUTE_TABLE.filter(
  ({route}) => !/^GET|^DELETE \/workspaces/.test(route),
);

for (const {route, answers, requestFor, endsTheTeam} of writing) {
  test(`${route} changes no row without a log entry`, async () => {
    const team = endsTheTeam ? await startEntangledTeam() : sharedTeam;
    const caller =
      team.callers[Object.keys(answers).find(name => answers[name] === OK)];
    const request = await requestFor(team);
    async function succeed() {
      const {status, body} = await send(caller, route, request);
      assert.ok(status < 300, JSON.stringify(body));
    }

    assert.deepEqual(await unloggedChangesOf(team, succeed), []);
  });
}

test('a sweep changes no row without a log entry', async () => {
  assert.deepEqual(
    await unloggedChangesOf(sharedTeam, () =>
      server.sweepAt('2025-04-01T06:00Z'),
    ),
    [],
  );
});

test('a downgrade changes no row without a log entry', async () => {
  const business = await startBusiness(server);
  await business.owner.post('/companies', {name: 'Northline'});

  assert.deepEqual(
    await unloggedChangesOf(business, () =>
      setPlan(server, business.id, 'free'),
    ),
    [],
  );
});
