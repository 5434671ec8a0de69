// `npm run dev`: the API with its stand-ins, a mailbox and the phone preview.
import path from 'node:path';
import pino from 'pino';
import {createServer as createViteServer} from 'vite';
import {listen, startServer} from '../server/start.js';
import {sweep} from '../server/sweep/sweep.js';
import {DEV_DATABASE_URL, createDatabaseIfMissing} from './databases.js';
import {LOGINS} from './demo/content.js';
import {forwardPaper} from './demo/forwardPaper.js';
import {loadDemo} from './demo/loadDemo.js';
import {startMailbox} from './mailbox.js';
import {createMailboxPage} from './mailboxPage.js';
import {freePortLike} from './ports.js';
import {previewConfig} from './preview/viteConfig.js';
import {createLocalServices} from './services.js';
import {startFakeWhatsApp} from './whatsApp.fake.js';

const LOOPBACK = '127.0.0.1';
const API_HOST = process.env.HOST ?? LOOPBACK;
// The port that a phone's debug build calls.
const USUAL_API_PORT = 3000;
const firstPort = Number(process.env.PORT) || USUAL_API_PORT;
const PORTS = {
  api: await freePortLike(firstPort, API_HOST),
  mailbox: await freePortLike(firstPort + 1, LOOPBACK),
  preview: await freePortLike(firstPort + 2, LOOPBACK),
};
const addressOf = part => `http://localhost:${PORTS[part]}`;

function stop(message) {
  console.error(message);
  process.exit(1);
}

await createDatabaseIfMissing(DEV_DATABASE_URL).catch(error =>
  stop(
    `Cannot use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host/foredue_dev.`,
  ),
);

async function startEverything() {
  const mailbox = await startMailbox({
    onMessage: ({to, subject}) => console.log(`Mail to ${to}: ${subject}`),
  });
  const whatsApp = await startFakeWhatsApp();
  const settings = {
    ...whatsApp.settings,
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: mailbox.url,
    PUBLIC_URL: process.env.PUBLIC_URL ?? addressOf('api'),
    FILES_DIR: path.join(import.meta.dirname, '../.local/files'),
  };
  const services = createLocalServices(settings, pino({level: 'warn'}));
  await startServer(services, {
    port: PORTS.api,
    host: API_HOST,
  });

  const url = `http://${LOOPBACK}:${PORTS.api}`;
  await loadDemo({url, services});
  await sweep(services);
  await listen(
    createMailboxPage({
      mailbox,
      whatsApp,
      onForward: () => forwardPaper({url, services}),
    }),
    {
      port: PORTS.mailbox,
      host: LOOPBACK,
    },
  );
  const preview = await createViteServer(previewConfig({apiUrl: url}));
  await preview.listen(PORTS.preview);
}

await startEverything();

if (PORTS.api !== USUAL_API_PORT) {
  console.log(
    `The API is not on port ${USUAL_API_PORT}, so a phone's build needs FOREDUE_SERVER_URL.`,
  );
}

console.log(`
Foredue is running. Ctrl-C ends it.

  App       ${addressOf('preview')}
  Mailbox   ${addressOf('mailbox')}
  API       ${addressOf('api')}

Sign in with any address, or to the demo workspace with one of these. The code
shows here and in the mailbox.

${Object.values(LOGINS)
  .map(({email}) => `  ${email}`)
  .join('\n')}
`);
