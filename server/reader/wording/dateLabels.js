import {anyOf, labelTable, sourceOf} from './phrases.js';

// A row marked `needsSubject` counts in a sentence only if that is about validity.
export const DATE_LABELS = labelTable([
  {
    meaning: 'expiry',
    strength: 0.96,
    phrases: [
      '(expiry|expiration|expire|expiring|exp) date',
      'date of * (expiry|expiration)',
      'expiry|expiration|expires',
      '(valid|validity|good|effective|current) (until|till|to|up to|up till|through|thru)',
      '(validity|cover|coverage|policy|licen(c|s)e|contract|lease|term) (end|ends|ending)',
      'policy exp|(void|not valid|invalid) after',
      'fecha (de)? (vencimiento|caducidad|expiracion|termino|terminacion|finalizacion|fin)',
      'vencimiento|caducidad|expiracion|vence|caduca|expira',
      '(valid(o|a)|vigente|vigencia|validez|vigor) (hasta|al)',
      '(fin|termino) de (la)? (vigencia|validez)',
      'gultig bis|ablaufdatum|geldig tot',
      "valable jusqu'au|date d'expiration",
      'действител(ен|ьна|ьно) (до|по)|срок действия до',
      '(تاريخ)? (الانتهاء|الإنتهاء|انتهاء)|(صالحة?|سارية?) (حتى|لغاية)',
    ],
  },
  {
    meaning: 'expiry',
    strength: 0.87,
    phrases: [
      '(re certification|renewal) (due date|due by|due before|due|date)',
      'date of (next)? re certification',
      'next renewal|renew(ed)? (by|before|on or before)|renews|due for renewal',
      'next (inspection|examination|test|calibration) (is)? (due|date) (date|by|before)?',
      '(end|ending|termination|validity) date',
      'proxima (renovacion|inspeccion)|renovar antes|fecha de (vigencia|validez)',
    ],
  },
  {
    meaning: 'expiry',
    strength: 0.8,
    alone: true,
    phrases: ['exp|validity|vigencia|validez|vto'],
  },
  {
    meaning: 'expiry',
    strength: 0.88,
    needsSubject: true,
    phrases: [
      'expire|expiring|terminates?|terminating|ends?|ending',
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
      '(invoice|receipt|bill|certificate|statement) date',
      'date of (invoice|receipt|certificate)',
      'fecha (de)? (la)? (emision|expedicion|otorgamiento|factura|concesion)',
      'fecha y hora de (emision|expedicion)',
      '(emitid|expedid|otorgad)(o|a) el',
      '(rechnungs|ausstellungs|factuur) datum',
      "date (d'emission|de facture|de delivrance)",
      'дата выдачи',
      'تاريخ (الإصدار|إصدار)',
    ],
  },
  {
    meaning: 'issue',
    strength: 0.88,
    phrases: [
      'issued?|granted|awarded|on this (date|day)',
      '(certification|approval|agreement|contract|transaction|sale) date',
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
      'effective|policy eff|(valid|validity|in force) from',
      'commenc(e|es|ing)|begin(s|ning)?|start(s|ing)?',
      'fecha (de)? (inicio|efecto|entrada en vigor)|inicio (de vigencia)?|efecto',
      '(valid(o|a)|vigente|vigencia) (desde|a partir)',
      'comenzara|comienza|comenzando|iniciara|iniciando|entrara en vigor',
      'gultig ab|geldig vanaf',
    ],
  },
  {
    meaning: 'issue',
    strength: 0.76,
    phrases: [
      '(registration|revision) date|date of registration|(registered|certified) on',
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
      'fecha (inicial|original) de (certificacion|emision)',
      '(fecha de)? (primera (emision|certificacion|expedicion)|(emision|certificacion) (inicial|original))',
      'дата первичной сертификации',
    ],
  },
  {
    meaning: 'other',
    strength: 0.9,
    phrases: [
      '(due|payment|order|delivery|ship|print|printing|birth|audit|application|filing|decision|establishment) date',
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
  'previous|prior|preceding|former|old|last (certificate|cycle)|replaces|supersedes',
  'audit|surveillance|accreditation|passport|(my|notary) commission',
  'offer|quote|coupon|voucher|points|promotion|discount|option|(credit|debit) card',
  '(tax|vat|return|billing|reporting|accounting|trial|probation|notice) period',
  '(financial|fiscal|tax) year|quarter',
  'anterior|previ(o|a)|auditoria|pasaporte|oferta|cupon|puntos|cae|timbrado',
]);

/** A sentence that ends in the day it was signed: "Given at Cardiff on". */
export const SIGNING = new RegExp(
  `${sourceOf([
    'given|issued|signed|sealed|executed|witness|done at',
    'expide|expido|emite|extiende|firma|firman|suscribe|dado en',
  ])}\\D*${sourceOf(['on|this|the|el|dia|a|a los'])} $`,
);

/** What leads into a letter's date: "Leeds, " or "En Sevilla, a ". */
export const PLACE_OF_WRITING = /^[^:\d]{2,60}, ?(a |a los |el )?$/;

/** The end of a label that is in no table. */
export const UNKNOWN_LABEL = /:$|date|fecha/;

/** A bill's own dates are for paying it, and a coupon's are beside the point. */
export const EXPIRY_ON_A_BILL = anyOf([
  '(expiry|expiration|renewal) date|vigencia',
  '(licen(c|s)e|permit|policy|membership|subscription|registration|domain|warranty) * (expires|valid|renews)',
]);

/** What a form says in place of a date that it doesn't have. */
export const NO_DATE = new RegExp(
  `^\\W*${sourceOf([
    'n/a|none|nil|never|not applicable|no expiry|unlimited|indefinite(ly)?|permanent|perpetual|life time|cancelled|revoked',
    'no aplica|no caduca|ninguna|indefinid(o|a)|indeterminad(o|a)|permanente',
  ])}`,
);
