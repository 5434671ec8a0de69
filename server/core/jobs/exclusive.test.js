import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shareTestServer} from '../../../dev/testing/sharedServer.js';
import {withLockIfFree} from './exclusive.js';

const {services} = await shareTestServer();

test('work that fails at once leaves no timer to keep the process alive', async t => {
  const started = t.mock.method(globalThis, 'setInterval').mock;
  const stopped = t.mock.method(globalThis, 'clearInterval').mock;

  await assert.rejects(
    withLockIfFree(services, 'failing work', () => assert.fail('broken')),
    /broken/,
  );

  assert.deepEqual(
    stopped.calls.map(call => call.arguments[0]),
    [started.calls[0].result],
  );
});
