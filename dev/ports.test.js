import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listen} from '../server/start.js';
import {freePortLike} from './ports.js';

const host = '127.0.0.1';
const takePort = () => listen(() => {}, {port: 0, host});

test('a free port is kept', async () => {
  const {port, close} = await takePort();
  await close();

  assert.equal(await freePortLike(port, host), port);
});

test('a port in use gives way to another', async t => {
  const {port, close} = await takePort();
  t.after(close);

  assert.notEqual(await freePortLike(port, host), port);
});
