import {withFile} from './files/withFile.js';
import {MAX_PDF_PAGES} from './limits.js';
import {PICTURE_BOUNDS, pictureOf} from './picture.js';
import {ReadError} from './readError.js';
import {readPages} from './readPages.js';

// Recognition stops early enough to answer with what it has.
const RECOGNITION_SHARE_OF_DEADLINE = 0.75;

export function readDocument({bytes, type, hints, deadlineMs}) {
  const stopAt = Date.now() + RECOGNITION_SHARE_OF_DEADLINE * deadlineMs;
  return withFile({bytes, type}, async file => {
    if (file.pageCount > MAX_PDF_PAGES) {
      throw new ReadError('too_large');
    }
    const {fields, pictures} = await readPages(file, {hints, stopAt});
    if (!Object.values(fields).some(Boolean)) {
      throw new ReadError(Date.now() > stopAt ? 'timeout' : 'nothing_found');
    }

    const pages = [];
    for (const page of pagesToShow(fields)) {
      const picture =
        pictures.get(page) ??
        (await pictureOf(await file.draw(page, PICTURE_BOUNDS)));
      pages.push({page, ...picture});
    }
    return {fields, pages};
  });
}

function pagesToShow(fields) {
  const values = Object.values(fields).flatMap(field =>
    field ? [field, ...field.alternatives] : [],
  );
  return [...new Set([1, ...values.map(value => value.page)])].sort(
    (a, b) => a - b,
  );
}
