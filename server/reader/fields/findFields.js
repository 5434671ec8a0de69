import {mapValues, omit, pick} from 'es-toolkit';
import {fold} from '../wording/phrases.js';
import {choose, isCredible} from './choose.js';
import {dateCandidates} from './dates/candidates.js';
import {dateChoices} from './dates/choices.js';
import {findDurations} from './dates/durations.js';
import {holderCandidates} from './identity/holder.js';
import {findZone} from './identity/zone.js';
import {issuerCandidates} from './issuer/candidates.js';
import {categoryCandidates, isIdentity, kindOfDocument} from './kind.js';
import {amountCandidates} from './money/amount.js';
import {currencyCandidates} from './money/currency.js';
import {findSums} from './money/sums.js';
import {numberCandidates} from './number/candidates.js';
import {renewalCandidates} from './renewal.js';
import {prominentHeadings, titleCandidates} from './title.js';

// Dates are sought on every page; the rest, where a document introduces itself.
const FRONT_PAGES = 4;
const PRICED_PAGES = 12;

/** The `fields` and `dates` of laid-out pages, their `kind`, and each field's ranked `candidates`. */
export function findFields(pages, hints = {}) {
  const paper = describePaper(pages, hints);
  const dates = dateCandidates(paper);
  const facts = {
    ...dates,
    number: numberCandidates(paper),
    amount: amountCandidates(paper),
  };
  // Any poster has a largest line. It is a title only on something with a document's facts.
  const needsTitle =
    !paper.title &&
    paper.kind !== 'bill' &&
    Object.values(facts).flat().some(isCredible);
  const title = needsTitle ? prominentHeadings(pages[0]) : paper.titles;
  const candidates = {
    ...facts,
    ...renewalCandidates(paper, dates.expiryDate),
    title,
    issuer: issuerCandidates({...paper, title: title.find(isCredible)}),
    currency: currencyCandidates(paper, facts.amount.find(isCredible)),
    holder: holderCandidates(paper),
    category: categoryCandidates(paper),
  };
  const fields = mapValues(candidates, choose);
  return {
    kind: paper.kind,
    candidates,
    fields,
    dates: dateChoices(dates.expiryDate),
  };
}

/** What every field's rules may ask about the document, along with the caller's hints. */
function describePaper(pages, hints) {
  const front = pages.slice(0, FRONT_PAGES);
  const sums = pages.slice(0, PRICED_PAGES).flatMap(findSums);
  const zone = findZone(front);
  const titles = titleCandidates(front, zone);
  const title = titles.find(isCredible);
  const kind =
    hints.purpose === 'expense'
      ? 'bill'
      : kindOfDocument(pages[0], {title, sums, zone});
  return {
    companyNames: [],
    ...hints,
    pages,
    front,
    sums,
    titles,
    title,
    kind,
    heading: fold(title?.value ?? ''),
    zone: isIdentity(kind) ? zone : undefined,
    durations: kind === 'bill' ? [] : pages.flatMap(findDurations),
  };
}

/** The fields of the form that a scan is for. */
export function fieldsFor(purpose, fields) {
  return purpose === 'expense'
    ? {title: fields.issuer, ...pick(fields, ['amount', 'currency', 'dueDate'])}
    : omit(fields, ['dueDate']);
}
