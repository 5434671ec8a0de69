import {formatDay} from '@foredue/domain/format';
import {totalIn} from '@foredue/domain/money';
import {print} from './printer/print.js';
import {allRows} from './rows.js';
import {summarise} from './summary.js';
import {FIELD_TYPES} from './wording.js';

const FILING = {
  companyId: 12,
  branchId: 10,
  categoryId: 10,
  responsibleUid: 11,
};
const DOCUMENTS = {title: 22, number: 13, ...FILING, expiryDate: 9, status: 8};

// Each report's columns, with their shares of the page's width.
const COLUMNS = {
  documents: DOCUMENTS,
  expiring: DOCUMENTS,
  'renewal-costs': {...DOCUMENTS, renewalCost: 14},
  expenses: {title: 26, ...FILING, dueDate: 9, status: 8, amount: 13},
};

/** The figures of the screen's chart. */
async function* groupsTable(context, {report, wording}) {
  const {groups} = await summarise(context, report);
  const groupField = report.groupedBy === 'status' ? 'status' : 'period';
  const columns = [
    {label: wording.label(groupField), share: 1},
    {label: wording.t('total'), share: 3, align: 'right'},
  ];
  const measured = ({count, total}) =>
    report.measure === 'money' ? wording.total(total) : wording.count(count);

  yield ['startTable', columns];
  for (const group of groups) {
    yield ['addRow', [wording.group(group), measured(group)]];
  }
}

const columnsOf = (report, wording) =>
  Object.entries(COLUMNS[report.type]).map(([field, share]) => ({
    field,
    share,
    label: wording.label(field),
    align: FIELD_TYPES[field] === 'amount' ? 'right' : 'left',
    isVaried: ['text', 'amount'].includes(FIELD_TYPES[field]),
  }));

const addedTo = (total, rows, {amountField}) =>
  totalIn(total.currency, [
    total,
    ...total.others,
    ...rows.map(row => ({amount: row[amountField], currency: row.currency})),
  ]);

async function* rowsTable(context, {report, wording}) {
  const columns = columnsOf(report, wording);
  // Summed as they are printed, so the last line is true to the rows above it.
  let count = 0;
  let total = totalIn(context.workspace.currency, []);

  yield ['startTable', columns];
  for await (const rows of allRows(context, report)) {
    count += rows.length;
    total = addedTo(total, rows, report.source);
    for (const row of rows) {
      yield ['addRow', columns.map(({field}) => wording.value(row, field))];
    }
  }
  const counted = `${wording.t('total')}: ${wording.count(count)}`;
  const summed = report.measure === 'money' ? wording.total(total) : '';
  yield ['addTotal', [counted, summed]];
}

export function writePdf(context, content) {
  const {workspace, today, language} = context;
  const {t, title, filters} = content.wording;

  async function* calls() {
    yield [
      'addNote',
      `${workspace.name}  ·  ${formatDay(today, language, 'long')}`,
    ];
    yield ['addNote', filters.join('  ·  ') || t('noFilters')];
    yield* groupsTable(context, content);
    yield* rowsTable(context, content);
  }
  return print({title, language, footer: t('footer', {title})}, calls());
}
