import {createAccessTokens} from './core/access/accessTokens.js';
import {closeDatabase, connectDatabase} from './core/database/connect.js';
import {createMailReader} from './core/mail/mailReader.js';
import {createMailer} from './core/mail/mailer.js';
import {createFileStore} from './files/fileStore.js';
import {createStoreCheck} from './files/storeCheck.js';
import {createImportPlanner} from './imports/planner.js';
import {createReader} from './reader/reader.js';
import {createWhatsApp} from './whatsapp/client.js';

/** The real services, from which the server is built. */
export const createServices = (settings, log) => ({
  ...connectDatabase(settings.DATABASE_URL, log),
  settings,
  log,
  clock: {now: () => new Date()},
  accessTokens: createAccessTokens(settings.JWT_SECRET),
  mailer: createMailer(settings),
  mailReader: settings.IMAP_URL ? createMailReader(settings, log) : null,
  whatsApp: settings.WHATSAPP_TOKEN ? createWhatsApp(settings) : null,
  fileStore: createFileStore(settings),
  checkFileStore: createStoreCheck(),
  reader: createReader(),
  importPlanner: createImportPlanner(),
  // No store is bound, so every purchase is refused.
  purchaseVerifier: null,
});

export async function closeServices(services) {
  services.mailer.close();
  await services.reader.close();
  await services.importPlanner.close();
  await closeDatabase(services);
}
