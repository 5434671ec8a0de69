import {heightOf} from '../layout/boxes.js';
import {linesAbove, relativeSize} from '../layout/page.js';
import {
  inProse,
  lineAfter,
  lineBefore,
  sentenceAfter,
} from '../layout/spans.js';
import {
  ACCREDITOR,
  AUTHORITY,
  DEFINED_ROLE,
  FALSE_AUTHORITY,
  FALSE_LEGAL_FORM,
  GOVERNMENT,
  HOLDER_ROLE,
  ISSUER_ROLE,
  ISSUING_VERB,
  LEGAL_FORM,
  NAME_LEAD,
  NOT_A_NAME,
  SAID_OF_HOLDER,
  TRADE,
} from '../wording/parties.js';
import {essenceOf, laterPagePenalty, MEDIUM} from './choose.js';
import {distinctiveWords, fillsLine, findNames} from './names.js';
import {tidyText} from './tidyText.js';
import {kindOf} from './title.js';

const ORGANISATION_SCORES = [
  [LEGAL_FORM, 0.46],
  [AUTHORITY, 0.54],
  [GOVERNMENT, 0.46],
  [TRADE, 0.38],
];
const ROLE_SCORE = 0.76;
const CONFIRMING_SCORE = 0.7;
const PLAIN_NAME_SCORE = 0.2;
const DOMAIN_BONUS = 0.14;
const REPEAT_BONUS = 0.04;
const LETTERHEAD_BONUS = 0.12;
const MAYBE_A_PERSON_PENALTY = 0.25;
const ILLEGIBLE_PENALTY = 0.15;

// In text heights. The reach leaves room for an address.
const HOLDER_SIZE = 1.25;
const HOLDER_REACH = 7;

const DOMAIN = /(?:www\.|@|https?:\/\/(?:www\.)?)([a-z\d.-]+)\.[a-z]{2,}/g;

/** The candidates for who issued the document, as opposed to who holds it. */
export function issuerCandidates(pages, {kind, titleLines}) {
  const names = possibleIssuers(pages).filter(
    name => !titleLines.includes(name.line),
  );
  const domains = pages.flatMap(domainsOn);
  const letterhead = names.find(name => isLetterhead(name, kind));

  return names.map(name => {
    const repeats =
      names.filter(
        other =>
          other.folded === name.folded ||
          (isOrganisation(name) && other.folded.startsWith(`${name.folded} `)),
      ).length - 1;
    const labelled = names.filter(
      other =>
        other.meaning === 'issuer' &&
        (isShortFor(other, name) || isMisreadingOf(other, name)),
    );
    const score =
      Math.max(
        standingScore(name),
        ...labelled.map(other => labelledScore(other, name)),
      ) +
      (ownsDomain(name, domains) ? DOMAIN_BONUS : 0) +
      (name === letterhead ? LETTERHEAD_BONUS : 0) +
      REPEAT_BONUS * Math.min(repeats, 2) -
      ILLEGIBLE_PENALTY * (1 - name.certainty) -
      laterPagePenalty(name);
    const isStated =
      name.meaning === 'issuer' && name.score > MEDIUM && isOrganisation(name);
    const isConfirmed =
      isOrganisation(name) &&
      score >= CONFIRMING_SCORE &&
      (ownsDomain(name, domains) || name === letterhead);
    return {
      value: tidyName(name.text),
      score,
      span: name,
      ceiling: isStated || isConfirmed ? 0.92 : MEDIUM,
      isConfirmed,
    };
  });
}

function possibleIssuers(pages) {
  const names = pages
    .flatMap(findNames)
    .filter(name => distinctiveWords(name).length > 0)
    .map(withRole);
  const holderLines = pages.flatMap(findHolderLines);
  const otherParties = names
    .filter(
      name =>
        ['holder', 'other'].includes(name.meaning) ||
        holderLines.includes(name.line),
    )
    .map(name => essenceOf(name.text));
  return names.filter(name => canIssue(name) && !isAmong(otherParties, name));
}

/** The holder's name is the nearest large line over "has been assessed". */
function findHolderLines(page) {
  return page.lines
    .filter(line => line.folded.search(SAID_OF_HOLDER) === 0)
    .map(({box}) =>
      linesAbove(page, {...box, left: 0, right: page.width}, HOLDER_REACH).find(
        over => heightOf(over.box) > HOLDER_SIZE * heightOf(box),
      ),
    );
}

