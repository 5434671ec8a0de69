import {anyOf, labelTable, sourceOf} from './phrases.js';

// A row marked `needsSubject` counts in a sentence only if that is about validity.
// One marked `isOwnSubject` holds a word that would elsewhere show another subject.
export const DATE_LABELS = labelTable([
  {
    meaning: 'expiry',
    strength: 0.96,
    phrases: [
      '(expiry|expiration|expired?|expiring|exp) (date|dt)',
      'date of * (expiry|expiration|expire)|expire on|end of validity',
      'expiry|expiration|expires|date expired',
      '(valid|validity|good|effective|current) (untill?|till?|to|up to|up till|up until|through|thru)',
      '(validity|cover|coverage|policy|licen(c|s)e|contract|lease|term|cycle) (end|ends|ending)',
      'policy exp|(void|not valid|invalid) after',
      'fecha (de)? (vencimiento|caducidad|expiracion|termino|terminacion|finalizacion|fin|vcto|vto|venc)',
      'vencimiento|caducidad|expiracion|vence|caduca|expira',
      '(valid(o|a)|vigente|vigencia|validez|vigor) (hasta|al)',
      '(fin|termino|limite) de (la)? (vigencia|validez)',
      'gultig bis|ablaufdatum|geldig tot',
      "valable jusqu'au|date d'expiration",
      'действител(ен|ьна|ьно) (до|по)|срок действия до',
      '(تاريخ)? (الا?نتهاء|الإنتهاء|انتهاء)|(صالحة?|سارية?) (حتى|لغاية)',
    ],
  },
  {
    meaning: 'expiry',
    strength: 0.87,
    phrases: [
      '(re certification|re assessment|renewal) (due date|due by|due before|due on or before|due)',
      '(re certification|renewal) date',
      'date of ((next)? re certification|validity|termination)',
      'next renewal|renew(ed)? (by|before|on or before|no later than)|renews|due for renewal',
      'next * (inspection|examination|test|calibration|check) (is)? (due|date) (date|by|on or before|before)?',
      '(next|calibration) due (date)?',
      '(end|ending|finish|termination|valid(ity)?|lapse) date',
      '(active|paid|renewed|member|licen(c|s)ed|registered|accredited|certified|approved) (until|till|through|thru|up to)',
      'proxima (renovacion|inspeccion)|renovar antes|fecha de (vigencia|validez)',
    ],
  },
  {
    meaning: 'expiry',
    strength: 0.8,
    alone: true,
    phrases: ['exp|expired|validity|vigencia|validez|vto|fecha final'],
  },
  {
    meaning: 'expiry',
    strength: 0.78,
    phrases: [
      '(certificate|licen(c|s)e|permit|registration|membership) validity',
    ],
  },
  {
    meaning: 'expiry',
    strength: 0.68,
    isOwnSubject: true,
    phrases: ['re certification audit (due|on or before) (date|by)?'],
  },
  {
    meaning: 'expiry',
    strength: 0.88,
    needsSubject: true,
    phrases: [
      'expire|expiring|terminates?|terminating|ends?|ending|conclud(e|es|ing)|lapses?',
      '(expires?|terminates?|ends?) automatically',
      'until|till|through|thru|up to',
      'vencera|caducara|expirara|terminara|finalizara|concluira',
      'termina|finaliza|concluye|terminando|finalizando|concluyendo|hasta',
    ],
  },
  {meaning: 'to', strength: 0.8, alone: true, phrases: ['to|al|a']},
  {meaning: 'from', strength: 0.8, phrases: ['from|desde|a partir']},
  {
    meaning: 'issue',
    strength: 0.96,
    phrases: [
      '(issues?|issued|issuance|issuing) (date|on)',
      'date (of)? * (issue|issuance|issued|grant|granted)',
      '(current|latest|this) issue|re issued?',
      '(invoice|receipt|bill|certificate|statement|document) date',
      'date of (invoice|receipt|certificate)',
      'fecha (de)? (la)? (emision|expedicion|otorgamiento|factura|concesion)',
      'fecha y hora de (emision|expedicion)',
      '(emitid|expedid|otorgad)(o|a) el',
      '(rechnungs|ausstellungs|factuur) datum',
      "date (d'emission|de facture|de delivrance)",
      'дата выдачи',
      'تاريخ (الإ?صدار|إصدار)',
    ],
  },
  {
    meaning: 'issue',
    strength: 0.88,
    phrases: [
      'issued?|granted|awarded|on this (date|day)',
      '(certification|approval|agreement|contract|transaction|sale|tax) date',
      'date of (certification|approval|agreement|award|purchase)',
      '(made|entered into|executed) (and effective)? (on|as of|this|the)',
      'dated (as of|this)|(agreement|lease|contract) is dated',
      'fecha de (certificacion|aprobacion|firma)|emision|expedicion',
    ],
  },
  {
    meaning: 'start',
    strength: 0.84,
    phrases: [
      '(effective|start|starting|commencement|inception) (date|from)',
      'date of (commencement|inception)',
      'effective|policy eff|(valid|validity|in force|with effect) (from|since)|w e f',
      'commenc(e|es|ing)|begin(s|ning)?|start(s|ing)?|comes into (force|effect)',
      'fecha (de)? (inicio|efecto|entrada en vigor)|inicio (de vigencia)?|efecto',
      '(valid(o|a)|vigente|vigencia|vigor) (desde|a partir)',
      'comenzara|comienza|comenzando|iniciara?|iniciando|entrara en vigor',
      'gultig ab|geldig vanaf',
    ],
  },
  {
    meaning: 'issue',
    strength: 0.76,
    phrases: [
      '(registration|reg|revision|formation) date|date of registration|(registered|certified) on',
      'signed|date registered|revised|renewed|last (updated|amended)|(fecha de|ultima) actualizacion',
      'inspection date|date of inspection',
      'fecha de (registro|inscripcion|alta|inspeccion)',
      'تاريخ التسجيل',
    ],
  },
  {
    meaning: 'issue',
    strength: 0.78,
    alone: true,
    phrases: [
      'date (/|&|and)? time|dated?|fecha y hora|fecha|datum|от|дата|التاريخ|दिनांक',
    ],
  },
  {
    meaning: 'firstIssue',
    strength: 0.9,
    phrases: [
      '(original|originally|initial|first) * (issued?|certification|certified|registration|registered|approval) (date|on)?',
      'date of (original|initial|first) (issue|certification|registration|approval)',
      '(certified|registered|member|licensed) since',
      '(original|initial) (cycle start|accreditation|start|effective) (date)?',
      '(fecha de)? inicio del? (ciclo)? (original|inicial)',
      'fecha (inicial|original) de (certificacion|emision)',
      '(fecha de)? (primera (emision|certificacion|expedicion)|(emision|certificacion) (inicial|original))',
      'дата первичной сертификации',
    ],
  },
  {
    meaning: 'other',
    strength: 0.9,
    phrases: [
      '(due|payment|order|delivery|ship|print|printing|birth|audit|application|filing|decision|establishment|arrival|departure|rev|form|edition) date',
      'date of (birth|audit|application|incorporation|payment|supply|printing)',
      '(date)? (due|printed|processed|generated)|pay(able)? (by|before)|born|dob|incorporated',
      'audit|surveillance|(year|period) end(ed)?',
      'fecha (limite)? de (nacimiento|pago|impresion|entrega|pedido|solicitud|auditoria|constitucion)|(fecha)? (de)? inicio de (operaciones|actividad(es)?)',
      'impreso|auditoria|pagar antes|(fecha de)? vencimiento del? (pago|recibo)',
      'vervaldatum|zahlungsziel',
      'تاريخ (الطباعة|الدفع|الميلاد)',
    ],
  },
]);

