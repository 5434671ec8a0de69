import {DOCUMENT_NOUNS} from './documents.js';
import {labelTable} from './phrases.js';

const NUMBER =
  '(number|numero|nummer|num|nbr|nro|n o|nr|n|identification (number|n o)?|id|#|code|(ref|reference) (no|number)|ref|reference)';

const numberOf = nouns => [
  `(${nouns}) ${NUMBER}`,
  `(${nouns}) (sanitari(o|a)|municipal|mercantil|comercial|nacional) ${NUMBER}?`,
  `(numero|num|nro|n o|n|folio|codigo|clave) (del?)? (la)? (${nouns})`,
  `رقم (${nouns})`,
];

const SHORT_NOUNS = {
  bill: 'bill|inv|slip|rcpt|check',
  policy: 'pol',
  licence: 'lic',
  membership: 'member|socio',
  certificate:
    'cert|certification|certificacion|recognition|enroll?ment|certificate (registration|registr|reg|serial|identity)',
  registration: 'reg|regn|regd|register|registered (charity|society)?|cr',
};

// A row whose meaning is a kind of document labels the number of that kind.
// One marked `isInlineOnly` counts only right before its number, and one marked
// `isHeading` may as well be a heading that some other number happens to follow.
export const NUMBER_LABELS = labelTable([
  ...Object.entries(DOCUMENT_NOUNS).flatMap(([meaning, nouns]) => [
    {meaning, strength: 0.95, phrases: numberOf(nouns)},
    {
      meaning,
      strength: 0.9,
      isInlineOnly: true,
      phrases: [`(this|este|esta) (${nouns})`],
    },
    {meaning, strength: 0.78, isHeading: true, phrases: [nouns]},
  ]),
  ...Object.entries(SHORT_NOUNS).map(([meaning, nouns]) => ({
    meaning,
    strength: 0.92,
    phrases: numberOf(nouns),
  })),
  {
    meaning: 'reference',
    strength: 0.72,
    phrases: [
      ...numberOf(
        'document|doc|reference (code)?|ref|file|serial|transaction|letter|memo|control|unique (identification)?|documento|expediente|resolucion|oficio',
      ),
      'our (reference|ref) (n o|number)?|folio|expediente|radicado',
    ],
  },
  {
    meaning: 'reference',
    strength: 0.73,
    alone: true,
    phrases: [
      'number|numero|n o|nr|#|id|serial|ref|reference|referencia|codigo',
    ],
  },
  {
    meaning: 'reference',
    strength: 0.5,
    phrases: numberOf('application|solicitud'),
  },
  // What it is the number of is known only from the words before it.
  {
    meaning: 'unnamed',
    strength: 0.9,
    phrases: ['number|numero|n o|nro|#|id|code'],
  },
  {meaning: 'order', strength: 0.9, phrases: numberOf('order|pedido')},
  {
    meaning: 'companyId',
    strength: 0.9,
    phrases: numberOf(
      '(company|co|entity|corporate) (reg|registration|identity|identification)?|(england|wales|scotland) (under|with)?',
    ),
  },
  {
    meaning: 'taxId',
    strength: 0.93,
    phrases: [
      ...numberOf(
        '(tax|vat|gst|sst|btw|steuer|taxpayer|employer) (reg|registration|identification|id)?',
      ),
      'personal identification number',
      `(trn|tin|ein|abn|gstin|pan|nif|cif|rfc|ruc|rut|nit|cuit) ${NUMBER}?`,
      'رقم التسجيل الضريبي',
    ],
  },
  {
    meaning: 'other',
    strength: 0.9,
    phrases: [
      ...numberOf('phone|telephone|tel|fax|mobile|contact|telefono'),
      ...numberOf(
        'account|customer|client|po|item|part|table|loan|claim|agent|agency|revision|issue|version|form|page|naic|sl|sr|room|model|batch|lot|report|standard|body|cashier|terminal|envelope|post|postal|zip|pin|area|activity|qr|ea|nace|iaf|sort',
      ),
      ...numberOf(
        'law|(tax)? act|executive order|decree|regulation|rule|circular|article|section|plot|unit|shop|office|building|box|passport|vehicle|chassis|ordinance|driver s licen(c|s)e|door|flat|house|survey|street|road|block|ward',
      ),
      ...numberOf('(previous|prior|former|old|renew(al)? of|replaces) *'),
      ...numberOf(
        'cuenta|cliente|ley|decreto|articulo|calle|carrera|avenida|local|ordenanza|seguridad|pasaporte|kunden',
      ),
      'phone|tel|fax|mobile|telefono|iban|swift|p o box|dni|vin',
    ],
  },
]);

/** Standards' own numbers, such as ISO 9001. */
export const STANDARD =
  /^(BS |EN |UNE[ -]|DIN )*(IS[O0]|IEC|OHSAS)[ /]?(IEC )?\d{4,5}(-\d)?$/;

/** Spanish says what a number is of after the word: "Número de proveedor:". */
export const NAMED_AFTER = /^\.? del? [a-z ]+: $/;
