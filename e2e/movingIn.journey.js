import {range} from 'es-toolkit';
import {valuesOf} from '../dev/testing/business.js';
import {expect, test} from './support/fixtures.js';
import {pickedLicence} from './support/samples.js';
import {createWorkspace, signIn, startDocument} from './support/steps.js';

const sheetOf = (...lines) => ({
  name: 'dates.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

async function preview(phone, sheet) {
  await phone.tap('Import a spreadsheet');
  await phone.pickFiles(sheet, 'Choose a file');
}

async function addPapers(phone, files) {
  await phone.tap(/^Add$/);
  await phone.tap('Add many PDFs or photos');
  await phone.pickFiles(files);
}

test('sign-up to 300 documents with planned reminders takes at most 20 taps', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  const taps = await phone.countTaps();

  await signIn(phone, server, 'nadia@harbor.example');
  await createWorkspace(phone, 'Harbor Group');
  await preview(
    phone,
    sheetOf(
      'Employee,Passport expiry,Visa expiry,Licence expiry',
      ...range(100).map(
        row => `Driver ${row},25/04/2031,14/09/2025,30/06/2026`,
      ),
    ),
  );
  await phone.tap('Import 300 documents');
  await phone.tap('See the documents');

  await expect(phone.control('radio', 'All 300')).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(20);
  await phone.tap('Visa');
  await expect(phone.button('Reminders')).toContainText(
    'Next reminder 16 Jun 2025',
  );
});

test('dates that read both ways are asked about once, and a bad row is corrected in place', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await preview(
    phone,
    sheetOf('Document,Expiry date', 'Lease,03/04/2026', 'Permit,ask Sam'),
  );

  await phone.tap('4 March 2026');
  await phone.control('radio', 'Problems 1').click();
  await phone.tap('Permit');
  await phone.chooseDay('Expiry date', '2026-05-20');
  await phone.tap('Save');
  await phone.tap('Import 2 documents');

  await expect(phone.text('2 documents imported')).toBeVisible();
  expect(
    valuesOf(await business.owner.get('/documents'), 'expiryDate'),
  ).toEqual(['2026-03-04', '2026-05-20']);
});

test('the tray attaches, renews and adds with one tap each', async ({
  business,
  openPhone,
}) => {
  await business.addDocument({number: 'TL-1001', expiryDate: '2026-03-20'});
  await business.addDocument({
    title: 'Fire permit',
    number: 'FP-2002',
    expiryDate: '2025-03-20',
  });
  const phone = await openPhone(business.owner);
  await addPapers(phone, [
    await pickedLicence({number: 'TL-1001', expiryDate: '2026-03-20'}),
    await pickedLicence({
      title: 'Fire permit',
      number: 'FP-2002',
      expiryDate: '2026-04-20',
    }),
    await pickedLicence({
      title: 'Signboard permit',
      number: 'SP-3003',
      expiryDate: '2026-05-20',
    }),
  ]);
  await expect(phone.text('Read', {exact: true})).toHaveCount(3);

  for (const button of [
    'Review 3 papers',
    'Attach it',
    'Save the renewal',
    'Add as a new document',
  ]) {
    // Slowly enough not to be a double tap.
    await phone.button(button).click({delay: 600});
  }

  await expect
    .poll(async () =>
      (await business.owner.list('/documents')).map(
        ({title, version, fileKeys}) => [title, version, fileKeys.length],
      ),
    )
    .toEqual([
      ['Trade licence', 1, 1],
      ['Fire permit', 2, 1],
      ['Signboard permit', 1, 1],
    ]);
});

test('the next document of a kind takes at most 12 taps', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await startDocument(phone, 'Trade licence');
  await phone.chooseDay('Expiry date', '2026-03-20');
  await phone.tap('Save and add another');
  await expect(phone.field('Title')).toHaveValue('');
  const taps = await phone.countTaps();

  await phone.type('Title', 'Food licence');
  await phone.type('Number', 'FL-77');
  await phone.tap('Expiry date');
  await phone.type('Type the date, or choose it', '31/12/26');
  await phone.tap('31 December 2026');
  await phone.tap(/^Save$/);

  await expect(phone.text('Expires 31 Dec 2026')).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(12);
});

test('a paper with an earlier expiry than its document’s can correct it', async ({
  business,
  openPhone,
}) => {
  await business.addDocument({number: 'TL-1001', expiryDate: '2026-12-03'});
  const phone = await openPhone(business.owner);
  await addPapers(
    phone,
    await pickedLicence({number: 'TL-1001', expiryDate: '2026-03-12'}),
  );

  await phone.choose('Review 1 paper', 'Attach it');
  await phone.tap('Correct the document’s date');

  await expect
    .poll(async () =>
      valuesOf(await business.owner.get('/documents'), 'expiryDate'),
    )
    .toEqual(['2026-03-12']);
});

test('a paper with a known title and another number is first of all a new document', async ({
  business,
  openPhone,
}) => {
  await business.addDocument({number: 'TL-1001', expiryDate: '2025-04-20'});
  const phone = await openPhone(business.owner);
  await addPapers(
    phone,
    await pickedLicence({number: 'TL-7777', expiryDate: '2025-11-20'}),
  );

  await phone.tap('Review 1 paper');

  await expect(phone.button('Add as a new document')).toBeVisible();
});
