// What speaks for and against an identifier being the document's own, apart from its label.
import {relativeSize} from '../../layout/page.js';
import {lineAfter} from '../../layout/spans.js';
import {weigh} from '../weigh.js';

const SHORT = 5;
const LONG = 8;
const LARGE_SIZE = 1.15;
const SMALL_SIZE = 0.85;

// As shares of the page's height.
const HEAD_DEPTH = 0.35;
const FOOTER_TOP = 0.88;

const SIGNS = [
  [0.06, ({box, page}) => box.top < HEAD_DEPTH * page.height],
  [0.06, ({essence}, {yearOfIssue}) => essence.includes(yearOfIssue)],
  [0.06, isOnSeveralPages],
  [0.05, span => !/\w/.test(lineAfter(span))],
  [0.05, ({essence}) => essence.length >= LONG],
  [0.03, ({page, line}) => relativeSize(page, line) > LARGE_SIZE],
  [-0.04, ({text}) => /\p{Ll}{2}/u.test(text)],
  [-0.06, ({text}) => / .* /.test(text)],
  [-0.06, ({page, line}) => relativeSize(page, line) < SMALL_SIZE],
  [-0.06, isInFooter],
  [-0.08, ({essence}) => essence.length < SHORT],
];

/** What to add to an identifier's score. `document` has its `identifiers` and its `yearOfIssue`. */
export function shapeScore(span, document) {
  return weigh(SIGNS, span, document);
}

export function isInFooter({box, page}) {
  return box.bottom > FOOTER_TOP * page.height;
}

function isOnSeveralPages({essence, page}, {identifiers}) {
  return identifiers.some(
    other => other.essence === essence && other.page !== page,
  );
}
