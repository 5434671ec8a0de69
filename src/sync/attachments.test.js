import {
  badGateway,
  replyLost,
  requestLost,
  silence,
} from '../../dev/testing/app/network';
import {pdfNamed, startPhone, untilLater} from '../../dev/testing/app/phone';
import {startBusiness} from '../../dev/testing/app/server';
import {until} from '../../dev/testing/until';
import {changing, creating, deleting, renewing, restoring} from './edits';

const UPLOAD = 'POST /files';
const NEXT_YEAR = {expiryDate: '2026-03-20', fileKeys: []};

let business, licence, rent, phone;

beforeEach(async () => {
  business = await startBusiness();
  licence = await business.addDocument({expiryDate: '2025-03-20'});
  rent = await business.addExpense();
  phone = await startPhone(business.owner);
});

async function attach(name = 'licence.pdf', text = pdfNamed(name)) {
  const localKey = await phone.pick(name, text);
  await phone.save(changing(licence, {fileKeys: [localKey]}));
  return localKey;
}

const takeFilesOff = () =>
  phone.save(changing(phone.shown(licence), {fileKeys: []}));

async function fileNamesOf({id}) {
  const files = await business.owner.list(`/documents/${id}/files`);
  return files.map(file => file.name);
}

test('a file attached offline reaches the server after a restart, name and all', async () => {
  const name = 'رخصة Łódź "A" 50%.pdf';
  phone.goOffline();
  await attach(name);
  await phone.restart();
  await phone.reconnect();

  expect(await fileNamesOf(licence)).toEqual([name]);
  expect(phone.filesIn('outbox')).toEqual([]);
});

test('pages keep their order when a later one was uploaded first', async () => {
  const fileKeys = [await phone.pick('1.pdf'), await phone.pick('2.pdf')];
  await phone.app.uploads.upload(fileKeys[1]);
  const saved = await phone.save(
    creating('document', business.documentWith({fileKeys})),
  );
  await phone.untilSent();

  expect(await fileNamesOf(saved)).toEqual(['1.pdf', '2.pdf']);
});

test('an upload that fails three times gets through on the fourth', async () => {
  phone.network.treat(UPLOAD, requestLost, 3);
  await attach();
  await untilLater(() => phone.network.count(UPLOAD) === 4);
  await phone.untilSent();

  expect(await fileNamesOf(licence)).toEqual(['licence.pdf']);
});

describe('an upload that keeps failing', () => {
  beforeEach(async () => {
    phone.network.treat(UPLOAD, badGateway);
    await attach();
    await untilLater(() => phone.edits()[0].uploadFailed);
  });

  test('rests after three retries', async () => {
    await phone.save(changing(rent, {amount: '150.00'}));

    expect(phone.network.count(UPLOAD)).toBe(4);
  });

  test('stays attached through a restart, and goes when it is retried', async () => {
    await phone.restart();
    expect(phone.shown(licence).fileKeys).toHaveLength(1);

    phone.network.mend();
    await phone.app.outbox.retry(phone.edits()[0]);
    await phone.untilSent();
    expect(await fileNamesOf(licence)).toEqual(['licence.pdf']);
  });

  test('is tried again by itself after a few minutes', async () => {
    phone.network.mend();
    jest.advanceTimersByTime(3 * 60_000);
    await phone.untilSent();

    expect(await fileNamesOf(licence)).toEqual(['licence.pdf']);
  });

  test('is dropped when its document is deleted', async () => {
    await phone.save(deleting(licence));

    expect([...phone.edits(), ...phone.filesIn('outbox')]).toEqual([]);
  });

  test('is kept when the deletion of its document is refused', async () => {
    await business.owner.post(`/documents/${licence.id}/renew`, NEXT_YEAR);
    await expect(phone.save(deleting(licence))).rejects.toThrow();

    expect(phone.filesIn('outbox')).toHaveLength(1);
    expect(phone.edits()).toMatchObject([{file: {name: 'licence.pdf'}}]);
  });
});

