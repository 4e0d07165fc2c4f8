import { sql, type SQL } from 'drizzle-orm';
import type { CompanyContext } from '../../shared/context';

export const ALERTS_CHANNEL = 'plinthbook_alerts';

/** Runs a statement on alerts. If it changes any, every server process hears of it at commit. */
export async function writeAndAnnounce(
  { tx, companyId }: CompanyContext,
  statement: SQL,
): Promise<void> {
  await tx.execute(sql`
    with changed as (${statement} returning 1)
    select pg_notify(${ALERTS_CHANNEL}, ${companyId}) where exists (select from changed)`);
}
