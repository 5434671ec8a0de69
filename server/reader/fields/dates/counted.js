import moment from 'moment';
import {sentenceAfter, sentenceBefore} from '../../layout/spans.js';
import {NAMED_TERM} from '../../wording/terms.js';
import {LOW, MEDIUM, ranked} from '../choose.js';
import {mayBeOwnEnd} from './ownership.js';
import {readings} from './readings.js';
import {MAX_YEAR, toIso} from './spellings.js';

const NAMED_TERM_SCORE = 0.74;
const DURATION_SCORE = 0.7;

/** The days on which these durations end, as candidates. */
export function countedExpiries(durations, {kind, orders, issueDates}) {
  return durations
    .filter(duration => mayBeOwnEnd(duration, kind))
    .flatMap(duration =>
      endsOf(duration, originsOf(duration, issueDates, orders)),
    )
    .filter(({value}) => moment.utc(value).year() <= MAX_YEAR);
}

/** The readings of the date that a duration is counted from. */
function originsOf(duration, issueDates, orders) {
  if (duration.origin) {
    return readings(duration.origin, DURATION_SCORE, orders);
  }
  const wanted = duration.runsFromIssue ? 'issue' : 'start';
  const all = ranked(issueDates);
  const best =
    all.find(
      ({span}) =>
        span.meaning === wanted && span.page.number <= duration.page.number,
    ) ?? all[0];
  return all.filter(({span}) => span === best.span);
}

/** Issuers differ on whether a term includes its anniversary, so both days are offered. */
function endsOf(duration, origins) {
  const sentence =
    sentenceBefore(duration) + duration.folded + sentenceAfter(duration);
  const score = NAMED_TERM.test(sentence) ? NAMED_TERM_SCORE : DURATION_SCORE;
  return [0, 1].flatMap(daysEarlier =>
    origins.map(origin => ({
      value: toIso(
        moment
          .utc(origin.value)
          .add(duration.length)
          .subtract(daysEarlier, 'days'),
      ),
      score: daysEarlier ? LOW : score,
      span: duration,
      ceiling: Math.min(origin.ceiling, origin.score, MEDIUM),
    })),
  );
}
