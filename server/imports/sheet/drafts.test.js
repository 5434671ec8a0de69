import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sheetOf} from '../../../dev/sampleSheets.js';
import {draftDocuments, rowAsText} from './drafts.js';
import {changeColumn, guessLayout} from './layout.js';

function importOf(lines, options) {
  const workbook = [sheetOf(...lines)];
  return draftDocuments(workbook, guessLayout(workbook), options);
}

const draftsOf = (...lines) => importOf(lines).drafts;

/** The draft of a lease with more columns. */
const leaseWith = (headers, cells) =>
  draftsOf(`Title | Expiry | ${headers}`, `Lease | 2026-12-31 | ${cells}`)[0];

const codesOf = ({problems}) => problems.map(({code}) => code);

const STAFF =
  'Employee | Passport no | Issued by | Passport expiry | Visa no | Visa expiry';

test('a row gives a document for each paper, with its own number and issuer', () => {
  assert.deepEqual(
    draftsOf(STAFF, 'Amal | P1 | Jordan | 2030-01-01 | V1 | 2026-01-01'),
    [
      {
        key: '2.3',
        row: 2,
        values: {
          title: 'Passport',
          holder: 'Amal',
          number: 'P1',
          issuer: 'Jordan',
          expiryDate: '2030-01-01',
        },
        categoryHint: 'passport',
        problems: [],
      },
      {
        key: '2.5',
        row: 2,
        values: {
          title: 'Visa',
          holder: 'Amal',
          number: 'V1',
          expiryDate: '2026-01-01',
        },
        categoryHint: 'visa',
        problems: [],
      },
    ],
  );
});

test('a paper left blank is no document and no problem', () => {
  assert.deepEqual(
    draftsOf(
      STAFF,
      'Amal | P1 | | 2030-01-01',
      'Li | | | | V2 | 2026-01-01',
    ).map(codesOf),
    [[], []],
  );
});

const LI = 'Li | P2 | China | 2030-01-01 | V2 | 2026-01-01';

test('a paper with a number and no date is a problem', () => {
  assert.deepEqual(
    draftsOf(STAFF, LI, 'Amal | P1 | | 2030-01-01 | V1').slice(2).map(codesOf),
    [[], ['no_date']],
  );
});

test('a person with no date at all is one problem', () => {
  assert.deepEqual(draftsOf(STAFF, LI, 'Amal').slice(2).map(codesOf), [
    ['no_date'],
  ]);
});

for (const text of ['31/06/2028', 'TBA', '*', 'Indefinite', 'N/A', 'Expired']) {
  test(`an expiry of ${text} is a problem on its row alone`, () => {
    const [bad, good] = draftsOf(
      'Title | Expiry | Notes',
      `Permit | ${text}`,
      'Lease | 2026-12-31',
    );
    assert.deepEqual(bad.values, {title: 'Permit'});
    assert.deepEqual(bad.problems, [
      {field: 'expiryDate', code: 'bad_date', text},
    ]);
    assert.deepEqual(good.problems, []);
  });
}

test('a cell that says there is no expiry gives none, with no problem', () => {
  const [{values, problems}] = draftsOf(
    'Título | Vence',
    'Escritura | No vence',
  );
  assert.deepEqual([values.expiryDate, problems], [null, []]);
});

const UNSETTLED = [
  'Title | Expiry',
  'Lease | 03/04/2026',
  'Permit | 2026-05-06',
];
const QUESTION = {
  header: 'Expiry',
  text: '03/04/2026',
  dayFirst: '2026-04-03',
  monthFirst: '2026-03-04',
};

test('an unsettled order is asked about, and holds up only its own rows', () => {
  const {drafts, dayOrderQuestion} = importOf(UNSETTLED);
  assert.deepEqual(dayOrderQuestion, QUESTION);
  assert.deepEqual(drafts.map(codesOf), [['day_order'], []]);
});

test('the answer gives the dates and leaves the question open to change', () => {
  const {drafts, dayOrderQuestion} = importOf(UNSETTLED, {
    dayOrder: 'monthFirst',
  });
  assert.equal(drafts[0].values.expiryDate, '2026-03-04');
  assert.deepEqual(dayOrderQuestion, QUESTION);
});

for (const ends of [
  'End date | Extended end date',
  'Fim previsto | Fim real',
]) {
  test(`of ${ends}, the second counts where it is filled`, () => {
    const drafts = draftsOf(
      `Title | ${ends}`,
      'A | 2026-01-01 | 2027-01-01',
      'B | 2026-02-01',
    );
    assert.deepEqual(
      drafts.map(({values}) => values.expiryDate),
      ['2027-01-01', '2026-02-01'],
    );
  });
}

test('an issue date after the expiry is a problem', () => {
  assert.deepEqual(leaseWith('Start', '2027-01-01').problems, [
    {field: 'issueDate', code: 'issued_after_expiry', text: '2027-01-01'},
  ]);
});

