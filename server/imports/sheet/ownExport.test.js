import assert from 'node:assert/strict';
import {test} from 'node:test';
import {csvFile} from '../../../dev/sampleSheets.js';
import {draftDocuments} from './drafts.js';
import {guessLayout} from './layout.js';
import {readWorkbook} from './workbook.js';

// Each column's English and Spanish header, then its cell, in Spanish too if that differs.
const COLUMNS = [
  ['Title', 'Título', "'=1+1"],
  ['For', 'Para', 'رخصة Łódź'],
  ['Number', 'Número', "'001755"],
  ['Issuer', 'Emisor', 'Café, "A"'],
  ['Company', 'Empresa', 'Acme'],
  ['Branch', 'Sucursal', 'North'],
  ['Category', 'Categoría', 'Leases'],
  ['Responsible', 'Responsable', 'Amal'],
  ['Issue date', 'Emisión', '2025-04-03'],
  ['Expiry date', 'Vencimiento', '2026-04-03'],
  ['Status', 'Estado', 'Archived', 'Archivado'],
  ['Renewal cost', 'Coste de renovar', '45000.50', '45000,50'],
  ['Currency', 'Moneda', 'EUR'],
  ['Notes', 'Notas', "One,'=two\nthree"],
  ['Reminder days', 'Días de aviso', '30 7 1'],
  ['Notice days', 'Días de preaviso', ''],
  ['Notice months', 'Meses de preaviso', '3'],
  ['Give notice by', 'Preavisar antes del', '2026-01-03'],
  ['Renews every (months)', 'Se renueva cada (meses)', '12'],
  ['Version', 'Versión', '2'],
  ['Id', 'Id', '0b6f3c1e-52a4-4c1d-9d0e-7a1f2b3c4d5e'],
  ['Files', 'Archivos', 'Lease/lease.pdf'],
  ['Updated', 'Actualizado', '2026-09-01T10:00:00Z'],
];

function exportIn(language, changes = {}) {
  const isSpanish = language === 'es';
  const headers = COLUMNS.map(([english, spanish]) =>
    isSpanish ? spanish : english,
  );
  const cells = COLUMNS.map(
    ([header, , cell, spanish = cell]) =>
      changes[header] ?? (isSpanish ? spanish : cell),
  );
  return csvFile([headers, cells], {
    bom: true,
    delimiter: isSpanish ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /\n/,
  });
}

function draftsIn(file) {
  const workbook = readWorkbook(file);
  return draftDocuments(workbook, guessLayout(workbook)).drafts;
}

for (const [language, noExpiry] of [
  ['en', 'Does not expire'],
  ['es', 'No caduca'],
]) {
  test(`an export in ${language} comes back unchanged`, () => {
    const [{values, problems}] = draftsIn(exportIn(language));
    assert.deepEqual(problems, []);
    assert.deepEqual(values, {
      title: '=1+1',
      holder: 'رخصة Łódź',
      number: '001755',
      issuer: 'Café, "A"',
      company: 'Acme',
      branch: 'North',
      category: 'Leases',
      responsible: 'Amal',
      issueDate: '2025-04-03',
      expiryDate: '2026-04-03',
      isArchived: true,
      renewalCost: '45000.50',
      currency: 'EUR',
      notes: 'One,=two\nthree',
      reminderDays: [30, 7, 1],
      noticeMonths: 3,
      autoRenewMonths: 12,
    });
  });

  test(`an export in ${language} where nothing expires takes no other date for the expiry`, () => {
    const [{values}] = draftsIn(exportIn(language, {'Expiry date': noExpiry}));
    assert.equal(values.expiryDate, null);
  });

  test(`an export in ${language} with no numbers does not take the id for one`, () => {
    const [{values}] = draftsIn(exportIn(language, {Number: ''}));
    assert.equal(values.number, undefined);
  });
}
