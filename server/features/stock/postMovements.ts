import { and, gt, inArray, or } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { StockTxn } from '../../../core/contracts/stock';
import { groupBy } from '../../../core/domain/groupBy';
import { notFound, type Refusal } from '../../../core/domain/refusal';
import { movementsOf, sourceOf } from '../../../core/domain/stock';
import {
  enter,
  type CostedMovement,
  type StockBook,
} from '../../../core/domain/stockBook';
import {
  enterBeforeCount,
  firstCountAfter,
} from '../../../core/domain/stockCounts';
import type { MemberContext } from '../../shared/context';
import { amongIds, one, owned } from '../../shared/database/records';
import { orRefusal, withRecords } from '../../shared/http/queuedRoute';
import { isStanding, movementTotals } from './conditions';
import { isOutdated, readApprovedLines, type CountLine } from './countLines';
import { prepareChecks, tidied, type Posting } from './entryRules';
import {
  lockMaterials,
  watchLevel,
  type LockedMaterial,
} from './lockMaterials';
import { readStanding, rebook } from './rebook';
import { stockTransactions, type NewMovement } from './tables';
import { writeMovements } from './writeMovements';

const isFromSite = ({ kind, isAlreadyIssued }: Posting): boolean =>
  kind === 'return' || (kind === 'wastage' && Boolean(isAlreadyIssued));

/** Only returns and back-dated entries need the past. The usual issue reads none of it. */
async function readHistories(
  context: MemberContext,
  entries: readonly Posting[],
  locked: Map<string, LockedMaterial>,
): Promise<Map<string, CostedMovement[]>> {
  const returns = entries.filter(isFromSite);
  const backDated = entries.filter(
    entry =>
      entry.kind !== 'receive' &&
      entry.date < (locked.get(entry.materialId)?.lastMovedOn ?? ''),
  );
  if (returns.length + backDated.length === 0) {
    return new Map();
  }
  const { materialId, kind, qualityGrade, date, toPartyId, boqItemId } =
    stockTransactions;
  const alike = { materialId, kind, qualityGrade, date, toPartyId, boqItemId };
  const materialsOf = (some: Posting[]): string[] =>
    some.map(entry => entry.materialId);
  const [earliest] = backDated.map(entry => entry.date).sort();
  const isNeeded = or(
    and(
      amongIds(materialId, materialsOf(returns)),
      inArray(kind, ['issue', 'return']),
    ),
    earliest
      ? and(amongIds(materialId, materialsOf(backDated)), gt(date, earliest))
      : undefined,
  );
  const rows = await context.tx
    .select({ ...alike, ...movementTotals })
    .from(stockTransactions)
    .where(owned(context, stockTransactions, isStanding, isNeeded))
    .groupBy(...Object.values(alike));
  return groupBy(rows, row => row.materialId);
}

/** By material, wherever an entry may be older than a count. */
async function readCounts(
  context: MemberContext,
  entries: readonly Posting[],
  locked: Map<string, LockedMaterial>,
): Promise<Map<string, CountLine[]>> {
  const materialIds = entries.flatMap(({ materialId, date, purpose }) =>
    purpose !== 'count' && date <= (locked.get(materialId)?.lastCountedOn ?? '')
      ? materialId
      : [],
  );
  return groupBy(
    await readApprovedLines(context, materialIds),
    line => line.materialId,
  );
}

async function restateCounts(
  context: MemberContext,
  counts: Map<string, CountLine[]>,
): Promise<void> {
  for (const [materialId, lines] of counts) {
    if (lines.some(isOutdated)) {
      await rebook(context, await one(lockMaterials(context, [materialId])), {
        standing: await readStanding(context, materialId),
        counts: lines,
      });
    }
  }
}

/** The one way into the stock book. Entries are judged in order, and a refused one writes nothing. */
export async function postMovements(
  context: MemberContext,
  given: readonly Posting[],
): Promise<(StockTxn | Refusal)[]> {
  const entries = given.map(tidied);
  const check = await prepareChecks(context, entries);
  const rows = await lockMaterials(
    context,
    entries.map(entry => entry.materialId),
  );
  const locked = new Map(rows.map(material => [material.id, material]));
  const histories = await readHistories(context, entries, locked);
  const counts = await readCounts(context, entries, locked);
  const books = new Map(
    rows.map((material): [string, StockBook<LockedMaterial>] => [
      material.id,
      {
        material,
        currency: context.currency,
        history: histories.get(material.id) ?? [],
      },
    ]),
  );

  const written: NewMovement[] = [];
  const outcomes = entries.map(entry =>
    orRefusal(() => {
      const book = books.get(entry.materialId);
      if (!book) {
        throw notFound();
      }
      const { material, history } = book;
      check(entry, material);
      const movements = movementsOf(
        isFromSite(entry) ? { ...entry, ...sourceOf(entry, history) } : entry,
      );
      const main = movements.find(({ kind }) => kind === entry.kind);
      const count = firstCountAfter(entry, counts.get(material.id) ?? []);
      const costs = count
        ? enterBeforeCount(book, movements, count)
        : movements.map(movement => enter(book, movement));
      for (const [at, movement] of movements.entries()) {
        written.push({
          ...movement,
          value: costs[at]!,
          id: movement === main ? entry.id : newId(),
          seq: ++material.lastSeq,
          projectId: material.projectId,
          createdBy: context.userId,
          receivedAt: context.now,
        });
      }
      watchLevel(material);
      return entry;
    }),
  );
  const records = await withRecords(outcomes, () =>
    writeMovements(context, rows, written),
  );
  await restateCounts(context, counts);
  return records;
}
