import {compact, findKey} from 'es-toolkit';
import {spanAt} from '../text/layout/spans.js';
import {WORDS} from '../wording/index.js';
import {fold} from '../wording/phrases.js';
import {rank} from './choose.js';

// Each kind has a list of nouns in wording/, and is filed under a category.
// A title's first matching kind is its kind.
const CATEGORIES = {
  bill: undefined,
  contract: 'contract',
  policy: 'insurance',
  visa: 'visa',
  card: 'passport',
  passport: 'passport',
  licence: 'licence',
  permit: 'permit',
  membership: 'registration',
  certificate: 'certificate',
  registration: 'registration',
};
export const KINDS = Object.keys(CATEGORIES);

const NARROWER_CATEGORIES = {
  lease: WORDS.leaseNoun,
  licence: WORDS.drivingNoun,
  visa: WORDS.residenceNoun,
  registration: WORDS.registeringTitle,
};

const SURE_TITLE = 65;
const TILL_LINES = ['total', 'net', 'tax', 'paid', 'change'];

export const isIdentity = kind => ['passport', 'visa', 'card'].includes(kind);

/** The kinds of document that a heading names. */
export function kindsOf(heading) {
  const folded = fold(heading);
  return KINDS.filter(kind => WORDS[`${kind}Noun`].test(folded));
}

export const kindOf = heading => kindsOf(heading)[0];

/** A clear title gives the kind. Without one, a machine-readable zone or the first page's wording does. */
export function kindOfDocument(page, {title, sums, zone}) {
  const says = name => WORDS[name].test(page.folded);
  const named = title && kindOf(title.value);
  const isClear =
    named && title.points >= SURE_TITLE && title.span.page === page;
  if (zone && (zone.page === page || !isClear)) {
    return zone.kind;
  }
  if (says('cardFields')) {
    return 'card';
  }
  if (isClear) {
    return named;
  }
  const tillLines = TILL_LINES.filter(meaning =>
    sums.some(sum => sum.meaning === meaning),
  );
  const isOpen = !named || named === 'bill';
  const implied = findKey(
    {
      bill: says('billEntry') && tillLines.length > 0,
      contract: says('contracting'),
      certificate: says('certifying') && isOpen,
      card:
        says('birthLabel') && !named && !page.lines.some(line => line.isProse),
    },
    Boolean,
  );
  // A policy may have its first receipt bound in behind it.
  const isBill =
    says('demand') ||
    (title ? title.span.page === page && named : tillLines.length >= 2);
  if (implied || !isOpen) {
    return implied ?? named;
  }
  return isBill ? 'bill' : undefined;
}

export function isVehiclePaper({kind, heading, pages}) {
  return (
    !isIdentity(kind) &&
    (WORDS.vehicleTitle.test(heading) ||
      WORDS.vehicleDetail.test(pages[0].folded))
  );
}

export function categoryCandidates(paper) {
  const {kind, heading, title, zone, pages} = paper;
  const [line] = pages[0].lines;
  const span =
    title?.span ?? zone ?? (line && spanAt(pages[0], line.start, line.end));
  const isVehicle =
    isVehiclePaper(paper) && !['bill', 'contract', 'policy'].includes(kind);
  const values = compact([
    findKey(NARROWER_CATEGORIES, nouns => nouns.test(heading)),
    isVehicle && 'vehicle',
    CATEGORIES[kind],
  ]);
  const inTitle = title?.points >= SURE_TITLE && kindOf(heading) === kind;
  return rank(
    'category',
    values.map((value, index) => ({
      value,
      span: {...span, certainty: 1},
      signs: {kind: true, inTitle, broader: index > 0},
    })),
  );
}
