import Big from 'big.js';
import { eq, sql } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import { toQuantity, type Decimal } from '../../../core/domain/decimal';
import { toMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import type { Movement } from '../../../core/domain/stock';
import { rewrite } from '../../../core/domain/stockBook';
import { countMovement } from '../../../core/domain/stockCounts';
import type { MemberContext } from '../../shared/context';
import { givenRows } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import { isStanding } from './conditions';
import { isOutdated, saveLines, type CountLine } from './countLines';
import { watchLevel, type LockedMaterial } from './lockMaterials';
import {
  stockTransactions,
  type MovementRow,
  type NewMovement,
} from './tables';
import { writeMovements } from './writeMovements';

type Unpriced = Omit<NewMovement, 'value'>;

interface Revision {
  standing: MovementRow[];
  cancelled?: MovementRow[];
  reason?: string;
  added?: Unpriced[];
  /** With their book quantities as they will be. */
  counts: CountLine[];
}

export const readStanding = (
  context: MemberContext,
  materialId: string,
): Promise<MovementRow[]> =>
  context.tx
    .select()
    .from(stockTransactions)
    .where(
      owned(
        context,
        stockTransactions,
        eq(stockTransactions.materialId, materialId),
        isStanding,
      ),
    )
    .orderBy(stockTransactions.seq);

async function cancel(
  context: MemberContext,
  rows: MovementRow[],
  cancelReason?: string,
): Promise<void> {
  const ids = rows.map(row => row.id);
  await context.tx
    .update(stockTransactions)
    .set({
      cancelledAt: context.now,
      cancelledBy: context.userId,
      cancelReason,
    })
    .where(
      owned(context, stockTransactions, amongIds(stockTransactions.id, ids)),
    );
}

async function adjustCosts(
  context: MemberContext,
  kept: MovementRow[],
  costs: Map<Movement, Decimal>,
): Promise<void> {
  const adjusted = kept.flatMap(row => {
    const costAdjustment = toMoney(
      Big(costs.get(row)!).minus(row.value),
      context.currency,
    );
    return Big(costAdjustment).eq(row.costAdjustment)
      ? []
      : { id: row.id, costAdjustment };
  });
  const { id, costAdjustment } = stockTransactions;
  await context.tx
    .update(stockTransactions)
    .set({ costAdjustment: sql`given."costAdjustment"` })
    .from(givenRows({ id, costAdjustment }, adjusted))
    .where(owned(context, stockTransactions, eq(id, sql`given.id`)));
}

function newDifference(
  context: MemberContext,
  material: LockedMaterial,
  line: CountLine,
  old?: MovementRow,
): Unpriced | null {
  if (Big(line.bookQty).lt(0)) {
    throw new Refusal('correctionLeavesShortage', {
      params: {
        short: toQuantity(Big(line.bookQty).neg()),
        unit: material.unit,
      },
    });
  }
  const movement = countMovement(line, line.date);
  return (
    movement && {
      ...movement,
      id: newId(),
      projectId: material.projectId,
      materialId: material.id,
      seq: old?.seq ?? ++material.lastSeq,
      correctsId: old?.id,
      capturedAt: line.countedAt,
      createdBy: context.userId,
      receivedAt: context.now,
    }
  );
}

/** Writes a material's book again after its past has changed, so that it still agrees with every count. */
export async function rebook(
  context: MemberContext,
  material: LockedMaterial,
  { standing, cancelled = [], reason, added = [], counts }: Revision,
): Promise<void> {
  const restated = counts.filter(isOutdated).map(line => {
    const old = standing.find(({ id }) => id === line.differenceId);
    const difference = newDifference(context, material, line, old);
    return { ...line, old, difference, differenceId: difference?.id ?? null };
  });
  const outdated = restated.flatMap(({ old }) => old ?? []);
  const fresh = [
    ...added,
    ...restated.flatMap(({ difference }) => difference ?? []),
  ];
  const gone = new Set([...cancelled, ...outdated]);
  const kept = standing.filter(row => !gone.has(row));
  const costs = rewrite(
    { material, history: [], currency: context.currency },
    [...kept, ...fresh].sort((a, b) => a.seq - b.seq),
  );
  watchLevel(material);
  await cancel(context, cancelled, reason);
  await cancel(context, outdated, context.t('stock.countRestated'));
  await saveLines(context, restated);
  await adjustCosts(context, kept, costs);
  await writeMovements(
    context,
    [material],
    fresh.map(row => ({ ...row, value: costs.get(row)! })),
  );
}
