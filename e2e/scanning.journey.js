import {setPlan} from '../dev/people.js';
import {receiptPdf} from '../dev/sampleDocuments/receipt.js';
import {expect, test} from './support/fixtures.js';
import {addWithFile, pickedLicence} from './support/samples.js';
import {openDocument, startDocument} from './support/steps.js';

async function scan(phone, licence) {
  await phone.tap('Scan with AI');
  await phone.pickFiles(await pickedLicence(licence));
}

test('a scanned licence fills the form only once its values are accepted', async ({
  business,
  openPhone,
}) => {
  const licence = {number: 'TL-7731/2025', expiryDate: '2026-03-20'};
  const phone = await openPhone(business.owner);
  await startDocument(phone, '');
  await scan(phone, licence);
  await expect(phone.button('Number')).toContainText('TL-7731/2025');
  await expect(phone.button('Expiry date')).toContainText('20 March 2026');
  await phone.tap('Back');
  await expect(phone.field('Number')).toHaveValue('');

  await phone.tap('Check what was read');
  await phone.tap(/^Use \d values$/);
  await expect(phone.field('Number')).toHaveValue('TL-7731/2025');
  await expect(phone.button('Expiry date')).toContainText('20 Mar 2026');
});

test('when the reader is unreachable the file stays and the form is editable', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await phone.page.route('**/api/scans', route => route.fulfill({status: 503}));
  await startDocument(phone, '');
  await scan(phone);

  await expect(phone.text('Could not read; fill in manually')).toBeVisible();
  await expect(phone.text('licence.pdf')).toBeVisible();
  await expect(phone.field('Title')).toBeEditable();
});

test('a corrected value replaces the typed one, with a warning', async ({
  business,
  openPhone,
}) => {
  await business.addDocument({expiryDate: '2025-03-20', number: 'OLD-1'});
  const phone = await openPhone(business.owner);
  await openDocument(phone);
  await phone.tap('Renew');
  await scan(phone);
  await phone.tap('Edit: Number');
  await phone.type('Correct value', 'NEW-2');

  await expect(phone.text('Replaces “OLD-1” in the form')).toBeVisible();
  await phone.tap(/^Use \d values$/);
  await expect(phone.field('Number')).toHaveValue('NEW-2');
});

test('a scan past the quota opens the Plan screen', async ({
  server,
  business,
  openPhone,
}) => {
  await setPlan(server, business.id, 'free');
  const fileKey = await business.owner.upload(
    (await pickedLicence()).buffer,
    'earlier.pdf',
  );
  for (let used = 0; used < 10; used += 1) {
    await business.owner.post('/scans', {fileKey});
  }
  const phone = await openPhone(business.owner);
  await startDocument(phone, '');
  await scan(phone);

  await expect(
    phone.text('You have used this month’s 10 AI scans.'),
  ).toBeVisible();
  await expect(phone.heading('Plan')).toBeVisible();
});

async function startReview({business, openPhone}, beforeScan) {
  const phone = await openPhone(business.owner);
  await startDocument(phone, '');
  await beforeScan?.(phone);
  await scan(phone, {issueDate: '2025-01-15'});
  return phone;
}

test('another date on the paper is one tap away', async ({
  business,
  openPhone,
}) => {
  const phone = await startReview({business, openPhone});

  await phone.tap('15 January 2025');

  await expect(phone.button('Expiry date')).toContainText('15 January 2025');
});

test('a tapped line of the page fills a field', async ({
  business,
  openPhone,
}) => {
  const phone = await startReview({business, openPhone});

  for (const button of [
    'For',
    'Pick from the page',
    'Authorised signatory',
    /^Use \d values$/,
  ]) {
    await phone.tap(button);
  }

  await expect(phone.field('For')).toHaveValue('Authorised signatory');
});

test('replacing “Does not expire” is announced', async ({
  business,
  openPhone,
}) => {
  const phone = await startReview({business, openPhone}, ({control}) =>
    control('switch', 'Does not expire').click(),
  );

  await expect(
    phone.text('Replaces “Does not expire” in the form'),
  ).toBeVisible();
});

test('a lost poll does not end a scan', async ({business, openPhone}) => {
  const phone = await startReview({business, openPhone}, ({page}) =>
    page.route('**/api/scans/*', route => route.abort(), {times: 1}),
  );

  await expect(phone.heading('Check what was read')).toBeVisible();
});

test('an attached file is scanned without a second copy', async ({
  business,
  openPhone,
}) => {
  await addWithFile(business);
  const phone = await openPhone(business.owner);
  await openDocument(phone);

  for (const button of [
    'Edit',
    'Scan with AI',
    'The attached file',
    /^Use \d values$/,
  ]) {
    await phone.tap(button);
  }

  await expect(phone.button(/^Remove /)).toHaveCount(1);
});

test('a receipt fills the expense form', async ({business, openPhone}) => {
  const phone = await openPhone(business.owner);
  await phone.choose(/^Add$/, 'Add expense');
  await phone.tap('Scan with AI');
  await phone.pickFiles({
    name: 'receipt.pdf',
    mimeType: 'application/pdf',
    buffer: await receiptPdf({currency: 'EUR'}),
  });

  await phone.choose('Use all', 'Use 4 values');

  await expect(phone.field('Amount')).toHaveValue('42.40');
  await expect(
    phone.button(/^(Currency: EUR|Due date: 18 Feb 2025)$/),
  ).toHaveCount(2);
});
