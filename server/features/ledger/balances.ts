import Big from 'big.js';
import { and, eq, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Page } from '../../../core/contracts/fields';
import type {
  ledgerApi,
  LedgerTotals,
  PartyBalance,
} from '../../../core/contracts/ledger';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { Decimal } from '../../../core/domain/decimal';
import { availableOf } from '../../../core/domain/ledger';
import { toMoney } from '../../../core/domain/money';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  containsText,
  eqIfGiven,
  one,
  owned,
} from '../../shared/database/records';
import { defineEvent, emit } from '../../shared/events';
import { parties } from '../parties';
import { ledgerBalances } from './tables';

interface Scope {
  partyIds: readonly string[];
  /** Left out, the whole company. */
  projectId?: string;
}

/** Asks what is promised to these parties and not yet posted, which is not available again. */
export const reservationsWanted = defineEvent<
  Scope,
  { partyId: string; amount: Decimal }[],
  CompanyContext
>('reservationsWanted');

const moneySum = (
  { currency }: CompanyContext,
  figure: SQLWrapper,
): SQL<Decimal> => sql`coalesce(sum(${figure}), ${toMoney('0', currency)})`;

async function withAvailable<Row extends Pick<PartyBalance, 'id' | 'balance'>>(
  context: CompanyContext,
  rows: Row[],
  projectId: string | undefined,
): Promise<(Row & Pick<PartyBalance, 'available'>)[]> {
  const answers = await emit(context, reservationsWanted, {
    partyIds: rows.map(row => row.id),
    projectId,
  });
  const reserved = new Map<string, Big>();
  for (const { partyId, amount } of answers.flat()) {
    reserved.set(partyId, Big(amount).plus(reserved.get(partyId) ?? 0));
  }
  return rows.map(row => {
    const promised = reserved.get(row.id);
    return {
      available: promised
        ? availableOf(row.balance, promised, context.currency)
        : row.balance,
      ...row,
    };
  });
}

const hasEntries = sql`count(*) > 0`.as('has_entries');

async function readBalancePage(
  context: CompanyContext,
  projectId: string | undefined,
  condition: SQL | undefined,
  page: { limit: number; cursor?: string },
): Promise<Page<PartyBalance>> {
  const sumOf = (column: AnyPgColumn): SQL.Aliased<Decimal> =>
    moneySum(context, column).as(column.name);
  // Summed party by party, so that a page reads only its own.
  const sums = context.tx
    .select({
      balance: sumOf(ledgerBalances.balance),
      retentionHeld: sumOf(ledgerBalances.retentionHeld),
      advanceNotYetDue: sumOf(ledgerBalances.advanceNotYetDue),
      hasEntries,
    })
    .from(ledgerBalances)
    .where(
      owned(
        context,
        ledgerBalances,
        eq(ledgerBalances.partyId, parties.id),
        eqIfGiven(ledgerBalances.projectId, projectId),
      ),
    )
    .as('sums');
  const { id, name, type } = parties;
  const { balance, retentionHeld, advanceNotYetDue } = sums;
  const { items, nextCursor } = await readPage(
    context.tx
      .select({ id, name, type, balance, retentionHeld, advanceNotYetDue })
      .from(parties)
      .crossJoinLateral(sums),
    {
      where: owned(context, parties, condition),
      by: { name, id },
      page,
    },
  );
  return { items: await withAvailable(context, items, projectId), nextCursor };
}

/** One row for each of the parties that exists, by name. */
export async function readBalances(
  context: CompanyContext,
  { partyIds, projectId }: Scope,
): Promise<PartyBalance[]> {
  const { items } = await readBalancePage(
    context,
    projectId,
    amongIds(parties.id, partyIds),
    { limit: partyIds.length },
  );
  return items;
}

/** Only what a payment needs, for parties that have entries. */
export async function readAvailable(
  context: CompanyContext,
  { partyIds, projectId }: Scope,
): Promise<Map<string, Pick<PartyBalance, 'balance' | 'available'>>> {
  const { partyId, balance } = ledgerBalances;
  const rows = await context.tx
    .select({ id: partyId, balance: moneySum(context, balance) })
    .from(ledgerBalances)
    .where(
      owned(
        context,
        ledgerBalances,
        amongIds(partyId, partyIds),
        eqIfGiven(ledgerBalances.projectId, projectId),
      ),
    )
    .groupBy(partyId);
  return new Map(
    (await withAvailable(context, rows, projectId)).map(row => [row.id, row]),
  );
}

export const readBalance = (
  context: CompanyContext,
  partyId: string,
  projectId?: string,
): Promise<PartyBalance> =>
  one(readBalances(context, { partyIds: [partyId], projectId }));

// Firms serve every project; a worker belongs in a project's list once they have an entry there.
const isOnProject = or(ne(parties.type, 'worker'), hasEntries);

export const listBalances = (
  context: CompanyContext,
  {
    projectId,
    type,
    search,
    ...page
  }: ParsedInputOf<typeof ledgerApi.balances>,
): Promise<Page<PartyBalance>> =>
  readBalancePage(
    context,
    projectId,
    and(
      eqIfGiven(parties.type, type),
      containsText(search, parties.name),
      projectId ? isOnProject : undefined,
    ),
    page,
  );

export function readTotals(
  context: CompanyContext,
  { projectId }: ParsedInputOf<typeof ledgerApi.totals>,
): Promise<LedgerTotals> {
  // Within one project a party has one row already.
  const ofParty = (column: AnyPgColumn): SQL =>
    projectId ? sql`${column}` : sql`sum(${column})`;
  const byParty = context.tx
    .select({
      balance: ofParty(ledgerBalances.balance).as('balance'),
      held: ofParty(ledgerBalances.retentionHeld).as('held'),
      notYetDue: ofParty(ledgerBalances.advanceNotYetDue).as('not_yet_due'),
    })
    .from(ledgerBalances)
    .where(
      owned(
        context,
        ledgerBalances,
        eqIfGiven(ledgerBalances.projectId, projectId),
      ),
    )
    .groupBy(...(projectId ? [] : [ledgerBalances.partyId]))
    .as('by_party');
  return one(
    context.tx
      .select({
        owedToParties: moneySum(
          context,
          sql`nullif(greatest(${byParty.balance}, 0), 0)`,
        ),
        owedByParties: moneySum(
          context,
          sql`nullif(greatest(-${byParty.balance}, 0), 0)`,
        ),
        retentionHeld: moneySum(context, byParty.held),
        advanceNotYetDue: moneySum(context, byParty.notYetDue),
      })
      .from(byParty),
  );
}
