import {preparePhone, startPhone} from '../../dev/testing/app/phone';
import {startUpgradedServer} from '../../dev/testing/app/server';
import released from '../../dev/testing/release1/phone.json';
import {fetchWholeList} from '../api/client';
import {originalOf} from '../api/files';
import {STARRED} from './fileKeeper';

/** The phone as release 1.0 left it, opened with today's app and no signal. */
async function startUpgradedPhone() {
  const prepared = await preparePhone(null, await startUpgradedServer());
  const {tokens, storage} = prepared.device;
  await tokens.save(released.keychain);
  await storage.outbox.setMany(Object.fromEntries(released.outbox));
  await storage.cache.setMany(Object.fromEntries(released.cache));
  released.disk.forEach(([path, text]) => prepared.disk.set(path, text));
  prepared.goOffline();
  return startPhone(null, {prepared});
}

const titled = (records, wanted) =>
  records.filter(({title}) => title === wanted);

test('each kind of edit that the release left waiting reaches the server once', async () => {
  const phone = await startUpgradedPhone();
  await phone.reconnect();
  const list = path => fetchWholeList(phone.app.client, path);
  const documents = await list('/documents');
  const expenses = await list('/expenses');

  expect(titled(documents, 'Music licence')).toMatchObject([
    {fileKeys: [expect.any(String)]},
  ]);
  expect(titled(documents, 'Trade licence')).toMatchObject([
    {notes: 'Bring the lease and a photo'},
  ]);
  expect(titled(documents, 'Waste contract')).toMatchObject([{version: 2}]);
  expect(titled(documents, 'Old certificate')).toEqual([]);
  expect(titled(expenses, 'Stamps')).toHaveLength(1);
  expect(titled(expenses, 'Repair')).toMatchObject([
    {status: 'paid', receiptKey: expect.any(String)},
  ]);
  expect(titled(expenses, 'Office rent').at(-1).amount).toBe('3300.00');
  expect(titled(expenses, 'Business rates')).toHaveLength(2);
  expect(titled(expenses, 'New van')).toEqual([]);
  expect((await list('/messages'))[0].text).toBe('Written on the train');
});

test('the edits that the release had set aside still wait for a look', async () => {
  const phone = await startUpgradedPhone();
  await phone.reconnect();

  expect(phone.edits()).toMatchObject([
    {title: 'Fleet insurance', state: 'overwrote'},
    {title: 'Lift certificate', state: 'refused'},
  ]);
});

test('the document that the release had pinned is still pinned, and opens with no signal', async () => {
  const phone = await startUpgradedPhone();

  const [id] = phone.app.kept.get(STARRED);
  const path = await phone.app.downloads.fetch(
    originalOf(phone.shown({id}).fileKeys[0]),
  );

  expect(phone.disk.get(path)).toMatch(/^%PDF/);
});
