import {relativeSize} from '../../text/layout/page.js';
import {inProse, lineAfter, lineBefore} from '../../text/layout/spans.js';
import {WORDS} from '../../wording/index.js';
import {essenceOf} from '../../wording/phrases.js';
import {CEILING, rank} from '../choose.js';
import {isIdentity, KINDS, kindsOf} from '../kind.js';
import {labelSigns} from '../labels/labels.js';
import {followsItsLabel} from '../labels/placement.js';
import {initialsOf} from '../tidyText.js';
import {findIdentifiers} from './identifiers.js';

const SHORT = 5;
const LONG = 8;
// As multiples of the page's usual text, and as shares of its height.
const LARGE_SIZE = 1.15;
const SMALL_SIZE = 0.85;
const HEAD_DEPTH = 0.35;
const FOOTER_TOP = 0.88;

const SERIAL_CODE = /^(?=.*[A-Z])(?=(.*\d){4})([A-Z]{1,3} )?[A-Z\d/.-]+$/;
const YEARS = /^(?!\d{6})(19|20)\d\d( ?[/-]? ?(20)?\d\d)?$/;
const RUNS_ON = /^,? ?[a-z]{2}[^:]*$/;
const AREA_CODE = /\($|\d\) ?$/;
const IN_BOXES = /\b\d \d\b/;
// Recognition is sure of itself even where print can't tell these from 0 and 1.
const LOOKALIKE = /[OIl]\d|\d[OIl]|[A-Z][01][A-Z]|[A-Z][01]\b|\b[01][A-Z]/;

/** The candidates for the document's own number. */
export function numberCandidates(paper, issueDate) {
  const {front, kind, zone} = paper;
  const identifiers = front
    .flatMap(page => findIdentifiers(page, {isCard: isIdentity(kind)}))
    .filter(({line}) => !zone?.lines.includes(line));
  const candidates = identifiers.map(span => {
    const signs = {
      ...meaningSigns(span, paper),
      ...shapeSigns(span, identifiers, issueDate),
    };
    return {
      value: span.text.replace(/ ?([/–.-]) ?/g, '$1'),
      span,
      signs,
      ceiling: ceilingOf(span, signs),
    };
  });
  return rank(
    'number',
    zone?.number ? [...candidates, zoneNumber(zone, identifiers)] : candidates,
  );
}

/** Many a visa's zone has the number of the passport that it is in. */
function zoneNumber({number, kind}, identifiers) {
  const isPassports = ({meaning, essence}) =>
    meaning === 'passport' && essence.startsWith(essenceOf(number.value));
  const signs = {
    inZone: true,
    zoneOfVisa: kind === 'visa',
    otherPersonalId: kind === 'visa' && identifiers.some(isPassports),
  };
  return {...number, signs, certainty: 1};
}

/** An invoice's own number is its invoice number, though it may cite a contract's. */
function meaningSigns(span, {title, heading, kind, zone}) {
  const {label, meaning, essence} = span;
  if (
    zone?.code.toLowerCase().includes(essence) &&
    essence.length > SHORT &&
    !zone.number &&
    !meaning
  ) {
    return {echoesZone: true};
  }
  if (label && isTitlesOwn(span, title)) {
    return {titlesOwn: true};
  }
  if (!label || !isWellPlaced(span)) {
    return {stamped: isStamped(span, kind)};
  }
  const named =
    kind === 'bill'
      ? [kind]
      : [...kindsOf(heading), ...(isIdentity(kind) ? [kind, 'card'] : [])];
  const isOther = KINDS.includes(meaning) && !named.includes(meaning);
  const isId = ['taxId', 'companyId'].includes(meaning);
  const grantedId =
    isId && kind !== 'bill' && WORDS[`${meaning}Title`].test(heading);
  return {
    ...labelSigns(span),
    grantedId,
    // A registration with no number of its own goes by its holder's tax or company number.
    registeredId: isId && !grantedId && named.includes('registration'),
    ofCertificate: isOther && meaning === 'certificate',
    ofOtherKind: isOther && meaning !== 'certificate',
    acrossBill: isOther && [kind, meaning].includes('bill'),
    sellersRegistration: kind === 'bill' && meaning === 'registration',
    otherPersonalId: isOther && isIdentity(meaning),
    cited: inProse(span),
    underHeading: span.cue === 'kindHeading' && span.side !== 'inline',
    vagueAndLater: label.isVague && span.page.number > 1,
  };
}

