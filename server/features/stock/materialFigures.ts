import { gte, sql } from 'drizzle-orm';
import type { Material } from '../../../core/contracts/materials';
import { sum, toQuantity } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import { toMoney } from '../../../core/domain/money';
import {
  coverWindowStart,
  daysOfCover,
  storeChange,
  wastagePct,
} from '../../../core/domain/stock';
import type { CompanyContext } from '../../shared/context';
import { amongIds, eqIfGiven, owned } from '../../shared/database/records';
import { projects, todayOn } from '../projects';
import { isStanding, movementTotals } from './conditions';
import { materials, stockTransactions, type MaterialRow } from './tables';

export async function withFigures(
  context: CompanyContext,
  rows: MaterialRow[],
): Promise<Material[]> {
  const sites = await context.tx
    .select({ id: projects.id, timeZone: projects.timeZone })
    .from(projects)
    .where(
      owned(
        context,
        projects,
        amongIds(
          projects.id,
          rows.map(row => row.projectId),
        ),
      ),
    );
  const windowStarts = new Map(
    sites.map(site => [site.id, coverWindowStart(todayOn(context, site))]),
  );
  const [earliest] = [...windowStarts.values()].sort();
  if (!earliest) {
    return [];
  }
  const { materialId, date, kind, purpose } = stockTransactions;
  const recent = await context.tx
    .select({ materialId, date, kind, qty: movementTotals.qty })
    .from(stockTransactions)
    .where(
      owned(
        context,
        stockTransactions,
        amongIds(
          materialId,
          rows.map(row => row.id),
        ),
        gte(date, earliest),
        sql`${kind} <> 'receive' and ${purpose} is distinct from 'count'`,
        isStanding,
      ),
    )
    .groupBy(materialId, date, kind);
  const recentOf = groupBy(recent, use => use.materialId);

  return rows.map(row => {
    const inWindow = (recentOf.get(row.id) ?? []).filter(
      use => use.date >= windowStarts.get(row.projectId)!,
    );
    const recentUse = toQuantity(
      sum(inWindow.map(use => storeChange(use).neg())),
    );
    return {
      ...row,
      recentUse,
      stockValue: toMoney(row.stockValue, context.currency),
      wastagePct: wastagePct(row),
      daysOfCover: daysOfCover(row.onHand, recentUse),
    };
  });
}

/** Every material by name, of one project or of them all. */
export const readStock = async (
  context: CompanyContext,
  projectId?: string,
): Promise<Material[]> =>
  withFigures(
    context,
    await context.tx
      .select()
      .from(materials)
      .where(
        owned(context, materials, eqIfGiven(materials.projectId, projectId)),
      )
      .orderBy(materials.name, materials.id),
  );
