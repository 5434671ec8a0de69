// A party is a name that could be an organisation's, with its `value` for the form,
// its role as `meaning`, and its `mentions`: all the parties that stand for the same one.
import {heightOf} from '../../layout/boxes.js';
import {acrossPage, linesAbove, linesBelow} from '../../layout/page.js';
import {lineAfter, lineBefore, sentenceAfter} from '../../layout/spans.js';
import {
  AUTHORITY,
  DEFINED_ROLE,
  FALSE_AUTHORITY,
  FALSE_LEGAL_FORM,
  GOVERNMENT,
  HOLDER_ROLE,
  ISSUER_ROLE,
  ISSUING_TRADE,
  ISSUING_VERB,
  LEGAL_FORM,
  LEGAL_FORMS,
  NAME_LEAD,
  NOT_A_NAME,
  SAID_OF_HOLDER,
  TRADE,
} from '../../wording/parties.js';
import {fold} from '../../wording/phrases.js';
import {essenceOf} from '../essence.js';
import {initialsOf} from '../initials.js';
import {tidyText} from '../tidyText.js';
import {kindOf} from '../kind.js';
import {domainsOn, ownsOneOf} from './domains.js';
import {distinctiveWords, fillsLine, findNames} from './names.js';

const ORGANISATION_WORDS = {
  company: LEGAL_FORM,
  authority: AUTHORITY,
  government: GOVERNMENT,
  issuingTrade: ISSUING_TRADE,
  trade: TRADE,
};
const ROLE_SCORE = 0.82;

// In text heights. The reach leaves room for an address.
const HOLDER_SIZE = 1.15;
const HOLDER_REACH = 11;

const MIN_SHARED_LETTERS = 4;

/** The organisations that the pages name. */
export function findParties(pages) {
  const domains = pages.flatMap(domainsOn);
  const holderLines = pages.flatMap(findHolderLines);
  const parties = pages
    .flatMap(findNames)
    .map(name => describe(name, domains))
    .filter(mayBeParty)
    .map(name =>
      holderLines.includes(name.line) || holderLines.includes(name.lastLine)
        ? {...name, meaning: 'holder'}
        : name,
    );
  for (const party of parties) {
    party.mentions = parties.filter(
      other => isShortFor(party, other) || isShortFor(other, party),
    );
  }
  return parties;
}

function describe(name, domains) {
  const value = tidyName(name.text);
  // A legal form ends a name: "Limited Cover" and "Company Use" are no companies.
  const wording = name.folded
    .replace(FALSE_LEGAL_FORM, '')
    .replace(FALSE_AUTHORITY, '');
  const sorts = Object.keys(ORGANISATION_WORDS).filter(
    sort => /[ .]/.test(wording) && ORGANISATION_WORDS[sort].test(wording),
  );
  return withRole({
    ...name,
    value,
    sorts,
    essence: essenceOf(value),
    bareName: bareNameOf(value),
    initials: initialsOf(value),
    ownsDomain: ownsOneOf(domains, value),
  });
}

/** A name's letters without its legal form, which people write in many ways. */
export function bareNameOf(name) {
  return essenceOf(fold(name).replace(LEGAL_FORMS, ''));
}

function tidyName(text) {
  const isBalanced = text.includes('(') === text.includes(')');
  return tidyText(isBalanced ? text : text.replace(/ ?\(.*|\)/, '')).replace(
    NAME_LEAD,
    '',
  );
}

/** Sentences give a party's role after its name: Acme Ltd (the "Landlord"), Acme certifies. */
function withRole(name) {
  const rest = sentenceAfter(name);
  const isDefined = name.sorts.includes('company') || /^,? ?\(/.test(rest);
  const role = isDefined ? (rest.match(DEFINED_ROLE)?.[1] ?? '') : '';
  if (ISSUER_ROLE.test(role) || (!name.meaning && issues(name, rest))) {
    return {...name, meaning: 'issuer', score: ROLE_SCORE};
  }
  return HOLDER_ROLE.test(role) ? {...name, meaning: 'holder'} : name;
}

/** On a certificate, the sentence goes on in the next line. */
function issues(name, rest) {
  const next = /\w/.test(rest)
    ? rest.replace(/^[, ]+/, '')
    : (linesBelow(name.page, name.lastLine.box, 2.5)[0]?.folded ?? '');
  return next.search(ISSUING_VERB) === 0;
}

/** The holder's name is the nearest large line over "has been assessed". */
function findHolderLines(page) {
  return page.lines
    .filter(line => line.folded.search(SAID_OF_HOLDER) === 0)
    .slice(0, 1)
    .map(({box}) =>
      linesAbove(page, acrossPage(page, box), HOLDER_REACH).find(
        over =>
          heightOf(over.box) > HOLDER_SIZE * heightOf(box) &&
          !/\d{3}|,.*,/.test(over.text),
      ),
    );
}

function mayBeParty(name) {
  const {sorts, meaning, ownsDomain} = name;
  const isHeading = fillsLine(name) && !/^\p{Ll}/u.test(name.text);
  const standsOut = sorts.length > 0 || meaning || ownsDomain || isHeading;
  if (!standsOut || distinctiveWords(name).length === 0) {
    return false;
  }
  const namesDocument =
    kindOf(name.text) &&
    !sorts.includes('authority') &&
    !sorts.includes('company');
  const isStreet = /^\d+ $/.test(lineBefore(name));
  const isLabel = /^ ?:/.test(lineAfter(name)) && !meaning;
  return (
    !namesDocument && !isLabel && !isStreet && !NOT_A_NAME.test(name.folded)
  );
}

/** "Acme" and "AAL" are short for "Acme Assurance Ltd". */
function isShortFor({essence, bareName}, full) {
  return (
    essence === full.essence ||
    bareName === full.bareName ||
    (essence.length >= MIN_SHARED_LETTERS &&
      full.essence.startsWith(essence)) ||
    (essence.length > 2 && full.initials.startsWith(essence))
  );
}
