// A party is a name that could be an organisation's, with its `value` for the form,
// its role as `meaning`, and its `mentions`: all the parties that stand for the same one.
import {linesBelow} from '../../text/layout/page.js';
import {lineAfter, lineBefore, sentenceAfter} from '../../text/layout/spans.js';
import {EVERY, WORDS} from '../../wording/index.js';
import {essenceOf, fold} from '../../wording/phrases.js';
import {kindOf} from '../kind.js';
import {initialsOf, tidyText} from '../tidyText.js';
import {domainsOn, ownsOneOf} from './domains.js';
import {distinctiveWords, fillsLine, findNames} from './names.js';

// The lists of wording/ that make a name an organisation's.
const SORTS = ['legalForm', 'authority', 'government', 'issuingTrade', 'trade'];

// What follows a party's name in a contract, up to the word for its part.
const DEFINED_ROLE = new RegExp(
  `^[^()"]{0,120}?(?:\\(|${WORDS.roleLead.source})([^).]{1,40})`,
);

const MIN_SHARED_LETTERS = 4;

/** The organisations that the pages name. */
export function findParties(pages, options) {
  const domains = pages.flatMap(domainsOn);
  const parties = pages
    .flatMap(page => findNames(page, options))
    .map(name => describe(name, domains))
    .filter(mayBeParty);
  for (const party of parties) {
    party.mentions = parties.filter(
      other => isShortFor(party, other) || isShortFor(other, party),
    );
  }
  return parties;
}

function describe(name, domains) {
  const value = tidyName(name.text);
  const wording = name.folded.replace(WORDS.falseAuthority, '');
  const sorts = SORTS.filter(
    sort => /[ .]/.test(wording) && WORDS[sort].test(wording),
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
  return essenceOf(fold(name).replace(EVERY.legalForm, ''));
}

function tidyName(text) {
  const isBalanced = text.includes('(') === text.includes(')');
  const name = tidyText(isBalanced ? text : text.replace(/ ?\(.*|\)/, ''));
  const [lead = ''] = fold(name).match(WORDS.nameLead) ?? [];
  return name.slice(lead.length);
}

/** Sentences give a party's role after its name: Acme Ltd (the "Landlord"), Acme certifies. */
function withRole(name) {
  const rest = sentenceAfter(name);
  const isDefined = name.sorts.includes('legalForm') || /^,? ?\(/.test(rest);
  const role = isDefined ? (rest.match(DEFINED_ROLE)?.[1] ?? '') : '';
  if (WORDS.issuerRole.test(role) || (!name.meaning && issues(name, rest))) {
    return {...name, meaning: 'issuer', label: undefined, isLoose: false};
  }
  return WORDS.holderRole.test(role) ? {...name, meaning: 'holder'} : name;
}

/** On a certificate, the sentence goes on in the next line. */
function issues(name, rest) {
  const next = /\w/.test(rest)
    ? rest.replace(/^[, ]+/, '')
    : (linesBelow(name.page, name.lastLine.box, 2.5)[0]?.folded ?? '');
  return WORDS.issuingVerb.test(next);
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
    !sorts.includes('legalForm');
  const isStreet = /^\d+ $/.test(lineBefore(name));
  const isLabel = /^ ?:/.test(lineAfter(name)) && !meaning;
  return (
    !namesDocument && !isLabel && !isStreet && !WORDS.notAName.test(name.folded)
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
