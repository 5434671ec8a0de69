import {expect, test} from './support/fixtures.js';

test.beforeEach(async ({business}) => {
  await business.addDocument({expiryDate: '2025-03-20', renewalCost: '500'});
  await business.addExpense({dueDate: '2025-03-20'});
  await business.addExpense({title: 'Water', dueDate: '2025-01-31'});
});

async function openCalendar({business, openPhone}, options) {
  const phone = await openPhone(business.owner, options);
  await phone.openTab('Calendar');
  return phone;
}

test('the calendar is the same at UTC+14 and at UTC-11', async ({
  business,
  openPhone,
}) => {
  async function calendarIn(timezoneId) {
    const phone = await openCalendar({business, openPhone}, {timezoneId});
    await phone.heading('Saturday 1 March').waitFor();
    await phone.tap('20 March, 1 expiry, 1 payment');
    await expect(phone.button(/^(Renew|Mark paid): /)).toHaveCount(2);
    await phone.button('1 overdue').waitFor();
    return phone.page.locator('body').ariaSnapshot();
  }

  expect(await calendarIn('Pacific/Kiritimati')).toBe(
    await calendarIn('Pacific/Pago_Pago'),
  );
});

test('an empty day points to the next one, where an expense is paid in place', async ({
  business,
  openPhone,
}) => {
  const phone = await openCalendar({business, openPhone});
  await phone.tap('Nothing on this day');
  await phone.tap('Mark paid: Office rent');

  await expect(phone.button('Office rent')).toContainText('Paid');
});

test('a swipe turns to the next month', async ({business, openPhone}) => {
  const phone = await openCalendar({business, openPhone});
  await phone.button('16 March').dragTo(phone.button('10 March'), {steps: 10});

  await expect(phone.button('April 2025')).toBeVisible();
});

test('what is overdue from earlier months opens from the agenda', async ({
  business,
  openPhone,
}) => {
  const phone = await openCalendar({business, openPhone});
  await phone.control('radio', 'Agenda').click();
  await phone.heading('Thursday 20 March').waitFor();
  await phone.tap('1 overdue');

  await expect(phone.button('Water')).toContainText('Overdue');
});

test('a filter holds from the year view to the month', async ({
  business,
  openPhone,
}) => {
  const phone = await openCalendar({business, openPhone});
  await phone.control('radio', 'Year').click();
  await phone.tap('Filters');
  await phone.choose('Kind', 'Documents');
  await phone.tap('Apply');
  await phone.tap('March 2025, 1 expiry, $500.00');

  await expect(phone.button(/^20 March, 1 expiry$/)).toBeVisible();
});

test('the link for my own calendar serves the expiries', async ({
  business,
  openPhone,
}) => {
  const phone = await openCalendar({business, openPhone});
  await phone.choose('Add to my calendar', 'Get my link');
  await phone.tap('Copy or send the link');

  const feed = await fetch(
    await phone.shareSheet.getByRole('link').getAttribute('href'),
  );
  expect(await feed.text()).toContain('SUMMARY:Expires: Trade licence');
});

test('on a small phone, a tapped day’s items come into view', async ({
  business,
  openPhone,
}) => {
  const phone = await openCalendar(
    {business, openPhone},
    {viewport: {width: 320, height: 568}},
  );

  await phone.tap('20 March');

  await expect(phone.button('Office rent')).toBeInViewport({ratio: 1});
  await expect(phone.button('Trade licence')).toBeInViewport({ratio: 1});
});

test('switching to dark recolours the days', async ({business, openPhone}) => {
  const phone = await openCalendar({business, openPhone});

  await phone.page.emulateMedia({colorScheme: 'dark'});

  await expect(phone.button('12 March').getByText('12')).toHaveCSS(
    'color',
    'rgb(230, 236, 245)',
  );
});

test('a live calendar link is ended only after a question', async ({
  business,
  openPhone,
}) => {
  const {url} = await business.owner.post('/calendar/feed');
  const phone = await openCalendar({business, openPhone});

  await phone.choose('Add to my calendar', 'Reset the link');
  await phone.tap('Cancel');

  expect((await fetch(url)).status).toBe(200);
});

test('a toast stays on its own screen', async ({business, openPhone}) => {
  const phone = await openCalendar({business, openPhone});
  await phone.choose('20 March', 'Mark paid: Office rent');
  await phone.button('Undo').waitFor();

  await phone.openTab('More');

  await expect(phone.button('Undo')).toBeHidden({timeout: 3000});
});
