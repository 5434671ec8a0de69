import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';
import {until} from '../../dev/testing/until.js';
import {filePages} from './tables.js';

const server = await shareTestServer({readsFiles: true});

async function startWithReadFile() {
  const business = await startBusiness(server);
  const {owner} = business;
  const fileKey = await owner.upload(
    await certificatePdf({
      issuer: 'Société Müller Authority',
      number: 'CR-2024/001755',
    }),
    'scan.pdf',
  );
  const document = await business.addDocument({fileKeys: [fileKey]});
  const search = (q, person = owner) => person.list('/search', {q});
  await until(async () => (await search('muller')).length > 0);
  return {...business, fileKey, document, search};
}

const {owner, addPerson, fileKey, document, search} = await startWithReadFile();

test('a match names its document, file and page, with the words around it', async () => {
  const [{snippet, ...place}] = await search('societe mull');

  assert.deepEqual(place, {documentId: document.id, fileKey, page: 1});
  assert.match(snippet, /Société Müller Authority/);
});

for (const [q, count] of [
  ['1755', 1],
  ['cr2024', 1],
  ['2024/001755', 1],
  ['muller harbour', 0],
  ["' & !:*", 0],
]) {
  test(`“${q}” is found in ${count} files`, async () => {
    assert.equal((await search(q)).length, count);
  });
}

test('a Member finds nothing in a file that is not theirs', async () => {
  assert.deepEqual(await search('muller', await addPerson('member')), []);
});

test('reading a file’s text costs no scan', async () => {
  assert.equal((await owner.get('/plan')).usage.scans, 0);
});

test('a deleted document’s file is not found', async () => {
  const other = await startWithReadFile();

  await other.owner.delete(`/documents/${other.document.id}`);

  assert.deepEqual(await other.search('muller'), []);
});

test('a thousand pages of receipts with the same word hide no document', async () => {
  const other = await startWithReadFile();
  const {db} = server.services;
  const [own] = await db
    .delete(filePages)
    .where(eq(filePages.fileKey, other.fileKey))
    .returning();
  const receiptKey = await other.owner.upload('%PDF-1.7', 'receipts.pdf');
  await db
    .insert(filePages)
    .values([
      ...range(1000).map(page => ({...own, fileKey: receiptKey, page})),
      own,
    ]);

  assert.equal((await other.search('muller')).length, 1);
});
