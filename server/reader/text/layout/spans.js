// A span is a stretch of a page's text, with its place on the page.
import assert from 'node:assert';
import {compact} from 'es-toolkit';
import {enclose} from './boxes.js';
import {linesAbove, rowOf} from './page.js';

// In text heights.
const LEAD_REACH = 1.5;
// In characters.
const SENTENCE_REACH = 400;
// A full stop after a short capitalised word, as in "Acme Inc.", ends nothing.
const SENTENCE_BREAK =
  /\n|(?<= [a-z]{2,}|[a-z)"”]{4}|\d{4})[.;] ?(?=[A-Z(])|(?<=[a-z]{4}|\d{4})\. (?=\d)/;

export function spanAt(page, start, end) {
  const within = part => part.start < end && part.end > start;
  const lines = page.lines.filter(within);
  const words = lines.flatMap(line => line.words.filter(within));
  return {
    page,
    start,
    end,
    line: lines[0],
    lastLine: lines.at(-1),
    text: page.text.slice(start, end),
    folded: page.folded.slice(start, end),
    box: enclose(words.map(word => word.box)),
    certainty: Math.min(...words.map(word => word.certainty)),
  };
}

/** Each match of a global pattern as a span with its `groups`. `text` must line up with the page's. */
export function findSpans(page, pattern, text = page.folded) {
  assert(pattern.global);
  // matchAll would copy the pattern, which takes longer than the search.
  const spans = [];
  for (let match; (match = pattern.exec(text));) {
    const start = match.index + match[0].search(/\S/);
    const end = match.index + match[0].trimEnd().length;
    spans.push({...spanAt(page, start, end), groups: match.groups});
  }
  return spans;
}

export function intersect(a, b) {
  return a.start < b.end && b.start < a.end;
}

/** Where spans of one page intersect, keeps the longest. Returns them in text order. */
export function keepLongest(spans) {
  const kept = [];
  for (const span of spans.toSorted((a, b) => b.text.length - a.text.length)) {
    if (!kept.some(other => intersect(span, other))) {
      kept.push(span);
    }
  }
  return kept.sort((a, b) => a.start - b.start);
}

/** The page's text with these spans struck out, so that no match runs into them. */
export function textWithout(page, spans) {
  const characters = page.text.split('');
  for (const {start, end} of spans) {
    characters.fill('\n', start, end);
  }
  return characters.join('');
}

export function lineBefore({page, line, start}) {
  return page.folded.slice(line.start, start);
}

export function lineAfter({page, lastLine, end}) {
  return page.folded.slice(end, lastLine.end);
}

export function sentenceBefore({page, start}) {
  // The span's own first character shows whether a sentence starts with it.
  const text = page.text.slice(Math.max(0, start - SENTENCE_REACH), start + 1);
  const {length} = text.split(SENTENCE_BREAK).at(-1);
  return page.folded.slice(start + 1 - length, start);
}

export function sentenceAfter({page, end}) {
  const [rest] = page.text
    .slice(end, end + SENTENCE_REACH)
    .split(SENTENCE_BREAK);
  return /^\. ?[A-Z]/.test(rest)
    ? ''
    : page.folded.slice(end, end + rest.length);
}

/** Whether a span stands in running text, as opposed to a form or a heading. */
export function inProse({page, line}) {
  return line.isProse || page.text[line.start - 1] === ' ';
}

/** The lines that may lead into a span's own: its neighbour on the left, and the one over it. */
export function leadingLines(span) {
  const {page, line} = span;
  const left = rowOf(page, line.box).findLast(
    ({box}) => box.left < line.box.left,
  );
  const [over] = linesAbove(page, line.box, LEAD_REACH);
  return compact(inProse(span) ? [over] : [left, over]);
}
