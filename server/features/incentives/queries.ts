import { eq, getTableColumns } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type {
  Incentive,
  incentiveApi,
  SharedIncentive,
} from '../../../core/contracts/incentives';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  eqIfGiven,
  lookUp,
  one,
  owned,
  ownedById,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { changeOrders } from '../changeOrders';
import { parties } from '../parties';
import { workers } from '../workers';
import { incentives, incentiveShares } from './tables';

const withNames = {
  ...getTableColumns(incentives),
  partyName: lookUp(parties.name, incentives.partyId),
  lumpSumState: lookUp(changeOrders.state, incentives.changeOrderId),
  createdByName: lookUp(users.name, incentives.createdBy),
};

export async function readIncentive(
  context: CompanyContext,
  { id }: { id: string },
): Promise<SharedIncentive> {
  const incentive = await one(
    context.tx
      .select(withNames)
      .from(incentives)
      .where(ownedById(context, incentives, id)),
  );
  const shares = await context.tx
    .select({
      workerId: incentiveShares.workerId,
      amount: incentiveShares.amount,
      payrollRunId: incentiveShares.payrollRunId,
      partyId: parties.id,
      workerName: parties.name,
    })
    .from(incentiveShares)
    .innerJoin(workers, eq(workers.id, incentiveShares.workerId))
    .innerJoin(parties, eq(parties.id, workers.partyId))
    .where(owned(context, incentiveShares, eq(incentiveShares.incentiveId, id)))
    .orderBy(parties.name, parties.id);
  return { ...incentive, shares };
}

export const listIncentives = (
  context: CompanyContext,
  { projectId, ...page }: ParsedInputOf<typeof incentiveApi.list>,
): Promise<Page<Incentive>> =>
  readPage(context.tx.select(withNames).from(incentives), {
    where: owned(
      context,
      incentives,
      eqIfGiven(incentives.projectId, projectId),
    ),
    by: { date: incentives.date, id: incentives.id },
    isDescending: true,
    page,
  });
