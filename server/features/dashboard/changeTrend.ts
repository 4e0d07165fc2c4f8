import { eq } from 'drizzle-orm';
import type { OutputOf } from '../../../core/contracts/operation';
import type { trendApi } from '../../../core/contracts/trends';
import { dayIn, type Period } from '../../../core/domain/calendar';
import {
  effectOfChanges,
  type ChangeSort,
} from '../../../core/domain/changeOrders';
import type { Decimal } from '../../../core/domain/decimal';
import {
  coarseStepFor,
  holds,
  splitPeriod,
} from '../../../core/domain/periods';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { changeOrders } from '../changeOrders';
import type { ProjectRow } from '../projects';

type ChangeTrend = OutputOf<typeof trendApi.changes>;

export async function readChangeTrend(
  context: CompanyContext,
  project: ProjectRow,
  period: Period,
): Promise<ChangeTrend> {
  const { sort, state, amount, extraDays, createdAt } = changeOrders;
  const rows = await context.tx
    .select({ sort, state, amount, extraDays, createdAt })
    .from(changeOrders)
    .where(
      owned(context, changeOrders, eq(changeOrders.projectId, project.id)),
    );
  const changes = rows.map(row => ({
    ...row,
    date: dayIn(project.timeZone, row.createdAt),
  }));
  const raisedIn = (part: Period): ChangeTrend['steps'][number] => {
    const raised = changes.filter(({ date }) => holds(part, date));
    const approved = (wanted: ChangeSort): Decimal =>
      effectOfChanges(
        raised.filter(change => change.sort === wanted),
        context.currency,
      ).approved.amount;
    return {
      ...part,
      variations: approved('variation'),
      lumpSums: approved('lumpSum'),
      requested: effectOfChanges(raised, context.currency).waiting.amount,
    };
  };
  const step = coarseStepFor(period);
  return {
    period,
    step,
    overall: raisedIn(period),
    steps: splitPeriod(period, step).map(raisedIn),
  };
}
