// How dates are written, and what shows their meaning.
export default {
  months: `january jan|february feb|march mar|april apr|may|june jun|july jul|august aug
    september sept sep|october oct|november nov|december dec`,
  // Each run counts up from its figure. A hyphen stands for a hyphen or a space.
  numbers: `1 one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    16 sixteen seventeen eighteen nineteen twenty twenty-one twenty-two twenty-three twenty-four
    25 twenty-five twenty-six twenty-seven twenty-eight twenty-nine thirty
    36 thirty-six|45 forty-five|48 forty-eight|60 sixty|90 ninety
    1 first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
    14 fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth twenty-first
    22 twenty-second twenty-third twenty-fourth twenty-fifth twenty-sixth twenty-seventh
    28 twenty-eighth twenty-ninth thirtieth thirty-first`,
  twoThousand: `two thousand and|two thousand`,
  dateLink: `(?:(?:this )?d[ae]y ?)?o[ft]|a\\.d|in the year`,
  dayFirstFormat: `dd /? mm`,
  monthFirstFormat: `(?<!y[/.-])mm /? dd`,

  // Labels. fields/dates/meanings.js says what each means.
  extensionLabel: `(new|revised|extended) (expiry|expiration|end) (date)?|extended (to|until|till|through|up to)`,
  expiryLabel: `(expiry|expiration|expired?|expiring|exp) (date|dt)
    date of * (expiry|expiration|expire)|expire on|end of validity
    expiry|expiration|expires|date expired|policy exp|(void|not valid|not|invalid) after|runs out
    (valid|validity|good|effective|current) (untill?|till?|to|up to|up till|up until|through|thru)
    (validity|cover(age)?|policy|licen(c|s)e|contract|lease|subscription|service|membership|term|cycle) (ending|ends?) (date)?`,
  renewalLabel: `(re certification|re certificate|re assessment|renewal) due (date|by|before|on or before)?
    (re certification|renewal|re calibration|re test|re inspection|termination|valid(ity)?|lapse|maturity) date
    date of ((next)? re certification|validity|termination)|active to
    next renewal|renew(ed)? (by|before|on or before|no later than)|renews|automatically renew|due for renewal
    ((latest|due)? date (of|for) (the)?)? next * {check} (is|must be carried out)? (due|date)? (date|by|on or before|before)?
    (next|(re)? {check}|cal) due (date)?|next cal|re calibration|(further|re) (inspected|tested|calibrated) * (by|before)
    (active|paid|renewed|member|licen(c|s)ed|registered|accredited|certified|approved) (until|till|through|thru|up to)`,
  check: `inspection|examination|test|calibration|check|service|verification`,
  bareExpiryLabel: `exp|expired|validity`,
  cardExpiryLabel: `exp|until|validity`,
  endLabel: `(certificate|licen(c|s)e|permit|registration|regn|fitness|membership) validity|(end|ending|finish) date`,
  auditDueLabel: `re certification audit (due|on or before) (date|by)?`,
  untilLabel: `expire|expiring|terminates?|terminating|ends?|ending|conclud(e|es|ing)|lapses?
    (expires?|terminates?|ends?) automatically|untill?|till|through|thru|up to`,
  toLabel: `to`,
  fromLabel: `from (date)?`,
  issueLabel: `(issues?|issued|issuance|issuing) (date|on)|date (of)? * (issue|issuance|issued|grant|granted)
    (current|latest|this) issue|re issued?
    (invoice|receipt|bill|certificate|statement|document) date|date of (invoice|receipt|certificate)`,
  grantLabel: `issued?|granted|awarded|on this (date|day)
    (certification|approval|agreement|contract|transaction|sale|service|tax) date
    date of (certification|approval|agreement|award|purchase)
    (made|entered into|executed) (and effective)? (on|as of|this|the)
    dated (as of|this)|(agreement|lease|contract) is dated`,
  cardIssueLabel: `iss`,
  startLabel: `(effective|start|starting|commencement|inception) (date|from)|date of (commencement|inception)
    effective|policy eff|(valid|validity|in force|with effect) (from|since)|w e f
    commenc(e|es|ing)|begin(s|ning)?|start(s|ing)?|comes into (force|effect)`,
  recordLabel: `(registration|regn?|revision|formation|{check}|calibrated|cal) date|date of * (registration|regn|{check})
    (registered|certified|calibrated|tested|inspected) on|date (registered|calibrated|tested)
    signed|revised|renewed|last (updated|amended)`,
  dateLabel: `date (/|&|and)? time|dated?|dtd?`,
  firstIssueLabel: `(original|originally|initial|first) * (issued?|certification|certified|registration|registered|approval) (date|on)?
    date of (original|initial|first) (issue|certification|registration|approval)
    (certified|registered|member|licensed|resident) since
    (original|initial) (cycle start|accreditation|start|effective) (date)?`,
  dueLabel: `(payment)? due (date|by|on)?|date due|pay(able)? (by|before)`,
  birthLabel: `(date of)? birth (date)?|born|d o b`,
  otherDateLabel: `(payment|order|delivery|ship|print|printing|audit|application|filing|decision|establishment) dated?
    (arrival|departure|rev|form|edition|(filing|return) due) date|rev
    date of (audit|application|incorporation|payment|supply|printing)
    (date)? (printed|processed|generated)|incorporated|(audit|surveillance) (due)?|(year|period) end(ed)?`,

  // What a form says in place of a date that it doesn't have.
  noDate: `n/a|n a|none|nil|never|not applicable|no expiry|unlimited|indefinite(ly)?|permanent|perpetual
    life time|cancelled|revoked`,
  // What is left of a label, however it is worded or misread.
  dateStem: `date`,
  expiryStem: `\\w*(valid|valit|xpir)\\w*|until|till|up to|renew\\w*|re cert\\w*`,
  // A sentence that ends in the day it was signed: "Given at Cardiff on".
  signing: `(given|issued|signed|sealed|executed|witness|done at|made|entered|filed|incorporated)\\b.*\\b(on|this|the|as of) (\\w+day,?)? $`,
  // What leads into a letter's date: "Leeds, ".
  placeOfWriting: `^[^:\\d]{2,60}, (\\w+day,?)? $`,
  // In a sentence on validity, what announces the end some words before its date.
  ending: `(shall|will|to) (expire|terminate|end|cease|lapse)|expires|terminates|ceases|until|from the * date to`,
  // What leads into the calendar year for which a document holds.
  yearLead: `(valid|issued|granted|licen(c|s)ed) (only)? (for|during|through|until) (the)? ((calendar)? year|end of)
    valid (for|through|thru)|validity|(licen(c|s)e|permit|membership) year`,
  endOfIssueYear: `(expires?|valid until) (on)? (december 31|31 (st)? december)(st)? of (the year of issu(e|ance)|(this|the current|each) year)`,
  rangeLink: `to|until|till|through|thru|up to|(and)? (ending|expiring|concluding|terminating|continuing|ends?)`,
  // A low line stands for the first date.
  between: `between:? _ and $`,

  // Just before a label, these show that it dates something else, unless the title has them too.
  otherSubject: `previous|prior|preceding|former|old|last (certificate|cycle|renewal)|replaces|supersedes|renew(al)? of
    audit|surveillance|visa|(owner|national|emirates) id|signature|passport|commission expires|driv(er s|ing) licen(c|s)e
    offer|quote|coupon|voucher|points|promotion|discount|option|link|(credit|debit) card|not valid until
    (tax|vat|return|billing|reporting|accounting|trial|probation(ary)?|notice|grace|free) period
    (financial|fiscal|tax) year|quarter`,
  // On a label's row or the one over it: a form's own approval, a person's card, or a table of goods.
  otherEntry: `omb|form approved|driver s licen(c|s)e|batch|lot (n o|number)|instal?lments?`,
  // The heading over the instruments that a laboratory measured with, which have due dates of their own.
  referenceEquipment: `(standard|equipment|instrument)s? used|(reference|master) (equipment|instrument|standard)s?`,
  // Words before a label that leave it the document's own.
  ownSubject: `new|next|your|our|its?|annual|main|overall|plan|service|term|period|cycle|document|card|letter
    remains?|and|above|fees?|recommended`,
  ownSentence: `(this|the|your) * ({grant}|document|letter|term)|^it|^(is)? valid|^expires`,
  // In a letter on a renewal, the paper that it replaces.
  outgoing: `currently|(current|expiring|existing) (policy|cover)|original(ly)?`,
  // A bill's own dates are for paying it. It has an expiry only if it is for one of these.
  renewableGoods: `licen(c|s)e|permit|insurance|business tax|membership|subscription|renewal|domain|warranty`,
};
