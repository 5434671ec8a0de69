import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {eq} from 'drizzle-orm';
import {unzipSync} from 'fflate';
import sharp from 'sharp';
import {fileForm} from '../../dev/apiClient.js';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {startBusiness} from '../../dev/testing/business.js';
import {shareFileServer} from '../../dev/testing/fileServer.js';
import {isStored} from '../../dev/testing/storedFiles.js';
import {until} from '../../dev/testing/until.js';
import {readNextScan} from '../scans/reading.js';
import {files} from './tables.js';
import {makeThumbnail} from './thumbnails.js';

const server = await shareFileServer();
const {services} = server;
const {db, fileStore, log} = services;
const pdf = await certificatePdf();

const fail = () => Promise.reject(new Error('EIO'));

const failOnce = (t, method) =>
  t.mock.method(fileStore, method, fail, {times: 1});

function failForGood(t, method, how = fail) {
  t.mock.method(log, 'error', () => {});
  return t.mock.method(fileStore, method, how).mock;
}

async function withUpload() {
  const business = await startBusiness(server);
  return {...business, key: await business.owner.upload(pdf, 'licence.pdf')};
}

async function scan(owner, fileKey) {
  const {id} = await owner.post('/scans', {fileKey});
  await readNextScan(services, {isBackground: false});
  return owner.get(`/scans/${id}`);
}

const fileCountOf = id => db.$count(files, eq(files.workspaceId, id));

const formatOf = async picture => (await sharp(picture).metadata()).format;

test('an upload outlasts one failed write', async t => {
  failOnce(t, 'write');

  const {owner, key} = await withUpload();

  assert.deepEqual(await owner.get(`/files/${key}`), pdf);
});

test('an upload that the store refuses gets 503, and is not the workspace’s', async t => {
  const {id, owner} = await startBusiness(server);
  failForGood(t, 'write');

  await assert.rejects(owner.upload(pdf, 'licence.pdf'), {
    status: 503,
    code: 'files_unavailable',
  });

  assert.equal(await fileCountOf(id), 0);
});

test('bytes that the store took without saying so go with the next clean-up', async t => {
  const {owner} = await startBusiness(server);
  const {write} = fileStore;
  const writes = failForGood(t, 'write', (...all) => write(...all).then(fail));
  await assert.rejects(owner.upload(pdf, 'licence.pdf'));
  const [key] = writes.calls[0].arguments;
  assert.equal(await isStored(server, key), true);

  await server.cleanUpAt(server.clock.now());

  assert.equal(await isStored(server, key), false);
});

test('an upload that failed after its bytes were stored is kept for only an hour', async t => {
  const {owner} = await startBusiness(server);
  const writes = t.mock.method(fileStore, 'write').mock;
  t.mock.method(log, 'error', () => {});
  t.mock.method(db, 'execute', fail, {times: 1});
  await assert.rejects(owner.upload(pdf, 'licence.pdf'), {status: 500});
  const [key] = writes.calls[0].arguments;

  await server.cleanUpAt('2025-03-01T09:59:00Z');
  assert.equal(await isStored(server, key), true);
  await server.cleanUpAt('2025-03-01T10:01:00Z');
  assert.equal(await isStored(server, key), false);
});

test('an upload whose sender has gone before the answer is not kept', async t => {
  const {id, owner} = await startBusiness(server);
  const phone = new AbortController();
  t.mock.method(fileStore, 'write', () => {
    phone.abort();
    return sleep(100);
  });

  await assert.rejects(
    fetch(`${server.url}/files`, {
      method: 'POST',
      body: fileForm(pdf, 'licence.pdf'),
      headers: {Authorization: `Bearer ${await owner.getAccessToken()}`},
      signal: phone.signal,
    }),
  );

  assert.ok(await until(async () => (await fileCountOf(id)) === 0));
});

test('a download gets 503 while the store is away', async t => {
  const {owner, key} = await withUpload();
  failForGood(t, 'read');

  await assert.rejects(owner.get(`/files/${key}`), {code: 'files_unavailable'});
});

test('an export outlasts one failed read', async t => {
  const {owner, addDocument, key} = await withUpload();
  await addDocument({fileKeys: [key]});
  failOnce(t, 'read');

  const pdfs = unzipSync(await owner.get('/export'), {
    filter: ({name}) => name.endsWith('.pdf'),
  });

  assert.deepEqual(Object.values(pdfs), [new Uint8Array(pdf)]);
});

for (const method of ['read', 'write']) {
  test(`a thumbnail waits for a store that cannot ${method}`, async t => {
    const {owner, key} = await withUpload();
    const outage = failForGood(t, method);
    await makeThumbnail(services, key);
    outage.restore();

    await makeThumbnail(services, key);

    const thumbnail = await owner.get(`/files/${key}/thumbnail`);
    assert.equal(await formatOf(thumbnail), 'jpeg');
  });

  test(`a scan outlasts one failed ${method}`, async t => {
    const {owner, key} = await withUpload();
    failOnce(t, method);

    const {id} = await scan(owner, key);

    const page = await owner.get(`/scans/${id}/pages/1`);
    assert.equal(await formatOf(page), 'jpeg');
  });

  test(`a scan does not blame the file for a store that cannot ${method}`, async t => {
    const {owner, key} = await withUpload();
    failForGood(t, method);

    assert.equal((await scan(owner, key)).failureReason, 'unavailable');
  });
}
