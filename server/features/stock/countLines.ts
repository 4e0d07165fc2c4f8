import { eq, sql } from 'drizzle-orm';
import type { Decimal } from '../../../core/domain/decimal';
import type { ApprovedLine } from '../../../core/domain/stockCounts';
import type { CompanyContext } from '../../shared/context';
import { givenRows } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import { isStanding } from './conditions';
import { stockCountLines, stockCounts, stockTransactions } from './tables';

export interface CountLine extends ApprovedLine {
  id: string;
  materialId: string;
  differenceId: string | null;
  /** The book quantity that the posted difference was worked out from. */
  postedBookQty: Decimal;
}

const { id, materialId, countedQty, bookQty, differenceId } = stockCountLines;

/** Oldest first, without the lines whose difference an admin has cancelled. */
export async function readApprovedLines(
  context: CompanyContext,
  materialIds: string[],
): Promise<CountLine[]> {
  if (materialIds.length === 0) {
    return [];
  }
  const { date, countedAt, isAtDayEnd } = stockCounts;
  const rows = await context.tx
    .select({
      id,
      materialId,
      countedQty,
      bookQty: sql<Decimal>`${bookQty}`,
      differenceId,
      date,
      countedAt,
      isAtDayEnd,
    })
    .from(stockCountLines)
    .innerJoin(stockCounts, eq(stockCounts.id, stockCountLines.countId))
    .leftJoin(stockTransactions, eq(stockTransactions.id, differenceId))
    .where(
      owned(
        context,
        stockCountLines,
        amongIds(materialId, materialIds),
        eq(stockCounts.state, 'approved'),
        isStanding,
      ),
    )
    .orderBy(date, countedAt);
  return rows.map(row => ({ ...row, postedBookQty: row.bookQty }));
}

export const isOutdated = (line: CountLine): boolean =>
  line.bookQty !== line.postedBookQty;

export async function saveLines(
  context: CompanyContext,
  lines: Pick<CountLine, 'id' | 'bookQty' | 'differenceId'>[],
): Promise<void> {
  await context.tx
    .update(stockCountLines)
    .set({
      bookQty: sql`given."bookQty"`,
      differenceId: sql`given."differenceId"`,
    })
    .from(givenRows({ id, bookQty, differenceId }, lines))
    .where(owned(context, stockCountLines, eq(id, sql`given.id`)));
}
