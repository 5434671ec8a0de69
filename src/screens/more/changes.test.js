import {act, screen} from '@testing-library/react-native';
import {serverError} from '../../../dev/testing/app/network';
import {pdfNamed, preparePhone} from '../../../dev/testing/app/phone';
import {
  choose,
  openApp,
  openScreen,
  see,
  tap,
  tapEach,
  typeInto,
} from '../../../dev/testing/app/screens';
import {startBusiness} from '../../../dev/testing/app/server';
import {until} from '../../../dev/testing/until';
import {changing, creating} from '../../sync/edits';

let business, owner, app;

beforeEach(async () => {
  business = await startBusiness();
  ({owner} = business);
});

/** Saves the edit with no signal and a file, and reconnects after the colleague's work. */
async function saveOfflineDuring(colleaguesWork, editWith) {
  app = await openScreen(owner, 'Changes');
  act(app.goOffline);
  app.disk.set('picked', pdfNamed('new'));
  const fileKeys = [
    await app.services.uploads.keep({
      uri: 'file:///picked',
      name: 'new.pdf',
      type: 'application/pdf',
    }),
  ];
  await app.services.outbox.save(editWith(fileKeys));
  await colleaguesWork();
  app.goOnline();
}

test('a new document whose category was deleted reopens in its form, with its file', async () => {
  const {id: categoryId} = await owner.post('/categories', {
    name: 'Marine',
    kind: 'document',
  });
  await saveOfflineDuring(
    () => owner.delete(`/categories/${categoryId}`),
    fileKeys =>
      creating(
        'document',
        business.documentWith({categoryId, fileKeys, expiryDate: '2026-01-01'}),
      ),
  );

  await tap('Correct it');
  await choose('Category', 'Permit');
  await tap('Save');

  await until(() => app.services.outbox.unsent().length === 0);
  expect(await owner.list('/documents')).toMatchObject([
    {expiryDate: '2026-01-01', fileKeys: [expect.any(String)]},
  ]);
});

test('an edit of a document that was renewed reopens on the newest version', async () => {
  const licence = await business.addDocument({expiryDate: '2025-03-20'});
  await saveOfflineDuring(
    () =>
      owner.post(`/documents/${licence.id}/renew`, {expiryDate: '2026-03-20'}),
    fileKeys => changing(licence, {notes: 'In the safe', fileKeys}),
  );

  await tapEach('Correct it', 'Save');

  await see('Everything is sent');
  expect(await owner.list('/documents')).toMatchObject([
    {
      version: 2,
      expiryDate: '2026-03-20',
      notes: 'In the safe',
      fileKeys: [expect.any(String)],
    },
  ]);
});

describe('with an edit that cannot go, and a second workspace', () => {
  beforeEach(async () => {
    const phone = await preparePhone(owner);
    app = {...phone, ...(await openApp(phone))};
    await app.show('Workspaces');
    await owner.post('/workspaces', {
      name: 'Side',
      currency: 'USD',
      timeZone: 'UTC',
    });
    app.network.treat('POST /expenses', serverError);
    await app.services.outbox.save(creating('expense', business.expenseWith()));
    await app.services.sync();
    await tap('Side');
  });

  test('switching asks first', async () => {
    expect(await see('1 change has not been sent')).toBeOnTheScreen();
  });

  test('the other workspace says that it waits', async () => {
    await tap('Switch anyway');
    expect(
      await see('1 change is waiting in another workspace'),
    ).toBeOnTheScreen();
  });
});

test('a chat draft outlives a restart', async () => {
  const thread = {name: 'Thread', params: {threadId: 'general'}};
  app = await openScreen(owner, thread.name, thread.params);
  typeInto('Message', 'Half a thought');

  app.close();
  await openApp(app, [thread]);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});