test('totals, sub-rows, headings, repeated headers and remarks make no drafts', () => {
  const drafts = draftsOf(
    'Title | Expiry | Cost',
    'Lease | 2026-12-31 | 900',
    '| | 50',
    'Subtotal | | 950',
    '',
    'North branch',
    'Title | Expiry | Cost',
    'Permit | 2026-06-30 | 50',
    'Grand total | | 1000',
    'Note: fees may change',
  );
  assert.deepEqual(
    drafts.map(({row}) => row),
    [2, 8],
  );
});

test("the day of printing is no document's expiry", () => {
  assert.equal(
    draftsOf('Title | Expiry', 'Lease | 2026-12-31', 'Printed on | 2026-01-05')
      .length,
    1,
  );
});

const REORDERED = [
  'Title | Start | End',
  'Lease | 2025-01-01 | 2026-01-01',
  'Title | End | Start',
  'Permit | 2027-01-01 | 2024-01-01',
];

test('rows under a header in another order are read by that header', () => {
  assert.equal(draftsOf(...REORDERED)[1].values.expiryDate, '2027-01-01');
});

test("a row's texts are in the order of the layout's columns", () => {
  const workbook = [sheetOf(...REORDERED)];
  assert.deepEqual(rowAsText(workbook, guessLayout(workbook), 4), [
    'Permit',
    '2024-01-01',
    '2027-01-01',
  ]);
});

test('a long title is shortened, with the whole in the notes', () => {
  const title = 'a'.repeat(121);
  const [{values}] = draftsOf('Title | Expiry', `${title} | 2026-12-31`);
  assert.deepEqual(
    [values.title, values.notes],
    [`${'a'.repeat(119)}…`, title],
  );
});

test('a missing title falls back on the category, the issuer and the number', () => {
  const drafts = draftsOf(
    'Title | Category | Issuer | Number | Expiry',
    '| Permits | City | 17 | 2026-12-31',
    '| | City | 17 | 2026-12-31',
    '| | | 17 | 2026-12-31',
  );
  assert.deepEqual(
    drafts.map(({values}) => values.title),
    ['Permits', 'City', '17'],
  );
});

test('a date with nothing to name it is a problem', () => {
  assert.deepEqual(draftsOf('Title | Expiry', '| 2026-12-31').map(codesOf), [
    ['no_title'],
  ]);
});

test('other columns go in the notes under their headers', () => {
  const workbook = [
    sheetOf(
      'Title | Expiry | Notes | Shelf',
      'Lease | 2026-12-31 | Call first | Top',
    ),
  ];
  const layout = changeColumn(guessLayout(workbook), 3, 'notes');
  assert.equal(
    draftDocuments(workbook, layout).drafts[0].values.notes,
    'Call first\nShelf: Top',
  );
});

test('notes that do not fit are a problem', () => {
  assert.deepEqual(codesOf(leaseWith('Notes', 'a'.repeat(2001))), ['too_long']);
});

test("a cost takes the currency in its column's header", () => {
  assert.equal(leaseWith('Fee (AED)', '350').values.currency, 'AED');
});

test('a cost in another currency than its row names is a problem', () => {
  assert.deepEqual(codesOf(leaseWith('Cost | Currency', '€350 | USD')), [
    'bad_amount',
  ]);
});

test('a rounded cost is kept whole in the notes', () => {
  const {values} = leaseWith('Cost', '421.8372');
  assert.deepEqual(
    [values.renewalCost, values.notes],
    ['421.84', 'Cost: 421.8372'],
  );
});

test('a notice period is read in the unit that its cell names', () => {
  assert.equal(leaseWith('Notice period', '3 months').values.noticeMonths, 3);
  assert.equal(leaseWith('Preaviso', '2 semanas').values.noticeDays, 14);
});

test('reminder days beyond a year are a problem', () => {
  assert.deepEqual(leaseWith('Reminder days', '400 30').problems, [
    {field: 'reminderDays', code: 'bad_value', text: '400 30'},
  ]);
});

test('the headers hint at a category where the title does not', () => {
  const drafts = draftsOf(
    'Title | Contract no | End',
    'Cleaning | C7 | 2026-12-31',
    'Van insurance | C9 | 2026-12-31',
  );
  assert.deepEqual(
    drafts.map(({categoryHint}) => categoryHint),
    ['contract', 'insurance'],
  );
});

const valuesOf = (field, drafts) => drafts.map(({values}) => values[field]);

for (const [headers, cells] of [
  ['First name | Last name | Visa expiry', 'Ana | Gil Paz'],
  ['Surname | Forename(s) | Visa expiry', 'Gil Paz | Ana'],
  ['First name | Middle name | Last name | Visa expiry', 'Ana | N/A | Gil Paz'],
  [
    'Name | First name | Last name | Visa | Passport',
    'A. Gil | Ana | Gil Paz | 2030-01-01',
  ],
  [
    'Staff ID | Staff first name | Staff last name | Visa expiry',
    'ST-A1 | Ana | Gil Paz',
  ],
  ["Driver's first name | Driver's surname | Visa expiry", 'Ana | Gil Paz'],
  ['Nombre | Apellidos | Vencimiento licencia', 'Ana | Gil Paz'],
  [
    'Apellido paterno | Apellido materno | Nombres | Vence licencia',
    'Gil | Paz | Ana',
  ],
  ['Nome | Sobrenome | Validade do visto', 'Ana | Gil Paz'],
  ['الاسم الأول | اسم الأب | اسم العائلة | انتهاء الإقامة', 'Ana | Gil | Paz'],
]) {
  test(`the holder is the whole name under ${headers}`, () => {
    const drafts = draftsOf(headers, `${cells} | 2026-09-30`);
    assert.equal(drafts[0].values.holder, 'Ana Gil Paz');
  });
}

