import {heightOf, overlap, rescale} from './layout/boxes.js';
import {fold} from '../wording/phrases.js';

// In heights of the text under it.
const WATERMARK_SIZE = 4;

/** Whether the text layer says what the page shows. */
export function agree(layer, recognised) {
  const shown = fold(recognised.words.map(word => word.text).join(''));
  const latin = exactWords(layer)
    .map(word => fold(word.text))
    .filter(text => /^[!-~]{3,}$/.test(text));
  return (
    Math.abs(recognised.turn) <= 0.01 &&
    latin.filter(text => shown.includes(text)).length > 0.3 * latin.length
  );
}

/** Keeps the exact words of a text layer, and adds the recognised ones that it lacks. */
export function combineWords(layer, recognised) {
  const exact = exactWords(layer);
  const added = recognised.words
    .map(word => ({...word, box: rescale(word.box, recognised, layer)}))
    .filter(word => !exact.some(({box}) => isSameWord(box, word.box)));
  return {...layer, turn: 0, words: [...exact, ...added]};
}

function exactWords({words}) {
  return words.filter(word => word.certainty === 1);
}

/** A watermark lies over words that it doesn't stand for. */
function isSameWord(exactBox, recognisedBox) {
  return (
    overlap(exactBox, recognisedBox) &&
    heightOf(exactBox) < WATERMARK_SIZE * heightOf(recognisedBox)
  );
}
