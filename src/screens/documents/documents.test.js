import {act, screen} from '@testing-library/react-native';
import {silence} from '../../../dev/testing/app/network';
import {pdfNamed, preparePhone} from '../../../dev/testing/app/phone';
import {
  choose,
  openApp,
  openScreen,
  see,
  tap,
} from '../../../dev/testing/app/screens';
import {startBusiness} from '../../../dev/testing/app/server';
import {until} from '../../../dev/testing/until';
import {changing} from '../../sync/edits';

let business, owner;

beforeEach(async () => {
  business = await startBusiness();
  ({owner} = business);
});

test('a corrected date leaves only the coming reminders on show', async () => {
  const {id} = await business.addDocument({expiryDate: '2025-06-20'});
  await owner.patch(`/documents/${id}`, {expiryDate: '2025-07-20'});
  await openScreen(owner, 'Reminders', {id});
  await see('To come');

  expect(screen.queryByText('So far')).toBeNull();
});

test('a range of dates that ends before it starts says so', async () => {
  await openScreen(owner, 'Documents', {filters: {expiresFrom: '2025-03-20'}});
  await tap('Filters');
  await choose('Expires by', '10 March 2025');

  expect(
    await see('The last day cannot be before the first.'),
  ).toBeOnTheScreen();
});

test('a deleted document offers a way back, and no Retry', async () => {
  const {id} = await business.addDocument();
  await owner.delete(`/documents/${id}`);
  await openScreen(owner, 'Document', {id});
  await see('Go back');

  expect(screen.queryByText('Retry')).toBeNull();
});

test('a link to a document of the person’s other workspace switches to it', async () => {
  const other = await startBusiness();
  const {id} = await other.addDocument({number: 'FAR-1'});
  await other.owner.post('/members', {email: owner.email, role: 'viewer'});
  const [invitation] = await owner.list('/invitations');
  await owner.post(`/invitations/${invitation.id}/accept`);
  const app = await openApp(await preparePhone(owner));
  act(() => app.navigation.navigate('Document', {id}));

  expect(await see('FAR-1')).toBeOnTheScreen();
});

test('a screen that throws offers a way back', async () => {
  const app = await openScreen(owner, 'Documents');
  console.error.mockImplementation(() => {});
  await app.show('Viewer', {});
  await tap('Go back');
  await until(() => app.navigation.getCurrentRoute().name !== 'Viewer');
  console.error.mockClear();

  expect(app.navigation.getCurrentRoute().name).toBe('Documents');
});

test('no link can be made while a file is still uploading', async () => {
  const licence = await business.addDocument();
  const app = await openScreen(owner, 'Document', {id: licence.id});
  app.network.treat('POST /files', silence);
  app.disk.set('picked', pdfNamed('new'));
  const fileKeys = [
    await app.services.uploads.keep({
      uri: 'file:///picked',
      name: 'new.pdf',
      type: 'application/pdf',
    }),
  ];
  await app.services.outbox.save(changing(licence, {fileKeys}));
  await app.settle();
  await tap('Share');

  expect(await see('Share a link')).toBeDisabled();
});
