import {
  getCountry,
  getCurrencies,
  getLocales,
  getTimeZone,
} from 'react-native-localize';

const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

// Countries whose week doesn't start on Monday, from Unicode CLDR 48. Neither
// Hermes nor react-native-localize can tell.
const WEEK_STARTS = [
  {day: FRIDAY, countries: 'MV'},
  {day: SATURDAY, countries: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'},
  {
    day: SUNDAY,
    countries:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN ' +
      'IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR ' +
      'PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  },
];

function firstDayOfWeekIn(country) {
  const start = WEEK_STARTS.find(({countries}) =>
    countries.split(' ').includes(country),
  );
  return start?.day ?? MONDAY;
}

export function readLocale() {
  return {
    languageTag: getLocales()[0].languageTag,
    currency: getCurrencies()[0],
    timeZone: getTimeZone(),
    firstDayOfWeek: firstDayOfWeekIn(getCountry()),
  };
}
