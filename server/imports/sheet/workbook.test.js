import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {CFB} from '@e965/xlsx';
import {zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {
  csvFile,
  dateCell,
  formattedCell,
  workbookFile,
  xlsxFile,
} from '../../../dev/sampleSheets.js';
import {MAX_ROWS, readWorkbook} from './workbook.js';

const rowsIn = bytes => readWorkbook(Buffer.from(bytes))[0].rows;

const assertRefused = (bytes, reason) =>
  assert.throws(() => readWorkbook(Buffer.from(bytes)), {
    name: 'SheetError',
    reason,
  });

for (const type of ['xlsx', 'xls', 'ods']) {
  test(`an ${type} file gives texts, numbers and days`, () => {
    const rows = [['رخصة', null, 1200.5, dateCell('2026-04-03')]];
    assert.deepEqual(rowsIn(workbookFile([{rows}], {type})), [
      ['رخصة', null, 1200.5, {day: '2026-04-03'}],
    ]);
  });

  test(`the server's time zone moves no day in an ${type} file`, t => {
    const file = workbookFile([{rows: [[dateCell('2026-04-03')]]}], {type});
    const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
    t.after(() => (process.env.TZ = timeZone));
    for (const zone of ['Pacific/Auckland', 'America/Los_Angeles']) {
      process.env.TZ = zone;
      assert.deepEqual(rowsIn(file), [[{day: '2026-04-03'}]]);
    }
  });
}

test('a workbook that counts days from 1904 gives the days that it shows', () => {
  const rows = [[formattedCell(44653, 'yyyy-mm-dd')]];
  assert.deepEqual(rowsIn(workbookFile([{rows}], {date1904: true})), [
    [{day: '2026-04-03'}],
  ]);
});

test('each sheet has its name and says whether it is hidden', () => {
  const sheets = [
    {name: 'Old', isHidden: true, rows: [['a']]},
    {name: 'Fleet', isHidden: false, rows: [['b']]},
  ];
  assert.deepEqual(readWorkbook(workbookFile(sheets)), sheets);
});

test("zeros and a currency in a number's format are kept", () => {
  const cells = [
    formattedCell(1755, '000000'),
    formattedCell(75.5, '0.00 "€"'),
  ];
  assert.deepEqual(rowsIn(xlsxFile([cells])), [['001755', '€ 75.50']]);
});

test('a name merged down over rows belongs to each', () => {
  const sheet = {
    rows: [
      ['Amal', 'Passport'],
      [null, 'Visa'],
    ],
    merges: ['A1:A2'],
  };
  assert.deepEqual(rowsIn(workbookFile([sheet]))[1], ['Amal', 'Visa']);
});

test('a CSV keeps its cells as they were typed', () => {
  const rows = [
    ['ID', '001755', '03/04/2026', 'TRUE', 'Café, "A"\nupstairs', '"B"'],
  ];
  assert.deepEqual(rowsIn(csvFile(rows, {bom: true})), rows);
});

test('blank lines keep the rows under them at their numbers', () => {
  assert.deepEqual(rowsIn('\na,b\n\nc,d\n'), [[], ['a', 'b'], [], ['c', 'd']]);
});

test('UTF-16 with tabs and bare carriage returns is read', () => {
  const file = iconv.encode('Título\tVence\rرخصة\t1,5', 'utf16le', {
    addBOM: true,
  });
  assert.deepEqual(rowsIn(file), [
    ['Título', 'Vence'],
    ['رخصة', '1,5'],
  ]);
});

test('semicolons split a file that has more commas', () => {
  assert.deepEqual(rowsIn('Título;Notas\nSeguro;uno, dos, tres, cuatro')[1], [
    'Seguro',
    'uno, dos, tres, cuatro',
  ]);
});

test('an HTML table saved as a spreadsheet keeps its dates as typed', () => {
  const html = '<table><tr><td>Lease</td><td>03/04/2026</td></tr></table>';
  assert.deepEqual(rowsIn(html), [['Lease', '03/04/2026']]);
});

test('the marks that keep a cell a text are taken off', () => {
  const marked = [
    "'=1+1",
    "'001755",
    "'2024.0010",
    "'MAR-24",
    "a,'=b",
    '="007"',
  ];
  assert.deepEqual(rowsIn(csvFile([marked])), [
    ['=1+1', '001755', '2024.0010', 'MAR-24', 'a,=b', '007'],
  ]);
});

test('an apostrophe that belongs to a name stays', () => {
  const rows = [["'t Hoekje lease", "'90s Diner", "'12'"]];
  assert.deepEqual(rowsIn(csvFile(rows)), rows);
});

test('a character that the database cannot store is left out', () => {
  assert.equal(
    rowsIn('Title,Expiry date\nTrade lic\0ence,2026-04-03')[1][0],
    'Trade licence',
  );
});

test('a PDF, a picture, another archive and half a workbook are unreadable', () => {
  assertRefused('%PDF-1.7\n1 0 obj', 'unreadable');
  assertRefused(
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    'unreadable',
  );
  assertRefused(zipSync({'letter.txt': Buffer.from('Dear Sir')}), 'unreadable');
  assertRefused(xlsxFile([['a']]).subarray(0, 900), 'unreadable');
});

test('a quote that is never closed is refused, since it would hide rows', () => {
  assertRefused(
    'Title,Expiry\n"Lease,2026-01-01\nPermit,2026-02-01',
    'unreadable',
  );
});

test('a quote that stands for inches hides no row', () => {
  assert.deepEqual(rowsIn('5" pipe,a\nPermit,b'), [
    ['5" pipe', 'a'],
    ['Permit', 'b'],
  ]);
});

test('a workbook with a password is locked', () => {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptionInfo', Buffer.alloc(64));
  CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(64));
  assertRefused(CFB.write(container, {type: 'buffer'}), 'locked');
});

test('a file with no cell is empty', () => {
  assertRefused('', 'empty');
  assertRefused(' ,\n,\n', 'empty');
  assertRefused(xlsxFile([]), 'empty');
});

test('the row limit counts the rows under the header', () => {
  const fileOf = count => `Title\n${'a\n'.repeat(count)}`;
  assert.equal(rowsIn(fileOf(MAX_ROWS)).length, MAX_ROWS + 1);
  assertRefused(fileOf(MAX_ROWS + 1), 'too_many_rows');
});

test('a row under a gap longer than the row limit is read', () => {
  assert.deepEqual(rowsIn(`a${'\n'.repeat(MAX_ROWS + 500)}b`).at(-1), ['b']);
});

test('a file over 20 MB is too large', () => {
  assertRefused(Buffer.alloc(20 * 1024 * 1024 + 1), 'too_large');
});

test('an archive that lists a huge part is too large', () => {
  const zip = Buffer.from(zipSync({'xl/workbook.xml': randomBytes(300_000)}));
  const sizeInDirectory = zip.lastIndexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(200_000_000, sizeInDirectory);
  assertRefused(zip, 'too_large');
});
