import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {composeMail} from '../../dev/mailReader.fake.js';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {summariesInInbox} from '../../dev/testing/reminders.js';
import {readNextScan} from '../scans/reading.js';
import {readMail} from './mail.js';

const server = await startEmptiedServer();
const pdf = await certificatePdf();

const picture = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'navy'}})
    .png()
    .toBuffer();

async function startTray(workspaceFields) {
  const business = await startBusiness(server, workspaceFields);
  const {owner} = business;
  const {address} = await owner.get('/forwarding');
  return {
    ...business,
    addPaper: async (content = pdf) =>
      owner.post('/papers', {
        fileKey: await owner.upload(content, 'licence.pdf'),
      }),
    column: async field => valuesOf(await owner.get('/papers'), field),
    scansUsed: async () => (await owner.get('/plan')).usage.scans,
    async mail(message) {
      await server.services.mailReader.deliver({
        from: owner.email,
        to: address,
        subject: 'Fwd',
        attachments: [{filename: 'licence.pdf', content: pdf}],
        ...message,
      });
      await readMail(server.services);
    },
  };
}

const distinctPdf = number => Buffer.concat([pdf, Buffer.from(`\n%${number}`)]);

test('a paper is read in the background', async () => {
  const {addPaper, column} = await startTray();
  await addPaper();

  await readNextScan(server.services, {isBackground: true});

  assert.deepEqual(await column('scanState'), ['done']);
});

test('a background scan’s time does not run while it waits', async () => {
  const {addPaper, column} = await startTray();
  await addPaper();

  await server.sweepAt('2025-03-01T10:00Z');

  assert.deepEqual(await column('scanState'), ['pending']);
});

test('workspaces’ papers are read in turn', async () => {
  const [busy, other] = [await startTray(), await startTray()];
  await busy.addPaper(distinctPdf(1));
  await busy.addPaper(distinctPdf(2));
  server.clock.set('2025-03-01T09:01Z');
  await other.addPaper();

  await readNextScan(server.services, {isBackground: true});
  await readNextScan(server.services, {isBackground: true});

  assert.deepEqual(await other.column('scanState'), ['done']);
});

test('a paper leaves the tray when another Manager files it', async () => {
  const {addPaper, addPerson, documentWith, column} = await startTray();
  const {fileKey} = await addPaper();

  await (
    await addPerson('manager')
  ).post('/documents', documentWith({fileKeys: [fileKey]}));

  assert.deepEqual(await column('id'), []);
});

test('the same file twice is one paper and one scan', async () => {
  const {addPaper, mail, column, scansUsed} = await startTray();
  await addPaper();

  await mail();

  assert.deepEqual([await column('timesAdded'), await scansUsed()], [[2], 1]);
});

test('a file that a document already has names that document', async () => {
  const {owner, addDocument, addPaper} = await startTray();
  const {id} = await addDocument({
    fileKeys: [await owner.upload(pdf, 'old.pdf')],
  });

  assert.equal((await addPaper()).filedOnId, id);
});

test('past the month’s scans a paper waits unread', async () => {
  const {addPaper} = await startTray({planId: 'free'});
  for (let number = 0; number < 10; number += 1) {
    await addPaper(distinctPdf(number));
  }

  assert.equal((await addPaper()).problem, 'no_scans_left');
});

test('a paper that is left in the tray is never cleaned away', async () => {
  const {owner, addPaper} = await startTray();
  const {fileKey} = await addPaper();

  await server.cleanUpAt('2025-03-05T09:00Z');
  await server.cleanUpAt('2025-06-01T09:00Z');

  assert.deepEqual(await owner.get(`/files/${fileKey}`), pdf);
});

test('Monday’s summary counts the papers', async () => {
  const {owner, addPaper} = await startTray();
  await addPaper();

  await server.sweepAt('2025-03-03T06:00Z');

  assert.deepEqual(await summariesInInbox(owner), [
    'Weekly summary: 1 paper to review.',
  ]);
});

test('a mail’s signature logo is left out', async () => {
  const {mail, column} = await startTray();

  await mail({
    html: '<img src="cid:logo">',
    attachments: [
      {filename: 'logo.png', cid: 'logo', content: await picture(600, 400)},
      {filename: 'photo.png', content: await picture(1200, 1600)},
    ],
  });

  assert.deepEqual(await column('name'), ['photo.png']);
});

test('a mail that is forwarded as an attachment gives its own', async () => {
  const {mail, column} = await startTray();
  const content = await composeMail({
    attachments: [{filename: 'inner.pdf', content: pdf}],
  });

  await mail({
    attachments: [
      {
        contentType: 'message/rfc822',
        contentDisposition: 'attachment',
        content,
      },
    ],
  });

  assert.deepEqual(await column('name'), ['inner.pdf']);
});

test('a stranger’s mail spends no scan until it is opened', async () => {
  const {owner, mail, column, scansUsed} = await startTray();
  await mail({from: 'clerk@city.example'});
  const before = await scansUsed();

  await owner.post(`/papers/${(await column('id'))[0]}/read`);

  assert.deepEqual([before, await scansUsed()], [0, 1]);
});

for (const [attachments, problem] of [
  [[], 'no_attachment'],
  [[{filename: 'a.docx', content: 'Words'}], 'file_type'],
]) {
  test(`a mail with nothing usable shows with the reason ${problem}`, async () => {
    const {mail, column} = await startTray();

    await mail({text: 'See attached', attachments});

    assert.deepEqual(await column('problem'), [problem]);
  });
}

test('mail to an address that was replaced reaches nobody', async () => {
  const {owner, mail, column} = await startTray();
  await owner.post('/forwarding');

  await mail();

  assert.deepEqual(await column('id'), []);
});
