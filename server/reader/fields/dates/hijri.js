import {range} from 'es-toolkit';
import {findSpans, intersect} from '../../text/layout/spans.js';
import {phrasesOf, WORDS} from '../../wording/index.js';
import {anyOf} from '../../wording/phrases.js';
import {dayAfter, daysBetween} from './days.js';
import {settled} from './spellings.js';

const MONTHS = phrasesOf('hijriMonths').map(names => anyOf([names]));
const YEAR = '(?<year>14\\d\\d)';
const SPELLINGS = [
  `${YEAR} ?[/-] ?(?<month>\\d\\d?) ?[/-] ?(?<day>\\d\\d?)`,
  `(?<day>\\d\\d?) ?[/-] ?(?<month>\\d\\d?) ?[/-] ?${YEAR}`,
  `(?<day>\\d\\d?) (?<month>${WORDS.hijriMonths.source}),? ${YEAR}`,
].map(source => new RegExp(`(?<![\\w/-])${source}(?![/-]?\\d)`, 'g'));

const UMM_AL_QURA = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
});
const FIRST_DAY_OF_1400 = '1979-11-21';
const DAYS_IN_LUNAR_MONTH = 29.53059;

// Calendars that go by the sighting of the moon differ from Umm al-Qura by a day or two.
const MAX_DAYS_APART = 2;

/** Adds a page's Hijri dates to its others. One that has a Gregorian twin only gives that its `hijri`. */
export function withHijriDates(dates, page) {
  const converted = SPELLINGS.flatMap(pattern => findSpans(page, pattern))
    .map(span => ({
      ...settled(span, toGregorian(span.groups)),
      hijri: span.text,
    }))
    .filter(date => date.dayFirst);
  const gregorian = dates.filter(
    date => !converted.some(other => intersect(date, other)),
  );
  const twinned = gregorian.map(date => {
    const twin = converted.find(other => sharedReading(date, other));
    return twin
      ? {...settled(date, sharedReading(date, twin)), hijri: twin.hijri}
      : date;
  });
  const lone = converted
    .filter(other => !gregorian.some(date => sharedReading(date, other)))
    .map(date => ({...date, clarity: 'converted'}));
  return [...twinned, ...lone].sort((a, b) => a.start - b.start);
}

function sharedReading({dayFirst, monthFirst}, converted) {
  return [dayFirst, monthFirst].find(
    day => Math.abs(daysBetween(day, converted.dayFirst)) <= MAX_DAYS_APART,
  );
}

/** Intl converts only to Hijri, so the days around an estimate are tried. */
function toGregorian({year, month: monthText, day}) {
  const month =
    Number(monthText) || MONTHS.findIndex(names => names.test(monthText)) + 1;
  const months = (year - 1400) * 12 + month - 1;
  const estimate = Math.round(months * DAYS_IN_LUNAR_MONTH) + Number(day);
  const wanted = {year, month, day};
  return range(estimate - 4, estimate + 3)
    .map(days => dayAfter(FIRST_DAY_OF_1400, {days}))
    .find(candidate =>
      UMM_AL_QURA.formatToParts(new Date(candidate))
        .filter(({type}) => type in wanted)
        .every(({type, value}) => Number(value) === Number(wanted[type])),
    );
}
