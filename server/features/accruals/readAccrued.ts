import { and, count, isNull, min, sql } from 'drizzle-orm';
import type { UnrunWages } from '../../../core/contracts/payroll';
import { lessOnAccount, type Unbilled } from '../../../core/domain/bills';
import type { Decimal } from '../../../core/domain/decimal';
import { toMoney } from '../../../core/domain/money';
import type { CompanyContext } from '../../shared/context';
import { isInProject, prepared } from '../../shared/database/prepared';
import { one } from '../../shared/database/records';
import { readOpenSums } from '../bills';
import { refreshAccruals } from './refresh';
import { accruals } from './tables';

type PartyUnbilled = Unbilled & { partyId: string; onAccount: Decimal };

const amount = sql<Decimal>`coalesce(sum(${accruals.amount}), 0)`;

const selectMeasured = prepared('accrued_work', tx =>
  tx
    .select({ partyId: accruals.partyId, amount })
    .from(accruals)
    .where(
      sql`${isInProject(accruals)} and ${accruals.partyId} = any(${sql.placeholder('partyIds')}::uuid[])`,
    )
    .groupBy(accruals.partyId),
);

const selectWages = prepared('accrued_wages', tx =>
  tx
    .select({
      amount,
      workerCount: count(sql`nullif(${accruals.isWorthALine}, false)`),
      firstDay: min(accruals.firstDay),
    })
    .from(accruals)
    .where(and(isInProject(accruals), isNull(accruals.partyId))),
);

/** What each party has yet to bill on a project, after what they have billed on account. */
export async function readUnbilled(
  context: CompanyContext,
  scope: { projectId: string; partyIds?: readonly string[] },
): Promise<PartyUnbilled[]> {
  const { currency } = context;
  const sums = await readOpenSums(context, scope);
  await refreshAccruals(context);
  const accrued = await selectMeasured(context, {
    projectId: scope.projectId,
    partyIds: sums.map(party => party.partyId),
  });
  const measuredBy = new Map(accrued.map(row => [row.partyId, row.amount]));
  return sums.map(({ partyId, onAccount, ...gross }) => ({
    partyId,
    onAccount: toMoney(onAccount, currency),
    ...lessOnAccount(
      { ...gross, measured: measuredBy.get(partyId) ?? '0' },
      onAccount,
      currency,
    ),
  }));
}

async function sumWages(
  context: CompanyContext,
  projectId: string,
): Promise<UnrunWages> {
  const wages = await one(selectWages(context, { projectId }));
  return { ...wages, amount: toMoney(wages.amount, context.currency) };
}

/** All of a project's wages that no approved run has taken yet. */
export async function readAccruedWages(
  context: CompanyContext,
  projectId: string,
): Promise<UnrunWages> {
  await refreshAccruals(context);
  return sumWages(context, projectId);
}

/** Both of those, after a single refresh. */
export const readAccrued = async (
  context: CompanyContext,
  projectId: string,
): Promise<{ unbilled: PartyUnbilled[]; wages: UnrunWages }> => ({
  unbilled: await readUnbilled(context, { projectId }),
  wages: await sumWages(context, projectId),
});
