import {cp} from 'node:fs/promises';
import {until} from '../../dev/testing/until.js';

const TABLES = `
  select quote_ident(table_name) as name,
         string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns
  join information_schema.tables using (table_schema, table_name)
  where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
  group by table_name`;

// Foreign keys are checked when a statement ends, so the tables need no order.
const asOneStatement = statements =>
  `with ${statements.map((each, index) => `step${index} as (${each})`).join()} select;`;

/** Gives a function that puts the server's rows and files back as they are now. */
export async function takeSnapshot({services: {pools, settings}}, folder) {
  const query = statement => pools.queries.query(statement);
  // Or the server would do its unfinished work again after each restore.
  await until(
    async () =>
      (
        await query(
          'select from files where text_due_at is not null and unused_since is null',
        )
      ).rowCount === 0,
    {seconds: 120},
  );
  const {rows: tables} = await query(TABLES);
  await query('drop schema if exists snapshot cascade; create schema snapshot');
  for (const {name} of tables) {
    await query(`create table snapshot.${name} as table public.${name}`);
  }
  await cp(settings.FILES_DIR, folder, {recursive: true});

  const empty = asOneStatement(
    tables.map(({name}) => `delete from public.${name}`),
  );
  const refill = asOneStatement(
    tables.map(
      ({name, columns}) =>
        `insert into public.${name} (${columns}) overriding system value
         select ${columns} from snapshot.${name}`,
    ),
  );
  return async () => {
    await Promise.all([
      query(empty + refill),
      cp(folder, settings.FILES_DIR, {recursive: true, force: false}),
    ]);
  };
}
