// A candidate is {value, span, signs}. `signs` names what speaks for or against it, and
// weights.js gives each sign its points. It may add a `ceiling`, `details` for the
// review, and `isConfirmed` or a better `certainty` where the rest of the paper bears it out.
import {sumBy, uniqBy} from 'es-toolkit';
import {asFractions} from '../text/layout/boxes.js';
import {isLegible, SURE} from '../text/layout/words.js';
import {essenceOf} from '../wording/phrases.js';
import {WEIGHTS} from './weights.js';

// Points are confidence in hundredths. The ceilings keep a value under the next badge.
const CREDIBLE = 40;
const HIGH = 85;
export const CEILING = {low: 55, medium: 80, high: 99};

const MAX_ALTERNATIVES = 4;
// A rival this close to the winner leaves the choice in doubt.
const CLOSE_RIVAL = 7;
// One this far behind is not worth offering.
const DISTANT_RIVAL = 30;

/** A field's candidates with their `points`, best first. Equals keep their order. */
export function rank(field, candidates) {
  return candidates
    .map(candidate => ({
      ...candidate,
      points: pointsOf(candidate.signs, WEIGHTS[field]),
    }))
    .sort((a, b) => b.points - a.points);
}

/** A sign is true, false or a count. A label that means another field has no weight in this one. */
export function pointsOf(signs, weights) {
  return sumBy(Object.keys(signs), name =>
    signs[name] ? signs[name] * (weights[name] ?? 0) : 0,
  );
}

export const isCredible = ({points}) => points >= CREDIBLE;
export const isHigh = ({confidence}) => confidence >= HIGH / 100;
export const isLow = ({confidence}) => confidence <= CEILING.low / 100;

/** The best of ranked candidates as a field, with the others as its alternatives; or null. */
export function choose(ranked) {
  const [best, ...rivals] = uniqBy(ranked.filter(isCredible), ({value}) =>
    essenceOf(String(value)),
  );
  if (!best) {
    return null;
  }
  const isContested = best.points - rivals[0]?.points < CLOSE_RIVAL;
  const alternatives = rivals
    .filter(rival => best.points - rival.points < DISTANT_RIVAL)
    .filter(rival => isLegible(rival.span) || rival.details)
    .slice(0, MAX_ALTERNATIVES)
    .map(rival => describe(rival, CEILING.low));
  return {
    ...describe(best, isContested ? CEILING.medium : CEILING.high),
    alternatives,
  };
}

function describe(candidate, limit) {
  const {
    value,
    points,
    span,
    details,
    ceiling = limit,
    isConfirmed,
  } = candidate;
  const sureness = isConfirmed ? Math.max(points, HIGH) : points;
  return {
    value,
    confidence:
      Math.round(Math.min(sureness, ceiling, limit, legibilityOf(candidate))) /
      100,
    page: span.page.number,
    box: asFractions(span.box, span.page),
    ...details,
  };
}

function legibilityOf({span, certainty = span.certainty}) {
  if (certainty >= SURE) {
    return CEILING.high;
  }
  return isLegible({certainty}) ? CEILING.medium : CEILING.low;
}
