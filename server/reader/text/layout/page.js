import {WORDS} from '../../wording/index.js';
import {fold} from '../../wording/phrases.js';
import {heightOf, middleOf, onSameRow, sharedWidth} from './boxes.js';
import {groupIntoLines} from './lines.js';

const MIN_SENTENCE_LENGTH = 36;
const MIN_SENTENCE_WORDS = 8;

// "Permit No: 41" is no part of the sentence over it.
const FORM_ENTRY = /^\p{Lu}[\p{L}.]*( [\p{L}.]+){0,2} ?:( ?\S|$)/u;

/**
 * Lays a page's words out as one searchable `text`, with its `folded` twin. The
 * lines of a paragraph are joined by spaces and all others by line breaks, and
 * each line and word knows its `start` and `end` there.
 */
export function layOutPage({page: number, width, height, words}) {
  const page = {number, width, height, lines: groupIntoLines(words), text: ''};
  for (const line of page.lines) {
    line.folded = fold(line.text);
    line.isProse = readsAsSentence(line);
  }

  const waiting = new Set(page.lines);
  for (const first of waiting) {
    let line = first;
    while (waiting.delete(line)) {
      const next = continuationOf(page, line);
      append(page, line, waiting.has(next) ? ' ' : '\n');
      line = next;
    }
  }
  page.folded = fold(page.text);
  page.usualHeight = medianHeight(page.lines);
  return page;
}

function medianHeight(lines) {
  const heights = lines.map(({box}) => heightOf(box)).sort((a, b) => a - b);
  return heights[Math.floor((heights.length - 1) / 2)];
}

function readsAsSentence({text, folded, words}) {
  const lowerCase = words.filter(word => /^\p{Ll}/u.test(word.text));
  const looseWords = folded.replace(/\w+(-\w+)+/g, '');
  return (
    text.length >= MIN_SENTENCE_LENGTH &&
    (WORDS.sentenceWord.test(looseWords) ||
      lowerCase.length >= MIN_SENTENCE_WORDS)
  );
}

function append(page, line, separator) {
  line.start = page.text.length;
  line.end = line.start + line.text.length;
  let position = line.start;
  for (const word of line.words) {
    word.start = position;
    word.end = position + word.text.length;
    position = word.end + 1;
  }
  page.text += line.text + separator;
}

function continuationOf(page, line) {
  const [next] = line.isProse ? linesBelow(page, line.box, 1.3) : [];
  return next &&
    similarSize(line, next) &&
    !areSeparateNames(line, next) &&
    !FORM_ENTRY.test(next.text)
    ? next
    : undefined;
}

/** One line ends in a name, and the next is nothing but another. */
function areSeparateNames(line, next) {
  return (
    /^\p{Lu}\p{Ll}/u.test(line.words.at(-1).text) &&
    /^(\p{Lu}\p{L}*( |$))+$/u.test(next.text)
  );
}

export function similarSize(a, b, tolerance = 1.4) {
  const ratio = heightOf(a.box) / heightOf(b.box);
  return ratio < tolerance && 1 / ratio < tolerance;
}

/** The lines under a box, nearest first, within `reach` of its heights. */
export function linesBelow(page, box, reach) {
  return page.lines.filter(
    line =>
      middleOf(line.box) > box.bottom &&
      line.box.top - box.bottom < reach * heightOf(box) &&
      sharedWidth(line.box, box) > 0,
  );
}

export function linesAbove(page, box, reach) {
  return page.lines
    .filter(
      line => middleOf(line.box) < box.top && sharedWidth(line.box, box) > 0,
    )
    .filter(line => box.top - line.box.bottom < reach * heightOf(box))
    .reverse();
}

/** A box widened to the whole of its page. */
export function acrossPage(page, box) {
  return {...box, left: 0, right: page.width};
}

/** The lines level with a box, from left to right. */
export function rowOf(page, box) {
  return page.lines
    .filter(line => onSameRow(line.box, box))
    .sort((a, b) => a.box.left - b.box.left);
}

/** A line's height, as a multiple of the page's usual one. */
export function relativeSize(page, line) {
  return heightOf(line.box) / page.usualHeight;
}
