import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request} from 'node:http';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {until} from '../dev/testing/until.js';
import {listen} from './start.js';

const host = '127.0.0.1';
const MORE_THAN_SOCKETS_HOLD = 50_000_000;

/** A server, and a request to it that has not yet been ended. */
async function startCall(handler, limits) {
  const {port, close} = await listen(handler, {port: 0, host, ...limits});
  const call = request({host, port, method: 'POST', agent: false});
  const answer = once(call, 'response').then(([response]) => response);
  return {call, answer, close};
}

const echo = (incoming, response) =>
  text(incoming).then(
    body => response.end(body),
    () => response.destroy(),
  );

test('an upload that keeps coming is waited for', async t => {
  const {call, answer, close} = await startCall(echo, {stallMs: 1000});
  t.after(close);

  for (const letter of 'slow but steady') {
    call.write(letter);
    await sleep(100);
  }
  call.end();

  assert.equal(await text(await answer), 'slow but steady');
});

test('an upload that stops coming is cut off', async t => {
  const {call, answer, close} = await startCall(echo, {stallMs: 50});
  t.after(close);

  call.write('half');

  await assert.rejects(answer, {code: 'ECONNRESET'});
});

test('a download that is not read is cut off', async t => {
  let sending;
  const {call, answer, close} = await startCall(
    (_, response) => {
      sending = response;
      response.write(Buffer.alloc(MORE_THAN_SOCKETS_HOLD));
    },
    {stallMs: 50},
  );
  t.after(close);
  call.end();

  await until(() => sending?.destroyed);

  await assert.rejects(text(await answer), {code: 'ECONNRESET'});
});

test('a caller is not cut off while the server is at work', async t => {
  const {call, answer, close} = await startCall(
    (_, response) => setTimeout(() => response.end('done'), 300),
    {stallMs: 50},
  );
  t.after(close);

  call.end();

  assert.equal(await text(await answer), 'done');
});

test('closing does not wait for ever for a download that is not read', async () => {
  const {call, answer, close} = await startCall(
    (_, response) => response.write(Buffer.alloc(MORE_THAN_SOCKETS_HOLD)),
    {graceMs: 50},
  );
  call.end();
  const unread = await answer;

  await close();

  await assert.rejects(text(unread), {code: 'ECONNRESET'});
});
