import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {makePdf, SLIP} from '../../dev/sampleDocuments/pdf.js';
import {photoOf} from '../../dev/sampleDocuments/photo.js';
import {plainPdf} from '../../dev/sampleDocuments/plain.js';
import {receiptPdf} from '../../dev/sampleDocuments/receipt.js';
import {scanOf} from '../../dev/sampleDocuments/scan.js';
import {createReader} from './reader.js';

const reader = createReader();
after(() => reader.close());

const readPdf = bytes => reader.read({bytes, type: 'application/pdf'});
const readPhoto = async (pdf, pose) =>
  reader.read({bytes: await photoOf(pdf, pose), type: 'image/jpeg'});

const POSES = {
  'with EXIF orientation 6': {turn: 270, orientation: 6},
  'with EXIF orientation 0': {orientation: 0},
  'upside down with no EXIF': {turn: 180},
  'of 12 MP, sideways, skewed and in shadow': {
    turn: 97,
    shade: 0.6,
    longSide: 3600,
  },
};

for (const [name, pose] of Object.entries(POSES)) {
  test(`a photo ${name} gives the printed number and date`, async () => {
    const pdf = await certificatePdf({
      number: 'TL-2025/4817',
      expiryDate: '2026-03-20',
    });
    const {fields} = await readPhoto(pdf, pose);
    assert.equal(fields.number.value, 'TL-2025/4817');
    assert.equal(fields.expiryDate.value, '2026-03-20');
  });
}

test("a receipt's total is read from a photo", async () => {
  const items = [
    {name: 'Padlock', price: '12.40'},
    {name: 'Chain', price: '6.35'},
  ];
  const {fields} = await readPhoto(await receiptPdf({items}), {turn: -3});
  assert.equal(fields.amount.value, '18.75');
});

/** A page whose expiry date, and nothing else, is on a yellow patch. */
function drawHighlightedExpiry(pdf) {
  pdf.rect(290, 190, 130, 34).fill('yellow');
  pdf
    .fill('black')
    .fontSize(16)
    .text('Expiry date', 100, 200)
    .text('20 March 2026', 300, 200);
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
  const result = await readPhoto(await makePdf(drawHighlightedExpiry, SLIP), {
    turn: 100,
  });
  assert.ok(await expiryIsOnYellow(result));
});

test("a field's box marks its place on a PDF page that is stored turned", async () => {
  const turned = await makePdf(pdf => {
    pdf.page.dictionary.data.Rotate = 90;
    drawHighlightedExpiry(pdf.translate(0, pdf.page.height).rotate(-90));
  });
  assert.ok(await expiryIsOnYellow(await readPdf(turned)));
});

test('values in the text layer are matched with labels in the picture behind them', async () => {
  const blank = await makePdf(
    pdf => pdf.text('Licence number', 72, 100).text('Valid until', 72, 130),
    SLIP,
  );
  const overlay = pdf =>
    pdf.text('IO-10O1', 220, 100).text('2026-03-20', 220, 130);
  const {fields} = await readPdf(await scanOf(blank, {overlay}));
  assert.equal(fields.number.value, 'IO-10O1');
  assert.equal(fields.expiryDate.value, '2026-03-20');
});

test('a scanned contract is skimmed for the clause on its term', async () => {
  const clause =
    'Delivery. The Supplier shall deliver the goods with due care.\n---\n';
  const contract = await plainPdf(
    `# Supply Agreement\n${clause.repeat(3)}7. Term. This Agreement expires on June 30, 2028.\n---\nSigned`,
    SLIP,
  );
  const {fields} = await readPdf(await scanOf(contract));
  assert.equal(fields.expiryDate.value, '2028-06-30');
  assert.equal(fields.expiryDate.page, 4);
});

test("a watermark doesn't hide the labels in the picture behind it", async () => {
  const blank = await makePdf(pdf => pdf.text('Valid until', 72, 130), SLIP);
  const overlay = pdf =>
    pdf
      .text('2026-03-20', 420, 130)
      .fontSize(110)
      .opacity(0.04)
      .text('COPY', 60, 80, {lineBreak: false});
  const {fields} = await readPdf(await scanOf(blank, {overlay}));
  assert.equal(fields.expiryDate.value, '2026-03-20');
});

test('an issuer that a text PDF shows only as a picture is read', async () => {
  const letterhead = await makePdf(
    pdf => pdf.fontSize(20).text('Norvale Assurance Ltd', 72, 30),
    SLIP,
  );
  const overlay = pdf =>
    pdf
      .text('CERTIFICATE OF COVER', 72, 80)
      .text(`Valid until 2026-03-20\n${'and so on '.repeat(9)}`);
  const {fields} = await readPdf(await scanOf(letterhead, {overlay}));
  assert.equal(fields.issuer.value, 'Norvale Assurance Ltd');
});

test("a scan is read past a covering letter's mention of the old expiry", async () => {
  const renewal = await plainPdf(
    'Your current policy expires on 30 April 2026.\n---\nExpiry date: 30 April 2027',
    SLIP,
  );
  const {fields} = await readPdf(await scanOf(renewal));
  assert.equal(fields.expiryDate.value, '2027-04-30');
});
