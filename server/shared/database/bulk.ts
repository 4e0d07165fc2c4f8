import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { v7 as newId } from 'uuid';
import type { Context } from '../context';

/** Rows as a table named `given`, in one parameter. `columns` lends each field its type. A placeholder takes the rows as JSON. */
export function givenRows(
  columns: Record<string, AnyPgColumn>,
  rows: readonly object[] | Placeholder,
): SQL {
  const fields = Object.entries(columns).map(
    ([field, column]) =>
      sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`json_to_recordset(${Array.isArray(rows) ? JSON.stringify(rows) : rows}) as given(${sql.join(fields, sql`, `)})`;
}

function insertGiven(
  table: PgTable,
  columns: Record<string, AnyPgColumn>,
  rows: readonly object[] | Placeholder,
): SQL {
  const names = Object.values(columns).map(column =>
    sql.identifier(toSnakeCase(column.name)),
  );
  return sql`insert into ${table} (${sql.join(names, sql`, `)}) select * from ${givenRows(columns, rows)}`;
}

/** Part of a prepared statement. The placeholder takes rows as JSON, and no column gets its default. */
export const insertWholeRows = (table: PgTable, placeholder: string): SQL =>
  insertGiven(table, getTableColumns(table), sql.placeholder(placeholder));

/** The statement of `insertMany`, to be joined with others. It needs at least one row. */
export function insertStatement<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: SQL,
): SQL {
  const allColumns: Record<string, AnyPgColumn> = getTableColumns(table);
  const complete = (rows as readonly Record<string, unknown>[]).map(row =>
    allColumns.id && !row.id ? { ...row, id: newId() } : row,
  );
  const columns = Object.entries(allColumns).filter(([field]) =>
    complete.some(row => row[field] !== undefined),
  );
  return sql`${insertGiven(table, Object.fromEntries(columns), complete)} ${onConflict}`;
}

/** Many times faster than `insert().values()`. A field that only some rows give is null in the rest. */
export async function insertMany<Table extends PgTable>(
  { tx }: Context,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: SQL = sql``,
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  await tx.execute(insertStatement(table, rows, onConflict));
}
