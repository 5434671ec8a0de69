import {anyOf} from './phrases.js';

/** What documents call themselves, by kind. A title's first matching kind is its kind. */
export const DOCUMENT_NOUNS = {
  bill: 'invoice|receipt|bill|credit note|factura|recibo|boleta|ticket|comprobante|rechnungs?|factuur|facture|فاتورة',
  contract:
    'agreement|contract|lease|tenancy|addendum|amendment|memorandum|contrato|convenio|acuerdo|vertrag|договор|عقد',
  policy:
    'policy|declarations?|(certificate|evidence|proof|schedule|confirmation) of * insurance|insurance * (certificate|schedule|card)|cover note|poliza|certificado de seguro',
  licence: 'licen(c|s)e|licencia|patente|лицензия|(ال)?رخصة',
  permit:
    'permit|authori(s|z)ation|approval|consent|clearance|permiso|autorizacion|habilitacion|(ال)?تصريح',
  membership: 'membership|affiliation|membresia|afiliacion|(ال)?عضوية',
  certificate:
    'certificate|attestation|warranty|diploma|certificado|constancia|cedula|dictamen|zertifikat|zeugnis|bescheinigung|certificaa?t|сертификат|свидетельство|(ال)?شهادة',
  registration: 'registration|registro|inscripcion|matricula|(ال)?تسجيل',
};

export const KINDS = Object.entries(DOCUMENT_NOUNS).map(([kind, nouns]) => ({
  kind,
  pattern: anyOf([nouns]),
}));

/** With one of these, a line that names a document is a label or a section's heading. */
export const NOT_A_TITLE = anyOf([
  'number|date|dated|period|policy term|holder|type|fees?|total|details|summary|status|class|category|mark|body|eff|exp|expiry|expires',
  'conditions|notice|address|amount|information|limits?|premium|discounts?|this|page \\d|(bill|invoice) to|see|keep|your|our|return|privacy|refund',
  'numero|fecha|titular|tipo|datos|condiciones|importe|este|esta|presente|pagina',
  'datum|totaal|رقم|تاريخ',
]);

/** A certificate may be headed only by its standard, or by the standing that it grants. */
export const STANDARD_HEADING = /^is[o0][ /]?(iec )?\d{4,5} ?: ?\d{4}$/;
export const STANDING_HEADING = /^(APPROVED|CERTIFIED|ACCREDITED) [A-Z]{3}/;

export const SUBJECT_LABEL = anyOf(['subject|sub|re|asunto']);

/** A tax or company number is a document's own only where its title says that it grants one. */
export const GRANTED_IDS = [
  {
    kind: 'taxId',
    pattern: anyOf(['tax|vat|gst|fiscal|tributari(o|a)|iva|contribuyentes?']),
  },
  {
    kind: 'companyId',
    pattern: anyOf(['incorporation|formation|good standing']),
  },
];

// A heading or name that ends or starts with one of these runs over two lines.
const JOINING_WORDS = 'of|for|and|&|de|del|para|y';
export const ENDS_OPEN = new RegExp(`( (${JOINING_WORDS})|&)$`);
export const TITLE_ENDS_OPEN = new RegExp(`${ENDS_OPEN.source}| to$`);
export const STARTS_OPEN = new RegExp(`^(${JOINING_WORDS}) `);

/** The number that ends a heading: "Permit No. 41", "Invoice INV-20417". */
export const TRAILING_NUMBER =
  /[ :-]+((n[o0°r]|number|n[uú]m(ero)?)\b[ .:]*\S*\d.*|# ?\S*\d.*|[a-z/-]*\d[\w/.-]{4,})$/i;
