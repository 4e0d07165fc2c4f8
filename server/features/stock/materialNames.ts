import { eq } from 'drizzle-orm';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { findProject } from '../projects';
import { isStanding } from './conditions';
import { materials, stockTransactions, type MaterialRow } from './tables';

/** Two materials of one name and unit would split one pile's stock between them. */
export const identityOf = ({
  name,
  unit,
}: Pick<MaterialRow, 'name' | 'unit'>): string =>
  `${name}/${unit}`.normalize().toLowerCase().replace(/\s+/g, ' ');

export async function knownMaterials(
  context: CompanyContext,
  projectId: string,
): Promise<Set<string>> {
  const rows = await context.tx
    .select({ name: materials.name, unit: materials.unit })
    .from(materials)
    .where(owned(context, materials, eq(materials.projectId, projectId)));
  return new Set(rows.map(identityOf));
}

export async function refuseKnownMaterial(
  context: CompanyContext,
  material: Pick<MaterialRow, 'projectId' | 'name' | 'unit'>,
): Promise<void> {
  const { projectId } = material;
  await findProject(context, projectId, 'lock');
  if ((await knownMaterials(context, projectId)).has(identityOf(material))) {
    throw new Refusal('materialExists', { field: 'name' });
  }
}

/** Its quantities were counted in the old unit, so only its capitals and spaces may change while a movement stands. */
export async function refuseNewUnit(
  context: CompanyContext,
  material: MaterialRow,
  unit: string,
): Promise<void> {
  const itsMovements = owned(
    context,
    stockTransactions,
    eq(stockTransactions.materialId, material.id),
    isStanding,
  );
  if (
    identityOf({ ...material, unit }) !== identityOf(material) &&
    (await context.tx.$count(stockTransactions, itsMovements))
  ) {
    throw new Refusal('unitInUse', { field: 'unit' });
  }
}
