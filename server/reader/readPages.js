import {findFields} from './fields/findFields.js';
import {square} from './files/bitmap.js';
import {heightOf, overlap} from './layout/boxes.js';
import {layOutPage} from './layout/page.js';
import {MAX_RECOGNISED_PAGES, RECOGNITION_LONG_SIDE} from './limits.js';
import {recognisePage} from './recognition/recognisePage.js';
import {fold} from './wording/phrases.js';
import {TERM_HEADING} from './wording/terms.js';

// Fewer words than this over a picture are a scanner's stamp or a form's values.
const MIN_WORDS_OVER_PICTURE = 25;

// With more scanned pages than this, those between the second and the last are skimmed.
const MAX_PAGES_READ_WHOLE = 4;

// In heights of the text under it.
const WATERMARK_SIZE = 4;

/**
 * Finds the fields from the text layer, then recognises pages for as long as
 * that could add something. `turns` has the angle that sets each of those upright.
 */
export async function readPages(file, {monthFirst, stopAt}) {
  const layers = Array.from({length: file.pageCount}, (_, index) => ({
    number: index + 1,
    ...file.textLayer(index + 1),
  }));
  const pages = layers.map(layer =>
    layOutPage(isGarbled(layer) ? {...layer, words: []} : layer),
  );
  let found = findFields(pages, {monthFirst});
  const turns = new Map();

  const scans = layers.filter(
    layer => isScan(layer) || (layer.number === 1 && hidesLabels(layer, found)),
  );
  for (const {layer, skimFor} of readingOrder(scans)) {
    if (Date.now() > stopAt || (layer.number > 1 && isComplete(found))) {
      break;
    }
    const bitmap = await file.draw(layer.number, square(RECOGNITION_LONG_SIDE));
    const recognised = await recognisePage(bitmap, {stopAt, skimFor});
    if (recognised.words.length > 0) {
      const {turn, ...page} = combine(layer, recognised);
      turns.set(layer.number, turn);
      pages[layer.number - 1] = layOutPage({number: layer.number, ...page});
      found = findFields(pages, {monthFirst});
    }
  }
  return {fields: found.fields, turns};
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

/** Whether the page may show labels that its text lacks, in a picture or as outlines. */
function hidesLabels(layer, found) {
  const {title, issueDate, expiryDate} = found.fields;
  const isScannersText = layer.words.some(word => word.certainty < 1);
  return (
    (!issueDate && !expiryDate) ||
    (layer.hasBackdrop && !(title && found.kind)) ||
    (isScannersText && !isComplete(found))
  );
}

function isComplete({kind, fields}) {
  return kind === 'bill'
    ? fields.amount?.confidence >= 0.6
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

/** Keeps the exact words of a true text layer, and adds the recognised ones that it lacks. */
function combine(layer, recognised) {
  const exact = layer.words.filter(word => word.certainty === 1);
  if (Math.abs(recognised.turn) > 0.01 || !agree(exact, recognised.words)) {
    return recognised;
  }
  const across = layer.width / recognised.width;
  const down = layer.height / recognised.height;
  const added = recognised.words
    .map(({box, ...word}) => ({
      ...word,
      box: {
        left: box.left * across,
        top: box.top * down,
        right: box.right * across,
        bottom: box.bottom * down,
      },
    }))
    .filter(word => !exact.some(({box}) => isSameWord(box, word.box)));
  return {
    width: layer.width,
    height: layer.height,
    turn: 0,
    words: [...exact, ...added],
  };
}

/** A watermark lies over words that it doesn't stand for. */
function isSameWord(exactBox, recognisedBox) {
  return (
    overlap(exactBox, recognisedBox) &&
    heightOf(exactBox) < WATERMARK_SIZE * heightOf(recognisedBox)
  );
}

/** Whether the text layer says what the page shows. */
function agree(layerWords, recognisedWords) {
  const shown = fold(recognisedWords.map(word => word.text).join(''));
  const latin = layerWords
    .map(word => fold(word.text))
    .filter(text => /^[!-~]{3,}$/.test(text));
  return latin.filter(text => shown.includes(text)).length > 0.3 * latin.length;
}
