import assert from 'node:assert/strict';
import {test} from 'node:test';
import {documentsIn} from './lists.js';
import {NO_RECORDS, recordOf, withChanges} from './records.js';

const document = values =>
  recordOf('document', {reminderDays: [], id: values.title, ...values});

const records = withChanges(
  {...NO_RECORDS, today: '2025-03-01'},
  new Map(
    [
      recordOf('branch', {id: 'dock', name: 'Dock Street'}),
      recordOf('category', {
        id: 'cover',
        kind: 'document',
        preset: 'insurance',
        hasPresetName: true,
      }),
      document({title: 'Food licence', branchId: 'dock', number: 'FL-2041'}),
      document({title: 'Fleet policy', categoryId: 'cover'}),
      document({title: 'Lease', notes: 'Landlord: Mr Quimby'}),
      document({title: 'Food license kiosk', notRenewing: true}),
      document({title: 'Least cost offer'}),
    ].map(record => [record.id, record]),
  ),
);

for (const [q, ...titles] of [
  ['food license', 'Food licence'],
  ['fodo', 'Food licence'],
  ['licence dock', 'Food licence'],
  ['insurance', 'Fleet policy'],
  ['seguro', 'Fleet policy'],
  ['quimby', 'Lease'],
  ['lease', 'Lease'],
  ['FL-2042'],
  ['lisense'],
]) {
  test(`“${q}” finds ${titles.join() || 'nothing'}`, () => {
    assert.deepEqual(
      documentsIn(records, {q}).map(({title}) => title),
      titles,
    );
  });
}
