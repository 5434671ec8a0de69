import {anyOf, sourceOf} from './phrases.js';

/** What joins the two dates of a range. */
export const RANGE_LINK = anyOf([
  'to|until|till|through|thru|up to|(and)? (ending|expiring|concluding|terminating|continuing|ends?)',
  'al?|hasta|bis|tot|au|по|до|الى|से',
]);

/** "Between … and", with an ellipsis for the first date. */
export const BETWEEN = /\b(between|entre( el)?):? … (and|y( el)?) $/;

const HOLDING = [
  'valid|validity|in (full)? (force|effect)|effective|operative|good for|with effect|w e f|expires?',
  '(granted|issued|approved|renewed|awarded|appointed) * for',
  'valid(o|a)|validez|vigencia|vigente|vigor|efecto|se (otorga|concede)',
  'gultig|geldig|laufzeit|valable|срок действия',
];
const PERIODS = 'term|tenure|duration|period|duracion|plazo|termino de|periodo';
export const GRANTS = [
  'agreement|contract|mou|memorandum|lease|tenancy|licen(c|s)ed?|permit|policy|certificate|certification',
  'cover|coverage|insurance|member(ship)?|registration|subscription|authori(s|z)(ed|ation)|warranty',
  'accredit(ed|ation)|approval|consent|recognition|affiliation|appoint(ed|ment)',
  'contrato|convenio|arrendamiento|licencia|permiso|poliza|certificado|cobertura|seguro|autorizacion|registro|constancia',
].join('|');

/** Shows that a sentence or a range may be about how long the document holds. */
export const VALIDITY = anyOf([...HOLDING, PERIODS, GRANTS]);

/** Shows that it is. "Period" alone could be that of a test, and "licence" that of any duty. */
export const CLEAR_VALIDITY = anyOf([
  ...HOLDING,
  `(${GRANTS}) * (${PERIODS})`,
  `(${PERIODS}) (of|del?) * (${GRANTS})`,
  '^(initial|minimum)? (term|duration|duracion|plazo) :|for a term from',
]);

/** Periods that end without anything expiring. */
export const OTHER_PERIOD = anyOf([
  '(tax|vat|return|billing|bill|invoice|statement|reporting|accounting|usage|pay|trial|probation|free|test(ing)?|sampling|inspection|assessment) periods?',
  'period of (assessment|inspection|test)',
  'audit(ed)?|previous|prior (policy|term|period)|attended|worked|employed|labor(o|ado)',
  'periodo (de)? (facturacion|facturado|fiscal|impositivo|liquidacion|consumo|prueba|evaluacion)',
  'ejercicio|auditoria|anterior',
]);

/** So do these, unless the wording on validity is clear. */
export const ACCOUNTING_PERIOD = anyOf([
  '(financial|fiscal|tax) year|per (month|annum|year)|(monthly|annual|base) rent',
]);

/** The source of a pattern for what leads into a duration: "valid for" three years. */
export const TERM_LEAD = sourceOf([
  '(valid|effective|in force|in effect|and effect|continues?|granted|issued|runs?|lasts?|good|operative) * for',
  'valid (up to|till)?',
  '(term|period|validity|duration|length) (of)?',
  '(term|tenure|validity|duration) (of)? * (is|shall be|will be) (for)?',
  '(expires?|terminates?|ends?|ending|until) (after|upon|on|in)? (the (earlier|later) of)?',
  '(valid(o|a)|vigente|vigor|otorga|concede) (por|durante)|durara',
  '(vigencia|validez|duracion|plazo|periodo|termino) (inicial)? (de)?',
  '(vigencia|validez|duracion|plazo) (del?)? * ((es|sera) (de|por)|se (establece|fija) en)',
]);

/** The source of a pattern for what may stand between that lead and the count. */
export const TERM_HEDGE =
  '(?:(?:the|only|up to|at least|a maximum of|hasta|\\([a-z]\\)) )*';

/** The source of a pattern for what follows a duration with no lead: a five-year "term". */
export const TERM_TAIL = sourceOf([
  '(initial)? (term|lease|licen(c|s)e|permit|membership)',
]);

/** A contract dates many things. Its own end is in a sentence with one of these. */
export const CONTRACTS_OWN_TERM = anyOf([
  'term|tenure|duration|validity|(contract|lease|rental) (period|length)|(expiry|expiration|termination|end) date',
  '(this|the) * (agreement|contract|mou|understanding|lease|tenancy|licen(c|s)e) (shall|will|is (valid|effective|in|for|made)|runs|expires|ends|terminates|continues|remains|commences|begins|starts|becomes|takes)',
  'this * (shall|will) expire|hereby extended|prorrogar',
  'vigencia|duracion|plazo|(este|presente|el) (contrato|convenio|arrendamiento)',
]);

