// What documents call themselves and their numbers, and the grammar that every field needs.
export default {
  billNoun: `invoice|(?<!registration\\s(renewal\\s)?)receipt|bill$|(account|bank|billing) statement|credit note`,
  contractNoun: `(?<!insurance\\s)contract|agreement|{leaseNoun}|addendum|amendment|memorandum|mou`,
  leaseNoun: `(sub)?lease|tenancy|rent(al)? (agreement|contract)`,
  policyNoun: `policy|declarations|declaration$|declaration page|cover note
    (certificate|evidence|proof|schedule|summary|confirmation) of * insurance|insurance * (certificate|schedule|card|contract)`,
  passportNoun: `passport|travel document`,
  visaNoun: `e? visa|entry (permit|clearance)`,
  drivingNoun: `driv(er s?|ing) licen(c|s)e`,
  residenceNoun: `(permanent)? residen(ce|t|cy) (permit|card)|employment authori(s|z)ation (card)?`,
  idCardNoun: `(national|personal|resident)? (identity|identification|id) card`,
  licenceNoun: `licen(c|s)e`,
  permitNoun: `permit|authori(s|z)ation|approval|consent|clearance|noc`,
  membershipNoun: `membership|affiliation`,
  certificateNoun: `certificate|accreditation|attestation|warranty|diploma|verification statement
    (verification|declaration|statement) of (conformity|compliance)
    ({check}|safety|condition) (report|record)|report of * {check}`,
  registrationNoun: `registration`,
  vehicleTitle: `vehicle|mot|roadworth\\w+|emissions? test|pollution under control`,
  vehicleDetail: `vin|vehicle identification|chassis|odometer|{plateLabel}`,
  machineTitle: `{check}|lift|elevator|boiler|equipment`,
  personalDetail: `{birthLabel}|nationality|surname|{passportNoun}`,

  // What a kind of document says, whatever its heading.
  certifying: `certif(y|ies|ied) that|this certificate`,
  contracting: `(by and|made|signed|entered into) between|the parties (hereto)? agree`,
  billEntry: `invoice (number|n o|date)|cashier`,
  demand: `(amount|balance|total) (due|to pay)`,

  // With one of these, a line that names a document is a label or a section's heading.
  notATitle: `(number|id|due|type|class|category|mark|cent(re|er)|office)$|^office of|(number|type|status|class|category) of
    (licen(c|s)e|policy|registration|approval) status|scope of licen(c|s)e|(bill|invoice) to|page \\d|summary$
    date|dated|period|policy term|holder|fees?|total|details|to be|body|eff|exp|expiry|expires|valid|validity
    conditions|notice|address|amount|information|limits?|premium|discounts?|wording|copy of|return|privacy|refund
    this|see|print|keep|our|must|shall|is`,
  // A certificate may be headed only by the standing that it grants.
  standing: `^(approved|certified|accredited|authori(s|z)ed|registered)\\s\\w+|(member|partner)$`,
  // A contract with no heading names itself as it opens.
  selfNaming: `(?<=^this\\s)([a-z-]+\\s){1,5}(agreement|contract)`,
  subjectLead: `subject|sub|re`,
  subjectTail: `regarding|reg|(?<=(certificate|report)"?\\s)(under|for|from|to|with)\\s.*`,
  // A heading or name that ends or starts with one of these runs over two lines.
  joiningWord: `of|for|and|&`,
  endsOpen: `({joiningWord}|to|on|under)$`,
  startsOpen: `^{joiningWord}\\s`,

  // The @ stands for what it is the number of.
  numberOf: `@ {numberWord}`,
  numberWord: `number|num|nbr|n o|nr|n|identification (number|n o)?|id|#|code|(ref|reference) (no|number)|ref|reference`,
  billShort: `bill|inv|slip|rcpt|check`,
  policyShort: `pol`,
  licenceShort: `lic`,
  membershipShort: `member`,
  certificateShort: `cert|certification|recognition|enroll?ment|(mot)? test|certificate (registration|registr|reg|serial|sl|identity)`,
  registrationShort: `reg|regn|regd|register|registered (charity|society)?|cr`,
  referenceNoun: `document|doc|reference (code)?|ref|file|serial|transaction|letter|memo|report|control|unique (identification)?`,
  applicationNoun: `application|order`,
  companyIdNoun: `(company|co|entity|corporate) (reg|registration|identity|identification)?|(england|wales|scotland) (under|with)?`,
  taxIdNoun: `(tax|vat|gst|sst|taxpayer|employer) (reg|registration|identification|id)?`,
  otherNumberNoun: `phone|telephone|tel|fax|mobile|contact|account|customer|client|po|item|part|table|loan|claim|agent|agency
    revision|issue|version|form|page|naic|room|model|batch|lot|standard|body|cashier|terminal|envelope
    post|postal|zip|pin|area|activity|qr|ea|nace|iaf|sort|vehicle|chassis|engine|personal
    law|(tax)? act|executive order|decree|regulation|rule|circular|article|section|ordinance
    plot|unit|shop|office|building|box|door|flat|house|survey|street|road|block|ward
    (previous|prior|former|old|renew(al)? of|replaces) *`,
  cardNumberLabel: `(document|card|id|identity|licen(c|s)e|lic|dl) {numberWord}|(4 d)? (dln?|lic #)|uscis #?`,
  referenceLabel: `our (reference|ref) (n o|number)?`,
  bareNumberLabel: `number|(s(l|r))? n o|nr|#|id|serial|ref|reference`,
  unnamedNumberLabel: `number|n o|#|id|code`,
  taxIdLabel: `personal identification number|(trn|tin|ein|abn|gstin|pan) {numberWord}?`,
  otherNumberLabel: `phone|tel|fax|mobile|iban|swift|p o box|vin|\\d class`,
  // A tax or company number is a document's own only where its title says that it grants one.
  taxIdTitle: `(tax|vat|gst) (registration|identification|number|certificate)|registration (for)? * (tax|vat|gst)|taxpayer|tin|pin`,
  companyIdTitle: `incorporation|formation|good standing|registration of a company`,
  registeringTitle: `(commercial|business|company) registration`,

  // Words that sentences have, and labels and headings seldom do.
  sentenceWord: `this|that|is|are|was|be|been|has|have|shall|will|may|must|which|with|by|its|on|as|hereby|until`,
  // What may stand between a label and its value without changing the meaning.
  filler: `on|the|of|at|is|as|this|be|shall|will|and including|date|dt|day|in|an?|upon|means?|dd|mm|yy|yyyy
    midnight|noon|(local|standard) time|hrs|hours|close of business|gmt|utc|bst|(e|c|m|p)(s|d)?t|aest|ist
    (mon|tues|wednes|thurs|fri|satur|sun)day|mon|tue|wed|thu|fri|sat|sun|corresponding to
    licen(c|s)e|permit|certificate|insurance|policy|cover|contract|agreement|accreditation|certification|registration|membership`,
  // Words that stand in lower case inside names and titles, and give no initial.
  smallWord: `of|for|and|the|to|in`,
  // Words that a reading turns on. A doubtful word that is a slip away from one is mended.
  keyWord: `accreditation|agreement|association|assurance|authority|certificate|certification|commission|company
    compliance|conformity|incorporation|corporation|department|effective|expiration|expires|expiry|government
    industry|insurance|international|invoice|issue|licence|license|limited|management|membership|ministry
    municipality|national|number|passport|permit|quality|receipt|registration|renewal|republic|resident
    rounding|subtotal|surname|total|until|valid|validity
    january|february|april|august|september|october|november|december
    compact|expire|expired|exploration|secretary|verification`,
  // These make one word with a key word: INTERNATIONAL.
  prefix: `inter|multi|vice`,
};
