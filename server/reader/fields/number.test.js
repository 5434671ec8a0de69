import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../dev/sampleDocuments/fieldsOf.js';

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
