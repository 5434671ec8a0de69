import {setImmediate} from 'node:timers/promises';
import {totalIn} from '@foredue/domain/money';
import {startPaper} from './paper.js';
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

function addHeading(paper, {workspace, today}, {t, filters}) {
  paper.addNote(t('madeOn', {workspace: workspace.name, today}));
  paper.addNote(filters.join('  ·  ') || t('noFilters'));
}

/** The figures of the screen's chart. */
function addGroups(paper, {report, wording}, groups) {
  const hasMoney = report.measure === 'money';
  const groupField = report.groupedBy === 'status' ? 'status' : 'period';
  const table = paper.startTable([
    {label: wording.label(groupField), share: 1},
    {label: wording.t('total'), share: 3, align: 'right'},
  ]);
  for (const group of groups) {
    table.addRow([
      wording.group(group),
      hasMoney ? wording.total(group.total) : wording.count(group.count),
    ]);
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

/** Gives the file page by page, so that no report is too long to hold. */
export async function* writePdf(context, {report, wording, batches}) {
  const {groups} = await summarise(context, report);
  const paper = startPaper({
    title: wording.title,
    language: context.language,
    footerOf: page => wording.t('footer', {title: wording.title, page}),
  });
  addHeading(paper, context, wording);
  addGroups(paper, {report, wording}, groups);

  const columns = columnsOf(report, wording);
  const table = paper.startTable(columns);
  // Summed as they are printed, so the last line is true to the rows above it.
  let count = 0;
  let total = totalIn(context.workspace.currency, []);
  for await (const rows of batches) {
    count += rows.length;
    total = addedTo(total, rows, report.source);
    for (const row of rows) {
      table.addRow(columns.map(({field}) => wording.value(row, field)));
      const page = paper.takeFinished();
      if (page) {
        yield page;
      }
      // Laying out text is slow, so other requests get a turn after each row.
      await setImmediate();
    }
  }
  table.addTotal([
    `${wording.t('total')}: ${wording.count(count)}`,
    report.measure === 'money' ? wording.total(total) : '',
  ]);
  yield* paper.finish();
}
