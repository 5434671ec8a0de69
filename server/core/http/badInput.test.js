import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pick} from 'es-toolkit';
import {OK, ROUTE_TABLE} from '../../../dev/testing/routes/table.js';
import {send, startTeam} from '../../../dev/testing/routes/team.js';
import {shareTestServer} from '../../../dev/testing/sharedServer.js';

const server = await shareTestServer({readsFiles: true});
const sharedTeam = await startTeam(server);

const DAY = /^\d{4}-\d\d-\d\d/;

/** For a good value, the bad ones of each kind that can take its place. */
const BAD_VALUES = {
  'a wrong type': (good, place) =>
    place === 'body' ? [{a: {}}, [[good]]] : [[good, good]],
  'a NUL character': good => [`${good}\0`],
  'far too much text': () => ['x'.repeat(3000)],
  'a day that does not exist': good =>
    DAY.test(good)
      ? ['2025-02-30', '0000-01-01'].map(day => good.replace(DAY, day))
      : [],
  'a huge number': (good, place) => [
    ...(place === 'body' ? [1e308, [2 ** 31]] : []),
    ...(/^\d+$/.test(good) ? ['9'.repeat(30)] : []),
  ],
};

const BAD_BODIES = {
  'malformed JSON': new Blob(['{"title": '], {type: 'application/json'}),
  'a form in place of JSON': new Blob(['title=Lease'], {
    type: 'application/x-www-form-urlencoded',
  }),
  'null for a body': null,
  'an oversized body': {notes: 'x'.repeat(300_000)},
};

/** The good request, spoiled in one way at a time. */
function* spoiled(route, request, takesForm) {
  if (takesForm) {
    yield [
      'an oversized form',
      {...request, body: `email=${'x'.repeat(5000)}`},
    ];
    yield* spoiled('GET', pick(request, ['params']));
    return;
  }
  for (const place of ['params', 'query', 'body']) {
    for (const [field, good] of Object.entries(request[place] ?? {})) {
      for (const [fault, valuesFor] of Object.entries(BAD_VALUES)) {
        for (const bad of valuesFor(good, place)) {
          const values = {...request[place], [field]: bad};
          yield [
            `${fault} in ${place}.${field}`,
            {...request, [place]: values},
          ];
        }
      }
    }
  }
  if (!route.startsWith('GET')) {
    for (const [fault, body] of Object.entries(BAD_BODIES)) {
      yield [fault, {...request, body}];
    }
  }
}

for (const {
  route,
  answers,
  requestFor,
  endsTheTeam,
  takesForm,
} of ROUTE_TABLE) {
  test(`${route} refuses bad input with a 4xx, then takes good input`, async () => {
    const team = endsTheTeam ? await startTeam(server) : sharedTeam;
    const caller =
      team.callers[Object.keys(answers).find(name => answers[name] === OK)];
    const request = await requestFor(team);
    const notRefused = [];

    for (const [fault, bad] of spoiled(route, request, takesForm)) {
      const {status} = await send(caller, route, bad);
      if (status < 400 || status >= 500) {
        notRefused.push(`${fault}: ${status}`);
      }
    }

    assert.deepEqual(notRefused, []);
    assert.ok((await send(caller, route, request)).status < 300);
  });
}

const {owner, document} = sharedTeam;
const path = `/documents/${document.id}`;

test('JSON that is nested without end is refused', async () => {
  const nest = '['.repeat(40_000) + ']'.repeat(40_000);
  const body = new Blob([`{"title": "New", "previous": {"title": ${nest}}}`]);

  await assert.rejects(owner.patch(path, body), {status: 400});
});

test('half of a character is refused', async () => {
  await assert.rejects(owner.patch(path, {title: '🙂'.slice(0, 1)}), {
    status: 400,
  });
});

test('a path that cannot be decoded is refused', async () => {
  await assert.rejects(owner.get('/documents/%E0%A4'), {
    status: 400,
    code: 'malformed',
  });
});

test('an unknown path gets an error in the usual shape', async () => {
  await assert.rejects(owner.get('/invoices'), {
    status: 404,
    code: 'not_found',
  });
});

test('a refusal is worded in the caller’s language', async () => {
  await assert.rejects(
    owner.patch(path, {title: ''}, {'Accept-Language': 'es'}),
    {fields: {title: 'Este dato es obligatorio.'}},
  );
});
