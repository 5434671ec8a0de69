// The labels of sums. fields/money/sums.js says what each means.
export default {
  grandTotalLabel: `(grand|invoice|final|rounded|nett?|payable) total
    total (amount|amt|sales)? (due|payable|to pay|rounded|after (rounding|adj))
    total (amount|amt|sales)? (incl|inc|including|inclusive|with) (of)? (vat|gst|tax)
    total for this invoice|amount (payable|to be paid)
    (total|final) (annual|(six|6|twelve|12) month|policy|advance|estimated)? (policy)? (premium|fees?) (for this policy|due)?`,
  totalLabel: `total (amount|amt|sales|price|charges|cost|paid|for \\d+ items)?
    (amount|balance) due|nett? (amount|amt) (due|payable)`,
  feeLabel: `(licen(c|s)e|permit|registration|renewal|annual|membership|subscription|certificate) fees?
    (fees?|premium) (paid|due|payable|amount)|(annual|gross|policy) premium
    (annual|yearly) (rent|charge|cost|price)|contract (value|price|sum|amount)`,
  chargeLabel: `fees?|premium|dues|rent|(paid|received|acknowledges) (the|a) sum of`,
  amountLabel: `amount|cost|due|tax paid`,
  netLabel: `sub total|net (amount|premium)|total net (premium)?|taxable (amount|value)?
    total (amount|amt|sales)? (excl|ex|excluding|exclusive|before) (of)? (vat|gst|tax)?`,
  taxLabel: `(total)? (tax|vat|gst|sst) (total|amount|amt)?|included in total`,
  paidLabel: `cash|tendered|(amount)? paid|payment|visa|master (card)?|(credit|debit) card`,
  changeLabel: `change (due)?`,
  roundingLabel: `rounding|round (amt|off|adj)`,
  otherSumLabel: `(total)? (discount|savings?|qty|quantity|items?|hours|points|score|weight)
    (total)? (limit|sum insured|insured value|deductible|excess|deposit|capital)`,
  // Near a label, these show that its sum isn't what the document costs.
  notTheCost: `late|penalty|cancellation|termination|returned|minimum|maximum|exceed|up to|previous|additional|terrorism
    limits?|insured|liability|indemnity|aggregate|capital|turnover|assets|area|(carried|brought) forward
    excl|excluding|exclusive|before|(included|reflected) in`,
  // In "Total (incl. VAT)" the tax only qualifies the total.
  taxIncluded: `total|premium|fees?|inc|incl|including|inclusive`,
  // A sum written with one of these is a limit or a threshold.
  multiple: `m|bn?|k|million|billion|lakhs?|cr`,
};
