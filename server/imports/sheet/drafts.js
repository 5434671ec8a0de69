// Turns a table's rows into drafts of documents, each with its own problems.
import {compact, keyBy, sortBy, uniq} from 'es-toolkit';
import {textOf} from './cells.js';
import {countProofs, looksLikeDate} from './days.js';
import {tableOf} from './header.js';
import {namePartsIn} from './names.js';
import {categoryIn, isExtension, nameIn, namesPaper} from './papers.js';
import {recordsOf} from './records.js';
import {MAX_LINE_LENGTH, readColumn, shortened} from './values.js';

const MAX_NOTES_LENGTH = 2000;
const TITLE_FALLBACKS = ['category', 'issuer', 'number', 'holder', 'company'];

/** Each paper of a row, with its expiry columns as `ends` and its other `columns`. */
function papersIn(columns) {
  const expiries = columns.filter(({field}) => field === 'expiryDate');
  const others = columns.filter(({field}) => field !== 'expiryDate');
  const names =
    expiries.length > 0 ? uniq(expiries.map(({paper}) => paper)) : [null];

  return names.map(name => {
    const ends = sortBy(
      expiries.filter(({paper}) => paper === name),
      [isExtension],
    );
    const own = others.filter(({paper}) => paper === name);
    const shared = name ? others.filter(({paper}) => paper === null) : [];
    const nameInHeader = nameIn(ends[0]?.header ?? '');
    const telling = own.filter(({field}) =>
      ['title', 'number', 'category'].includes(field),
    );
    return {
      name,
      ends,
      columns: [...shared, ...own],
      title: name ?? (namesPaper(nameInHeader) ? nameInHeader : undefined),
      ownHint: categoryIn(name ?? ''),
      headerHint: [...ends, ...telling]
        .map(({header}) => categoryIn(header))
        .find(Boolean),
    };
  });
}

function titleOf(values, paper) {
  const title =
    paper.name && values.title
      ? `${paper.name} – ${values.title}`
      : (values.title ??
        paper.title ??
        TITLE_FALLBACKS.map(field => values[field]).find(Boolean));
  return title && shortened(title, MAX_LINE_LENGTH);
}

/** An extended end counts where there is one, and otherwise the first. */
function expiryOf({ends}, at) {
  const entry = ends.map(({entries}) => entries[at]).findLast(({text}) => text);
  return {field: 'expiryDate', ...(entry ?? {code: 'no_date', text: ''})};
}

/** What is wrong between a document's values, though each could be read. */
function conflictsIn(values, entries, notes) {
  const currencies = uniq(
    compact(entries.map(entry => entry.values?.currency)),
  );
  const conflicts = compact([
    !values.title && ['title', 'no_title'],
    values.expiryDate &&
      values.issueDate > values.expiryDate && [
        'issueDate',
        'issued_after_expiry',
      ],
    values.noticeDays && values.noticeMonths && ['noticeDays', 'bad_value'],
    currencies.length > 1 && ['renewalCost', 'bad_amount'],
    notes.length > MAX_NOTES_LENGTH && ['notes', 'too_long'],
  ]);
  return conflicts.map(([field, code]) => ({
    field,
    code,
    text:
      entries.findLast(entry => entry.field === field && entry.text)?.text ??
      '',
  }));
}

function draftOf(paper, row, at) {
  const entries = [
    expiryOf(paper, at),
    ...paper.columns.map(column => ({
      field: column.field,
      ...column.entries[at],
    })),
  ];
  const read = Object.assign({}, ...entries.map(entry => entry.values));
  const title = titleOf(read, paper);
  const notes = compact(entries.map(({note}) => note)).join('\n');
  const values = {
    ...read,
    ...(title && {title}),
    ...(notes && {notes: shortened(notes, MAX_NOTES_LENGTH)}),
  };
  return {
    key: `${row}.${paper.ends[0]?.index ?? 0}`,
    row,
    values,
    categoryHint:
      paper.ownHint ??
      categoryIn(`${title ?? ''} ${values.category ?? ''}`) ??
      paper.headerHint ??
      null,
    problems: [
      ...entries
        .filter(({code}) => code)
        .map(({field, code, text}) => ({field, code, text})),
      ...conflictsIn(values, entries, notes),
    ],
  };
}

/** The papers that a row has. One with no date at all stands for the whole row. */
function papersHeld(papers, at) {
  const isDated = paper => expiryOf(paper, at).text !== '';
  // A passport with a number exists, so its missing date must not go unseen.
  const hasNumber = ({columns}) =>
    columns.some(
      ({paper, field, entries}) =>
        paper && field === 'number' && /\p{N}/u.test(entries[at].text ?? ''),
    );
  const held = papers.filter(paper => isDated(paper) || hasNumber(paper));
  return held.some(isDated) ? held : [held[0] ?? papers[0]];
}

function questionOf(columns) {
  const open = columns.filter(({example}) => example);
  const column = open.find(({field}) => field === 'expiryDate') ?? open[0];
  return column ? {header: column.header, ...column.example} : null;
}

/** A column that is not imported, such as a date of birth, shows the sheet's order too. */
function proofsIn(records, columns) {
  const dated = columns.filter(
    ({field, samples}) =>
      ['issueDate', 'expiryDate'].includes(field) ||
      samples.some(looksLikeDate),
  );
  return countProofs(
    records.flatMap(({cells}) => dated.map(({index}) => cells[index])),
  );
}

const wholeName = (cells, parts) =>
  parts
    .map(({index}) => textOf(cells[index]))
    .filter(text => text !== '' && !/^n\/a$/i.test(text))
    .join(' ') || null;

/** The columns that have a field, with their `entries`. A name's parts are read as one. */
function readColumns(records, options) {
  const used = options.columns.filter(({field}) => field !== null);
  return used.flatMap(column => {
    const parts = namePartsIn(used.filter(({field}) => field === column.field));
    const isPart = column.field !== 'notes' && parts.includes(column);
    if (isPart && column !== parts[0]) {
      return [];
    }
    const cells = records.map(record =>
      isPart ? wholeName(record.cells, parts) : record.cells[column.index],
    );
    return {...column, ...readColumn(cells, column, options)};
  });
}

/**
 * Gives {drafts, dayOrderQuestion}. `dayOrder` is the answer to that question,
 * and counts only in columns whose order is unsettled or contradicted.
 */
export function draftDocuments(
  workbook,
  layout,
  {dayOrder = null, language = 'en'} = {},
) {
  const {body} = tableOf(workbook[layout.sheet].rows, layout.headerRow);
  const records = recordsOf(body, layout.columns);
  const columns = readColumns(records, {
    dayOrder,
    language,
    columns: layout.columns,
    proofs: proofsIn(records, layout.columns),
  });

  const papers = papersIn(columns);
  const drafts = records.flatMap(({row}, at) =>
    papersHeld(papers, at).map(paper => draftOf(paper, row, at)),
  );
  return {drafts, dayOrderQuestion: questionOf(columns)};
}

// Rows are asked for one by one, and finding the table takes a pass over them all.
const rowsByLayout = new WeakMap();

/** A row's cells as texts, one for each column. `row` is the spreadsheet's number. */
export function rowAsText(workbook, layout, row) {
  const {rows} = workbook[layout.sheet];
  if (!rowsByLayout.has(layout)) {
    const {body} = tableOf(rows, layout.headerRow);
    rowsByLayout.set(
      layout,
      keyBy(body, each => each.row),
    );
  }
  const cells = rowsByLayout.get(layout)[row]?.cells ?? rows[row - 1] ?? [];
  return layout.columns.map(({index}) => textOf(cells[index]));
}
