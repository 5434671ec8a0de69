import {startPhone} from '../../dev/testing/app/phone';
import {startBusiness} from '../../dev/testing/app/server';
import {changing} from './edits';

const NOTES = {notes: 'In the safe'};

let business, licence, phone, storage;

beforeEach(async () => {
  business = await startBusiness();
  licence = await business.addDocument();
  phone = await startPhone(business.owner);
  storage = phone.device.storage;
});

const breaking = (part, method) =>
  jest.spyOn(part, method).mockRejectedValue(new Error('Disk I/O error'));

async function saveWithFile() {
  const fileKeys = [await phone.pick('licence.pdf')];
  await phone.save(changing(licence, {...NOTES, fileKeys}));
}

test('with a keychain that cannot be read, the app starts and offers to sign in', async () => {
  breaking(phone.device.tokens, 'load');
  await phone.restart();

  expect(phone.app.person).toBeNull();
});

test('with a damaged cache, the app starts and sends what waits', async () => {
  phone.goOffline();
  await phone.save(changing(licence, NOTES));
  storage.cache.values.forEach((_, key, values) => values.set(key, '{"val'));
  await phone.restart();
  await phone.reconnect();

  expect(await business.read(licence)).toMatchObject(NOTES);
});

test('an edit that cannot be stored is not called saved', async () => {
  breaking(storage.outbox, 'setMany');

  await expect(phone.save(changing(licence, NOTES))).rejects.toMatchObject({
    code: 'storage',
  });
  expect(phone.shown(licence)).toMatchObject(licence);
});

test('a disk that has filled up does not keep waiting edits and files from going', async () => {
  phone.goOffline();
  await saveWithFile();
  breaking(storage.outbox, 'setMany');
  breaking(storage.cache, 'setMany');
  breaking(phone.device.files, 'keep');
  await phone.reconnect();

  expect((await business.read(licence)).fileKeys).toHaveLength(1);
  expect(phone.network.count('POST /files')).toBe(1);
});

describe('a launch at which the waiting edits cannot be read', () => {
  let failure;

  beforeEach(async () => {
    phone.goOffline();
    await saveWithFile();
    failure = breaking(storage.outbox, 'getMany');
    await phone.restart();
  });

  test('takes no new edit, which would overtake them', async () => {
    await expect(phone.save(changing(licence, NOTES))).rejects.toMatchObject({
      code: 'storage',
    });
  });

  test('leaves them and their files for the next', async () => {
    failure.mockRestore();
    await phone.restart();
    await phone.reconnect();

    expect((await business.read(licence)).fileKeys).toHaveLength(1);
  });
});
