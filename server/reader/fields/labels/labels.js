import {sharedWidth} from '../../text/layout/boxes.js';
import {findSpans, keepLongest, lineBefore} from '../../text/layout/spans.js';
import {phrasesOf} from '../../wording/index.js';
import {anyOf} from '../../wording/phrases.js';
import {columnBetween, standsAlone} from './gaps.js';
import {placementOf} from './placement.js';

// How much further off a clear label may be than a vague one, and still win.
const VAGUENESS_COST = 0.65;
const MAX_LATER_PAGES = 4;

// The value of an earlier entry on the line doesn't count as a word.
const LEADING_WORD = /^(?!.*: ).*(?<!\d\S*)[a-z]{2}[ .]*$/;

/**
 * Compiles `{cue: row}`, where a cue names a list of wording/ and its row has a `meaning`.
 * A row marked `alone` counts only where no other word leads into it: "Date", but not
 * "Delivery date". One marked `onCard` counts only on identity papers.
 */
export function labelTable(rows) {
  return Object.entries(rows).flatMap(
    ([cue, {phrases = phrasesOf(cue), ...row}]) =>
      phrases.map(phrase => ({cue, ...row, pattern: anyOf([phrase], 'gm')})),
  );
}

/** The spans of a page that a label table knows, each with its row's properties. */
export function findLabels(page, table, {isCard = false} = {}) {
  const labels = table
    .filter(row => isCard || !row.onCard)
    .flatMap(({pattern, ...row}) =>
      findSpans(page, pattern).map(span => ({...span, ...row})),
    );
  return keepLongest(
    labels.filter(
      label => !label.alone || !LEADING_WORD.test(lineBefore(label)),
    ),
  );
}

/** Gives each value the `label` that it belongs to, with its `cue`, `meaning` and placement. */
export function attachLabels(values, labels) {
  const costOf = ({distance, label}) =>
    distance + (label.isVague ? VAGUENESS_COST : 0);
  const pairs = values
    .flatMap(value =>
      labels.flatMap(label => {
        const placement = placementOf(value, label);
        return placement ? {value, label, ...placement} : [];
      }),
    )
    .sort((a, b) => costOf(a) - costOf(b));
  const chosen = readCaptionsUpwards(pairOff(pairs), pairs);
  const columnHeads = [...chosen.values()].filter(({side}) => side === 'below');
  return values.map(value => {
    const {label, side, isLoose} =
      chosen.get(value) ?? laterRow(value, columnHeads) ?? {};
    return {
      ...value,
      label,
      side,
      isLoose,
      cue: label?.cue,
      meaning: label?.meaning,
    };
  });
}

/** The signs that any value has from its label and its page. Later pages cite other documents. */
export function labelSigns({cue, side, isLoose, page}) {
  return {
    [cue || 'noLabel']: true,
    looseLabel: isLoose,
    offLabel: ['above', 'column'].includes(side),
    laterPage: Math.min(page.number - 1, MAX_LATER_PAGES),
  };
}

/** Takes pairs in order, using each value and each label once. The result is keyed by value. */
function pairOff(pairs) {
  const chosen = new Map();
  const usedLabels = new Set();
  for (const pair of pairs) {
    if (!chosen.has(pair.value) && !usedLabels.has(pair.label)) {
      chosen.set(pair.value, pair);
      usedLabels.add(pair.label);
    }
  }
  return chosen;
}

/**
 * In a stack of values with captions under them, a caption may take the next
 * value down. That shows in a value left over at the top, and a caption at the foot.
 */
function readCaptionsUpwards(chosen, pairs) {
  const upwards = pairs.filter(pair => pair.side === 'above');
  const downwards = [...chosen.values()].filter(({side}) => side === 'below');
  for (const taken of downwards) {
    const usedLabels = [...chosen.values()].map(pair => pair.label);
    const upper = upwards.find(
      ({label, value}) => label === taken.label && !chosen.has(value),
    );
    const lower = upwards.find(
      ({label, value}) => value === taken.value && !usedLabels.includes(label),
    );
    if (upper && lower) {
      chosen.set(upper.value, upper).set(lower.value, lower);
    }
  }
  return chosen;
}

/** A table's heading also labels the rows under its first, down to the next heading. */
function laterRow(value, columnHeads) {
  const head = columnHeads.find(
    ({value: first}) =>
      first.box.top < value.box.top &&
      sharedWidth(first.box, value.box) > 0 &&
      !/[a-z]{4}/.test(columnBetween(first, value).replace(/\S+ \d\S*/g, '')),
  );
  return head && standsAlone(value) ? {...head, side: 'column'} : null;
}
