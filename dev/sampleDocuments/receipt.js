import {dateInWords, makePdf, money} from './pdf.js';

const PAGE_WIDTH = 240;
const MARGIN = 18;
const WIDTH = PAGE_WIDTH - 2 * MARGIN;

/** A till receipt for `items` of `{name, price}`. The date is 'YYYY-MM-DD'. */
export function receiptPdf({
  issuer = 'Larch Lane Hardware Ltd',
  number = 'R-204817',
  date = '2025-02-18',
  items = [
    {name: 'Smoke alarm', price: '24.90'},
    {name: 'Fire blanket', price: '17.50'},
  ],
  currency = 'USD',
} = {}) {
  const total = items.reduce((sum, item) => sum + Number(item.price), 0);
  const size = [PAGE_WIDTH, 270 + 30 * items.length];

  return makePdf(
    pdf => {
      pdf.font('Courier-Bold').fontSize(12).text(issuer, {align: 'center'});
      pdf
        .font('Courier')
        .fontSize(9.5)
        .moveDown()
        .text('SALES RECEIPT', {align: 'center'});
      drawDivider(pdf);
      drawEntry(pdf, 'Receipt no.', number);
      drawEntry(pdf, 'Date', dateInWords(date));
      drawDivider(pdf);
      for (const item of items) {
        drawEntry(pdf, item.name, money(item.price, currency));
      }
      drawDivider(pdf);
      drawEntry(pdf.font('Courier-Bold'), 'TOTAL', money(total, currency));
      drawEntry(pdf.font('Courier'), 'Debit card', money(total, currency));
      drawDivider(pdf);
      pdf.text('Thank you', {align: 'center'});
    },
    {size, margin: MARGIN},
  );
}

function drawEntry(pdf, label, value) {
  const {y} = pdf;
  pdf.text(value, MARGIN, y, {width: WIDTH, align: 'right'});
  pdf
    .text(label, MARGIN, y, {width: WIDTH - pdf.widthOfString(value) - 12})
    .moveDown(0.5);
}

function drawDivider(pdf) {
  const y = pdf.y + 6;
  pdf
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + WIDTH, y)
    .dash(2)
    .lineWidth(0.5)
    .stroke();
  pdf.y = y + 12;
}
