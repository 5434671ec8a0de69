import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

for (const printed of [
  'CR-2024/001755',
  'EMS 551208',
  '44 100 1932',
  'REG-00383',
  'Q.09.0070',
]) {
  test(`the number ${printed} is kept whole`, async () => {
    const {number} = await fieldsOf(`Licence No. ${printed} Date: 14/05/2025`);
    assert.equal(number.value, printed);
  });
}

test("tax ids, phone numbers and standards are not the document's number", async () => {
  const {number} = await fieldsOf(
    '# Certificate\nISO 9001:2015\nVAT No: 244155576\nPhone No: 0161 496 0000',
  );
  assert.equal(number, null);
});

test("a tax registration's own number is its tax id", async () => {
  const {number} = await fieldsOf(
    '# VAT Registration Certificate\nVAT number: 244155576',
  );
  assert.equal(number.value, '244155576');
});

test("an invoice's number outranks that of the contract that it cites", async () => {
  const {number} = await fieldsOf(
    '# Invoice\nContract No: C-771\nInvoice No: 20417',
  );
  assert.equal(number.value, '20417');
});

test('a number is read from the end of the title', async () => {
  const {number} = await fieldsOf('# PERMISO SANITARIO No. 24-PS-0331');
  assert.equal(number.value, '24-PS-0331');
});

test('a letter after a spaced dash is part of the number', async () => {
  const {number} = await fieldsOf('Registro No: 551208 - B');
  assert.equal(number.value, '551208-B');
});

test("a previous policy's number is not the document's", async () => {
  const {number} = await fieldsOf('# Policy\nPrevious Policy Number: 551208');
  assert.equal(number, null);
});

test("an application's number stands in, with low confidence, where there is no other", async () => {
  const {number} = await fieldsOf('# Approval\nApplication No: PL/126/24');
  assert.equal(number.value, 'PL/126/24');
  assert.ok(number.confidence < 0.6);
});

test('a code that stands alone on a licence is its number, with low confidence', async () => {
  const {number} = await fieldsOf(
    '# Street Trading Licence\n\nMoss Design Ltd\nST-04817',
  );
  assert.equal(number.value, 'ST-04817');
  assert.ok(number.confidence < 0.6);
});

test("a form's code in the footer is not its number", async () => {
  const {number} = await fieldsOf(
    `# Street Trading Licence${'\n'.repeat(40)}ST-04817`,
  );
  assert.equal(number, null);
});

test('a label is matched at its full length', async () => {
  const {number} = await fieldsOf('# Permit\nPermit Reference Number: 551208');
  assert.equal(number.value, '551208');
  assert.ok(number.confidence >= 0.85);
});

const NUMBERED_551208 = {
  'from a policy with a receipt behind it':
    'Número de póliza | 551208\n---\n# Primer Recibo\nRef: 4471',
  'rather than a short one with the same label':
    '# Certificate\nRef: 104\nRef: 551208',
  "under the title's initials":
    '# Business Licence\nB.L. No: 551208\nReceipt No: 840685',
  'under a label that no table knows': '# Certificate\nScheme Number: 551208',
  'under a Spanish label that no table knows':
    '# Constancia\nNúmero de proveedor: 551208',
  'apart from that of the licence that it renews':
    '# Licence\nRenewal of Licence No: 440917\nNo: 551208',
};

for (const [how, sketch] of Object.entries(NUMBERED_551208)) {
  test(`the number is read ${how}`, async () => {
    const {number} = await fieldsOf(sketch);
    assert.equal(number.value, '551208');
  });
}

test("a house's number is not the document's", async () => {
  const {number} = await fieldsOf('# Certificate\n\nNo. 204 & 207, Mill Road');
  assert.equal(number, null);
});

test('a number on a later page is never sure, as it may be cited', async () => {
  const {number} = await fieldsOf('# Certificate\n---\nCertificate No: 551208');
  assert.ok(number.confidence < 0.85);
});
