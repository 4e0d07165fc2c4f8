import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  check,
  customType,
  foreignKey,
  pgPolicy,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type CheckBuilder,
  type ForeignKeyBuilder,
  type PgTable,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { v7 as newId } from 'uuid';
import type { Instant } from '../../../core/domain/calendar';

export const CURRENT_COMPANY: SQL = sql`current_setting('plinthbook.company_id')::uuid`;

interface CompanyKey {
  companyId: AnyPgColumn;
  id: AnyPgColumn;
}

export type CompanyTable = PgTable & CompanyKey;

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

/** The first columns of every company table. Inserts need name neither. */
export const companyKey = {
  companyId: uuid().notNull().default(CURRENT_COMPANY),
  id: uuid().notNull().$defaultFn(newId),
};

/** Row-level security: the restricted role reaches the current company's rows only. */
export const companyWall = (
  table: Pick<CompanyKey, 'companyId'>,
): PgTableExtraConfigValue =>
  pgPolicy('own_company', {
    using: sql`${table.companyId} = ${CURRENT_COMPANY}`,
  });

export const companyOwned = (table: CompanyKey): PgTableExtraConfigValue[] => [
  primaryKey({ columns: [table.companyId, table.id] }),
  companyWall(table),
];

const constraintName = (column: AnyPgColumn, suffix: string): string =>
  `${getTableName(column.table)}_${toSnakeCase(column.name)}_${suffix}`;

/** A foreign key that cannot cross companies. */
export const refersTo = (
  table: Pick<CompanyKey, 'companyId'>,
  column: AnyPgColumn,
  target: CompanyKey,
): ForeignKeyBuilder =>
  foreignKey({
    name: constraintName(column, 'fk'),
    columns: [table.companyId, column],
    foreignColumns: [target.companyId, target.id],
  });

/** Holds a text column to its `enum`. A PostgreSQL enum would lose its index under row-level security. */
export function oneOfItsValues(column: AnyPgColumn): CheckBuilder {
  const values = getTableColumns(column.table)[column.name]?.enumValues;
  return check(
    constraintName(column, 'check'),
    sql`${column} in ${values}`.inlineParams(),
  );
}
