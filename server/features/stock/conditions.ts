import { sql, type SQL } from 'drizzle-orm';
import type { Decimal } from '../../../core/domain/decimal';
import { stockTransactions } from './tables';

/** Every figure leaves out what was cancelled or replaced. */
export const isStanding: SQL = sql`${stockTransactions.cancelledAt} is null`;

/** What a vendor can bill. */
export const isAcceptedDelivery: SQL = sql`${stockTransactions.vendorId} is not null and ${stockTransactions.qualityGrade} <> 'reject' and ${isStanding}`;

export const movementCost = sql<Decimal>`(${stockTransactions.value} + ${stockTransactions.costAdjustment})`;

/** Of a group of movements. */
export const movementTotals = {
  qty: sql<Decimal>`trim_scale(sum(${stockTransactions.qty}))`,
  cost: sql<Decimal>`sum(${movementCost})`,
};
