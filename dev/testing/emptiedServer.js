import {beforeEach} from 'node:test';
import {createEmptier} from './emptying.js';
import {shareTestServer} from './sharedServer.js';

/**
 * A file's shared server, which each test finds empty and with its stand-ins
 * working. It suits tests that sweep, since a sweep reaches every workspace.
 */
export async function startEmptiedServer(options) {
  const server = await shareTestServer(options);
  beforeEach(createEmptier(server));
  return server;
}
