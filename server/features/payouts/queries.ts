import Big from 'big.js';
import { count, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  Payout,
  payoutApi,
  PayoutDetail,
  PayoutsInFlight,
} from '../../../core/contracts/payouts';
import { maskAccount } from '../../../core/domain/bankAccount';
import type { Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import { toMoney, totalOf } from '../../../core/domain/money';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  containsText,
  eqIfGiven,
  lookUp,
  one,
  owned,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { openAccount } from '../beneficiaries';
import { accountKey, ledgerEntries, readBalances } from '../ledger';
import { parties } from '../parties';
import { projects } from '../projects';
import { isInFlight, payouts, type PayoutRow } from './tables';

const withNames = {
  ...getTableColumns(payouts),
  partyName: lookUp(parties.name, payouts.partyId),
  projectName: lookUp(projects.name, payouts.projectId),
  createdByName: lookUp(users.name, payouts.createdBy),
  settledByName: lookUp(users.name, payouts.settledBy),
};

type NamedRow = PayoutRow &
  Omit<Payout, 'total' | 'beneficiary' | 'isUncovered'>;

/** The accounts of these payouts on which more is in flight than is owed. */
async function findOverdrawn(
  context: CompanyContext,
  rows: PayoutRow[],
): Promise<Set<string>> {
  const overdrawn = new Set<string>();
  for (const [projectId, group] of groupBy(rows, row => row.projectId)) {
    const partyIds = group.map(row => row.partyId);
    for (const { id, available } of await readBalances(context, {
      partyIds,
      projectId,
    })) {
      if (Big(available).lt(0)) {
        overdrawn.add(accountKey({ partyId: id, projectId }));
      }
    }
  }
  return overdrawn;
}

async function present(
  context: CompanyContext,
  rows: NamedRow[],
): Promise<(Payout & PayoutRow)[]> {
  const isPending = ({ state }: PayoutRow): boolean => state === 'pending';
  const overdrawn = await findOverdrawn(context, rows.filter(isPending));
  return rows.map(row => ({
    ...row,
    total: totalOf([row.amount, row.fee], context.currency),
    beneficiary: row.sealedAccount
      ? maskAccount(openAccount(context, row.partyId, row.sealedAccount))
      : null,
    isUncovered: isPending(row) && overdrawn.has(accountKey(row)),
  }));
}

export async function readPayout(
  context: CompanyContext,
  id: string,
): Promise<Payout & PayoutRow> {
  const rows = await context.tx
    .select(withNames)
    .from(payouts)
    .where(owned(context, payouts, eq(payouts.id, id)));
  return one(present(context, rows));
}

export async function readPayoutDetail(
  context: CompanyContext,
  { id }: { id: string },
): Promise<PayoutDetail> {
  const payout = await readPayout(context, id);
  const isUndone = payout.state === 'failed' || payout.returnedAt !== null;
  const parts = new Map(
    isUndone ? [] : payout.settles.map(part => [part.entryId, part.amount]),
  );
  const entries = await context.tx
    .select()
    .from(ledgerEntries)
    .where(
      owned(
        context,
        ledgerEntries,
        amongIds(ledgerEntries.id, [...parts.keys()]),
      ),
    )
    .orderBy(ledgerEntries.seq);
  return {
    ...payout,
    settles: entries.map(entry => ({
      ...entry,
      part: parts.get(entry.id) ?? '0',
    })),
  };
}

export async function listPayouts(
  context: CompanyContext,
  {
    projectId,
    partyId,
    batchId,
    payrollRunId,
    state,
    search,
    ...page
  }: ParsedInputOf<typeof payoutApi.list>,
): Promise<Page<Payout>> {
  const partiesFound = context.tx
    .select({ id: parties.id })
    .from(parties)
    .where(owned(context, parties, containsText(search, parties.name)));
  const { items, nextCursor } = await readPage(
    context.tx.select(withNames).from(payouts),
    {
      where: owned(
        context,
        payouts,
        eqIfGiven(payouts.projectId, projectId),
        eqIfGiven(payouts.partyId, partyId),
        eqIfGiven(payouts.batchId, batchId),
        eqIfGiven(payouts.payrollRunId, payrollRunId),
        eqIfGiven(payouts.state, state),
        search
          ? or(
              containsText(search, payouts.reference, payouts.providerRef),
              inArray(payouts.partyId, partiesFound),
            )
          : undefined,
      ),
      by: { createdAt: payouts.createdAt, id: payouts.id },
      isDescending: true,
      page,
    },
  );
  return { items: await present(context, items), nextCursor };
}

export async function readInFlight(
  context: CompanyContext,
  { projectId }: { projectId?: string },
): Promise<PayoutsInFlight> {
  const rows = await context.tx
    .select({
      state: payouts.state,
      count: count(),
      amount: sql<Decimal>`sum(${payouts.amount})`,
    })
    .from(payouts)
    .where(
      owned(
        context,
        payouts,
        isInFlight(payouts),
        eqIfGiven(payouts.projectId, projectId),
      ),
    )
    .groupBy(payouts.state);
  const none = { count: 0, amount: toMoney('0', context.currency) };
  return {
    pending: rows.find(({ state }) => state === 'pending') ?? none,
    processing: rows.find(({ state }) => state === 'processing') ?? none,
  };
}
