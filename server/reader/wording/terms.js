import {anyOf, sourceOf} from './phrases.js';

/** What joins the two dates of a range. */
export const RANGE_LINK = anyOf([
  'to|until|till|through|thru|up to|(and)? (ending|expiring|ends?)',
  'al?|hasta|bis|tot|au|по|до|الى|से',
]);

/** Shows that a sentence or a range is about how long the document holds. */
export const VALIDITY = anyOf([
  'valid|validity|term|duration|in (full)? (force|effect)|effective|period',
  'agreement|contract|lease|tenancy|licen(c|s)ed?|permit|policy|certificate|certification',
  'cover|coverage|insurance|membership|registration|subscription|authori(s|z)(ed|ation)|warranty',
  'valid(o|a)|validez|vigencia|vigente|vigor|duracion|plazo|periodo|efecto',
  'contrato|convenio|arrendamiento|licencia|permiso|poliza|certificado|cobertura|seguro|autorizacion',
  'gultig|geldig|laufzeit|valable|срок действия',
]);

/** Periods that end without anything expiring. */
export const OTHER_PERIOD = anyOf([
  '(tax|vat|return|billing|bill|invoice|statement|reporting|accounting|usage|pay|trial|probation|free) periods?',
  '(financial|fiscal|tax) year|audit(ed)?|previous|prior (policy|term|period)',
  'per (month|annum|year)|(monthly|annual|base) rent',
  'periodo (de)? (facturacion|facturado|fiscal|impositivo|liquidacion|consumo|prueba)',
  'ejercicio|auditoria|anterior',
]);

/** The source of a pattern for what leads into a duration: "valid for" three years. */
export const TERM_LEAD = sourceOf([
  '(valid|effective|in force|in effect|and effect|continues?|granted|issued|runs?) * for',
  '(term|period|validity|duration|length) (of)?',
  '(term|validity|duration) (of)? * (is|shall be|will be) (for)?',
  '(expires?|terminates?|ends?|ending|until) (after|on|in)?',
  '(valid(o|a)|vigente|vigor|otorga|concede) (por|durante)',
  '(vigencia|validez|duracion|plazo|periodo|termino) (inicial)? (de)?',
  '(vigencia|validez|duracion|plazo) (del?)? * (es|sera) (de|por)',
]);

/** The source of a pattern for what follows a duration with no lead: a five-year "term". */
export const TERM_TAIL = sourceOf([
  '(initial)? (term|lease|licen(c|s)e|permit|membership)',
]);

/** A contract dates many things. Its own end is in a sentence with one of these. */
export const CONTRACTS_OWN_TERM = anyOf([
  'term|duration|(contract|lease|rental) (period|length)|(expiry|expiration|termination|end) date',
  '(this|the) * (agreement|contract|lease|tenancy|licen(c|s)e) (shall|will|is|runs|expires|ends|terminates|continues|remains|commences|begins|starts|becomes|takes)',
  'vigencia|duracion|plazo|(este|presente|el) (contrato|convenio|arrendamiento)',
]);

/** Mentions the term only to introduce some other duty. */
export const DURING_TERM = anyOf(
  [
    '(during|throughout|within|after) the * term|durante (la vigencia|el plazo) (del (presente)? contrato)?',
  ],
  'g',
);

export const TERM_UNITS = {
  years: 'years?|anniversary|anos?',
  months: 'months?|mes(?:es)?',
  days: 'days?|dias?',
};

/** Before a duration in its sentence, these show that it isn't the first term. */
export const OTHER_TERM = anyOf([
  'renew(s|ed|al|able)?|extend(s|ed)?|extension|successive|additional|further|subsequent|thereafter',
  'surviv(e|es)|notice|cure|grace|confidential(ity)?|retain|records|warrants?|compete|within',
  'prorrog(a|as|ara|able|ado)|renov(ara|able|acion|ado)|sucesiv(o|a)s|preaviso|adicional(es)?',
]);

/** Just after a duration, these show that it isn't counted from the start. */
export const OTHER_ORIGIN = anyOf([
  '(after|following|from|of) * (termination|expiration|expiry|incorporation|delivery|receipt|completion|notice)',
  'date of * (termination|incorporation|delivery|receipt|completion|launch)',
  'thereafter|notice|prior|before',
  'despues de * (terminacion|entrega)|de (antelacion|anticipacion|preaviso)',
]);

/** A clause that leaves its sentence's meaning alone: "unless ended by notice,". */
export const PROVISO =
  /\b(unless|except|subject to|salvo|a menos que)\b[^,]{0,120}(,|$)/g;

export const FROM_ISSUE = anyOf(['issued?|issuance|emision|expedicion']);

export const FORMAT_HINTS = {
  monthFirst: /\bmm ?[/.-] ?dd\b(?<!y[/.-]mm[/.-]dd)/,
  dayFirst: /\bdd ?[/.-] ?mm\b/,
};

/** How the clause on a contract's term opens: "7. Term", "TERCERA.- Duración". */
export const TERM_HEADING = new RegExp(
  `^(\\S+ )?[\\d .:)-]*(the |la |el )?${sourceOf([
    '(initial|lease)? term|term (and|of) *|duration|commencement|expiry|expiration|validity',
    'vigencia|duracion|plazo',
  ])}`,
);
