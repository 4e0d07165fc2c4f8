import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgSelect } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import {
  LARGEST_PAGE,
  USUAL_PAGE,
  type Page,
} from '../../../core/contracts/fields';
import { Refusal } from '../../../core/domain/refusal';
import { NAMED_BY_ITS_TEXT } from './connect';

interface Paging<Row> {
  where: SQL | undefined;
  /** The sort key, unique as a whole: each field of a row with its column. */
  by: { [Field in keyof Row]?: AnyPgColumn };
  isDescending?: boolean;
  page: { limit: number; cursor?: string };
}

const cursorValues = z.array(z.union([z.string(), z.number(), z.boolean()]));

function readCursor(cursor: string, length: number): unknown[] {
  let values: unknown[];
  try {
    values = cursorValues.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    values = [];
  }
  if (values.length !== length) {
    throw new Refusal('badCursor', { status: 400, field: 'cursor' });
  }
  return values;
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

/** One more than `limit`. Planning a page takes longer than reading it, and a plan is kept only for a fixed limit. */
function readFirst(ordered: PgSelect, limit: number): Promise<unknown[]> {
  const query = ordered.limit(sql`${limit + 1}`.inlineParams() as never);
  return [USUAL_PAGE, LARGEST_PAGE].includes(limit)
    ? query.prepare(NAMED_BY_ITS_TEXT).execute()
    : query;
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
  const ordered = (query.$dynamic() as PgSelect)
    .where(and(where, afterCursor))
    .orderBy(...columns.map(isDescending ? desc : asc));
  const rows = (await readFirst(ordered, page.limit)) as Row[];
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
