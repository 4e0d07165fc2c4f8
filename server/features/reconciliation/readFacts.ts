import {
  and,
  eq,
  gt,
  notInArray,
  sql,
  type GetColumnData,
  type SQL,
} from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Day } from '../../../core/domain/calendar';
import type { Decimal } from '../../../core/domain/decimal';
import type { Facts } from '../../../core/domain/reconciliation';
import type { CompanyContext } from '../../shared/context';
import { eqIfGiven, owned } from '../../shared/database/records';
import { sumsWithout } from '../../shared/database/runningSums';
import { debitNotes } from '../debitNotes';
import { progressEntries, progressTotals } from '../progress';
import { isStanding, stockSums, stockTransactions, totalsIn } from '../stock';
import { excessCharges, norms } from './tables';

export interface Scope {
  projectId: string;
  onlyMaterialId?: string;
  onlyPartyId?: string;
  /** Later movements and work are left out. */
  lastDay?: Day;
  /** Leaves out the split by contractor, which is most of the work. */
  isOverallOnly?: boolean;
}

type OfMaterials = {
  [Part in keyof Facts]: (Facts[Part][number] & { materialId: string })[];
};

/** Drizzle selects a plain column only from the table itself. */
const valueOf = <Column extends AnyPgColumn>(
  column: Column,
): SQL<GetColumnData<Column>> => sql`${column}`;

export async function readFacts(
  context: CompanyContext,
  { projectId, onlyMaterialId, onlyPartyId, lastDay, isOverallOnly }: Scope,
): Promise<OfMaterials> {
  const { tx } = context;
  const asOf = (
    sums: PgTable,
    records: typeof stockTransactions | typeof progressEntries,
    figures: string[],
    condition?: SQL,
  ): SQL =>
    lastDay
      ? sumsWithout(
          sums,
          figures,
          records,
          owned(
            context,
            records,
            eq(records.projectId, projectId),
            gt(records.date, lastDay),
            condition,
          ),
        )
      : sql`${sums}`;
  const partyIn = (column: AnyPgColumn): SQL<string | null> =>
    isOverallOnly ? sql`null::uuid` : sql`${column}`;
  const totals = totalsIn(stockSums);
  const { materialId, kind, purpose, qualityGrade, toPartyId, boqItemId } =
    stockSums;
  const alike = {
    materialId: valueOf(materialId),
    kind: valueOf(kind),
    purpose: valueOf(purpose),
    qualityGrade: valueOf(qualityGrade),
    partyId: partyIn(toPartyId),
    isOutsideNorms: sql<boolean>`${boqItemId} is not null and ${norms.id} is null`,
  };
  const selectMoved = tx
    .select({ ...alike, ...totals })
    .from(
      asOf(
        stockSums,
        stockTransactions,
        ['qty', 'value', 'costAdjustment'],
        isStanding,
      ),
    )
    .leftJoin(
      norms,
      and(eq(norms.boqItemId, boqItemId), eq(norms.materialId, materialId)),
    )
    .where(
      owned(
        context,
        stockSums,
        eq(stockSums.projectId, projectId),
        eqIfGiven(materialId, onlyMaterialId),
        eqIfGiven(toPartyId, onlyPartyId),
      ),
    )
    .groupBy(...Object.values(alike))
    .having(gt(totals.qty, '0'));

  const sameNorm = {
    materialId: norms.materialId,
    partyId: partyIn(progressTotals.partyId),
    qtyPerUnit: norms.qtyPerUnit,
    allowedWastePct: norms.allowedWastePct,
  };
  const selectWork = tx
    .select({
      ...sameNorm,
      installedQty: sql<Decimal>`sum(${progressTotals.qty})`,
    })
    .from(norms)
    .innerJoin(
      asOf(progressTotals, progressEntries, ['qty']),
      owned(
        context,
        progressTotals,
        eq(progressTotals.boqItemId, norms.boqItemId),
        eqIfGiven(progressTotals.partyId, onlyPartyId),
      ),
    )
    .where(
      owned(
        context,
        norms,
        eq(norms.projectId, projectId),
        eqIfGiven(norms.materialId, onlyMaterialId),
      ),
    )
    .groupBy(...Object.values(sameNorm));

  const selectCharges = tx
    .select({
      materialId: excessCharges.materialId,
      partyId: excessCharges.partyId,
      qty: excessCharges.qty,
    })
    .from(excessCharges)
    .innerJoin(debitNotes, eq(debitNotes.id, excessCharges.debitNoteId))
    .where(
      owned(
        context,
        excessCharges,
        eq(debitNotes.projectId, projectId),
        notInArray(debitNotes.state, ['rejected', 'offset']),
      ),
    );

  const [moved, work, charges] = await Promise.all([
    selectMoved,
    selectWork,
    selectCharges,
  ]);
  return { moved, work, charges };
}