/** These name the contract's term outright. */
export const NAMED_TERM = anyOf([
  '(term|duration) of (this|the) * (agreement|contract|lease)|(initial|original) term|"term|this (agreement|contract) (shall|will)',
  '(vigencia|duracion) del? (este|presente)? (contrato|convenio)',
]);

/** Mentions the contract or its term only to introduce some other matter. */
export const DURING_TERM = anyOf(
  [
    '(during|throughout|within|after) the * term|(in|under) this (agreement|contract|lease)|durante (la vigencia|el plazo) (del (presente)? contrato)?',
  ],
  'g',
);

/** The source of a pattern for what may stand between a count and its unit. */
export const UNIT_QUALIFIERS =
  '(?:(?:calendar|consecutive|full|contract|lease) )*';

/** The source of a pattern for what joins years to months. */
export const AND = '(?:and|y)';

/** What ends the clause that a duration stands in. */
export const CLAUSE_END = /,| and | with /;

export const TERM_UNITS = {
  years: 'years?|yrs?|anniversary|anos?',
  months: 'months?|mes(?:es)?',
  weeks: 'weeks?|semanas?',
  days: 'days?|dias?',
};

/** Before a duration in its sentence, these show that it isn't the first term. */
export const OTHER_TERM = anyOf([
  'renew(s|ed|al|able)?|extend(s|ed)?|extension|successive|additional|further|subsequent',
  'in (the)? (event|case) (of|that)|deemed',
  'surviv(e|es)|notice|cure|grace|confidential(ity)?|retain|records|warrant(s|ies)?|compete|within|notif(y|ied)',
  'prorrog(a|as|ara|able|ado)|renov(ara|able|acion|ado)|sucesiv(o|a)s|preaviso|adicional(es)?',
]);

/** What is left of the wording of a term, however it is put or misread. */
export const TERM_STEM =
  /valid|xpir|in force|grant|renewed|accredit|approv|authori[sz]|appoint|recogni[sz]|affiliat|regist|member|(certificate|licen[cs]e) period|vigen|otorg|conced/;

/** In a duration's sentence, these show a duty, a penalty or a span of the past. */
export const NO_TERM = anyOf([
  '(every|each|within|within the|last|past|first|once in|than|over|after|cada|ultimos|dentro de) $',
  'keep|kept|maintain(ed)?|retain(ed)?|imprisonment|experience|existence|shelf|warranty|guarantee|may|deemed|sociedad',
]);

/** Just after a duration, these show that it isn't counted from the start. */
export const OTHER_ORIGIN = anyOf([
  '(after|following|from|of) * (termination|expiration|expiry|incorporation|delivery|receipt|completion|notice)',
  'date of * (termination|incorporation|delivery|receipt|completion|launch)',
  'notice|prior|before',
  'despues de * (terminacion|entrega)|de (antelacion|anticipacion|preaviso)',
]);

/** What a duration says that it is counted from, and the beginnings that a document can have. */
export const COUNTED_FROM =
  /^ ?(from|after|following|(contados? )?(desde|a partir)) /;
export const OWN_ORIGIN = anyOf([
  'issued?|issuance|effective|commencement|start|beginning|inception|hereof|above|below|its date|this|today|date$',
  'sign(ing|ed|ature)|execution|grant(ing)?|approval|registration|certification|certificate|agreement|letter|licen(c|s)e|permit|authori(s|z)ation|appointment|accreditation|award|renewal|mentioned|shown|stated|inspection|\\d',
  'emision|expedicion|firma|suscripcion|presente|inicio|otorgamiento|notificacion|vigor|concesion|otorgacion|fecha$',
]);

/** "Thereafter" counts from the start only in a sentence that has named the start. */
export const THEREAFTER = anyOf(['thereafter']);
export const STARTING = anyOf(['commenc(e|es|ing)|begin(s|ning)?|effective']);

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
  `^(\\S+ ){0,2}[\\d .:)-]*(the |la |el )?${sourceOf([
    '(initial|lease)? term|term (and|of) *|contract period|duration|commencement|expiry|expiration|validity',
    'vigencia|duracion|plazo',
  ])}`,
);
