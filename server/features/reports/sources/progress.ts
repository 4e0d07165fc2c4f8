import Big from 'big.js';
import { eq, sql, type SQL } from 'drizzle-orm';
import { addDays, type Day } from '../../../../core/domain/calendar';
import {
  itemPercent,
  percentComplete,
} from '../../../../core/domain/completion';
import { sum, toQuantity, type Decimal } from '../../../../core/domain/decimal';
import { lineAmount, toMoney, totalOf } from '../../../../core/domain/money';
import { owned } from '../../../shared/database/records';
import { boqItems } from '../../boq';
import { progressEntries, readValueBy } from '../../progress';
import { chartOverTime } from './charts';
import { allAtOnce, datedIn, type Source } from './source';

export const readProgress: Source = async (context, scope) => {
  const { tx, t, currency } = context;
  const { qty, boqItemId } = progressEntries;
  // Looked up, not joined: before a new bill's statistics are gathered, a join can take minutes.
  const loggedIn = (from: Day, to: Day): SQL<Decimal> => {
    const sums = tx
      .select({ boqItemId, qty: sql`sum(${qty})`.as('qty') })
      .from(progressEntries)
      .where(datedIn(context, progressEntries, { ...scope, from, to }))
      .groupBy(boqItemId);
    return sql`coalesce(((select jsonb_object_agg(boq_item_id, qty) from ${sums} as sums) -> ${boqItems.id}::text)::numeric, 0)`;
  };
  const items = await tx
    .select({
      section: boqItems.section,
      code: boqItems.code,
      description: boqItems.description,
      unit: boqItems.unit,
      plannedQty: boqItems.plannedQty,
      rate: boqItems.rate,
      toDate: sql<Decimal>`${boqItems.installedQty} - ${loggedIn(addDays(scope.to, 1), 'infinity')}`,
      inPeriod: loggedIn(scope.from, scope.to),
    })
    .from(boqItems)
    .where(owned(context, boqItems, eq(boqItems.projectId, scope.project.id)))
    .orderBy(boqItems.position, boqItems.id);
  const days = await readValueBy(context, scope.project.id, 'date', scope);

  const plannedValues = items.map(item =>
    Big(item.plannedQty ?? 0).times(item.rate ?? 0),
  );
  const installedValues = items.map(item =>
    Big(item.toDate).times(item.rate ?? 0),
  );
  const [planned, installed] = [sum(plannedValues), sum(installedValues)];
  return {
    facts: [
      {
        label: t('reports.facts.plannedValue'),
        value: totalOf(
          plannedValues.map(value => toMoney(value, currency)),
          currency,
        ),
        kind: 'money',
      },
      {
        label: t('reports.facts.percentComplete'),
        value: percentComplete({ planned, installed, remaining: '0' }),
        kind: 'percent',
      },
    ],
    chart: chartOverTime(
      scope,
      { label: t('reports.charts.workDone'), valueKind: 'money' },
      days.map(({ key, value }) => ({ date: key, value })),
    ),
    readMore: allAtOnce(
      items.map(
        (
          {
            section,
            code,
            description,
            unit,
            plannedQty,
            rate,
            toDate,
            inPeriod,
          },
          at,
        ) => ({
          section,
          code,
          description,
          unit,
          plannedQty,
          rate,
          qtyBefore: toQuantity(Big(toDate).minus(inPeriod)),
          qtyInPeriod: toQuantity(inPeriod),
          qtyToDate: toQuantity(toDate),
          percentDone:
            at < (scope.rowsShown ?? Infinity)
              ? itemPercent({ plannedQty, installedQty: toDate })
              : null,
          valueInPeriod: rate && lineAmount(inPeriod, rate, currency),
          valueToDate: rate && toMoney(installedValues[at]!, currency),
        }),
      ),
    ),
  };
};
