import {createServices} from '../server/services.js';
import {readSettings} from '../server/settings.js';
import {createFakeVerifier} from './billing.fake.js';
import {createFakeMailReader} from './mailReader.fake.js';

export const LOCAL_SETTINGS = {
  JWT_SECRET: 'only-for-development-and-for-tests',
  MAIL_FROM: 'Foredue <reminders@foredue.example>',
};

/** The real services with a fake store and mailbox, and the given clock if there is one. */
export function createLocalServices(settings, log, clock) {
  const real = createServices(
    readSettings({...LOCAL_SETTINGS, ...settings}),
    log,
  );
  const services = {...real, clock: clock ?? real.clock};
  return {
    ...services,
    mailReader: real.mailReader ?? createFakeMailReader(),
    purchaseVerifier: createFakeVerifier(services.clock),
  };
}
