import { getTableColumns, sql } from 'drizzle-orm';
import { directionOf } from '../../../core/domain/stock';
import type { MemberContext } from '../../shared/context';
import { givenRows } from '../../shared/database/bulk';
import { prepared } from '../../shared/database/prepared';
import { emit } from '../../shared/events';
import { deliveriesAccepted } from './events';
import { saveMaterials, type LockedMaterial } from './lockMaterials';
import { stockTransactions, type NewMovement } from './tables';

const insertRows = prepared('insert_stock_movements', tx =>
  tx
    .insert(stockTransactions)
    .select(
      sql`select * from ${givenRows(getTableColumns(stockTransactions), sql.placeholder('rows'))}`,
    ),
);

export async function writeMovements(
  context: MemberContext,
  changed: readonly LockedMaterial[],
  movements: NewMovement[],
): Promise<void> {
  const defaults = {
    companyId: context.companyId,
    costAdjustment: '0',
    photoIds: [],
    isClockAhead: false,
  };
  await insertRows(context, {
    rows: JSON.stringify(
      movements.map(movement => ({ ...defaults, ...movement })),
    ),
  });
  await saveMaterials(context, changed);
  const deliveries = movements.filter(
    movement => movement.vendorId && directionOf(movement),
  );
  if (deliveries.length > 0) {
    await emit(context, deliveriesAccepted, deliveries);
  }
}
