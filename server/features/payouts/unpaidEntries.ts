import { eq, ne, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '../../../core/domain/groupBy';
import type { EntryPart } from '../../../core/domain/payouts';
import type { CompanyContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { isEarning, ledgerEntries, signedAmount } from '../ledger';
import { isStanding, payouts } from './tables';

/**
 * Each party's payable entries, oldest first, with what no payout has taken of them.
 * An entry counts net of its record's other entries: a bill's retention, tax and offsets.
 */
export async function readUnpaidEntries(
  context: CompanyContext,
  projectId: string,
  partyIds: readonly string[],
): Promise<Map<string, EntryPart[]>> {
  const theirs = (
    table: typeof ledgerEntries | typeof payouts,
    condition: SQL,
  ): SQL | undefined =>
    owned(
      context,
      table,
      eq(table.projectId, projectId),
      amongIds(table.partyId, partyIds),
      condition,
    );

  const { rows } = await context.tx.execute<{
    partyId: string;
    entryId: string;
    amount: string;
  }>(sql`
    select party_id as "partyId", entry_id as "entryId", sum(amount) as amount
    from (
      select party_id, (array_agg(id order by ${isEarning} desc, seq))[1] as entry_id, min(seq) as seq,
        sum(${signedAmount}) as amount
      from ${ledgerEntries}
      where ${theirs(ledgerEntries, ne(ledgerEntries.kind, 'payout'))}
      group by party_id, coalesce(ref_id, reverses_id, id)
      union all
      select party_id, part."entryId", null, -part.amount
      from ${payouts}, jsonb_to_recordset(settles) as part("entryId" uuid, amount numeric)
      where ${theirs(payouts, isStanding(payouts))}
    ) as parts
    group by party_id, entry_id
    having sum(amount) > 0
    order by min(seq)`);
  return groupBy(rows, row => row.partyId);
}
