import { hash as digest } from 'node:crypto';
import Big from 'big.js';
import { sql, type SQL } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import { textToHash, type Head } from '../../../core/domain/chain';
import { outlayOf } from '../../../core/domain/cost';
import {
  standingOf,
  type EntrySource,
  type Figure,
} from '../../../core/domain/ledger';
import { exactMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import { insertStatement } from '../../shared/database/bulk';
import { databaseError } from '../../shared/database/connect';
import { one, owned } from '../../shared/database/records';
import { groupByAccount } from './accounts';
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

/** Makes the company's other posters wait for this transaction. Take it before any other lock, and before reading what a posting depends on. */
export async function lockLedger(context: CompanyContext): Promise<SignedHead> {
  const { tx, companyId } = context;
  const [head] = await tx
    .select()
    .from(ledgerHeads)
    .where(owned(context, ledgerHeads))
    .for('no key update');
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

const addToBalances = (rows: EntryRow[], currency: string): SQL =>
  insertStatement(
    ledgerBalances,
    [...groupByAccount(rows).values()].map(({ account, items }) => ({
      ...account,
      ...standingOf(items, currency),
      ...outlayOf(items, currency),
    })),
    sql`on conflict (company_id, party_id, project_id) do update set
      balance = ledger_balances.balance + excluded.balance,
      retention_held = ledger_balances.retention_held + excluded.retention_held,
      advance_not_yet_due = ledger_balances.advance_not_yet_due + excluded.advance_not_yet_due,
      cost = ledger_balances.cost + excluded.cost,
      paid_out = ledger_balances.paid_out + excluded.paid_out`,
  );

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
  const reasons = wanted.flatMap(({ id, reason }) =>
    reason ? [{ id, reason }] : [],
  );
  const head = await lockLedger(context);
  // Signing on top of a forged head would make the forgery genuine.
  if (!isGenuineHead(context, head)) {
    throw new Refusal('ledgerSealBroken');
  }
  const rows = chainOnto(head, wanted, context);
  const { seq, hash, signature } = signHead(context, rows.at(-1) ?? head);
  // One statement, since every round trip keeps the whole company waiting.
  await context.tx
    .execute(
      sql`
    with entries as (${insertStatement(ledgerEntries, rows)}),
      ${reasons.length ? sql`reasons as (${insertStatement(ledgerReasons, reasons)}),` : undefined}
      balances as (${addToBalances(rows, context.currency)})
    update ${ledgerHeads} set seq = ${seq}, hash = ${hash}, signature = ${signature}
    where ${owned(context, ledgerHeads)}`,
    )
    .catch((error: unknown) => {
      // The next number is taken only if the head was moved back.
      throw databaseError(error)?.constraint === CHAIN_ORDER
        ? new Refusal('ledgerSealBroken')
        : error;
    });
  return rows;
}
