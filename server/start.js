import {once} from 'node:events';
import {createServer} from 'node:http';
import {createApp} from './app.js';
import {migrateDatabase} from './core/database/migrate.js';
import {queueJob} from './core/jobs/queue.js';
import {closeServices} from './services.js';
import {ALL_TASKS, startWorkers} from './sweep/workers.js';

const SWEEP_EVERY_MS = 60_000;

export async function listen(handler, {port, host}) {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');

  async function close() {
    // A kept-alive connection is closed as soon as its request is answered.
    const closingIdle = setInterval(() => server.closeIdleConnections(), 20);
    await once(server.close(), 'close');
    clearInterval(closingIdle);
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
