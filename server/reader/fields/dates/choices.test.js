import assert from 'node:assert/strict';
import {test} from 'node:test';
import {datesOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

const valuesOf = async sketch =>
  (await datesOf(sketch)).map(({value}) => value);

test('every date is offered once, the likeliest expiry first', async () => {
  assert.deepEqual(
    await valuesOf(
      'Issued: 14 May 2025\nAudit date: 20 June 2025\nExpires 13 May 2026\nValid until 13/05/2026',
    ),
    ['2026-05-13', '2025-06-20', '2025-05-14'],
  );
});

test('a date is offered with its label', async () => {
  const [{context}] = await datesOf(
    'Issue date | Expiry date\n1 July 2025 | 30 June 2026',
  );
  assert.equal(context, 'Expiry date 30 June 2026');
});

test('a date in a long sentence is offered with the words before it', async () => {
  const [{context}] = await datesOf(
    'The premises that are named in the schedule below were last visited by our officer on 14 May 2025 at noon.',
  );
  assert.equal(
    context,
    'below were last visited by our officer on 14 May 2025',
  );
});

test('a counted date is offered with its term', async () => {
  const [{value, term}] = await datesOf(
    'Issued: 14 May 2025\nValid for two years',
  );
  assert.deepEqual({value, term}, {value: '2027-05-14', term: {months: 24}});
});

test('a term is also counted from the start that was not chosen', async () => {
  const values = await valuesOf(
    'Issued: 14 May 2025\nStart date: 20 June 2025\nValid for two years',
  );
  assert.ok(values.includes('2027-05-14') && values.includes('2027-06-20'));
});

test('a duration in wording that no rule knows is still counted', async () => {
  const values = await valuesOf(
    'Issued: 14 May 2025\nThe roof is sound for ten years.',
  );
  assert.ok(values.includes('2035-05-14'));
});

test('eight digits with no label are not offered as a date', async () => {
  assert.deepEqual(await valuesOf('Call 25042026'), []);
});

test('no more than 30 dates are offered', async () => {
  const rows = Array.from({length: 31}, (_, index) => `${index + 1} May 2025`);
  assert.equal((await datesOf(rows.join('\n'))).length, 30);
});
