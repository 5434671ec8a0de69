import {eq, isNull} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {Refusal} from '../core/http/refusals.js';
import {translatorFor} from '../core/locales/index.js';
import {documents} from '../documents/tables.js';
import {expenseSeries, expenses, isRunning} from '../expenses/tables.js';

/** Refuses, saying what uses it, when anything is filed under the record. */
export async function requireUnused(context, field, record, code = 'in_use') {
  const {db, language} = context;
  const count = (table, ...conditions) =>
    db.$count(
      table,
      ofWorkspace(context, table, eq(table[field], record.id), ...conditions),
    );
  const counts = {
    documents: await count(documents, isNull(documents.nextVersionId)),
    expenses: await count(expenses),
  };
  if (counts.expenses === 0) {
    counts.series = await count(expenseSeries, isRunning(context));
  }

  const t = translatorFor(language);
  const uses = Object.keys(counts)
    .filter(kind => counts[kind] > 0)
    .map(kind => t(`errors.uses.${kind}`, {count: counts[kind]}));
  if (uses.length > 0) {
    const list = new Intl.ListFormat(language).format(uses);
    throw new Refusal(409, code, {values: {name: record.name, uses: list}});
  }
}
