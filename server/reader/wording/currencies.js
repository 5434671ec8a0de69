export const THREE_DECIMAL_CURRENCIES = 'kwd|bhd|omr|jod|tnd|kd|bd';

/** The source of a pattern for a currency's sign, code or name. */
export const CURRENCY = `(?:u\\$s|\\br(?=\\d+\\.\\d\\d\\b)|(?:us|[acrs])?[$€£¥₹₱₦]|(?<![a-z])(?:${[
  'usd|eur|gbp|aed|sar|qar|inr|myr|sgd|aud|cad|nzd|chf|zar|php|pkr|egp|kes|ngn',
  'kshs?|tzs|tshs?|ugx|ghs|etb|rwf|zmw|bdt|lkr|npr|idr|thb|vnd|hkd|cny|jpy|brl|uyu|gtq|crc|dop',
  'mxn|cop|clp|ars|pen|rm|rs|dhs?|s/|euros?|dollars|dolares|pesos|pounds|dirhams',
  THREE_DECIMAL_CURRENCIES,
].join('|')})(?![a-z]))`;

/** A sum written with one of these is a limit or a threshold. */
export const MULTIPLES = 'm|bn?|k|million|millones|billion|lakhs?|cr';
