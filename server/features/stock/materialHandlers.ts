import { materialApi } from '../../../core/contracts/materials';
import { toQuantity } from '../../../core/domain/decimal';
import { readPage } from '../../shared/database/paging';
import {
  deleteOwned,
  eqIfGiven,
  findOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { withdrawAlert } from '../alerts';
import { lockMaterials, watchLevel } from './lockMaterials';
import { withFigures } from './materialFigures';
import {
  identityOf,
  refuseKnownMaterial,
  refuseNewUnit,
} from './materialNames';
import { materials } from './tables';
import { writeMovements } from './writeMovements';

export const materialRoutes: Route[] = [
  handle(materialApi.list, async (context, { projectId, ...page }) => {
    const { items, nextCursor } = await readPage(
      context.tx.select().from(materials),
      {
        where: owned(
          context,
          materials,
          eqIfGiven(materials.projectId, projectId),
        ),
        by: { name: materials.name, id: materials.id },
        page,
      },
    );
    return { items: await withFigures(context, items), nextCursor };
  }),

  handle(materialApi.read, async (context, { id }) =>
    one(withFigures(context, [await findOwned(context, materials, id)])),
  ),

  handle(materialApi.create, async (context, input) => {
    await refuseKnownMaterial(context, input);
    const rows = await context.tx
      .insert(materials)
      .values({ ...input, reorderLevel: toQuantity(input.reorderLevel) })
      .returning();
    return one(withFigures(context, rows));
  }),

  handle(materialApi.update, async (context, { id, ...changes }) => {
    const before = await one(lockMaterials(context, [id]));
    const renamed = { ...before, ...changes };
    if (identityOf(renamed) !== identityOf(before)) {
      await refuseNewUnit(context, before, renamed.unit);
      await refuseKnownMaterial(context, renamed);
    }
    const reorderLevel = toQuantity(
      changes.reorderLevel ?? before.reorderLevel,
    );
    const after = {
      ...before,
      ...(await updateOwned(context, materials, id, {
        ...changes,
        reorderLevel,
      })),
    };
    if (reorderLevel !== before.reorderLevel) {
      watchLevel(after);
      await writeMovements(context, [after], []);
    }
    return one(withFigures(context, [after]));
  }),

  handle(materialApi.remove, async (context, { id }) => {
    await deleteOwned(context, materials, id);
    await withdrawAlert(context, 'lowStock', id);
  }),
];
