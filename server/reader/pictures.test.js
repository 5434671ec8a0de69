// The only tests that run the recogniser. Its pictures are slips, which are quick to read.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {makePdf, SLIP} from '../../dev/sampleDocuments/pdf.js';
import {photoOf} from '../../dev/sampleDocuments/photo.js';
import {plainPdf} from '../../dev/sampleDocuments/plain.js';
import {scanOf} from '../../dev/sampleDocuments/scan.js';
import {createReader} from './reader.js';

const reader = createReader();
after(() => reader.close());

const read = (...files) => reader.read({files});
const asPdf = bytes => ({bytes, type: 'application/pdf'});
const asPhoto = async (pdf, pose) => ({
  bytes: await photoOf(pdf, {longSide: 1200, ...pose}),
  type: 'image/jpeg',
});
const licence = await plainPdf(
  'Licence number: TL-2025/4817\nExpiry date: 20 March 2026',
  SLIP,
);

const POSES = {
  'with EXIF orientation 6': {turn: 270, orientation: 6},
  'with EXIF orientation 0': {orientation: 0},
  'upside down and in shadow, with no EXIF,': {turn: 180, shade: 0.6},
};

for (const [name, pose] of Object.entries(POSES)) {
  test(`a photo ${name} gives the printed number and date`, async () => {
    const {fields} = await read(await asPhoto(licence, pose));
    assert.equal(fields.number.value, 'TL-2025/4817');
    assert.equal(fields.expiryDate.value, '2026-03-20');
  });
}

test("a card's two photos are read as one, the back by its zone", async () => {
  const front = await plainPdf(
    'IDENTITY CARD\nDate of issue: 16 April 2022',
    SLIP,
  );
  const back = await makePdf(
    pdf =>
      pdf
        .font('Courier')
        .fontSize(20)
        .text('I<UTOD231458907<<<<<<<<<<<<<<<\n7408122F3204153UTO<<<<<<<<<<<6'),
    SLIP,
  );
  const {fields} = await read(await asPhoto(front), await asPhoto(back));
  assert.deepEqual(
    [fields.issueDate, fields.expiryDate].map(({value, page}) => [value, page]),
    [
      ['2022-04-16', 1],
      ['2032-04-15', 2],
    ],
  );
});

/** A page whose expiry date, and nothing else, is on a yellow patch. */
function drawHighlightedExpiry(pdf) {
  pdf.rect(290, 50, 130, 34).fill('yellow');
  pdf
    .fill('black')
    .fontSize(16)
    .text('Expiry date', 100, 60, {lineBreak: false})
    .text('20 March 2026', 300, 60, {lineBreak: false});
}

async function expiryIsOnYellow({fields, pages: [{jpeg, width, height}]}) {
  const {box} = fields.expiryDate;
  const marked = await sharp(jpeg)
    .extract({
      left: Math.round(box.x * width),
      top: Math.round(box.y * height),
      width: Math.round(box.width * width),
      height: Math.round(box.height * height),
    })
    .toBuffer();
  const [red, , blue] = (await sharp(marked).stats()).channels;
  return red.mean > 150 && blue.mean < 30;
}

test("a field's box marks its place on the straightened photo", async () => {
  const pdf = await makePdf(drawHighlightedExpiry, SLIP);
  assert.ok(await expiryIsOnYellow(await read(await asPhoto(pdf, {turn: 97}))));
});

test("a field's box marks its place on a PDF page that is stored turned", async () => {
  const turned = await makePdf(
    pdf => {
      pdf.page.dictionary.data.Rotate = 90;
      drawHighlightedExpiry(pdf.translate(0, pdf.page.height).rotate(-90));
    },
    {...SLIP, size: SLIP.size.toReversed()},
  );
  assert.ok(await expiryIsOnYellow(await read(asPdf(turned))));
});

test('a value in the text layer keeps its exact letters beside a label in the picture', async () => {
  const blank = await makePdf(pdf => pdf.text('Licence number', 72, 60), SLIP);
  const overlay = pdf =>
    pdf.text('IO-10O1', 220, 60).text('Moss Design Ltd', 72, 90);
  const {fields} = await read(asPdf(await scanOf(blank, {overlay})));
  assert.equal(fields.number.value, 'IO-10O1');
});

test("a watermark doesn't hide the labels in the picture behind it", async () => {
  const blank = await makePdf(pdf => pdf.text('Valid until', 72, 60), SLIP);
  const overlay = pdf =>
    pdf
      .text('2026-03-20', 420, 60)
      .fontSize(110)
      .opacity(0.04)
      .text('COPY', 60, 10, {lineBreak: false});
  const {fields} = await read(asPdf(await scanOf(blank, {overlay})));
  assert.equal(fields.expiryDate.value, '2026-03-20');
});

test('an issuer that a text PDF shows only as a picture is read', async () => {
  const letterhead = await makePdf(
    pdf => pdf.fontSize(20).text('Norvale Assurance Ltd', 72, 10),
    SLIP,
  );
  const overlay = pdf =>
    pdf
      .text('CERTIFICATE OF COVER', 72, 45)
      .text(`Valid until 2026-03-20\n${'and so on '.repeat(7)}`);
  const {fields} = await read(asPdf(await scanOf(letterhead, {overlay})));
  assert.equal(fields.issuer.value, 'Norvale Assurance Ltd');
});

test("a photo's text is given line by line", async () => {
  const {pages} = await reader.readText(await asPhoto(licence));
  assert.deepEqual(
    pages[0].lines.map(({text}) => text),
    ['Licence number: TL-2025/4817', 'Expiry date: 20 March 2026'],
  );
});

test("a thumbnail doesn't wait for readings that were asked for before it", async () => {
  const file = await asPhoto(licence);
  await reader.thumbnail(file);
  const reading = read(file, file).then(() => 'reading');
  const thumbnail = reader.thumbnail(file).then(() => 'thumbnail');
  assert.equal(await Promise.race([reading, thumbnail]), 'thumbnail');
  await reading;
});

test('a page with none of the fields gives nothing rather than a guess', async () => {
  const recipe = await plainPdf(
    '# Lemon Cake\nBeat 3 eggs with the sugar.\nBake for 40 minutes.',
    SLIP,
  );
  await assert.rejects(read(asPdf(recipe)), {reason: 'nothing_found'});
});
