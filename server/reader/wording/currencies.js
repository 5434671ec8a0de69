import {escapeRegExp} from 'es-toolkit';

// Codes that are also everyday words, such as ALL, TOP and TRY, are left out.
const CODES =
  `AED ARS AUD BDT BHD BRL CAD CHF CLP CNY COP CRC CZK DKK DOP EGP ETB EUR GBP GHS GTQ HKD HUF
  IDR INR JOD JPY KES KWD LKR MXN MYR NGN NOK NPR NZD OMR PEN PHP PKR PLN QAR RWF SAR SEK SGD THB TND
  TZS UGX USD UYU VND ZAR ZMW`.split(/\s+/);

// Signs and names, and the currencies that each may stand for, the likeliest first.
const SIGNS = {
  $: 'USD CAD AUD NZD SGD HKD MXN COP CLP ARS UYU DOP',
  'dollars dolares': 'USD CAD AUD NZD SGD HKD',
  pesos: 'MXN COP CLP ARS UYU DOP PHP',
  rs: 'INR PKR LKR NPR',
  riyals: 'SAR QAR',
  '¥': 'JPY CNY',
  'us$ u$s': 'USD',
  'a$ au$': 'AUD',
  'c$ ca$': 'CAD',
  s$: 'SGD',
  r$: 'BRL',
  '€ euros euro': 'EUR',
  '£ pounds': 'GBP',
  '₹': 'INR',
  '₱': 'PHP',
  '₦': 'NGN',
  'kshs ksh': 'KES',
  'tshs tsh': 'TZS',
  'dirhams dhs dh': 'AED MAD',
  rm: 'MYR',
  's/': 'PEN',
  kd: 'KWD',
  bd: 'BHD',
};

/** The ISO codes that each mark may stand for. */
export const CURRENCIES = new Map([
  ...CODES.map(code => [code.toLowerCase(), [code]]),
  ...Object.entries(SIGNS).flatMap(([marks, codes]) =>
    marks.split(' ').map(mark => [mark, codes.split(' ')]),
  ),
]);

/** The source of a pattern for any of those marks, in folded text. */
export const CURRENCY = `(?:(?<![a-z])(?:${[...CURRENCIES.keys()].map(escapeRegExp).join('|')})(?![a-z])|[$€£¥₹₱₦])`;
