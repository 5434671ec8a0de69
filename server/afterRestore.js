// `npm run after-restore`, between restoring a backup and starting the server.
import pino from 'pino';
import {migrateDatabase} from './core/database/migrate.js';
import {settleRestoredBackup} from './history/restoredBackup.js';
import {closeServices, createServices} from './services.js';
import {readSettings} from './settings.js';

const services = createServices(
  readSettings(process.env),
  pino({level: 'error'}),
);
await migrateDatabase(services);
const unreached = await settleRestoredBackup(services).finally(() =>
  closeServices(services),
);

console.log(
  'Every sign-in, link and calendar feed has ended, and the Owners are asked to check their team.',
);
if (unreached.length > 0) {
  console.log(
    `These will only see that in the app, since their email could not be sent: ${unreached.join(', ')}`,
  );
}
