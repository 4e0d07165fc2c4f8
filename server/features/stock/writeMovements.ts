import { directionOf } from '../../../core/domain/stock';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { emit } from '../../shared/events';
import { deliveriesAccepted } from './events';
import { saveMaterials, type LockedMaterial } from './lockMaterials';
import { stockTransactions, type NewMovement } from './tables';

export async function writeMovements(
  context: MemberContext,
  changed: readonly LockedMaterial[],
  movements: NewMovement[],
): Promise<void> {
  await insertMany(context, stockTransactions, movements);
  await saveMaterials(context, changed);
  const deliveries = movements.filter(
    movement => movement.vendorId && directionOf(movement),
  );
  if (deliveries.length > 0) {
    await emit(context, deliveriesAccepted, deliveries);
  }
}
