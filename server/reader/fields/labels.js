import {findSpans, keepLongest, lineBefore} from '../layout/spans.js';
import {sharedWidth} from '../layout/boxes.js';
import {standsAlone} from './gaps.js';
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

  const chosen = new Map();
  const usedLabels = new Set();
  for (const pair of pairs) {
    if (!chosen.has(pair.value) && !usedLabels.has(pair.label)) {
      chosen.set(pair.value, pair);
      usedLabels.add(pair.label);
    }
  }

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

function costOf({distance, label}) {
  return distance + WEAKNESS_COST * (1 - label.strength);
}

/** A table's heading also labels the rows under its first. */
function laterRow(value, columnHeads) {
  const head = columnHeads.find(
    ({value: first}) =>
      first.box.top < value.box.top && sharedWidth(first.box, value.box) > 0,
  );
  return head && standsAlone(value)
    ? {label: head.label, fit: head.fit * LATER_ROW_FIT, side: 'column'}
    : null;
}
