import {
  and,
  eq,
  getTableColumns,
  gte,
  inArray,
  lt,
  lte,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type {
  ledgerApi,
  LedgerEntry,
  LedgerEntryDetail,
} from '../../../core/contracts/ledger';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { Decimal } from '../../../core/domain/decimal';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  eqIfGiven,
  lookUp,
  one,
  owned,
  visibleParty,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { parties } from '../parties';
import { projects } from '../projects';
import { signedAmount } from './direction';
import { ledgerEntries, ledgerReasons, type EntryRow } from './tables';

export type NamedEntry = EntryRow & LedgerEntry;

const withNames = {
  ...getTableColumns(ledgerEntries),
  state: sql<'posted'>`'posted'`,
  offsetAmount: sql<Decimal>`(
    select abs(coalesce(sum(offsets.amount), ledger_entries.amount * 0))
    from ledger_entries offsets where offsets.reverses_id = ledger_entries.id)`,
  reason: lookUp(ledgerReasons.reason, ledgerEntries.id),
  partyName: lookUp(parties.name, ledgerEntries.partyId),
  projectName: lookUp(projects.name, ledgerEntries.projectId),
  postedByName: lookUp(users.name, ledgerEntries.postedBy),
};

const visible = (
  context: MemberContext,
  ...conditions: (SQL | undefined)[]
): SQL | undefined =>
  owned(
    context,
    ledgerEntries,
    visibleParty(context, ledgerEntries.partyId),
    ...conditions,
  );

const findEntries = (
  context: MemberContext,
  ...conditions: (SQL | undefined)[]
): Promise<NamedEntry[]> =>
  context.tx
    .select(withNames)
    .from(ledgerEntries)
    .where(visible(context, ...conditions))
    .orderBy(ledgerEntries.seq);

export const readEntry = (
  context: MemberContext,
  id: string,
): Promise<NamedEntry> => one(findEntries(context, eq(ledgerEntries.id, id)));

export const readPostedWith = (
  context: MemberContext,
  { id, refId, partyId, postingId }: EntryRow,
): Promise<NamedEntry[]> =>
  findEntries(
    context,
    eqIfGiven(ledgerEntries.refId, refId),
    eq(ledgerEntries.partyId, partyId),
    eq(ledgerEntries.postingId, postingId ?? id),
    ne(ledgerEntries.id, id),
  );

export async function readEntryDetail(
  context: MemberContext,
  { id }: { id: string },
): Promise<LedgerEntryDetail> {
  const entry = await readEntry(context, id);
  return {
    ...entry,
    postedWith: await readPostedWith(context, entry),
    offsets: await findEntries(context, eq(ledgerEntries.reversesId, id)),
  };
}

async function withRunningBalance(
  { tx }: MemberContext,
  account: SQL | undefined,
  entries: LedgerEntry[],
): Promise<LedgerEntry[]> {
  const { seq } = ledgerEntries;
  const seqs = entries.map(entry => entry.seq);
  const history = tx
    .select({
      seq,
      balance: sql<Decimal>`sum(${signedAmount}) over (order by ${seq})`.as(
        'balance',
      ),
    })
    .from(ledgerEntries)
    .where(and(account, lte(seq, Math.max(0, ...seqs))))
    .as('history');
  const rows = await tx
    .select()
    .from(history)
    .where(inArray(history.seq, seqs));
  const balances = new Map(rows.map(row => [row.seq, row.balance]));
  return entries.map(entry => ({
    ...entry,
    balanceAfter: balances.get(entry.seq),
  }));
}

export async function listEntries(
  context: MemberContext,
  {
    partyId,
    projectId,
    refId,
    kind,
    postedFrom,
    postedBefore,
    ...page
  }: ParsedInputOf<typeof ledgerApi.entries>,
): Promise<Page<LedgerEntry>> {
  const account = visible(
    context,
    eqIfGiven(ledgerEntries.partyId, partyId),
    eqIfGiven(ledgerEntries.projectId, projectId),
  );
  const { items, nextCursor } = await readPage(
    context.tx.select(withNames).from(ledgerEntries),
    {
      where: and(
        account,
        eqIfGiven(ledgerEntries.refId, refId),
        eqIfGiven(ledgerEntries.kind, kind),
        postedFrom ? gte(ledgerEntries.postedAt, postedFrom) : undefined,
        postedBefore ? lt(ledgerEntries.postedAt, postedBefore) : undefined,
      ),
      by: { seq: ledgerEntries.seq },
      isDescending: true,
      page,
    },
  );
  return {
    items: partyId ? await withRunningBalance(context, account, items) : items,
    nextCursor,
  };
}
