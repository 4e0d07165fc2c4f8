import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgSelect } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { Page } from '../../../core/contracts/fields';
import { Refusal } from '../../../core/domain/refusal';

interface Paging<Row> {
  where: SQL | undefined;
  /** The sort key, unique as a whole: each field of a row with its column. */
  by: { [Field in keyof Row]?: AnyPgColumn };
  isDescending?: boolean;
  page: { limit: number; cursor?: string };
}

const cursorValues = z.array(z.union([z.string(), z.number(), z.boolean()]));

function readCursor(cursor: string, length: number): unknown[] {
  try {
    return cursorValues
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('badCursor', { status: 400, field: 'cursor' });
  }
}

/** `rows` runs past the limit when there is a next page. */
function cutPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
      : null,
  };
}

/** One page by keyset, so the last costs no more than the first. */
export async function readPage<Row>(
  query: { execute(): Promise<Row[]>; $dynamic(): unknown },
  { where, by, isDescending, page }: Paging<NoInfer<Row>>,
): Promise<Page<Row>> {
  const fields = Object.keys(by) as (keyof Row)[];
  const columns = Object.values(by) as AnyPgColumn[];
  const afterCursor = page.cursor
    ? sql`${columns} ${sql.raw(isDescending ? '<' : '>')} ${readCursor(page.cursor, columns.length)}`
    : undefined;
  const rows = (await (query.$dynamic() as PgSelect)
    .where(and(where, afterCursor))
    .orderBy(...columns.map(isDescending ? desc : asc))
    .limit(page.limit + 1)) as Row[];
  return cutPage(rows, page.limit, row => fields.map(field => row[field]));
}

/** One page of rows gathered from several tables, in the order of a key that is unique among them. */
export function pageAmong<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
  { limit, cursor }: Paging<Row>['page'],
): Page<Row> {
  const after = cursor ? String(readCursor(cursor, 1)[0]) : '';
  const rest = rows
    .filter(row => keyOf(row) > after)
    .sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  return cutPage(rest, limit, row => [keyOf(row)]);
}
