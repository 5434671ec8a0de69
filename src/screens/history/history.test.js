import {openScreen, see, tap} from '../../../dev/testing/app/screens';
import {startBusiness} from '../../../dev/testing/app/server';

let business, owner, licence;

beforeEach(async () => {
  business = await startBusiness();
  ({owner} = business);
  licence = await business.addDocument({expiryDate: '2025-03-20'});
});

test('history gives a change in words, with who made it', async () => {
  const manager = await business.addPerson('manager');
  await manager.patch(`/documents/${licence.id}`, {expiryDate: '2026-03-20'});
  await openScreen(owner, 'History', licence);

  expect(await see('20 Mar 2025 → 20 Mar 2026')).toBeOnTheScreen();
  expect(await see('Marcus Bell · 1 Mar 2025, 09:00')).toBeOnTheScreen();
});

test('Undo on the toast brings a deleted document back', async () => {
  await openScreen(owner, 'Document', licence);
  await tap('More actions');
  await tap('Delete');
  await see('Delete Trade licence?');
  await tap('Delete');
  await tap('Undo');
  await see('Restored.');

  expect(await owner.list('/documents')).toHaveLength(1);
});

test('a document is restored from the Bin', async () => {
  await owner.delete(`/documents/${licence.id}`);
  await openScreen(owner, 'Bin');
  await tap('Trade licence');
  await tap('Restore');
  await see('The Bin is empty');

  expect(await owner.list('/documents')).toHaveLength(1);
});

test('undoing a renewal shows the version before it', async () => {
  const renewed = await owner.post(`/documents/${licence.id}/renew`, {
    expiryDate: '2026-03-20',
  });
  await openScreen(owner, 'Document', renewed);
  await tap('More actions');
  await tap('Undo the renewal');
  await see('Undo the last renewal?');
  await tap('Undo the renewal');

  expect(await see('Expiring')).toBeOnTheScreen();
});
