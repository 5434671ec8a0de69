import assert from 'node:assert/strict';
import {test} from 'node:test';
import {A_BROWSER, createApiClient} from '../../dev/apiClient.js';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';
import {answeredWrites} from '../core/http/tables.js';
import {shareLinks} from './tables.js';

const server = await shareTestServer();
const pdf = await certificatePdf();
const visitor = createApiClient('');

async function withSharedLicence(fields) {
  const business = await startBusiness(server);
  const {owner, addDocument} = business;
  const key = await owner.upload(pdf, 'internal-name.pdf');
  const {id} = await addDocument({
    expiryDate: '2025-03-20',
    fileKeys: [key],
    ...fields,
  });
  const path = `/documents/${id}`;
  const link = await owner.post(`${path}/links`, {}, {'Idempotency-Key': id});
  return {...business, path, link, fileUrl: `${link.url}/files/${key}`};
}

async function assertLooksUnknown(...urls) {
  const unknown = await visitor.call('GET', `${server.url}/s/unknown`);
  for (const url of urls) {
    const {status, body} = await visitor.call('GET', url);

    assert.deepEqual({status, body}, {status: 404, body: unknown.body});
  }
}

test('a link shows the title, validity and files with no account', async () => {
  const {link, fileUrl} = await withSharedLicence();

  const page = await visitor.get(link.url);

  for (const shown of ['Trade licence', 'Valid until 20 March 2025', fileUrl]) {
    assert.ok(page.includes(shown), shown);
  }
});

test('several files can be told apart on the page', async () => {
  const {owner, path} = await withSharedLicence();
  await owner.patch(path, {addFileKeys: [await owner.upload(pdf, 'b.pdf')]});
  const {url} = await owner.post(`${path}/links`);

  assert.match(await visitor.get(url), /\(1 of 2\).*\(2 of 2\)/s);
});

test('the page says so when the document has no file', async () => {
  const {link} = await withSharedLicence({fileKeys: []});

  assert.match(await visitor.get(link.url), /No file was shared/);
});

test('the page says so when the document has expired', async () => {
  const {link} = await withSharedLicence({expiryDate: '2025-02-28'});

  assert.match(await visitor.get(link.url), /Expired on 28 February 2025/);
});

test('the page is in the visitor’s language', async () => {
  const {link} = await withSharedLicence();

  const page = await visitor.get(link.url, undefined, {
    'Accept-Language': 'es-MX',
  });

  assert.match(page, /20 de marzo de 2025/);
});

test('the page shows nothing internal', async () => {
  const {owner, path, link} = await withSharedLicence({
    notes: 'Haggle',
    renewalCost: '777.77',
  });
  await owner.patch(path, {responsibleUid: owner.uid});

  assert.doesNotMatch(
    await visitor.get(link.url),
    /Haggle|777\.77|Olivia|harbor\.example|internal-name/,
  );
});

test('what people typed stays text on the page', async () => {
  const markup = '"><script>alert(1)</script>';
  const {id, owner, link} = await withSharedLicence({
    title: markup,
    number: markup,
    issuer: markup,
  });
  await owner.patch(`/workspaces/${id}`, {name: markup});

  assert.doesNotMatch(await visitor.get(link.url), /<script/);
});

test('neither the page nor its files may be indexed or cached', async () => {
  const {link, fileUrl} = await withSharedLicence();

  for (const url of [link.url, fileUrl]) {
    const {headers} = await visitor.call('GET', url);

    assert.equal(headers.get('Cache-Control'), 'no-store');
    assert.match(headers.get('X-Robots-Tag'), /noindex/);
  }
});

test('a shared file downloads whole, named after its document', async () => {
  const {fileUrl} = await withSharedLicence();

  const {body, headers} = await visitor.call('GET', fileUrl);

  assert.deepEqual(body, pdf);
  assert.match(headers.get('Content-Disposition'), /"Trade licence\.pdf"/);
});

test('a link opens no file but its document’s', async () => {
  const {owner, addDocument, link} = await withSharedLicence();
  const key = await owner.upload(pdf, 'other.pdf');
  await addDocument({fileKeys: [key]});

  await assertLooksUnknown(`${link.url}/files/${key}`);
});

test('the document lists a link with its number of openings', async () => {
  const {owner, path, link, fileUrl} = await withSharedLicence();

  await Promise.all(
    [link.url, link.url, fileUrl].map(url =>
      visitor.get(url, undefined, A_BROWSER),
    ),
  );

  assert.deepEqual(valuesOf(await owner.get(`${path}/links`), 'openings'), [2]);
});

test('the database does not hold a link’s secret', async () => {
  const {link} = await withSharedLicence();
  const secret = link.url.split('/').at(-1);

  for (const table of [shareLinks, answeredWrites]) {
    const rows = await server.services.db.select().from(table);

    assert.equal(JSON.stringify(rows).includes(secret), false);
  }
});

test('after a renewal a link serves its own version, and tells of the newer', async () => {
  const {owner, path, link, fileUrl} = await withSharedLicence();

  await owner.post(`${path}/renew`, {expiryDate: '2026-03-20', fileKeys: []});

  assert.match(await visitor.get(link.url), /20 March 2025.*A newer version/s);
  assert.deepEqual(await visitor.get(fileUrl), pdf);
});

test('the new version lists the old one’s links, to be revoked', async () => {
  const {owner, path, link} = await withSharedLicence();

  const {id} = await owner.post(`${path}/renew`, {expiryDate: '2026-03-20'});

  assert.deepEqual(valuesOf(await owner.get(`/documents/${id}/links`), 'id'), [
    link.id,
  ]);
});

test('a link lasts the days that were chosen', async () => {
  const {owner, path} = await withSharedLicence();
  const {url} = await owner.post(`${path}/links`, {days: 1});

  server.clock.set('2025-03-02T08:59:59Z');
  assert.match(await visitor.get(url), /Trade licence/);
  server.clock.set('2025-03-02T09:00:00Z');
  await assertLooksUnknown(url);
});

test('a link cannot be made to last a year', async () => {
  const {owner, path} = await withSharedLicence();

  await assert.rejects(owner.post(`${path}/links`, {days: 365}), {status: 400});
});

test('a revoked link looks like an unknown one', async () => {
  const {owner, link, fileUrl} = await withSharedLicence();

  await owner.delete(`/links/${link.id}`);

  await assertLooksUnknown(link.url, fileUrl);
});

test('a deleted document’s link looks like an unknown one', async () => {
  const {owner, path, link, fileUrl} = await withSharedLicence();

  await owner.delete(path);

  await assertLooksUnknown(link.url, fileUrl);
});

test('a removed member’s link looks like an unknown one', async () => {
  const {owner, path, addPerson} = await withSharedLicence();
  const manager = await addPerson('manager');
  const {url} = await manager.post(`${path}/links`);

  await owner.delete(`/members/${manager.uid}`);

  await assertLooksUnknown(url);
});

test('a link that was cut short or mangled looks like an unknown one', async () => {
  const paths = ['/s/', '/s/abc/files', '/s/abc%E0'];

  await assertLooksUnknown(...paths.map(path => server.url + path));
});
