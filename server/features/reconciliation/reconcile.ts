import { and, eq, lte, notInArray, sql } from 'drizzle-orm';
import type { ReconciledMaterial } from '../../../core/contracts/reconciliation';
import type { Day } from '../../../core/domain/calendar';
import type { Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import { reconcileMaterial } from '../../../core/domain/reconciliation';
import type { CompanyContext } from '../../shared/context';
import { amongIds, eqIfGiven, owned } from '../../shared/database/records';
import { debitNotes } from '../debitNotes';
import { parties } from '../parties';
import { progressEntries } from '../progress';
import {
  isStanding,
  materials,
  movementTotals,
  stockTransactions,
} from '../stock';
import { excessCharges, norms } from './tables';

/** Every material of a project by name, or just one. With `lastDay`, later movements and work are left out. */
export async function reconcile(
  context: CompanyContext,
  projectId: string,
  onlyMaterialId?: string,
  lastDay?: Day,
): Promise<ReconciledMaterial[]> {
  const { tx, currency } = context;
  const { materialId, kind, purpose, qualityGrade, toPartyId, boqItemId } =
    stockTransactions;
  const alike = {
    materialId,
    kind,
    purpose,
    qualityGrade,
    partyId: toPartyId,
    isOutsideNorms: sql<boolean>`${boqItemId} is not null and ${norms.id} is null`,
  };
  const moved = await tx
    .select({ ...alike, ...movementTotals })
    .from(stockTransactions)
    .leftJoin(
      norms,
      and(eq(norms.boqItemId, boqItemId), eq(norms.materialId, materialId)),
    )
    .where(
      owned(
        context,
        stockTransactions,
        eq(stockTransactions.projectId, projectId),
        eqIfGiven(materialId, onlyMaterialId),
        lastDay ? lte(stockTransactions.date, lastDay) : undefined,
        isStanding,
      ),
    )
    .groupBy(...Object.values(alike));

  const sameNorm = {
    materialId: norms.materialId,
    partyId: progressEntries.partyId,
    qtyPerUnit: norms.qtyPerUnit,
    allowedWastePct: norms.allowedWastePct,
  };
  const work = await tx
    .select({
      ...sameNorm,
      installedQty: sql<Decimal>`sum(${progressEntries.qty})`,
    })
    .from(norms)
    .innerJoin(progressEntries, eq(progressEntries.boqItemId, norms.boqItemId))
    .where(
      owned(
        context,
        norms,
        eq(norms.projectId, projectId),
        eqIfGiven(norms.materialId, onlyMaterialId),
        lastDay ? lte(progressEntries.date, lastDay) : undefined,
      ),
    )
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

  const named = await tx
    .select({ id: parties.id, name: parties.name })
    .from(parties)
    .where(
      owned(
        context,
        parties,
        amongIds(parties.id, [
          ...new Set(moved.flatMap(total => total.partyId ?? [])),
        ]),
      ),
    );
  const stock = await tx
    .select({
      materialId: materials.id,
      materialName: materials.name,
      unit: materials.unit,
    })
    .from(materials)
    .where(
      owned(
        context,
        materials,
        eq(materials.projectId, projectId),
        eqIfGiven(materials.id, onlyMaterialId),
      ),
    )
    .orderBy(materials.name);

  const names = new Map(named.map(({ id, name }) => [id, name]));
  const movedOf = groupBy(moved, row => row.materialId);
  const workOf = groupBy(work, row => row.materialId);
  const chargesOf = groupBy(charges, row => row.materialId);
  return stock.map(material => {
    const { contractors, ...figures } = reconcileMaterial(
      {
        moved: movedOf.get(material.materialId) ?? [],
        work: workOf.get(material.materialId) ?? [],
        charges: chargesOf.get(material.materialId) ?? [],
      },
      currency,
    );
    return {
      ...material,
      ...figures,
      contractors: contractors.map(use => ({
        ...use,
        partyName: names.get(use.partyId)!,
      })),
    };
  });
}
