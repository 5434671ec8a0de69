// What speaks for and against a party being the issuer. No sign decides alone:
// holders too have letterheads, web addresses and "Ltd" to their names.
import {linesBelow, relativeSize} from '../../layout/page.js';
import {lineBefore} from '../../layout/spans.js';
import {MINISTRY, NO_PARTY, POST, STREET} from '../../wording/parties.js';
import {LEGIBLE} from '../../layout/words.js';
import {MEDIUM} from '../choose.js';
import {weigh} from '../weigh.js';

const OPENING_LINES = 3;
const LETTERHEAD_LINES = 8;
const LETTERHEAD_DEPTH = 0.3;
const LOGO_DEPTH = 0.15;
const LARGE_SIZE = 1.3;
const MAX_USUAL_WORDS = 9;

// Points, then the sign. docs/reader.md says how the points were set.
const SIGNS = [
  // Its role
  [25, isStatedIssuer],
  [13, isHintedIssuer],
  [20, isIssuerElsewhere],
  [-10, hasOtherRoleElsewhere],
  // Its name
  [14, isOrganisation],
  [26, isGrantingAuthority],
  [15, ({sorts}) => sorts.includes('issuingTrade')],
  [12, ({sorts}) => sorts.includes('government')],
  [11, isCompany],
  [7, (party, {kind}) => isCompany(party) && kind === 'bill'],
  [
    -6,
    (party, {kind}) => isCompany(party) && ['licence', 'permit'].includes(kind),
  ],
  [-10, ({folded}) => POST.test(folded) || NO_PARTY.test(folded)],
  [-10, ({value}) => value.split(' ').length > MAX_USUAL_WORDS],
  [-5, ({value}) => /\d/.test(value)],
  [-6, ({essence}) => !/[a-z]/.test(essence)],
  [-8, ({certainty}) => certainty < LEGIBLE],
  [-8, ({isStacked}) => isStacked],
  // The rest of the document
  [24, ({ownsDomain}) => ownsDomain],
  [11, isShortForOrganisation],
  [9, isShortenedElsewhere],
  [9, isRepeated],
  // Its place
  [18, isInLetterhead],
  [8, party => isInLetterhead(party) && lineIndexOf(party) < OPENING_LINES],
  [15, (party, {kind, first}) => kind === 'bill' && party.line === first?.line],
  [10, ({page, line}) => relativeSize(page, line) > LARGE_SIZE],
  [5, isOverAddress],
  [-7, isInAddress],
  [-40, isSetLikeHolder],
  [-10, isMinistryOverAgency],
  [-9, ({page}) => page.number > 1],
];

/** `document` has its `kind`, its `parties`, and the `first` of them to have a line to itself. */
export function pointsOf(party, document) {
  return weigh(SIGNS, party, document);
}

export function isOrganisation({sorts}) {
  return sorts.length > 0;
}

export function isStatedIssuer({meaning, score}) {
  return meaning === 'issuer' && score > MEDIUM;
}

function isHintedIssuer(party) {
  return party.meaning === 'issuer' && !isStatedIssuer(party);
}

function isIssuerElsewhere({meaning, mentions}) {
  return (
    meaning !== 'issuer' && mentions.some(other => other.meaning === 'issuer')
  );
}

function hasOtherRoleElsewhere({mentions}) {
  return mentions.some(other => ['holder', 'other'].includes(other.meaning));
}

function isCompany({sorts}) {
  return sorts.includes('company');
}

/** A bill or a policy names an authority only as its regulator. */
function isGrantingAuthority({sorts}, {kind}) {
  return sorts.includes('authority') && !['bill', 'policy'].includes(kind);
}

function otherMentions({line, mentions}) {
  return mentions.filter(other => other.line !== line);
}

function isShortForOrganisation(party) {
  return otherMentions(party).some(
    other =>
      other.essence.length > party.essence.length && isOrganisation(other),
  );
}

function isShortenedElsewhere(party) {
  return otherMentions(party).some(
    other => other.essence.length < party.essence.length,
  );
}

function isRepeated(party) {
  return otherMentions(party).some(other => other.essence === party.essence);
}

function lineIndexOf({page, line}) {
  return page.lines.indexOf(line);
}

function isInLetterhead(party) {
  return (
    party.page.number === 1 &&
    lineIndexOf(party) < LETTERHEAD_LINES &&
    party.box.top < LETTERHEAD_DEPTH * party.page.height
  );
}

function isOverAddress({page, lastLine}) {
  return linesBelow(page, lastLine.box, 1.5)
    .slice(0, 1)
    .some(line => STREET.test(line.folded));
}

function isInAddress(party) {
  return /\d.*, ?$/.test(lineBefore(party)) || /^\d/.test(party.value);
}

/** A certificate sets its holder's name large, further down than a logo. */
function isSetLikeHolder(party, {kind}) {
  const {page, line, box, sorts, ownsDomain} = party;
  return (
    kind !== 'bill' &&
    !ownsDomain &&
    isOrganisation(party) &&
    sorts.every(sort => ['company', 'trade'].includes(sort)) &&
    box.top > LOGO_DEPTH * page.height &&
    relativeSize(page, line) > LARGE_SIZE
  );
}

function isMinistryOverAgency({folded, page, box}, {parties}) {
  return (
    MINISTRY.test(folded) &&
    linesBelow(page, box, 3).some(line =>
      parties.some(
        other => other.line === line && other.sorts.includes('authority'),
      ),
    )
  );
}
