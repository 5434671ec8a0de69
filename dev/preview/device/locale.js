// A browser doesn't know its region's currency, as a phone does.
const CURRENCY_OF_REGION = {ES: 'EUR', GB: 'GBP', MX: 'MXN'};

export function readLocale() {
  const {locale: languageTag, timeZone} =
    Intl.DateTimeFormat().resolvedOptions();
  const locale = new Intl.Locale(languageTag).maximize();

  return {
    languageTag: `${locale.language}-${locale.region}`,
    currency: CURRENCY_OF_REGION[locale.region] ?? 'USD',
    timeZone,
    firstDayOfWeek: locale.getWeekInfo().firstDay % 7,
  };
}
