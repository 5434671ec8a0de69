import {DOCUMENT_NOUNS} from './documents.js';
import {labelTable} from './phrases.js';

const NUMBER =
  '(number|numero|nummer|num|nbr|nro|n o|nr|id|#|code|(ref|reference) (no|number)|ref|reference)';

const numberOf = nouns => [
  `(${nouns}) ${NUMBER}`,
  `(numero|num|nro|n o|folio|codigo|clave) (del?)? (la)? (${nouns})`,
  `رقم (${nouns})`,
];

const SHORT_NOUNS = {
  bill: 'inv|slip|rcpt|check',
  policy: 'pol',
  licence: 'lic',
  membership: 'member|socio',
  certificate:
    'cert|certification|certificate (registration|registr|reg|serial|identity)',
  registration: 'reg|regn|register|cr',
};

// A row whose meaning is a kind of document labels the number of that kind.
export const NUMBER_LABELS = labelTable([
  ...Object.entries(DOCUMENT_NOUNS).flatMap(([meaning, nouns]) => [
    {meaning, strength: 0.95, phrases: numberOf(nouns)},
    {meaning, strength: 0.78, phrases: [nouns]},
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
        'document|doc|reference|ref|file|serial|transaction|documento|expediente|resolucion',
      ),
      'our ref|folio|expediente',
    ],
  },
  {
    meaning: 'reference',
    strength: 0.73,
    alone: true,
    phrases: ['number|numero|n o|nr|#|ref|reference|referencia'],
  },
  {
    meaning: 'reference',
    strength: 0.5,
    phrases: ['(number|n o) :', ...numberOf('application|solicitud')],
  },
  {meaning: 'inTitle', strength: 0.9, phrases: ['number|numero|n o|#']},
  {
    meaning: 'companyId',
    strength: 0.9,
    phrases: numberOf(
      '(company|co|entity) (reg|registration)?|(england|wales|scotland) (under|with)?',
    ),
  },
  {
    meaning: 'taxId',
    strength: 0.93,
    phrases: [
      ...numberOf(
        '(tax|vat|gst|sst|btw|steuer|taxpayer|employer) (reg|registration|identification|id)?',
      ),
      'trn|tin|ein|abn|gstin|pan|nif|cif|rfc|ruc|rut|nit|cuit',
      'رقم التسجيل الضريبي',
    ],
  },
  {
    meaning: 'other',
    strength: 0.9,
    phrases: [
      ...numberOf('phone|telephone|tel|fax|mobile|contact|telefono'),
      ...numberOf(
        'account|customer|client|order|po|item|part|table|loan|claim|agent|agency|revision|issue|version|form|page|naic|sl',
      ),
      ...numberOf(
        'law|act|decree|regulation|rule|circular|article|section|plot|unit|shop|office|building|box|passport|vehicle|chassis',
      ),
      ...numberOf('(previous|prior|former|old) *'),
      ...numberOf(
        'cuenta|cliente|pedido|ley|decreto|articulo|calle|local|pasaporte|kunden',
      ),
      'phone|tel|fax|mobile|telefono|iban|swift|p o box|dni|vin',
    ],
  },
]);

/** Standards' own numbers, such as ISO 9001. */
export const STANDARD =
  /^(BS |EN |UNE[ -]|DIN )*(IS[O0]|IEC|OHSAS)[ /]?(IEC )?\d{4,5}(-\d)?$/;
