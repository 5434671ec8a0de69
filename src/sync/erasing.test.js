import {badGateway} from '../../dev/testing/app/network';
import {pdfNamed, startPhone} from '../../dev/testing/app/phone';
import {startBusiness, withApi} from '../../dev/testing/app/server';
import {until} from '../../dev/testing/until';
import {originalOf} from '../api/files';
import {changing, creating} from './edits';

let business, manager, licence, phone;

const uploadAs = person => person.upload(pdfNamed('old'), 'old.pdf');

const cached = () => [
  ...phone.device.storage.cache.values.keys(),
  ...phone.filesIn('downloads'),
];
const unsent = () => [
  ...phone.device.storage.outbox.values.keys(),
  ...phone.filesIn('outbox'),
];

// The manager has a licence's file and an alert, and an edit and a file waiting.
beforeEach(async () => {
  business = await startBusiness();
  manager = await business.addPerson('manager');
  licence = await business.addDocument({
    fileKeys: [await uploadAs(business.owner)],
  });
  phone = await startPhone(manager);
  await phone.app.downloads.fetch(originalOf(licence.fileKeys[0]));
  await phone.device.alerts.replaceScheduled([{title: licence.title}]);
  phone.goOffline();
  const fileKeys = [...licence.fileKeys, await phone.pick('new.pdf')];
  await phone.save(changing(licence, {notes: 'In the safe', fileKeys}));
});

async function expectEditAndFileToArrive() {
  await phone.untilSent();
  expect(await business.read(licence)).toMatchObject({
    notes: 'In the safe',
    fileKeys: [expect.any(String), expect.any(String)],
  });
}

describe('after a sign-out', () => {
  beforeEach(async () => {
    await phone.signOut();
    phone.goOnline();
  });

  test('no cached record or downloaded file is left', () => {
    expect(cached()).toEqual([]);
  });

  test('no original from the camera or a picker is left', () => {
    expect(phone.disk.has('picked')).toBe(false);
  });

  test('no alert is left', () => {
    expect(phone.tray.scheduled).toEqual([]);
  });

  test('the next person neither sees nor sends the waiting edits', async () => {
    await phone.signIn(business.owner);
    await phone.app.outbox.flush();

    expect(phone.edits()).toEqual([]);
    expect(phone.network.count('PATCH|POST /files')).toBe(0);
  });

  test('the edit and its file are sent when their author is back, whoever came between', async () => {
    await phone.signIn(business.owner);
    await phone.signOut();
    await phone.signIn(manager);

    await expectEditAndFileToArrive();
  });
});

test('the edit and its file outlive a forced sign-out', async () => {
  const {refreshToken} = await phone.device.tokens.load();
  await manager.post('/auth/sign-out', {refreshToken});
  jest.setSystemTime(Date.now() + 15 * 60_000);
  phone.goOnline();
  await phone.untilPerson(person => !person);
  await phone.restart();
  await phone.signIn(manager);

  await expectEditAndFileToArrive();
});

test('a download that ends after a sign-out leaves nothing behind', async () => {
  await phone.reconnect();
  const fileKey = await uploadAs(manager);
  const held = phone.network.holdReply(fileKey);
  const downloading = phone.app.downloads.fetch(originalOf(fileKey));
  const finishDownload = await held;
  await phone.signOut();
  finishDownload();

  await expect(downloading).rejects.toThrow();
  expect(cached()).toEqual([]);
});

test('a sign-out clears the caches even if the alerts cannot be cleared', async () => {
  jest.spyOn(phone.device.alerts, 'clear').mockRejectedValue(new Error());
  await phone.signOut();

  expect(cached()).toEqual([]);
});

describe('for someone with a second workspace', () => {
  let other;

  beforeEach(async () => {
    const values = {name: 'Side', currency: 'USD', timeZone: 'UTC'};
    other = await manager.post('/workspaces', values);
  });

  async function enter({id}) {
    await phone.app.session.switchWorkspace(id);
    await phone.untilPerson(person => person.workspaceId === id);
  }

  test('waiting edits stay with their own workspace, and go on the return to it', async () => {
    await phone.save(creating('expense', business.expenseWith()));
    phone.network.treat('/documents|/expenses|/files', badGateway);
    phone.goOnline();
    await enter(other);
    phone.network.mend();
    await phone.app.outbox.flush();
    expect(phone.edits()).toEqual([]);
    expect(
      await withApi({...manager, workspaceId: other.id}).list('/expenses'),
    ).toEqual([]);

    await enter(business);
    await expectEditAndFileToArrive();
  });

  test('removal from the first clears its alerts', async () => {
    await business.owner.delete(`/members/${manager.uid}`);
    phone.goOnline();
    await phone.untilPerson(person => person.workspaceId === other.id);

    expect(phone.tray.scheduled).toEqual([]);
  });
});

test('a removed person’s phone erases all that it holds of the workspace', async () => {
  await business.owner.delete(`/members/${manager.uid}`);
  phone.goOnline();
  await until(() => unsent().length === 0);

  expect(phone.app.person).toMatchObject({uid: manager.uid, workspaceId: null});
  expect([...cached(), ...phone.tray.scheduled]).toEqual([]);
});

test('a removed person’s save is not called saved', async () => {
  await phone.reconnect();
  await business.owner.delete(`/members/${manager.uid}`);

  await expect(
    phone.save(changing(licence, {number: 'TL-2'})),
  ).rejects.toMatchObject({code: 'signed_out'});
});
