import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

const post = fields =>
  fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });

async function startDeleting(role) {
  const business = await startBusiness(server);
  const {email} = role ? await business.addPerson(role) : business.owner;
  await post({email});
  return {
    email,
    code: server.mailbox.lastCodeFor(email),
    teamSize: async () => (await business.owner.list('/members')).length,
  };
}

test('the privacy page names the operator', async t => {
  const {settings} = server.services;
  settings.OPERATOR_NAME = 'Alder & Sons';
  t.after(() => delete settings.OPERATOR_NAME);

  assert.match(
    await (await fetch(`${server.url}/privacy`)).text(),
    /Alder &amp; Sons runs this/,
  );
});

test('the mailed code deletes an account from the web page', async () => {
  const {email, code, teamSize} = await startDeleting('member');

  await post({email, code});

  assert.equal(await teamSize(), 1);
});

test('a wrong code deletes nothing', async () => {
  const {email, code, teamSize} = await startDeleting('member');

  await post({email, code: code === '000000' ? '111111' : '000000'});

  assert.equal(await teamSize(), 2);
});

test('the last Owner is told what to do first', async () => {
  const {email, code} = await startDeleting();

  assert.match(
    await (await post({email, code})).text(),
    /Harbor Group needs an Owner/,
  );
});
