import {anyOf} from './phrases.js';

/** What documents call themselves, by kind. A title's first matching kind is its kind. */
export const DOCUMENT_NOUNS = {
  bill: 'invoice|receipt|bill|credit note|factura|recibo|boleta|ticket|comprobante|rechnungs?|factuur|facture|فاتورة',
  contract:
    'agreement|contract|lease|tenancy|addendum|amendment|memorandum|contrato|convenio|acuerdo|vertrag|договор|عقد',
  policy:
    'policy|declarations?|(certificate|evidence|proof|schedule|confirmation) of * insurance|insurance (certificate|schedule|card)|cover note|poliza|certificado de seguro',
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
  'no|number|date|dated|period|holder|type|fees?|total|details|summary|status|class|category|mark|body|eff|exp|expiry|expires',
  'conditions|notice|address|amount|information|limits?|premium|discounts?|this|page|see|keep|your|our|return|privacy|refund',
  'numero|fecha|titular|tipo|datos|condiciones|importe|este|esta|presente|pagina',
  'رقم|تاريخ',
]);

export const SUBJECT_LABEL = anyOf(['subject|sub|re|asunto']);

export const TAX_DOCUMENT = anyOf([
  'tax|vat|gst|fiscal|tributari(o|a)|iva|contribuyentes?',
]);

/** A heading that ends or starts with one of these runs over two lines. */
export const JOINING_WORDS = 'of|for|and|to|&|de|del|para|y';
