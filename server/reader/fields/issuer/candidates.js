import {LEGIBLE} from '../../layout/words.js';
import {MEDIUM} from '../choose.js';
import {fillsLine} from './names.js';
import {bareNameOf, findParties} from './parties.js';
import {isOrganisation, isStatedIssuer, pointsOf} from './signs.js';

// A party is credible from 20 points, and Medium from about 55.
const BASE_SCORE = 0.28;
const SCORE_PER_POINT = 0.006;
const CONFIRMING_POINTS = 90;
const CONFIRMING_WITH_DOMAIN = 68;
const BEST_CONFIDENCE = 0.92;

/** The candidates for who issued the document, as opposed to who holds it. */
export function issuerCandidates(pages, {kind, title, companyNames}) {
  const ownNames = companyNames.map(bareNameOf);
  const parties = findParties(pages).filter(
    party =>
      !title?.lines.includes(party.line) &&
      party.meaning !== 'other' &&
      !isClearerElsewhere(party) &&
      !isHolder(party, ownNames) &&
      // Any poster opens with some name.
      (kind || title || isOrganisation(party) || party.meaning),
  );
  const first = parties.find(
    party => fillsLine(party) && party.certainty >= LEGIBLE,
  );

  return parties.map(party => {
    const points = pointsOf(party, {kind, parties, first});
    const isConfirmed = isOrganisation(party) && isBorneOut(party, points);
    return {
      value: party.value,
      score: BASE_SCORE + SCORE_PER_POINT * points,
      span: party,
      ceiling: isConfirmed ? BEST_CONFIDENCE : MEDIUM,
      isConfirmed,
    };
  });
}

function isBorneOut(party, points) {
  const isLabelled =
    isStatedIssuer(party) && party.label && party.line === party.lastLine;
  return (
    isLabelled ||
    points >= (party.ownsDomain ? CONFIRMING_WITH_DOMAIN : CONFIRMING_POINTS)
  );
}

/** Whether the document calls a party its holder, or it is one of the user's own companies. */
function isHolder({bareName, essence, mentions}, ownNames) {
  return (
    mentions.some(
      other => other.meaning === 'holder' && other.essence === essence,
    ) || ownNames.includes(bareName)
  );
}

/** Small print may garble the legal form of a name that is clear elsewhere. */
function isClearerElsewhere({certainty, bareName, mentions}) {
  return (
    certainty < LEGIBLE &&
    mentions.some(
      other => other.bareName === bareName && other.certainty >= LEGIBLE,
    )
  );
}
