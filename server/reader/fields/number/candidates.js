import {inProse, lineAfter, lineBefore} from '../../text/layout/spans.js';
import {WORDS} from '../../wording/index.js';
import {essenceOf} from '../../wording/phrases.js';
import {CEILING, rank} from '../choose.js';
import {isIdentity, KINDS, kindsOf} from '../kind.js';
import {labelSigns} from '../labels/labels.js';
import {followsItsLabel} from '../labels/placement.js';
import {findIdentifiers} from './identifiers.js';

const SHORT = 5;
const LONG = 8;
// As shares of the page's height.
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
export function numberCandidates(paper) {
  const {front, kind, zone} = paper;
  const identifiers = front
    .flatMap(page => findIdentifiers(page, {isCard: isIdentity(kind)}))
    .filter(({line}) => !zone?.lines.includes(line));
  const candidates = identifiers.map(span => {
    const signs = {
      ...meaningSigns(span, paper),
      ...shapeSigns(span),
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
function meaningSigns(span, {heading, kind, zone}) {
  const {label, meaning, essence} = span;
  if (
    zone?.code.toLowerCase().includes(essence) &&
    essence.length > SHORT &&
    !zone.number &&
    !meaning
  ) {
    return {echoesZone: true};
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
    ofOtherKind: isOther && meaning !== 'certificate',
    acrossBill: isOther && [kind, meaning].includes('bill'),
    otherPersonalId: isOther && isIdentity(meaning),
    cited: inProse(span),
  };
}

function shapeSigns(span) {
  const {essence, page, box} = span;
  return {
    atHead: box.top < HEAD_DEPTH * page.height,
    inFooter: box.bottom > FOOTER_TOP * page.height,
    endsLine: !/\w/.test(lineAfter(span)),
    long: essence.length >= LONG,
    short: essence.length < SHORT,
  };
}

/** Its shape may choose a number, but only its label makes it sure. */
function ceilingOf({text, certainty}, signs) {
  const isNamed = signs.kindLabel || signs.cardNumberLabel || signs.grantedId;
  if (
    !isNamed &&
    !signs.referenceLabel &&
    !signs.bareNumberLabel &&
    !signs.kindHeading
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
    signs.laterPage ||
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
