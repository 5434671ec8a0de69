import {act, fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {
  badGateway,
  requestLost,
  serverError,
  silence,
} from '../dev/testing/app/network';
import {pdfNamed, preparePhone} from '../dev/testing/app/phone';
import {openApp, returnToApp, see, seeNo} from '../dev/testing/app/screens';
import {startBusiness} from '../dev/testing/app/server';
import {until} from '../dev/testing/until';

let business, permit, phone, app;

beforeEach(async () => {
  business = await startBusiness();
  permit = await business.addDocument({
    title: 'Société Müller',
    number: 'CR-1755',
    expiryDate: '2025-03-02',
    fileKeys: [await business.owner.upload(pdfNamed('permit'), 'permit.pdf')],
  });
  await business.addDocument({title: 'Lease', expiryDate: '2026-01-01'});
  await business.addExpense();
  phone = await preparePhone(business.owner);
  app = await openApp(phone);
});

async function restartOffline() {
  app.close();
  phone.goOffline();
  app = await openApp(phone);
}

const button = name => screen.getByRole('button', {name});
const figure = name => screen.getAllByRole('button', {name})[0];
const markRentPaid = () =>
  fireEvent.press(screen.getByLabelText(/Mark.* paid/));

describe('started with no signal', () => {
  test('the app shows the last Dashboard, and when that was', async () => {
    jest.setSystemTime(Date.parse('2025-03-01T15:00:00Z'));
    await restartOffline();

    expect(await see(/^Offline/)).toHaveTextContent(/Last synced .*09:\d\d/);
    expect(figure('Active')).toHaveTextContent('1Active');
  });

  test('an older day’s cache shows today’s status, in counts and in lists', async () => {
    jest.setSystemTime(Date.parse('2025-03-03T09:00:00Z'));
    await restartOffline();
    expect(figure('Expiring')).toHaveTextContent('0Expiring');
    expect(figure('Expired')).toHaveTextContent('1Expired');

    await app.show('Documents', {filters: {status: 'expired'}});
    expect(await see('Société Müller')).toBeOnTheScreen();
  });

  test('search finds what is on the phone', async () => {
    await restartOffline();
    await app.show('Documents');
    fireEvent.changeText(screen.getByRole('searchbox'), 'societe muller');
    await seeNo('Lease');

    expect(await see('Société Müller')).toBeOnTheScreen();
  });

  test('the calendar shows what is due', async () => {
    await restartOffline();
    await app.show('Calendar', {view: 'agenda'});

    expect(await see('Office rent')).toBeOnTheScreen();
  });

  test('a document that was never opened shows its details', async () => {
    await restartOffline();
    await app.show('Document', {id: permit.id});

    expect(await see('CR-1755')).toBeOnTheScreen();
  });
});

describe('with the server’s replies held back', () => {
  beforeEach(async () => {
    app.close();
    phone.network.treat('', silence);
    app = await openApp(phone, undefined, {settles: false});
  });

  test.each([
    ['Dashboard', {}, 'Société Müller'],
    ['Documents', {}, 'All 2'],
    ['Calendar', {}, /^1 expiry/],
    ['Calendar', {view: 'agenda'}, 'Lease'],
    ['Calendar', {view: 'year'}, '1 expiry'],
    ['Expenses', {}, 'Office rent'],
    ['Expenses', {day: '2031-07-01'}, 'No expenses in this month'],
    ['Compare', {}, '+$100.00'],
  ])('%s with %j shows its full answer', async (name, params, words) => {
    act(() => app.navigation.navigate(name, params));
    expect(await see(words)).toBeOnTheScreen();
  });

  test('a search shows its full answer', async () => {
    act(() => app.navigation.navigate('Documents'));
    fireEvent.changeText(
      await until(() => screen.queryByRole('searchbox')),
      'lease',
    );
    expect(await see('All 1')).toBeOnTheScreen();
  });
});

test.each([
  ['a gateway’s error page', badGateway, /^Offline · Last synced/],
  [
    'a Wi-Fi sign-in page',
    () => ({status: 200, body: '<h1>Welcome</h1>'}),
    /^Offline · Last synced/,
  ],
  [
    'a server that fails',
    serverError,
    /^The server is not answering · Last synced/,
  ],
])(
  'behind %s, the app says that its data may be old',
  async (_, fate, words) => {
    phone.network.treat('', fate);
    returnToApp();
    expect(await see(words)).toBeOnTheScreen();
  },
);

describe('when the signal goes', () => {
  beforeEach(() => act(phone.goOffline));

  test.each([
    ['DocumentForm', 'Scanning needs a connection'],
    ['Team', 'Inviting needs a connection'],
  ])('%s says “%s”', async (name, reason) => {
    await app.show(name, {});

    expect(await see(reason)).toBeDisabled();
  });

  test('sharing is disabled, and says why', async () => {
    await app.show('Document', {id: permit.id});
    fireEvent.press(button('Share'));
    await see('Sharing needs a connection.');

    expect(await see('1 file')).toBeDisabled();
  });

  test('a file that could not be opened shows when the signal is back', async () => {
    await app.show('Viewer', permit);
    phone.goOnline();

    expect(await until(() => screen.queryByTestId(/\.pdf$/))).toBeOnTheScreen();
  });
});

test('marking an expense paid offline shows at once, in the totals too', async () => {
  await app.show('Expenses');
  act(phone.goOffline);
  markRentPaid();
  await see(/^Waiting/);

  expect(figure('Paid')).toHaveTextContent('Paid$100.00');
});

test('an edit that got through just before the signal went counts in the totals', async () => {
  await app.show('Expenses');
  phone.network.treat('^GET', requestLost);
  markRentPaid();
  await see(/^Offline/);

  expect(figure('Paid')).toHaveTextContent('Paid$100.00');
});

describe('a colleague’s deletion shows', () => {
  const pullToRefresh = () =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  test.each([
    ['returning to the app', returnToApp],
    ['a phone that is left alone', () => jest.advanceTimersByTime(15_000)],
    ['pull to refresh', pullToRefresh],
  ])('on %s', async (_, lookAgain) => {
    await see('Société Müller');
    await business.owner.delete(`/documents/${permit.id}`);
    await lookAgain();
    await seeNo('Société Müller');
    await app.settle();

    expect(figure('Expiring')).toHaveTextContent('0Expiring');
  });
});
