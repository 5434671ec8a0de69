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
