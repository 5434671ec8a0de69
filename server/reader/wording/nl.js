// Dutch: only the commonest labels.
export default {
  months: `januari|februari|maart|april|mei|juni|juli|augustus|september|oktober|november|december`,
  expiryLabel: `geldig tot`,
  issueLabel: `factuur datum`,
  startLabel: `geldig vanaf`,
  dueLabel: `vervaldatum`,
  rangeLink: `tot`,
  holding: `geldig`,
  billNoun: `factuur`,
  certificateNoun: `certificaat`,
  notATitle: `totaal`,
  taxIdNoun: `btw`,
  grandTotalLabel: `factuur totaal|totaal te betalen`,
  totalLabel: `totaal|te betalen`,
  netLabel: `subtotaal`,
  taxLabel: `btw`,
  legalForm: `b v|n v`,
};
