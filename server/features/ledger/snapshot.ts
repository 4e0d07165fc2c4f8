import { eq, getTableColumns, sql } from 'drizzle-orm';
import { FIRST_PREV_HASH } from '../../../core/domain/chain';
import type { Outlay } from '../../../core/domain/cost';
import type { Standing } from '../../../core/domain/ledger';
import type { CompanyContext } from '../../shared/context';
import { amongIds, one, owned } from '../../shared/database/records';
import { companies } from '../../shared/database/tables';
import type { Account } from './accounts';
import type { SignedHead } from './signing';
import { ledgerBalances, ledgerEntries, ledgerHeads } from './tables';

export interface Snapshot {
  head: SignedHead;
  /** The highest number among the stored entries, which should be the head's. */
  lastSeq: number;
  balances: (Account & Standing & Outlay)[];
}

const EMPTY_HEAD: SignedHead = {
  seq: 0,
  hash: FIRST_PREV_HASH,
  signature: null,
};

const { seq, hash, signature } = getTableColumns(ledgerHeads);

export async function readHead(context: CompanyContext): Promise<SignedHead> {
  const [head] = await context.tx
    .select({ seq, hash, signature })
    .from(ledgerHeads)
    .where(owned(context, ledgerHeads));
  return head ?? EMPTY_HEAD;
}

/** All that posting changes, at one moment. The entries up to it can then be read at leisure, with no lock. */
export async function readSnapshot(
  context: CompanyContext,
  partyIds?: readonly string[],
): Promise<Snapshot> {
  const snapshot = await one(
    context.tx
      .select({
        head: { seq, hash, signature },
        lastSeq: sql<number>`(select coalesce(max(${ledgerEntries.seq}), 0) from ${ledgerEntries} where ${owned(context, ledgerEntries)})`,
        balances: sql<Snapshot['balances']>`(
          select coalesce(json_agg(json_build_object(
            'partyId', party_id, 'projectId', project_id, 'balance', balance::text,
            'retentionHeld', retention_held::text, 'advanceNotYetDue', advance_not_yet_due::text,
            'cost', cost::text, 'paidOut', paid_out::text)), '[]')
          from ${ledgerBalances} where ${owned(context, ledgerBalances, partyIds && amongIds(ledgerBalances.partyId, partyIds))})`,
      })
      .from(companies)
      .leftJoin(ledgerHeads, eq(ledgerHeads.companyId, companies.id))
      .where(eq(companies.id, context.companyId)),
  );
  return { ...snapshot, head: snapshot.head ?? EMPTY_HEAD };
}
