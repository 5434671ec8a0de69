import {findSpans, keepLongest, lineBefore} from '../layout/spans.js';
import {sharedWidth} from '../layout/boxes.js';
import {columnBetween, standsAlone} from './gaps.js';
import {placementOf} from './placement.js';

// How much further off a strong label may be than a weak one, and still win.
const WEAKNESS_COST = 4;
const LATER_ROW_FIT = 0.94;

/** The spans of a page that a label table knows, each with its row's properties. */
export function findLabels(page, table) {
  const labels = table.flatMap(({pattern, ...row}) =>
    findSpans(page, pattern).map(span => ({...span, ...row})),
  );
  return keepLongest(
    labels.filter(label => !label.alone || !followsWord(label)),
  );
}

/** The value of an earlier entry on the line doesn't count as a word. */
function followsWord(label) {
  const before = lineBefore(label);
  return /(?<!\d\S*)[a-z]{2}[ .]*$/.test(before) && !before.includes(': ');
}

/**
 * Gives each of a page's values the label that it belongs to, best placed pairs
 * first. A value gains `label`, `meaning`, and a `score` for that meaning.
 */
export function attachLabels(values, labels) {
  const pairs = values
    .flatMap(value =>
      labels.flatMap(label => {
        const placement = placementOf(value, label);
        return placement ? {value, label, ...placement} : [];
      }),
    )
    .sort((a, b) => costOf(a) - costOf(b));

  const chosen = readCaptionsUpwards(pairOff(pairs), pairs);

  const columnHeads = [...chosen.values()].filter(
    pair => pair.side === 'below',
  );
  return values.map(value => {
    const {label, fit, side} =
      chosen.get(value) ?? laterRow(value, columnHeads) ?? {};
    return label
      ? {
          ...value,
          label,
          side,
          meaning: label.meaning,
          score: label.strength * fit,
        }
      : value;
  });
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
  for (const taken of [...chosen.values()].filter(
    ({side}) => side === 'below',
  )) {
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

function costOf({distance, label}) {
  return distance + WEAKNESS_COST * (1 - label.strength);
}

/** A table's heading also labels the rows under its first, down to the next heading. */
function laterRow(value, columnHeads) {
  const head = columnHeads.find(
    ({value: first}) =>
      first.box.top < value.box.top &&
      sharedWidth(first.box, value.box) > 0 &&
      !/[a-z]{4}/.test(columnBetween(first, value).replace(/\S+ \d\S*/g, '')),
  );
  return head && standsAlone(value)
    ? {label: head.label, fit: head.fit * LATER_ROW_FIT, side: 'column'}
    : null;
}