function shapeSigns(span, identifiers, issueDate) {
  const {text, essence, page, line, box} = span;
  return {
    atHead: box.top < HEAD_DEPTH * page.height,
    inFooter: box.bottom > FOOTER_TOP * page.height,
    holdsYear: essence.includes(issueDate?.value.slice(0, 4)),
    onSeveralPages: identifiers.some(
      other => other.essence === essence && other.page !== page,
    ),
    endsLine: !/\w/.test(lineAfter(span)),
    long: essence.length >= LONG,
    short: essence.length < SHORT,
    large: relativeSize(page, line) > LARGE_SIZE,
    small: relativeSize(page, line) < SMALL_SIZE,
    lowerCase: /\p{Ll}{2}/u.test(text),
    inPieces: text.split(' ').length > 2,
  };
}

/** Its shape may choose a number, but only its label makes it sure. */
function ceilingOf({text, certainty}, signs) {
  const isNamed =
    signs.kindLabel ||
    signs.cardNumberLabel ||
    signs.grantedId ||
    signs.titlesOwn;
  if (
    !isNamed &&
    !signs.referenceLabel &&
    !signs.bareNumberLabel &&
    !signs.kindHeading &&
    !signs.thisKind
  ) {
    return CEILING.low;
  }
  const mayBeMisread =
    text.length < 4 ||
    IN_BOXES.test(text) ||
    (certainty < 1 && LOOKALIKE.test(text));
  const isInDoubt =
    !isNamed ||
    signs.ofOtherKind ||
    signs.looseLabel ||
    signs.cited ||
    mayBeMisread;
  return isInDoubt ? CEILING.medium : CEILING.high;
}

/** A licence or certificate may show its code alone. One in the footer is the form's. */
function isStamped({label, text, line, page, box}, kind) {
  return (
    ![undefined, 'bill', 'contract'].includes(kind) &&
    !label &&
    text === line.text.replace(/^: /, '') &&
    (SERIAL_CODE.test(text) || (isIdentity(kind) && text.length > SHORT)) &&
    page.number === 1 &&
    box.bottom < FOOTER_TOP * page.height
  );
}

/** After a vague label, a number may be a year, a street number or a cited paper's. */
function isWellPlaced(span) {
  const {label, cue, text, page, start} = span;
  if (cue === 'thisKind') {
    return start === label.end + 1 && /\d{4}/.test(text) && !YEARS.test(text);
  }
  const faults = [
    !followsItsLabel(span),
    span.isLoose && !WORDS.namedAfter.test(page.folded.slice(label.end, start)),
    text.match(/\d/g).length < 3 || YEARS.test(text),
    RUNS_ON.test(lineAfter(span)) || AREA_CODE.test(lineBefore(span)),
    span.side === 'below' && label.line.words.length > 3,
    WORDS.street.test(span.line.folded) || /\d $/.test(lineBefore(label)),
    inProse(span) && cue !== 'referenceLabel',
  ];
  return !label.isVague || !faults.some(Boolean);
}

/** "Trade Licence No. 41", or under that title, "T.L. No. 41". */
function isTitlesOwn({meaning, label, line}, title) {
  if (!title || meaning || !label.isVague) {
    return false;
  }
  const lead = essenceOf(lineBefore(label));
  return (
    (title.lines.includes(line) && !line.isProse) ||
    (lead.length > 1 && initialsOf(title.value).includes(lead))
  );
}
