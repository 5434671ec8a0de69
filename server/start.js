import {once} from 'node:events';
import {createServer} from 'node:http';
import {createApp} from './app.js';
import {migrateDatabase} from './core/database/migrate.js';
import {queueJob} from './core/jobs/queue.js';
import {closeServices} from './services.js';
import {ALL_TASKS, startWorkers} from './sweep/workers.js';

const SWEEP_EVERY_MS = 60_000;

// Enough for the largest upload at 8 kB/s, and less than the hour after which
// the clean-up takes an upload for abandoned.
const LONGEST_REQUEST_MS = 45 * 60_000;

/** A quiet line is no fault while the server is the one at work. */
function hangUpIfStalled({complete, socket}) {
  if (!complete || socket.writableLength > 0) {
    socket.destroy();
  }
}

/**
 * Serves HTTP. A caller that stops sending or reading for `stallMs` is cut off,
 * and `close` gives the requests in flight `graceMs` to finish.
 */
export async function listen(
  handler,
  {port, host, stallMs = 120_000, graceMs = 20_000},
) {
  const server = createServer({requestTimeout: LONGEST_REQUEST_MS})
    .on('request', (request, response) =>
      response.setTimeout(stallMs, () => hangUpIfStalled(request)),
    )
    .on('request', handler)
    .listen(port, host);
  await once(server, 'listening');

  async function close() {
    // A kept-alive connection is closed as soon as its request is answered.
    const closingIdle = setInterval(() => server.closeIdleConnections(), 20);
    const closingAll = setTimeout(() => server.closeAllConnections(), graceMs);
    await once(server.close(), 'close');
    clearInterval(closingIdle);
    clearTimeout(closingAll);
  }
  return {port: server.address().port, close};
}

/** Migrates, then serves and works. `stop` finishes what is in flight. */
export async function startServer(services, address) {
  await migrateDatabase(services);
  // First, so that a port in use ends the process before anything is being sent.
  const api = await listen(createApp(services), address);
  const workers = await startWorkers(services, ALL_TASKS);
  const queueSweep = () => queueJob(services, 'sweep', 'every minute');
  await queueSweep();
  // A timer, since a cron that has seen a fast clock waits for that time to come.
  const timer = setInterval(
    () =>
      queueSweep().catch(error =>
        services.log.warn({err: error}, 'could not queue a sweep'),
      ),
    SWEEP_EVERY_MS,
  );

  async function stop() {
    clearInterval(timer);
    await Promise.all([api.close(), workers.stop()]);
    await closeServices(services);
  }
  return {port: api.port, stop};
}
