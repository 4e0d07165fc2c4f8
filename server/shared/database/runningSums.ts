import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Job } from '../jobs';

const nameOf = (column: AnyPgColumn): SQL =>
  sql`${sql.identifier(toSnakeCase(column.name))}`;

const listOf = (parts: SQL[]): SQL => sql.join(parts, sql`, `);

/**
 * Triggers only add rows to a table of running sums, so writers never wait for each other there, and
 * a reader adds them up. This job keeps such a table short: rows that differ in `sums` alone become one.
 */
export function foldNightly(
  ...sums: [AnyPgColumn, ...AnyPgColumn[]]
): Job<unknown> {
  const [{ table }] = sums;
  const keys = listOf(
    Object.values<AnyPgColumn>(getTableColumns(table))
      .filter(column => !sums.includes(column))
      .map(nameOf),
  );
  const fold = sql`
    with placed as (select ctid as place, count(*) over (partition by ${keys}) as alike from ${table}),
      taken as (delete from ${table} where ctid = any(array(select place from placed where alike > 1)) returning *)
    insert into ${table} (${keys}, ${listOf(sums.map(nameOf))})
    select ${keys}, ${listOf(sums.map(column => sql`sum(${nameOf(column)})`))} from taken group by ${keys} order by ${keys}`;
  return {
    name: `fold_${getTableName(table)}`,
    schedule: '5 21 * * *',
    async run({ database }) {
      await database.transact(tx => tx.execute(fold));
    },
  };
}

/** Stands in for a table of sums, under its name, with some of its records taken off again. */
export function sumsWithout(
  sums: PgTable,
  figures: string[],
  records: PgTable,
  where: SQL | undefined,
): SQL {
  const columns = Object.values<AnyPgColumn>(getTableColumns(sums));
  const takenOff = columns.map(column =>
    figures.includes(column.name) ? sql`-${nameOf(column)}` : nameOf(column),
  );
  return sql`(select ${listOf(columns.map(nameOf))} from ${sums}
    union all select ${listOf(takenOff)} from ${records} where ${where}) as ${sums}`;
}
