import {MAX_FILE_BYTES} from '@foredue/domain/files';
import {range} from 'es-toolkit';
import {badGateway, signInPage} from '../../dev/testing/app/network';
import {pdfNamed, startPhone, untilLater} from '../../dev/testing/app/phone';
import {startBusiness} from '../../dev/testing/app/server';
import {originalOf} from '../api/files';
import {STARRED} from '../sync/fileKeeper';
import {ROOM_FOR_FILES} from './downloads';

const DOWNLOAD = 'GET /files/[^/]+$';

let owner, addDocument, fileKey, licence, phone;

const upload = name => owner.upload(pdfNamed(name), name);
const open = key => phone.app.downloads.fetch(originalOf(key));
const textOf = async key => phone.disk.get(await open(key));
const isOnPhone = key =>
  phone.filesIn('downloads').some(path => path.endsWith(key));
async function syncOnWifi() {
  phone.device.connectivity.isOnWifi = async () => true;
  await phone.app.sync();
  await phone.app.keepFiles();
}

const star = ({lastingId}) =>
  phone.app.kept.set(STARRED, [lastingId]).then(phone.app.keepFiles);

beforeEach(async () => {
  const business = await startBusiness();
  ({owner, addDocument} = business);
  fileKey = await upload('2024.pdf');
  licence = await business.addDocument({
    expiryDate: '2025-03-20',
    fileKeys: [fileKey],
  });
  phone = await startPhone(owner);
});

test('a second opening makes no request, after a restart too', async () => {
  await open(fileKey);
  await open(fileKey);
  await phone.restart();

  expect(await textOf(fileKey)).toBe(pdfNamed('2024.pdf'));
  expect(phone.network.count(DOWNLOAD)).toBe(1);
});

test('two openings at once share one download', async () => {
  await Promise.all([open(fileKey), open(fileKey)]);

  expect(phone.network.count(DOWNLOAD)).toBe(1);
});

test('a file that this phone uploaded opens with no download', async () => {
  const key = await phone.app.uploads.upload(await phone.pick('mine.pdf'));

  expect(await textOf(key)).toBe(pdfNamed('mine.pdf'));
  expect(phone.network.count(DOWNLOAD)).toBe(0);
});

test('a file that has gone from the disk is downloaded again', async () => {
  phone.disk.delete(await open(fileKey));

  expect(await textOf(fileKey)).toBe(pdfNamed('2024.pdf'));
});

test('a download that failed is tried afresh at the next opening', async () => {
  phone.network.treat(DOWNLOAD, badGateway, 1);
  await expect(open(fileKey)).rejects.toMatchObject({code: 'unavailable'});

  expect(await textOf(fileKey)).toBe(pdfNamed('2024.pdf'));
});

describe('when every file is as large as can be', () => {
  const FILES_THAT_FIT = 5;

  beforeEach(() => {
    phone.app.kept.set(ROOM_FOR_FILES, 100);
    const {files} = phone.device;
    const {download} = files;
    files.download = async target => ({
      ...(await download(target)),
      size: MAX_FILE_BYTES,
    });
  });

  async function openOthers(count) {
    const keys = [];
    while (keys.length < count) {
      keys.push(await upload('other.pdf'));
      jest.advanceTimersByTime(1000);
      await open(keys.at(-1));
    }
    return keys;
  }

  test('the one that was opened longest ago makes room', async () => {
    await open(fileKey);
    const [oldest] = await openOthers(FILES_THAT_FIT - 1);
    await open(fileKey);
    await openOthers(1);

    expect([fileKey, oldest].map(isOnPhone)).toEqual([true, false]);
    expect(phone.filesIn('downloads')).toHaveLength(FILES_THAT_FIT);
  });

  test('Wi-Fi brings the files with the nearest deadlines, as many as fit', async () => {
    const keys = [fileKey];
    for (const year of range(2026, 2026 + FILES_THAT_FIT)) {
      keys.push(await upload('other.pdf'));
      await addDocument({
        expiryDate: `${year}-01-01`,
        fileKeys: keys.slice(-1),
      });
    }

    await syncOnWifi();

    expect(keys.filter(isOnPhone)).toEqual(keys.slice(0, FILES_THAT_FIT));
  });

  test('a starred document’s file never makes room', async () => {
    await star(licence);
    await openOthers(FILES_THAT_FIT + 1);

    expect(isOnPhone(fileKey)).toBe(true);
  });
});

describe('a star', () => {
  beforeEach(() => star(licence));

  const renewElsewhere = async () =>
    owner.post(`/documents/${licence.id}/renew`, {
      expiryDate: '2026-03-20',
      fileKeys: [await upload('2025.pdf')],
    });

  async function syncAndRestartOffline() {
    await phone.app.sync();
    await phone.app.keepFiles();
    phone.goOffline();
    await phone.restart();
  }

  test('follows a renewal, so the new file opens with no signal', async () => {
    const renewed = await renewElsewhere();
    await syncAndRestartOffline();

    const [newKey] = phone.shown(renewed).fileKeys;
    expect(await textOf(newKey)).toBe(pdfNamed('2025.pdf'));
  });

  test('does not leave the old version looking current', async () => {
    const renewed = await renewElsewhere();
    await syncAndRestartOffline();

    expect(phone.shown(licence).nextVersionId).toBe(renewed.id);
  });

  test('outlives a renewal that is undone', async () => {
    const {id} = await renewElsewhere();
    await phone.app.sync();
    await owner.post(`/documents/${id}/undo-renewal`);
    const added = await upload('annex.pdf');
    await owner.patch(`/documents/${licence.id}`, {addFileKeys: [added]});

    await syncAndRestartOffline();

    expect(await textOf(added)).toBe(pdfNamed('annex.pdf'));
  });
});

test('a file leaves the phone with its document', async () => {
  await open(fileKey);
  await owner.delete(`/documents/${licence.id}`);

  await phone.app.sync();
  await phone.app.keepFiles();

  expect(isOnPhone(fileKey)).toBe(false);
});

test('without Wi-Fi, a file that has no star stays on the server', async () => {
  await phone.app.keepFiles();

  expect(isOnPhone(fileKey)).toBe(false);
});

test('a Wi-Fi sign-in page is not kept as the file', async () => {
  phone.network.treat(DOWNLOAD, signInPage, 1);
  await expect(open(fileKey)).rejects.toMatchObject({code: 'unavailable'});

  expect(await textOf(fileKey)).toBe(pdfNamed('2024.pdf'));
});

test('a starred file whose download failed comes by itself', async () => {
  phone.network.treat(DOWNLOAD, badGateway, 1);

  await star(licence);

  expect(await untilLater(() => isOnPhone(fileKey))).toBe(true);
});
