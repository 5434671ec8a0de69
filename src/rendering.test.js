import {act, fireEvent, screen} from '@testing-library/react-native';
import {preparePhone} from '../dev/testing/app/phone';
import {
  openApp,
  pressAndroidBack,
  see,
  seeNo,
} from '../dev/testing/app/screens';
import {startBusiness} from '../dev/testing/app/server';
import List from './components/List';
import RecordRow from './components/RecordRow';
import * as Text from './components/Text';

const MANY = 300;

let business, licence, phone, app;

// Every word on a screen goes through Text, so its renders tell what rendered.
const textRenders = jest.spyOn(Text, 'default');

function wordsRenderedByTyping(input, text) {
  textRenders.mockClear();
  [...text].forEach((_, place) =>
    fireEvent.changeText(input, text.slice(0, place + 1)),
  );
  return [...new Set(textRenders.mock.calls.map(([{children}]) => children))];
}

const list = () => screen.UNSAFE_getByType(List).props.list;

beforeAll(async () => {
  business = await startBusiness();
  licence = await business.addDocument({expiryDate: '2025-03-20'});
  await business.addDocuments(MANY, place => ({title: `Permit ${place}`}));
});

beforeEach(async () => {
  phone = await preparePhone(business.owner);
  app = await openApp(phone);
});

test('typing in search renders no row until there is a pause', async () => {
  await app.show('Documents');

  expect(wordsRenderedByTyping(screen.getByRole('searchbox'), 'trade')).toEqual(
    [],
  );
  await seeNo(/^Permit/);
});

test.each(['DocumentForm', 'ExpenseForm'])(
  'typing in a field of %s renders no other',
  async name => {
    await app.show(name, {});

    expect(
      wordsRenderedByTyping(screen.getByLabelText('Title'), 'Lease'),
    ).toEqual(['Title']);
  },
);

test('a long list mounts under 50 rows', async () => {
  await app.show('Documents');
  await see('Trade licence');

  expect(list().data.length).toBeGreaterThan(MANY);
  expect(screen.UNSAFE_getAllByType(RecordRow).length).toBeLessThan(50);
});

test('Android’s back button closes a sheet first, and then the screen', async () => {
  await app.show('Document', {id: licence.id});
  fireEvent.press(screen.getByLabelText('More actions'));
  await see('Not renewing');

  await act(async () => pressAndroidBack());
  expect(screen.queryByText('Not renewing')).toBeNull();
  expect(app.navigation.getCurrentRoute().name).toBe('Document');

  await act(async () => pressAndroidBack());
  expect(app.navigation.getCurrentRoute().name).toBe('Dashboard');
});
