// A candidate is {value, score, span}. Its score says how surely the span is the
// field. It may add a `ceiling`, how surely the value was read from the span, and
// `isConfirmed`, where the rest of the document bears out a score short of High.
import {heightOf, widthOf} from '../layout/boxes.js';
import {LEGIBLE, SURE} from '../layout/words.js';
import {essenceOf} from './essence.js';

// Ceilings that keep a value under the app's High (0.85) and Medium (0.6) badges.
export const MEDIUM = 0.8;
export const LOW = 0.55;

const CONFIRMED = 0.87;
const MIN_SCORE = 0.4;
const MAX_ALTERNATIVES = 4;

// A rival this close to the winner leaves the choice in doubt.
const CLOSE_RIVAL = 0.065;
// One this far behind is not worth offering.
const DISTANT_RIVAL = 0.22;

/** The best candidate as a field, with the others as its alternatives; or null. */
export function choose(candidates) {
  const [best, ...rivals] = distinct(ranked(candidates));
  if (!best) {
    return null;
  }
  const contested =
    rivals.length > 0 && best.score - rivals[0].score < CLOSE_RIVAL;
  const field = describe(best, contested ? MEDIUM : 1);
  const alternatives = rivals
    .filter(rival => best.score - rival.score < DISTANT_RIVAL)
    .slice(0, MAX_ALTERNATIVES)
    .map(rival => describe(rival, Math.min(field.confidence, LOW)));
  return {...field, alternatives};
}

/** The credible candidates, best first. Equals keep their order. */
export function ranked(candidates) {
  return candidates
    .filter(({score}) => score >= MIN_SCORE)
    .sort((a, b) => b.score - a.score);
}

/** A document introduces itself on its first pages; later ones cite other documents. */
export function laterPagePenalty({page}) {
  return Math.min(0.12, 0.03 * (page.number - 1));
}

function distinct(candidates) {
  const essences = candidates.map(({value}) => essenceOf(value));
  return candidates.filter(
    (_, index) => essences.indexOf(essences[index]) === index,
  );
}

function describe({value, score, span, ceiling = 1, isConfirmed}, limit) {
  const confidence = Math.min(
    isConfirmed ? Math.max(score, CONFIRMED) : score,
    ceiling,
    limit,
    legibilityCeiling(span.certainty),
  );
  return {
    value,
    confidence: round(confidence, 2),
    page: span.page.number,
    box: asFractions(span.box, span.page),
  };
}

function legibilityCeiling(certainty) {
  if (certainty >= SURE) {
    return 0.99;
  }
  return certainty >= LEGIBLE ? MEDIUM : LOW;
}

function asFractions(box, page) {
  const inside = {
    left: Math.max(0, box.left / page.width),
    top: Math.max(0, box.top / page.height),
    right: Math.min(1, box.right / page.width),
    bottom: Math.min(1, box.bottom / page.height),
  };
  return {
    x: round(inside.left, 4),
    y: round(inside.top, 4),
    width: round(widthOf(inside), 4),
    height: round(heightOf(inside), 4),
  };
}

function round(number, decimals) {
  return Number(number.toFixed(decimals));
}
