import assert from 'node:assert/strict';
import {test} from 'node:test';
import pino from 'pino';
import {createApiClient} from '../../../dev/apiClient.js';
import {createLocalServices} from '../../../dev/services.js';
import {startRelay} from '../../../dev/testing/relay.js';
import {shareTestServer} from '../../../dev/testing/sharedServer.js';
import {createApp} from '../../app.js';
import {closeServices} from '../../services.js';
import {listen} from '../../start.js';

const {clock, services: first} = await shareTestServer();

/** A second server on the same database, with a relay between the two. */
async function startWatched(t) {
  const {DATABASE_URL, FILES_DIR, PUBLIC_URL, SMTP_URL} = first.settings;
  const database = await startRelay(DATABASE_URL);
  const services = createLocalServices(
    {DATABASE_URL: database.url, FILES_DIR, PUBLIC_URL, SMTP_URL},
    pino({level: 'silent'}),
    clock,
  );
  const api = await listen(createApp(services), {port: 0, host: '127.0.0.1'});
  t.after(async () => {
    await api.close();
    await closeServices(services);
    await database.close();
  });
  const monitor = createApiClient(`http://127.0.0.1:${api.port}`);
  return {...services, database, askHealth: () => monitor.get('/health')};
}

test('/health fails, and does not hang, while the database is frozen', async t => {
  const {database, askHealth} = await startWatched(t);
  await askHealth();

  await database.whileFrozen(() =>
    assert.rejects(askHealth(), {status: 503, code: 'database_unavailable'}),
  );
});

test('/health fails for as long as the file store cannot be written', async t => {
  const {fileStore, askHealth} = await startWatched(t);
  const outage = t.mock.method(fileStore, 'write', () =>
    Promise.reject(new Error('EROFS')),
  );
  await assert.rejects(askHealth(), {status: 503, code: 'files_unavailable'});

  outage.mock.restore();
  clock.set('2025-03-01T09:00:10Z');

  await assert.doesNotReject(askHealth());
});

test('many calls of /health cost the file store one write', async t => {
  const {fileStore, askHealth} = await startWatched(t);
  const write = t.mock.method(fileStore, 'write');

  await Promise.all(Array.from({length: 5}, askHealth));

  assert.equal(write.mock.callCount(), 1);
});
