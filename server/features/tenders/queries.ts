import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  Tender,
  tenderApi,
  TenderLine,
  TenderSummary,
} from '../../../core/contracts/tenders';
import { conflict } from '../../../core/domain/refusal';
import { compareBids } from '../../../core/domain/tenders';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  eqIfGiven,
  findOwned,
  lookUp,
  one,
  owned,
  ownedById,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { boqItems } from '../boq';
import { parties } from '../parties';
import { bids, tenderLines, tenders, type TenderRow } from './tables';

export type TenderedItem = Omit<TenderLine, 'boqAmount' | 'offers'>;

const countOf = (table: typeof bids | typeof tenderLines): SQL<number> =>
  sql`(select count(*)::int from ${table} where ${and(eq(table.companyId, tenders.companyId), eq(table.tenderId, tenders.id))})`;

const summary = {
  ...getTableColumns(tenders),
  state: sql<
    Tender['state']
  >`case when ${tenders.workOrderId} is null then 'open' else 'awarded' end`,
  itemCount: countOf(tenderLines),
  bidCount: countOf(bids),
  awardedToName: lookUp(parties.name, tenders.awardedTo),
  awardedByName: lookUp(users.name, tenders.awardedBy),
};

export const listTenders = (
  context: CompanyContext,
  { projectId, ...page }: ParsedInputOf<typeof tenderApi.list>,
): Promise<Page<TenderSummary>> =>
  readPage(context.tx.select(summary).from(tenders), {
    where: owned(context, tenders, eqIfGiven(tenders.projectId, projectId)),
    by: { createdAt: tenders.createdAt, id: tenders.id },
    isDescending: true,
    page,
  });

/** In the BOQ's order. */
export function readItems(
  context: CompanyContext,
  id: string,
): Promise<TenderedItem[]> {
  const { code, description, unit, rate: boqRate } = boqItems;
  const { boqItemId, qty } = tenderLines;
  return context.tx
    .select({ boqItemId, qty, code, description, unit, boqRate })
    .from(tenderLines)
    .innerJoin(boqItems, eq(boqItems.id, boqItemId))
    .where(owned(context, tenderLines, eq(tenderLines.tenderId, id)))
    .orderBy(boqItems.position, boqItems.id);
}

export async function readTender(
  context: CompanyContext,
  id: string,
): Promise<Tender> {
  const tender = await one(
    context.tx
      .select(summary)
      .from(tenders)
      .where(ownedById(context, tenders, id)),
  );
  const { partyId, rates } = bids;
  const received = await context.tx
    .select({ partyId, rates, partyName: lookUp(parties.name, partyId) })
    .from(bids)
    .where(owned(context, bids, eq(bids.tenderId, id)))
    .orderBy(partyId);
  return {
    ...tender,
    ...compareBids(await readItems(context, id), received, context.currency),
  };
}

/** Every change to a tender or its bids takes turns on its row, and stops at the award. */
export async function lockOpenTender(
  context: CompanyContext,
  id: string,
): Promise<TenderRow> {
  const tender = await findOwned(context, tenders, id, 'lock');
  if (tender.workOrderId) {
    throw conflict(await readTender(context, id));
  }
  return tender;
}
