import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {A_BROWSER} from '../../dev/apiClient.js';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

async function startWithShared(bytes, name) {
  const {owner, addDocument} = await startBusiness(server);
  const fileKey = await owner.upload(bytes, name);
  const documentPath = `/documents/${(await addDocument({fileKeys: [fileKey]})).id}`;
  const {url} = await owner.post(`${documentPath}/links`);
  return {owner, documentPath, url, fileKey};
}

test('a file attached after a link was made is not served by it', async () => {
  const {owner, documentPath, url} = await startWithShared(
    '%PDF-1.7 licence',
    'licence.pdf',
  );
  const internal = await owner.upload('%PDF-1.7 internal', 'internal.pdf');
  await owner.patch(documentPath, {addFileKeys: [internal]});

  assert.equal((await fetch(`${url}/files/${internal}`)).status, 404);
});

test('a shared photo is upright, and names no place, author or device', async () => {
  const photo = await sharp({
    create: {width: 40, height: 20, channels: 3, background: 'white'},
  })
    .withMetadata({orientation: 6})
    .withExifMerge({
      IFD0: {Artist: 'Mina', Model: 'Phone'},
      IFD3: {GPSLatitude: '51/1 30/1 0/1'},
    })
    .jpeg()
    .toBuffer();
  const {url, fileKey} = await startWithShared(photo, 'photo.jpg');

  const shared = await fetch(`${url}/files/${fileKey}`);
  const {width, height, exif} = await sharp(
    await shared.arrayBuffer(),
  ).metadata();

  assert.deepEqual(
    {width, height, exif},
    {width: 20, height: 40, exif: undefined},
  );
});

test('a PDF with stray bytes before its header is stored and shared unchanged', async () => {
  const bytes = `${'x'.repeat(30)}%PDF-1.7 invoice`;
  const {url, fileKey} = await startWithShared(bytes, 'invoice.pdf');

  assert.equal(await (await fetch(`${url}/files/${fileKey}`)).text(), bytes);
});

for (const [what, request] of Object.entries({
  'WhatsApp’s preview': {headers: {'User-Agent': 'WhatsApp/2.23.20.0 A'}},
  'Slack’s preview': {headers: {'User-Agent': 'Slackbot-LinkExpanding 1.0'}},
  'a HEAD request': {method: 'HEAD', headers: A_BROWSER},
})) {
  test(`${what} does not count as an opening`, async () => {
    const {owner, documentPath, url} = await startWithShared(
      '%PDF-1.7',
      'licence.pdf',
    );
    await fetch(url, request);

    assert.deepEqual(
      valuesOf(await owner.get(`${documentPath}/links`), 'openings'),
      [0],
    );
  });
}
