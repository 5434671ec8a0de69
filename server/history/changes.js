// What keeps a phone's copy of the workspace. The first copy reads the tables,
// and then follows the log from where that stood when the copy began. Each
// record is given as it is now, so hearing of one twice does no harm.

import {ROLES, can} from '@foredue/domain/permissions';
import * as field from '@foredue/domain/schemas/fields';
import {dropWhile, groupBy, keyBy, pick, uniq} from 'es-toolkit';
import {z} from 'zod';
import {presentCategory} from '../categories/names.js';
import {categories} from '../categories/tables.js';
import {branches, companies} from '../companies/tables.js';
import {ofWorkspace, visible} from '../core/access/membership.js';
import {pageOf} from '../core/database/paging.js';
import {isAnyOf, within} from '../core/database/queries.js';
import {parse} from '../core/http/refusals.js';
import {SHOWN_COLUMNS, presentDocument} from '../documents/rows.js';
import {documents} from '../documents/tables.js';
import {presentExpense} from '../expenses/listing.js';
import {expenses} from '../expenses/tables.js';
import {inTeam, presentMember} from '../members/members.js';
import {members} from '../members/tables.js';
import {presentWorkspace} from '../workspaces/workspaces.js';
import {changeLog} from './tables.js';

const PAGE_SIZE = 1000;

const DIRECTORY = {
  member: {table: members, key: 'uid', isSeen: inTeam, present: presentMember},
  company: {table: companies},
  branch: {table: branches},
  category: {table: categories, present: presentCategory},
};

const DATED = {
  document: {
    table: documents,
    dayField: 'sortDate',
    fields: SHOWN_COLUMNS,
    present: presentDocument,
  },
  expense: {table: expenses, dayField: 'dueDate', present: presentExpense},
};

// The log's id, the role that the copy is for, and a position in the log. During
// the first copy it goes on with a kind, and the day and id of its last record.
const changesQuery = z.object({
  after: z
    .string()
    .transform(cursor => cursor.split('_'))
    .pipe(
      z.tuple([
        field.id,
        z.enum(ROLES),
        z
          .string()
          .regex(/^\d{1,15}$/)
          .transform(Number),
        z.enum(Object.keys(DATED)).optional(),
        field.day.optional(),
        field.id.optional(),
      ]),
    )
    .refine(parts => !parts[3] || Boolean(parts[5]))
    .optional(),
});

const workspaceItem = ({workspace}) => ({
  kind: 'workspace',
  id: workspace.id,
  record: presentWorkspace(workspace),
});

const itemsOf = (kind, records) =>
  records.map(record => ({kind, id: record.id, record}));

/** The records of a kind that the caller may see: all, or those with these ids. */
async function selectSeen(context, kind, ids) {
  const {
    table,
    key = 'id',
    isSeen,
    present = (_, row) => row,
  } = DIRECTORY[kind] ?? DATED[kind];
  const isInReach = kind in DATED ? visible : ofWorkspace;
  const rows = await context.db
    .select()
    .from(table)
    .where(
      isInReach(
        context,
        table,
        isSeen?.(context),
        ids && isAnyOf(table[key], ids),
      ),
    );
  return rows.map(row => present(context, row));
}

async function copyPage(context, position, [startKind = 'document', ...last]) {
  const items = [];
  for (const kind of dropWhile(
    Object.keys(DATED),
    each => each !== startKind,
  )) {
    const {table, fields, dayField, present} = DATED[kind];
    const page = await pageOf(
      context.db,
      {
        table,
        fields,
        where: visible(context, table),
        present: row => present(context, row),
      },
      [dayField, 'id'],
      {
        limit: PAGE_SIZE,
        cursor: kind === startKind && last[0] ? last : undefined,
      },
    );
    items.push(...itemsOf(kind, page.items));
    if (page.nextCursor) {
      return {items, place: [position, kind, page.nextCursor], hasMore: true};
    }
  }
  return {
    items,
    place: [position],
    hasMore: position < context.workspace.changeCount,
  };
}

async function firstPage(context) {
  const {db, workspace} = context;
  const items = [workspaceItem(context)];
  for (const kind of Object.keys(DIRECTORY)) {
    items.push(...itemsOf(kind, await selectSeen(context, kind)));
  }
  const page = await copyPage(context, workspace.changeCount, []);
  const dated = page.hasMore
    ? (await db.$count(documents, visible(context, documents))) +
      (await db.$count(expenses, visible(context, expenses)))
    : page.items.length;
  return {
    ...page,
    items: [...items, ...page.items],
    total: items.length + dated,
  };
}

async function logPage(context, position) {
  const {db, workspace, member} = context;
  const last = Math.min(position + PAGE_SIZE, workspace.changeCount);
  const entries =
    position === last
      ? []
      : await db
          .select(pick(changeLog, ['kind', 'recordId', 'responsibleUids']))
          .from(changeLog)
          .where(
            ofWorkspace(
              context,
              changeLog,
              within(changeLog.position, position + 1, last),
            ),
          );
  // A Member does not even hear the ids of what was never theirs.
  const mayKnowOf = ({kind, responsibleUids}) =>
    !(kind in DATED) ||
    can(member, 'seeAllItems') ||
    responsibleUids.includes(member.uid);

  const {workspace: ofItself, ...byKind} = groupBy(
    entries.filter(mayKnowOf),
    ({kind}) => kind,
  );
  const items = ofItself ? [workspaceItem(context)] : [];
  for (const [kind, ofKind] of Object.entries(byKind)) {
    const ids = uniq(ofKind.map(({recordId}) => recordId));
    const seen = keyBy(await selectSeen(context, kind, ids), ({id}) => id);
    items.push(...ids.map(id => ({kind, id, record: seen[id] ?? null})));
  }
  return {items, place: [last], hasMore: last < workspace.changeCount};
}

export async function listChanges(context, query) {
  const {workspace, member} = context;
  const [logId, role, position, ...lastCopied] =
    parse(changesQuery, query).after ?? [];
  const startOver =
    logId !== workspace.logId ||
    role !== member.role ||
    position > workspace.changeCount;
  const next = () =>
    lastCopied[0]
      ? copyPage(context, position, lastCopied)
      : logPage(context, position);
  const {place, ...page} = await (startOver ? firstPage(context) : next());
  return {
    ...page,
    cursor: [workspace.logId, member.role, ...place].join('_'),
    startOver,
  };
}
