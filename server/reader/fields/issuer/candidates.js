// Who issued the document, as opposed to who holds it. No sign decides alone:
// holders too have letterheads, web addresses and "Ltd" to their names.
import {linesBelow, relativeSize} from '../../text/layout/page.js';
import {isLegible} from '../../text/layout/words.js';
import {WORDS} from '../../wording/index.js';
import {CEILING, rank} from '../choose.js';
import {isIdentity} from '../kind.js';
import {fillsLine} from './names.js';
import {bareNameOf, findParties} from './parties.js';

const OPENING_LINES = 3;
const LETTERHEAD_LINES = 8;
const MAX_USUAL_WORDS = 9;
// As shares of the page's height, and as a multiple of its usual text.
const LETTERHEAD_DEPTH = 0.3;
const LOGO_DEPTH = 0.15;
const LARGE_SIZE = 1.3;

// The points from which an organisation is sure; fewer will do with its web address.
const CONFIRMING = {alone: 82, withDomain: 69};

export function issuerCandidates({front, kind, title, zone, companyNames}) {
  const ownNames = companyNames.map(bareNameOf);
  const parties = findParties(front, {isCard: isIdentity(kind)}).filter(
    party =>
      ![title, zone].some(taken => taken?.lines.includes(party.line)) &&
      party.meaning !== 'other' &&
      !isHolder(party, ownNames) &&
      // Any poster opens with some name.
      (kind || title || party.sorts.length > 0 || party.meaning),
  );
  const first = parties.find(party => fillsLine(party) && isLegible(party));
  const candidates = parties.map(party => ({
    value: party.value,
    span: party,
    signs: {
      ...nameSigns(party, kind),
      ...mentionSigns(party),
      ...placeSigns(party, {kind, first}),
    },
  }));
  const state = zone?.state
    ? [{...zone.state, signs: {stateInZone: true}}]
    : [];
  return rank('issuer', [...candidates, ...state]).map(candidate =>
    isBorneOut(candidate)
      ? {...candidate, isConfirmed: true}
      : {...candidate, ceiling: CEILING.medium},
  );
}

function isBorneOut({signs, points, span}) {
  const isLabelled =
    signs.statedIssuer && span.label && span.line === span.lastLine;
  const needed = signs.ownsDomain ? CONFIRMING.withDomain : CONFIRMING.alone;
  return signs.organisation && (isLabelled || points >= needed);
}

/** Whether the document calls a party its holder, or it is one of the user's own companies. */
function isHolder({bareName, essence, mentions}, ownNames) {
  const isCalledSo = other =>
    other.meaning === 'holder' && other.essence === essence;
  return mentions.some(isCalledSo) || ownNames.includes(bareName);
}

function nameSigns(party, kind) {
  const {sorts, meaning, label, folded} = party;
  const isHint = Boolean(label?.isVague || party.isLoose);
  return {
    name: true,
    statedIssuer: meaning === 'issuer' && !isHint,
    hintedIssuer: meaning === 'issuer' && isHint,
    organisation: sorts.length > 0,
    // A bill or a policy names an authority only as its regulator.
    authority:
      sorts.includes('authority') && !['bill', 'policy'].includes(kind),
    issuingTrade: sorts.includes('issuingTrade'),
    government: sorts.includes('government'),
    company: sorts.includes('legalForm'),
    postOrLaw: WORDS.noParty.test(folded),
    wordy: folded.split(' ').length > MAX_USUAL_WORDS,
    illegible: !isLegible(party),
    stacked: party.isStacked,
  };
}

function mentionSigns(party) {
  const {essence, meaning, mentions} = party;
  const others = mentions.filter(other => other.line !== party.line);
  return {
    ownsDomain: party.ownsDomain,
    issuerElsewhere:
      meaning !== 'issuer' &&
      mentions.some(other => other.meaning === 'issuer'),
    longerElsewhere: others.some(
      other => other.essence.length > essence.length && other.sorts.length > 0,
    ),
    shorterElsewhere: others.some(
      other => other.essence.length < essence.length,
    ),
    repeated: others.some(other => other.essence === essence),
  };
}

function placeSigns(party, {kind, first}) {
  const {page, line, box, sorts} = party;
  const index = page.lines.indexOf(line);
  const inLetterhead =
    page.number === 1 &&
    index < LETTERHEAD_LINES &&
    box.top < LETTERHEAD_DEPTH * page.height;
  const large = relativeSize(page, line) > LARGE_SIZE;
  const under = linesBelow(page, party.lastLine.box, 3);
  const isFirm =
    sorts.length > 0 &&
    sorts.every(sort => ['legalForm', 'trade'].includes(sort));
  return {
    inLetterhead,
    large,
    opensPage: inLetterhead && index < OPENING_LINES,
    opensBill: kind === 'bill' && line === first?.line,
    overAddress: WORDS.street.test(under[0]?.folded ?? ''),
    // A certificate sets its holder's name large, further down than a logo.
    setLikeHolder:
      kind !== 'bill' &&
      isFirm &&
      large &&
      !party.ownsDomain &&
      box.top > LOGO_DEPTH * page.height,
    laterPage: page.number > 1,
  };
}
