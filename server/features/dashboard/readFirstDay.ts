import { eq, sql, type SQL } from 'drizzle-orm';
import { dayIn, type Day } from '../../../core/domain/calendar';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { advances } from '../advances';
import { clientReceipts } from '../clientReceipts';
import { ledgerEntries } from '../ledger';
import { progressEntries } from '../progress';
import type { ProjectRow } from '../projects';

/** Money often moves, and work sometimes begins, before the start date. */
export async function readFirstDay(
  context: CompanyContext,
  project: ProjectRow,
): Promise<Day> {
  const { tx } = context;
  const firstIn = (
    table: typeof advances | typeof clientReceipts | typeof progressEntries,
  ): SQL =>
    sql`(select min(${table.date}) from ${table} where ${owned(context, table, eq(table.projectId, project.id))})`;
  const [entry] = await tx
    .select({ postedAt: ledgerEntries.postedAt })
    .from(ledgerEntries)
    .where(
      owned(context, ledgerEntries, eq(ledgerEntries.projectId, project.id)),
    )
    .orderBy(ledgerEntries.seq)
    .limit(1);
  const firstPosted = entry ? dayIn(project.timeZone, entry.postedAt) : null;
  const { rows } = await tx.execute<{ day: Day }>(
    sql`select least(${project.startDate}, ${firstPosted}, ${firstIn(advances)}, ${firstIn(clientReceipts)}, ${firstIn(progressEntries)}) as day`,
  );
  return rows[0]!.day;
}
