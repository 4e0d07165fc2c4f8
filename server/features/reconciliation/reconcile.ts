import { eq } from 'drizzle-orm';
import type { ReconciledMaterial } from '../../../core/contracts/reconciliation';
import { groupBy } from '../../../core/domain/groupBy';
import { reconcileMaterial } from '../../../core/domain/reconciliation';
import type { CompanyContext } from '../../shared/context';
import { acrossCores } from '../../shared/database/acrossCores';
import { amongIds, eqIfGiven, owned } from '../../shared/database/records';
import { parties } from '../parties';
import { materials } from '../stock';
import { readFacts, type Scope } from './readFacts';

type Named = Pick<ReconciledMaterial, 'materialId' | 'materialName' | 'unit'>;

/** A project's materials, by name. */
export async function reconcile(
  context: CompanyContext,
  scope: Scope,
): Promise<ReconciledMaterial[]> {
  const { tx, currency } = context;
  const { projectId, onlyMaterialId, onlyPartyId } = scope;
  const { moved, work, charges } = await (onlyMaterialId || onlyPartyId
    ? readFacts(context, scope)
    : acrossCores(context, () => readFacts(context, scope)));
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
        partyName: names.get(use.partyId)!,
        ...use,
      })),
    };
  });
}

/** One contractor's use of each material, from their own records alone. */
export async function reconcileUseBy(
  context: CompanyContext,
  { projectId, partyId }: { projectId: string; partyId: string },
): Promise<(Named & ReconciledMaterial['contractors'][number])[]> {
  const stock = await reconcile(context, { projectId, onlyPartyId: partyId });
  return stock.flatMap(({ materialId, materialName, unit, contractors }) =>
    contractors.map(use => ({ materialId, materialName, unit, ...use })),
  );
}
