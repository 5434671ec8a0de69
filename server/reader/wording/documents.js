import {anyOf, sourceOf} from './phrases.js';

/** What documents call themselves, by kind. A title's first matching kind is its kind. */
export const DOCUMENT_NOUNS = {
  bill: 'invoice|receipt|bill$|(account|bank|billing) statement|credit note|factura|recibo|boleta|ticket|estado de cuenta|cuenta de cobro|comprobante (de (pago|venta)|fiscal)|rechnungs?|factuur|facture|فاتورة',
  contract:
    'agreement|contract|lease|tenancy|addendum|amendment|memorandum|mou|contrato|convenio|acuerdo|vertrag|договор|عقد',
  policy:
    'policy|declarations|declaration$|declaration page|(certificate|evidence|proof|schedule|summary|confirmation) of * insurance|insurance * (certificate|schedule|card)|cover note|poliza|certificado de seguro',
  licence: 'licen(c|s)e|licencia|patente|лицензия|(ال)?رخصة',
  permit:
    'permit|authori(s|z)ation|approval|consent|clearance|noc|permiso|autorizacion|habilitacion|(ال)?تصريح',
  membership: 'membership|affiliation|membresia|afiliacion|(ال)?عضوية',
  certificate:
    'certificate|accreditation|attestation|(verification|declaration|statement) of (conformity|compliance)|verification statement|warranty|diploma|certificado|acreditacion|constancia|reconocimiento|distintivo|cedula|dictamen|zertifikat|zeugnis|bescheinigung|certificaa?t|сертификат|свидетельство|(ال)?شهادة',
  registration: 'registration|registro|inscripcion|matricula|(ال)?تسجيل',
};

const ANY_NOUN = sourceOf(Object.values(DOCUMENT_NOUNS));

export const KINDS = Object.entries(DOCUMENT_NOUNS).map(([kind, nouns]) => ({
  kind,
  pattern: anyOf([nouns]),
}));

export const INSURANCE_CONTRACT = anyOf([
  'insurance contract|contrato de seguro',
]);

/** A heading that opens or closes with its noun is a title, whatever else it names. */
export const FRAMED_BY_NOUN = new RegExp(`^${ANY_NOUN}|${ANY_NOUN}$`);

/** What a certificate says, whatever its heading. */
export const CERTIFYING = anyOf([
  'certif(y|ies) that|this certificate|(este|presente) certificado|certifica',
]);

/** How a contract introduces its parties. */
export const CONTRACTING = anyOf([
  '(by and|made|signed|entered into) between|the parties (hereto)? agree',
  'por una parte|reunidos',
]);

/** What only a bill has. */
export const BILL_ENTRY = anyOf(['invoice (number|n o|date)|cashier|cajero']);

/** What makes a bill of a document that names no kind. */
export const DEMAND = anyOf([
  '(amount|balance|total) (due|to pay)|total a pagar',
]);

/** With one of these, a line that names a document is a label or a section's heading. */
export const NOT_A_TITLE = anyOf([
  '(number|id|due|type|class|category|mark|cent(re|er))$|^office of|(licen(c|s)e|policy|registration|approval) status|(number|type|status|class|category) of',
  'date|dated|period|policy term|holder|fees?|total|details|summary$|scope of licen(c|s)e|to be|body|eff|exp|expiry|expires|valid|validity',
  'conditions|notice|address|amount|information|limits?|premium|discounts?|this|page \\d|(bill|invoice) to|see|keep|your|our|must|shall|is|wording|copy of|return|privacy|refund',
  'numero|fecha|titular|tipo|datos|condiciones|importe|este|esta|presente|pagina|periodo|vigencia',
  'datum|totaal|رقم|تاريخ',
]);

/** A certificate may be headed only by its standard, or by the standing that it grants. */
export const STANDARD_HEADING = /^is[o0][ /]?(iec )?\d{4,5} ?: ?\d{4}$/;
export const STANDING_HEADING =
  /^(APPROVED|CERTIFIED|ACCREDITED|AUTHORI[SZ]ED|REGISTERED) [A-Z]{3}|^[A-Z ]+ (MEMBER|PARTNER)$/;

/** A contract with no heading names itself as it opens. */
export const SELF_NAMING =
  /(?<=^this )([a-z-]+ ){1,5}(agreement|contract)\b|^(contrato|convenio) de( [a-z]+){1,8}?(?=,? que)/gm;

/** A letter's subject, without the "regarding" that may close it. */
export const SUBJECT = new RegExp(
  `(?<=^${sourceOf(['subject|sub|re|asunto'])} ?[:.][ :-]*)[a-z].{5,300}?(?=[ -]*(regarding|reg)?[ .]*$)`,
  'gm',
);

/** A tax or company number is a document's own only where its title says that it grants one. */
export const GRANTED_IDS = [
  {
    kind: 'taxId',
    pattern: anyOf([
      '(tax|vat|gst) (registration|identification|number|certificate)|registration (for)? * (tax|vat|gst)',
      'taxpayer|tin|pin|fiscal|tributari(o|a)|iva|contribuyentes?',
    ]),
  },
  {
    kind: 'companyId',
    pattern: anyOf([
      'incorporation|formation|good standing|registration of a company',
    ]),
  },
];

// A heading or name that ends or starts with one of these runs over two lines.
const JOINING_WORDS = 'of|for|and|&|de|del|para|y';
export const ENDS_OPEN = new RegExp(`( (${JOINING_WORDS})|&)$`);
export const TITLE_ENDS_OPEN = new RegExp(
  `${ENDS_OPEN.source}| (to|on|under)$`,
);
export const STARTS_OPEN = new RegExp(`^(${JOINING_WORDS}) `);

/** The number that ends a heading: "Permit No. 41", "Invoice INV-20417". */
export const TRAILING_NUMBER =
  /[ :-]+((n[o0°r]|number|n[uú]m(ero)?)\b[ .:]*([a-z]{1,4} )?\S*\d.*|# ?\S*\d.*|[a-z/-]*\d[\w/.-]{4,})$/i;
