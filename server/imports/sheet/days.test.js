import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readDateColumn} from './days.js';

const read = (cells, answer = null) =>
  readDateColumn(cells, answer).dates.map(({day, code}) => day ?? code);

for (const cell of [
  '2026-06-20',
  '2026/6/20',
  20260620,
  46193,
  '20.06.2026',
  '6/20/26',
  '20-Jun-26',
  '20JUN2026',
  '20th of June 2026',
  'Saturday, June 20, 2026',
  'sábado, 20 de junio de 2026',
  '20 de junho de 2026',
  '٢٠ يونيو ٢٠٢٦',
  '٢٠٢٦/٠٦/٢٠م',
  '6/20/2026 11:59 PM',
  '2026-06-20 23:00:00-04',
  '2026-06-20T00:00:00.000Z',
  'Sat Jun 20 2026 00:00:00 GMT+0200 (Central Africa Time)',
]) {
  test(`${cell} is 20 June 2026`, () => {
    assert.deepEqual(read([cell]), ['2026-06-20']);
  });
}

for (const cell of [
  '31/06/2028',
  '29/02/2027',
  '00/01/1900',
  '13.15.2021',
  '31/12/9999',
  '1447/05/12',
  '20/06/202',
  'May 2026',
  'MAR-24',
  2026,
  'TBA',
  'before 20 June 2026',
  '01/01/2026 00:00 - 31/12/2026 00:00',
]) {
  test(`${cell} is no date`, () => {
    assert.deepEqual(read([cell]), ['bad_date']);
  });
}

test('the day in 1900 that a formula makes of a blank is no date', () => {
  assert.deepEqual(read([{day: '1900-12-30'}]), ['bad_date']);
});

test('one cell settles the order of its column', () => {
  assert.equal(read(['03/04/2026', '25/04/2026'])[0], '2026-04-03');
  assert.equal(read(['03/04/2026', '04/25/2026'])[0], '2026-03-04');
});

test('a column that settles its order ignores the answer', () => {
  assert.equal(
    read(['03/04/2026', '25/04/2026'], 'monthFirst')[0],
    '2026-04-03',
  );
});

test('an impossible date settles nothing', () => {
  assert.deepEqual(read(['03/04/2026', '31/06/2026']), [
    'day_order',
    'bad_date',
  ]);
});

test('a column with dates in both orders is not settled', () => {
  assert.deepEqual(read(['03/04/2026', '25/04/2026', '04/26/2026']), [
    'day_order',
    '2026-04-25',
    '2026-04-26',
  ]);
});

test('a date that is the same either way raises no question', () => {
  assert.equal(readDateColumn(['05/05/2026'], null).example, null);
});

const STORED = ['2026-03-04', '2026-01-07', '2026-11-02', '2026-05-09'].map(
  day => ({day}),
);

test('dates that Excel may have stored the wrong way round follow the answer', () => {
  const cells = [...STORED, '25/04/2026', '30/09/2026'];
  assert.equal(read(cells)[0], 'day_order');
  assert.equal(read(cells, 'dayFirst')[0], '2026-04-03');
  assert.equal(read(cells, 'monthFirst')[0], '2026-03-04');
});

test('one typed date puts no stored date in doubt', () => {
  assert.equal(read([...STORED, '25/04/2026'], 'dayFirst')[0], '2026-03-04');
});

for (const cells of [
  ['26-03-15', '25-11-30', '27-01-05'],
  ['26/03/01', '27/01/01'],
  ['26.03.15', '25.11.30', '27.01.05', '26.02.30'],
]) {
  test(`${cells.join(', ')} may start with the year, and are not guessed at`, () => {
    assert.deepEqual(
      read(cells),
      cells.map(() => 'bad_date'),
    );
  });
}

test('a full date is read among those that may start with the year', () => {
  assert.equal(read(['2026-06-20', '25-11-30', '27-01-05'])[0], '2026-06-20');
});

test('short years that lie close together are years', () => {
  assert.equal(read(['15-03-26', '30-11-25', '25-01-27'])[0], '2026-03-15');
});

test('ends of months are read day first however far apart they are', () => {
  assert.equal(read(['31/12/05', '30/06/26'])[0], '2005-12-31');
});
