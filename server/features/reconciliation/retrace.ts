import { eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '../../../core/domain/groupBy';
import { traceReceipts } from '../../../core/domain/stockTrace';
import type { CompanyContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import { inCompany } from '../../shared/database/tenancy';
import type { Job } from '../../shared/jobs';
import { isStanding, materials, stockTransactions } from '../stock';
import { receiptTraces } from './tables';

/** Keeps a run well inside its minute. */
const MOST_IN_A_RUN = 300;

const { materialId, kind, purpose, qualityGrade } = stockTransactions;
const { id, qty, date, toPartyId, boqItemId } = stockTransactions;

/** Locked in the order that writers use, so that no movement slips in before the trace is stored. */
async function lockUntraced(
  context: CompanyContext,
  ofMaterials: SQL,
): Promise<string[]> {
  const untraced = await context.tx
    .select({ id: materials.id })
    .from(materials)
    .where(owned(context, materials, ofMaterials, not(materials.isTraced)))
    .orderBy(materials.id)
    .for('no key update');
  return untraced.map(material => material.id);
}

/** Traces again those of the materials that have moved. It starts from their first day, so it follows back-dated entries and corrections. */
export async function retrace(
  context: CompanyContext,
  ofMaterials: SQL,
): Promise<void> {
  const { tx } = context;
  const moved = await lockUntraced(context, ofMaterials);
  if (moved.length === 0) {
    return;
  }
  const movements = await tx
    .select({
      ...{ id, materialId, kind, purpose, qualityGrade },
      ...{ qty, date, toPartyId, boqItemId },
    })
    .from(stockTransactions)
    .where(
      owned(context, stockTransactions, inArray(materialId, moved), isStanding),
    )
    .orderBy(stockTransactions.seq);
  const rows = [...groupBy(movements, each => each.materialId).values()]
    .flatMap(traceReceipts)
    .map(({ receipt, trace }) => ({
      id: receipt.id,
      materialId: receipt.materialId,
      trace,
    }));
  const receiptIds = rows.map(row => row.id);
  await tx
    .delete(receiptTraces)
    .where(
      owned(
        context,
        receiptTraces,
        inArray(receiptTraces.materialId, moved),
        not(amongIds(receiptTraces.id, receiptIds)),
      ),
    );
  await insertMany(
    context,
    receiptTraces,
    rows,
    sql`on conflict (company_id, id) do update set trace = excluded.trace where receipt_traces.trace <> excluded.trace`,
  );
  await tx
    .update(materials)
    .set({ isTraced: true })
    .where(owned(context, materials, inArray(materials.id, moved)));
}

/** So that a reader seldom has to. A material at a time, since its writers wait meanwhile. */
export const retraceMoved: Job<unknown> = {
  name: 'retraceMoved',
  schedule: '* * * * *',
  isUnhurried: true,
  async run(services) {
    const moved = await services.database.transact(tx =>
      tx
        .select({ companyId: materials.companyId, id: materials.id })
        .from(materials)
        .where(not(materials.isTraced))
        .limit(MOST_IN_A_RUN),
    );
    for (const material of moved) {
      await inCompany(services, material.companyId, context =>
        retrace(context, eq(materials.id, material.id)),
      );
    }
  },
};
