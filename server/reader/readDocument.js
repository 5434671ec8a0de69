import {rotate, square, toJpeg} from './files/bitmap.js';
import {withFile} from './files/withFile.js';
import {MAX_PDF_PAGES, PICTURE_LONG_SIDE} from './limits.js';
import {ReadError} from './readError.js';
import {readPages} from './readPages.js';

// Recognition stops early enough to answer with what it has.
const RECOGNITION_SHARE_OF_DEADLINE = 0.75;

export function readDocument({bytes, type, monthFirst, deadlineMs}) {
  const stopAt = Date.now() + RECOGNITION_SHARE_OF_DEADLINE * deadlineMs;
  return withFile({bytes, type}, async file => {
    if (file.pageCount > MAX_PDF_PAGES) {
      throw new ReadError('too_large');
    }
    const {fields, turns} = await readPages(file, {monthFirst, stopAt});
    if (!Object.values(fields).some(Boolean)) {
      throw new ReadError(Date.now() > stopAt ? 'timeout' : 'nothing_found');
    }

    const pages = [];
    for (const page of pagesToShow(fields)) {
      pages.push({page, ...(await pictureOf(file, page, turns.get(page)))});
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

async function pictureOf(file, page, turn) {
  const bounds = square(PICTURE_LONG_SIDE);
  const bitmap = await file.draw(page, bounds);
  return toJpeg(turn ? await rotate(bitmap, turn) : bitmap, bounds);
}
