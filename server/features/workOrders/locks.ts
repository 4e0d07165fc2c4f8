import { isOpenOrder } from '../../../core/domain/workOrders';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import { parties } from '../parties';
import { workOrders, type OrderRow } from './tables';

/**
 * Whatever changes what a party may bill takes turns on the party's row: orders, bills and progress
 * corrections. Take it after the ledger, a bill or BOQ items, and before an order.
 */
export const lockBilling = (
  context: CompanyContext,
  partyId: string,
): Promise<typeof parties.$inferSelect> =>
  findOwned(context, parties, partyId, 'lock');

export async function lockOrder(
  context: CompanyContext,
  id: string,
): Promise<OrderRow> {
  const { partyId } = await findOwned(context, workOrders, id);
  await lockBilling(context, partyId);
  return findOwned(context, workOrders, id, 'lock');
}

export function refuseUnlessOpen(order: OrderRow): void {
  if (!isOpenOrder(order)) {
    throw new Refusal(order.isClosed ? 'orderClosed' : 'orderNotInForce');
  }
}
