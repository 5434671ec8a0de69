import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf, valuesOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

test('a date whose order is open has low confidence and both readings', async () => {
  const {expiryDate} = await fieldsOf('Expires 03/04/2026');
  assert.deepEqual(valuesOf(expiryDate), ['2026-04-03', '2026-03-04']);
  assert.ok(expiryDate.confidence < 0.6);
});

test("the reading usual in the workspace's region comes first", async () => {
  const {expiryDate} = await fieldsOf('Expires 03/04/2026', {monthFirst: true});
  assert.deepEqual(valuesOf(expiryDate), ['2026-03-04', '2026-04-03']);
});

test("a United States address doesn't outrank the workspace's region", async () => {
  const {expiryDate} = await fieldsOf(
    '12 Elm St, Dover, NH 03820\nExpires 03/04/2026',
  );
  assert.deepEqual(valuesOf(expiryDate), ['2026-04-03', '2026-03-04']);
});

const EVIDENCE = {
  'another date that reads only one way': 'Issued 25/04/2025',
  'a term of whole years': 'Issued 04/04/2025',
  'a term of half a year': 'Issued 03/10/2025',
  'a printed format': 'All dates are DD/MM/YYYY',
  'an issue date that the other reading would precede': 'Issued 20 March 2026',
};

for (const [evidence, line] of Object.entries(EVIDENCE)) {
  test(`the order is settled by ${evidence}`, async () => {
    const {expiryDate} = await fieldsOf(`${line} | Expires 03/04/2026`, {
      monthFirst: true,
    });
    assert.deepEqual(valuesOf(expiryDate), ['2026-04-03']);
    assert.ok(expiryDate.confidence >= 0.85);
  });
}

test('full stops settle the order where the region puts the day first', async () => {
  const {expiryDate} = await fieldsOf('Expires 03.04.2026');
  assert.deepEqual(valuesOf(expiryDate), ['2026-04-03']);
});
