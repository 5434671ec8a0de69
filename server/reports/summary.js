// A tally is {currency, count, amount}, for some rows in one currency.
import {totalIn} from '@foredue/domain/money';
import {CURRENT_STATUSES} from '@foredue/domain/status';
import {count, sql, sum} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import {documentsMatching} from '../documents/listing.js';

const tallyFields = ({table, amountField}) => ({
  currency: table.currency,
  count: count(),
  amount: sum(table[amountField]),
});

function tallyByStatus(context, {source, filters}) {
  const statuses = filters.status ? [filters.status] : CURRENT_STATUSES;
  return Promise.all(
    statuses.map(async status => ({
      group: {status},
      tallies: await context.db
        .select(tallyFields(source))
        .from(source.table)
        .where(documentsMatching(context, {...filters, status}))
        .groupBy(source.table.currency),
    })),
  );
}

async function tallyByPeriod(
  {db},
  {source, where, chartedDay, groupedBy: period},
) {
  const {table, dayField} = source;
  // As a plain timestamp, the day never passes through a time zone.
  const day = sql`(${chartedDay ?? table[dayField]})::timestamp`;
  const from = sql`date_trunc(${period}, ${day})::date`.as('first_day');
  const all = await db
    .select({from, ...tallyFields(source)})
    .from(table)
    .where(where)
    .groupBy(from, table.currency)
    .orderBy(from);
  return Object.values(groupBy(all, tally => tally.from)).map(tallies => ({
    group: {period, from: tallies[0].from},
    tallies,
  }));
}

const sumOf = ({workspace}, tallies) => ({
  count: tallies.reduce((all, tally) => all + tally.count, 0),
  total: totalIn(workspace.currency, tallies),
});

/** {count, total} for the whole report, and the same for each of its `groups`. */
export async function summarise(context, report) {
  const tally = report.groupedBy === 'status' ? tallyByStatus : tallyByPeriod;
  const tallied = await tally(context, report);
  const all = tallied.flatMap(({tallies}) => tallies);
  return {
    ...sumOf(context, all),
    groups: tallied.map(({group, tallies}) => ({
      ...group,
      ...sumOf(context, tallies),
    })),
  };
}
