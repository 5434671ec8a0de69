import {formatDay} from '@foredue/domain/format';
import {totalIn} from '@foredue/domain/money';
import {MAX_PDF_ROWS} from '@foredue/domain/reports';
import {Refusal} from '../core/http/refusals.js';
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
function chartTable(groups, {report, wording}) {
  const groupField = report.groupedBy === 'status' ? 'status' : 'period';
  const measured = ({count, total}) =>
    report.measure === 'money' ? wording.total(total) : wording.count(count);
  return {
    columns: [
      {label: wording.label(groupField), share: 1, align: 'left'},
      {label: wording.t('total'), share: 3, align: 'right'},
    ],
    rows: groups.map(group => [wording.group(group), measured(group)]),
  };
}

function recordsTable(rows, {report, wording}) {
  const shares = {
    ...COLUMNS[report.type],
    ...(rows.some(row => row.holder) && {holder: 12}),
    ...(rows.some(row => row.noticeBy) && {noticeBy: 9}),
  };
  const fields = Object.keys(shares);
  return {
    columns: fields.map(field => ({
      label: wording.label(field),
      share: shares[field],
      align: FIELD_TYPES[field] === 'amount' ? 'right' : 'left',
    })),
    rows: rows.map(row => fields.map(field => wording.value(row, field))),
  };
}

/** Summed from the printed rows, so the last line is true to those above it. */
function totalsOf({workspace}, rows, {report, wording}) {
  const {amountField} = report.source;
  const total = totalIn(
    workspace.currency,
    rows.map(row => ({amount: row[amountField], currency: row.currency})),
  );
  return {
    count: `${wording.t('total')}: ${wording.count(rows.length)}`,
    amount: report.measure === 'money' ? wording.total(total) : '',
  };
}

/** The file's bytes. Throws a Refusal for a report of too many rows. */
export async function makePdf(context, content, signal) {
  const {workspace, today, language} = context;
  const {t, title, filters} = content.wording;

  const {count, groups} = await summarise(context, content.report);
  if (count > MAX_PDF_ROWS) {
    throw new Refusal(413, 'too_many_rows', {values: {count: MAX_PDF_ROWS}});
  }
  const rows = [];
  for await (const batch of allRows(context, content.report)) {
    rows.push(...batch);
  }

  const data = {
    title,
    language,
    footer: t('footer', {title}),
    notes: [
      [workspace.name, formatDay(today, language, 'long')],
      filters.length > 0 ? filters : [t('noFilters')],
    ],
    chart: chartTable(groups, content),
    records: recordsTable(rows, content),
    totals: totalsOf(context, rows, content),
  };
  return print(data, signal);
}
