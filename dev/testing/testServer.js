import {addTime} from '@foredue/domain/dates';
import express from 'express';
import pino from 'pino';
import {createApp} from '../../server/app.js';
import {migrateDatabase} from '../../server/core/database/migrate.js';
import {closeServices} from '../../server/services.js';
import {listen} from '../../server/start.js';
import {sweep} from '../../server/sweep/sweep.js';
import {FILE_TASKS, startWorkers} from '../../server/sweep/workers.js';
import {createLocalServices} from '../services.js';
import {startSurroundings} from './surroundings.js';

function stoppedClock(start) {
  let instant = start;
  return {
    now: () => new Date(instant),
    set(next) {
      instant = next;
    },
  };
}

/**
 * The real server on a throw-away database, with a clock that stands still.
 * It sweeps only when told to. With `readsFiles` it runs scans and thumbnails.
 * `restore(settings)` can fill the database and files folder before it starts.
 */
export async function startTestServer({
  now = '2025-03-01T09:00:00Z',
  hasWhatsApp = true,
  hasBucket = false,
  readsFiles = false,
  restore,
} = {}) {
  const {settings, mailbox, whatsApp, remove} = await startSurroundings({
    hasWhatsApp,
    hasBucket,
  });

  await restore?.(settings);

  // It listens first, since the services need to know the address.
  const front = express();
  const api = await listen(front, {port: 0, host: '127.0.0.1'});
  const url = `http://127.0.0.1:${api.port}`;
  const clock = stoppedClock(now);
  const services = createLocalServices(
    {...settings, PUBLIC_URL: url},
    pino({level: 'error'}),
    clock,
  );
  await migrateDatabase(services);
  front.use(createApp(services));
  const workers = await startWorkers(services, readsFiles ? FILE_TASKS : {});

  return {
    url,
    services,
    clock,
    mailbox,
    whatsApp,
    sweep: () => sweep(services),
    sweepAt(instant) {
      clock.set(instant);
      return sweep(services);
    },
    /** Nothing is cleaned up within an hour of a jump of the clock. */
    async cleanUpAt(instant) {
      await this.sweepAt(addTime(instant, -1, 'hour'));
      await this.sweepAt(instant);
    },
    async stop() {
      await Promise.all([api.close(), workers.stop()]);
      await closeServices(services);
      await remove();
    },
  };
}
