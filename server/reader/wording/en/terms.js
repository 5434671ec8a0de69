// How a document says how long it holds, how it renews, and how it is ended.
export default {
  years: `years?|yrs?|anniversary`,
  monthsUnit: `months?`,
  weeks: `weeks?`,
  days: `days?`,
  unitQualifier: `calendar|consecutive|full|contract|lease|additional|successive|academic`,
  and: `and`,
  // These come before the figure in brackets, which is what is read.
  largeNumber: `hundred and|hundred|forty|fifty|seventy|eighty`,

  // common.js builds `validity` and `clearValidity` from these three. "Period"
  // alone could be that of a test, and "licence" that of any duty.
  holding: `valid|validity|in (full)? (force|effect)|effective|operative|good for|with effect|w e f|expires?
    (granted|issued|approved|renewed|awarded|appointed) * for|lets`,
  period: `term|tenure|duration|period`,
  grant: `agreement|contract|mou|memorandum|lease|tenancy|licen(c|s)ed?|permit|policy|certificate|certification
    cover|coverage|insurance|member(ship)?|registration|subscription|authori(s|z)(ed|ation)|warranty
    accredit(ed|ation)|approval|consent|recognition|affiliation|appoint(ed|ment)`,
  clearValidity: `{period} of * {grant}|^(initial|minimum)? (term|duration) (:|$)|for a term from`,
  // Periods that end without anything expiring.
  otherPeriod: `(tax|vat|return|billing|bill|invoice|statement|reporting|accounting|usage|pay|trial|probation|free) periods?
    (test(ing)?|sampling|inspection|assessment) periods?|period of (assessment|inspection|test)
    audit(ed)?|previous|prior (policy|term|period)|attended|worked|employed`,
  // So do these, unless the wording on validity is clear.
  accountingPeriod: `(financial|fiscal|tax) year|per (month|annum|year)|(monthly|annual|base) rent`,

  // What leads into a term, and what may stand between: "valid for" "at least" three years.
  termLead: `(valid|effective|in force|in effect|and effect|continues?|granted|issued|runs?|lasts?|good|operative) * for
    is for|lets * to the * for
    valid (up to|till)?|(term|period|validity|duration|length) (of)?
    (term|tenure|validity|duration) (of)? * (is|shall be|will be) (for)?
    (expires?|terminates?|ends?|ending|terminating|until) (after|upon|on|in)? (the (earlier|later) of)?`,
  termHedge: `the|only|next|up to|at least|a maximum of|not (more than|exceeding)`,
  // What follows one with no lead: a five-year "term".
  termTail: `^ (initial)? (term|lease|licen(c|s)e|permit|membership)`,
  // What leads into the time until the next inspection.
  intervalLead: `((re)? {check}|cal) (interval|frequency|cycle)|re test period
    (next|re) * {check} * (in|within|after)|(inspected|tested|calibrated) * after an interval of`,
  // What is left of the wording of a term, however it is put or misread.
  termStem: `(valid|\\wxpir|grant|accredit|approv|authori|appoint|recogni|affiliat|regist|member)\\w*
    in force|renewed|(certificate|licen(c|s)e) period|for (a|the) period`,
  // In a duration's sentence, these show a duty, a penalty or a span of the past.
  noTerm: `(every|each|within|within the|last|past|first|once in|than|over|after) $
    keep|kept|maintain(ed)?|retain(ed)?|imprisonment|experience|existence|shelf|warranty|guarantee|may|deemed`,
  // Before a duration in its sentence, these show that it isn't the first term.
  otherTerm: `renew(s|able)?|(be|automatically) renewed|renewal (term|period)s?|extend(s|ed)?|extension|successive|additional|further|subsequent
    in (the)? (event|case) (of|that)|deemed
    surviv(e|es)|notice|cure|grace|confidential(ity)?|retain|records|warrant(s|ies)?|compete|within|notif(y|ied)`,
  // A clause that leaves its sentence's meaning alone: "unless ended by notice,".
  proviso: `(unless|except|subject to)\\b[^,]{0,120}(,|$)`,
  condition: `subject to\\b.*`,
  clauseEnd: `and|with`,

  // What a term is counted from, and whether that is the document's own beginning.
  countedFrom: `^ (from|after|following)`,
  fromIssue: `issued?|issuance`,
  ownOrigin: `{fromIssue}|{grant}|effective|commencement|start|beginning|inception|hereof|above|below|its date|this|today|date$
    sign(ing|ed|ature)|execution|grant(ing)?|letter|award|renewal|mentioned|shown|stated|{check}|\\d`,
  otherOrigin: `(after|following|from|of) * (termination|expiration|expiry|incorporation|delivery|receipt|completion|notice)
    date of * launch|notice|prior|before`,
  // "Thereafter" counts from the start only in a sentence that has named the start.
  thereafter: `thereafter`,
  starting: `commenc(e|es|ing)|begin(s|ning)?|effective`,

  // A contract dates many things. Its own end is in a sentence with one of these.
  contractsOwnTerm: `term|tenure|duration|validity|(contract|lease|rental|service) (period|length)|(expiry|expiration|termination|end) date
    (this|the) * (agreement|contract|mou|understanding|lease|tenancy|licen(c|s)e) (shall|will|is (valid|effective|in|for|made)|runs|expires|ends|terminates|continues|remains|commences|begins|starts|becomes|takes)
    this * (shall|will) expire|hereby extended|lets`,
  // These name it outright.
  namedTerm: `(term|duration) of (this|the) * (agreement|contract|lease)|(initial|original) term|"term
    this (agreement|contract) (shall|will)`,
  // These mention it only to introduce some other matter.
  duringTerm: `(during|throughout|within|after) the * term|(in|under) this (agreement|contract|lease)`,
  termHeading: `(the)? ((initial|lease)? term|term (and|of) *|contract period|duration|commencement|expiry|expiration|validity)`,

  // A term that a party is free to take up, and one that comes by itself.
  renewalOption: `(may|can) * (renew|extend)(ed)?|automatically extended|elects?|option (to|period|term)|renewal term`,
  autoRenewal: `auto(matic(ally)?)? * (renew|extend|extension|continu)\\w*|(renew|extend|continu)\\w* * automatically
    (shall|will) (thereafter|then)? (be)? (renew|extend)(ed)?|renews|(successive|consecutive) renewal|(continue|thereafter)\\b.*\\b(successive|{yearly}|{monthly})`,
  automatic: `automatic(ally)?|auto renew\\w*`,
  noRenewal: `(not|no|never) (be)? (auto\\w*|renew\\w*)|mutual(ly)?|(may|option to) (be)? (renew|extend)\\w*`,
  // What follows these is no longer the length of a renewal.
  renewalLimit: `unless|provided|up to|not to exceed`,
  yearly: `year to year|(another|an additional|a further|each|every) year|annual(ly)?|yearly`,
  monthly: `month to month`,
  sameTerm: `(like|same|equal|identical) (term|period|length|duration)s?`,
  notice: `notice|notif(y|ies|ied|ication)|informs?|in writing`,
  noticeLead: `notice (period)? (of|is|:)? {termHedge}? $`,
  beforeEnd: `(prior to|before|in advance of|preceding) * (end|expir\\w+|renewal|anniversary|termination date|term)`,
  renewing: `(non)? renew\\w*|extend\\w*`,
  terminating: `terminat\\w+|cancel\\w*|vacat\\w+|end (this|the)|notice period`,
  // Notice of these is no notice to end the contract in the ordinary way.
  otherNotice: `breach\\w*|default\\w*|cure[ds]?|remed\\w+|fail\\w*|bankrupt\\w*|insolven\\w+|majeure|change of control
    increase\\w*|prices?|audit\\w*|inspect\\w*|entry|enter|non payment|insurance|in the event|within $`,
};
