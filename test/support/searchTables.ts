import { runSql } from './database';

/** The tables of every schema, the job queue's too, in which any of the texts stands. */
export async function tablesHolding(texts, databaseUrl = undefined) {
  const tables = await runSql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
    [],
    databaseUrl,
  );
  const searches = tables.map(
    ({ name }) =>
      `select '${name}' as name where exists (select from ${name} as whole where lower(whole::text) like any($1))`,
  );
  const found = await runSql(
    searches.join(' union all '),
    [texts.map(text => `%${text.toLowerCase()}%`)],
    databaseUrl,
  );
  return found.map(({ name }) => name).sort();
}
