import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApiClient} from '../../dev/apiClient.js';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {clientWith, signIn} from '../../dev/testing/signIn.js';
import {createAccessTokens} from '../core/access/accessTokens.js';

const server = await startEmptiedServer({now: '2025-03-01T09:00Z'});
const phone = createApiClient(server.url);
const EMAIL = 'ana@harbor.example';
const SIGNED_OUT = /401.*signed_out/;

const refresh = ({refreshToken}, workspaceId) =>
  phone.post('/auth/refresh', {refreshToken, workspaceId});

async function workspaceIdFor(tokens) {
  const {workspace} = await clientWith(server, tokens).get('/me');
  return workspace.id;
}

async function signInAsOwner() {
  const {id} = await startBusiness(server, {email: EMAIL});
  return {id, tokens: await signIn(server, EMAIL)};
}

test('an access token runs out after 15 minutes, and a refresh gives one that works', async () => {
  const {id, tokens} = await signInAsOwner();
  server.clock.set('2025-03-01T09:15Z');
  await assert.rejects(workspaceIdFor(tokens), SIGNED_OUT);
  assert.equal(await workspaceIdFor(await refresh(tokens)), id);
});

test('an access token signed with another secret is refused', async () => {
  const {owner} = await startBusiness(server);
  const accessToken = await createAccessTokens('another secret').issue(
    owner,
    server.clock.now(),
  );
  await assert.rejects(workspaceIdFor({accessToken}), SIGNED_OUT);
});

test('a refresh token stops working once its successor has been used', async () => {
  const first = await signIn(server, EMAIL);
  await refresh(await refresh(first));
  await assert.rejects(refresh(first), SIGNED_OUT);
});

test('a refresh whose reply was lost can be repeated, even days later', async () => {
  const {id, tokens} = await signInAsOwner();
  await refresh(tokens);
  server.clock.set('2025-03-09T09:00Z');
  assert.equal(await workspaceIdFor(await refresh(tokens)), id);
});

test('five refreshes at once all work, and any one can be carried on', async () => {
  const {id, tokens} = await signInAsOwner();
  const pairs = await Promise.all(
    Array.from({length: 5}, () => refresh(tokens)),
  );
  for (const pair of pairs) {
    assert.equal(await workspaceIdFor(pair), id);
  }
  assert.equal(await workspaceIdFor(await refresh(pairs[2])), id);
});

test('a session outlasts a year without use, but not 400 days', async () => {
  const used = await signIn(server, EMAIL);
  const unused = await signIn(server, EMAIL);
  await server.sweepAt('2026-03-01T09:00Z');
  await refresh(used);
  server.clock.set('2026-04-05T09:00Z');
  await assert.rejects(refresh(unused), SIGNED_OUT);
});

test("signing out ends that phone's session and no other", async () => {
  const {id, tokens} = await signInAsOwner();
  const {refreshToken} = await signIn(server, EMAIL);
  await phone.post('/auth/sign-out', {refreshToken});
  await assert.rejects(refresh({refreshToken}), SIGNED_OUT);
  assert.equal(await workspaceIdFor(await refresh(tokens)), id);
});

test('a switch of workspace holds through refreshes and at the next sign-in', async () => {
  const {tokens} = await signInAsOwner();
  const {id} = await startBusiness(server, {email: EMAIL});
  const switched = await refresh(tokens, id);
  assert.equal(await workspaceIdFor(await refresh(switched)), id);
  assert.equal(await workspaceIdFor(await signIn(server, EMAIL)), id);
});

test("a switch to someone else's workspace is refused, and signs nobody out", async () => {
  const {id, tokens} = await signInAsOwner();
  const theirs = await startBusiness(server);
  await assert.rejects(refresh(tokens, theirs.id), /not_found/);
  assert.equal(await workspaceIdFor(await refresh(tokens)), id);
});

test('a copied refresh token ends the sign-in once both holders have used it', async () => {
  const {tokens} = await signInAsOwner();
  const [real, copy] = [await refresh(tokens), await refresh(tokens)];
  const copyAgain = await refresh(copy);

  await assert.rejects(refresh(real), SIGNED_OUT);
  await assert.rejects(refresh(copyAgain), SIGNED_OUT);
});

test('an access token stops working at sign-out', async () => {
  const {tokens} = await signInAsOwner();
  await phone.post('/auth/sign-out', {refreshToken: tokens.refreshToken});
  await assert.rejects(workspaceIdFor(tokens), SIGNED_OUT);
});

test('signing out everywhere ends the sign-in of another phone', async () => {
  const {tokens: lostPhone} = await signInAsOwner();
  await clientWith(server, await signIn(server, EMAIL)).post(
    '/auth/sign-out-everywhere',
  );
  await assert.rejects(workspaceIdFor(lostPhone), SIGNED_OUT);
});
