import {relativeSize} from '../layout/page.js';
import {
  inProse,
  lineAfter,
  lineBefore,
  sentenceAfter,
} from '../layout/spans.js';
import {
  ACCREDITOR,
  AUTHORITY,
  GOVERNMENT,
  HOLDER_ROLE,
  ISSUER_ROLE,
  ISSUING_VERB,
  LEGAL_FORM,
  NOT_A_NAME,
  TRADE,
} from '../wording/parties.js';
import {essenceOf, laterPagePenalty, MEDIUM} from './choose.js';
import {fillsLine, findNames, isGeneric} from './names.js';
import {tidyText} from './tidyText.js';
import {kindOf} from './title.js';

const ORGANISATION_SCORES = [
  [AUTHORITY, 0.54],
  [GOVERNMENT, 0.46],
  [LEGAL_FORM, 0.46],
  [TRADE, 0.38],
];
const ROLE_SCORE = 0.76;
const PLAIN_NAME_SCORE = 0.2;
const DOMAIN_BONUS = 0.14;
const REPEAT_BONUS = 0.04;
const SHOP_SIGN_BONUS = 0.12;

const DOMAIN = /(?:www\.|@|https?:\/\/(?:www\.)?)([a-z\d.-]+)\.[a-z]{2,}/g;
const DEFINED_ROLE =
  /^[^()"]{0,120}?(?:\(|hereinafter|en adelante|en lo sucesivo|, as |, como )([^),.]{1,40})/;

/** The candidates for who issued the document, as opposed to who holds it. */
export function issuerCandidates(pages, {kind, titleLines}) {
  const names = pages.flatMap(findNames).map(withRole);
  const others = names
    .filter(
      name =>
        ['holder', 'other'].includes(name.meaning) && !isGeneric(name.folded),
    )
    .map(name => essenceOf(name.text));
  const domains = pages
    .flatMap(page =>
      Array.from(page.folded.matchAll(DOMAIN), match => match[1].split('.')),
    )
    .flat();
  const eligible = names.filter(
    name =>
      !titleLines.includes(name.line) &&
      canIssue(name) &&
      !isAmong(others, name),
  );
  const shopSign =
    kind === 'bill' &&
    eligible.find(name => fillsLine(name) && name.certainty > 0.6);

  return eligible.map(name => {
    const isLabelled = name.meaning === 'issuer';
    const repeats =
      eligible.filter(other => other.folded === name.folded).length - 1;
    const score =
      Math.max(isLabelled ? labelledScore(name) : 0, standingScore(name)) +
      (ownsDomain(name, domains) ? DOMAIN_BONUS : 0) +
      (name === shopSign ? SHOP_SIGN_BONUS : 0) +
      REPEAT_BONUS * Math.min(repeats, 2) -
      laterPagePenalty(name);
    const isStated =
      isLabelled &&
      name.score > MEDIUM &&
      organisationScore(name) > PLAIN_NAME_SCORE;
    return {
      value: tidyName(name.text),
      score,
      span: name,
      ceiling: isStated ? 0.92 : MEDIUM,
    };
  });
}

/** Sentences give a party's role after its name: Acme Ltd (the "Landlord"), Acme certifies. */
function withRole(name) {
  const rest = sentenceAfter(name);
  const role =
    ((LEGAL_FORM.test(name.folded) || /^,? ?\(/.test(rest)) &&
      rest.match(DEFINED_ROLE)?.[1]) ||
    '';
  if (ISSUER_ROLE.test(role) || rest.trimStart().search(ISSUING_VERB) === 0) {
    return {...name, meaning: 'issuer', score: ROLE_SCORE};
  }
  return HOLDER_ROLE.test(role) ? {...name, meaning: 'holder'} : name;
}

function canIssue(name) {
  const namesDocument =
    kindOf(name.text) &&
    !AUTHORITY.test(name.folded) &&
    !LEGAL_FORM.test(name.folded);
  const isLabel = /^ ?:/.test(lineAfter(name)) && !name.meaning;
  return (
    !namesDocument &&
    !isLabel &&
    !isGeneric(name.folded) &&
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

function organisationScore(name) {
  const hasSeveralWords = /[ .]/.test(name.text);
  return (
    (hasSeveralWords &&
      ORGANISATION_SCORES.find(([pattern]) =>
        pattern.test(name.folded),
      )?.[1]) ||
    PLAIN_NAME_SCORE
  );
}

/** "Issued by" may also name the clerk. */
function labelledScore(name) {
  return name.score - (organisationScore(name) > PLAIN_NAME_SCORE ? 0 : 0.2);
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
  const balanced =
    text.includes('(') === text.includes(')')
      ? text
      : text.replace(/ ?\(.*|\)/, '');
  return tidyText(balanced) || tidyText(text);
}
