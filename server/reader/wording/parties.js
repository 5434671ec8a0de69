import {anyOf, labelTable} from './phrases.js';

const ISSUER_ROLES =
  'landlord|lessor|licensor|(service)? provider|supplier|vendor|seller|franchisor|arrendadora?|proveedor|prestador';
const HOLDER_ROLES =
  'tenant|lessee|licensee|permittee|customer|client|buyer|arrendatari(o|a)|cliente';

// Rows marked `alone` are also parts of names, so they count only as a form's labels.
export const PARTY_LABELS = labelTable([
  {
    meaning: 'issuer',
    strength: 0.88,
    phrases: [
      '(issued|granted|underwritten|coverage provided|insurance provided) by',
      '(emitid|expedid|otorgad)(o|a) por',
    ],
  },
  {
    meaning: 'issuer',
    strength: 0.84,
    alone: true,
    phrases: [
      'issuer|insurer a|(name of)? (authori(s|z)ed)? insurers?|underwriter|carrier|insurance company',
      '(issuing|certifying|certification) (authority|body|agency|office|company)',
      'emisor|(entidad|compania)? aseguradora|(entidad|autoridad|organismo) emisora?',
    ],
  },
  {
    meaning: 'issuer',
    strength: 0.75,
    alone: true,
    phrases: [ISSUER_ROLES, '(bill)? from|licensing authority'],
  },
  {
    meaning: 'issuer',
    strength: 0.72,
    phrases: [
      'on behalf of|property of|(sold|certified|approved|assessed) by|payable to',
      'en nombre de|propiedad de',
    ],
  },
  {
    meaning: 'holder',
    strength: 0.9,
    phrases: [
      '(certify|certifies|certified|confirms?) that (the company)?',
      '(certify|certifies) that the * systems? of|systems? of',
      '(issued|granted|awarded|presented|bill|billed|sold|ship|invoice) to|attn',
      '(certifica|certificar|hace constar) que (la empresa)?|a (favor|nombre) de',
      '(otorgad|concedid|expedid)(o|a) a|se (otorga|concede|autoriza) a|facturar a',
    ],
  },
  {
    meaning: 'holder',
    strength: 0.9,
    alone: true,
    phrases: [
      HOLDER_ROLES,
      '(name of)? (the)? ((certificate|policy|licen(c|s)e|permit)? holder|(named)? insured|owner|operator|member|applicant) (name)?',
      'name of (business|company)|(business|trade|trading|company|legal|customer)? name|company|dba|to',
      'titular|asegurado|tomador|contratante|razon social|nombre (comercial)?|empresa|receptor',
    ],
  },
  {
    meaning: 'other',
    strength: 0.9,
    phrases: [
      '(accredited|regulated|authori(s|z)ed|powered|printed) by',
      'acreditad(o|a) por',
    ],
  },
  {
    meaning: 'other',
    strength: 0.9,
    alone: true,
    phrases: [
      'producer|broker|agent|agency|bank|mediador|corredor|agente|banco',
    ],
  },
]);

/** How a contract names a party's part: Acme Ltd (the "Landlord"). */
export const ISSUER_ROLE = anyOf([ISSUER_ROLES]);
export const HOLDER_ROLE = anyOf([HOLDER_ROLES]);

/** What an issuer says that it does, straight after its name. */
export const ISSUING_VERB = anyOf([
  '(hereby)? (certifies|grants|confirms|declares)|certifica|otorga|concede|hace constar',
]);

/** What a certificate says of its holder, on a line under the name and address. */
export const SAID_OF_HOLDER = anyOf([
  'has (been|successfully)|is hereby|ha sido',
]);

export const AUTHORITY = anyOf([
  'department|dept|directorate|ministry|authority|council|board|bureau|commission|agency|administration|chamber|registry|registrar|inspectorate|municipality|institute|association',
  "(office|division|secretary) of|(revenue|rescue|fire) service|commissioner's office",
  'departamento|direccion (general|de)|ministerio|secretaria|ayuntamiento|municipalidad|municipio|alcaldia|consejeria|consejo|agencia|camara|superintendencia|instituto|comision|colegio|servicio (nacional|de)',
  'دائرة|وزارة|هيئة|الهيئة|غرفة|بلدية',
]);

/** Above its departments on a letterhead, and less exact than they are. */
export const GOVERNMENT = anyOf([
  '(government|state|city|county|town|borough|commonwealth) of',
  '(gobierno|junta|ciudad) del?',
]);

export const LEGAL_FORM = anyOf([
  'ltd|limited|l l c|llp|inc|incorporated|corp|corporation|company|co|plc|pty|pvt|fze|fzco|sdn|bhd|berhad|s/b',
  's a|s l|s l u|s a s|s a c|s r l|c v|ltda|gmbh|m b h|ag|b v|n v|d o o|ооо|тоо',
]);

export const TRADE = anyOf([
  'insurance|assurance|mutual|underwriters|certifications?|certificadora|bank|group|holdings|enterprises?|trading|services|solutions|properties|partners|motors|industries',
  'restaurant|cafe|bakery|store|market|mart|supermarket|hardware|pharmacy|hotel|supplies',
  'seguros|grupo|servicios|restaurante|supermercados?|ferreteria|farmacia',
]);

export const ACCREDITOR = anyOf([
  'accreditation|accredited|acreditacion|acreditad(o|a)',
]);

/** Lines at the head of a page that name no organisation. */
export const NOT_A_NAME = anyOf([
  'street|road|avenue|ave|blvd|suite|floor|p o box|tel|phone|fax|e mail|www|page|date|number|copy|original|welcome|thank|order|name|address|total',
  'shall|should|must|you|your|this|notice|act|coverage|mark|partner|website',
  'manager|director|officer|president|signature|signatory|scope|type|period|management system',
  'calle|avenida|telefono|pagina|fecha|copia|bienvenidos?|gracias|gerente|firma',
]);

/** Lower-case words that stand inside names. */
export const NAME_LINKS = 'of|for|and|the|&|de|del|la|las|los|y|e|para|-';

export const ABBREVIATIONS =
  'Inc|Ltd|Ltda|Co|Corp|Pvt|Pty|Pte|Sdn|Bhd|Bros|Dept|Govt|St|Mr|Dr|Cia|Excmo';

/** What may follow a comma and still be part of a name. */
export const SUFFIXES = 'Inc|INC|LLC|LLP|Ltd|LTD|L\\.[LP]|S\\.[AL]';

export const GENERIC_WORDS = new RegExp(
  [
    LEGAL_FORM,
    TRADE,
    AUTHORITY,
    ISSUER_ROLE,
    anyOf(['the|private|liability|insurer|management']),
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

/** What follows a party's name in a contract, up to the word for its part. */
export const DEFINED_ROLE =
  /^[^()"]{0,120}?(?:\(|hereinafter|en adelante|en lo sucesivo|, as |, como )([^).]{1,40})/;

/** Capitalised words that open a sentence before the name itself. */
export const NAME_LEAD = /^The (Certification Body (of )?)?/;

export const FALSE_AUTHORITY = anyOf([
  '(travel|insurance|estate|advertising|employment) agency',
  'agencia de (viajes|seguros|publicidad|empleo)',
]);

export const FALSE_LEGAL_FORM = /^(company|limited) /;
