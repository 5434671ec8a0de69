import {rowOf} from '../../layout/page.js';
import {
  inProse,
  lineAfter,
  lineBefore,
  sentenceBefore,
} from '../../layout/spans.js';
import {
  DEED_STYLE,
  NAMING_PARTIES,
  PLACE_OF_WRITING,
  SIGNING,
  UNKNOWN_LABEL,
} from '../../wording/dateCues.js';
import {LOW} from '../choose.js';

const SIGNING_SCORE = 0.8;
const TILL_STAMP_SCORE = 0.8;
const DATELINE_SCORE = 0.62;
const DEED_DATE_SCORE = 0.6;
const CITED_SCORE = 0.55;
const BY_SIGNATURE_SCORE = 0.52;
const FIRST_ISSUE_SCORE = 0.5;

// As a share of the page's height.
const PRINT_MARGIN = 0.035;

/** How surely a date is the day that the document was issued or took effect. */
export function issueScore(date, {kind, columnLabels}) {
  switch (date.meaning) {
    case 'issue':
      return labelledScore(date, columnLabels);
    case 'start':
      return date.score;
    case 'firstIssue':
      return FIRST_ISSUE_SCORE;
    case 'to':
    case undefined:
      return unlabelledScore(date, kind);
    default:
      return 0;
  }
}

/** "Under circular 33, dated" gives the day of another paper, and a column headed "Date" those of its entries. */
function labelledScore(date, columnLabels) {
  if (date.side === 'column') {
    return 0;
  }
  const isCited = inProse(date) && /\d/.test(sentenceBefore(date));
  return date.label.alone && (isCited || columnLabels.has(date.label))
    ? CITED_SCORE
    : date.score;
}

/** Letters, deeds and receipts give their own date without a label. */
function unlabelledScore(date, kind) {
  if (date.lacksDay || isPrintStamp(date)) {
    return 0;
  }
  if (SIGNING.test(sentenceBefore(date))) {
    return SIGNING_SCORE;
  }
  if (
    DEED_STYLE.test(date.folded) ||
    (kind === 'contract' && opensContract(date))
  ) {
    return DEED_DATE_SCORE;
  }
  const row = rowOf(date.page, date.box);
  if (kind === 'bill' && !inProse(date)) {
    return row.some(line => /\d:\d\d/.test(line.text)) ? TILL_STAMP_SCORE : LOW;
  }
  const hasUnknownLabel = row.some(
    line => line.box.right < date.box.left && UNKNOWN_LABEL.test(line.folded),
  );
  return hasUnknownLabel ? 0 : datelineScore(date, kind);
}

function opensContract(date) {
  return date.page.number === 1 && NAMING_PARTIES.test(sentenceBefore(date));
}

/** A browser prints the day in the top left corner, and the address at the foot. */
function isPrintStamp({box, page}) {
  return (
    box.top < PRINT_MARGIN * page.height &&
    page.lines.slice(-2).some(line => line.folded.startsWith('http'))
  );
}

/** A date that is alone on its line, or follows only a place. */
function datelineScore(date, kind) {
  if (/\w/.test(lineAfter(date))) {
    return 0;
  }
  if (lineBefore(date) !== '') {
    return PLACE_OF_WRITING.test(lineBefore(date)) ? DATELINE_SCORE : 0;
  }
  if (date.box.top < date.page.height / 3) {
    return DATELINE_SCORE;
  }
  // On a page that we can't read, it could as well be the expiry.
  return kind ? BY_SIGNATURE_SCORE : 0;
}