/** A bill opens with its issuer. So may another document, where no word marks the name as one. */
function isLetterhead(name, kind) {
  if (!kind || !fillsLine(name) || name.certainty < 0.6) {
    return false;
  }
  return (
    kind === 'bill' ||
    (!isOrganisation(name) &&
      name.line === name.page.lines[0] &&
      !/\d/.test(name.line.text))
  );
}

function domainsOn(page) {
  return [...page.folded.matchAll(DOMAIN)].flatMap(match =>
    match[1].split('.'),
  );
}

/** "Issued by Acme" speaks for the "Acme Assurance Ltd" of the letterhead too. */
function isShortFor(short, full) {
  return (
    short === full ||
    (!isOrganisation(short) &&
      fillsLine(full) &&
      full.folded.startsWith(`${short.folded} `))
  );
}

/** Small print may garble the legal form of a name that is clear elsewhere. */
function isMisreadingOf(doubtful, clear) {
  const stem = name => name.folded.replace(/ \S+$/, '');
  return (
    doubtful.certainty < clear.certainty &&
    LEGAL_FORM.test(clear.folded) &&
    stem(doubtful) === stem(clear)
  );
}

/** Sentences give a party's role after its name: Acme Ltd (the "Landlord"), Acme certifies. */
function withRole(name) {
  const rest = sentenceAfter(name);
  const isParty = LEGAL_FORM.test(name.folded) || /^,? ?\(/.test(rest);
  const role = isParty ? (rest.match(DEFINED_ROLE)?.[1] ?? '') : '';
  const issues =
    isOrganisation(name) &&
    rest.replace(/^[, ]+/, '').search(ISSUING_VERB) === 0;
  if (issues || ISSUER_ROLE.test(role)) {
    return {...name, meaning: 'issuer', score: ROLE_SCORE};
  }
  return HOLDER_ROLE.test(role) ? {...name, meaning: 'holder'} : name;
}

function canIssue(name) {
  const namesDocument =
    kindOf(name.text) &&
    !AUTHORITY.test(name.folded) &&
    !LEGAL_FORM.test(name.folded);
  const isStreet = /^\d+ $/.test(lineBefore(name));
  const isLabel = /^ ?:/.test(lineAfter(name)) && !name.meaning;
  return (
    !namesDocument &&
    !isLabel &&
    !isStreet &&
    !NOT_A_NAME.test(name.folded) &&
    !ACCREDITOR.test(name.folded)
  );
}

function isAmong(essences, name) {
  const own = essenceOf(name.text);
  return essences.some(
    other =>
      other === own ||
      (Math.min(other.length, own.length) >= 12 &&
        (other.includes(own) || own.startsWith(other))),
  );
}

function organisationScore({folded}) {
  // A legal form ends a name: "Limited Cover" and "Company Use" are no companies.
  const text = folded
    .replace(FALSE_LEGAL_FORM, '')
    .replace(FALSE_AUTHORITY, '');
  const known = ORGANISATION_SCORES.find(([pattern]) => pattern.test(text));
  return known && /[ .]/.test(text) ? known[1] : PLAIN_NAME_SCORE;
}

function isOrganisation(name) {
  return organisationScore(name) > PLAIN_NAME_SCORE;
}

/** "Issued by" may also name the clerk. */
function labelledScore(labelled, name) {
  return labelled.score - (isOrganisation(name) ? 0 : MAYBE_A_PERSON_PENALTY);
}

/** Without a label, an issuer shows by its kind of name and its place in the letterhead. */
function standingScore(name) {
  if (inProse(name) || /[a-z]{3}/.test(lineBefore(name))) {
    return organisationScore(name) - 0.08;
  }
  const {lines} = name.page;
  const height = 1 - Math.min(1, lines.indexOf(name.line) / 14);
  const size = Math.min(relativeSize(name.page, name.line), 2);
  return organisationScore(name) + 0.14 * height + 0.02 * size;
}

/** Whether a web or mail address on the document starts like the name, or is its initials. */
function ownsDomain(name, domains) {
  const words = name.text
    .split(' ')
    .filter(word => /^\p{Lu}/u.test(word))
    .map(essenceOf);
  const initials = words.map(word => word[0]).join('');
  return [words[0] ?? '', initials].some(
    key => key.length >= 3 && domains.some(domain => domain.startsWith(key)),
  );
}

function tidyName(text) {
  const isBalanced = text.includes('(') === text.includes(')');
  return tidyText(isBalanced ? text : text.replace(/ ?\(.*|\)/, '')).replace(
    NAME_LEAD,
    '',
  );
}
