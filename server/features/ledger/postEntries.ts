import { hash as digest } from 'node:crypto';
import Big from 'big.js';
import { sql } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import { textToHash, type Head } from '../../../core/domain/chain';
import { outlayOf } from '../../../core/domain/cost';
import { groupBy } from '../../../core/domain/groupBy';
import {
  standingOf,
  type EntrySource,
  type Figure,
} from '../../../core/domain/ledger';
import { exactMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import { insertWholeRows } from '../../shared/database/bulk';
import { databaseError } from '../../shared/database/connect';
import { isOwned, prepared, preparedSql } from '../../shared/database/prepared';
import { one } from '../../shared/database/records';
import { accountKey } from './accounts';
import { isGenuineHead, signHead, type SignedHead } from './signing';
import {
  CHAIN_ORDER,
  ledgerBalances,
  ledgerEntries,
  ledgerHeads,
  ledgerReasons,
  type EntryRow,
} from './tables';

export interface NewEntry extends Figure {
  /** For a record that must know its entry's id beforehand. */
  id?: string;
  projectId: string;
  partyId: string;
  source: EntrySource | null;
  refId: string | null;
  reversesId?: string;
  /** Shown beside the entry, to the party too. */
  reason?: string | null;
}

type Poster = CompanyContext & { userId?: string };

const lockHead = prepared('lock_ledger', tx =>
  tx
    .select()
    .from(ledgerHeads)
    .where(isOwned(ledgerHeads))
    .for('no key update'),
);

// One statement, since every round trip keeps the whole company waiting.
const writePosting = preparedSql(
  'post_entries',
  sql`
    with entries as (${insertWholeRows(ledgerEntries, 'entries')}),
      reasons as (${insertWholeRows(ledgerReasons, 'reasons')}),
      balances as (${insertWholeRows(ledgerBalances, 'balances')}
        on conflict (company_id, party_id, project_id) do update set
          balance = ledger_balances.balance + excluded.balance,
          retention_held = ledger_balances.retention_held + excluded.retention_held,
          advance_not_yet_due = ledger_balances.advance_not_yet_due + excluded.advance_not_yet_due,
          cost = ledger_balances.cost + excluded.cost,
          paid_out = ledger_balances.paid_out + excluded.paid_out)
    update ${ledgerHeads}
    set seq = ${sql.placeholder('seq')}, hash = ${sql.placeholder('hash')}, signature = ${sql.placeholder('signature')}
    where ${isOwned(ledgerHeads)}`,
);

/** Makes the company's other posters wait for this transaction. Take it before any other lock, and before reading what a posting depends on. */
export async function lockLedger(context: CompanyContext): Promise<SignedHead> {
  const { tx, companyId } = context;
  const [head] = await lockHead(context);
  return (
    head ??
    one(
      tx
        .insert(ledgerHeads)
        .values({ companyId })
        .onConflictDoUpdate({
          target: ledgerHeads.companyId,
          set: { companyId },
        })
        .returning(),
    )
  );
}

function chainOnto(
  head: Head,
  entries: readonly (NewEntry & { id: string })[],
  context: Poster,
): EntryRow[] {
  const postingIds = new Map<string, string>();
  let last = head;
  return entries.map(
    ({ id, projectId, partyId, kind, refId, source, ...entry }) => {
      const posting = `${partyId}${projectId}${refId}`;
      const postingId = postingIds.get(posting) ?? id;
      postingIds.set(posting, postingId);
      const fields = {
        id,
        projectId,
        partyId,
        kind,
        refId,
        source,
        postingId,
        companyId: context.companyId,
        seq: last.seq + 1,
        purpose: entry.purpose ?? null,
        amount: exactMoney(entry.amount, context.currency),
        reversesId: entry.reversesId ?? null,
        postedAt: context.now,
        postedBy: context.userId ?? null,
        prevHash: last.hash,
      };
      const row = {
        ...fields,
        hash: digest('sha256', textToHash(last.hash, fields)),
      };
      last = row;
      return row;
    },
  );
}

const balanceChanges = (
  { companyId, currency }: CompanyContext,
  rows: EntryRow[],
): (typeof ledgerBalances.$inferSelect)[] =>
  [...groupBy(rows, accountKey).values()].map(items => ({
    companyId,
    partyId: items[0].partyId,
    projectId: items[0].projectId,
    ...standingOf(items, currency),
    ...outlayOf(items, currency),
  }));

/**
 * The only way onto the ledger. Entries of zero are left out. Those of one call
 * that share a party, project and `refId` are offset together.
 */
export async function postEntries(
  context: Poster,
  entries: readonly NewEntry[],
): Promise<EntryRow[]> {
  const wanted = entries
    .filter(({ amount }) => !Big(amount).eq(0))
    .map(entry => ({ ...entry, id: entry.id ?? newId() }));
  if (wanted.length === 0) {
    return [];
  }
  const { companyId } = context;
  const reasons = wanted.flatMap(({ id, reason }) =>
    reason ? [{ companyId, id, reason }] : [],
  );
  const head = await lockLedger(context);
  // Signing on top of a forged head would make the forgery genuine.
  if (!isGenuineHead(context, head)) {
    throw new Refusal('ledgerSealBroken');
  }
  const rows = chainOnto(head, wanted, context);
  await writePosting(context, {
    ...signHead(context, rows.at(-1) ?? head),
    companyId,
    entries: JSON.stringify(rows),
    reasons: JSON.stringify(reasons),
    balances: JSON.stringify(balanceChanges(context, rows)),
  }).catch((error: unknown) => {
    // The next number is taken only if the head was moved back.
    throw databaseError(error)?.constraint === CHAIN_ORDER
      ? new Refusal('ledgerSealBroken')
      : error;
  });
  return rows;
}
