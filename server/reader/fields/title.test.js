import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../dev/sampleDocuments/fieldsOf.js';

test('the title is the heading that names a document, not the largest', async () => {
  const {title} = await fieldsOf('# Juniper Bakery\n\n## Food Hygiene Permit');
  assert.equal(title.value, 'Food Hygiene Permit');
});

test('a title of two lines is joined', async () => {
  const {title} = await fieldsOf('# Certificate of\n# Good Standing');
  assert.equal(title.value, 'Certificate of Good Standing');
});

test("a title is given without the document's number", async () => {
  const {title} = await fieldsOf('# Building Permit No. 2025-114');
  assert.equal(title.value, 'Building Permit');
});

test("a letter's title is its subject", async () => {
  const {title} = await fieldsOf(
    'Dear Ms Okafor,\nSubject: Renewal of your market stall',
  );
  assert.equal(title.value, 'Renewal of your market stall');
});

test('a title that ends in "to" goes on in the next line', async () => {
  const {title} = await fieldsOf('LICENCE TO\nSELL FIREWORKS');
  assert.equal(title.value, 'LICENCE TO SELL FIREWORKS');
});

test('a title in two parts on one row is joined', async () => {
  const {title} = await fieldsOf('# Certificate of | Conformity');
  assert.equal(title.value, 'Certificate of Conformity');
});

test('a certificate headed only by its standard takes that as its title', async () => {
  const {title} = await fieldsOf('# Moss Design Ltd\n\n## ISO 14001:2015');
  assert.equal(title.value, 'ISO 14001:2015');
});

test("the standing that a certificate grants outranks its holder's larger name", async () => {
  const {title} = await fieldsOf(
    '## ACCREDITED INSTALLER\n\n# Juniper Heating',
  );
  assert.equal(title.value, 'ACCREDITED INSTALLER');
});

test("a form's large entry doesn't outrank the title", async () => {
  const {title} = await fieldsOf(
    '## Declarations Page\n\n# Policy Number: 4417-20\nFire\nTheft\nFlood\nGlass',
  );
  assert.equal(title.value, 'Declarations Page');
});

test('a list that mentions a contract is no title', async () => {
  const {title} = await fieldsOf(
    'DESIGN, PACKING, SUPPLY, STORAGE AND CONTRACT',
  );
  assert.equal(title, null);
});

test('a subject ends where the next entry begins', async () => {
  const {title} = await fieldsOf(
    'Subject: Recognition as a repairer of lifts and hoists\nRef: Your letter',
  );
  assert.equal(title.value, 'Recognition as a repairer of lifts and hoists');
});

test('a title in capitals at the head of the page has high confidence', async () => {
  const {title} = await fieldsOf(
    'SUPPLY AGREEMENT\nThe parties agree as follows.',
  );
  assert.ok(title.confidence >= 0.85);
});

test("a title may hold a word that organisations' names have", async () => {
  const {title} = await fieldsOf('AGENCY AGREEMENT\n\n\n\nPOLICY CANCELLATION');
  assert.equal(title.value, 'AGENCY AGREEMENT');
});

test('a contract with no heading takes its title from its first words', async () => {
  const {title} = await fieldsOf(
    'This Master Services Agreement is made by and between the parties below.',
  );
  assert.equal(title.value, 'Master Services Agreement');
});

test('a title stays in doubt beside a line that is set like it', async () => {
  const {title} = await fieldsOf('MARINE AND RIVER\nTRANSPORT AGREEMENT');
  assert.ok(title.confidence < 0.85);
});

test("a title may hold a word that forms' labels end in", async () => {
  const {title} = await fieldsOf('# Class B Liquor License');
  assert.equal(title.value, 'Class B Liquor License');
});

test("a letter's subject ends with the paper that it names", async () => {
  const {title} = await fieldsOf(
    'Subject: Fire Safety Certificate for the building at Mill Lane',
  );
  assert.equal(title.value, 'Fire Safety Certificate');
});
