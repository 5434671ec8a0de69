import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf, valuesOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

const ENDING_ON_30_JUNE_2026 = {
  'right of its label': 'Valid until | 30 June 2026',
  'left of its label': '30 June 2026 | Expiry date',
  'below its label': 'Issue date | Expiry date\n1 July 2025 | 30 June 2026',
  'above its label': '1 July 2025 | 30 June 2026\nDate of issue | Valid upto',
  'below a heading of two lines':
    'Issue | Expiration\nDate | Date\n1 July 2025 | 30 June 2026',
  'from the middle of a tall cell':
    'Cover | Start date | Expiry date\n\n\n\nFire | 1 July 2025 | 30 June 2026',
  "from a term that ignores an annex's start date":
    '# Supply Agreement\nThis Agreement is made on June 30, 2024.\nThe term of this Agreement is two years.\n---\nA price list effective April 20, 2010 is attached.',
  'at the end of a range': 'Policy period: 07/01/2025 to 06/30/2026',
  'at the end of a range with times':
    'Period of insurance: from 00:01 on 1 July 2025 to midnight on 30 June 2026',
  'at the end of a range that gives its year once':
    'La vigencia será del 15 de enero al 30 de junio de 2026.',
  "in a contract's clause":
    '# Lease\nUnless ended sooner under clause 9, this Lease shall continue until June 30, 2026.',
  'from a sentence that follows one about an audit':
    'An audit has shown that the terms are met. It is valid from 2023-07-01 until 2026-06-30.',
  'under a Spanish label': 'Fecha de caducidad\n30/06/2026',
  'from a term of years':
    'Date of issue: 30 June 2023\nThis certificate is valid for three years from the date of issue.',
  'from a term of months':
    'The term of this Agreement is twenty-four (24) months commencing on June 30, 2024.',
  'from a Spanish term':
    'Fecha de expedición: 30/06/2025\nEl presente permiso tiene una vigencia de un año.',
  'from a printed date rather than a term':
    'Issued: 11 July 2023\nValid for three years\nExpiry date: 30 June 2026',
  "among an audited certificate's other dates": `
    Original certification date: | 1 July 2017
    Expiry date of previous cycle: | 30 June 2023
    Audit date: | 12 May 2023
    Surveillance due: | 30 May 2024
    Certificate expiry: | 30 June 2026`,
  'under only the first word of its label':
    'Certificate of registration expiry\n30/06/26',
  'over its caption in a stack of captioned dates':
    '1 July 2025\nDate of issue\n30 June 2026\nDate of expiry',
  'from a row of its own between its label and the translation':
    'Expiry date | | Vervaldag\n| 30 June 2026 |',
  'as the second of two dates with one label':
    'Date of issue / expiry | 01/07/2025 / 30/06/2026',
  'at the end of a range with time zones':
    'Policy period: 07/01/2025 at 12:01 a.m. ET to 06/30/2026 at 11:59 p.m. ET',
  'at the end of a range that breaks after its link':
    'Policy period\nJuly 1, 2025 to\nJune 30, 2026',
  'from "between … and"': 'Valid between 1 July 2025 and 30 June 2026',
  'from a bare range of a year': '# Membership\nJuly 1, 2025 - June 30, 2026',
  'from an unlabelled anniversary of the issue':
    '# Certificate\nIssued: 1 July 2023\n\n\n\n\n| 30 June 2026',
  'from a term of years and months':
    'Issued: 30 December 2023\nValid for two years and six months',
  'from a long term in words': 'Issued: 30 June 2021\nValid for sixty months',
  "as a certificate's last date, beside what is left of its label":
    'Issued: 12 March 2024\nValidty of the said approvl lasts | 30 June 2026',
  'from a term in words that no table has':
    'Issued: 30 June 2023\nMoss Design is appointed our dealer for three years.',
  'from the day of the next inspection':
    '# Gas Safety Record\nNext safety check due by: 30 June 2026',
  'from a Spanish next inspection':
    '# Informe de Inspección\nPróxima inspección: 30/06/2026',
  'from the interval between calibrations':
    '# Calibration Certificate\nDate of calibration | 30 June 2025\nCalibration interval | 12 months',
  'from a term beside its label':
    '# Policy\nEffective date | 30 June 2025\nTerm | 12 Month',
  "from a term that follows its start's line":
    '# Fire Safety Certificate\nIssued on 14 July 2025\nThe premises are fit for occupancy with effect from 30/06/2025\nfor a period of one year.',
  'of an accreditation': 'This accreditation is valid until 30 June 2026',
  'past a condition about audits':
    'This certificate remains valid subject to surveillance audits until 30 June 2026',
  'from a sentence that starts with its label':
    'This certificate is dependent upon ongoing surveillance. Expires 30 June 2026',
  'some words after the verb that announces it':
    '# Supply Agreement\nThis Agreement shall terminate on the earlier of (a) June 30, 2026 or (b) delivery.',
  "from a contract's definitions":
    '# Supply Agreement\n"Expiration Date" means June 30, 2026.',
  'from a term that runs on "thereafter" from its start':
    '# Supply Agreement\nDate: 30 June 2025\nThis Agreement shall commence today and continue for a period of one (1) year thereafter.',
  'from a term with a word before its count':
    'Issued: 30 June 2025\nThis permit is valid for only one year.',
  "from a contract's term rather than a far later paper's end":
    '# Supply Agreement\nDate: 30 June 2025\nThe term of this Agreement is one year.\n---\nSigned\n---\nExpiry date: 31 May 2027',
};

