import {SMALL_WORDS} from './grammar.js';
import {anyOf, labelTable} from './phrases.js';

const ISSUER_ROLES =
  'landlord|lessor|licensor|(service)? provider|supplier|vendor|seller|franchisor|arrendadora?|proveedor|prestador';
const HOLDER_ROLES =
  'tenant|lessee|licensee|licen(c|s)e holder|permittee|customer|client|buyer|arrendatari(o|a)|cliente';

// Rows marked `alone` are also parts of names, so they count only as a form's labels.
export const PARTY_LABELS = labelTable([
  {
    meaning: 'issuer',
    strength: 0.88,
    phrases: [
      '(issued|granted|awarded|underwritten|insured|(coverage|insurance) (is)? provided) by|(coverage|insurance) is provided in',
      '(emitid|expedid|otorgad)(o|a)s? por',
    ],
  },
  {
    meaning: 'issuer',
    strength: 0.84,
    alone: true,
    phrases: [
      'issuer|insurer a|(name of)? (authori(s|z)ed)? insurers?|underwriter|carrier|insurance company',
      '(issuing|certifying|certification) (authority|body|agency|office|company) (address)?',
      'emisor|(entidad|compania)? aseguradora?|(entidad|autoridad|organismo) emisora?',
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
      'on behalf of|property of|(sold|provided|certified|approved|assessed|verified) by|payable to',
      'thank you for (choosing|(shopping|dining) (at|with)|visiting)|welcome to',
      'en nombre de|propiedad de',
    ],
  },
  {
    meaning: 'holder',
    strength: 0.9,
    phrases: [
      '(certify|certifies|certified|confirms?|attests?) that (the (company|organi(s|z)ation))?',
      'hereby (authori(s|z)es?|appoints?|recogni(s|z)es)|in the name of',
      '(certify|certifies) that the * systems? of|systems? of',
      '(issued|granted|awarded|presented|bill|billed|sold|ship|invoice) to|attn',
      '(certifica|certificar|hace constar) que (la empresa)?|(certifica|acredita(ndo)?|reconocimiento) a|a la empresa|a (favor|nombre) de',
      '(otorgad|concedid|expedid)(o|a) a|se (otorga|concede|autoriza) a|facturar a',
    ],
  },
  {
    meaning: 'holder',
    strength: 0.9,
    alone: true,
    phrases: [
      HOLDER_ROLES,
      '(name (and address)? of)? (the)? ((certificate|policy|licen(c|s)e|permit)? holder|(named)? insured|owner|operator|member|applicant|manufacturer?|organi(s|z)ation|(billing|technical) contact) (name)?',
      'name of (business|company)|(business|trade|trading|company|legal|customer)? name|company|dba|trading as|to',
      'titular|asegurado|tomador|contratante|razon social|nombre (comercial)?|empresa|receptor|fabricante|propietario|denominacion|organizacion',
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
  '(hereby)? (certif(y|ies)|grants|confirms|declares|issues|awards|has (audited|assessed|approved))|certifica|acredita|otorga|concede|hace constar',
]);

/** What a certificate says of its holder, on a line under the name and address. */
export const SAID_OF_HOLDER = anyOf([
  'has (been|successfully|implemented|established|attained|achieved|filed|met)|is (hereby|an?|in|granted|registered|licen(c|s)ed|authori(s|z)ed)',
  'operates|complies|meets|having|ha (sido|implementado|implantado)|cumple|dispone|por (su|ser|haber|cumplir)',
]);

export const AUTHORITY = anyOf([
  'department|dept|directorate|ministry|authority|council|board|bureau|commission|agency|administration|chamber|registry|registrar|inspectorate|municipality|institute|association|society|(con)?federation|organi(s|z)ation|university|police',
  '(office|division|secretary) of|(revenue|rescue|fire) service|(commissioner s|licensing|resources|revenue|tax|patent|permits?) office',
  'departamento|direccion (general|de)|ministerio|secretaria|ayuntamiento|municipalidad|municipio|alcaldia|consejeria|consejo|agencia|camara|superintendencia|instituto|comision|colegio|servicio (\\w*nacional|de)|procuraduria|universidad|asociacion|federacion',
  'دائرة|وزارة|هيئة|الهيئة|غرفة|بلدية',
]);

/** Above its departments on a letterhead, and less exact than they are. */
export const GOVERNMENT = anyOf([
  '(government|state|city|county|town|borough|commonwealth|federal republic) of|\\w+ county',
  '(gobierno|junta) del?|gobierno municipal',
]);

export const LEGAL_FORM = anyOf([
  'ltd|limited|l l c|llp|lp|inc|incorporated|corp|corporation|company|co|plc|pty|pvt|fze|fzco|sdn|bhd|berhad|s/b',
  's a|s l|s l u|s a s|s a c|s r l|c v|s c|a c|s p a|ltda|gmbh|m b h|ag|b v|n v|d o o|ооо|тоо',
]);

export const LEGAL_FORMS = new RegExp(LEGAL_FORM, 'g');

export const TRADE = anyOf([
  'insurance|assurance|mutual|underwriters|certifications?|certificadora|bank|group|holdings|enterprises?|trading|services|solutions|properties|partners|motors|industries',
  'restaurant|cafe|bakery|store|market|mart|supermarket|hardware|pharmacy|hotel|supplies',
  'seguros|grupo|servicios|restaurante|supermercados?|ferreteria|farmacia',
]);

/** Trades whose firms issue other firms' papers. */
export const ISSUING_TRADE = anyOf([
  'insurance|ins|assurance|mutual|casualty|indemnity|underwriters|underwriting|seguros|aseguradora',
  '\\w*cert|certifications?|registrars|assessments|inspections?|standards|certificadora|certificacion(es)?|normalizacion',
]);

/** These are over the agencies and boards that they share a letterhead with. */
export const MINISTRY = anyOf(['ministry|department|ministerio|secretaria']);

/** With one of these, a name is a person's post. */
export const POST = anyOf([
  'chief|head|executive|chair(man)?|administrator|commissioner|representative|delegate|mr|mrs|dr',
  'directora|presidente|jefe|delegado',
]);

/** A name that is a law's, a place's or a form's. */
export const NO_PARTY = anyOf([
  'directive|regulations?|rules|code|law|ordinance|programme|program|scheme|plan|charge|liability',
  'reglamento|ley|decreto|norma',
]);

/** Lines at the head of a page that name no organisation. */
export const NOT_A_NAME = anyOf([
  '(street|road)$|jalan|avenue|ave|blvd|suite|floor|p o box|tel|phone|fax|e mail|www|page|dated?|issued|form|year|limit|paid|cash|details|summary|articles|resolution|number|copy|original|welcome|thank|order|name|address|total',
  'shall|should|must|you|your|this|notice|act|coverage|mark|partner|website',
  'manager|director|officer|executive$|president|signature|signatory|scope|type|period|management system',
  'calle|avenida|telefono|pagina|fecha|copia|bienvenidos?|gracias|gerente|firma',
]);

/** Lower-case words that stand inside names. */
export const NAME_LINKS = [...SMALL_WORDS, '&', 've', 'f[uü]r'].join('|');

/** What joins the last two of a list, or two parties. */
export const LAST_LINK = 'and|AND|&|y|Y';

export const ABBREVIATIONS =
  'Inc|Ltd|Ltda|Co|Corp|Pvt|Pty|Pte|Sdn|Bhd|Bros|Dept|Govt|St|Mr|Dr|Cia|Excmo';

/** What may follow a comma and still be part of a name. */
export const SUFFIXES = 'Inc|INC|LLC|LLP|Ltd|LTD|L\\.[LP]|S\\.[ALC]|A\\.C';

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
export const NAME_LEAD =
  /^(the (certification body (of )?)?|for |we |(el|la) (?=\p{L}{7})|m\/s\.? )/iu;

export const FALSE_AUTHORITY = anyOf([
  '(travel|insurance|ins|estate|advertising|employment) agency|agency (code|name)',
  'agencia de (viajes|seguros|publicidad|empleo)',
]);

export const FALSE_LEGAL_FORM = /^(company|limited) /;

/** Parts of web and mail addresses that say nothing of whose they are. */
export const SHARED_DOMAINS =
  'www com org net gov gob gmail hotmail outlook yahoo portal app verify'.split(
    ' ',
  );

/** These show that a line is an address. */
export const STREET = anyOf([
  'street|st|jalan|road|rd|avenue|ave|floor|building|lane|calle|carrera|avenida|av|piso|col(onia)?',
]);

/** "Department of Health" needs no row over or under it. */
export const WHOLE_NAME = /\w (of|de) \w/;
