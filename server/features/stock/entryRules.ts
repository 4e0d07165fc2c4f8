import { sql } from 'drizzle-orm';
import { refuseFutureDay } from '../../../core/domain/calendar';
import { toQuantity } from '../../../core/domain/decimal';
import { Refusal } from '../../../core/domain/refusal';
import type { StockEntry } from '../../../core/domain/stock';
import type { MemberContext } from '../../shared/context';
import { ownedAmongIds, prepared } from '../../shared/database/prepared';
import { boqItems } from '../boq';
import { parties, refuseWorker } from '../parties';
import { refuseIfClosed, todayOn } from '../projects';
import type { LockedMaterial } from './lockMaterials';
import type { NewMovement } from './tables';

export type Posting = StockEntry &
  Omit<NewMovement, 'projectId' | 'seq' | 'value' | 'createdBy' | 'receivedAt'>;

const REFERENCES = ['vendorId', 'toPartyId', 'boqItemId'] as const;

const selectReferences = prepared('stock_references', tx =>
  tx
    .select({
      id: parties.id,
      type: sql<string | null>`${parties.type}`,
      projectId: sql<string | null>`null`,
    })
    .from(parties)
    .where(ownedAmongIds(parties))
    .unionAll(
      tx
        .select({
          id: boqItems.id,
          type: sql<string | null>`null`,
          projectId: boqItems.projectId,
        })
        .from(boqItems)
        .where(ownedAmongIds(boqItems)),
    ),
);

/** Drops the fields that mean nothing to the entry's kind. */
export const tidied = <Entry extends Posting>(entry: Entry): Entry => ({
  ...entry,
  qty: toQuantity(entry.qty),
  ...(entry.kind === 'receive'
    ? { toPartyId: null, boqItemId: null }
    : { vendorId: null, rate: null, qualityGrade: null, deliveryNote: null }),
});

/** Looks up all that the entries refer to, so that a bad id refuses its own entry and not the whole set. */
export async function prepareChecks(
  context: MemberContext,
  entries: readonly Posting[],
): Promise<(entry: Posting, material: LockedMaterial) => void> {
  const ids = new Set(
    entries.flatMap(entry => REFERENCES.flatMap(field => entry[field] ?? [])),
  );
  const rows = await selectReferences(context, { ids: [...ids] });
  const known = new Map(rows.map(row => [row.id, row]));

  return (entry, material) => {
    refuseIfClosed(material, entry.capturedAt);
    refuseFutureDay(entry.date, todayOn(context, material));
    for (const field of REFERENCES) {
      const expected = field === 'boqItemId' ? material.projectId : null;
      const named = known.get(entry[field] ?? '');
      if (entry[field] && named?.projectId !== expected) {
        throw new Refusal('notFound', { status: 404, field });
      }
      if (named) {
        refuseWorker(named, field);
      }
    }
  };
}
