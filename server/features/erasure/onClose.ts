import type { PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Listener } from '../../shared/context';
import type { CompanyTable } from '../../shared/database/columns';
import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import { companyClosed } from './events';

type OwnedTable = PgTable & Pick<CompanyTable, 'companyId'>;

/** Overwrites people's words in every row of a company that closes. */
export const blankOnClose = <Table extends OwnedTable>(
  table: Table,
  blanks: PgUpdateSetSource<Table>,
): Listener =>
  on(companyClosed, async context => {
    await context.tx.update(table).set(blanks).where(owned(context, table));
  });

export const deleteOnClose = (table: OwnedTable): Listener =>
  on(companyClosed, async context => {
    await context.tx.delete(table).where(owned(context, table));
  });
