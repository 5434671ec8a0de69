import {beforeEach} from 'node:test';
import {shareTestServer} from './sharedServer.js';

async function emptyTables({pools}) {
  const {rows} = await pools.queries.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  await pools.queries.query(
    rows.map(({tablename}) => `delete from ${tablename};`).join(''),
  );
}

/**
 * A file's shared server, which each test finds empty and with its stand-ins
 * working. It suits tests that sweep, since a sweep reaches every workspace.
 */
export async function startEmptiedServer(options) {
  const server = await shareTestServer(options);
  const {mailbox, services, whatsApp} = server;
  const {isDown, isRenewing} = services.purchaseVerifier;
  beforeEach(async () => {
    await emptyTables(services);
    mailbox.reset();
    whatsApp.reset();
    Object.assign(services.purchaseVerifier, {isDown, isRenewing});
  });
  return server;
}
