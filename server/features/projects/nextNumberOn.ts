import { eq, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { CompanyContext } from '../../shared/context';
import type { CompanyTable } from '../../shared/database/columns';
import { one, owned } from '../../shared/database/records';
import { findProject } from './findProject';

/** The number of a project's next record in this table. It locks the project, so that no two get the same. */
export async function nextNumberOn(
  context: CompanyContext,
  projectId: string,
  table: CompanyTable & Record<'projectId' | 'number', AnyPgColumn>,
): Promise<number> {
  await findProject(context, projectId, 'lock');
  const { next } = await one(
    context.tx
      .select({ next: sql<number>`coalesce(max(${table.number}), 0) + 1` })
      .from(table)
      .where(owned(context, table, eq(table.projectId, projectId))),
  );
  return next;
}
