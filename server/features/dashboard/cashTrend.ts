import Big from 'big.js';
import { eq, sql } from 'drizzle-orm';
import type { OutputOf } from '../../../core/contracts/operation';
import type { trendApi } from '../../../core/contracts/trends';
import type { Period } from '../../../core/domain/calendar';
import { expectCash } from '../../../core/domain/cashFlow';
import type { Decimal } from '../../../core/domain/decimal';
import { laterOf } from '../../../core/domain/periods';
import type { CompanyContext } from '../../shared/context';
import { acrossCores } from '../../shared/database/acrossCores';
import { one, owned } from '../../shared/database/records';
import { readCashFlow, readCosts } from '../budget';
import { clientReceipts } from '../clientReceipts';
import { todayOn, type ProjectRow } from '../projects';
import { readSchedule } from './readSchedule';
import { readWorkValues } from './workValues';

type CashTrend = OutputOf<typeof trendApi.cashFlow>;

const MONTHS_AHEAD = 12;

async function readMonthsAhead(
  context: CompanyContext,
  project: ProjectRow,
): Promise<CashTrend['ahead']> {
  const values = await readWorkValues(context, project.id);
  if (project.status === 'closed' || Big(values.planned).eq(0)) {
    return [];
  }
  const { forecast } = await readSchedule(context, project, values);
  const { received } = await one(
    context.tx
      .select({
        received: sql<Decimal>`coalesce(sum(${clientReceipts.amount}), 0)`,
      })
      .from(clientReceipts)
      .where(
        owned(
          context,
          clientReceipts,
          eq(clientReceipts.projectId, project.id),
        ),
      ),
  );
  const { projectedCost, paid } = await readCosts(context, project, values);
  return expectCash(
    {
      toReceive: Big(values.planned).minus(received),
      toPay: Big(projectedCost).minus(paid),
    },
    {
      from: laterOf(todayOn(context, project), project.startDate),
      to: forecast?.likely ?? project.plannedEnd,
    },
    context.currency,
  ).slice(0, MONTHS_AHEAD);
}

export const readCashTrend = async (
  context: CompanyContext,
  project: ProjectRow,
  period: Period,
): Promise<CashTrend> => ({
  period,
  months: await acrossCores(context, () =>
    readCashFlow(context, project, period),
  ),
  ahead: await readMonthsAhead(context, project),
});
