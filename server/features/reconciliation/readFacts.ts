import {
  and,
  eq,
  gt,
  inArray,
  lte,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Day } from '../../../core/domain/calendar';
import type { Decimal } from '../../../core/domain/decimal';
import type { Facts } from '../../../core/domain/reconciliation';
import type { CompanyContext } from '../../shared/context';
import { eqIfGiven, owned } from '../../shared/database/records';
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

export async function readFacts(
  context: CompanyContext,
  { projectId, onlyMaterialId, onlyPartyId, lastDay, isOverallOnly }: Scope,
): Promise<OfMaterials> {
  const { tx } = context;
  const partyIn = (column: AnyPgColumn): SQL<string | null> =>
    isOverallOnly ? sql`null::uuid` : sql`${column}`;
  const movements = lastDay ? stockTransactions : stockSums;
  const totals = totalsIn(movements);
  const { materialId, kind, purpose, qualityGrade, toPartyId, boqItemId } =
    movements;
  const alike = {
    materialId,
    kind,
    purpose,
    qualityGrade,
    partyId: partyIn(toPartyId),
    isOutsideNorms: sql<boolean>`${boqItemId} is not null and ${norms.id} is null`,
  };
  const moved = await tx
    .select({ ...alike, ...totals })
    .from(movements)
    .leftJoin(
      norms,
      and(eq(norms.boqItemId, boqItemId), eq(norms.materialId, materialId)),
    )
    .where(
      owned(
        context,
        movements,
        eq(movements.projectId, projectId),
        eqIfGiven(materialId, onlyMaterialId),
        eqIfGiven(toPartyId, onlyPartyId),
        lastDay
          ? and(lte(stockTransactions.date, lastDay), isStanding)
          : undefined,
      ),
    )
    .groupBy(...Object.values(alike))
    .having(gt(totals.qty, '0'));

  const isNormWanted = owned(
    context,
    norms,
    eq(norms.projectId, projectId),
    eqIfGiven(norms.materialId, onlyMaterialId),
  );
  const normedItems = tx
    .select({ id: norms.boqItemId })
    .from(norms)
    .where(isNormWanted);
  // Added up first, or each entry would be joined to every norm of its item.
  const logged = lastDay ? progressEntries : progressTotals;
  const installed = tx
    .select({
      boqItemId: logged.boqItemId,
      partyId: logged.partyId,
      qty: sql<Decimal>`sum(${logged.qty})`.as('qty'),
    })
    .from(logged)
    .where(
      owned(
        context,
        logged,
        lastDay || onlyMaterialId
          ? inArray(logged.boqItemId, normedItems)
          : undefined,
        eqIfGiven(logged.partyId, onlyPartyId),
        lastDay ? lte(progressEntries.date, lastDay) : undefined,
      ),
    )
    .groupBy(logged.boqItemId, logged.partyId)
    .as('installed');
  const sameNorm = {
    materialId: norms.materialId,
    partyId: partyIn(installed.partyId),
    qtyPerUnit: norms.qtyPerUnit,
    allowedWastePct: norms.allowedWastePct,
  };
  const work = await tx
    .select({ ...sameNorm, installedQty: sql<Decimal>`sum(${installed.qty})` })
    .from(norms)
    .innerJoin(installed, eq(installed.boqItemId, norms.boqItemId))
    .where(isNormWanted)
    .groupBy(...Object.values(sameNorm));

  const charges = await tx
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

  return { moved, work, charges };
}
