// With the default settings, behind a proxy that adds the caller to X-Forwarded-For.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApiClient} from '../dev/apiClient.js';
import {shareTestServer} from '../dev/testing/sharedServer.js';

const CODES_FOR_A_CALLER = 5;

const {url, mailbox} = await shareTestServer();

const askForCode = (email, forwardedFor) =>
  createApiClient(url).call(
    'POST',
    '/auth/code',
    {email},
    {'X-Forwarded-For': forwardedFor},
  );

async function spendCodes(email, caller) {
  for (let asked = 0; asked < CODES_FOR_A_CALLER; asked++) {
    await askForCode(email, caller);
  }
}

test('one caller behind the proxy does not spend another’s sign-in limit', async () => {
  const email = 'ana@harbor.example';
  await spendCodes(email, '203.0.113.1');

  await askForCode(email, '203.0.113.2');

  assert.equal(mailbox.to(email).length, CODES_FOR_A_CALLER + 1);
});

test('a caller gets no new limit by naming an address ahead of its own', async () => {
  const email = 'ben@harbor.example';
  await spendCodes(email, '203.0.113.1');

  await askForCode(email, '203.0.113.2, 203.0.113.1');

  assert.equal(mailbox.to(email).length, CODES_FOR_A_CALLER);
});
