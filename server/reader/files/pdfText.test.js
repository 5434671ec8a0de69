import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOfPdf} from '../../../dev/sampleDocuments/fieldsOf.js';
import {makePdf} from '../../../dev/sampleDocuments/pdf.js';

async function expiryOf(draw) {
  const {expiryDate} = await fieldsOfPdf(await makePdf(draw));
  return expiryDate?.value;
}

test('a slanted watermark does not come between a label and its value', async () => {
  const expiry = await expiryOf(pdf =>
    pdf
      .text('Expires', 72, 200)
      .text('30 June 2026', 400, 200)
      .rotate(-30, {origin: [200, 210]})
      .text('COPY 4417', 200, 215),
  );
  assert.equal(expiry, '2026-06-30');
});

test('figures that are set a little apart are read as one', async () => {
  const expiry = await expiryOf(pdf => {
    pdf.text('Expires', 72, 200);
    [...'2026-06-30'].reduce((left, figure) => {
      pdf.text(`${figure} `, left, 200, {lineBreak: false});
      return left + pdf.widthOfString(figure) + 1;
    }, 200);
  });
  assert.equal(expiry, '2026-06-30');
});

test('rows stay apart in a font that claims the height of several', async () => {
  const expiry = await expiryOf(pdf => {
    const font = pdf.ref({
      Type: 'Font',
      Subtype: 'TrueType',
      BaseFont: 'Towering',
      Encoding: 'WinAnsiEncoding',
      FontDescriptor: {
        Type: 'FontDescriptor',
        Flags: 32,
        Ascent: 3000,
        Descent: -2000,
        FontBBox: [0, -2000, 1000, 3000],
      },
    });
    font.end();
    pdf.page.fonts.Tall = font;
    const row = (text, top) =>
      pdf.addContent(`BT /Tall 10 Tf 1 0 0 -1 72 ${top} Tm (${text}) Tj ET`);
    row('Valid until', 200);
    row('30 June 2026', 212);
  });
  assert.equal(expiry, '2026-06-30');
});

test("what was typed into a PDF form's field is read", async () => {
  const expiry = await expiryOf(pdf => {
    pdf.font('Helvetica').initForm().text('Expiry date', 72, 104);
    pdf.formText('expiry', 200, 100, 160, 18, {
      value: '13 May 2026',
      fontSize: 12,
    });
  });
  assert.equal(expiry, '2026-05-13');
});
