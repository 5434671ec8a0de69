import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {mapValues} from 'es-toolkit';
import sharp from 'sharp';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {photoOf} from '../../dev/sampleDocuments/photo.js';
import {plainPdf} from '../../dev/sampleDocuments/plain.js';
import {MAX_FILES, MAX_PAGES} from './limits.js';
import {createReader} from './reader.js';

const reader = createReader();
after(() => reader.close());

const asPdf = bytes => ({bytes, type: 'application/pdf'});
const readPdf = (...pdfs) => reader.read({files: pdfs.map(asPdf)});

const LICENCE = {
  title: 'Street Trading Licence',
  issuer: 'Northwold Borough Council',
  number: 'ST-2025/0417',
  issueDate: '2025-05-14',
  expiryDate: '2026-05-13',
  amount: '385.00',
};
const licence = await certificatePdf({...LICENCE, fee: LICENCE.amount});

test('the fields of a PDF licence are read', async () => {
  const {fields} = await readPdf(licence);
  assert.deepEqual(
    mapValues(fields, field => field && field.value),
    {
      ...LICENCE,
      currency: 'USD',
      category: 'licence',
      holder: null,
      noticeDays: null,
      noticeMonths: null,
      autoRenewMonths: null,
    },
  );
});

test('a shown page comes with its lines', async () => {
  const {
    pages: [{lines}],
    fields,
  } = await readPdf(licence);
  assert.deepEqual(
    lines.find(({text}) => text === LICENCE.title).box,
    fields.title.box,
  );
});

test('pages are numbered across the files of a scan', async () => {
  const {fields} = await readPdf(
    await plainPdf('# Supply Agreement\nDate: 14 May 2025\n---\nDelivery'),
    await plainPdf('The term of this Agreement is two years.'),
  );
  assert.equal(fields.expiryDate.page, 3);
});

test('a scan of too many files is too large', async () => {
  await assert.rejects(readPdf(...Array(MAX_FILES + 1).fill(licence)), {
    reason: 'too_large',
  });
});

test('a reading stops when its signal aborts', async () => {
  const reading = reader.read(
    {files: [asPdf(licence)]},
    {signal: AbortSignal.timeout(1)},
  );
  await assert.rejects(reading, {reason: 'cancelled'});
});

test('a long contract comes with pictures of its first page and of the page with its end', async () => {
  const clause = `${'The Supplier shall deliver the goods with due care. '.repeat(60)}\n---\n`;
  const {fields, pages} = await readPdf(
    await plainPdf(
      `# Supply Agreement\n${clause.repeat(40)}This Agreement expires on June 30, 2028.\n${clause.repeat(20)}Signed`,
    ),
  );
  assert.equal(fields.expiryDate.page, 41);
  assert.deepEqual(
    pages.map(({page}) => page),
    [1, 41],
  );
});

test('reading leaves the bytes as they were', async () => {
  const bytes = Buffer.from(licence);
  await readPdf(bytes);
  assert.deepEqual(bytes, licence);
});

test('a PDF with only edit restrictions is read', async () => {
  const restricted = await certificatePdf({
    ...LICENCE,
    ownerPassword: 'owner',
    permissions: {modifying: false},
  });
  const {fields} = await readPdf(restricted);
  assert.equal(fields.number.value, LICENCE.number);
});

const behindStrayBytes = Buffer.concat([Buffer.alloc(1024, '*'), licence]);

test('a PDF behind 1,024 stray bytes is read', async () => {
  const {fields} = await readPdf(behindStrayBytes);
  assert.equal(fields.number.value, LICENCE.number);
});

test('a PDF behind 1,024 stray bytes gets a thumbnail', async () => {
  const file = {bytes: behindStrayBytes, type: 'application/pdf'};
  const {format} = await sharp(await reader.thumbnail(file)).metadata();
  assert.equal(format, 'jpeg');
});

test('a PDF that needs a password is refused as such', async () => {
  const locked = await certificatePdf({userPassword: 'secret'});
  await assert.rejects(readPdf(locked), {
    name: 'ReadError',
    reason: 'password',
  });
});

test('a PDF that was cut short is broken', async () => {
  await assert.rejects(readPdf(licence.subarray(0, 300)), {reason: 'broken'});
});

test('bytes that are no image are broken', async () => {
  const file = {bytes: Buffer.from('not a picture'), type: 'image/jpeg'};
  await assert.rejects(reader.read({files: [file]}), {reason: 'broken'});
});

test('a PDF with too many pages is too large', async () => {
  const tome = await plainPdf('Page\n---\n'.repeat(MAX_PAGES));
  await assert.rejects(readPdf(tome), {reason: 'too_large'});
});

test('an image with too many pixels is too large', async () => {
  const create = {width: 9000, height: 9000, channels: 3, background: 'white'};
  const bytes = await sharp({create}).png().toBuffer();
  await assert.rejects(reader.read({files: [{bytes, type: 'image/png'}]}), {
    reason: 'too_large',
  });
});

test('a thumbnail of a PDF or a photo is a JPEG 900 pixels wide', async () => {
  const files = [
    {bytes: licence, type: 'application/pdf'},
    {bytes: await photoOf(licence), type: 'image/jpeg'},
  ];
  for (const file of files) {
    const {format, width} = await sharp(
      await reader.thumbnail(file),
    ).metadata();
    assert.deepEqual({format, width}, {format: 'jpeg', width: 900});
  }
});
