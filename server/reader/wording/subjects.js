// Whose date it is: the document's own, or that of something which it mentions.
import {anyOf, sourceOf} from './phrases.js';
import {GRANTS} from './terms.js';

/** Just before a label, these show that it dates something else, unless the title has them too. */
export const OTHER_SUBJECT = anyOf([
  'previous|prior|preceding|former|old|last (certificate|cycle|renewal)|replaces|supersedes|renew(al)? of',
  'audit|surveillance|visa|(owner|national|emirates) id|signature|passport|commission expires|driv(er s|ing) licen(c|s)e',
  'offer|quote|coupon|voucher|points|promotion|discount|option|link|(credit|debit) card|not valid until',
  '(tax|vat|return|billing|reporting|accounting|trial|probation(ary)?|notice|grace|free) period',
  '(financial|fiscal|tax) year|quarter',
  'anterior|previ(o|a)|auditoria|pasaporte|oferta|cupon|puntos|cae|timbrado',
  '(ال)?فترة',
]);

/** On a label's row or the one over it: a form's own approval, a person's card, or a table of goods. */
export const OTHER_ENTRY = new RegExp(
  `[x*]{4} ?\\d{4}|${sourceOf([
    'omb|form approved|driver s licen(c|s)e|batch|lot (n o|number)|instal?lments?|standards used|reference (equipment|standards?)',
    'lote|cuotas?$',
  ])}`,
);

/** Words before a label that leave it the document's own. */
export const OWN_SUBJECT = anyOf(
  [
    GRANTS,
    'new|next|your|our|its?|annual|main|overall|plan|service|term|period|cycle|document|card|letter|remains?|and|su|nuev(o|a)',
  ],
  'g',
);

/** A sentence that speaks of the document itself. */
export const OWN_SENTENCE = anyOf([
  `(this|the|your|est(e|a)|presente|el|la|su) * (${GRANTS}|document|documento|letter|term)`,
  '^it|^(is)? valid|^vigencia|^valid(o|a)|^expires',
]);

/** In a letter on a renewal, the paper that it replaces. */
export const OUTGOING = anyOf([
  'currently|(current|expiring|existing) (policy|cover)|original(ly)?',
]);

/** A term that a party is free to take up, or not. */
export const RENEWAL_OPTION = anyOf([
  '(may|can) * (renew|extend)(ed)?|automatically extended|elects?|option (to|period|term)|renewal term|podra * (renovar|prorrogar)',
]);

/** A condition on a date, which says nothing of what is dated. */
export const CONDITION = /\b(subject to|sujet[oa] a)\b.*/;

/** A bill's own dates are for paying it. It has an expiry only if it is for one of these. */
export const RENEWABLE_GOODS = anyOf([
  'licen(c|s)e|permit|(insurance|business tax)|membership|subscription|renewal|domain|warranty',
  'licencia|permiso|poliza|suscripcion|dominio|cobertura',
]);

/** On a bill, these mean the day to pay it. */
export const PAYMENT_DAY = anyOf(['vencimiento|vence|vc?to']);
