import { getTableColumns } from 'drizzle-orm';
import type { Instant } from '../../../core/domain/calendar';
import { isLowStock } from '../../../core/domain/stock';
import type { MemberContext } from '../../shared/context';
import { ownedAmongIds, prepared } from '../../shared/database/prepared';
import { lookUp } from '../../shared/database/records';
import { raiseAlert, settleAlert } from '../alerts';
import { projects } from '../projects';
import { materials, type MaterialRow } from './tables';

export interface LockedMaterial extends MaterialRow {
  timeZone: string;
  closedAt: Instant | null;
  /** Across its reorder level, since it was locked. */
  hasFallen: boolean;
  hasRisen: boolean;
}

const selectForUpdate = prepared('lock_materials', tx =>
  tx
    .select({
      ...getTableColumns(materials),
      timeZone: lookUp(projects.timeZone, materials.projectId),
      closedAt: lookUp(projects.closedAt, materials.projectId),
    })
    .from(materials)
    .where(ownedAmongIds(materials))
    .orderBy(materials.id)
    .for('no key update'),
);

/** Always in the order of their ids, so that two writers can't each wait for the other. */
export async function lockMaterials(
  context: MemberContext,
  ids: readonly string[],
): Promise<LockedMaterial[]> {
  const rows = await selectForUpdate(context, { ids });
  return rows.map(row => ({ ...row, hasFallen: false, hasRisen: false }));
}

/** One alert for each fall: the next comes only after the stock has been above the level. */
export function watchLevel(material: LockedMaterial): void {
  const isLow = isLowStock(material);
  material.hasFallen = isLow && (material.hasFallen || !material.isAlertRaised);
  material.hasRisen ||= !isLow && material.isAlertRaised;
  material.isAlertRaised = isLow;
}

export async function alertCrossings(
  context: MemberContext,
  changed: readonly LockedMaterial[],
): Promise<void> {
  await settleAlert(
    context,
    'lowStock',
    changed.flatMap(material => (material.hasRisen ? material.id : [])),
  );
  await raiseAlert(
    context,
    changed
      .filter(material => material.hasFallen)
      .map(material => ({
        kind: 'lowStock',
        refId: material.id,
        projectId: material.projectId,
        to: { roles: ['storekeeper', 'admin'] },
        params: {
          material: material.name,
          qty: material.onHand,
          unit: material.unit,
          level: material.reorderLevel,
        },
      })),
  );
}
