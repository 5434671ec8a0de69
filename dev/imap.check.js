// `TEST_IMAP_URL=imap://user:password@localhost npm run test:imap`: the real mail
// reader against a real IMAP server, such as Dovecot. It marks that inbox read.

import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {ImapFlow} from 'imapflow';
import pino from 'pino';
import {createMailReader} from '../server/core/mail/mailReader.js';
import {readMail} from '../server/papers/mail.js';
import {composeMail} from './mailReader.fake.js';
import {certificatePdf} from './sampleDocuments/certificate.js';
import {startBusiness, valuesOf} from './testing/business.js';
import {startTestServer} from './testing/testServer.js';

const IMAP_URL = process.env.TEST_IMAP_URL;
const {protocol, hostname, port, username, password} = new URL(IMAP_URL);
const reader = createMailReader({IMAP_URL}, pino({level: 'silent'}));

async function deliver(message) {
  const source = await composeMail(message);
  const client = new ImapFlow({
    host: hostname,
    port,
    secure: protocol === 'imaps:',
    auth: {
      user: decodeURIComponent(username),
      pass: decodeURIComponent(password),
    },
    logger: false,
  });
  await client.connect();
  await client.append('INBOX', source);
  await client.logout();
  return source;
}

async function takeUnread() {
  const sources = [];
  await reader.forEachUnread(async source => sources.push(source));
  return sources;
}

beforeEach(takeUnread);

test('a large mail is read whole, and once', async () => {
  const source = await deliver({
    attachments: [{content: randomBytes(5_000_000)}],
  });

  assert.deepEqual([await takeUnread(), await takeUnread()], [[source], []]);
});

test('a mail that could not be taken comes again, and holds up no other', async () => {
  const stuck = await deliver({text: 'First\r\n'});
  await deliver({text: 'Second\r\n'});

  await reader.forEachUnread(async source =>
    assert.notDeepEqual(source, stuck),
  );

  assert.deepEqual(await takeUnread(), [stuck]);
});

test('a forwarded paper reaches the tray', async () => {
  const server = await startTestServer();
  after(server.stop);
  const {owner} = await startBusiness(server);
  await deliver({
    to: (await owner.get('/forwarding')).address,
    attachments: [{filename: 'licence.pdf', content: await certificatePdf()}],
  });

  await readMail({...server.services, mailReader: reader});

  assert.deepEqual(valuesOf(await owner.get('/papers'), 'name'), [
    'licence.pdf',
  ]);
});
