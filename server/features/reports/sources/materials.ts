import { eq, lt, lte, sql } from 'drizzle-orm';
import {
  toQuantity,
  totalQty,
  type Decimal,
} from '../../../../core/domain/decimal';
import { groupBy } from '../../../../core/domain/groupBy';
import { outOfStore } from '../../../../core/domain/stockBook';
import { toMoney } from '../../../../core/domain/money';
import type { ReportRow } from '../../../../core/domain/reportColumns';
import {
  isBetweenStoreAndSite,
  wastagePct,
  type Movement,
} from '../../../../core/domain/stock';
import { owned } from '../../../shared/database/records';
import {
  isStanding,
  materials,
  movementTotals,
  stockTransactions,
} from '../../stock';
import { chartOfTopMaterials } from './charts';
import { allAtOnce, type Source } from './source';

type Sort = Pick<Movement, 'kind' | 'purpose' | 'qualityGrade'>;

interface Moved extends Sort {
  isBefore: boolean;
  qty: Decimal;
  cost: Decimal;
}

/** Rejects and the differences that counts found stand apart from the four kinds. */
export function headOf({
  kind,
  purpose,
  qualityGrade,
}: Sort): Sort['kind'] | 'count' | 'reject' {
  if (purpose === 'count') {
    return purpose;
  }
  return qualityGrade === 'reject' ? qualityGrade : kind;
}

function figuresOf(moved: Moved[], currency: string): ReportRow {
  const inPeriod = moved.filter(each => !each.isBefore);
  const under = (head: ReturnType<typeof headOf>): Moved[] =>
    inPeriod.filter(each => headOf(each) === head);
  const gainFrom = (some: Moved[]): Decimal =>
    toQuantity(outOfStore(some).qty.neg());
  const [issued, wasted] = [
    totalQty(under('issue')),
    totalQty(under('wastage')),
  ];
  return {
    opening: gainFrom(moved.filter(each => each.isBefore)),
    received: totalQty(under('receive')),
    rejected: totalQty(under('reject')),
    issued,
    returned: totalQty(under('return')),
    wasted,
    countDifference: gainFrom(under('count')),
    closing: gainFrom(moved),
    wastagePct: wastagePct({ wastedQty: wasted, issuedQty: issued }),
    usedCost: toMoney(
      outOfStore(inPeriod.filter(isBetweenStoreAndSite)).cost,
      currency,
    ),
    wastedCost: toMoney(outOfStore(under('wastage')).cost, currency),
    closingValue: toMoney(outOfStore(moved).cost.neg(), currency),
  };
}

export const readMaterials: Source = async (context, { project, from, to }) => {
  const { tx, t, currency } = context;
  const { materialId, kind, purpose, qualityGrade, date } = stockTransactions;
  const alike = { materialId, kind, purpose, qualityGrade };
  const moved = await tx
    .select({
      ...alike,
      ...movementTotals,
      isBefore: sql<boolean>`${lt(date, from)}`.as('is_before'),
    })
    .from(stockTransactions)
    .where(
      owned(
        context,
        stockTransactions,
        eq(stockTransactions.projectId, project.id),
        lte(date, to),
        isStanding,
      ),
    )
    .groupBy(...Object.values(alike), sql`is_before`);
  const stock = await tx
    .select()
    .from(materials)
    .where(owned(context, materials, eq(materials.projectId, project.id)))
    .orderBy(materials.name, materials.id);
  const movedOf = groupBy(moved, each => each.materialId);
  const rows = stock.map(({ id, name, unit }) => ({
    material: name,
    unit,
    ...figuresOf(movedOf.get(id) ?? [], currency),
  }));
  return {
    note: t('reports.notes.materials'),
    chart: chartOfTopMaterials(t, rows, 'wastagePct'),
    readMore: allAtOnce(rows),
  };
};
