import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { StockTxn } from '../../../core/contracts/stock';
import { directionOf } from '../../../core/domain/stock';
import type { MemberContext } from '../../shared/context';
import { givenRows } from '../../shared/database/bulk';
import { ownedAmongIds, prepared } from '../../shared/database/prepared';
import { emit } from '../../shared/events';
import { deliveriesAccepted } from './events';
import { alertCrossings, type LockedMaterial } from './lockMaterials';
import { movementWithNames } from './movementQueries';
import { materials, stockTransactions, type NewMovement } from './tables';

const RUNNING_FIGURES = [
  'onHand',
  'stockValue',
  'averageRate',
  'issuedQty',
  'returnedQty',
  'wastedQty',
  'lastSeq',
  'lastMovedOn',
  'isAlertRaised',
] as const;

const write = prepared('write_stock_movements', tx => {
  const columns = Object.fromEntries(
    RUNNING_FIGURES.map(field => [field, materials[field]]),
  );
  const figures = tx
    .update(materials)
    .set(
      Object.fromEntries(
        RUNNING_FIGURES.map(field => [
          field,
          sql`given.${sql.identifier(field)}`,
        ]),
      ),
    )
    .from(
      givenRows({ id: materials.id, ...columns }, sql.placeholder('materials')),
    )
    .where(and(ownedAmongIds(materials), eq(materials.id, sql`given.id`)));
  return tx
    .with(tx.$with('figures').as(figures))
    .insert(stockTransactions)
    .select(
      sql`select * from ${givenRows(getTableColumns(stockTransactions), sql.placeholder('movements'))}`,
    )
    .returning(movementWithNames);
});

/** Stores new movements together with their materials' figures. */
export async function writeMovements(
  context: MemberContext,
  changed: readonly LockedMaterial[],
  movements: NewMovement[],
): Promise<StockTxn[]> {
  const defaults = {
    companyId: context.companyId,
    costAdjustment: '0',
    photoIds: [],
    isClockAhead: false,
  };
  const records = await write(context, {
    ids: changed.map(material => material.id),
    materials: JSON.stringify(changed),
    movements: JSON.stringify(
      movements.map(movement => ({ ...defaults, ...movement })),
    ),
  });
  await alertCrossings(context, changed);
  const deliveries = records.filter(
    record => record.vendorId && directionOf(record),
  );
  if (deliveries.length > 0) {
    await emit(context, deliveriesAccepted, deliveries);
  }
  return records;
}
