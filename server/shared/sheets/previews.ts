import { createHash } from 'node:crypto';
import { and, eq, isNull, lt, max, or, sql } from 'drizzle-orm';
import type {
  SheetCommit,
  SheetImported,
  SheetLayout,
  SheetPreview,
} from '../../../core/contracts/sheets';
import type { Instant } from '../../../core/domain/calendar';
import { conflict, notFound, Refusal } from '../../../core/domain/refusal';
import type { CompanyContext } from '../context';
import { findOwned, one, owned, updateOwned } from '../database/records';
import { inTransaction } from '../database/tenancy';
import type { Job } from '../jobs';
import { shorten } from './grid';
import { sheetImports } from './tables';
import type { Finding } from './tableSpec';

type Identity = Pick<
  typeof sheetImports.$inferSelect,
  'kind' | 'targetId' | 'sheetHash' | 'itemsHash'
>;

interface Reading<Item> {
  targetId: string;
  bytes: Uint8Array;
  layout: SheetLayout;
  items: Item[];
  findings: Finding[];
}

interface PreviewStore<Item> {
  save(
    context: CompanyContext,
    reading: Reading<Item>,
  ): Promise<SheetPreview<Item>>;
  /** Hands a preview's items to `add`, once, in the caller's transaction. */
  commit(
    context: CompanyContext,
    input: SheetCommit,
    add: (targetId: string, items: Item[]) => Promise<unknown>,
  ): Promise<SheetImported>;
  /** A preview that was never committed still holds the sheet's names. */
  discardOpen(context: CompanyContext): Promise<void>;
}

const SHOWN_ITEMS = 1000;

const hashOf = (...parts: (string | Uint8Array)[]): string =>
  parts
    .reduce((hash, part) => hash.update(part), createHash('sha256'))
    .digest('base64url');

async function lastImportedAt(
  context: CompanyContext,
  identity: Identity,
): Promise<Instant | null> {
  const { at } = await one(
    context.tx
      .select({ at: max(sheetImports.committedAt) })
      .from(sheetImports)
      .where(
        owned(
          context,
          sheetImports,
          eq(sheetImports.targetId, identity.targetId),
          eq(sheetImports.kind, identity.kind),
          or(
            eq(sheetImports.sheetHash, identity.sheetHash),
            eq(sheetImports.itemsHash, identity.itemsHash),
          ),
        ),
      ),
  );
  return at;
}

/** Keeps what was previewed, so that exactly that is committed. `kind` names the importer. */
export const previewStore = <Item>(kind: string): PreviewStore<Item> => ({
  async save(context, { targetId, bytes, layout, items, findings }) {
    const identity = {
      kind,
      targetId,
      sheetHash: hashOf(bytes, layout.sheet ?? ''),
      itemsHash: hashOf(JSON.stringify(items)),
    };
    const rows = findings
      .toSorted((a, b) => a.row - b.row)
      .map(({ params = {}, ...finding }) => ({
        ...finding,
        detail: context.t(`problems.${finding.code}`, { replace: params }),
      }));
    const stored = await one(
      context.tx
        .insert(sheetImports)
        .values({
          ...identity,
          items,
          itemCount: items.length,
          skippedRows: rows.flatMap(({ row, outcome }) =>
            outcome === 'skipped' ? row : [],
          ),
          createdAt: context.now,
        })
        .returning({ id: sheetImports.id, itemCount: sheetImports.itemCount }),
    );
    return {
      ...stored,
      ...layout,
      items: items.slice(0, SHOWN_ITEMS),
      problems: rows.filter(({ outcome }) => outcome !== 'ignored'),
      ignored: rows.filter(({ outcome }) => outcome === 'ignored'),
      importedAt: await lastImportedAt(context, identity),
    };
  },

  async commit(context, { id, skipProblems, confirmDuplicate }, add) {
    const preview = await findOwned(context, sheetImports, id, 'lock');
    if (preview.kind !== kind) {
      throw notFound();
    }
    if (preview.committedAt) {
      throw conflict(preview, 'previewCommitted');
    }
    if (preview.itemCount === 0) {
      throw new Refusal('nothingToImport');
    }
    if (preview.skippedRows.length > 0 && !skipProblems) {
      throw new Refusal('importSkipsRows', {
        params: { rows: shorten(preview.skippedRows.join(', '), 100) },
      });
    }
    // Two people who commit the same sheet at once must take turns, or neither would be asked.
    await context.tx.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${`import ${preview.targetId}`}, 0))`,
    );
    if (!confirmDuplicate && (await lastImportedAt(context, preview))) {
      throw new Refusal('importedBefore');
    }
    await add(preview.targetId, preview.items as Item[]);
    await updateOwned(context, sheetImports, id, {
      items: null,
      committedAt: context.now,
    });
    return { id, itemCount: preview.itemCount, committedAt: context.now };
  },

  async discardOpen(context) {
    await context.tx
      .delete(sheetImports)
      .where(
        owned(
          context,
          sheetImports,
          eq(sheetImports.kind, kind),
          isNull(sheetImports.committedAt),
        ),
      );
  },
});

export const expirePreviews: Job<unknown> = {
  name: 'expirePreviews',
  schedule: '23 * * * *',
  run: services =>
    inTransaction(services, async ({ tx, now }) => {
      await tx
        .delete(sheetImports)
        .where(
          and(
            isNull(sheetImports.committedAt),
            lt(
              sheetImports.createdAt,
              sql`${now}::timestamptz - interval '24 hours'`,
            ),
          ),
        );
    }),
};
