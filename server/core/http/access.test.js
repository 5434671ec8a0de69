import assert from 'node:assert/strict';
import {test} from 'node:test';
import {OK, ROUTE_TABLE} from '../../../dev/testing/routes/table.js';
import {
  CONFIDENTIAL,
  send,
  startTeam,
} from '../../../dev/testing/routes/team.js';
import {shareTestServer} from '../../../dev/testing/sharedServer.js';
import {createApp} from '../../app.js';

const server = await shareTestServer({readsFiles: true});
const sharedTeam = await startTeam(server);

const routesIn = ({stack = []}) =>
  stack.flatMap(({route, handle}) =>
    route
      ? Object.keys(route.methods).map(
          method => `${method.toUpperCase()} ${route.path}`,
        )
      : routesIn(handle),
  );

test('the route table holds every route of the app, and no other', () => {
  const inTable = new Set(ROUTE_TABLE.map(({route}) => route));

  assert.deepEqual(
    [...inTable].sort(),
    routesIn(createApp(server.services).router).sort(),
  );
});

for (const {route, answers, requestFor, endsTheTeam} of ROUTE_TABLE) {
  test(`${route} answers each caller as their role allows`, async () => {
    const team = endsTheTeam ? await startTeam(server) : sharedTeam;
    const given = {};
    let request;

    // The Owner goes last, since theirs is the call that can end the team.
    for (const caller of Object.keys(answers).reverse()) {
      request ??= await requestFor(team);
      const {status} = await send(team.callers[caller], route, request);
      given[caller] = status < 300 ? OK : status;
      if (status < 300 && !route.startsWith('GET')) {
        // A write that succeeds uses its request up.
        request = null;
      }
    }

    assert.deepEqual(given, answers);
  });
}

/** Everything that a caller is told by the reads that name no record. */
async function allListsOf(caller) {
  const query = {from: '2025-01-01', to: '2025-12-31', limit: 200};
  const lists = {};
  for (const {route} of ROUTE_TABLE.filter(each =>
    /^GET [^:]+$/.test(each.route),
  )) {
    lists[route] = JSON.stringify((await send(caller, route, {query})).body);
  }
  return lists;
}

const routesThatTell = (lists, secret) =>
  Object.keys(lists).filter(route => lists[route].includes(secret));

test('no list tells a member of items that are not theirs', async () => {
  const {member, otherMember} = sharedTeam.callers;

  assert.notDeepEqual(
    routesThatTell(await allListsOf(member), CONFIDENTIAL),
    [],
  );
  assert.deepEqual(
    routesThatTell(await allListsOf(otherMember), CONFIDENTIAL),
    [],
  );
});

test('no list tells an outsider anything of the workspace', async () => {
  const {id, owner, company, callers} = sharedTeam;

  const lists = await allListsOf(callers.outsider);

  for (const secret of [CONFIDENTIAL, id, owner.uid, company.id]) {
    assert.deepEqual(routesThatTell(lists, secret), []);
  }
});
