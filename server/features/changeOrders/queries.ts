import { eq, getTableColumns, isNotNull } from 'drizzle-orm';
import type {
  ChangeEffect,
  ChangeOrder,
} from '../../../core/contracts/changeOrders';
import { effectOfChanges } from '../../../core/domain/changeOrders';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { partyRecords } from '../approvals';
import { boqItems } from '../boq';
import { changeOrders, variationLines, type ChangeRow } from './tables';

export type Change = ChangeOrder & ChangeRow;

const records = partyRecords(changeOrders, isNotNull(changeOrders.approvedAt));

export const listChangeOrders = records.list;

export async function readChangeOrder(
  context: MemberContext,
  id: string,
): Promise<Change> {
  const { code, description, unit } = boqItems;
  return {
    ...(await records.read(context, id)),
    lines: await context.tx
      .select({ ...getTableColumns(variationLines), code, description, unit })
      .from(variationLines)
      .innerJoin(boqItems, eq(boqItems.id, variationLines.boqItemId))
      .where(
        owned(context, variationLines, eq(variationLines.changeOrderId, id)),
      )
      .orderBy(boqItems.position, boqItems.id),
  };
}

export async function readChangeEffect(
  context: CompanyContext,
  projectId: string,
): Promise<ChangeEffect> {
  const { state, amount, extraDays } = changeOrders;
  return effectOfChanges(
    await context.tx
      .select({ state, amount, extraDays })
      .from(changeOrders)
      .where(
        owned(context, changeOrders, eq(changeOrders.projectId, projectId)),
      ),
    context.currency,
  );
}
