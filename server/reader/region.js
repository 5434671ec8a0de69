import moment from 'moment-timezone';

// The United States with its territories, Canada and the Philippines.
const MONTH_FIRST_COUNTRIES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'CA', 'PH'];

// Phones still report some of their zones by older names.
const OLDER_NAMES =
  /^(US\/|Canada\/|America\/(Indianapolis|Louisville|Montreal)$)/;

const MONTH_FIRST_ZONES = MONTH_FIRST_COUNTRIES.flatMap(country =>
  moment.tz.zonesForCountry(country),
)
  // Listed for Canada only because one of its towns keeps the same time.
  .filter(zone => zone !== 'America/Panama');

/** Whether 03/04 usually means March 4 where this IANA time zone is kept. */
export function writesMonthFirst({timeZone}) {
  return MONTH_FIRST_ZONES.includes(timeZone) || OLDER_NAMES.test(timeZone);
}
