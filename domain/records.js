// "Records" are a workspace in memory: {today, byId}, and for each kind a list
// in the order of dates. They are never changed, only replaced.
import {mapValues} from 'es-toolkit';
import {LAST_DAY} from './dates.js';
import {noticeByOf, openNoticeOf} from './deadlines.js';
import {findableTextOf} from './finding.js';
import {documentStatus, expenseStatus, isArchived} from './status.js';

const KINDS = [
  'workspace',
  'member',
  'company',
  'branch',
  'category',
  'document',
  'expense',
];

export const NO_RECORDS = {
  today: null,
  byId: new Map(),
  ...Object.fromEntries(KINDS.map(kind => [kind, []])),
};

/** What the API gave, as it is kept. */
export const recordOf = (kind, values) => ({
  ...values,
  kind,
  // A category has a kind of its own.
  ...(kind === 'category' && {categoryKind: values.kind}),
  // Folding the text takes too long to do at each launch.
  ...((kind === 'document' || kind === 'expense') && {
    searchText: findableTextOf(values),
  }),
});

function asOf(today, record) {
  switch (record.kind) {
    case 'document':
      return {
        ...record,
        status: documentStatus(record, today),
        date: record.expiryDate,
        noticeBy: noticeByOf(record),
        openNotice: isArchived(record) ? null : openNoticeOf(record, today),
      };
    case 'expense':
      return {
        ...record,
        // The server marks it paid on its day, but the phone may not have heard.
        status:
          record.paidAutomatically && expenseStatus(record, today) === 'overdue'
            ? 'paid'
            : expenseStatus(record, today),
        date: record.dueDate,
      };
    default:
      return record;
  }
}

/** The server's order, in which what has no date comes last. */
export function byDate(one, other) {
  const day = one.date ?? LAST_DAY;
  const otherDay = other.date ?? LAST_DAY;
  return (day === otherDay ? one.id < other.id : day < otherDay) ? -1 : 1;
}

/** The place of the first record that is not `isBefore`, by halving. */
export function placeIn(list, isBefore, start = 0) {
  let [low, high] = [start, list.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(list[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Two lists that are in order, as one. Sorting them together would be ten times slower. */
export function merged(list, others) {
  const all = [];
  let next = 0;
  for (const other of others) {
    while (next < list.length && byDate(list[next], other) < 0) {
      all.push(list[next++]);
    }
    all.push(other);
  }
  return all.concat(list.slice(next));
}

/** `changes` has each new record by its id, or null for one that has gone. */
export function withChanges(records, changes) {
  if (changes.size === 0) {
    return records;
  }
  const byId = new Map(records.byId);
  const arrivals = {};
  changes.forEach((change, id) => {
    const kind = (change ?? byId.get(id))?.kind;
    if (kind) {
      arrivals[kind] ??= [];
    }
    if (change) {
      byId.set(id, asOf(records.today, change));
      arrivals[kind].push(byId.get(id));
    } else {
      byId.delete(id);
    }
  });
  return {
    ...records,
    ...mapValues(arrivals, (arriving, kind) =>
      merged(
        records[kind].filter(({id}) => !changes.has(id)),
        arriving.sort(byDate),
      ),
    ),
    byId,
  };
}

/** The same records with their statuses on that day. */
export const onDay = (today, records) =>
  records.today === today
    ? records
    : withChanges({...NO_RECORDS, today}, records.byId);

/** `find(id)` gives a record. An expense is its own latest version. */
export function latestVersionOf(find, id) {
  const record = find(id);
  return (
    (record?.nextVersionId && latestVersionOf(find, record.nextVersionId)) ||
    record
  );
}

/** Newest first. */
export function versionsOf(find, id) {
  const versions = [];
  for (
    let each = latestVersionOf(find, id);
    each;
    each = find(each.previousVersionId)
  ) {
    versions.push(each);
  }
  return versions;
}
