import {dateInWords, makePdf, money} from './pdf.js';

const INK = '#1F2937';
const MUTED = '#5B6472';
const GOLD = '#B08D3C';
const PAPER = '#FFFDF7';
const LEFT = 90;
const WIDTH = 415;
const CENTRE = LEFT + WIDTH / 2;

/**
 * A one-page licence or certificate. Dates are 'YYYY-MM-DD'; a null number,
 * date or fee is left off. Other options, such as passwords, go to pdfkit.
 */
export function certificatePdf({
  title = 'Trade Licence',
  issuer = 'Port Alder Department of Commerce',
  holder = 'Juniper Bakery Ltd',
  number = 'TL-2025/004817',
  issueDate = '2025-03-21',
  expiryDate = '2026-03-20',
  fee = '1250.00',
  currency = 'USD',
  colour = '#17405F',
  ...pdfOptions
} = {}) {
  const kind =
    title.match(/licen[cs]e|permit|policy|registration/i)?.[0] ?? 'Certificate';
  const details = [
    [`${kind[0].toUpperCase()}${kind.slice(1).toLowerCase()} number`, number],
    ['Date of issue', issueDate && dateInWords(issueDate)],
    ['Expiry date', expiryDate && dateInWords(expiryDate)],
    ['Fee paid', fee && money(fee, currency)],
  ].filter(([, value]) => value);

  return makePdf(pdf => {
    drawFrame(pdf, colour);
    drawSeal(pdf, {x: CENTRE, y: 100, colour});
    drawHeading(pdf, {title, issuer, holder, colour});
    drawDetails(pdf, details);
    drawSignature(pdf);
    drawSeal(pdf, {x: LEFT + WIDTH - 60, y: 722, colour: GOLD});
  }, pdfOptions);
}

function drawFrame(pdf, colour) {
  const {width, height} = pdf.page;
  pdf.rect(0, 0, width, height).fill(PAPER);
  pdf
    .rect(26, 26, width - 52, height - 52)
    .lineWidth(5)
    .stroke(colour);
  pdf
    .rect(35, 35, width - 70, height - 70)
    .lineWidth(0.8)
    .stroke(GOLD);
}

function drawSeal(pdf, {x, y, colour}) {
  const star = (points, outer, inner) =>
    Array.from({length: points * 2}, (_, index) => {
      const radius = index % 2 ? inner : outer;
      const angle = (index * Math.PI) / points;
      return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
    });
  pdf.polygon(...star(28, 34, 30)).fill(colour);
  pdf.circle(x, y, 24).lineWidth(1).stroke(PAPER);
  pdf.polygon(...star(8, 18, 8)).fill(PAPER);
}

function drawHeading(pdf, {title, issuer, holder, colour}) {
  const centred = (text, font, size, ink, gapAfter) => {
    pdf.font(font).fontSize(size).fillColor(ink);
    pdf.text(text, LEFT, pdf.y, {width: WIDTH, align: 'center'});
    pdf.y += gapAfter;
  };
  pdf.y = 152;
  centred(issuer, 'Helvetica-Bold', 14, colour, 14);
  drawRule(pdf, {left: CENTRE - 40, width: 80, y: pdf.y, colour: GOLD});
  pdf.y += 34;
  centred(title, 'Times-Bold', title.length > 50 ? 22 : 30, colour, 26);
  centred('This is to certify that', 'Times-Italic', 13, MUTED, 12);
  centred(holder, 'Times-Bold', 20, INK, 12);
  centred(
    'has met the requirements that apply to it and is entered in the register, subject to the conditions under which this document was granted.',
    'Times-Roman',
    12,
    MUTED,
    0,
  );
}

function drawDetails(pdf, details) {
  const top = Math.max(pdf.y + 30, 460);
  details.forEach(([label, value], index) => {
    const y = top + index * 36;
    pdf
      .font('Helvetica')
      .fontSize(12)
      .fillColor(MUTED)
      .text(label, LEFT + 30, y);
    pdf.font('Helvetica-Bold').fillColor(INK).text(value, CENTRE, y);
    drawRule(pdf, {
      left: LEFT + 30,
      width: WIDTH - 60,
      y: y + 22,
      colour: '#E4DCC5',
    });
  });
}

function drawSignature(pdf) {
  pdf
    .path(
      'M132 726 c14 -44 26 -30 12 -4 s18 -26 24 -10 s12 -14 20 -2 s22 -8 54 -6',
    )
    .lineWidth(1.2)
    .stroke('#27408B');
  drawRule(pdf, {left: LEFT + 30, width: 150, y: 736, colour: MUTED});
  pdf
    .font('Helvetica')
    .fontSize(10)
    .fillColor(MUTED)
    .text('Authorised signatory', LEFT + 30, 743);
}

function drawRule(pdf, {left, width, y, colour}) {
  pdf
    .moveTo(left, y)
    .lineTo(left + width, y)
    .lineWidth(0.8)
    .stroke(colour);
}
