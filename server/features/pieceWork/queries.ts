import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  ItemTotal,
  PieceEntry,
  pieceWorkApi,
} from '../../../core/contracts/pieceWork';
import type { Decimal } from '../../../core/domain/decimal';
import { exceedsMeasured } from '../../../core/domain/pieceWork';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  eqIfGiven,
  lookUp,
  owned,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { boqItems } from '../boq';
import { parties } from '../parties';
import { workers } from '../workers';
import { pieceWork } from './tables';

export const readItemTotals = (
  context: CompanyContext,
  condition: SQL,
): Promise<ItemTotal[]> =>
  context.tx
    .select({
      boqItemId: pieceWork.boqItemId,
      pieceQty: sql<Decimal>`sum(${pieceWork.qty})`,
      installedQty: lookUp(boqItems.installedQty, pieceWork.boqItemId),
    })
    .from(pieceWork)
    .where(owned(context, pieceWork, condition))
    .groupBy(pieceWork.boqItemId);

/** Those of the BOQ items that have more piece work than measured progress. */
export async function itemsAboveMeasured(
  context: CompanyContext,
  itemIds: readonly string[],
): Promise<Set<string>> {
  const totals = await readItemTotals(
    context,
    amongIds(pieceWork.boqItemId, [...new Set(itemIds)]),
  );
  return new Set(totals.filter(exceedsMeasured).map(item => item.boqItemId));
}

export async function listPieceWork(
  context: CompanyContext,
  { projectId, workerId, ...page }: ParsedInputOf<typeof pieceWorkApi.list>,
  ids?: string[],
): Promise<Page<PieceEntry>> {
  const { items, nextCursor } = await readPage(
    context.tx
      .select({
        ...getTableColumns(pieceWork),
        partyId: workers.partyId,
        workerName: lookUp(parties.name, workers.partyId),
        createdByName: lookUp(users.name, pieceWork.createdBy),
      })
      .from(pieceWork)
      .innerJoin(workers, eq(workers.id, pieceWork.workerId)),
    {
      where: owned(
        context,
        pieceWork,
        eqIfGiven(pieceWork.projectId, projectId),
        eqIfGiven(pieceWork.workerId, workerId),
        ids && amongIds(pieceWork.id, ids),
      ),
      by: { date: pieceWork.date, id: pieceWork.id },
      isDescending: true,
      page,
    },
  );
  const above = await itemsAboveMeasured(
    context,
    items.map(entry => entry.boqItemId),
  );
  return {
    items: items.map(entry => ({
      ...entry,
      isAboveMeasured: above.has(entry.boqItemId),
    })),
    nextCursor,
  };
}

export const readPieceEntries = async (
  context: CompanyContext,
  ids: string[],
): Promise<PieceEntry[]> =>
  (await listPieceWork(context, { limit: ids.length }, ids)).items;
