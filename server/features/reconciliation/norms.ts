import { getTableColumns } from 'drizzle-orm';
import { normApi } from '../../../core/contracts/reconciliation';
import { toQuantity } from '../../../core/domain/decimal';
import { readPage } from '../../shared/database/paging';
import {
  deleteOwned,
  eqIfGiven,
  findOwned,
  lookUp,
  one,
  owned,
} from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { boqItems } from '../boq';
import { refuseForeign } from '../projects';
import { materials } from '../stock';
import { norms } from './tables';

const withNames = {
  ...getTableColumns(norms),
  materialName: lookUp(materials.name, norms.materialId),
  unit: lookUp(materials.unit, norms.materialId),
};

export const normRoutes: Route[] = [
  handle(normApi.list, (context, { projectId, boqItemId, ...page }) =>
    readPage(context.tx.select(withNames).from(norms), {
      where: owned(
        context,
        norms,
        eqIfGiven(norms.projectId, projectId),
        eqIfGiven(norms.boqItemId, boqItemId),
      ),
      by: { id: norms.id },
      page,
    }),
  ),

  handle(normApi.set, async (context, input) => {
    const { projectId } = await findOwned(context, boqItems, input.boqItemId);
    await refuseForeign(context, projectId, materials, [input.materialId]);
    const figures = {
      qtyPerUnit: toQuantity(input.qtyPerUnit),
      allowedWastePct: toQuantity(input.allowedWastePct ?? '0'),
    };
    return one(
      context.tx
        .insert(norms)
        .values({ ...input, ...figures, projectId })
        .onConflictDoUpdate({
          target: [norms.companyId, norms.boqItemId, norms.materialId],
          set: figures,
        })
        .returning(withNames),
    );
  }),

  handle(normApi.remove, (context, { id }) => deleteOwned(context, norms, id)),
];
