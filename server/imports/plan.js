// Works out what importing a file would do. It runs in a worker thread, and writes nothing.
import {randomUUID} from 'node:crypto';
import {
  documentFields,
  withExpiryAfterIssue,
} from '@foredue/domain/schemas/documents';
import {ROW_STATES} from '@foredue/domain/schemas/imports';
import {countBy, mapValues, pick} from 'es-toolkit';
import {createFiler} from './filing.js';
import {markMatches} from './matches.js';
import {draftDocuments, rowAsText} from './sheet/drafts.js';
import {changeColumn, guessLayout} from './sheet/layout.js';
import {SheetError, readWorkbook} from './sheet/workbook.js';

const MAX_NAMES_SHOWN = 20;

const checkedDocument = withExpiryAfterIssue(documentFields.loose());

function layoutOf(workbook, earlier, {sheet, headerRow, columns = []}) {
  const isAnother =
    !earlier ||
    (sheet ?? earlier.sheet) !== earlier.sheet ||
    (headerRow ?? earlier.headerRow) !== earlier.headerRow;
  const start = isAnother
    ? guessLayout(workbook, {sheet: sheet ?? earlier?.sheet, headerRow})
    : earlier;
  return columns
    .filter(
      ({index, field}) =>
        start.columns[index] && start.columns[index].field !== field,
    )
    .reduce(
      (layout, {index, field}) => changeColumn(layout, index, field),
      start,
    );
}

function rowOf(draft, filer, {choices, corrections, known}) {
  const {
    update,
    add = choices.addAll,
    ...corrected
  } = corrections[draft.key] ?? {};
  const neverExpires =
    choices.undatedNeverExpire &&
    draft.problems.some(({code, text}) => code === 'no_date' && !text);
  const given = {...(neverExpires && {expiryDate: null}), ...corrected};
  const {
    values: {isArchived, autoRenewMonths, ...filed},
    isReadOnly,
    ...filing
  } = filer.file(draft);
  // A term that ended long ago would otherwise be renewed, and charged, many times over.
  const renews =
    choices.autoRenew && autoRenewMonths && filed.expiryDate >= known.today;
  const values = {
    ...filed,
    notRenewing: Boolean(isArchived),
    ...(renews && {autoRenewMonths}),
    ...given,
  };

  const unsolved = draft.problems.filter(
    ({field, code}) => !(field in given) && code !== 'issued_after_expiry',
  );
  const refused = () =>
    (checkedDocument.safeParse(values).error?.issues ?? []).map(
      ({path: [field], message}) =>
        message === 'expiryBeforeIssue'
          ? {
              field: 'issueDate',
              code: 'issued_after_expiry',
              text: values.issueDate,
            }
          : {field, code: 'bad_value', text: ''},
    );
  const problems = [
    ...(unsolved.length > 0 ? unsolved : refused()),
    ...(isReadOnly ? [{field: 'companyId', code: 'read_only', text: ''}] : []),
  ];
  return {
    ...filing,
    ...pick(draft, ['key', 'row']),
    id: randomUUID(),
    state: problems.length > 0 ? 'problem' : 'ready',
    values,
    problems,
    add,
    update: update ?? Boolean(choices.updateAll),
  };
}

function rowsOf(drafts, filer, input, cellsOf) {
  const seen = new Set();
  const rows = drafts.map(draft => {
    const row = rowOf(draft, filer, input);
    // Rows can differ in a column that is left out.
    const content = JSON.stringify([row.values, cellsOf(row)]);
    const isRepeat = row.state === 'ready' && !row.add && seen.has(content);
    seen.add(content);
    return isRepeat ? {...row, state: 'same'} : row;
  });
  markMatches(
    rows.filter(({state, add}) => state === 'ready' && !add),
    input.known.versions.flatMap(part => JSON.parse(part)),
  );
  return rows;
}

function plan(input) {
  const {bytes, choices, known} = input;
  const workbook = readWorkbook(bytes);
  const layout = layoutOf(workbook, input.layout, input.layoutChanges ?? {});
  const {drafts, dayOrderQuestion} = draftDocuments(workbook, layout, {
    dayOrder: choices.dayOrder,
    language: known.language,
  });
  const filer = createFiler(known, choices);
  const cellsOf = ({row}) => rowAsText(workbook, layout, row);
  const rows = rowsOf(drafts, filer, input, cellsOf);

  const isWanted = ({state, update}) =>
    state === 'ready' || (state === 'update' && update);
  const usedIds = new Set(
    rows
      .filter(({state}) => state === 'ready')
      .flatMap(({values}) => [
        values.companyId,
        values.branchId,
        values.categoryId,
      ]),
  );
  const stored = rows.map((row, position) => ({
    position: position + 1,
    state: row.state,
    isWanted: isWanted(row),
    content: {
      ...row,
      cells: row.state === 'problem' ? cellsOf(row) : undefined,
    },
  }));
  return {
    // As text, which crosses to the main thread and on to the database at almost no cost.
    rows: JSON.stringify(stored),
    preview: {
      ...layout,
      sheets: workbook.map(sheet => ({
        name: sheet.name,
        rows: sheet.rows.length,
      })),
      dayOrderQuestion,
      counts: {
        ...Object.fromEntries(ROW_STATES.map(state => [state, 0])),
        ...countBy(rows, ({state}) => state),
      },
      wanted: rows.filter(isWanted).length,
      undated: drafts.filter(({problems}) =>
        problems.some(({code, text}) => code === 'no_date' && !text),
      ).length,
      defaults: filer.defaults(),
      additions: mapValues(filer.additions, made =>
        made.filter(({id}) => usedIds.has(id)),
      ),
      namesInNotes: [...filer.namesInNotes].slice(0, MAX_NAMES_SHOWN),
    },
  };
}

/** Gives {preview, rows}, or {refusal} with the reason why the file cannot be used. */
export default function planImport(input) {
  try {
    return plan(input);
  } catch (error) {
    if (error instanceof SheetError) {
      return {refusal: error.reason};
    }
    throw error;
  }
}
