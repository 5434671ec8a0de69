import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {request} from 'node:http';
import {test} from 'node:test';
import {MAX_FILE_BYTES} from '@foredue/domain/files';
import problems from '@foredue/domain/locales/en';
import sharp from 'sharp';
import {fileForm} from '../../dev/apiClient.js';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {shareFileServer} from '../../dev/testing/fileServer.js';
import {until} from '../../dev/testing/until.js';

const server = await shareFileServer();
const {owner, addDocument} = await startBusiness(server);
const pdf = await certificatePdf();

const ODD_NAME = 'رخصة Łódź "A" 50%.pdf';

test('a file’s name survives the way up', async () => {
  const fileKeys = [await owner.upload(pdf, ODD_NAME)];
  const {id} = await addDocument({fileKeys});

  assert.deepEqual(
    valuesOf(await owner.get(`/documents/${id}/files`), 'name'),
    [ODD_NAME],
  );
});

test('a file’s name survives the way down', async () => {
  const key = await owner.upload(pdf, ODD_NAME);

  const {headers} = await owner.call('GET', `/files/${key}`);

  const [, name] = headers
    .get('Content-Disposition')
    .split("filename*=UTF-8''");
  assert.equal(decodeURIComponent(name), ODD_NAME);
});

test('a name sent as a field is taken over the part’s own', async () => {
  const form = fileForm(pdf, 'upload.tmp');
  form.append('name', ODD_NAME);

  assert.equal((await owner.post('/files', form)).name, ODD_NAME);
});

test('a file’s type comes from its content, not its name', async () => {
  const create = {width: 8, height: 8, channels: 3, background: 'white'};
  const key = await owner.upload(
    await sharp({create}).png().toBuffer(),
    'page.html',
  );

  const {headers} = await owner.call('GET', `/files/${key}`);

  assert.equal(headers.get('Content-Type'), 'image/png');
});

test('HEIC content named .jpg is refused, naming the cause', async () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

  const {status, body} = await owner.call(
    'POST',
    '/files',
    fileForm(heic, 'photo.jpg'),
  );

  assert.equal(status, 415);
  assert.match(body.error.message, /HEIC/);
});

test('text named .pdf is refused', async () => {
  await assert.rejects(owner.upload('Dear Sir', 'letter.pdf'), {
    status: 415,
    code: 'file_type',
  });
});

test('a file that ends inside its own header is refused', async () => {
  for (const start of [
    'PK\x03\x04',
    '\x89PNG\r\n\x1a\n',
    'ID3',
    'II*\0',
    'OggS',
  ]) {
    await assert.rejects(
      owner.upload(Buffer.from(start, 'latin1'), 'cut.png'),
      {status: 415},
    );
  }
});

test('an empty file is refused', async () => {
  await assert.rejects(owner.upload('', 'empty.pdf'), {code: 'file_empty'});
});

test('a file of exactly 20 MB comes back unchanged', async () => {
  const largest = Buffer.concat([pdf], MAX_FILE_BYTES);

  const key = await owner.upload(largest, 'large.pdf');

  assert.ok(largest.equals(await owner.get(`/files/${key}`)));
});

test('a file over 20 MB is refused, by a byte or by far', async () => {
  for (const size of [MAX_FILE_BYTES + 1, MAX_FILE_BYTES * 2]) {
    await assert.rejects(
      owner.upload(Buffer.concat([pdf], size), 'large.pdf'),
      {status: 413, code: 'file_too_large'},
    );
  }
});

test('an eleventh file is refused', async () => {
  const [eleventh, ...fileKeys] = await Promise.all(
    Array.from({length: 11}, () => owner.upload(pdf, 'page.pdf')),
  );
  const {id} = await addDocument({fileKeys});

  await assert.rejects(
    owner.patch(`/documents/${id}`, {addFileKeys: [eleventh]}),
    {fields: {fileKeys: problems.tooManyFiles}},
  );
});

test('a form with no file is refused', async () => {
  await assert.rejects(owner.post('/files', new FormData()), {status: 400});
});

const FORM_TYPE = {'Content-Type': 'multipart/form-data; boundary=b'};
const FORM_START =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-';

test('a form that breaks off is refused', async () => {
  await assert.rejects(
    owner.post('/files', new Blob([FORM_START]), FORM_TYPE),
    {status: 400},
  );
});

const partialUploads = () =>
  readdir(`${server.services.settings.FILES_DIR}/incoming`).catch(() => []);

async function startStalledUpload() {
  const headers = {
    ...FORM_TYPE,
    Authorization: `Bearer ${await owner.getAccessToken()}`,
  };
  const upload = request(`${server.url}/files`, {method: 'POST', headers});
  upload.write(FORM_START);
  await until(async () => (await partialUploads()).length === 1);
  return {hangUp: () => once(upload.destroy(), 'error')};
}

test('an upload whose sender hangs up leaves nothing behind', async () => {
  const upload = await startStalledUpload();

  await upload.hangUp();

  assert.ok(await until(async () => (await partialUploads()).length === 0));
});

test('the sweep removes an unfinished upload once it is an hour old', async t => {
  t.after((await startStalledUpload()).hangUp);

  await server.sweepAt('2025-03-01T09:59:00Z');
  assert.equal((await partialUploads()).length, 1);
  await server.sweepAt('2025-03-01T10:01:00Z');
  assert.deepEqual(await partialUploads(), []);
});

test('a server that never sweeps removes an old unfinished upload with its next one', async t => {
  t.after((await startStalledUpload()).hangUp);
  server.clock.set('2025-03-01T10:01:00Z');

  await owner.upload(pdf, 'licence.pdf');

  assert.deepEqual(await partialUploads(), []);
});

test('a name that cannot be stored is refused', async () => {
  const form = fileForm(pdf, 'a.pdf');
  form.append('name', 'a\0.pdf');

  await assert.rejects(owner.post('/files', form), {
    fields: {name: problems.characters},
  });
});

test('a PDF that starts with a blank line is still a PDF', async () => {
  const padded = Buffer.concat([Buffer.from('\r\n'), pdf]);

  assert.match(await owner.upload(padded, 'licence.pdf'), /\.pdf$/);
});
