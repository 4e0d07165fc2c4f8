import { eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  MaterialUse,
  reconciliationApi,
} from '../../../core/contracts/reconciliation';
import { summariseUse, type Tally } from '../../../core/domain/materialUse';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import { eqIfGiven, lookUp, owned } from '../../shared/database/records';
import { boqItems } from '../boq';
import { parties } from '../parties';
import {
  isStanding,
  materials,
  movementCost,
  stockTransactions,
} from '../stock';

const {
  materialId,
  vendorId,
  toPartyId,
  boqItemId,
  kind,
  qualityGrade,
  qty,
  purpose,
} = stockTransactions;

const GROUPS = {
  vendor: { column: vendorId, name: lookUp(parties.name, vendorId) },
  contractor: { column: toPartyId, name: lookUp(parties.name, toPartyId) },
  boqItem: {
    column: boqItemId,
    name: sql`ltrim(${lookUp(boqItems.code, boqItemId)} || ' ' || left(${lookUp(boqItems.description, boqItemId)}, 200))`,
  },
};

const tallies: SQL<Tally[]> = sql`json_agg(json_build_object(
  'kind', ${kind}, 'qualityGrade', ${qualityGrade}, 'qty', ${qty}::text, 'cost', ${movementCost}::text))`;

export async function listUse(
  context: CompanyContext,
  {
    projectId,
    by,
    materialId: onlyMaterialId,
    ...page
  }: ParsedInputOf<typeof reconciliationApi.use>,
): Promise<Page<MaterialUse>> {
  const group = GROUPS[by];
  const { items, nextCursor } = await readPage(
    context.tx
      .select({
        materialId,
        materialName: lookUp(materials.name, materialId),
        unit: lookUp(materials.unit, materialId),
        groupId: sql<string>`${group.column}`,
        groupName: sql<string>`${group.name}`,
        tallies,
      })
      .from(stockTransactions)
      .groupBy(materialId, group.column),
    {
      where: owned(
        context,
        stockTransactions,
        eq(stockTransactions.projectId, projectId),
        eqIfGiven(materialId, onlyMaterialId),
        isNotNull(group.column),
        sql`${purpose} is null`,
        isStanding,
      ),
      by: { materialId, groupId: group.column },
      page,
    },
  );
  return {
    items: items.map(item => ({
      ...item,
      ...summariseUse(item.tallies, context.currency),
    })),
    nextCursor,
  };
}
