import {after, beforeEach} from 'node:test';
import {startTestServer} from './testServer.js';

/** One server for a whole test file. Its clock is put back for each test. */
export async function shareTestServer(options) {
  const server = await startTestServer(options);
  const start = server.clock.now();
  beforeEach(() => server.clock.set(start));
  after(() => server.stop());
  return server;
}
