// Tells the rows that stand for documents from totals, remarks and sub-rows. In
// doubt a row is kept: it then shows as a problem, where a dropped one is never seen.
import {memoize} from 'es-toolkit';
import {isFilled, textOf} from './cells.js';
import {looksLikeDate} from './days.js';
import {DATE_STAMP, NO_EXPIRY, REMARK, TOTAL} from './vocabulary/values.js';
import {keyOf} from './words.js';

const MAX_WORDS_IN_NAME = 8;

const wordsIn = cell => keyOf(textOf(cell)).split(' ');

/** "Total" or "Sales total" with only figures beside it. */
function isTotal(filled) {
  const [label, ...others] = filled.filter(cell =>
    /\p{L}{3}/u.test(textOf(cell)),
  );
  const words = wordsIn(label);
  return (
    TOTAL.is(words.join(' ')) ||
    ([words[0], words.at(-1)].some(TOTAL.is) &&
      others.every(cell => /\d/.test(textOf(cell))))
  );
}

/** "Printed on" and a date, which may happen to stand in the expiry column. */
function isDateStamp({cells}) {
  const filled = cells.filter(isFilled);
  return filled.length === 2 && DATE_STAMP.isIn(keyOf(textOf(filled[0])));
}

function readsAsRemark(cell) {
  const words = wordsIn(cell);
  return (
    words[0] === '' ||
    REMARK.is(words[0]) ||
    words.length > MAX_WORDS_IN_NAME ||
    /^[*#(]|:$/.test(textOf(cell))
  );
}

/** The rows of a table's body that are documents, with or without a date. */
export function recordsOf(body, columns) {
  const columnsOf = (...fields) =>
    columns.filter(({field}) => fields.includes(field));
  const expiries = columnsOf('expiryDate');
  const names = columnsOf('title', 'holder');
  const naming =
    names.length > 0 ? names : columnsOf('category', 'issuer', 'number');

  const statesExpiry = memoize(
    cell => looksLikeDate(cell) || NO_EXPIRY.is(keyOf(textOf(cell))),
  );
  const dated = new Set(
    body.filter(({cells}) =>
      expiries.some(({index}) => statesExpiry(cells[index])),
    ),
  );
  const alwaysFilled = columns.filter(
    ({index}) =>
      dated.size > 1 && [...dated].every(({cells}) => isFilled(cells[index])),
  );

  function isUndatedRecord({row, cells}, above) {
    const has = ({index}) => isFilled(cells[index]);
    const filled = cells.filter(isFilled);
    if (isTotal(filled)) {
      return false;
    }
    const start = cells.findIndex(isFilled);
    const isIndented =
      alwaysFilled.filter(({index}) => index < start).length > 2;
    const isNamed = naming.some(has) && !isIndented;
    if (filled.length === 1) {
      const followsGap = above && above.row < row - 1;
      return isNamed && !followsGap && !readsAsRemark(filled[0]);
    }
    return (
      isNamed ||
      expiries.some(has) ||
      alwaysFilled.filter(has).length > alwaysFilled.length / 2
    );
  }

  return body.filter((each, at) =>
    dated.has(each) ? !isDateStamp(each) : isUndatedRecord(each, body[at - 1]),
  );
}
