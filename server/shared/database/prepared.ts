import { sql, type SQL } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import type { CompanyTable } from './columns';
import type { Transaction } from './connect';

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/** The company's rows whose ids are in the placeholder `ids`. */
export const ownedAmongIds = (table: CompanyTable): SQL =>
  sql`${table.companyId} = ${sql.placeholder('companyId')} and ${table.id} = any(${sql.placeholder('ids')}::uuid[])`;

/** For a hot path: the query is built and planned once a connection, and run with its placeholders' values. */
export function prepared<Result>(
  name: string,
  build: (tx: Transaction) => { prepare(name: string): Statement<Result> },
): (
  context: CompanyContext,
  values: Record<string, unknown>,
) => Promise<Result> {
  const statements = new WeakMap<Transaction, Statement<Result>>();
  return ({ tx, companyId }, values) => {
    const statement = statements.get(tx) ?? build(tx).prepare(name);
    statements.set(tx, statement);
    return statement.execute({ ...values, companyId });
  };
}
