import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import pino from 'pino';
import {closeServices} from '../../server/services.js';
import {createLocalServices} from '../services.js';
import {startSurroundings} from './surroundings.js';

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
 * `server/main.js` processes can run, on the real clock.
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

  return {
    ...surroundings,
    services,
    async startProcess(otherSettings) {
      const server = spawnServer({...settings, ...otherSettings});
      processes.push(server);
      return {...server, services, url: await server.listening};
    },
    async stop() {
      await Promise.all(processes.map(server => server.kill()));
      await closeServices(services);
      await remove();
    },
  };
}
