import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {unzipSync} from 'fflate';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

/** Three trade licences, two of them at one branch. */
async function startWithLink(fields) {
  const business = await startBusiness(server);
  const {owner, company, addDocument} = business;
  const {id: branchId} = await owner.post('/branches', {
    companyId: company.id,
    name: 'Dock Street',
  });
  const documentIds = [];
  for (const own of [{branchId}, {number: 'A-1'}, {number: 'A-2'}]) {
    documentIds.push(
      (
        await addDocument({
          ...own,
          fileKeys: [await owner.upload('%PDF-1.7', 'scan.pdf')],
        })
      ).id,
    );
  }
  const {url} = await owner.post('/links', {documentIds, ...fields});
  return {
    ...business,
    documentIds,
    url,
    enter: password =>
      fetch(url, {
        method: 'POST',
        body: new URLSearchParams({password}),
        redirect: 'manual',
      }),
    namesInZip: async headers =>
      Object.keys(
        unzipSync(
          new Uint8Array(
            await (await fetch(`${url}/all.zip`, {headers})).arrayBuffer(),
          ),
        ),
      ).sort(),
  };
}

test('“Download all” has every file, named apart', async () => {
  const {namesInZip} = await startWithLink();

  assert.deepEqual(await namesInZip(), [
    'Trade licence - A-1.pdf',
    'Trade licence - A-2.pdf',
    'Trade licence - Dock Street.pdf',
  ]);
});

test('a deleted document leaves the link, and the others stay', async () => {
  const {owner, documentIds, namesInZip} = await startWithLink();

  await owner.delete(`/documents/${documentIds[0]}`);

  assert.equal((await namesInZip()).length, 2);
});

test('a Member sees no link that also holds another’s document', async () => {
  const {owner, documentIds, addPerson} = await startWithLink();
  const member = await addPerson('member');

  await owner.patch(`/documents/${documentIds[0]}`, {
    responsibleUid: member.uid,
  });

  assert.deepEqual(await member.list('/links'), []);
});

test('a password hides the titles and the sender', async () => {
  const {url} = await startWithLink({password: 'sesame'});

  assert.doesNotMatch(await (await fetch(url)).text(), /Trade|Harbor/);
});

test('a password keeps the files back', async () => {
  const {url} = await startWithLink({password: 'sesame'});

  assert.equal((await fetch(`${url}/all.zip`)).status, 401);
});

test('the right password opens the files', async () => {
  const {enter, namesInZip} = await startWithLink({password: 'sesame'});

  const [Cookie] = (await enter('sesame ')).headers
    .get('Set-Cookie')
    .split(';');

  assert.equal((await namesInZip({Cookie})).length, 3);
});

test('after ten wrong passwords even the right one must wait', async () => {
  const {enter} = await startWithLink({password: 'sesame'});

  await Promise.all(range(10).map(enter));

  assert.equal((await enter('sesame')).status, 429);
});

test('a Member’s link ends when the document is taken from them', async () => {
  const {
    owner,
    documentIds: [id],
    addPerson,
  } = await startWithLink();
  const member = await addPerson('member');
  await owner.patch(`/documents/${id}`, {responsibleUid: member.uid});
  const {url} = await member.post('/links', {documentIds: [id]});

  await owner.patch(`/documents/${id}`, {responsibleUid: null});

  assert.equal((await fetch(url)).status, 404);
});
