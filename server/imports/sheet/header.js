// Finds a sheet's header, and the rows that stand under it.
import {compact, maxBy, range, uniq} from 'es-toolkit';
import {looksLikeAmount} from './amounts.js';
import {isFilled, lineOf} from './cells.js';
import {looksLikeDate} from './days.js';
import {expiryRank} from './expiries.js';
import {fieldNamedBy, isWording} from './meanings.js';
import {namesPaper} from './papers.js';

const MAX_ROWS_SEARCHED = 40;
const MAX_LABEL_LENGTH = 80;

const widthOf = cells => cells.filter(isFilled).length;

const labelOf = cell => lineOf(cell).toLowerCase();

const isLabel = cell => isWording(cell) && cell.length <= MAX_LABEL_LENGTH;

const namesExpiry = cell => isLabel(cell) && expiryRank(cell) > 0;

/**
 * Whether two rows make one header, as "Passport" over "Number" and "Expiry" does.
 * Then the first header spans both rows, or the lower ones repeat under gaps.
 */
function areOneHeader(upper = [], lower = []) {
  const below = lower.filter(
    (cell, at) => isFilled(cell) && cell !== upper[at],
  );
  const first = upper.findIndex(isFilled);
  const firstSpansBoth = (lower[first] ?? upper[first]) === upper[first];
  const hasGroups =
    widthOf(upper) < below.length && uniq(below).length < below.length;
  return (
    widthOf(upper) > 1 &&
    (firstSpansBoth || hasGroups) &&
    !upper.some(looksLikeDate) &&
    below.every(isLabel) &&
    below.some(cell => namesExpiry(cell) || namesPaper(cell))
  );
}

function joinHeaders(upper, lower) {
  let group = null;
  return range(Math.max(upper.length, lower.length)).map(at => {
    const labels = [
      upper[at] ?? (isFilled(lower[at]) ? group : null),
      lower[at],
    ];
    group = isFilled(lower[at]) && lower[at] !== upper[at] ? labels[0] : null;
    return uniq(compact(labels.map(lineOf))).join(' ');
  });
}

/** The header's row number, or 0 when the sheet starts with its data. */
export function findHeaderRow(rows) {
  const top = rows
    .map((cells, at) => ({cells, row: at + 1}))
    .filter(({cells}) => cells.length > 0)
    .slice(0, MAX_ROWS_SEARCHED);
  const widest = Math.max(...top.map(({cells}) => widthOf(cells)));
  const isWide = cells => widthOf(cells) > widest / 2;
  const firstWith = test =>
    top.find(({cells}) => isWide(cells) && cells.some(test));
  const firstData = firstWith(looksLikeDate) ?? firstWith(looksLikeAmount);

  const candidates = top.flatMap(({cells, row}, position) => {
    const hasDatesBelow = at =>
      top.slice(position + 1).some(below => looksLikeDate(below.cells[at]));
    const labels = uniq(cells.filter(isLabel));
    const headsDates =
      labels.length > 1 &&
      cells.some((cell, at) => namesExpiry(cell) && hasDatesBelow(at));
    const isAboveData = isWide(cells) && row < (firstData?.row ?? Infinity);
    if (!headsDates && !isAboveData) {
      return [];
    }
    const fields = uniq(compact(labels.map(fieldNamedBy)));
    const signs = [headsDates, isAboveData, labels.some(namesExpiry)];
    return {
      row,
      score: 3 * compact(signs).length + fields.length + labels.length / widest,
    };
  });

  const row = maxBy(candidates, ({score}) => score)?.row ?? 0;
  return areOneHeader(rows[row - 2], rows[row - 1]) ? row - 1 : row;
}

/** Where each of the header's columns is, if the row repeats the header. */
function placesIn(cells, labels) {
  const repeated = cells.map(labelOf);
  const isKnown = label => Boolean(label) && labels.includes(label);
  const known = repeated.filter(isKnown).length;
  if (known < 2 || known < widthOf(cells) / 2 || cells.some(looksLikeDate)) {
    return null;
  }
  return labels.map((label, at) => {
    if (label && repeated[at] !== label && repeated.includes(label)) {
      return repeated.indexOf(label);
    }
    return repeated[at] === label || !isKnown(repeated[at]) ? at : -1;
  });
}

/**
 * Gives the `headers`, and as `body` each filled row under them: {row, cells}.
 * Rows under a repeated header in another order are put in the first one's.
 */
export function tableOf(rows, headerRow) {
  const [upper = [], lower] = [rows[headerRow - 1], rows[headerRow]];
  const hasTwoRows = areOneHeader(upper, lower);
  const labels = upper.map(labelOf);
  const body = [];
  let places = [];

  rows.slice(headerRow).forEach((cells, at) => {
    if (cells.length === 0 || (hasTwoRows && cells.join() === lower.join())) {
      return;
    }
    const moved = placesIn(cells, labels);
    if (moved) {
      places = moved;
      return;
    }
    body.push({
      row: headerRow + at + 1,
      cells: [
        ...places.map(place => cells[place]),
        ...cells.slice(places.length),
      ],
    });
  });
  return {
    headers: hasTwoRows ? joinHeaders(upper, lower) : upper.map(lineOf),
    body,
  };
}
