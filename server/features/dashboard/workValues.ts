import {
  and,
  between,
  eq,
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
import type { CompanyContext } from '../../shared/context';
import { one, owned } from '../../shared/database/records';
import { boqItems } from '../boq';
import { progressEntries } from '../progress';

const { plannedQty, rate } = boqItems;

const valuesAt = (
  installedQty: SQLWrapper,
): Record<keyof WorkValues, SQL<Decimal>> => ({
  planned: sql`coalesce(sum(${plannedQty} * ${rate}), 0)`,
  installed: sql`coalesce(sum(${installedQty} * ${rate}), 0)`,
  remaining: sql`coalesce(sum((${plannedQty} - ${installedQty}) * ${rate}) filter (where ${plannedQty} > ${installedQty}), 0)`,
});

const entriesOf = (
  context: CompanyContext,
  projectId: string,
  ...conditions: SQL[]
): SQL | undefined =>
  owned(
    context,
    progressEntries,
    eq(progressEntries.projectId, projectId),
    ...conditions,
  );

export const readWorkValues = (
  context: CompanyContext,
  projectId: string,
): Promise<WorkValues> =>
  one(
    context.tx
      .select(valuesAt(boqItems.installedQty))
      .from(boqItems)
      .where(owned(context, boqItems, eq(boqItems.projectId, projectId))),
  );

/** Today's plan, with only the work that was done by the end of that day. */
export function readWorkValuesOn(
  context: CompanyContext,
  projectId: string,
  day: Day,
): Promise<WorkValues> {
  const { boqItemId, qty, date } = progressEntries;
  const logged = context.tx
    .select({ boqItemId, qty: sql`sum(${qty})`.as('logged_qty') })
    .from(progressEntries)
    .where(entriesOf(context, projectId, lte(date, day)))
    .groupBy(boqItemId)
    .as('logged');
  return one(
    context.tx
      .select(valuesAt(sql`coalesce(${logged.qty}, 0)`))
      .from(boqItems)
      .leftJoin(logged, eq(logged.boqItemId, boqItems.id))
      .where(owned(context, boqItems, eq(boqItems.projectId, projectId))),
  );
}

/** The value installed, by day or by party. With no `from`, since the first entry. */
export const readValueBy = <Key extends 'date' | 'partyId'>(
  context: CompanyContext,
  projectId: string,
  key: Key,
  { from, to }: { from?: Day; to: Day },
): Promise<
  { key: (typeof progressEntries.$inferSelect)[Key]; value: Decimal }[]
> =>
  context.tx
    .select({
      key: sql<
        (typeof progressEntries.$inferSelect)[Key]
      >`${progressEntries[key]}`,
      value: sql<Decimal>`coalesce(sum(${progressEntries.qty} * ${rate}), 0)`,
    })
    .from(progressEntries)
    .innerJoin(
      boqItems,
      and(
        eq(boqItems.projectId, projectId),
        eq(boqItems.id, progressEntries.boqItemId),
      ),
    )
    .where(
      entriesOf(
        context,
        projectId,
        between(progressEntries.date, from ?? '-infinity', to),
      ),
    )
    .groupBy(progressEntries[key]);

/** Stops counting once there are enough for an estimate. Corrections don't count. */
export async function countFirstEntries(
  context: CompanyContext,
  projectId: string,
): Promise<number> {
  const entries = await context.tx
    .select({ id: progressEntries.id })
    .from(progressEntries)
    .where(entriesOf(context, projectId, isNull(progressEntries.correctsId)))
    .limit(FEWEST_ENTRIES_FOR_ESTIMATE);
  return entries.length;
}
