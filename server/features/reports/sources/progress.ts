import Big from 'big.js';
import { and, eq, gte, lte, sql } from 'drizzle-orm';
import {
  itemPercent,
  percentComplete,
} from '../../../../core/domain/completion';
import { sum, toQuantity, type Decimal } from '../../../../core/domain/decimal';
import { lineAmount, totalOf } from '../../../../core/domain/money';
import { owned } from '../../../shared/database/records';
import { boqItems } from '../../boq';
import { progressEntries, readValueBy } from '../../progress';
import { chartOverTime } from './charts';
import { allAtOnce, type Source } from './source';

export const readProgress: Source = async (context, scope) => {
  const { tx, t, currency } = context;
  const { qty, date, boqItemId, projectId } = progressEntries;
  const items = await tx
    .select({
      item: boqItems,
      toDate: sql<Decimal>`coalesce(sum(${qty}), 0)`,
      inPeriod: sql<Decimal>`coalesce(sum(${qty}) filter (where ${gte(date, scope.from)}), 0)`,
    })
    .from(boqItems)
    .leftJoin(
      progressEntries,
      and(
        eq(boqItemId, boqItems.id),
        eq(projectId, scope.project.id),
        lte(date, scope.to),
      ),
    )
    .where(owned(context, boqItems, eq(boqItems.projectId, scope.project.id)))
    .groupBy(boqItems.companyId, boqItems.id)
    .orderBy(boqItems.position, boqItems.id);
  const days = await readValueBy(context, scope.project.id, 'date', scope);

  const planned = sum(
    items.map(({ item }) => Big(item.plannedQty ?? 0).times(item.rate ?? 0)),
  );
  const installed = sum(
    items.map(({ item, toDate }) => Big(toDate).times(item.rate ?? 0)),
  );
  return {
    facts: [
      {
        label: t('reports.facts.plannedValue'),
        value: totalOf(
          items.map(({ item }) =>
            lineAmount(item.plannedQty ?? '0', item.rate ?? '0', currency),
          ),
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
        ({
          item: { section, code, description, unit, plannedQty, rate },
          toDate,
          inPeriod,
        }) => ({
          section,
          code,
          description,
          unit,
          plannedQty,
          rate,
          qtyBefore: toQuantity(Big(toDate).minus(inPeriod)),
          qtyInPeriod: toQuantity(inPeriod),
          qtyToDate: toQuantity(toDate),
          percentDone: itemPercent({ plannedQty, installedQty: toDate }),
          valueInPeriod: rate && lineAmount(inPeriod, rate, currency),
          valueToDate: rate && lineAmount(toDate, rate, currency),
        }),
      ),
    ),
  };
};
