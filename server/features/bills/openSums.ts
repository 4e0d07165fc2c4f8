import { eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Decimal } from '../../../core/domain/decimal';
import type { CompanyContext } from '../../shared/context';
import { amongIds, eqIfGiven, owned } from '../../shared/database/records';
import { isAcceptedIn, stockSums } from '../stock';
import { workOrders } from '../workOrders';
import { bills } from './tables';

interface Scope {
  projectId: string;
  partyId?: string;
  partyIds?: readonly string[];
}

type OpenSums = {
  partyId: string;
  orders: Decimal;
  receipts: Decimal;
  /** Billed on account, and not yet taken off a later bill. */
  onAccount: Decimal;
};

const when = (condition: SQLWrapper, figure: SQLWrapper): SQL =>
  sql`case when ${condition} then ${figure} else 0 end`;

/** By party, counting posted bills only, and with nothing taken off for what is on account. */
export async function readOpenSums(
  context: CompanyContext,
  { projectId, partyId, partyIds }: Scope,
): Promise<OpenSums[]> {
  const { vendorId, value } = stockSums;
  const within = (
    table: typeof bills | typeof workOrders | typeof stockSums,
    ...conditions: SQL[]
  ): SQL | undefined => {
    const party = 'partyId' in table ? table.partyId : vendorId;
    return owned(
      context,
      table,
      eq(table.projectId, projectId),
      eqIfGiven(party, partyId),
      partyIds && amongIds(party, partyIds),
      ...conditions,
    );
  };
  const { rows } = await context.tx.execute<OpenSums>(sql`
    select "partyId", sum(orders) as orders, sum(receipts) as receipts, sum(on_account) as "onAccount"
    from (
      select ${workOrders.partyId}, ${workOrders.amount} - ${workOrders.billedAmount}, 0, 0
      from ${workOrders}
      where ${within(workOrders, eq(workOrders.state, 'approved'), not(workOrders.isClosed))}
      union all
      select ${vendorId}, 0, sum(${value}), 0
      from ${stockSums}
      where ${within(stockSums, isAcceptedIn(stockSums))}
      group by ${vendorId}
      union all
      select ${bills.partyId}, 0,
        -${when(eq(bills.basis, 'receipts'), bills.work)},
        ${when(bills.isOnAccount, bills.amount)} - ${bills.onAccountDeducted}
      from ${bills}
      where ${within(bills, eq(bills.state, 'posted'))}
    ) as parts("partyId", orders, receipts, on_account)
    group by "partyId"`);
  return rows;
}
