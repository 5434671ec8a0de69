// A layout says where a workbook's table is and what each of its columns means.
import {orderBy, range, sumBy, uniq} from 'es-toolkit';
import {isFilled, lineOf} from './cells.js';
import {possibleDay} from './days.js';
import {expiryRank} from './expiries.js';
import {findHeaderRow, tableOf} from './header.js';
import {withFields} from './meanings.js';
import {areRivals, withPapers} from './papers.js';

const MAX_CELLS_JUDGED = 60;
const MAX_SAMPLES = 3;

function guessSheet({rows, isHidden}, headerRow = findHeaderRow(rows)) {
  const {headers, body} = tableOf(rows, headerRow);
  const width = Math.max(
    headers.length,
    ...body.map(({cells}) => cells.length),
  );
  const filled = range(width).map(index =>
    body.map(({cells}) => cells[index]).filter(isFilled),
  );
  const columns = withFields(
    filled.map((cells, index) => ({
      index,
      header: headers[index] ?? '',
      cells: cells.slice(0, MAX_CELLS_JUDGED),
    })),
  );
  const expiries = columns.filter(({field}) => field === 'expiryDate');
  return {
    headerRow,
    columns,
    isShown: !isHidden && body.length > 0,
    namesExpiry: expiries.some(({header}) => expiryRank(header) > 0),
    hasDates: expiries.some(({cells}) => cells.some(possibleDay)),
    expiryCount: sumBy(expiries, ({index}) => filled[index].length),
  };
}

function guessBestSheet(workbook) {
  const guesses = workbook.map((each, sheet) => ({sheet, ...guessSheet(each)}));
  return orderBy(
    guesses,
    ['isShown', 'namesExpiry', 'hasDates', 'expiryCount'],
    ['desc'],
  )[0];
}

/** Gives {sheet, headerRow, columns}. A sheet or header row that is given is kept. */
export function guessLayout(workbook, chosen = {}) {
  const sheet =
    chosen.sheet ?? (workbook.length > 1 ? guessBestSheet(workbook).sheet : 0);
  const {headerRow, columns} = guessSheet(
    workbook[sheet],
    chosen.headerRow ?? undefined,
  );
  return {
    sheet,
    headerRow,
    columns: withPapers(columns).map(({cells, ...column}) => ({
      ...column,
      samples: uniq(cells.map(lineOf)).slice(0, MAX_SAMPLES),
    })),
  };
}

/** The layout after one column is given another field, or null for none. */
export function changeColumn(layout, index, field) {
  const changed = layout.columns.map(column =>
    column.index === index ? {...column, field} : column,
  );
  // Without its expiry, a passport's number must not pass to the other papers.
  const lostItsPaper = column =>
    column.index !== index &&
    column.paper !== null &&
    !changed.some(
      other => other.field === 'expiryDate' && other.paper === column.paper,
    );
  const columns = withPapers(
    changed.map(column =>
      lostItsPaper(column) ? {...column, field: null} : column,
    ),
  );

  const byRight = [columns[index], ...columns];
  const givesWay = column =>
    (byRight.find(other => areRivals(column, other)) ?? column) !== column;
  return {
    ...layout,
    columns: columns.map(column =>
      givesWay(column) ? {...column, field: null, paper: null} : column,
    ),
  };
}
