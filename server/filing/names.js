import {addMonths} from '@foredue/domain/dates';
import {distinctNameOf} from '@foredue/domain/filing';
import {eq, gte, or} from 'drizzle-orm';
import {compact, partition, pick, uniq} from 'es-toolkit';
import {branches, companies} from '../companies/tables.js';
import {ofWorkspace} from '../core/access/membership.js';
import {isAnyOf, isOneOf} from '../core/database/queries.js';
import {documents, isCurrent} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';

async function placesByTitle(context, table, items, condition) {
  const rows =
    items.length === 0
      ? []
      : await context.db
          .selectDistinct({
            ...pick(table, ['title', 'companyId', 'branchId']),
            company: companies.name,
            branch: branches.name,
          })
          .from(table)
          .innerJoin(companies, eq(companies.id, table.companyId))
          .leftJoin(branches, eq(branches.id, table.branchId))
          .where(
            ofWorkspace(
              context,
              table,
              isAnyOf(table.title, uniq(items.map(({title}) => title))),
              or(condition, isOneOf(table, items)),
            ),
          );
  const byTitle = new Map(rows.map(({title}) => [title, []]));
  rows.forEach(row => byTitle.get(row.title).push(row));
  return byTitle;
}

/** Gives each row's `item`, if it has one, its `place` and a `name` that tells it from its namesakes. */
export async function withNamedItems(context, rows) {
  const [payments, papers] = partition(
    compact(rows.map(({item}) => item)),
    ({dueDate}) => dueDate,
  );
  const ofDocuments = await placesByTitle(
    context,
    documents,
    papers,
    isCurrent,
  );
  const ofExpenses = await placesByTitle(
    context,
    expenses,
    payments,
    gte(expenses.dueDate, addMonths(context.today, -12)),
  );

  function named(item) {
    const places =
      (item.dueDate ? ofExpenses : ofDocuments).get(item.title) ?? [];
    const {company, branch} =
      places.find(
        ({companyId, branchId}) =>
          companyId === item.companyId && branchId === item.branchId,
      ) ?? {};
    return {
      ...item,
      place: compact([company, branch]).join(' · '),
      name: distinctNameOf(item, places, id =>
        id === item.companyId ? company : branch,
      ),
    };
  }

  return rows.map(row => ({...row, item: row.item && named(row.item)}));
}
