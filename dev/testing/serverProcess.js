import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import pino from 'pino';
import {queueJob} from '../../server/core/jobs/queue.js';
import {closeServices} from '../../server/services.js';
import {createLocalServices} from '../services.js';
import {startSurroundings} from './surroundings.js';
import {until} from './until.js';

const ENTRY = path.join(import.meta.dirname, '../../server/main.js');

function spawnServer(settings) {
  const child = spawn(process.execPath, [ENTRY], {
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...settings},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code);
  const log = [];
  const listening = new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      log.push(entry);
      if (entry.port) {
        resolve(`http://127.0.0.1:${entry.port}`);
      }
    });
    exited.then(() => reject(new Error('The server ended', {cause: log})));
  });
  const endWith = signal => () => {
    child.kill(signal);
    return exited;
  };

  return {
    listening,
    log,
    pid: child.pid,
    stop: endWith('SIGTERM'),
    kill: endWith('SIGKILL'),
  };
}

/**
 * A throw-away database, mailbox and files folder on which any number of real
 * `server/main.js` processes can run, on the real clock. With `hasBucket` each
 * process has a folder of its own, as it would on a machine of its own.
 *
 * `startProcess()` gives {url, services, pid, log, stop, kill}, which serves
 * wherever a test server does. Its `services` are the caller's own connection
 * to the same database. `stop` and `kill` give the exit code.
 */
export async function startDeployment(options) {
  const {remove, ...surroundings} = await startSurroundings(options);
  const {settings} = surroundings;
  const services = createLocalServices(settings, pino({level: 'error'}));
  const processes = [];

  /** Has some process sweep now, and not at the next full minute. */
  async function startSweep() {
    const subject = randomUUID();
    await queueJob(services, 'sweep', subject);
    return subject;
  }

  return {
    ...surroundings,
    services,
    async startProcess(otherSettings) {
      const FILES_DIR = settings.S3_BUCKET
        ? path.join(settings.FILES_DIR, `machine-${processes.length}`)
        : settings.FILES_DIR;
      const server = spawnServer({...settings, FILES_DIR, ...otherSettings});
      processes.push(server);
      return {...server, services, url: await server.listening};
    },
    startSweep,
    /** Starts a sweep, and waits until it has ended well. */
    async sweep() {
      const subject = await startSweep();
      await until(async () => {
        const {rowCount} = await services.pools.queries.query(
          'select from graphile_worker.jobs where key = $1',
          [`sweep ${subject}`],
        );
        return rowCount === 0;
      });
    },
    async stop() {
      await Promise.all(processes.map(server => server.kill()));
      await closeServices(services);
      await remove();
    },
  };
}

/** A time zone in which it is now midday, so that today's reminders are due. */
export function middayTimeZone() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}
