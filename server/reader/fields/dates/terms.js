// The expiries that a document leaves to be counted: "valid for three years".
import {uniqBy} from 'es-toolkit';
import {
  leadingLines,
  sentenceAfter,
  sentenceBefore,
} from '../../text/layout/spans.js';
import {EVERY, WORDS} from '../../wording/index.js';
import {CEILING, isCredible} from '../choose.js';
import {detailsOf} from './choices.js';
import {isOtherPeriod} from './context.js';
import {dayAfter} from './days.js';
import {ownershipSigns} from './ownership.js';

export const FRONT_PAGES = 2;
const MAX_ORIGINS = 3;
const MIN_UNEXPLAINED_MONTHS = 6;

// In characters.
const LOOSE_REACH = 100;
const ORIGIN_REACH = 50;

const leadingInto = lead =>
  new RegExp(
    `${lead.source}[:. -]*(${WORDS.termHedge.source} |\\([a-z]\\) )*$`,
  );
const TERM_LEAD = leadingInto(WORDS.termLead);
const INTERVAL_LEAD = leadingInto(WORDS.intervalLead);

/** The days on which a paper's terms end. `starts` are the ranked candidates for its issue date. */
export function countedEnds(paper, starts) {
  return paper.durations
    .map(duration => ({...duration, ...asTerm(duration, paper.kind)}))
    .filter(term => term.cue)
    .flatMap(term => endsOf(term, originsOf(term, starts), paper))
    .filter(end => end.value);
}

/** The `cue` that shows a duration to be the document's term, and the `lead` in which it stands. */
function asTerm(duration, kind) {
  const sentence = sentenceBefore(duration);
  const leads = [
    sentence,
    ...leadingLines(duration).map(line => `${line.folded} ${sentence}`),
  ];
  const [tail = ''] = sentenceAfter(duration).match(WORDS.termTail) ?? [];
  const lead = leads
    .filter(text => TERM_LEAD.test(text) || (tail && text === sentence))
    .map(text => text.replace(EVERY.proviso, '') + tail)
    .find(text =>
      WORDS[kind === 'contract' ? 'validity' : 'clearValidity'].test(text),
    );
  if (lead && !isOtherTerm(lead) && countsFromStart(duration)) {
    const isNamed = WORDS.namedTerm.test(lead + sentenceAfter(duration));
    return {lead, cue: isNamed ? 'namedTerm' : 'term'};
  }
  if (kind === 'contract' || duration.page.number > FRONT_PAGES) {
    return {cue: duration.term.months >= 12 && 'otherDuration'};
  }
  return {
    cue: leads.some(text => INTERVAL_LEAD.test(text))
      ? 'term'
      : looseCue(duration, leads),
  };
}

function isOtherTerm(lead) {
  return (
    WORDS.otherTerm.test(lead) ||
    WORDS.otherSubject.test(lead) ||
    isOtherPeriod(lead)
  );
}

/** With no known wording before it, a long duration is still worth offering. */
function looseCue(duration, leads) {
  const {months = 0} = duration.term;
  const mayBeTerm =
    months >= 12 &&
    leads.some(lead => WORDS.termStem.test(lead.slice(-LOOSE_REACH))) &&
    !WORDS.noTerm.test(leads[0]) &&
    countsFromStart(duration);
  if (mayBeTerm) {
    return 'looseTerm';
  }
  return months >= MIN_UNEXPLAINED_MONTHS ? 'otherDuration' : undefined;
}

function countsFromStart(duration) {
  const lead = sentenceBefore(duration);
  const [clause] = sentenceAfter(duration)
    .replace(EVERY.proviso, ',')
    .split(',');
  const origin = clause.split(WORDS.clauseEnd)[0].slice(0, ORIGIN_REACH).trim();
  if (WORDS.thereafter.test(`${lead} ${origin.split(' ')[0]}`)) {
    return WORDS.starting.test(lead);
  }
  return (
    !WORDS.otherOrigin.test(origin) &&
    (!WORDS.countedFrom.test(origin) || WORDS.ownOrigin.test(origin))
  );
}

/** The dates that a term may be counted from, the likeliest first. */
function originsOf(term, starts) {
  const wanted = WORDS.fromIssue.test(sentenceAfter(term)) ? 'issue' : 'start';
  const lines = leadingLines(term);
  const isInSentence = ({page, start, line}) =>
    page === term.page &&
    start <= term.end + sentenceAfter(term).length &&
    (start >= term.start - sentenceBefore(term).length || lines.includes(line));
  const credible = starts.filter(isCredible);
  const origins = [
    ...starts.filter(
      ({span}) =>
        ['start', 'from'].includes(span.meaning) && isInSentence(span),
    ),
    ...credible.filter(
      ({span}) =>
        span.meaning === wanted && span.page.number <= term.page.number,
    ),
    ...credible,
  ];
  const guesses = starts
    .filter(({span}) => !['expiry', 'birth'].includes(span.meaning))
    .map(start => ({...start, isGuess: true}));
  return uniqBy([...origins, ...guesses], ({value}) => value).slice(
    0,
    MAX_ORIGINS,
  );
}

/** Issuers differ on whether a term includes its anniversary, so both days are offered. */
function endsOf(span, origins, paper) {
  const shared = {[span.cue]: true, ...ownershipSigns(span, paper)};
  const details = detailsOf(span);
  return origins.flatMap(origin => {
    const otherOrigin = origin.isGuess || origin.span !== origins[0].span;
    const anniversary = dayAfter(origin.value, span.term);
    const isVague = origin.points <= CEILING.low && !origin.span.label;
    return (otherOrigin ? [0] : [0, 1]).map(dayBefore => ({
      value: anniversary && dayAfter(anniversary, {days: -dayBefore}),
      span,
      signs: {...shared, otherOrigin, dayBefore},
      ceiling: Math.min(origin.ceiling, isVague ? CEILING.low : CEILING.medium),
      certainty: Math.min(span.certainty, origin.span.certainty),
      details,
    }));
  });
}
