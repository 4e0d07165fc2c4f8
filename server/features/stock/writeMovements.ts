import { getTableColumns, sql, type SQL } from 'drizzle-orm';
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

// Looked up by key: PostgreSQL would plan a join as if a large import's new rows weren't there.
const givenFigure = (field: (typeof RUNNING_FIGURES)[number]): SQL =>
  sql`(given.by_id -> ${materials.id}::text ->> ${field})::${sql.raw(materials[field].getSQLType())}`;

const write = prepared('write_stock_movements', tx => {
  const figures = tx
    .update(materials)
    .set({
      ...Object.fromEntries(
        RUNNING_FIGURES.map(field => [field, givenFigure(field)]),
      ),
      isTraced: false,
    })
    .from(
      sql`(select ${sql.placeholder('materials')}::jsonb as by_id) as given`,
    )
    .where(ownedAmongIds(materials));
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
    materials: JSON.stringify(
      Object.fromEntries(changed.map(material => [material.id, material])),
    ),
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