test("Mr and Mrs are no document's title", () => {
  const drafts = draftsOf(
    'Title | First name | Last name | Visa expiry',
    'Mrs | Ana | Gil | 2026-09-30',
  );
  assert.deepEqual(valuesOf('title', drafts), ['Visa']);
});

test('a name that stands for the title is whole too', () => {
  const drafts = draftsOf(
    'First name | Last name | Expiry',
    'Ana | Gil | 2026-09-30',
  );
  assert.deepEqual(valuesOf('title', drafts), ['Ana Gil']);
});

test("a van holds its papers, though its driver's name is in parts", () => {
  const drafts = draftsOf(
    'Plate | Driver first name | Driver last name | Insurance expiry',
    'AB12 CDE | Ana | Gil | 2026-09-30',
  );
  assert.deepEqual(valuesOf('holder', drafts), ['AB12 CDE']);
});

const WITH_TYPO = [
  'A | 25/03/2025 | 01/04/2026',
  'B | 17/05/2025 | 01/13/2026',
];

for (const other of ['Issue date', 'Last paid']) {
  test(`an order that the ${other} column contradicts is asked about`, () => {
    const {dayOrderQuestion} = importOf([
      `Title | ${other} | Expiry`,
      ...WITH_TYPO,
    ]);
    assert.equal(dayOrderQuestion.text, '01/04/2026');
  });
}

test('a contradicted column follows the answer', () => {
  const {drafts} = importOf(['Title | Issued | Expiry', ...WITH_TYPO], {
    dayOrder: 'dayFirst',
  });
  assert.equal(drafts[0].values.expiryDate, '2026-04-01');
});

test('the typo that the answer rules out is a problem', () => {
  const {drafts} = importOf(['Title | Issued | Expiry', ...WITH_TYPO], {
    dayOrder: 'dayFirst',
  });
  assert.deepEqual(drafts.map(codesOf), [[], ['bad_date']]);
});

test('the answer does not overturn the order that most dates prove', () => {
  const {drafts} = importOf(
    [
      'Title | Issued | Expiry',
      ...WITH_TYPO,
      'C | 28/08/2025 | 01/09/2026',
      'D | 02/03/2025 | 01/06/2026',
    ],
    {dayOrder: 'monthFirst'},
  );
  assert.equal(drafts[3].values.issueDate, '2025-03-02');
});

test('one cell settles its column where no other column contradicts it', () => {
  const drafts = draftsOf(
    'Title | Issued | Expiry',
    'A | 2025-03-25 | 01/04/2026',
    'B | 2025-05-17 | 01/13/2026',
  );
  assert.equal(drafts[0].values.expiryDate, '2026-01-04');
});

for (const first of ['First aid', 'First aid expiry']) {
  test(`${first} and the courses beside it are each a paper`, () => {
    const drafts = draftsOf(
      `Name | ${first} | Forklift | Food hygiene`,
      'Amal | 2025-06-20 | 2026-01-14 | 2025-09-30',
    );
    assert.deepEqual(
      drafts.map(({values}) => values),
      [
        {title: 'First aid', holder: 'Amal', expiryDate: '2025-06-20'},
        {title: 'Forklift', holder: 'Amal', expiryDate: '2026-01-14'},
        {title: 'Food hygiene', holder: 'Amal', expiryDate: '2025-09-30'},
      ],
    );
  });
}

for (const [header, day] of [
  ['Date of birth', '1990-02-01'],
  ['Geburtstag', '1990-02-01'],
  ['Date joined', '2024-02-01'],
  ['Alta', '2024-02-01'],
  ['Checked on', '2025-02-01'],
]) {
  test(`${header} is no paper among courses`, () => {
    const drafts = draftsOf(
      `Name | ${header} | First aid | Forklift`,
      `Amal | ${day} | 2025-06-20 | 2026-01-14`,
    );
    assert.deepEqual(valuesOf('title', drafts), ['First aid', 'Forklift']);
  });
}

for (const header of ['Last name', 'Crew']) {
  test(`courses have their holder under ${header}`, () => {
    const drafts = draftsOf(
      `${header} | First aid | Forklift | Food hygiene`,
      'Gil | 2025-06-20 | 2026-01-14 | 2025-09-30',
    );
    assert.deepEqual(valuesOf('holder', drafts), ['Gil', 'Gil', 'Gil']);
  });
}
