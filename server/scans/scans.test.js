import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {plainPdf} from '../../dev/sampleDocuments/plain.js';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';
import {until} from '../../dev/testing/until.js';

const server = await shareTestServer({readsFiles: true});
const licence = await certificatePdf();
const broken = Buffer.from('%PDF-1.7\nnot really');

async function outcomeOf(person, {id}) {
  const read = () => person.get(`/scans/${id}`);
  await until(async () => (await read()).state !== 'pending');
  return read();
}

async function scan(person, bytes) {
  const fileKey = await person.upload(bytes, 'scan');
  return outcomeOf(person, await person.post('/scans', {fileKey}));
}

const scansUsedBy = async owner => (await owner.get('/plan')).usage.scans;

test('a scan reads a licence’s number and expiry date', async () => {
  const {owner} = await startBusiness(server);

  const {result} = await scan(owner, licence);

  assert.equal(result.number.value, 'TL-2025/004817');
  assert.equal(result.expiryDate.value, '2026-03-20');
});

test('the issuer of a contract is the party that is not our company', async () => {
  const {owner, company} = await startBusiness(server);
  const contract = await plainPdf(
    `# Supply Agreement\nThis agreement is between ${company.name} Ltd and Norvale Ltd, who agree as follows.`,
  );

  const {result} = await scan(owner, contract);

  assert.equal(result.issuer.value, 'Norvale Ltd');
});

test('a scan has a picture of the page on which a value was read', async () => {
  const {owner} = await startBusiness(server);
  const {id, result, pages} = await scan(owner, licence);

  const picture = await owner.get(
    `/scans/${id}/pages/${result.expiryDate.page}`,
  );

  assert.equal((await sharp(picture).metadata()).width, pages[0].width);
});

test('a scanned file downloads as the same bytes, its signature included', async () => {
  const {owner} = await startBusiness(server);
  const signature = '99 0 obj\n<</Type/Sig/Contents<3082>>>\nendobj\n';
  const signed = Buffer.concat([licence, Buffer.from(signature)]);

  const {state, fileKey} = await scan(owner, signed);

  assert.equal(state, 'done');
  assert.deepEqual(await owner.get(`/files/${fileKey}`), signed);
});

test('an unclear date is read first as the workspace’s region writes it', async () => {
  const permit = await plainPdf('# Parking Permit\nExpires 03/04/2026');
  const readings = {
    'America/Chicago': '2026-03-04',
    'Europe/Madrid': '2026-04-03',
  };

  for (const [timeZone, day] of Object.entries(readings)) {
    const {owner} = await startBusiness(server, {timeZone});

    assert.equal((await scan(owner, permit)).result.expiryDate.value, day);
  }
});

test('a PDF that only restricts editing is read', async () => {
  const {owner} = await startBusiness(server);
  const restricted = await certificatePdf({
    ownerPassword: 'secret',
    permissions: {modifying: false},
  });

  assert.equal((await scan(owner, restricted)).state, 'done');
});

test('a PDF that needs a password fails, is kept and uses no quota', async () => {
  const {owner} = await startBusiness(server);
  const locked = await certificatePdf({userPassword: 'secret'});

  const {state, failureReason, fileKey} = await scan(owner, locked);

  assert.deepEqual([state, failureReason], ['failed', 'password']);
  assert.deepEqual(await owner.get(`/files/${fileKey}`), locked);
  assert.equal(await scansUsedBy(owner), 0);
});

test('a broken file fails, and the next file is read', async () => {
  const {owner} = await startBusiness(server);

  assert.equal((await scan(owner, broken)).failureReason, 'broken');
  assert.equal((await scan(owner, licence)).state, 'done');
});

test('the API answers all the while that a huge picture fails', async () => {
  const {owner} = await startBusiness(server);
  const create = {width: 9000, height: 9000, channels: 3, background: 'white'};
  const huge = await sharp({create}).jpeg({optimiseCoding: false}).toBuffer();

  // Each poll of the scan is a request that has to succeed.
  assert.equal((await scan(owner, huge)).failureReason, 'too_large');
});

test('a scan that takes over 60 seconds fails and uses no quota', async t => {
  const {owner} = await startBusiness(server);
  const {read} = server.services.reader;
  t.mock.method(server.services.reader, 'read', file => {
    server.clock.set('2025-03-01T09:01:01Z');
    return read(file);
  });

  assert.equal((await scan(owner, licence)).failureReason, 'timeout');
  assert.equal(await scansUsedBy(owner), 0);
});

async function withQuotaSpent() {
  const {owner} = await startBusiness(server, {
    planId: 'free',
    timeZone: 'Pacific/Auckland',
  });
  const fileKey = await owner.upload(licence, 'licence.pdf');
  const start = () => owner.call('POST', '/scans', {fileKey});
  const answers = await Promise.all(Array.from({length: 12}, start));
  const started = answers.filter(({status}) => status === 201);
  for (const {body} of started) {
    await outcomeOf(owner, body);
  }
  return {start, started};
}

test('scans that race get no more than the plan’s quota', async () => {
  const {started} = await withQuotaSpent();

  assert.equal(started.length, 10);
});

test('the quota starts again with the workspace’s own month', async () => {
  const {start} = await withQuotaSpent();

  server.clock.set('2025-03-31T10:59:00Z');
  assert.equal((await start()).status, 429);
  server.clock.set('2025-03-31T11:00:00Z');
  assert.equal((await start()).status, 201);
});

async function thumbnailOf(person, key) {
  const path = `/files/${key}/thumbnail`;
  await until(async () => (await person.call('GET', path)).status === 200);
  return person.get(path);
}

test('a PDF gets a picture of its first page', async () => {
  const {owner} = await startBusiness(server);

  const thumbnail = await thumbnailOf(
    owner,
    await owner.upload(licence, 'a.pdf'),
  );

  assert.equal((await sharp(thumbnail).metadata()).format, 'jpeg');
});

test('a broken file gets no thumbnail, and holds up no other', async () => {
  const {owner} = await startBusiness(server);
  const key = await owner.upload(broken, 'broken.pdf');

  await thumbnailOf(owner, await owner.upload(licence, 'a.pdf'));

  await assert.rejects(owner.get(`/files/${key}/thumbnail`), {status: 404});
});
