import { lte, sql } from 'drizzle-orm';
import type { ChainBreak } from '../../../core/contracts/ledgerAudit';
import { outlayOf } from '../../../core/domain/cost';
import type { Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import { isSameStanding, standingOf } from '../../../core/domain/ledger';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import {
  accountKey,
  ledgerEntries,
  ledgerSums,
  type Account,
  type Snapshot,
} from '../ledger';

const { partyId, projectId, kind, purpose, amount, seq } = ledgerEntries;

// PostgreSQL's numbers include NaN and infinities, which the chain's check names and nothing can add.
const isFinite = sql`${amount} - ${amount} = 0`;

/** One statement, so that it sees the sums and the entries at the same moment. */
async function findWrongSums(context: CompanyContext): Promise<Account[]> {
  const key = sql`party_id, project_id, kind, purpose`;
  const { rows } = await context.tx.execute<Account>(sql`
    select party_id as "partyId", project_id as "projectId" from (
      select ${key}, sum(amount) as amount from ${ledgerEntries}
      where ${owned(context, ledgerEntries, isFinite)} group by ${key}
      union all
      select ${key}, -amount from ${ledgerSums} where ${owned(context, ledgerSums)}
    ) as signed group by ${key} having sum(amount) <> 0`);
  return rows;
}

/** Finds the stored balances and sums that are not what their entries add up to. */
export async function checkBalances(
  context: CompanyContext,
  { balances, lastSeq }: Snapshot,
): Promise<ChainBreak[]> {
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
  const accounts = groupBy(
    [...wrong, ...missing, ...(await findWrongSums(context))],
    accountKey,
  );
  return [...accounts.values()].map(([account]) => ({
    reason: 'balanceDiffers',
    seq: null,
    entryId: null,
    partyId: account.partyId,
  }));
}
