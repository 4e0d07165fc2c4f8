import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { StockCount } from '../../../core/contracts/stockCounts';
import { sum, toQuantity, type Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import { lineAmount } from '../../../core/domain/money';
import { storeChange } from '../../../core/domain/stock';
import { countDifference } from '../../../core/domain/stockCounts';
import type { CompanyContext } from '../../shared/context';
import {
  amongIds,
  lookUp,
  one,
  owned,
  ownedById,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { isStanding, movementTotals } from './conditions';
import {
  materials,
  stockCountLines,
  stockCounts,
  stockTransactions,
} from './tables';

export const countWithNames = {
  ...getTableColumns(stockCounts),
  countedByName: lookUp(users.name, stockCounts.countedBy),
  decidedByName: lookUp(users.name, stockCounts.decidedBy),
};

/** By line. A movement made before the count is in its book, even if it reached the server after. */
async function openBookQuantities(
  context: CompanyContext,
  countIds: string[],
): Promise<Map<string, Decimal>> {
  const { kind, qualityGrade, materialId, date, capturedAt } =
    stockTransactions;
  const rows = await context.tx
    .select({
      lineId: stockCountLines.id,
      kind,
      qualityGrade,
      qty: movementTotals.qty,
    })
    .from(stockCountLines)
    .innerJoin(stockCounts, eq(stockCounts.id, stockCountLines.countId))
    .innerJoin(
      stockTransactions,
      and(
        eq(materialId, stockCountLines.materialId),
        sql`((${date}, ${capturedAt}) <= (${stockCounts.date}, ${stockCounts.countedAt})
          or ${stockCounts.isAtDayEnd} and ${date} = ${stockCounts.date})`,
        isStanding,
      ),
    )
    .where(
      owned(
        context,
        stockCountLines,
        amongIds(stockCountLines.countId, countIds),
        isNull(stockCountLines.bookQty),
      ),
    )
    .groupBy(stockCountLines.id, kind, qualityGrade);
  return new Map(
    [...groupBy(rows, row => row.lineId)].map(([lineId, totals]) => [
      lineId,
      toQuantity(sum(totals.map(storeChange))),
    ]),
  );
}

export async function withLines(
  context: CompanyContext,
  counts: Omit<StockCount, 'lines'>[],
): Promise<StockCount[]> {
  const countIds = counts.map(count => count.id);
  const openBooks = await openBookQuantities(context, countIds);
  const rows = await context.tx
    .select({
      ...getTableColumns(stockCountLines),
      materialName: materials.name,
      unit: materials.unit,
      averageRate: materials.averageRate,
      postedValue: stockTransactions.value,
    })
    .from(stockCountLines)
    .innerJoin(materials, eq(materials.id, stockCountLines.materialId))
    .leftJoin(
      stockTransactions,
      eq(stockTransactions.id, stockCountLines.differenceId),
    )
    .where(
      owned(
        context,
        stockCountLines,
        amongIds(stockCountLines.countId, countIds),
      ),
    )
    .orderBy(materials.name);
  const lines = rows.map(row => {
    const bookQty = row.bookQty ?? openBooks.get(row.id) ?? '0';
    const difference = countDifference({ ...row, bookQty });
    const sign = difference.startsWith('-') ? '-1' : '1';
    const differenceValue = row.postedValue
      ? lineAmount(sign, row.postedValue, context.currency)
      : lineAmount(difference, row.averageRate, context.currency);
    return { ...row, bookQty, difference, differenceValue };
  });
  const linesOf = groupBy(lines, line => line.countId);
  return counts.map(count => ({
    ...count,
    lines: linesOf.get(count.id) ?? [],
  }));
}

export const readCount = async (
  context: CompanyContext,
  id: string,
): Promise<StockCount> =>
  one(
    withLines(
      context,
      await context.tx
        .select(countWithNames)
        .from(stockCounts)
        .where(ownedById(context, stockCounts, id)),
    ),
  );
