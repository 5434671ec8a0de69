import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** The bytes of an A4 PDF that `draw` fills. `options` go to pdfkit. */
export function makePdf(draw, options = {}) {
  const pdf = new PDFDocument({size: 'A4', ...options});
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

/** '2026-03-14' as '14 March 2026'. */
export function dateInWords(isoDate, locale = 'en-GB') {
  return new Date(isoDate).toLocaleDateString(locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}

export function money(amount, currency = 'USD') {
  return Number(amount).toLocaleString('en-US', {style: 'currency', currency});
}

/** Options for a sixth of an A4 page, which is that much quicker to recognise. */
export const SLIP = {size: [595, 130], margin: 20};
