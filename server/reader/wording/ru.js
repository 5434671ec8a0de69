// Russian, which is read only from a PDF's own text.
export default {
  expiryLabel: `действител(ен|ьна|ьно) (до|по)|срок действия до`,
  issueLabel: `дата выдачи`,
  dateLabel: `от|дата`,
  firstIssueLabel: `дата первичной сертификации`,
  rangeLink: `по|до`,
  holding: `срок действия`,
  contractNoun: `договор`,
  licenceNoun: `лицензия`,
  certificateNoun: `сертификат|свидетельство`,
  totalLabel: `итого`,
  legalForm: `ооо|тоо`,
};