for (const [place, sketch] of Object.entries(ENDING_ON_30_JUNE_2026)) {
  test(`the expiry is read ${place}`, async () => {
    const {expiryDate} = await fieldsOf(sketch);
    assert.equal(expiryDate.value, '2026-06-30');
  });
}

const NEVER_EXPIRING = {
  'a date with no label': '# Certificate\n30 June 2026',
  'a date beside an expiry of "none"':
    'Visited | 30 June 2026 | Expiry date | None',
  "a tax period's end":
    '# VAT Registration\nFirst tax period: 01/04/2026 - 30/06/2026',
  "an invoice's due date": '# Invoice\nDue date: 30 June 2026',
  "a Spanish invoice's vencimiento":
    '# Factura\nFecha de vencimiento: 30/06/2026',
  "a receipt's coupon": '# Receipt\nSave $5 next time! Expires 06/30/2026',
  "a notary's commission": '# Certificate\nMy commission expires June 30, 2026',
  "another matter's end in a contract":
    '# Supply Agreement\nThe patent that is named in Annex A expires on June 30, 2026.',
  "a period within a contract's term":
    '# Supply Agreement\nDate: 30 June 2025\nDuring the Term, each product shall be stocked for a period of ninety (90) days.',
  "a period in a contract's schedule":
    '# Supply Agreement\n---\nSigned\n---\nRebate period\n01/01/2026 - 30/06/2026',
  'a date far under an empty entry': 'Expiry date\n\n\n\n30 June 2026',
  "a contract's renewal term":
    '# Supply Agreement\nDate: 30 June 2025\nThis Agreement shall renew for a further term of one (1) year.',
  'a duty that recurs':
    '# Licence\nIssued: 30 June 2025\nThe registration is reviewed every three years.',
  'the last day of a short course': '# Certificate\n14 May 2025 - 16 May 2025',
  "a test period's end": '# Certificate\nTest period: 01/06/2025 - 15/06/2025',
  'the end of a period that was over before the issue':
    '# Certificate\nIssued: 30 June 2025\nThis certificate reflects what was filed through June 27, 2025.',
  'a duration that says nothing of validity':
    '# Permit\nIssued: 30 June 2025\nA false statement is punished with a term of six months.',
  'a term that runs from some other event':
    '# Licence\nIssued: 30 June 2025\nIt stays valid for three months from the day on which the firm is sold.',
  "the end of a form's own approval":
    'OMB No. 0910-0502 Expiration Date: 06/30/2026\n# Registration',
  "the end of an owner's visa": '# Licence\nVisa expiry date: 30 June 2026',
  'a start in a table whose ends are "N.A."':
    'Effective from | Effective till\n21/12/2022 | N.A.\n14/05/2018 | N.A.\n02/05/2017 | N.A.',
};

