import { and, eq, gte, isNull, lte, sql } from 'drizzle-orm';
import type { UnrunWages, Working } from '../../../core/contracts/payroll';
import type { Day, Period } from '../../../core/domain/calendar';
import { sum, type Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import { toMoney, totalOf } from '../../../core/domain/money';
import {
  earnedOf,
  priceWork,
  type Earnings,
  type LineFlag,
} from '../../../core/domain/payroll';
import type { OvertimeSettings } from '../../../core/domain/wages';
import type { CompanyContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { readCompany } from '../companies';
import {
  flagsIn,
  noWork,
  readWork,
  type WorkDone,
  type WorkFilter,
} from './readWork';
import { arrears, payrollRuns } from './tables';

interface Scope extends Partial<Period> {
  projectId: string;
  workerIds?: readonly string[];
}

type Due = Earnings & { working: Working; firstDay: Day | null };
type OpenArrears = Working['arrears'][number] & { flags: LineFlag[][] | null };

export const unrunIn =
  ({ projectId, from, to }: Omit<Scope, 'workerIds'>): WorkFilter =>
  table =>
    and(
      isNull(table.payrollRunId),
      eq(table.projectId, projectId),
      from ? gte(table.date, from) : undefined,
      to ? lte(table.date, to) : undefined,
    );

/** Arrears have no day: whichever run comes next takes them. */
async function readOpenArrears(
  context: CompanyContext,
  scope: Scope,
): Promise<Map<string, OpenArrears[]>> {
  const { workerId, cause } = arrears;
  const { from, to } = payrollRuns;
  const amount = sql<Decimal>`sum(${arrears.amount})`;
  const rows = await context.tx
    .select({
      workerId,
      cause,
      from,
      to,
      amount,
      flags: flagsIn(arrears.flags),
    })
    .from(arrears)
    .innerJoin(payrollRuns, eq(payrollRuns.id, arrears.correctsRunId))
    .where(
      owned(
        context,
        arrears,
        isNull(arrears.payrollRunId),
        eq(arrears.projectId, scope.projectId),
        scope.workerIds && amongIds(workerId, scope.workerIds),
      ),
    )
    .groupBy(workerId, cause, from, to)
    .having(sql`${amount} <> 0`)
    .orderBy(from, cause);
  return groupBy(rows, row => row.workerId);
}

function dueFor(
  work: WorkDone,
  open: OpenArrears[],
  settings: OvertimeSettings,
  currency: string,
): Due {
  const { gross, dayPay, overtimePay, piecePay } = priceWork(
    work,
    settings,
    currency,
  );
  const flags = work.flags.concat(open.flatMap(row => row.flags?.flat() ?? []));
  return {
    gross,
    firstDay: work.firstDay,
    incentives: toMoney(work.incentives, currency),
    arrears: totalOf(
      open.map(row => row.amount),
      currency,
    ),
    working: {
      days: work.days.map(({ rate, present, half, absent, otHours }) => ({
        rate,
        present,
        half,
        absent,
        otHours,
      })),
      pieces: work.pieces.map(({ rate, qty }) => ({ rate, qty })),
      dayPay,
      overtimePay,
      piecePay,
      arrears: open.map(({ cause, from, to, amount }) => ({
        cause,
        from,
        to,
        amount,
      })),
      flags: [...groupBy(flags, flag => flag)].map(([flag, times]) => ({
        flag,
        count: times.length,
      })),
    },
  };
}

/** A remainder that was carried waits until there are earnings to take it from. */
export const isWorthALine = ({ gross, incentives, working }: Due): boolean =>
  sum([gross, incentives]).gt(0) ||
  working.arrears.some(row => row.cause !== 'carried');

/** What each worker has earned that is in no approved run. */
export async function readDues(
  context: CompanyContext,
  scope: Scope,
  settings: OvertimeSettings,
): Promise<Map<string, Due>> {
  const open = await readOpenArrears(context, scope);
  const byWorker = await readWork(context, unrunIn(scope), scope.workerIds);
  const dues = new Map<string, Due>();
  for (const id of new Set([...byWorker.keys(), ...open.keys()])) {
    dues.set(
      id,
      dueFor(
        byWorker.get(id) ?? noWork(),
        open.get(id) ?? [],
        settings,
        context.currency,
      ),
    );
  }
  return dues;
}

/** Gross, incentives and signed arrears that no approved run has taken yet. */
export async function readUnrunWages(
  context: CompanyContext,
  scope: Scope,
): Promise<UnrunWages> {
  const { currency } = context;
  const dues = await readDues(context, scope, await readCompany(context));
  const all = [...dues.values()];
  return {
    amount: totalOf(
      all.map(due => earnedOf(due, currency)),
      currency,
    ),
    workerCount: all.filter(isWorthALine).length,
    firstDay: all.flatMap(due => due.firstDay ?? []).sort()[0] ?? null,
  };
}
