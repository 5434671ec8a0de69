export const LANGUAGES = ['en', 'es'];

// The day comes first and the month is a word, so no date can be misread.
const DATE_LOCALES = {en: 'en-GB', es: 'es'};

const DAY_STYLES = {
  shortest: {day: 'numeric', month: 'short'},
  short: {day: 'numeric', month: 'short', year: 'numeric'},
  long: {day: 'numeric', month: 'long', year: 'numeric'},
  dayAndMonth: {day: 'numeric', month: 'long'},
  weekday: {weekday: 'long', day: 'numeric', month: 'long'},
  weekdayName: {weekday: 'short'},
  month: {month: 'long', year: 'numeric'},
  monthName: {month: 'short'},
};

// Making an Intl formatter costs far more than using one.
const formatters = new Map();

function formatterFor(key, make) {
  if (!formatters.has(key)) {
    formatters.set(key, make());
  }
  return formatters.get(key);
}

export const formatDay = (day, language, style = 'short') =>
  formatterFor(
    `${language} ${style}`,
    () =>
      new Intl.DateTimeFormat(DATE_LOCALES[language], {
        ...DAY_STYLES[style],
        timeZone: 'UTC',
      }),
  ).format(new Date(day));

export function formatMoney(amount, currency, language) {
  // A currency without cents, such as the yen, must not round any away.
  const digits = amount.endsWith('.00') ? undefined : 2;
  return formatterFor(
    `${language} ${currency} ${digits}`,
    () =>
      new Intl.NumberFormat(language, {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
      }),
  ).format(Number(amount));
}
