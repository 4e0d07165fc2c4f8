import { sql, type SQL } from 'drizzle-orm';
import type { Decimal } from '../../../core/domain/decimal';
import { stockTransactions, type stockSums } from './tables';

/** Every figure leaves out what was cancelled or replaced. */
export const isStanding: SQL = sql`${stockTransactions.cancelledAt} is null`;

type Movements = typeof stockTransactions | typeof stockSums;

export const isAcceptedIn = (table: Movements): SQL =>
  sql`${table.vendorId} is not null and ${table.qualityGrade} <> 'reject'`;

/** What a vendor can bill. */
export const isAcceptedDelivery: SQL = sql`${isAcceptedIn(stockTransactions)} and ${isStanding}`;

const costIn = (table: Movements): SQL<Decimal> =>
  sql`(${table.value} + ${table.costAdjustment})`;

export const movementCost = costIn(stockTransactions);

/** Of a group of movements. */
export const totalsIn = (
  table: Movements,
): Record<'qty' | 'cost', SQL<Decimal>> => ({
  qty: sql`trim_scale(sum(${table.qty}))`,
  cost: sql`sum(${costIn(table)})`,
});

export const movementTotals = totalsIn(stockTransactions);
