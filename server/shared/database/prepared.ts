import { fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import { PgDialect, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { CompanyContext, Context } from '../context';
import type { CompanyTable } from './columns';
import type { Transaction } from './connect';

type Values = Record<string, unknown>;

interface Statement<Result> {
  execute(values: Values): Promise<Result>;
}

export type Prepared<Result> = (
  context: CompanyContext,
  values?: Values,
) => Promise<Result>;

export const isOwned = (table: { companyId: AnyPgColumn }): SQL =>
  sql`${table.companyId} = ${sql.placeholder('companyId')}`;

/** The company's rows of the project in the placeholder `projectId`. */
export const isInProject = (
  table: Record<'companyId' | 'projectId', AnyPgColumn>,
): SQL =>
  sql`${isOwned(table)} and ${table.projectId} = ${sql.placeholder('projectId')}`;

/** The company's rows whose ids are in the placeholder `ids`. */
export const ownedAmongIds = (table: CompanyTable): SQL =>
  sql`${isOwned(table)} and ${table.id} = any(${sql.placeholder('ids')}::uuid[])`;

/** For a hot path: the query is built and planned once a connection, and run with its placeholders' values. */
export function prepared<Result>(
  name: string,
  build: (tx: Transaction) => { prepare(name: string): Statement<Result> },
): Prepared<Result> {
  const statements = new WeakMap<Transaction, Statement<Result>>();
  return ({ tx, companyId }, values) => {
    const statement = statements.get(tx) ?? build(tx).prepare(name);
    statements.set(tx, statement);
    return statement.execute({ ...values, companyId });
  };
}

/** The same for a statement that the query builder can't express. Its rows come as the driver reads them. */
export function preparedSql<Row extends object>(
  name: string,
  statement: SQL,
): (context: Context, values: Values) => Promise<Row[]> {
  const dialect = new PgDialect({ casing: 'snake_case' });
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return async ({ tx }, given) => {
    const values = fillPlaceholders(params, given);
    return (await tx.$client.query<Row>({ name, text, values })).rows;
  };
}
