import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../../dev/sampleDocuments/fieldsOf.js';
import {layOutPage} from '../../text/layout/page.js';
import {findFields} from '../findFields.js';

const ISSUED_BY_NORVALE = {
  'from its label': 'Insured: | Moss Design Ltd\nInsurer: | Norvale Ltd',
  'apart from the holder':
    '# Certificate\nThis is to certify that\nMoss Design Ltd\n\nNorvale Ltd',
  'from its part as assessor':
    '# Certificate\nMoss Design Ltd\n\nAssessed by Norvale Ltd',
  'as the first of several insurers':
    'Moss Design Ltd\n\nInsurer A: Norvale Ltd',
  'apart from an address': '# Policy\nNorvale Ltd\n1100 ELM ST DEPT 40',
  'apart from an agency that is a shop':
    '# Permit\nSunny Travel Agency\n\nNorvale Ltd',
  'apart from its accreditor':
    '# Certificate\nAccredited by National Standards Council\nNorvale Ltd',
  "apart from an invoice's customer":
    '# Invoice\nBill to:\nMoss Design Ltd\n\nNorvale Ltd',
  'from the verb on the line under it':
    '# Certificate\nMoss Design Ltd\n\nNorvale Ltd\nhereby certifies the above',
  'by its web address':
    '# Certificate\nMoss Design Ltd\n\nNorvale Ltd\ninfo@norvale.example',
  'apart from a holder that only its large type marks': `# Certificate${'\n'.repeat(8)}## Moss Design Ltd\n\n4 Mill Road\n\nNorvale Ltd`,
  'from its part in a contract':
    '# Lease\nThis lease is between Moss Design Ltd (the "Tenant") and Norvale Ltd (the "Landlord").',
};

for (const [how, sketch] of Object.entries(ISSUED_BY_NORVALE)) {
  test(`the issuer is told ${how}`, async () => {
    const {issuer} = await fieldsOf(sketch);
    assert.equal(issuer.value, 'Norvale Ltd');
  });
}

test('a department is preferred to the government above it', async () => {
  const {issuer} = await fieldsOf(
    '## State of Jefferson\n## Department of Health\n# Permit',
  );
  assert.equal(issuer.value, 'Department of Health');
});

test('a document that names only its holder has no issuer', async () => {
  const {issuer} = await fieldsOf('# Permit\nIssued to: Moss Design Ltd');
  assert.equal(issuer, null);
});

test('a name at the foot is the issuer when the text has it in full', async () => {
  const {issuer} = await fieldsOf(
    `# Certificate\n${'and so on\n'.repeat(14)}is a Norvale Motors Europe dealer\nMoss Motors\nNorvale Motors`,
  );
  assert.equal(issuer.value, 'Norvale Motors');
});

test('an issuer whose web address is on the page has high confidence', async () => {
  const {issuer} = await fieldsOf(
    '## Norvale Ltd\nwww.norvale.example\n# Permit',
  );
  assert.ok(issuer.confidence >= 0.85);
});

test('an issuer that only its place points to stays in doubt', async () => {
  const {issuer} = await fieldsOf('## Norvale Ltd\n\n# Permit');
  assert.ok(issuer.confidence < 0.85);
});

test('an issuer that was misread by its label is taken from where it is clear', () => {
  const recognised = (text, top, certainty) => ({
    text,
    certainty,
    box: {left: 50, top, right: 300, bottom: top + 10},
  });
  const words = [
    recognised('Norvale Assurance LLP', 600, 0.99),
    recognised('Issued by Norvale Assurance LP', 700, 0.5),
  ];
  const page = layOutPage({page: 1, width: 600, height: 800, words});
  const {fields} = findFields([page], {monthFirst: false});
  assert.equal(fields.issuer.value, 'Norvale Assurance LLP');
});

test("the user's own company is not the issuer, whatever its legal form", async () => {
  const {issuer} = await fieldsOf(
    '# Supply Agreement\nThis agreement is between Moss Design Limited and Norvale Ltd.',
    {companyNames: ['Moss Design Ltd.']},
  );
  assert.equal(issuer.value, 'Norvale Ltd.');
});

test('a name with a list in it is kept whole', async () => {
  const name = 'Ministry of Trade, Industry and Tourism';
  const {issuer} = await fieldsOf(`${name}\n# Permit`);
  assert.equal(issuer.value, name);
});
