import Big from 'big.js';
import {
  and,
  eq,
  gt,
  isNull,
  lte,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Day } from '../../../core/domain/calendar';
import {
  FEWEST_ENTRIES_FOR_ESTIMATE,
  type WorkValues,
} from '../../../core/domain/completion';
import type { Decimal } from '../../../core/domain/decimal';
import { currencyDigits } from '../../../core/domain/money';
import type { CompanyContext } from '../../shared/context';
import { isInProject, prepared } from '../../shared/database/prepared';
import { one, owned } from '../../shared/database/records';
import { boqItems } from '../boq';
import { progressEntries, progressSums } from '../progress';

const { plannedQty, rate } = boqItems;

/** `planned` and `installed` are one item's values. */
const addedUp = (
  planned: SQLWrapper,
  installed: SQLWrapper,
): Record<keyof WorkValues, SQL<Decimal>> => ({
  planned: sql`coalesce(sum(${planned}), 0)`,
  installed: sql`coalesce(sum(${installed}), 0)`,
  remaining: sql`coalesce(sum(${planned} - ${installed}) filter (where ${planned} > ${installed}), 0)`,
});

const valueOf = (qty: SQLWrapper): SQL => sql`${qty} * ${rate}`;

/** Totals of rounded lines, which agree with the BOQ and the progress report. Shares come from the exact values. */
interface WorkAmounts {
  plannedValue: Decimal;
  installedValue: Decimal;
}

const roundedTotal = (value: SQLWrapper): SQL<Decimal> =>
  sql`coalesce(sum(round(${value}, ${sql.placeholder('digits')})), 0)`;

const selectWorkValues = prepared('work_values', tx => {
  const [planned, installed] = [sql`planned`, sql`installed`];
  // The offset keeps PostgreSQL from multiplying again for each sum.
  const items = sql`(
    select ${valueOf(plannedQty)} as planned, ${valueOf(boqItems.installedQty)} as installed
    from ${boqItems} where ${isInProject(boqItems)} offset 0) as items`;
  return tx
    .select({
      ...addedUp(planned, installed),
      plannedValue: roundedTotal(planned),
      installedValue: roundedTotal(installed),
    })
    .from(items);
});

export const readWorkValues = (
  context: CompanyContext,
  projectId: string,
): Promise<WorkValues & WorkAmounts> =>
  one(
    selectWorkValues(context, {
      projectId,
      digits: currencyDigits(context.currency),
    }),
  );

/** Today's plan, with only the work that was done by the end of that day. */
export async function readWorkValuesOn(
  context: CompanyContext,
  projectId: string,
  day: Day,
): Promise<WorkValues> {
  const { tx } = context;
  const { boqItemId, qty, date } = progressEntries;
  const logged = tx
    .select({ qty: sql`coalesce(sum(${qty}), 0)` })
    .from(progressEntries)
    .where(
      owned(
        context,
        progressEntries,
        eq(boqItemId, boqItems.id),
        lte(date, day),
      ),
    );
  const installed = tx
    .select({ value: sql`coalesce(sum(${progressSums.value}), 0)` })
    .from(progressSums)
    .where(
      owned(
        context,
        progressSums,
        eq(progressSums.projectId, projectId),
        lte(progressSums.date, day),
      ),
    );
  const planned = sql<Decimal>`coalesce(sum(${valueOf(plannedQty)}), 0)`;
  const planOrZero = sql`coalesce(${plannedQty}, 0)`;
  // A correction takes its mistake's date, so an item within its plan today has always been.
  const abovePlan = sql<Decimal>`coalesce(sum(${valueOf(sql`greatest(${logged} - ${planOrZero}, 0)`)})
    filter (where ${gt(boqItems.installedQty, planOrZero)}), 0)`;
  const { abovePlan: excess, ...values } = await one(
    tx
      .select({
        planned,
        installed: sql<Decimal>`${installed}`,
        abovePlan,
      })
      .from(boqItems)
      .where(owned(context, boqItems, eq(boqItems.projectId, projectId))),
  );
  const remaining = Big(values.planned).minus(values.installed).plus(excess);
  return { ...values, remaining: remaining.toFixed() };
}

const selectFirstEntries = prepared('first_entries', tx =>
  tx
    .select({ id: progressEntries.id })
    .from(progressEntries)
    .where(
      and(isInProject(progressEntries), isNull(progressEntries.correctsId)),
    )
    .orderBy(progressEntries.date)
    .limit(FEWEST_ENTRIES_FOR_ESTIMATE),
);

/** Stops counting once there are enough for an estimate. Corrections don't count. */
export const countFirstEntries = async (
  context: CompanyContext,
  projectId: string,
): Promise<number> => (await selectFirstEntries(context, { projectId })).length;
