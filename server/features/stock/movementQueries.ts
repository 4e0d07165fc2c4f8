import { getTableColumns } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { stockApi, StockTxn } from '../../../core/contracts/stock';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  eqIfGiven,
  lookUp,
  owned,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { parties } from '../parties';
import { materials, stockTransactions } from './tables';

export const movementWithNames = {
  ...getTableColumns(stockTransactions),
  materialName: lookUp(materials.name, stockTransactions.materialId),
  unit: lookUp(materials.unit, stockTransactions.materialId),
  vendorName: lookUp(parties.name, stockTransactions.vendorId),
  toPartyName: lookUp(parties.name, stockTransactions.toPartyId),
  createdByName: lookUp(users.name, stockTransactions.createdBy),
  cancelledByName: lookUp(users.name, stockTransactions.cancelledBy),
};

export const readMovements = (
  context: CompanyContext,
  ids: string[],
): Promise<StockTxn[]> =>
  context.tx
    .select(movementWithNames)
    .from(stockTransactions)
    .where(
      owned(context, stockTransactions, amongIds(stockTransactions.id, ids)),
    );

export const listMovements = (
  context: CompanyContext,
  { projectId, materialId, kind, ...page }: ParsedInputOf<typeof stockApi.list>,
): Promise<Page<StockTxn>> =>
  readPage(context.tx.select(movementWithNames).from(stockTransactions), {
    where: owned(
      context,
      stockTransactions,
      eqIfGiven(stockTransactions.projectId, projectId),
      eqIfGiven(stockTransactions.materialId, materialId),
      eqIfGiven(stockTransactions.kind, kind),
    ),
    by: { date: stockTransactions.date, id: stockTransactions.id },
    isDescending: true,
    page,
  });
