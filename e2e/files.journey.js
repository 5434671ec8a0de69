import {expect, test} from './support/fixtures.js';
import {addWithFile, pickedLicence} from './support/samples.js';
import {openDocument} from './support/steps.js';

async function startAttaching(business, openPhone) {
  const {id} = await business.addDocument();
  const phone = await openPhone(business.owner);
  await openDocument(phone);
  await phone.tap('Edit');
  await phone.tap('Attach files');
  return {
    phone,
    savedFiles: () => business.owner.list(`/documents/${id}/files`),
  };
}

test('part of a number finds its document', async ({business, openPhone}) => {
  await business.addDocument({title: 'Registration', number: 'CR-2024/001755'});
  await business.addDocument({title: 'Fleet insurance'});
  const phone = await openPhone(business.owner);
  await phone.openTab('Documents');
  await phone.page.getByRole('searchbox').fill('cr2024');

  await expect(phone.control('radio', 'All 1')).toBeVisible();
  await expect(phone.button(/^(Registration|Fleet)/)).toHaveText([
    /Registration/,
  ]);
});

test('a Dashboard count opens its list', async ({business, openPhone}) => {
  await business.addDocument({title: 'Old permit', expiryDate: '2025-02-01'});
  await business.addDocument({title: 'New permit', expiryDate: '2026-02-01'});
  const phone = await openPhone(business.owner);
  await phone.tap('1 Expired');

  await expect(phone.control('radio', 'Expired 1')).toBeChecked();
  await expect(phone.button(/ permit/)).toHaveText([/Old permit/]);
});

test('an attached PDF opens in the viewer', async ({business, openPhone}) => {
  const {phone, savedFiles} = await startAttaching(business, openPhone);
  await phone.pickFiles(await pickedLicence());
  await phone.tap('Save');
  await phone.tap('Open the file');

  await expect(phone.text('Page 1 of 1')).toBeVisible();
  await expect.poll(savedFiles).toMatchObject([{name: 'licence.pdf'}]);
});

test('the camera attaches several pages, without the one retaken', async ({
  business,
  openPhone,
}) => {
  const {phone, savedFiles} = await startAttaching(business, openPhone);
  await phone.tap('Take a photo');
  await phone.choose('Take photo', 'Retake');
  await phone.choose('Take photo', 'Next page');
  await phone.choose('Take photo', 'Use 2 photos');
  await expect(phone.text('Uploaded')).toHaveCount(2);
  await phone.tap('Save');

  await expect.poll(savedFiles).toHaveLength(2);
});

test('a denied camera is explained, with a file pick offered', async ({
  business,
  openPhone,
}) => {
  const {phone} = await startAttaching(business, openPhone);
  await phone.deny('camera');
  await phone.tap('Take a photo');

  await expect(phone.control('dialog', 'The camera is off')).toContainText(
    'Pick a PDF or file',
  );
});

test('a file whose upload failed is still there to retry after a restart', async ({
  business,
  openPhone,
}) => {
  const {phone, savedFiles} = await startAttaching(business, openPhone);
  await phone.page.route('**/api/files', route => route.fulfill({status: 502}));
  await phone.pickFiles(await pickedLicence());
  await phone.text('Upload failed, retry').waitFor();
  await phone.tap('Save');
  await phone.button('Open the file').waitFor();
  await phone.restart();
  await openDocument(phone);
  await phone.text('Upload failed, retry').waitFor();

  await phone.restoreServer();
  await phone.tap('licence.pdf');
  await expect.poll(savedFiles).toMatchObject([{name: 'licence.pdf'}]);
});

test('two taps put a file in the share sheet, named after its document', async ({
  business,
  openPhone,
}) => {
  await addWithFile(business);
  const phone = await openPhone(business.owner);
  await openDocument(phone);
  await phone.choose('Share', 'Send the files');

  await expect(phone.shareSheet).toContainText('Trade licence.pdf');
});

test('a long press shares several documents at once', async ({
  business,
  openPhone,
}) => {
  await addWithFile(business);
  await addWithFile(business, {title: 'Fleet insurance'});
  const phone = await openPhone(business.owner);
  await phone.openTab('Documents');
  await phone.button('Trade licence').hover();
  await phone.page.mouse.down();
  await phone.heading('1 selected').waitFor();
  await phone.page.mouse.up();
  await phone.choose('Fleet insurance', 'Share');
  await phone.tap('Send the files');

  await expect(phone.shareSheet.getByRole('link')).toHaveText([
    'Trade licence.pdf',
    'Fleet insurance.pdf',
  ]);
});

test('a shared link opens with no account until it is revoked', async ({
  business,
  openPhone,
  page,
}) => {
  await addWithFile(business);
  const phone = await openPhone(business.owner);
  await openDocument(phone);
  await phone.choose('Share', 'Share a link');
  await phone.tap('Make the link');
  await page.goto(
    await phone.shareSheet.getByRole('link').getAttribute('href'),
  );
  await expect(page.getByText('Valid until 20 March 2025')).toBeVisible();

  await phone.tap('Close');
  await phone.tap('Shared links');
  await phone.choose('Revoke link', 'Revoke link');
  await phone.text('The link no longer works.').waitFor();
  await page.reload();
  await expect(page.getByText('This link does not work')).toBeVisible();
});
