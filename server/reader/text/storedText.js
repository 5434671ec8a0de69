// A file's text in the form that is stored. Scanned pages are read one to a
// task, so that giving way to a scan loses only that page's work.
import {withFile} from '../files/withFile.js';
import {layOutPage} from './layout/page.js';
import {legibleLines} from './legibleLines.js';
import {sheetOf, withSheets} from './sheets.js';

/** Every page as its text layer gives it, and the numbers of those that need recognising. */
export function readLayers(file) {
  return withSheets([file], sheets => ({
    pages: sheets.map(sheet => toStored(sheet.text)),
    scanned: sheets.filter(sheet => sheet.isScan).map(sheet => sheet.text.page),
  }));
}

export function readScannedPage({file, page, recognitionMs}) {
  const stopAt = Date.now() + recognitionMs;
  return withFile(file, async opened => ({
    stored: toStored(await sheetOf(opened, page).recognise({stopAt})),
    remainingMs: stopAt - Date.now(),
  }));
}

function toStored(text) {
  return {page: text.page, lines: legibleLines(layOutPage(text))};
}
