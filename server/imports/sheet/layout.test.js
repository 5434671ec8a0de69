import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sheetOf} from '../../../dev/sampleSheets.js';
import {changeColumn, guessLayout} from './layout.js';

const layoutOf = (...lines) => guessLayout([sheetOf(...lines)]);

const meanings = ({columns}) =>
  columns
    .map(({field, paper}) => (paper ? `${paper}.${field}` : (field ?? '-')))
    .join(' ');

const LICENCE =
  'Trade licence | CR-17 | City Hall | 2025-04-01 | 2026-03-31 | 350';

for (const [language, header] of Object.entries({
  English: 'Document | Ref # | Issued by | Issued | Valid until | Fee',
  Spanish:
    'Documento | Nº | Emitido por | Fecha de emisión | F. Vto. | Importe',
  Portuguese:
    'Descrição | Número | Fornecedor | Início da vigência | Fim da vigência | Valor',
  Arabic:
    'اسم المستند | رقم الرخصة | جهة الاصدار | تاريخ الإصدار | تاريخ الإنتهاء | الرسوم',
  "a database's":
    'docName | doc_no | VENDOR_NAME | validFrom | validTo | annual_cost',
})) {
  test(`${language} headers are understood`, () => {
    assert.equal(
      meanings(layoutOf(header, LICENCE)),
      'title number issuer issueDate expiryDate renewalCost',
    );
  });
}

test('a column has its header and up to three different samples', () => {
  const {columns} = layoutOf('Title | Expiry', 'A', 'A', 'B', 'C', 'D');
  assert.deepEqual(columns[0], {
    index: 0,
    header: 'Title',
    samples: ['A', 'B', 'C'],
    field: 'title',
    paper: null,
  });
});

test('the header is found under a title and a date of printing', () => {
  const layout = layoutOf(
    'Licence expiry list',
    'Printed: | 2026-01-05',
    '',
    'Name | Owner | Expiry',
    'Lease | Amal | 2026-03-31',
  );
  assert.equal(layout.headerRow, 4);
});

test('in a sheet with no dates, a wordy row is not taken for the header', () => {
  const layout = layoutOf(
    'Firm | Sum | Story',
    'Acme | 900 | Fine',
    'Vendor services | 500 | Contract ends soon',
  );
  assert.equal(layout.headerRow, 1);
});

test('codes under "Contract" are numbers, and words are titles', () => {
  const header = 'Contract | Description | End';
  assert.equal(
    meanings(layoutOf(header, 'C-17 | Cleaning | 2026-01-01')),
    'number title expiryDate',
  );
  assert.equal(
    meanings(layoutOf(header, 'Cleaning | Weekly | 2026-01-01')),
    'title notes expiryDate',
  );
});

test('with no header, the names and the latest dates are found by their cells', () => {
  const layout = layoutOf(LICENCE, LICENCE);
  assert.equal(layout.headerRow, 0);
  assert.equal(meanings(layout), 'title - - - expiryDate -');
});

test('other dates are not taken for the expiry', () => {
  const layout = layoutOf(
    'Title | Last renewed | Payment due | Give notice by | End | Days to expiry',
    'Lease | 2025-01-01 | 2027-01-01 | 2025-10-01 | 2026-01-01 | 30',
  );
  assert.equal(meanings(layout), 'title - - - expiryDate -');
});

test('a date that is named as something else is not the expiry for want of one', () => {
  assert.equal(
    meanings(layoutOf('Title | Delivery date', 'Van | 2026-01-01')),
    'title -',
  );
});

test('an empty expiry column is still the expiry column', () => {
  assert.equal(
    meanings(layoutOf('Title | Date | Expiration', 'Lease | 2026-01-01')),
    'title - expiryDate',
  );
});

test('of two dates for one paper, the one called the expiry is taken', () => {
  const layout = layoutOf(
    'Title | Renewal date | Expiry date',
    'Lease | 2026-01-01 | 2026-02-01',
  );
  assert.equal(meanings(layout), 'title - expiryDate');
});

test('a column that counts the rows is not the number', () => {
  const layout = layoutOf(
    'No | Title | Expiry',
    '1 | Lease | 2026-01-01',
    '2 | Permit | 2026-01-01',
  );
  assert.equal(meanings(layout), '- title expiryDate');
});

test('a column of yes and no names no issuer', () => {
  assert.equal(
    meanings(
      layoutOf('Title | Vendor approved | End', 'Lease | Yes | 2026-01-01'),
    ),
    'title - expiryDate',
  );
});

test('a name is the holder beside kinds of paper, and the title beside a description', () => {
  assert.equal(
    meanings(layoutOf('Name | Doc type | Expiry', 'Amal | Visa | 2026-01-01')),
    'holder title expiryDate',
  );
  assert.equal(
    meanings(
      layoutOf('Name | Description | Expiry', 'Cleaning | Weekly | 2026-01-01'),
    ),
    'title notes expiryDate',
  );
});

