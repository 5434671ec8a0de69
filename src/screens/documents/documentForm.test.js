import {act} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {pdfNamed} from '../../../dev/testing/app/phone';
import {
  choose,
  openScreen,
  see,
  seeNo,
  tap,
  tapEach,
  typeInto,
} from '../../../dev/testing/app/screens';
import {startBusiness} from '../../../dev/testing/app/server';

let business, licence, app;

beforeEach(async () => {
  business = await startBusiness();
  licence = await business.addDocument({expiryDate: '2025-02-20'});
  app = await openScreen(business.owner, 'DocumentForm', {id: licence.id});
});

test('an expiry in the past is saved only after asking', async () => {
  await choose('Expiry date', '12 February 2025');
  await tap('Save');
  await see('12 February 2025 has already passed');
  expect((await business.read(licence)).expiryDate).toBe('2025-02-20');

  await tap('Save as expired');
  await see('Saved');
  expect((await business.read(licence)).expiryDate).toBe('2025-02-12');
});

test('turning "Does not expire" on and off keeps the date', async () => {
  await tap('Does not expire');
  await seeNo('20 Feb 2025');
  await tap('Does not expire');

  expect(await see('20 Feb 2025')).toBeOnTheScreen();
});

test('a cost of 0 is told to be left empty', async () => {
  typeInto('Renewal cost', '0');
  await tap('Save');

  expect(await see(/leave it empty/)).toBeOnTheScreen();
});

test('an eleventh file is named as left out', async () => {
  app.disk.set('picked', pdfNamed('page'));
  const picked = range(1, 12).map(page => ({
    uri: 'file:///picked',
    name: `page ${page}.pdf`,
    type: 'application/pdf',
  }));
  app.device.pickers = {pickFiles: async () => picked};
  act(app.goOffline);
  await tap('Attach files');
  await tap('Pick a PDF or file');

  expect(await see(/left out: page 11.pdf$/)).toBeOnTheScreen();
});

test('a number that exists can be saved as that document’s renewal', async () => {
  const {owner, addDocument, documentWith} = await startBusiness();
  await addDocument({number: 'TL-1755', expiryDate: '2025-03-20'});
  await openScreen(owner, 'DocumentForm', {
    initialValues: documentWith({number: 'tl 1755', expiryDate: '2026-03-20'}),
  });

  await tapEach('Save', 'Yes, renew it');

  await see('Version 2 · current');
  expect(await owner.list('/documents')).toHaveLength(1);
});

test('renaming a vehicle reaches all its papers', async () => {
  const {owner, addDocuments} = await startBusiness();
  await addDocuments(2, () => ({holder: 'Van 4'}));
  await openScreen(owner, 'Holders');

  await tapEach('More actions: Van 4', 'Rename');
  await act(async () => typeInto('Name', 'Van 5'));
  await tap('Save');

  await see('Saved');
  expect(await owner.list('/documents', {holder: 'Van 5'})).toHaveLength(2);
});
