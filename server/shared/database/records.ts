import {
  and,
  eq,
  getTableName,
  ilike,
  or,
  sql,
  type GetColumnData,
  type SQL,
} from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { notFound } from '../../../core/domain/refusal';
import type { CompanyContext, MemberContext } from '../context';
import type { CompanyTable } from './columns';
import { isOwned, prepared, type Prepared } from './prepared';

/** The row that a query must find. */
export async function one<Row>(query: PromiseLike<Row[]>): Promise<Row> {
  const [row] = await query;
  if (!row) {
    throw notFound();
  }
  return row;
}

/** The company's rows that meet every condition given. */
export const owned = (
  { companyId }: CompanyContext,
  table: Pick<CompanyTable, 'companyId'>,
  ...conditions: (SQL | undefined)[]
): SQL | undefined => and(eq(table.companyId, companyId), ...conditions);

export const ownedById = (
  context: CompanyContext,
  table: CompanyTable,
  id: string,
): SQL | undefined => owned(context, table, eq(table.id, id));

/** Keeps a contractor to their own party's rows. Staff see all. */
export const visibleParty = (
  { role, partyId }: MemberContext,
  column: AnyPgColumn,
): SQL | undefined =>
  role === 'contractor' ? sql`${column} = ${partyId}` : undefined;

export const eqIfGiven = (
  column: AnyPgColumn,
  value: unknown,
): SQL | undefined =>
  value === undefined || value === null ? undefined : eq(column, value);

/** Like `inArray`, in one parameter however many ids there are. */
export const amongIds = (column: AnyPgColumn, ids: readonly string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

export const containsText = (
  text: string | undefined,
  ...columns: AnyPgColumn[]
): SQL | undefined =>
  text
    ? or(
        ...columns.map(column =>
          ilike(column, `%${text.replace(/[\\%_]/g, '\\$&')}%`),
        ),
      )
    : undefined;

const finders = new Map<string, Prepared<Record<string, unknown>[]>>();

/** With `lock`, others who lock or change the row wait for this transaction. */
export function findOwned<Table extends CompanyTable>(
  context: CompanyContext,
  table: Table,
  id: string,
  lock?: 'lock',
): Promise<Table['$inferSelect']> {
  const name = `${lock ?? 'find'}_one_of_${getTableName(table)}`;
  const find =
    finders.get(name) ??
    prepared(name, tx => {
      const query = tx
        .select()
        .from(table as PgTable)
        .where(and(isOwned(table), eq(table.id, sql.placeholder('id'))));
      return lock ? query.for('no key update') : query;
    });
  finders.set(name, find);
  return one(find(context, { id }));
}

/** Applies the fields that a PATCH gave, which may be none. */
export const updateOwned = <Table extends CompanyTable>(
  context: CompanyContext,
  table: Table,
  id: string,
  changes: Partial<Table['$inferSelect']>,
): Promise<Table['$inferSelect']> =>
  one(
    context.tx
      .update(table as PgTable)
      .set({ ...changes, id })
      .where(ownedById(context, table, id))
      .returning(),
  );

/** A row that others refer to is refused as in use. */
export async function deleteOwned(
  context: CompanyContext,
  table: CompanyTable,
  id: string,
): Promise<void> {
  await one(
    context.tx
      .delete(table)
      .where(ownedById(context, table, id))
      .returning({ id: table.id }),
  );
}

/** Selects one column of the row that `key` refers to, such as a party's name. */
export function lookUp<Column extends AnyPgColumn, Key extends AnyPgColumn>(
  column: Column,
  key: Key,
): SQL<GetColumnData<Column> | Extract<GetColumnData<Key>, null>> {
  const table = column.table as CompanyTable;
  // Nested, since Drizzle drops table names from the top level of a one-table select.
  return sql`(${sql`select ${column} from ${table} where ${table.id} = ${key}`})`.mapWith(
    column,
  );
}
