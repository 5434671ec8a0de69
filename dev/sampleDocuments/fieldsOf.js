import {fieldsFor, findFields} from '../../server/reader/fields/findFields.js';
import {layOutPage} from '../../server/reader/text/layout/page.js';
import {withSheets} from '../../server/reader/text/sheets.js';
import {plainPdf} from './plain.js';

/** What the reader's rules find in a `plainPdf` sketch, with no child process or recognition. */
export async function fieldsOf(sketch, hints) {
  return fieldsOfPdf(await plainPdf(sketch), hints);
}

export async function fieldsOfPdf(bytes, hints = {}) {
  const {fields} = findFields((await textOfPdf(bytes)).map(layOutPage), hints);
  return fieldsFor(hints.purpose, fields);
}

/** The dates that the review offers for a sketch. */
export async function datesOf(sketch) {
  const pages = await textOfPdf(await plainPdf(sketch));
  return findFields(pages.map(layOutPage)).dates;
}

/** Each page's words with their places. */
export function textOfPdf(bytes) {
  return withSheets([{bytes, type: 'application/pdf'}], sheets =>
    sheets.map(sheet => sheet.text),
  );
}

/** A field's value, then those of its alternatives. */
export function valuesOf(field) {
  return [field, ...field.alternatives].map(({value}) => value);
}
