// Who issued a document, and whom or what it is for. A "field" is also a part of
// names, so it counts only as a form's label.
export default {
  issuerLabel: `(issued|granted|awarded|underwritten|insured|(coverage|insurance) (is)? provided) by
    (coverage|insurance) is provided in`,
  issuerField: `issuer|insurer a|(name of)? (authori(s|z)ed)? insurers?|underwriter|carrier|insurance company
    (issuing|certifying|certification) (authority|body|agency|office|company) (address)?`,
  cardIssuerLabel: `(issuing)? authority`,
  issuerHintLabel: `on behalf of|property of|(sold|provided|certified|approved|assessed|verified) by|payable to
    thank you for (choosing|(shopping|dining) (at|with)|visiting)|welcome to`,
  issuerHintField: `(bill)? from|licensing authority`,
  holderLabel: `(certify|certifies|certified|confirms?|attests?) that (the (company|organi(s|z)ation))?
    hereby (authori(s|z)es?|appoints?|recogni(s|z)es)|in the name of
    (certify|certifies) that the * systems? of|systems? of|(owned|occupied) by
    (issued|granted|awarded|presented|bill|billed|sold|ship|invoice) to|attn`,
  holderField: `(name (and address)? of)? (the)? ((certificate|policy|licen(c|s)e|permit)? holder|(named)? insured|owner|operator) (name)?
    (name (and address)? of)? (the)? (member|applicant|manufacturer?|organi(s|z)ation|(billing|technical) contact) (name)?
    name of (business|company)|(business|trade|trading|company|legal|customer)? name|company|dba|trading as|to`,
  thirdPartyLabel: `(accredited|regulated|authori(s|z)ed|powered|printed) by|scanned (with|by)`,
  thirdPartyField: `producer|broker|agent|agency|bank`,
  // How a contract names a party's part: Acme Ltd (the "Landlord").
  issuerRole: `landlord|lessor|licensor|(service)? provider|supplier|vendor|seller|franchisor`,
  holderRole: `tenant|lessee|licensee|licen(c|s)e holder|permittee|customer|client|buyer`,
  roleLead: `hereinafter|(?<=,\\s)as`,
  // What an issuer says that it does, straight after its name.
  issuingVerb: `^(hereby)? (certif(y|ies)|grants|confirms|declares|issues|awards|has (audited|assessed|approved))`,

  // The sorts of organisation. A government is above its departments on a letterhead, and less exact.
  authority: `department|dept|directorate|ministry|authority|council|board|bureau|commission|agency|administration
    chamber|registry|registrar|inspectorate|municipality|municipal corporation|institute|association|society
    (con)?federation|organi(s|z)ation|university|police|(office|division|secretary) of
    (revenue|rescue|fire|emergency) services?|(commissioner s|licensing|resources|revenue|tax|patent|permits?) office`,
  government: `(government|state|city|county|town|borough|commonwealth|republic|kingdom) of|\\w+ county`,
  legalForm: `ltd|(?<!^)limited|l l c|llp|lp|inc|incorporated|corp|corporation|(?<!^)company|co(?!-)|plc|pty|pvt|fze|fzco|sdn|bhd|berhad|s/b`,
  trade: `insurance|assurance|mutual|underwriters|certifications?|bank|group|holdings|enterprises?|trading|services
    solutions|properties|partners|motors|industries
    restaurant|cafe|bakery|store|market|mart|supermarket|hardware|pharmacy|hotel|supplies`,
  // Trades whose firms issue other firms' papers.
  issuingTrade: `insurance|ins|assurance|mutual|casualty|indemnity|underwriters|underwriting
    \\w*cert|certifications?|registrars|assessments|inspections?|standards`,
  falseAuthority: `(travel|insurance|ins|estate|advertising|employment) agency|agency (code|name)`,
  genericName: `the|private|liability|insurer|management|company|limited`,
  // A name that is a person's post, a law's or a scheme's.
  noParty: `chief|head|executive|chair(man)?|administrator|commissioner|representative|delegate|mr|mrs|dr
    directive|regulations?|rules|code|law|ordinance|programme|program|scheme|plan|charge|liability`,
  // Lines at the head of a page that name no organisation.
  notAName: `(street|road)$|jalan|avenue|ave|blvd|suite|floor|p o box|tel|phone|fax|e mail|www|page|dated?|issued|form|year
    limit|paid|cash|details|summary|articles|resolution|number|no$|copy|original|welcome|thank|order|name|address|total
    shall|should|must|you|your|this|notice|act|coverage|mark|partner|website|annex(ure)?|appendix
    (?<!office\\sof.*)(manager|director|officer|executive$|president)|signature|signatory|scope|type|period|management system`,
  street: `street|st|jalan|road|rd|avenue|ave|floor|building|lane`,
  // Capitalised words that open a sentence before the name itself.
  nameLead: `^(the (certification body (of)?)?|for|we|m/s\\.?)\\s`,
  // These two keep their case: what a full stop closes inside a name, and what may follow a comma there.
  abbreviation: `Inc|Ltd|Co|Corp|Pvt|Pty|Pte|Sdn|Bhd|Bros|Dept|Govt|Asst|St|Mr|Dr`,
  nameSuffix: `Inc|INC|LLC|LLP|Ltd|LTD|Limited|LIMITED|L\\.[LP]`,

  surnameLabel: `surnames?|(last|family) name|^ln`,
  givenNameLabel: `(given|first|fore) names?|^fn`,
  cardNameLabel: `name`,
  personLabel: `(full|employee|worker|driver|holder) s? name|name of (the)? (employee|worker|driver|holder)`,
  plateLabel: `(licen(c|s)e|number)? plate {numberWord}?|registration mark (of vehicle)?|vrm|vehicle (reg|regn|registration) {numberWord}?|vehicle (number|n o)`,
  vehicleNumberLabel: `(reg|regn|registration) (number|n o)`,
  machineLabel: `(name of|description of)? (the)? (instrument|equipment|machine|device|appliance) (name|description|type)?
    (unit|item) (under test|calibrated)|calibration item|model {numberWord}?`,
  serialLabel: `serial {numberWord}?|s/n`,
};
