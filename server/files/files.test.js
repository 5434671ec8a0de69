import assert from 'node:assert/strict';
import {test} from 'node:test';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {startBusiness} from '../../dev/testing/business.js';
import {shareFileServer} from '../../dev/testing/fileServer.js';
import {isStored} from '../../dev/testing/storedFiles.js';

const server = await shareFileServer();
const pdf = await certificatePdf();

async function withUpload() {
  const business = await startBusiness(server);
  return {...business, key: await business.owner.upload(pdf, 'licence.pdf')};
}

const canOpen = async (person, key) =>
  (await person.call('GET', `/files/${key}`)).status === 200;

const isKept = key => isStored(server, key);

test('until it is attached, a file opens only for its uploader', async () => {
  const {owner, addPerson, key} = await withUpload();

  assert.equal(await canOpen(owner, key), true);
  assert.equal(await canOpen(await addPerson('manager'), key), false);
});

test('an uploader loses a file along with its document', async () => {
  const {owner, addDocument, addPerson} = await startBusiness(server);
  const member = await addPerson('member');
  const {id} = await addDocument({responsibleUid: member.uid});
  const key = await member.upload(pdf, 'licence.pdf');
  await member.patch(`/documents/${id}`, {addFileKeys: [key]});

  await owner.patch(`/documents/${id}`, {responsibleUid: null});

  assert.equal(await canOpen(member, key), false);
});

test('a receipt opens for those who may see its expense', async () => {
  const {addExpense, addPerson, key} = await withUpload();
  const member = await addPerson('member');

  await addExpense({receiptKey: key, responsibleUid: member.uid});

  assert.equal(await canOpen(member, key), true);
  assert.equal(await canOpen(await addPerson('member'), key), false);
});

test('knowing a key is not enough to attach its file', async () => {
  const {addDocument, addPerson, key} = await withUpload();
  const member = await addPerson('member');
  const stranger = await startBusiness(server);
  await addDocument({fileKeys: [key]});
  const {id} = await addDocument({responsibleUid: member.uid});

  await assert.rejects(member.patch(`/documents/${id}`, {addFileKeys: [key]}), {
    status: 400,
  });
  await assert.rejects(stranger.addExpense({receiptKey: key}), {status: 400});
});

test('files that two people attach at the same moment both stay', async () => {
  const {owner, addDocument, addPerson, key} = await withUpload();
  const manager = await addPerson('manager');
  const otherKey = await manager.upload(pdf, 'annex.pdf');
  const path = `/documents/${(await addDocument()).id}`;

  await Promise.all([
    owner.patch(path, {addFileKeys: [key]}),
    manager.patch(path, {addFileKeys: [otherKey]}),
  ]);

  const {fileKeys} = await owner.get(path);
  assert.deepEqual(fileKeys.sort(), [key, otherKey].sort());
});

test('a file that is never attached is removed after 30 days', async () => {
  const {key} = await withUpload();

  await server.cleanUpAt('2025-03-30T09:00:00Z');
  assert.equal(await isKept(key), true);
  await server.cleanUpAt('2025-03-31T09:00:00Z');
  assert.equal(await isKept(key), false);
});

test('a file’s 30 days start when it is taken off its document', async () => {
  const {owner, addDocument, key} = await withUpload();
  const {id} = await addDocument({fileKeys: [key]});
  await server.cleanUpAt('2025-05-31T09:00:00Z');

  await owner.patch(`/documents/${id}`, {removeFileKeys: [key]});

  await server.cleanUpAt('2025-06-01T09:00:00Z');
  assert.equal(await isKept(key), true);
  await server.cleanUpAt('2025-07-01T09:00:00Z');
  assert.equal(await isKept(key), false);
});

test('an old version’s file and a receipt are never cleaned away', async () => {
  const {owner, addDocument, addExpense, key} = await withUpload();
  const {id} = await addDocument({fileKeys: [key]});
  await owner.post(`/documents/${id}/renew`, {
    expiryDate: '2030-01-01',
    fileKeys: [],
  });
  const {receiptKey} = await addExpense({
    receiptKey: await owner.upload(pdf, 'receipt.pdf'),
    status: 'paid',
  });

  await server.cleanUpAt('2025-03-02T09:00:00Z');
  await server.cleanUpAt('2025-06-01T09:00:00Z');

  assert.equal(await canOpen(owner, key), true);
  assert.equal(await canOpen(owner, receiptKey), true);
});

test('a deleted workspace’s files go with the next sweep', async () => {
  const {id, owner, addDocument, key} = await withUpload();
  await addDocument({fileKeys: [key]});

  await owner.delete(`/workspaces/${id}?confirmName=Harbor Group`);
  await server.cleanUpAt(server.clock.now());

  assert.equal(await isKept(key), false);
});
