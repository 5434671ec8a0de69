import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  createThrowAwayDatabase,
  databaseNamed,
  dropDatabase,
} from '../databases.js';
import {startMailbox} from '../mailbox.js';
import {LOCAL_SETTINGS} from '../services.js';
import {startFakeWhatsApp} from '../whatsApp.fake.js';
import {createThrowAwayBucket} from './buckets.js';

/**
 * All that a server needs around it, empty, and the settings that lead there.
 * With `hasBucket` its files are on the server that TEST_S3_URL names.
 */
export async function startSurroundings({
  hasWhatsApp = true,
  hasBucket = false,
} = {}) {
  const databaseUrl = databaseNamed(
    `foredue_test_${randomBytes(6).toString('hex')}`,
  );
  await createThrowAwayDatabase(databaseUrl);
  const filesDir = await mkdtemp(path.join(tmpdir(), 'foredue-test-'));
  const bucket = hasBucket ? await createThrowAwayBucket() : null;
  const mailbox = await startMailbox();
  const whatsApp = await startFakeWhatsApp();

  return {
    mailbox,
    whatsApp,
    settings: {
      ...LOCAL_SETTINGS,
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.url,
      PUBLIC_URL: 'https://foredue.example',
      FILES_DIR: filesDir,
      ...bucket?.settings,
      ...(hasWhatsApp && whatsApp.settings),
    },
    remove: () =>
      Promise.all([
        mailbox.close(),
        whatsApp.close(),
        dropDatabase(databaseUrl),
        rm(filesDir, {recursive: true}),
        bucket?.remove(),
      ]),
  };
}
