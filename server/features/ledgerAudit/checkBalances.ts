import { lte, sql } from 'drizzle-orm';
import type { ChainBreak } from '../../../core/contracts/ledgerAudit';
import { outlayOf } from '../../../core/domain/cost';
import type { Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import { isSameStanding, standingOf } from '../../../core/domain/ledger';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { accountKey, ledgerEntries, type Snapshot } from '../ledger';

/** Finds the stored balances that are not what their entries add up to. */
export async function checkBalances(
  context: CompanyContext,
  { balances, lastSeq }: Snapshot,
): Promise<ChainBreak[]> {
  const { partyId, projectId, kind, purpose, amount, seq } = ledgerEntries;
  // PostgreSQL's numbers include NaN and infinities, which the chain's check names and nothing can add.
  const isFinite = sql`${amount} - ${amount} = 0`;
  const sums = groupBy(
    await context.tx
      .select({
        partyId,
        projectId,
        kind,
        purpose,
        amount: sql<Decimal>`sum(${amount})`,
      })
      .from(ledgerEntries)
      .where(owned(context, ledgerEntries, lte(seq, lastSeq), isFinite))
      .groupBy(partyId, projectId, kind, purpose),
    accountKey,
  );
  const storedKeys = new Set(balances.map(accountKey));
  const wrong = balances.filter(stored => {
    const figures = sums.get(accountKey(stored)) ?? [];
    const { cost, paidOut } = outlayOf(figures, context.currency);
    return (
      !isSameStanding(stored, standingOf(figures, context.currency)) ||
      stored.cost !== cost ||
      stored.paidOut !== paidOut
    );
  });
  const missing = [...sums]
    .filter(([key]) => !storedKeys.has(key))
    .map(([, figures]) => figures[0]);
  return [...wrong, ...missing].map(account => ({
    reason: 'balanceDiffers',
    seq: null,
    entryId: null,
    partyId: account.partyId,
  }));
}
