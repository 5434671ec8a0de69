import {amountCandidates} from './amount.js';
import {choose, LOW, ranked} from './choose.js';
import {dateCandidates} from './dates/candidates.js';
import {issuerCandidates} from './issuer/candidates.js';
import {kindOfDocument} from './kind.js';
import {numberCandidates} from './number/candidates.js';
import {findSums} from './sums.js';
import {prominentHeadings, titleCandidates} from './title.js';

// Dates are sought on every page; the rest, where a document introduces itself.
const FRONT_PAGES = 4;
const PRICED_PAGES = 12;

/**
 * The six fields of laid-out pages, and the `kind` of document that they make.
 * The hints are whether the user's region writes the month first, and the names
 * of the user's own companies.
 */
export function findFields(
  pages,
  {monthFirst = false, companyNames = []} = {},
) {
  const front = pages.slice(0, FRONT_PAGES);
  const sums = pages.slice(0, PRICED_PAGES).flatMap(findSums);
  const titles = ranked(titleCandidates(front));
  const kind = kindOfDocument({title: titles[0], front: pages[0], sums});
  const prominent =
    titles.length === 0 ? ranked(prominentHeadings(pages[0])) : [];

  const dates = dateCandidates(pages, {
    kind,
    title: titles[0] ?? prominent[0],
    monthFirst,
  });
  const issueDate = choose(dates.issueDate);
  const facts = {
    number: choose(
      numberCandidates(front, {kind, title: titles[0], issueDate}),
    ),
    issueDate,
    expiryDate: choose(
      dates.expiryDate.map(candidate => doubtIfBefore(issueDate, candidate)),
    ),
    amount: choose(amountCandidates(sums, {kind})),
  };

  // Any poster has a largest line. It is a title only on something with a document's facts.
  if (kind !== 'bill' && Object.values(facts).some(Boolean)) {
    titles.push(...prominent);
  }
  const issuer = choose(
    issuerCandidates(front, {kind, title: titles[0], companyNames}),
  );
  return {kind, fields: {title: choose(titles), issuer, ...facts}};
}

function doubtIfBefore(issueDate, candidate) {
  return issueDate && candidate.value <= issueDate.value
    ? {...candidate, score: candidate.score - 0.15, ceiling: LOW}
    : candidate;
}
