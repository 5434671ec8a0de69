import {findFields} from '../../server/reader/fields/findFields.js';
import {withFile} from '../../server/reader/files/withFile.js';
import {layOutPage} from '../../server/reader/layout/page.js';
import {plainPdf} from './plain.js';

/** What the reader's rules find in a `plainPdf` sketch, with no child process or recognition. */
export async function fieldsOf(sketch, hints) {
  return fieldsOfPdf(await plainPdf(sketch), hints);
}

export function fieldsOfPdf(bytes, hints) {
  return withFile({bytes, type: 'application/pdf'}, file => {
    const pages = Array.from({length: file.pageCount}, (_, index) =>
      layOutPage({number: index + 1, ...file.textLayer(index + 1)}),
    );
    return findFields(pages, hints).fields;
  });
}

/** A field's value, then those of its alternatives. */
export function valuesOf(field) {
  return [field, ...field.alternatives].map(({value}) => value);
}