const AMAL = 'Amal | P1 | 2030-01-01 | V1 | 2026-01-01';
const TWO_PAPERS =
  'holder Passport.number Passport.expiryDate Visa.number Visa.expiryDate';
const staff = layoutOf(
  'Name | Passport no | Passport expiry | Visa no | Visa expiry',
  AMAL,
);

test('a column belongs to the paper that its header names', () => {
  assert.equal(meanings(staff), TWO_PAPERS);
});

test('a bare Expiry belongs to the paper before it', () => {
  assert.equal(
    meanings(layoutOf('Name | Passport no | Expiry | Visa no | Expiry', AMAL)),
    TWO_PAPERS,
  );
});

test('a header of two rows is read as one', () => {
  assert.equal(
    meanings(
      layoutOf('Name | Passport | | Visa', '| No | Expiry | No | Expiry', AMAL),
    ),
    TWO_PAPERS,
  );
  assert.equal(
    meanings(
      layoutOf('| Passport | | Visa', 'Name | No | Expiry | No | Expiry', AMAL),
    ),
    TWO_PAPERS,
  );
});

test('dates under the bare names of papers are their expiries', () => {
  const layout = layoutOf(
    'Matrícula | Seguro | ITV',
    '1375KBH | 2026-01-01 | 2026-05-01',
  );
  assert.equal(meanings(layout), 'holder Seguro.expiryDate ITV.expiryDate');
});

test('a paper keeps a "New" that is part of its name', () => {
  const layout = layoutOf(
    'Name | Visa expiry | New York permit expiry',
    'Amal | 2026-01-01 | 2026-05-01',
  );
  assert.equal(layout.columns[2].paper, 'New York permit');
});

test("a cost that is no one paper's is not given to them all", () => {
  const layout = layoutOf(
    'Name | Cost | Visa expiry | Permit expiry',
    'Amal | 900 | 2026-01-01 | 2026-05-01',
  );
  assert.equal(layout.columns[1].field, null);
});

test('a paper that most people mark N/A is still a paper', () => {
  const locals = Array(9).fill('Li | 2030-01-01 | N/A');
  const layout = layoutOf(
    'Name | Passport expiry | Visa expiry',
    ...locals,
    'Amal | 2030-01-01 | 2026-05-01',
  );
  assert.equal(layout.columns[2].paper, 'Visa');
});

test('another end beside the plain one is no second paper', () => {
  const layout = layoutOf(
    'Title | Contract no | End date | Support end',
    'Servers | C7 | 2026-01-01 | 2027-01-01',
  );
  assert.equal(meanings(layout), 'title number expiryDate -');
});

const licences = sheetOf('Title | Expiry', 'Lease | 2026-01-01');
const fuel = sheetOf('Van | Date', 'A | 2026-01-01', 'B | 2026-01-02');

test('the visible sheet with expiries is chosen', () => {
  assert.equal(
    guessLayout([sheetOf(), fuel, {...licences, isHidden: true}, licences])
      .sheet,
    3,
  );
});

test('a sheet and a header row that the user chose are kept', () => {
  const {sheet, headerRow, columns} = guessLayout([licences, fuel], {
    sheet: 1,
    headerRow: 0,
  });
  assert.deepEqual(
    [sheet, headerRow, columns[0].samples],
    [1, 0, ['Van', 'A', 'B']],
  );
});

const plain = layoutOf(
  'Title | Shelf | Expiry | Notes',
  'Lease | Top | 2026-01-01 | Call',
);

test('a field that a document has once leaves its former column', () => {
  assert.equal(
    meanings(changeColumn(plain, 1, 'title')),
    '- title expiryDate notes',
  );
});

test('several columns can be notes', () => {
  assert.equal(
    meanings(changeColumn(plain, 1, 'notes')),
    'title notes expiryDate notes',
  );
});

test('a paper that loses its expiry takes its number with it', () => {
  assert.equal(
    meanings(changeColumn(staff, 2, null)),
    'holder - - number expiryDate',
  );
});

test('a second expiry makes papers, each with a number of its own', () => {
  const withExpiry = changeColumn(
    changeColumn(staff, 2, null),
    2,
    'expiryDate',
  );
  assert.equal(meanings(changeColumn(withExpiry, 1, 'number')), TWO_PAPERS);
});

test('unknown dates beside a plain expiry are no papers', () => {
  const layout = layoutOf(
    'Name | Review | Audit | Expiry',
    'Lease | 2025-06-01 | 2025-09-01 | 2026-01-01',
  );
  assert.equal(meanings(layout), 'title - - expiryDate');
});

const inParts = layoutOf(
  'First name | Last name | Team | Visa expiry',
  'Ana | Gil | Sales | 2026-01-01',
);

test("a name's parts stay together when another column changes", () => {
  assert.equal(
    meanings(changeColumn(inParts, 2, 'notes')),
    'holder holder notes expiryDate',
  );
});

test("another holder replaces all of a name's parts", () => {
  assert.equal(
    meanings(changeColumn(inParts, 2, 'holder')),
    '- - holder expiryDate',
  );
});
