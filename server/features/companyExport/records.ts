import { sql } from 'drizzle-orm';
import type { TableLine } from '../../../core/contracts/table';
import type { CompanyContext } from '../../shared/context';
import { csvFile, type WrittenFile } from '../../shared/files';

const ROWS_AT_ONCE = 1000;

const WORKING_TABLES = [
  'attendance_sums',
  'idempotency_keys',
  'ledger_sums',
  'letters',
  'payout_quotes',
  'photo_files',
  'progress_sums',
  'receipt_traces',
  'sheet_imports',
  'stock_sums',
  'sync_receipts',
];
const SECRET_COLUMN = '(^|_)(digest|sealed|secret|token|password|pin)(_|$)';

type Table = { name: string; columns: string[]; figures: string[] };

/** Read from the database, so that a new table is exported with no further word. Its row-level security picks the rows. */
async function findTables({ tx }: CompanyContext): Promise<Table[]> {
  const { rows } = await tx.execute<Table>(sql`
    select relname as name, json_agg(attname order by attnum) as columns,
      coalesce(json_agg(attname) filter (where typcategory = 'N'), '[]') as figures
    from pg_class join pg_attribute on attrelid = pg_class.oid join pg_type on pg_type.oid = atttypid
    where relrowsecurity and relnamespace = 'public'::regnamespace and relname not in ${WORKING_TABLES}
      and attnum > 0 and not attisdropped and attname !~ ${SECRET_COLUMN}
    group by relname order by relname`);
  return rows;
}

async function* readRows(
  { tx }: CompanyContext,
  { name, columns }: Table,
): AsyncGenerator<TableLine[]> {
  // By way of JSON, times come out in ISO 8601 and decimals keep every digit.
  const cells = columns.map(
    column => sql`to_json(${sql.identifier(column)}) #>> '{}'`,
  );
  await tx.execute(sql`
    declare exported no scroll cursor for
    select to_json(array[${sql.join(cells, sql`, `)}]) as cells from ${sql.identifier(name)}`);
  let rows: TableLine[];
  do {
    ({ rows } = await tx.execute<TableLine>(
      `fetch ${ROWS_AT_ONCE} from exported`,
    ));
    yield rows;
  } while (rows.length === ROWS_AT_ONCE);
  await tx.execute(sql`close exported`);
}

/** One file for each table. They must be read one after another, inside the transaction. */
export const recordFiles = async (
  context: CompanyContext,
): Promise<WrittenFile[]> =>
  (await findTables(context)).map(table =>
    csvFile(table.name, {
      columns: table.columns.map(label => ({
        label,
        kind: table.figures.includes(label) ? 'quantity' : 'text',
      })),
      batches: readRows(context, table),
      facts: [],
    }),
  );