for (const [date, sketch] of Object.entries(NEVER_EXPIRING)) {
  test(`${date} is not taken for an expiry`, async () => {
    const {expiryDate} = await fieldsOf(sketch);
    assert.equal(expiryDate, null);
  });
}

test("a form's other policies are offered as alternatives", async () => {
  const {expiryDate} = await fieldsOf(`
    Cover | Policy eff | Policy exp
    General | 01/17/2025 | 01/17/2026
    Automobile | 04/20/2025 | 04/20/2026`);
  assert.deepEqual(valuesOf(expiryDate), ['2026-01-17', '2026-04-20']);
  assert.ok(expiryDate.confidence < 0.85);
});

test('a licence for a calendar year ends on 31 December, with low confidence', async () => {
  const {expiryDate} = await fieldsOf('# Licence\nValid for the year 2026');
  assert.equal(expiryDate.value, '2026-12-31');
  assert.ok(expiryDate.confidence < 0.6);
});

test("a receipt that is itself a year's licence has an expiry", async () => {
  const {expiryDate} = await fieldsOf(
    '# Business Tax Receipt\nValid July 1, 2025 through June 30, 2026',
  );
  assert.equal(expiryDate.value, '2026-06-30');
});

test('a permit for the year of its issue ends with that year', async () => {
  const {expiryDate} = await fieldsOf(
    'Issued: 14 January 2026\nThis permit expires on December 31 of the year of issue.',
  );
  assert.equal(expiryDate.value, '2026-12-31');
});

test('an expiry before the issue date has low confidence', async () => {
  const {expiryDate} = await fieldsOf(
    'Issue date: 1 July 2025\nExpiry date: 30 June 2020',
  );
  assert.ok(expiryDate.confidence < 0.6);
});

const ISSUED_ON_14_MAY_2025 = {
  'the current issue rather than the first':
    'Original issue date: 2 May 2016\nIssue date: 14 May 2025',
  "a letter's dateline": 'En Sevilla, a 14 de mayo de 2025',
  'the sentence that signs a deed':
    'Given under my hand at Cardiff this 14th day of May, 2025',
  'a sentence that says "on this date"':
    'Moss Design Ltd is on this date 14 May 2025 incorporated under the Act.',
  'a label in the plural': 'Issues Date | 14/05/2025',
  'a day whose raised ending was partly lost': 'Issued: 14h, May, 2025',
  "a form's blanks": '# Permit\nDated | 14th | day of May | 20 25',
  'a date by the signature': `# Certificate${'\n'.repeat(30)}14 May 2025\nDirector`,
  "the document's own label rather than a cited paper's":
    'This is granted under circular 33/2016, dated 22.07.2016 as amended.\n\nDated: 14.05.2025',
  'the current cycle rather than the first':
    'Original cycle start date: 14 May 2019\nCycle start date: 14 May 2025',
  "a dateline rather than the form's revision":
    '14 May 2025\n# Certificate\nRev. Date: 1 January 2024',
  'a range over New Year that gives only its last year':
    'Valid from 14 May to 30 April 2026',
  "a till's time stamp": '# Receipt\nReturn by 13/06/2025\n14/05/2025 12:41',
};

for (const [source, sketch] of Object.entries(ISSUED_ON_14_MAY_2025)) {
  test(`the issue date comes from ${source}`, async () => {
    const {issueDate} = await fieldsOf(sketch);
    assert.equal(issueDate.value, '2025-05-14');
  });
}

test('a start date has high confidence when the expiry is whole years later', async () => {
  const {issueDate} = await fieldsOf(
    'Start date: 14 May 2025\nExpiry date: 13 May 2027',
  );
  assert.ok(issueDate.confidence >= 0.85);
});

test('a start date stays in doubt when the expiry is at any other distance', async () => {
  const {issueDate} = await fieldsOf(
    'Start date: 14 May 2025\nExpiry date: 30 June 2027',
  );
  assert.ok(issueDate.confidence < 0.85);
});

test("a bill's plain date has high confidence", async () => {
  const {issueDate} = await fieldsOf('# Receipt\nDate: 14 May 2025');
  assert.ok(issueDate.confidence >= 0.85);
});
