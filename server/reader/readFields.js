import {compact, uniq} from 'es-toolkit';
import {fieldsFor} from './fields/findFields.js';
import {rotate, square, toJpeg} from './files/bitmap.js';
import {MAX_SHOWN_PAGES, PICTURE_LONG_SIDE} from './limits.js';
import {ReadError} from './readError.js';
import {readPages} from './readPages.js';
import {legibleLines} from './text/legibleLines.js';
import {withSheets} from './text/sheets.js';

/** The child's side of `read`: fields, dates, and the pages that the review shows. */
export function readFields({files, hints, recognitionMs}) {
  const stopAt = Date.now() + recognitionMs;
  return withSheets(files, async sheets => {
    const found = await readPages(sheets, {hints, stopAt});
    const fields = fieldsFor(hints.purpose, found.fields);
    const values = compact(Object.values(fields));
    if (values.length === 0 && found.dates.length === 0) {
      throw new ReadError(Date.now() > stopAt ? 'timeout' : 'nothing_found');
    }

    const pages = [];
    for (const page of pagesToShow(sheets, values)) {
      pages.push({
        page,
        ...(await uprightPicture(sheets[page - 1], found.turns.get(page))),
        lines: legibleLines(found.pages[page - 1]),
      });
    }
    return {fields, dates: found.dates, pages};
  });
}

function pagesToShow(sheets, values) {
  const wanted = [
    1,
    ...sheets.filter(sheet => sheet.isPhoto).map(sheet => sheet.text.page),
    ...values.map(value => value.page),
    ...values.flatMap(value => value.alternatives).map(other => other.page),
  ];
  return uniq(wanted)
    .slice(0, MAX_SHOWN_PAGES)
    .sort((a, b) => a - b);
}

async function uprightPicture(sheet, turn) {
  const bounds = square(PICTURE_LONG_SIDE);
  const bitmap = await sheet.draw(bounds);
  return toJpeg(turn ? await rotate(bitmap, turn) : bitmap, bounds);
}
