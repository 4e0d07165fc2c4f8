import { between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import {
  addDays,
  instantAt,
  type Day,
  type Period,
} from '../../../core/domain/calendar';
import {
  cashByMonth,
  type CashMonth,
  type CashMovement,
} from '../../../core/domain/cashFlow';
import { isPayment } from '../../../core/domain/cost';
import type { Decimal } from '../../../core/domain/decimal';
import { splitPeriod } from '../../../core/domain/periods';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { advances } from '../advances';
import { clientReceipts } from '../clientReceipts';
import { ledgerEntries } from '../ledger';
import { payouts } from '../payouts';
import type { ProjectRow } from '../projects';

/** Dates a time by the start of its month in the period; outside it, by a day outside it. PostgreSQL's list of time zones may not hold the project's. */
function monthOf(
  time: AnyPgColumn,
  timeZone: string,
  period: Period,
): SQL<Day> {
  const starts = [
    ...splitPeriod(period, 'month').map(month => month.from),
    addDays(period.to, 1),
  ];
  const instants = starts.map(day => instantAt(timeZone, day));
  return sql`(${sql.param([addDays(period.from, -1), ...starts])}::date[])[1 + width_bucket(${time}, ${sql.param(instants)}::timestamptz[])]`;
}

/** An advance counts on the day that it was given, and all else that is paid when it was posted. */
export async function readCashFlow(
  context: CompanyContext,
  { id, timeZone }: ProjectRow,
  period: Period,
): Promise<CashMonth[]> {
  const { tx, currency } = context;
  const { kind, purpose, postedAt } = ledgerEntries;
  const entries = await tx
    .select({
      date: sql<Day>`coalesce(${advances.date}, ${monthOf(postedAt, timeZone, period)})`,
      kind,
      purpose,
      amount: sql<Decimal>`sum(${ledgerEntries.amount})`,
    })
    .from(ledgerEntries)
    .leftJoin(advances, eq(advances.ledgerEntryId, ledgerEntries.id))
    .where(
      owned(
        context,
        ledgerEntries,
        eq(ledgerEntries.projectId, id),
        inArray(kind, ['payout', 'advance']),
      ),
    )
    .groupBy(sql`1`, kind, purpose);
  const fees = await tx
    .select({
      date: monthOf(payouts.settledAt, timeZone, period),
      amount: sql<Decimal>`sum(${payouts.fee})`,
    })
    .from(payouts)
    .where(
      owned(
        context,
        payouts,
        eq(payouts.projectId, id),
        eq(payouts.state, 'paid'),
      ),
    )
    .groupBy(sql`1`);
  const receipts = await tx
    .select({ date: clientReceipts.date, amount: clientReceipts.amount })
    .from(clientReceipts)
    .where(
      owned(
        context,
        clientReceipts,
        eq(clientReceipts.projectId, id),
        between(clientReceipts.date, period.from, period.to),
      ),
    );
  const movements = [
    ...entries.filter(isPayment).map((entry): CashMovement => ({
      ...entry,
      flow: entry.kind === 'payout' ? 'payouts' : 'advances',
    })),
    ...fees.map((fee): CashMovement => ({ ...fee, flow: 'fees' })),
    ...receipts.map((receipt): CashMovement => ({
      ...receipt,
      flow: 'received',
    })),
  ];
  return cashByMonth(movements, period, currency);
}
