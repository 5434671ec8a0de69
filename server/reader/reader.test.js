import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {makePdf, SLIP} from '../../dev/sampleDocuments/pdf.js';
import {photoOf} from '../../dev/sampleDocuments/photo.js';
import {plainPdf} from '../../dev/sampleDocuments/plain.js';
import {MAX_PDF_PAGES} from './limits.js';
import {createReader} from './reader.js';

const reader = createReader();
after(() => reader.close());

const readPdf = bytes => reader.read({bytes, type: 'application/pdf'});

const LICENCE = {
  title: 'Street Trading Licence',
  issuer: 'Northwold Borough Council',
  number: 'ST-2025/0417',
  issueDate: '2025-05-14',
  expiryDate: '2026-05-13',
  amount: '385.00',
};
const licence = await certificatePdf({...LICENCE, fee: LICENCE.amount});

test('all six fields are read from a PDF licence', async () => {
  const {fields} = await readPdf(licence);
  const values = Object.entries(fields).map(([name, {value}]) => [name, value]);
  assert.deepEqual(Object.fromEntries(values), LICENCE);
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

test("what was typed into a PDF form's field is read", async () => {
  const form = await makePdf(pdf => {
    pdf.font('Helvetica').initForm().text('Expiry date', 72, 104);
    pdf.formText('expiry', 200, 100, 160, 18, {
      value: '13 May 2026',
      fontSize: 12,
    });
  });
  const {fields} = await readPdf(form);
  assert.equal(fields.expiryDate.value, '2026-05-13');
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
  await assert.rejects(reader.read(file), {reason: 'broken'});
});

test('a PDF with too many pages is too large', async () => {
  const tome = await plainPdf('Page\n---\n'.repeat(MAX_PDF_PAGES));
  await assert.rejects(readPdf(tome), {reason: 'too_large'});
});

test('an image with too many pixels is too large', async () => {
  const create = {width: 9000, height: 9000, channels: 3, background: 'white'};
  const bytes = await sharp({create}).png().toBuffer();
  await assert.rejects(reader.read({bytes, type: 'image/png'}), {
    reason: 'too_large',
  });
});

test('a page with none of the fields gives nothing rather than a guess', async () => {
  const recipe = await plainPdf(
    '# Lemon Cake\nBeat 3 eggs with the sugar.\nBake for 40 minutes.',
    SLIP,
  );
  await assert.rejects(readPdf(recipe), {reason: 'nothing_found'});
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

test("a thumbnail doesn't wait for readings that were asked for before it", async () => {
  const slip = await plainPdf('Expires 13 May 2026', SLIP);
  const file = {bytes: await photoOf(slip), type: 'image/jpeg'};
  const reading = reader.read(file).then(() => 'reading');
  const thumbnail = reader.thumbnail(file).then(() => 'thumbnail');
  assert.equal(await Promise.race([reading, thumbnail]), 'thumbnail');
  await reading;
});
