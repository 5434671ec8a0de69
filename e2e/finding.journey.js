import {range} from 'es-toolkit';
import {until} from '../dev/testing/until.js';
import {expect, test} from './support/fixtures.js';
import {addWithFile, pickedLicence} from './support/samples.js';
import {openDocument} from './support/steps.js';

test('from a cold start with no signal, a starred licence that a colleague attached is one tap away', async ({
  business,
  openPhone,
}) => {
  const {id} = await business.addDocument({expiryDate: '2026-03-20'});
  const manager = await business.addPerson('manager');
  const phone = await openPhone(business.owner);
  await openDocument(phone);
  await phone.control('switch', 'Star').click();
  const fileKey = await manager.upload(
    (await pickedLicence()).buffer,
    'scan.pdf',
  );
  await manager.patch(`/documents/${id}`, {addFileKeys: [fileKey]});
  await phone.restart();
  await expect
    .poll(() =>
      phone.page.evaluate(async () =>
        (await (await caches.open('files')).keys()).some(({url}) =>
          url.endsWith('.pdf'),
        ),
      ),
    )
    .toBe(true);
  await phone.cutOffServer();
  await phone.restart();

  await phone.tap('Trade licence');

  await expect(phone.text('Page 1 of 1')).toBeVisible();
});

test('a word inside a file is found from the Dashboard, and opens that file', async ({
  business,
  openPhone,
}) => {
  await addWithFile(business);
  await until(
    async () => (await business.owner.list('/search', {q: 'signatory'})).length,
  );
  const phone = await openPhone(business.owner);

  await phone.tap('Search');
  await phone.page.getByRole('searchbox').fill('signatory');
  await phone.tap(/Authorised signatory/);

  await expect(phone.text('Page 1 of 1')).toBeVisible();
});

test('five documents reach an outsider by one link with a password', async ({
  business,
  openPhone,
  page: outsider,
}) => {
  await Promise.all(
    range(5).map(number => addWithFile(business, {number: `TL-${number}`})),
  );
  const phone = await openPhone(business.owner);
  await phone.openTab('Documents');
  for (const button of ['Select', 'Select all', 'Share', 'Share a link']) {
    await phone.tap(button);
  }
  await phone.type('Password', 'sesame');
  await phone.tap('Make the link');

  await outsider.goto(
    await phone.shareSheet.getByRole('link').getAttribute('href'),
  );
  await outsider.getByLabel('Password').fill('sesame');
  await outsider.getByRole('button', {name: 'Open'}).click();

  await expect(outsider.getByRole('link', {name: 'Download PDF'})).toHaveCount(
    5,
  );
});
