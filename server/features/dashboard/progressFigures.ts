import { and, between, eq, isNull, sql } from 'drizzle-orm';
import type { Dashboard } from '../../../core/contracts/dashboard';
import { daysOf, type Day, type Period } from '../../../core/domain/calendar';
import {
  cappedPercentComplete,
  estimateCompletion,
  FEWEST_ENTRIES_FOR_ESTIMATE,
  percentComplete,
  productionRate,
  ratePeriod,
  type WorkValues,
} from '../../../core/domain/completion';
import { sum, type Decimal } from '../../../core/domain/decimal';
import { toMoney } from '../../../core/domain/money';
import type { CompanyContext } from '../../shared/context';
import { one, owned } from '../../shared/database/records';
import { boqItems } from '../boq';
import { progressEntries } from '../progress';

function readWorkValues(
  context: CompanyContext,
  projectId: string,
): Promise<WorkValues> {
  const { plannedQty, installedQty, rate } = boqItems;
  return one(
    context.tx
      .select({
        planned: sql<Decimal>`coalesce(sum(${plannedQty} * ${rate}), 0)`,
        installed: sql<Decimal>`coalesce(sum(${installedQty} * ${rate}), 0)`,
        remaining: sql<Decimal>`coalesce(sum((${plannedQty} - ${installedQty}) * ${rate}) filter (where ${plannedQty} > ${installedQty}), 0)`,
      })
      .from(boqItems)
      .where(owned(context, boqItems, eq(boqItems.projectId, projectId))),
  );
}

async function readValueByDay(
  context: CompanyContext,
  projectId: string,
  { from, to }: Period,
): Promise<Map<Day, Decimal>> {
  const days = await context.tx
    .select({
      date: progressEntries.date,
      value: sql<Decimal>`coalesce(sum(${progressEntries.qty} * ${boqItems.rate}), 0)`,
    })
    .from(progressEntries)
    .innerJoin(
      boqItems,
      and(
        eq(boqItems.companyId, progressEntries.companyId),
        eq(boqItems.id, progressEntries.boqItemId),
      ),
    )
    .where(
      owned(
        context,
        progressEntries,
        eq(progressEntries.projectId, projectId),
        between(progressEntries.date, from, to),
      ),
    )
    .groupBy(progressEntries.date);
  return new Map(days.map(({ date, value }) => [date, value]));
}

async function countFirstEntries(
  context: CompanyContext,
  projectId: string,
): Promise<number> {
  const entries = await context.tx
    .select({ id: progressEntries.id })
    .from(progressEntries)
    .where(
      owned(
        context,
        progressEntries,
        eq(progressEntries.projectId, projectId),
        isNull(progressEntries.correctsId),
      ),
    )
    .limit(FEWEST_ENTRIES_FOR_ESTIMATE);
  return entries.length;
}

export async function progressFigures(
  context: CompanyContext,
  projectId: string,
  today: Day,
): Promise<Omit<Dashboard, 'budget'>> {
  const { currency } = context;
  const period = ratePeriod(today);
  const values = await readWorkValues(context, projectId);
  const valueByDay = await readValueByDay(context, projectId, period);
  const valueInRatePeriod = sum(valueByDay.values());
  const entryCount = await countFirstEntries(context, projectId);
  return {
    plannedValue: toMoney(values.planned, currency),
    installedValue: toMoney(values.installed, currency),
    remainingValue: toMoney(values.remaining, currency),
    percentComplete: percentComplete(values),
    cappedPercentComplete: cappedPercentComplete(values),
    productionRate: toMoney(productionRate(valueInRatePeriod), currency),
    ...estimateCompletion({ values, valueInRatePeriod, entryCount, today }),
    production: daysOf(period).map(date => ({
      date,
      value: toMoney(valueByDay.get(date) ?? '0', currency),
    })),
  };
}
