// What shows the meaning of a date that has no label.
import {anyOf, sourceOf} from './phrases.js';

/** A sentence that ends in the day it was signed: "Given at Cardiff on". */
export const SIGNING = new RegExp(
  `${sourceOf([
    'given|issued|signed|sealed|executed|witness|done at|made|entered|filed|incorporated',
    'expide|expido|emite|extiende|firma|firman|suscribe|dad(o|a) en',
  ])}.*${sourceOf(['on|this|the|as of|el|dia|a|a los'])} ([a-z]+day,? )?$`,
);

/** In a sentence on validity, what announces the end some words before its date. */
export const ENDING = new RegExp(
  `${sourceOf([
    '(shall|will|to) (expire|terminate|end|cease|lapse)|expires|terminates|ceases|until|from the * date to',
    'vence(ra)?|concluir(a|la)|terminar(a|la)|hasta',
  ])}\\D{0,60}$`,
);

/** A document that holds for a calendar year, and names only that. */
export const CALENDAR_YEAR = new RegExp(
  `${sourceOf([
    '(valid|issued|granted|licen(c|s)ed) (only)? (for|during|through|until) (the)? ((calendar)? year|end of)',
    'valid (for|through|thru)|validity|(licen(c|s)e|permit|membership) year',
    '(valid(o|a)|vigente) (durante|para|por) (todo)? el (ano|ejercicio) (fiscal)?|vigencia',
  ])}[: ]+(?<year>20\\d\\d)(?! ?[/-] ?\\d|\\d|\\.\\d)`,
  'g',
);

/** One that holds to the end of the year in which it is issued. */
export const YEAR_OF_ISSUE = anyOf(
  [
    '(expires?|valid until) (on)? (december 31|31 (st)? december)(st)? of (the year of issu(e|ance)|(this|the current|each) year)',
    '(vence|hasta) el 31 de diciembre del (presente ano|ano en curso)',
  ],
  'g',
);

/** A date written out as deeds give their own: "the 2nd day of May". */
export const DEED_STYLE = /day ?of|dias del/;

/** What leads into a letter's date: "Leeds, " or "En Sevilla, a ". */
export const PLACE_OF_WRITING =
  /^[^:\d]{2,60}(, ?|,? (a|a los|el) )([a-z]+(day|es|ado|ingo),? )?$/;

/** The end of a label that is in no table. */
export const UNKNOWN_LABEL = /:$|date|fecha/;

/** What a form says in place of a date that it doesn't have. */
export const NO_DATE = new RegExp(
  `^\\W*${sourceOf([
    'n/a|n a|none|nil|never|not applicable|no expiry|unlimited|indefinite(ly)?|permanent|perpetual|life time|cancelled|revoked',
    'no aplica|no caduca|ninguna|indefinid(o|a)|indeterminad(o|a)|permanente',
  ])}`,
);

/** A contract gives its own date in the sentence that names its parties. */
export const NAMING_PARTIES = anyOf(['between|entre']);

/** What opens the name that a contract gives a date: (the "Effective Date"). */
export const DEFINITION_OPENING = /^,? ?\((the |la )?"?/;

/** What is left of an expiry's label, however it is worded or misread. */
export const EXPIRY_STEM =
  /vali[dt]|xpir|until|\btill|renew|re-?cert|venc|vigen|caduc|hasta|renova/;
