// Recognition takes seconds a page, so what has been found decides what more is read.
import {isHigh, isLow} from './fields/choose.js';
import {findFields} from './fields/findFields.js';
import {MAX_RECOGNISED_PAGES} from './limits.js';
import {layOutPage} from './text/layout/page.js';
import {WORDS} from './wording/index.js';
import {fold} from './wording/phrases.js';

// With more scanned pages than this, those between the second and the last are skimmed.
const MAX_PAGES_READ_WHOLE = 4;

// "7. Term", "TERCERA.- Duración".
const TERM_CLAUSE = new RegExp(
  `^(\\S+ ){0,2}[\\d .:)-]*${WORDS.termHeading.source}`,
);

/**
 * Finds the fields in the sheets' text layers, then recognises sheets for as
 * long as that could add something. To what `findFields` gives it adds the
 * laid-out `pages`, and the `turns` that set them upright, by page number.
 */
export async function readPages(sheets, {hints, stopAt}) {
  const pages = sheets.map(sheet => layOutPage(sheet.text));
  const turns = new Map();
  let found = findFields(pages, hints);

  const scans = sheets.filter(
    (sheet, index) => sheet.isScan || (index === 0 && hidesWords(sheet, found)),
  );
  for (const {sheet, skimFor, isRequired} of readingOrder(scans)) {
    if (Date.now() < stopAt && (isRequired || isWorthReading(sheet, found))) {
      const trustsLayer = isProvenTrue(sheet, found);
      const text = await sheet.recognise({stopAt, skimFor, trustsLayer});
      turns.set(text.page, text.turn);
      pages[text.page - 1] = layOutPage(text);
      found = findFields(pages, hints);
    }
  }
  return {...found, pages, turns};
}

/** Whether the page may show what its text lacks: labels, a title or a logo, as a picture. */
function hidesWords(sheet, found) {
  const {title, issuer, issueDate, expiryDate} = found.fields;
  return (
    (!issueDate && !expiryDate) ||
    (sheet.hasBackdrop && !(title && found.kind && isComplete(found))) ||
    (hasScannersText(sheet) && !isComplete(found)) ||
    (found.kind !== 'contract' && (!issuer || isLow(issuer)))
  );
}

function hasScannersText({text}) {
  return text.words.some(word => word.certainty < 1);
}

/** A text layer that has given a date or a kind is no gibberish, and needs no second reading. */
function isProvenTrue(sheet, {kind, fields}) {
  return (
    !sheet.isScan &&
    !hasScannersText(sheet) &&
    Boolean(kind || fields.issueDate || fields.expiryDate)
  );
}

/** A covering letter may mention one expiry, and the paper behind it give another. */
function isWorthReading({text}, found) {
  const {expiryDate} = found.fields;
  const isInDoubt = expiryDate !== null && !isHigh(expiryDate);
  return !isComplete(found) || (isInDoubt && text.page <= MAX_PAGES_READ_WHOLE);
}

function isComplete({kind, fields: {amount, expiryDate}}) {
  return kind === 'bill'
    ? amount !== null && !isLow(amount)
    : expiryDate !== null;
}

/**
 * A contract's dates are in its opening, its clause on the term, and by its
 * signatures. Every photo is shown, so each is at least skimmed, which sets it upright.
 */
function readingOrder(scans) {
  const last = scans.length - 1;
  const steps = scans
    .map((sheet, index) => {
      const isMiddle =
        scans.length > MAX_PAGES_READ_WHOLE && index > 1 && index < last;
      return {
        sheet,
        skimFor: isMiddle ? opensTermClause : undefined,
        isRequired: sheet.isPhoto || sheet.text.page === 1,
      };
    })
    .filter((_, index) => index < MAX_RECOGNISED_PAGES - 1 || index === last);
  const secondLooks = steps
    .filter(({sheet, skimFor}) => sheet.isPhoto && skimFor)
    .map(({sheet}) => ({sheet}));
  return [...steps, ...secondLooks];
}

function opensTermClause(text) {
  return TERM_CLAUSE.test(fold(text));
}
