/**
 * Words that a reading turns on, and that no everyday word is a slip away from.
 * The last group has the exceptions, listed so that they are left as they are.
 */
export const KEY_WORDS = `
  accreditation agreement association assurance authority certificate
  certification commission company compliance conformity incorporation
  corporation department effective expiration
  expires expiry government industry insurance international invoice issue
  licence license limited management membership ministry municipality national
  number permit quality receipt registration renewal republic rounding subtotal
  total until valid validity

  certificado certificacion contrato emision expedicion expiracion factura
  licencia ministerio municipalidad registro secretaria vencimiento vigencia

  january february april august september october november december
  febrero agosto septiembre octubre noviembre diciembre

  abril avril compania compact decembre expire expired exploration industria
  internacional nacional novembre republica secretary septembre setiembre
  verification verificacion
`
  .trim()
  .split(/\s+/);

/** These make one word with a key word: INTERNATIONAL, MANUFACTURA. */
export const PREFIXES = 'INTER|MULTI|PLURI|MANU|VICE';

/** Words too short to mend by likeness, as recognition tends to give them. */
export const SHORT_MISREADINGS = [
  [/^D[aou][tlcfn][ec](?=\W|$)/, 'Date'],
  [/^([cung]f|o[lte])$/, 'of'],
  [/^([CG]F|OE)$/, 'OF'],
];
