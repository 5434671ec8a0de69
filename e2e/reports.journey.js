import {readFile} from 'node:fs/promises';
import {parse} from 'csv-parse/sync';
import {expect, test} from './support/fixtures.js';

const line = (phone, name) => phone.page.getByLabel(name, {exact: true});

/** The bytes of the file of this name in the share sheet. */
async function sharedFile(phone, name) {
  const download = phone.page.waitForEvent('download');
  await phone.shareSheet.getByRole('link', {name}).click();
  return readFile(await (await download).path());
}

async function openCompare(phone) {
  await phone.openTab('Expenses');
  await phone.tap('Compare');
}

test('comparing 1000 in January with 1200 in February shows +200 and +20%', async ({
  business,
  openPhone,
}) => {
  await business.addExpense({amount: '1000', dueDate: '2025-01-15'});
  await business.addExpense({amount: '1200', dueDate: '2025-02-15'});
  const phone = await openPhone(business.owner);

  await openCompare(phone);
  await phone.choose('Previous period', 'January 2025');
  await phone.choose('Current period', 'February 2025');

  await expect(line(phone, 'Difference: +$200.00, +20%')).toContainText(
    '+20%+$200.00',
  );
  await expect(
    line(phone, 'Rent: $1,000.00, $1,200.00, +$200.00, +20%'),
  ).toBeVisible();
});

test('quarters compare each currency apart, with a dash where there was nothing before', async ({
  business,
  openPhone,
}) => {
  await business.addExpense({
    amount: '80',
    currency: 'EUR',
    dueDate: '2023-05-01',
  });
  await business.addExpense({amount: '300', dueDate: '2025-03-31'});
  const phone = await openPhone(business.owner);

  await openCompare(phone);
  await phone.control('radio', 'Quarters').click();
  await phone.tap('Previous period');
  await phone.tap('Previous year');
  await phone.tap('Q2 2023');

  await expect(line(phone, 'Difference: +$300.00, —')).toBeVisible();
  await expect(line(phone, 'EUR: €80.00, €0.00, −€80.00, −100%')).toBeVisible();
});

test('exporting 3 expired documents as CSV shares a file of 3 rows and a header', async ({
  business,
  openPhone,
}) => {
  const expiries = ['2024-12-31', '2025-01-20', '2025-02-28'];
  for (const expiryDate of [...expiries, '2026-01-01']) {
    await business.addDocument({expiryDate});
  }
  const phone = await openPhone(business.owner, {
    timezoneId: 'Pacific/Pago_Pago',
  });

  await phone.openMore('Reports');
  await phone.tap('Filters');
  await phone.choose('Status', 'Expired');
  await phone.tap('Apply');
  await expect(line(phone, 'Expired: 3')).toBeVisible();
  await phone.tap('Export CSV');

  const file = await sharedFile(phone, 'Documents by status 2025-03-01.csv');
  const rows = parse(file, {bom: true, columns: true});
  expect(rows.map(row => row['Expiry date'])).toEqual(expiries);
});

test('a viewer looks further ahead for expiries and opens one from the table', async ({
  business,
  openPhone,
}) => {
  await business.addDocument({number: 'TL-42', expiryDate: '2025-05-20'});
  const phone = await openPhone(await business.addPerson('viewer'));

  await phone.openMore('Reports');
  await phone.choose('Report type', 'Expiring documents');
  await expect(phone.text('No document expires that soon.')).toBeVisible();
  await phone.control('radio', '90 days').click();
  await expect(phone.button(/^May 2025: 1$/)).toBeVisible();
  await phone.tap('Trade licence');

  await expect(phone.text('TL-42')).toBeVisible();
});

test('this year’s expenses are charted by quarter and shared as a PDF', async ({
  business,
  openPhone,
}) => {
  await business.addExpense({dueDate: '2024-12-10', recurrence: 'monthly'});
  const phone = await openPhone(business.owner);

  await phone.openMore('Reports');
  await phone.choose('Report type', 'Expenses by period');
  await phone.control('radio', 'Quarters').click();
  await expect(line(phone, 'Q4 2025: $200.00')).toBeVisible();
  await expect(phone.text('$1,100.00')).toBeVisible();
  await phone.tap('Export PDF');

  const file = await sharedFile(phone, 'Expenses by period 2025-03-01.pdf');
  expect(file.toString('latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('an export is in the language chosen in the app, not the phone’s', async ({
  business,
  openPhone,
}) => {
  await business.addDocument({expiryDate: '2025-05-20', renewalCost: '500'});
  const phone = await openPhone(business.owner);
  await phone.openMore('Settings');
  await phone.choose('Language', 'Español');
  await phone.tap('Atrás');

  await phone.tap('Informes');
  await phone.choose('Tipo de informe', 'Costes de renovación');
  await phone.tap('Exportar CSV');

  const file = await sharedFile(phone, 'Costes de renovación 2025-03-01.csv');
  expect(file.toString()).toContain('2025-05-20;Vigente;500,00;USD');
});

test('a column of the chart opens its rows', async ({business, openPhone}) => {
  await business.addExpense({title: 'March rent', dueDate: '2025-03-10'});
  await business.addExpense({title: 'May rent', dueDate: '2025-05-10'});
  const phone = await openPhone(business.owner);
  await phone.openMore('Reports');
  await phone.choose('Report type', 'Expenses by period');

  await phone.tap('May 2025: $100.00');

  await expect(phone.button(/ rent/)).toHaveText([/May rent/]);
});
