import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Decimal } from '../../../core/domain/decimal';
import { isInProject, prepared } from '../../shared/database/prepared';
import { ledgerBalances } from '../ledger';
import { parties } from '../parties';
import { payouts } from '../payouts';
import { materials } from '../stock';
import { budgetSplits } from './tables';

const total = (column: AnyPgColumn): SQL<Decimal> =>
  sql`coalesce(sum(${column}), 0)`;

export const selectPostedByType = prepared('posted_by_type', tx =>
  tx
    .select({
      type: parties.type,
      posted: total(ledgerBalances.cost),
      paidOut: total(ledgerBalances.paidOut),
    })
    .from(ledgerBalances)
    .innerJoin(parties, eq(parties.id, ledgerBalances.partyId))
    .where(isInProject(ledgerBalances))
    .groupBy(parties.type),
);

export const selectStockOnHand = prepared('stock_on_hand', tx =>
  tx
    .select({ stockOnHand: total(materials.stockValue) })
    .from(materials)
    .where(isInProject(materials)),
);

export const selectFees = prepared('fees_paid', tx =>
  tx
    .select({ fees: total(payouts.fee) })
    .from(payouts)
    .where(and(isInProject(payouts), eq(payouts.state, 'paid'))),
);

export const selectSplit = prepared('budget_split', tx =>
  tx.select().from(budgetSplits).where(isInProject(budgetSplits)),
);
