// `npm run dev`: the API with its stand-ins, a mailbox and the phone preview.
import path from 'node:path';
import pino from 'pino';
import {createServer as createViteServer} from 'vite';
import {listen, startServer} from '../server/start.js';
import {sweep} from '../server/sweep/sweep.js';
import {DEV_DATABASE_URL, createDatabaseIfMissing} from './databases.js';
import {LOGINS} from './demo/content.js';
import {loadDemo} from './demo/loadDemo.js';
import {startMailbox} from './mailbox.js';
import {createMailboxPage} from './mailboxPage.js';
import {previewConfig} from './preview/viteConfig.js';
import {createLocalServices} from './services.js';
import {startFakeWhatsApp} from './whatsApp.fake.js';

const LOOPBACK = '127.0.0.1';
const PORTS = {api: 3000, mailbox: 3001, preview: 3002};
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
    host: process.env.HOST ?? LOOPBACK,
  });

  const url = `http://${LOOPBACK}:${PORTS.api}`;
  await loadDemo({url, services});
  await sweep(services);
  await listen(createMailboxPage({mailbox, whatsApp}), {
    port: PORTS.mailbox,
    host: LOOPBACK,
  });
  const preview = await createViteServer(previewConfig({apiUrl: url}));
  await preview.listen(PORTS.preview);
}

await startEverything().catch(error => {
  if (error.code !== 'EADDRINUSE') {
    throw error;
  }
  stop(`Port ${error.port} is in use: stop the program that has it.`);
});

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
