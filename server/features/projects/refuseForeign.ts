import { eq } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { notFound } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import type { CompanyTable } from '../../shared/database/columns';
import { amongIds, owned } from '../../shared/database/records';

/** Every id must name one of this project's rows in the table. */
export async function refuseForeign(
  context: CompanyContext,
  projectId: string,
  table: CompanyTable & { projectId: AnyPgColumn },
  ids: readonly string[],
): Promise<void> {
  const found = await context.tx.$count(
    table,
    owned(
      context,
      table,
      eq(table.projectId, projectId),
      amongIds(table.id, ids),
    ),
  );
  if (found < new Set(ids).size) {
    throw notFound();
  }
}
