import { sql } from 'drizzle-orm';
import { isZero } from '../../../core/domain/decimal';
import { toMoney } from '../../../core/domain/money';
import { earnedOf } from '../../../core/domain/payroll';
import { valueOfUnbilled } from '../../../core/domain/workOrders';
import type { CompanyContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import { inCompany } from '../../shared/database/tenancy';
import type { Job } from '../../shared/jobs';
import { boqItems } from '../boq';
import { readCompany } from '../companies';
import { isWorthALine, readDues } from '../payroll';
import { workers } from '../workers';
import { readItemWork } from '../workOrders';
import { accruals, staleAccruals } from './tables';

type Accrual = typeof accruals.$inferInsert;

interface Subjects {
  projectId: string;
  ids: string[];
}

const findByProject = (
  context: CompanyContext,
  table: typeof workers | typeof boqItems,
  ids: string[],
): Promise<Subjects[]> =>
  context.tx
    .select({
      projectId: table.projectId,
      ids: sql<string[]>`json_agg(${table.id})`,
    })
    .from(table)
    .where(owned(context, table, amongIds(table.id, ids)))
    .groupBy(table.projectId);

async function figureWages(
  context: CompanyContext,
  { projectId, ids }: Subjects,
): Promise<Accrual[]> {
  const dues = await readDues(
    context,
    { projectId, workerIds: ids },
    await readCompany(context),
  );
  return [...dues].map(([subjectId, due]) => ({
    projectId,
    subjectId,
    amount: earnedOf(due, context.currency),
    firstDay: due.firstDay,
    isWorthALine: isWorthALine(due),
  }));
}

async function figureMeasuredWork(
  context: CompanyContext,
  { projectId, ids }: Subjects,
): Promise<Accrual[]> {
  const { currency } = context;
  const work = await readItemWork(context, { projectId, boqItemIds: ids });
  return work
    .map(({ partyId, boqItemId, measuredQty, lines }) => ({
      projectId,
      partyId,
      subjectId: boqItemId,
      amount: toMoney(valueOfUnbilled(measuredQty, lines, currency), currency),
    }))
    .filter(({ amount }) => !isZero(amount));
}

/**
 * Works out again the accruals that were written to since the last time. The marks are taken before the
 * records are read, so a write that commits meanwhile keeps its mark for the next reader.
 */
export async function refreshAccruals(context: CompanyContext): Promise<void> {
  const { tx, companyId } = context;
  // Marks that another reader is working through stay visible until it commits.
  if (!(await tx.$count(staleAccruals, owned(context, staleAccruals)))) {
    return;
  }
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext('accruals'), hashtext(${companyId}))`,
  );
  const { rows } = await tx.execute<{ id: string }>(sql`
    with taken as (delete from ${staleAccruals} where ${owned(context, staleAccruals)} returning subject_ids)
    select distinct unnest(subject_ids) as id from taken`);
  const stale = rows.map(row => row.id);
  if (stale.length === 0) {
    return;
  }
  const fresh: Accrual[][] = [];
  for (const crew of await findByProject(context, workers, stale)) {
    fresh.push(await figureWages(context, crew));
  }
  for (const items of await findByProject(context, boqItems, stale)) {
    fresh.push(await figureMeasuredWork(context, items));
  }
  await tx
    .delete(accruals)
    .where(owned(context, accruals, amongIds(accruals.subjectId, stale)));
  await insertMany(context, accruals, fresh.flat());
}

/** So that no reader has more than a minute of the site's writes to take in. */
export const refreshStaleAccruals: Job<unknown> = {
  name: 'refreshStaleAccruals',
  schedule: '* * * * *',
  async run(services) {
    const stale = await services.database.transact(tx =>
      tx
        .selectDistinct({ companyId: staleAccruals.companyId })
        .from(staleAccruals),
    );
    for (const { companyId } of stale) {
      await inCompany(services, companyId, refreshAccruals);
    }
  },
};