describe('a slow upload', () => {
  let finishUpload;

  beforeEach(async () => {
    const held = phone.network.holdReply(UPLOAD);
    await attach();
    finishUpload = await held;
  });

  test('does not keep a new expiry date from the server', async () => {
    await phone.save(changing(licence, {expiryDate: '2025-04-30'}));

    expect((await business.read(licence)).expiryDate).toBe('2025-04-30');
  });

  test('reaches its version before a renewal closes that', async () => {
    const renewed = await phone.save(renewing(licence, NEXT_YEAR));
    finishUpload();
    await phone.untilSent();

    expect(await fileNamesOf(licence)).toEqual(['licence.pdf']);
    expect(await fileNamesOf(renewed)).toEqual([]);
  });

  test('reaches both versions when a renewal keeps the files', async () => {
    const {fileKeys} = phone.shown(licence);
    const renewed = await phone.save(
      renewing(licence, {...NEXT_YEAR, fileKeys}),
    );
    const renewalIsSent = phone.network.holdReply('/renew');
    finishUpload();
    await renewalIsSent;
    await phone.restart();
    await phone.untilSent();

    expect(await fileNamesOf(renewed)).toEqual(['licence.pdf']);
  });

  test('holds back an expense that is linked to the waiting renewal', async () => {
    const {id: documentId} = await phone.save(renewing(licence, NEXT_YEAR));
    await phone.save(changing(rent, {documentId}));
    finishUpload();
    await phone.untilSent();

    expect(await business.read(rent)).toMatchObject({documentId});
  });

  test('is started again when it has hung for a minute', async () => {
    jest.advanceTimersByTime(60_000);
    await untilLater(() => phone.network.count(UPLOAD) === 2);
    await phone.untilSent();
    expect(await fileNamesOf(licence)).toEqual(['licence.pdf']);
  });

  test('can be cancelled, which lets the next file go', async () => {
    await attach('next.pdf');
    await phone.app.outbox.discard(phone.edits()[0]);
    await phone.untilSent();
    expect(await fileNamesOf(licence)).toEqual(['next.pdf']);
  });

  test('is not attached if the file was taken off meanwhile', async () => {
    await takeFilesOff();
    finishUpload();

    await phone.untilSent();

    expect(await fileNamesOf(licence)).toEqual([]);
  });
});

describe('an attachment whose reply was lost before a restart', () => {
  beforeEach(async () => {
    const held = phone.network.holdReply(UPLOAD);
    await attach();
    phone.network.treat('PATCH', replyLost, 1);
    (await held)();
    await until(() => !phone.app.connection.isOnline());
    phone.goOffline();
    await phone.restart();
  });

  test('is not uploaded again', async () => {
    await phone.reconnect();

    expect(phone.network.count(UPLOAD)).toBe(1);
    expect(await fileNamesOf(licence)).toEqual(['licence.pdf']);
  });

  test('can still be taken off', async () => {
    await takeFilesOff();
    await phone.reconnect();

    expect(await fileNamesOf(licence)).toEqual([]);
  });

  test('shows once when the copy has it too', async () => {
    phone.network.treat('PATCH', silence);
    phone.goOnline();
    await until(phone.app.copy.pull);

    expect(phone.shown(licence).fileKeys).toHaveLength(1);
  });
});

test('a file that is attached and taken off offline is never uploaded', async () => {
  phone.goOffline();
  await attach();
  await takeFilesOff();
  await phone.reconnect();

  expect(phone.network.count(UPLOAD)).toBe(0);
  expect(phone.filesIn('outbox')).toEqual([]);
});

describe('a receipt', () => {
  const setReceipt = async name =>
    phone.save(
      changing(phone.shown(rent), {receiptKey: await phone.pick(name)}),
    );

  test('that is replaced offline gives way to the new one, with nothing to review', async () => {
    phone.goOffline();
    await setReceipt('blurred.pdf');
    await setReceipt('sharp.pdf');
    await phone.reconnect();

    const {receiptKey} = await business.read(rent);
    const {data} = await business.owner.get(`/files/${receiptKey}`);
    expect(Buffer.from(data).toString()).toBe(pdfNamed('sharp.pdf'));
    expect(phone.edits()).toEqual([]);
  });

  test('that replaces a colleague’s says so', async () => {
    const receiptKey = await business.owner.upload(pdfNamed('a'), 'a.pdf');
    await business.owner.patch(`/expenses/${rent.id}`, {receiptKey});
    await setReceipt('mine.pdf');
    await phone.untilSent();

    expect(phone.edits()).toMatchObject([
      {overwritten: [{field: 'receiptKey', value: receiptKey}]},
    ]);
  });
});

test('a file that has gone from the phone is set aside, and says so', async () => {
  phone.goOffline();
  await attach();
  await phone.device.files.remove('outbox');
  await phone.reconnect();

  expect(phone.edits()).toMatchObject([{refusal: {code: 'file_missing'}}]);
});

test('a file that the server refuses is set aside with no retries', async () => {
  await attach('notes.pdf', 'Only text');
  await phone.untilSent();

  expect(phone.edits()).toMatchObject([{refusal: {code: 'file_type'}}]);
  expect(phone.network.count(UPLOAD)).toBe(1);
});

test('an empty file is turned away when it is picked', async () => {
  await expect(phone.pick('empty.pdf', '')).rejects.toThrow(
    'This file is empty.',
  );
  expect(phone.filesIn('outbox')).toEqual([]);
});

test('a file that was picked but never saved goes at the next launch', async () => {
  await phone.pick('licence.pdf');
  await phone.restart();

  expect(phone.filesIn('outbox')).toEqual([]);
});

test('a file outlives a deletion of its document that is undone before either is sent', async () => {
  phone.goOffline();
  await attach();
  const deletion = deleting(phone.shown(licence));
  await phone.save(deletion);
  await phone.save(restoring(deletion));

  await phone.reconnect();

  expect(await fileNamesOf(licence)).toEqual(['licence.pdf']);
});