/** Just before a label, these show that it dates something else. */
export const OTHER_SUBJECT = anyOf([
  'previous|prior|preceding|former|old|last (certificate|cycle)|replaces|supersedes|renew(al)? of',
  'audit|surveillance|visa|(owner|national|emirates) id|signature|passport|(my|notary) commission',
  'offer|quote|coupon|voucher|points|promotion|discount|option|(credit|debit) card',
  '(tax|vat|return|billing|reporting|accounting|trial|probation|notice) period',
  '(financial|fiscal|tax) year|quarter',
  'anterior|previ(o|a)|auditoria|pasaporte|oferta|cupon|puntos|cae|timbrado',
  '(ال)?فترة',
]);

/** A United States form gives the day that its own approval ends. */
export const FORMS_APPROVAL = anyOf(['omb|form approved']);

/** Near a label, these show that it may date the issuer's own standing instead. */
export const SIDE_SUBJECT = anyOf(['accreditation|acreditacion']);

/** A condition on a date, which says nothing of what is dated. */
export const CONDITION = /\b(subject to|sujet[oa] a)\b.*/;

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
    'valid (for|through|thru)|(licen(c|s)e|permit|membership) year',
    '(valid(o|a)|vigente) (durante|para|por) (todo)? el (ano|ejercicio) (fiscal)?|vigencia',
  ])}[: ]+(?<year>20\\d\\d)(?! ?[/-] ?\\d|\\d|\\.\\d)`,
  'g',
);

/** A date written out as deeds give their own: "the 2nd day of May". */
export const DEED_STYLE = /day ?of|dias del/;

/** What leads into a letter's date: "Leeds, " or "En Sevilla, a ". */
export const PLACE_OF_WRITING =
  /^[^:\d]{2,60}(, ?|,? (a|a los|el) )([a-z]+(day|es|ado|ingo),? )?$/;

/** The end of a label that is in no table. */
export const UNKNOWN_LABEL = /:$|date|fecha/;

/** A bill's own dates are for paying it, and a coupon's are beside the point. */
export const EXPIRY_ON_A_BILL = anyOf([
  '(expiry|expiration|renewal) date|vigencia',
  '(licen(c|s)e|permit|policy|membership|subscription|registration|domain|warranty|certificate) * (expires|valid|renews)',
  '(certificado|licencia|permiso|poliza) * (valid(o|a)|vence)',
]);

/** What a form says in place of a date that it doesn't have. */
export const NO_DATE = new RegExp(
  `^\\W*${sourceOf([
    'n/a|n a|none|nil|never|not applicable|no expiry|unlimited|indefinite(ly)?|permanent|perpetual|life time|cancelled|revoked',
    'no aplica|no caduca|ninguna|indefinid(o|a)|indeterminad(o|a)|permanente',
  ])}`,
);
