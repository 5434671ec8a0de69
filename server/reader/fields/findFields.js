import {amountCandidates, findSums} from './amount.js';
import {choose, LOW, ranked} from './choose.js';
import {dateCandidates} from './dates/candidates.js';
import {issuerCandidates} from './issuer.js';
import {numberCandidates} from './number.js';
import {kindOf, prominentHeadings, titleCandidates} from './title.js';

// Dates are sought on every page; the rest, where a document introduces itself.
const FRONT_PAGES = 4;
const PRICED_PAGES = 12;

/** The six fields of laid-out pages, and the `kind` of document that they make. */
export function findFields(pages, {monthFirst}) {
  const front = pages.slice(0, FRONT_PAGES);
  const sums = pages.slice(0, PRICED_PAGES).flatMap(findSums);
  const titles = ranked(titleCandidates(front));
  const kind = titles.length > 0 ? kindOf(titles[0].value) : untitledKind(sums);

  const dates = dateCandidates(pages, {kind, monthFirst});
  const issueDate = choose(dates.issueDate);
  const facts = {
    number: choose(numberCandidates(front, {kind, title: titles[0]})),
    issueDate,
    expiryDate: choose(
      dates.expiryDate.map(candidate => doubtIfBefore(issueDate, candidate)),
    ),
    amount: choose(amountCandidates(sums, {kind})),
  };

  // Any poster has a largest line. It is a title only on something with a document's facts.
  if (
    titles.length === 0 &&
    kind !== 'bill' &&
    Object.values(facts).some(Boolean)
  ) {
    titles.push(...ranked(prominentHeadings(pages[0])));
  }
  const issuer = choose(
    issuerCandidates(front, {kind, titleLines: titles[0]?.lines ?? []}),
  );
  return {kind, fields: {title: choose(titles), issuer, ...facts}};
}

/** A till receipt seldom says that it is one. */
function untitledKind(sums) {
  const meanings = new Set(sums.map(sum => sum.meaning));
  const tillLines = ['total', 'net', 'tax', 'paid', 'change'].filter(meaning =>
    meanings.has(meaning),
  );
  return tillLines.length >= 2 ? 'bill' : undefined;
}

function doubtIfBefore(issueDate, candidate) {
  return issueDate && candidate.value <= issueDate.value
    ? {...candidate, score: candidate.score - 0.15, ceiling: LOW}
    : candidate;
}
