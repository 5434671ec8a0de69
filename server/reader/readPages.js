import {agree, combineWords} from './combineWords.js';
import {LOW, MEDIUM} from './fields/choose.js';
import {findFields} from './fields/findFields.js';
import {square} from './files/bitmap.js';
import {rescale} from './layout/boxes.js';
import {layOutPage} from './layout/page.js';
import {MAX_RECOGNISED_PAGES, RECOGNITION_LONG_SIDE} from './limits.js';
import {pictureOf} from './picture.js';
import {recognisePage} from './recognition/recognisePage.js';
import {fold} from './wording/phrases.js';
import {TERM_HEADING} from './wording/terms.js';

// Fewer words than this over a picture are a scanner's stamp or a form's values.
const MIN_WORDS_OVER_PICTURE = 25;

// With more scanned pages than this, those between the second and the last are skimmed.
const MAX_PAGES_READ_WHOLE = 4;

/**
 * Finds the fields from the text layer, then recognises pages for as long as
 * that could add something. `pictures` shows each of those upright.
 */
export async function readPages(file, {hints, stopAt}) {
  const layers = Array.from({length: file.pageCount}, (_, index) => ({
    number: index + 1,
    ...file.textLayer(index + 1),
  }));
  const pages = layers.map(layer =>
    layOutPage(isGarbled(layer) ? {...layer, words: []} : layer),
  );
  let found = findFields(pages, hints);
  const pictures = new Map();

  const scans = layers.filter(
    layer => isScan(layer) || (layer.number === 1 && hidesWords(layer, found)),
  );
  for (const {layer, skimFor} of readingOrder(scans)) {
    if (Date.now() > stopAt || !isWorthReading(layer, found)) {
      break;
    }
    const bitmap = await file.draw(layer.number, square(RECOGNITION_LONG_SIDE));
    const known = isProvenTrue(layer, found)
      ? pages[0].lines.map(({box}) => rescale(box, layer, bitmap))
      : undefined;
    const recognised = await recognisePage(bitmap, {stopAt, skimFor, known});
    if (recognised.words.length > 0) {
      const {turn, ...page} =
        known || agree(layer, recognised)
          ? combineWords(layer, recognised)
          : recognised;
      pictures.set(layer.number, await pictureOf(bitmap, turn));
      pages[layer.number - 1] = layOutPage({number: layer.number, ...page});
      found = findFields(pages, hints);
    }
  }
  return {fields: found.fields, pictures};
}

/** A font without a character map gives control and private-use characters. */
function isGarbled({words}) {
  return (
    words.filter(word => /[\p{C}\uFFFD]/u.test(word.text)).length >
    0.4 * words.length
  );
}

function isScan(layer) {
  return (
    layer.words.length < (layer.hasBackdrop ? MIN_WORDS_OVER_PICTURE : 1) ||
    isGarbled(layer)
  );
}

/** Whether the page may show what its text lacks: labels, a title or a logo, as a picture. */
function hidesWords(layer, found) {
  const {title, issuer, issueDate, expiryDate} = found.fields;
  return (
    (!issueDate && !expiryDate) ||
    (layer.hasBackdrop && !(title && found.kind && isComplete(found))) ||
    (isScannersText(layer) && !isComplete(found)) ||
    (found.kind !== 'contract' && !(issuer?.confidence > LOW))
  );
}

function isScannersText({words}) {
  return words.some(word => word.certainty < 1);
}

/** A text layer that has given a date or a kind is no gibberish, and needs no second reading. */
function isProvenTrue(layer, {kind, fields}) {
  return (
    !isScan(layer) &&
    !isScannersText(layer) &&
    Boolean(kind || fields.issueDate || fields.expiryDate)
  );
}

/** A covering letter may mention one expiry, and the paper behind it give another. */
function isWorthReading({number}, found) {
  const {expiryDate} = found.fields;
  const isInDoubt = expiryDate !== null && expiryDate.confidence <= MEDIUM;
  return (
    number === 1 ||
    !isComplete(found) ||
    (isInDoubt && number <= MAX_PAGES_READ_WHOLE)
  );
}

function isComplete({kind, fields}) {
  return kind === 'bill'
    ? fields.amount?.confidence > LOW
    : fields.expiryDate !== null;
}

/** A contract's dates are in its opening, its clause on the term, and by its signatures. */
function readingOrder(scans) {
  return scans
    .map((layer, index) => {
      const isMiddle =
        scans.length > MAX_PAGES_READ_WHOLE &&
        index > 1 &&
        index < scans.length - 1;
      return {layer, skimFor: isMiddle ? opensTermClause : undefined};
    })
    .filter(
      (_, index) =>
        index < MAX_RECOGNISED_PAGES - 1 || index === scans.length - 1,
    );
}

function opensTermClause(text) {
  return TERM_HEADING.test(fold(text));
}
