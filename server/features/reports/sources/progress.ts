import Big from 'big.js';
import { eq, sql, type SQL } from 'drizzle-orm';
import { addDays, type Day } from '../../../../core/domain/calendar';
import {
  itemPercent,
  percentComplete,
} from '../../../../core/domain/completion';
import { sum, toQuantity, type Decimal } from '../../../../core/domain/decimal';
import { toCoins, toMoney } from '../../../../core/domain/money';
import type { ReportRow } from '../../../../core/domain/reportColumns';
import { owned } from '../../../shared/database/records';
import { boqItems } from '../../boq';
import { readWorkValues } from '../../dashboard';
import { progressEntries, readValueBy } from '../../progress';
import { chartOverTime } from './charts';
import { allAtOnce, datedIn, type Source } from './source';

type Item = Record<'plannedQty' | 'rate', Decimal | null> &
  Record<'toDate' | 'inPeriod', Decimal>;

type Figures = Record<
  | 'plannedQty'
  | 'qtyInPeriod'
  | 'qtyToDate'
  | 'installed'
  | 'valueInPeriod'
  | 'valueToDate',
  Big
>;

function figuresOf(item: Item, currency: string): Figures {
  const rate = Big(item.rate ?? 0);
  const qtyInPeriod = Big(item.inPeriod);
  const qtyToDate = Big(item.toDate);
  const installed = qtyToDate.times(rate);
  return {
    plannedQty: Big(item.plannedQty ?? 0),
    qtyInPeriod,
    qtyToDate,
    installed,
    valueInPeriod: toCoins(qtyInPeriod.times(rate), currency),
    valueToDate: toCoins(installed, currency),
  };
}

const total = (figured: Figures[], key: keyof Figures): Big =>
  sum(figured.map(each => each[key]));

/** Of one item, or of all those that a preview leaves out. */
function cellsOf(figured: Figures[], currency: string): ReportRow {
  const [inPeriod, toDate] = [
    total(figured, 'qtyInPeriod'),
    total(figured, 'qtyToDate'),
  ];
  return {
    plannedQty: toQuantity(total(figured, 'plannedQty')),
    qtyBefore: toQuantity(toDate.minus(inPeriod)),
    qtyInPeriod: toQuantity(inPeriod),
    qtyToDate: toQuantity(toDate),
    valueInPeriod: toMoney(total(figured, 'valueInPeriod'), currency),
    valueToDate: toMoney(total(figured, 'valueToDate'), currency),
  };
}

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

  const { planned, plannedValue } = await readWorkValues(
    context,
    scope.project.id,
  );
  const figured = items.map(item => figuresOf(item, currency));
  const rows = items
    .slice(0, scope.rowsShown)
    .map(
      (
        { section, code, description, unit, plannedQty, rate, toDate },
        at,
      ): ReportRow => ({
        ...cellsOf([figured[at]!], currency),
        section,
        code,
        description,
        unit,
        plannedQty,
        rate,
        ...(rate === null && { valueInPeriod: null, valueToDate: null }),
        percentDone: itemPercent({ plannedQty, installedQty: toDate }),
      }),
    );
  if (rows.length < items.length) {
    rows.push(cellsOf(figured.slice(rows.length), currency));
  }
  return {
    facts: [
      {
        label: t('reports.facts.plannedValue'),
        value: toMoney(plannedValue, currency),
        kind: 'money',
      },
      {
        label: t('reports.facts.percentComplete'),
        value: percentComplete({
          planned,
          installed: total(figured, 'installed'),
          remaining: '0',
        }),
        kind: 'percent',
      },
    ],
    chart: chartOverTime(
      scope,
      { label: t('reports.charts.workDone'), valueKind: 'money' },
      days.map(({ key, value }) => ({ date: key, value })),
    ),
    rowsSaved: items.length - rows.length,
    readMore: allAtOnce(rows),
  };
};
